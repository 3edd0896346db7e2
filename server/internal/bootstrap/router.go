package bootstrap

import (
	"fmt"
	"io"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/config"
	"novalane/server/internal/httpapi"
)

func init() { gin.SetMode(gin.ReleaseMode) }

func newRouter(settings config.Server, adapters Adapters) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(adapters.Logger), gin.CustomRecoveryWithWriter(io.Discard, handlePanic), setDefaultHeaders)
	router.Use(adapters.Middleware...)
	return router, nil
}

// logRequests logs the route's pattern, never the URL or headers, which may hold codes, tokens and search terms.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if len(c.Errors) > 0 {
			attributes = append(attributes, slog.String("error", c.Errors.Last().Error()))
			if c.Request.Context().Err() == nil {
				level = slog.LevelError
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func handlePanic(c *gin.Context, recovered any) {
	httpapi.AbortWithInternalError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
