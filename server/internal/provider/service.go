// Package provider manages providers, their staff, settings and feed keys.
package provider

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
)

// Service reads and writes providers.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
