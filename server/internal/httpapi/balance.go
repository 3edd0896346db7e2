package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/csvexport"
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

// GetBalanceForecast implements GET /balance/forecast.
func (h *Handlers) GetBalanceForecast(c *gin.Context, params api.GetBalanceForecastParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	forecast, err := h.Balances.GetForecast(c.Request.Context(), scope)
	if abortOnError(c, err) {
		return
	}
	reply := api.BalanceForecast{
		UnavailableReason: toNullableString(forecast.UnavailableReason),
		EndDate:           forecast.EndDate,
		DepletionDate:     forecast.DepletionDate,
		Points:            mapItems(forecast.Points, toPointReply),
	}
	if forecast.UnavailableReason == "" {
		reply.EndBalance = &forecast.EndBalance
	}
	if figures := forecast.ResponsibleCategory; figures != nil {
		reply.ResponsibleCategory = &api.ForecastCategory{
			ID:                   figures.Category.ID,
			Name:                 figures.Category.Name,
			AnnualBudget:         figures.Category.AnnualBudget,
			ProjectedAnnualSpend: figures.Projection(),
		}
	}
	c.JSON(http.StatusOK, reply)
}

// ExportActivity implements GET /export.
func (h *Handlers) ExportActivity(c *gin.Context, params api.ExportActivityParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	rows, err := h.Balances.ListActivityRows(c.Request.Context(), scope)
	if abortOnError(c, err) {
		return
	}
	c.Header("Content-Type", csvexport.ContentType)
	c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="novalane-activity-%s.csv"`, scope.Today))
	if err := csvexport.Write(c.Writer, rows); err != nil {
		_ = c.Error(err)
	}
}
