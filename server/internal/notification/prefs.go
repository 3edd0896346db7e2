package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Prefs holds a driver's preferences. LockEnabled mirrors the setting on the phone.
type Prefs struct {
	Budget       bool
	Claims       bool
	Lease        bool
	LockEnabled  bool
	Registration bool
	Service      bool
}

// PrefsUpdate holds the preferences to change. A nil field keeps its value.
type PrefsUpdate struct {
	Budget       *bool
	Claims       *bool
	Lease        *bool
	LockEnabled  *bool
	Registration *bool
	Service      *bool
}

// GetPrefs returns the preferences of driverID. Every kind of notification is on until it is turned off.
func (s *Service) GetPrefs(ctx context.Context, driverID uuid.UUID) (Prefs, error) {
	var prefs Prefs
	err := s.DB.WithContext(ctx).Raw(`
		SELECT d.lock_enabled, p.claims IS NOT FALSE AS claims, p.budget IS NOT FALSE AS budget, p.service IS NOT FALSE AS service,
			p.registration IS NOT FALSE AS registration, p.lease IS NOT FALSE AS lease
		FROM drivers d LEFT JOIN notification_prefs p ON p.driver_id = d.id WHERE d.id = ?`, driverID).Take(&prefs).Error
	return prefs, database.WrapLookupError(err, "driver", driverID)
}

// UpdatePrefs applies update and returns the preferences of driverID.
func (s *Service) UpdatePrefs(ctx context.Context, driverID uuid.UUID, update PrefsUpdate) (Prefs, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		defaults := model.NotificationPref{DriverID: driverID, Claims: true, Budget: true, Service: true, Registration: true, Lease: true}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&defaults).Error; err != nil {
			return err
		}
		err := tx.Exec(`
			UPDATE notification_prefs SET claims = COALESCE(?, claims), budget = COALESCE(?, budget), service = COALESCE(?, service),
				registration = COALESCE(?, registration), lease = COALESCE(?, lease)
			WHERE driver_id = ?`, update.Claims, update.Budget, update.Service, update.Registration, update.Lease, driverID).Error
		if err != nil || update.LockEnabled == nil {
			return err
		}
		return tx.Exec("UPDATE drivers SET lock_enabled = ? WHERE id = ?", *update.LockEnabled, driverID).Error
	})
	if err != nil {
		return Prefs{}, fmt.Errorf("update preferences of driver %s: %w", driverID, err)
	}
	return s.GetPrefs(ctx, driverID)
}
