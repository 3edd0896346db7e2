package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
)

// ImportLeases implements POST /feed/leases.
func (h *Handlers) ImportLeases(c *gin.Context, params api.ImportLeasesParams) {
	h.importFile(c, model.ImportLeases, params.DryRun, nil)
}

// ImportBalances implements POST /feed/balances.
func (h *Handlers) ImportBalances(c *gin.Context, params api.ImportBalancesParams) {
	h.importFile(c, model.ImportBalances, params.DryRun, params.AsOf)
}

// ImportBudgets implements POST /feed/budgets.
func (h *Handlers) ImportBudgets(c *gin.Context, params api.ImportBudgetsParams) {
	h.importFile(c, model.ImportBudgets, params.DryRun, params.AsOf)
}

// ImportTransactions implements POST /feed/transactions.
func (h *Handlers) ImportTransactions(c *gin.Context, params api.ImportTransactionsParams) {
	h.importFile(c, model.ImportTransactions, params.DryRun, nil)
}

func (h *Handlers) importFile(c *gin.Context, kind model.ImportKind, isDryRun *bool, asOf *string) {
	if c.ContentType() == gin.MIMEMultipartPOSTForm {
		abortWithError(c, apperror.UnsupportedMediaType("send the file as the request body, not as a multipart form"))
		return
	}
	provider := getProvider(c)
	request := feed.Request{Provider: provider, Actor: audit.NewFeedActor(provider.ID), Kind: kind, AsOf: getValueOrZero(asOf)}
	execute := h.Feed.Import
	if getValueOrZero(isDryRun) {
		execute = h.Feed.DryRun
	}
	result, err := execute(c.Request.Context(), request, c.Request.Body)
	if invalidRows, isInvalidRows := errors.AsType[*feed.InvalidRowsError](err); isInvalidRows {
		abortWithRowErrors(c, invalidRows)
		return
	}
	if abortOnError(c, err) {
		return
	}
	c.JSON(http.StatusOK, api.ImportResult{CreatedCount: result.CreatedCount, UpdatedCount: result.UpdatedCount, UnchangedCount: result.UnchangedCount})
}

func abortWithRowErrors(c *gin.Context, invalidRows *feed.InvalidRowsError) {
	refusal, _ := apperror.From(invalidRows)
	rowErrors := mapItems(invalidRows.RowErrors, func(rowError model.ImportRowError) api.RowError {
		return api.RowError{RowNumber: rowError.RowNumber, ColumnName: rowError.ColumnName, Message: rowError.Message}
	})
	c.AbortWithStatusJSON(refusal.Status, api.ErrorBody{Code: refusal.Code, Message: refusal.Message, FieldErrors: map[string]string{}, RowErrors: &rowErrors})
}
