package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
)

// GetBalance implements GET /balance.
func (h *Handlers) GetBalance(c *gin.Context, params api.GetBalanceParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	figures, err := h.Balances.Get(c.Request.Context(), scope)
	if abortOnError(c, err) {
		return
	}
	c.JSON(http.StatusOK, api.Balance{
		Available:             figures.Available,
		AsOf:                  figures.AsOf,
		PendingClaimsAmount:   figures.PendingClaimsAmount,
		PendingClaimsCount:    figures.PendingClaimsCount,
		AvailableAfterPending: figures.AvailableAfterPending(),
	})
}
