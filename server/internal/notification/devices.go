package notification

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/model"
)

const maxDeviceTokenBytes = 1024

// RegisterDevice makes device the one token of its session. A token that another session holds moves to this one,
// so that a phone receives only the notifications of the driver who signed in on it last.
func (s *Service) RegisterDevice(ctx context.Context, device model.DeviceToken) error {
	if device.Token == "" || len(device.Token) > maxDeviceTokenBytes {
		return apperror.InvalidField("token", "invalid_request", "token must have from 1 to %d bytes", maxDeviceTokenBytes)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serialises this with a sign-out and with another registration of the session.
		result := tx.Exec("SELECT FROM driver_sessions WHERE id = ? FOR NO KEY UPDATE", device.SessionID)
		if result.Error != nil {
			return fmt.Errorf("lock session %s: %w", device.SessionID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.Unauthorized("session has ended")
		}
		if err := tx.Delete(&model.DeviceToken{}, "session_id = ?", device.SessionID).Error; err != nil {
			return fmt.Errorf("delete device token of session %s: %w", device.SessionID, err)
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&device).Error; err != nil {
			return fmt.Errorf("store device token of session %s: %w", device.SessionID, err)
		}
		return nil
	})
}
