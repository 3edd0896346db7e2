package notification

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Enqueue writes notifications to the outbox in tx, the transaction that makes the change. It sets ID and CreatedAt.
func Enqueue(tx *gorm.DB, now time.Time, notifications ...model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	for index := range notifications {
		notifications[index].ID = model.NewID()
		notifications[index].CreatedAt = now
	}
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(notifications, database.BatchSize).Error
	if err != nil {
		return fmt.Errorf("enqueue %d notifications: %w", len(notifications), err)
	}
	return nil
}
