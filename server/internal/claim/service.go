// Package claim handles uploads, claims and the claim state machine.
package claim

import (
	"log/slog"

	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/media"
	"novalane/server/internal/receipt"
)

// Service creates and decides claims.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Media  *media.Store
	Reader receipt.Reader
	Logger *slog.Logger
}
