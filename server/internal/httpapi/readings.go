package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/odometer"
)

// ListReadings implements GET /readings.
func (h *Handlers) ListReadings(c *gin.Context, params api.ListReadingsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	overview, err := h.Odometer.List(c.Request.Context(), scope, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.ReadingList{
			Items: mapItems(overview.Items, toReadingReply), NextCursor: overview.NextCursor, Summary: toReadingSummaryReply(overview.Summary),
		})
	}
}

// CreateReading implements POST /readings.
func (h *Handlers) CreateReading(c *gin.Context, params api.CreateReadingParams) {
	body, ok := bindJSON[api.NewReading](c)
	if !ok {
		return
	}
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	input := odometer.Input{ID: body.ID, ReadingKm: body.ReadingKm, Date: body.Date}
	reading, isCreated, err := h.Odometer.Create(c.Request.Context(), scope, getDriver(c).Actor(), input)
	if !abortOnError(c, err) {
		c.JSON(getCreationStatus(isCreated), toReadingReply(reading))
	}
}

// UpdateReading implements PUT /readings/{id}.
func (h *Handlers) UpdateReading(c *gin.Context, id api.ID) {
	body, ok := bindJSON[api.ReadingUpdate](c)
	if !ok {
		return
	}
	input := odometer.Input{ID: id, ReadingKm: body.ReadingKm, Date: body.Date}
	reading, err := h.Odometer.Update(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), input)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toReadingReply(reading))
	}
}

// DeleteReading implements DELETE /readings/{id}.
func (h *Handlers) DeleteReading(c *gin.Context, id api.ID) {
	if !abortOnError(c, h.Odometer.Delete(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), id)) {
		c.Status(http.StatusNoContent)
	}
}

// ListFeedReadings implements GET /feed/readings.
func (h *Handlers) ListFeedReadings(c *gin.Context, params api.ListFeedReadingsParams) {
	page, err := h.Odometer.ListUpdated(c.Request.Context(), getProvider(c).ID, params.UpdatedSince, newPageRequest(params.Cursor, params.Limit))
	if abortOnError(c, err) {
		return
	}
	items := mapItems(page.Items, func(row odometer.ProviderRow) api.FeedReading {
		return api.FeedReading{
			ID: row.ID, LeaseRef: row.LeaseRef, ReadingKm: row.ReadingKm, Date: row.Date, IsRemoved: row.RemovedAt != nil, UpdatedAt: row.UpdatedAt,
		}
	})
	c.JSON(http.StatusOK, api.FeedReadingList{Items: items, NextCursor: page.NextCursor})
}

func toReadingReply(reading odometer.Reading) api.Reading {
	return api.Reading{ID: reading.ID, ReadingKm: reading.ReadingKm, Date: reading.Date, IsStart: reading.IsStart, IsEditable: reading.IsEditable}
}

func toReadingSummaryReply(summary odometer.Summary) api.ReadingSummary {
	return api.ReadingSummary{
		DrivenKm:                  summary.DrivenKm,
		AllowanceToDateKm:         summary.AllowanceToDateKm,
		AnnualKmAllowance:         summary.AnnualKmAllowance,
		ProjectedAnnualKm:         summary.ProjectedAnnualKm,
		BaselineDate:              summary.BaselineDate,
		IsBaselineAtStart:         summary.IsBaselineAtStart,
		PaceDifferenceKm:          summary.PaceDifferenceKm,
		TermAllowanceKm:           summary.TermAllowanceKm,
		ProjectedTermKm:           summary.ProjectedTermKm,
		ProjectedTermDifferenceKm: summary.ProjectedTermDifferenceKm,
		FBTReadingDate:            summary.FBTReadingDate,
		Points: mapItems(summary.Points, func(point odometer.Point) api.DistancePoint {
			return api.DistancePoint{Date: point.Date, DrivenKm: point.DrivenKm}
		}),
	}
}
