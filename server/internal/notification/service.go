// Package notification holds the outbox, the inbox, preferences and device tokens.
package notification

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
)

// Service reads and writes a driver's notifications.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
