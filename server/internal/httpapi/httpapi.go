// Package httpapi implements the driver API and the provider feed as thin handlers over the domain services.
package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"novalane/server/api"
	"novalane/server/internal/apperror"
	"novalane/server/internal/clock"
	"novalane/server/internal/domain"
	"novalane/server/internal/live"
)

// Handlers implements api.ServerInterface.
type Handlers struct {
	domain.Services
	DB      *gorm.DB
	Clock   clock.Clock
	LiveHub *live.Hub
}

// Register adds the routes of the OpenAPI document to router.
func Register(router *gin.Engine, handlers *Handlers) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	group := router.Group("", operations.selectOperation, handlers.authenticate, requireFeature, limitBody, validateQuery)
	api.RegisterHandlersWithOptions(group, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortWithError(c, apperror.New(http.StatusUnprocessableEntity, codeInvalidRequest, "%v", err))
		},
	})
	return nil
}

// HandleUnknownRoute replies with 404 not_found.
func HandleUnknownRoute(c *gin.Context) {
	abortWithError(c, apperror.NotFound("no route for %s %s", c.Request.Method, c.Request.URL.Path))
}

// GetHealth implements GET /healthz.
func (h *Handlers) GetHealth(c *gin.Context) {
	if err := h.DB.WithContext(c.Request.Context()).Exec("SELECT 1").Error; err != nil {
		_ = c.Error(err)
		abortWithError(c, apperror.New(http.StatusServiceUnavailable, "unavailable", "the database does not answer"))
		return
	}
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}
