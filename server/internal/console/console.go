// Package console serves the staff console.
package console

import (
	"log/slog"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/domain"
)

// Dependencies holds what the console needs.
type Dependencies struct {
	domain.Services
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	PublicURL string
}

// Register adds the routes under /console to router.
func Register(_ *gin.Engine, _ Dependencies) error {
	return nil
}
