// Package lease finds leases and computes their term figures.
package lease

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
)

// Service reads leases.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
