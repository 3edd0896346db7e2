package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/audit"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/model"
)

// EstimateBudgetRequest implements GET /budget-requests/estimate.
func (h *Handlers) EstimateBudgetRequest(c *gin.Context, params api.EstimateBudgetRequestParams) {
	estimate, err := h.BudgetRequests.EstimateChange(c.Request.Context(), h.getViewer(c), params.CategoryID, params.NewAnnual)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.DeductionEstimate{
			CurrentDeduction:  estimate.CurrentDeduction,
			NewDeduction:      estimate.NewDeduction,
			EstDeductionDelta: estimate.DeductionDelta,
			PayFrequency:      estimate.PayFrequency,
		})
	}
}

// CreateBudgetRequest implements POST /budget-requests.
func (h *Handlers) CreateBudgetRequest(c *gin.Context) {
	body, ok := bindJSON[api.NewBudgetRequest](c)
	if !ok {
		return
	}
	input := budgetrequest.CreateInput{CategoryID: body.CategoryID, NewAnnual: body.NewAnnual, Note: getValueOrZero(body.Note)}
	row, err := h.BudgetRequests.Create(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), input)
	if !abortOnError(c, err) {
		c.JSON(http.StatusCreated, toBudgetRequestReply(row))
	}
}

// ListBudgetRequests implements GET /budget-requests.
func (h *Handlers) ListBudgetRequests(c *gin.Context, params api.ListBudgetRequestsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	page, err := h.BudgetRequests.List(c.Request.Context(), scope, params.CategoryID, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.BudgetRequestList{Items: mapItems(page.Items, toBudgetRequestReply), NextCursor: page.NextCursor})
	}
}

// ListFeedBudgetRequests implements GET /feed/budget-requests.
func (h *Handlers) ListFeedBudgetRequests(c *gin.Context, params api.ListFeedBudgetRequestsParams) {
	page, err := h.BudgetRequests.ListUpdated(c.Request.Context(), getProvider(c).ID,
		getValueOrZero(params.State), params.UpdatedSince, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.FeedBudgetRequestList{Items: mapItems(page.Items, toFeedBudgetRequestReply), NextCursor: page.NextCursor})
	}
}

// DecideBudgetRequest implements POST /feed/budget-requests/{id}/decision.
func (h *Handlers) DecideBudgetRequest(c *gin.Context, id api.ID) {
	body, ok := bindJSON[api.BudgetRequestDecision](c)
	if !ok {
		return
	}
	provider := getProvider(c)
	row, err := h.BudgetRequests.Decide(c.Request.Context(), provider, audit.NewFeedActor(provider.ID), id, budgetrequest.Decision{
		State: model.RequestState(body.State), Reason: getValueOrZero(body.Reason), NextDeductionAmount: body.NextDeductionAmount,
	})
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toFeedBudgetRequestReply(row))
	}
}

func toBudgetRequestFields(request model.BudgetChangeRequest) api.BudgetRequestFields {
	return api.BudgetRequestFields{
		ID:                request.ID,
		PreviousAnnual:    request.PreviousAnnual,
		NewAnnual:         request.NewAnnual,
		EstDeductionDelta: request.EstDeductionDelta,
		Note:              request.Note,
		State:             request.State,
		Reason:            request.Reason,
		CreatedAt:         request.CreatedAt,
		DecidedAt:         request.DecidedAt,
	}
}

func toBudgetRequestReply(row budgetrequest.Row) api.BudgetRequest {
	return api.BudgetRequest{
		BudgetRequestFields: toBudgetRequestFields(row.BudgetChangeRequest),
		CategoryID:          row.CategoryID,
		CategoryName:        row.CategoryName,
	}
}

func toFeedBudgetRequestReply(row budgetrequest.ProviderRow) api.FeedBudgetRequest {
	return api.FeedBudgetRequest{
		BudgetRequestFields: toBudgetRequestFields(row.BudgetChangeRequest),
		LeaseRef:            row.LeaseRef,
		DriverRef:           row.DriverRef,
		Category:            row.CategoryName,
		UpdatedAt:           row.UpdatedAt,
	}
}
