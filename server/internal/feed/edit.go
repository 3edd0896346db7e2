package feed

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Form holds the values of a console form. Version is a hash of the stored values that the form first showed.
// A save is refused with the code stale_form when they have changed since.
type Form struct {
	Values  Values
	Version string
}

// newForm relies on fmt, which prints a map in key order.
func newForm(values Values) Form {
	hash := sha256.Sum256(fmt.Appendf(nil, "%q", values))
	return Form{Values: values, Version: hex.EncodeToString(hash[:16])}
}

func (f Form) requireCurrent(current Form) error {
	if f.Version != current.Version {
		return apperror.Conflict("stale_form", "the stored values have changed since the form was opened")
	}
	return nil
}

// runEdit passes values to apply as one row. It holds the import lock, and commits only if the row is not refused.
func (s *Service) runEdit(ctx context.Context, provider model.Provider, actor audit.Actor, kind model.ImportKind, values Values, apply func(*changeSet, *row) error) error {
	return s.runLocked(ctx, provider.ID, editLockTimeout, func(tx *gorm.DB) error {
		changes := newChangeSet(tx, Request{Provider: provider, Actor: actor, Kind: kind}, s.Clock.Now())
		changes.isEdit = true
		editedRow := changes.newRow(1, Values{})
		maps.Copy(editedRow.values, values)
		if err := apply(changes, editedRow); err != nil {
			return err
		}
		if err := changes.getFieldErrors(); err != nil {
			return err
		}
		return changes.finish()
	})
}

func findLease(db *gorm.DB, providerID, leaseID uuid.UUID) (lease model.Lease, err error) {
	err = db.Take(&lease, "id = ? AND provider_id = ?", leaseID, providerID).Error
	return lease, database.WrapLookupError(err, "lease", leaseID)
}
