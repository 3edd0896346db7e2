package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/live"
)

// OpenLiveUpdates implements GET /live-updates.
func (h *Handlers) OpenLiveUpdates(c *gin.Context) {
	driver := getDriver(c)
	subscriber := live.Subscriber{ProviderID: driver.Provider.ID, DriverID: driver.ID, SessionID: driver.SessionID}
	// The upgrade writes to the connection directly, so the request log would not see its status.
	c.Status(http.StatusSwitchingProtocols)
	abortOnError(c, h.LiveHub.Serve(c.Writer, c.Request, subscriber))
}
