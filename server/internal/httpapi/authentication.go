package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
	"novalane/server/internal/civildate"
	"novalane/server/internal/clock"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

const (
	driverKey   = "driver"
	providerKey = "provider"
)

// authenticate checks the credential that the operation's security scheme names.
func (h *Handlers) authenticate(c *gin.Context) {
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	switch getOperation(c).securityScheme {
	case schemeDriverToken:
		driver, err := h.Auth.AuthenticateDriver(c.Request.Context(), token)
		if abortOnError(c, err) {
			return
		}
		c.Set(driverKey, driver)
		c.Set(providerKey, driver.Provider)
	case schemeFeedKey:
		provider, err := h.Providers.AuthenticateFeed(c.Request.Context(), token)
		if abortOnError(c, err) {
			return
		}
		c.Set(providerKey, provider)
	}
}

func requireFeature(c *gin.Context) {
	if feature := getOperation(c).feature; feature != "" && !getProvider(c).Features.Has(feature) {
		abortWithError(c, apperror.New(http.StatusForbidden, "feature_off", "the provider does not offer the feature %q", feature))
	}
}

func getDriver(c *gin.Context) auth.Driver { return c.MustGet(driverKey).(auth.Driver) }

// getProvider returns the owner of the feed key, or the provider of the signed-in driver.
func getProvider(c *gin.Context) model.Provider { return c.MustGet(providerKey).(model.Provider) }

// getViewer takes today from the Time-Zone header, or from the provider's zone if the header names no known zone.
func (h *Handlers) getViewer(c *gin.Context) lease.Viewer {
	driver := getDriver(c)
	location := driver.Provider.Location()
	if requestLocation, err := clock.LoadLocation(c.GetHeader("Time-Zone")); err == nil {
		location = requestLocation
	}
	return lease.Viewer{DriverID: driver.ID, Provider: driver.Provider, Today: civildate.FromInstant(h.Clock.Now(), location)}
}

// findLease resolves the lease_id parameter. When ok is false it has already replied.
func (h *Handlers) findLease(c *gin.Context, leaseID *uuid.UUID) (scope lease.Scope, ok bool) {
	scope, err := h.Leases.FindForDriver(c.Request.Context(), h.getViewer(c), leaseID)
	return scope, !abortOnError(c, err)
}
