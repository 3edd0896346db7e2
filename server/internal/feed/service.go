// Package feed parses a provider's files and imports their rows.
package feed

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/media"
)

// Service runs imports.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Media *media.Store
}
