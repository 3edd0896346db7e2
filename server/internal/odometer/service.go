// Package odometer validates odometer readings and computes the kilometre figures.
package odometer

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
)

// Service reads and writes odometer readings.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
