// Package statement stores benefit statements.
package statement

import (
	"log/slog"

	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/media"
)

// Service reads and writes statements.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Media  *media.Store
	Logger *slog.Logger
}
