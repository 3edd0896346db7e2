package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

// GetHomeCharging implements GET /home-charging.
func (h *Handlers) GetHomeCharging(c *gin.Context, params api.GetHomeChargingParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	charging, err := h.Claims.GetHomeCharging(c.Request.Context(), scope)
	if abortOnError(c, err) {
		return
	}
	c.JSON(http.StatusOK, api.HomeCharging{
		IsAvailable: charging.IsAvailable,
		Rates: mapItems(charging.Rates, func(rate model.ChargingRate) api.ChargingRate {
			return api.ChargingRate{EffectiveFrom: rate.EffectiveFrom, CentsPerKm: rate.CentsPerKm.StringFixed(2)}
		}),
		Readings: mapItems(charging.Readings, toReadingReply),
		ClaimedRanges: mapItems(charging.ClaimedRanges, func(claimed odometer.ClaimedRange) api.DistanceRange {
			return api.DistanceRange{StartKm: claimed.StartKm, EndKm: claimed.EndKm}
		}),
		SuggestedStartReadingID: charging.SuggestedStartReadingID,
		SuggestedEndReadingID:   charging.SuggestedEndReadingID,
		SuggestedCategoryID:     charging.SuggestedCategoryID,
	})
}

// EstimateHomeCharging implements GET /home-charging/estimate.
func (h *Handlers) EstimateHomeCharging(c *gin.Context, params api.EstimateHomeChargingParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	estimate, err := h.Claims.EstimateHomeCharging(c.Request.Context(), scope, params.StartReadingID, params.EndReadingID)
	if abortOnError(c, err) {
		return
	}
	segments := mapItems(estimate.Segments, func(segment claim.ChargingSegment) api.ChargingSegment {
		return api.ChargingSegment{
			StartDate: segment.StartDate, EndDate: segment.EndDate, DistanceKm: segment.DistanceKm, CentsPerKm: segment.CentsPerKm.StringFixed(2),
		}
	})
	c.JSON(http.StatusOK, api.HomeChargingEstimate{DistanceKm: estimate.DistanceKm, Amount: estimate.Amount, Segments: segments})
}

// CreateHomeChargingClaim implements POST /home-charging/claims.
func (h *Handlers) CreateHomeChargingClaim(c *gin.Context) {
	body, ok := bindJSON[api.NewHomeChargingClaim](c)
	if !ok {
		return
	}
	detail, isCreated, err := h.Claims.CreateHomeCharging(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), claim.HomeChargingInput{
		ID: body.ID, CategoryID: body.CategoryID, ImageKey: body.ImageKey, StartReadingID: body.StartReadingID, EndReadingID: body.EndReadingID,
	})
	if !abortOnError(c, err) {
		c.JSON(getCreationStatus(isCreated), toClaimDetailReply(detail))
	}
}
