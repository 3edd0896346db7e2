package feed

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/audit"
	"novalane/server/internal/balance"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

// GetBalanceForm returns the available balance that the driver sees. It has no values until the lease has a balance.
func (s *Service) GetBalanceForm(ctx context.Context, provider model.Provider, leaseID uuid.UUID) (Form, error) {
	_, form, err := loadBalanceForm(s.DB.WithContext(ctx), provider, leaseID)
	return form, err
}

// SetBalance stores the form's value of available as a snapshot as of now.
func (s *Service) SetBalance(ctx context.Context, provider model.Provider, actor audit.Actor, leaseID uuid.UUID, form Form) error {
	return s.runEdit(ctx, provider, actor, model.ImportBalances, form.Values, func(changes *changeSet, r *row) error {
		owner, current, err := loadBalanceForm(changes.tx, provider, leaseID)
		if err != nil {
			return err
		}
		if err := form.requireCurrent(current); err != nil {
			return err
		}
		typed := model.Balance{LeaseID: leaseID, Available: readRequired(r, "available", cell.ParseAmount), AsOf: changes.now}
		if r.isRefused {
			return nil
		}
		changes.recordUpdate(target{lease: getLeaseIdentity(owner), subject: owner.LeaseRef}, current.Values, formatBalance(typed, changes.location))
		return saveBalances(changes.tx, typed)
	})
}

// loadBalanceForm uses the derived balance, so that a claim paid after the form was opened makes it stale.
func loadBalanceForm(db *gorm.DB, provider model.Provider, leaseID uuid.UUID) (model.Lease, Form, error) {
	owner, err := findLease(db, provider.ID, leaseID)
	if err != nil {
		return owner, Form{}, err
	}
	figures, err := balance.LoadFigures(db, owner.ID)
	if err != nil || figures.Available == nil {
		return owner, newForm(Values{}), err
	}
	return owner, newForm(formatBalance(model.Balance{Available: *figures.Available, AsOf: *figures.AsOf}, provider.Location())), nil
}
