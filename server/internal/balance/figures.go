package balance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// figureColumns derives the available balance: the snapshot less the claims paid after it.
const figureColumns = `l.id AS lease_id, b.as_of,
	b.available - (SELECT coalesce(sum(t.amount), 0) FROM transactions t
		WHERE t.lease_id = l.id AND t.source = 'claim' AND t.posted_at > b.as_of) AS available,
	pending.amount AS pending_claims_amount, pending.count AS pending_claims_count`

const pendingClaimsJoin = `CROSS JOIN LATERAL (SELECT coalesce(sum(amount), 0) AS amount, count(*) AS count
	FROM claims WHERE lease_id = l.id AND state IN ?) pending`

// Figures is the state of a lease's account. Available and AsOf are nil until the provider sends a balance.
type Figures struct {
	LeaseID             uuid.UUID
	Available           *money.Amount
	AsOf                *time.Time
	PendingClaimsAmount money.Amount
	PendingClaimsCount  int
}

// AvailableAfterPending returns the balance that remains once the pending claims are paid.
func (f Figures) AvailableAfterPending() *money.Amount {
	if f.Available == nil {
		return nil
	}
	return new(f.Available.Sub(f.PendingClaimsAmount))
}

// Get returns the figures of one lease.
func (s *Service) Get(ctx context.Context, scope lease.Scope) (Figures, error) {
	return LoadFigures(s.DB.WithContext(ctx), scope.Lease.ID)
}

// LoadFigures is Get for a caller that holds db and has checked the owner of leaseID.
func LoadFigures(db *gorm.DB, leaseID uuid.UUID) (Figures, error) {
	var figures Figures
	if err := selectFigures(db).Where("l.id = ?", leaseID).Take(&figures).Error; err != nil {
		return Figures{}, fmt.Errorf("read balance of lease %s: %w", leaseID, err)
	}
	return figures, nil
}

// GetByLease returns the figures of the provider's leases among leaseIDs, in one query.
func (s *Service) GetByLease(ctx context.Context, providerID uuid.UUID, leaseIDs []uuid.UUID) (map[uuid.UUID]Figures, error) {
	var rows []Figures
	if err := selectFigures(s.DB.WithContext(ctx)).Where("l.provider_id = ? AND l.id IN ?", providerID, leaseIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read balances of %d leases: %w", len(leaseIDs), err)
	}
	figuresByLease := make(map[uuid.UUID]Figures, len(rows))
	for _, row := range rows {
		figuresByLease[row.LeaseID] = row
	}
	return figuresByLease, nil
}

func selectFigures(db *gorm.DB) *gorm.DB {
	return db.Table("leases l").Select(figureColumns).
		Joins("LEFT JOIN balances b ON b.lease_id = l.id").Joins(pendingClaimsJoin, model.PendingClaimStates)
}
