package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/budget"
	"novalane/server/internal/paging"
)

// ListBudgets implements GET /budgets.
func (h *Handlers) ListBudgets(c *gin.Context, params api.ListBudgetsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	categories, err := h.Budgets.List(c.Request.Context(), scope)
	if abortOnError(c, err) {
		return
	}
	totals := budget.CalculateTotals(categories)
	c.JSON(http.StatusOK, api.BudgetList{
		Items: mapItems(categories, toBudgetReply),
		Totals: api.BudgetTotals{
			AnnualBudget:         totals.AnnualBudget,
			SpentYTD:             totals.Spent,
			Remaining:            totals.Remaining,
			ProjectedAnnualSpend: totals.Projection,
			SpentPercent:         totals.SpentPercent,
			AtRiskCount:          totals.AtRiskCount,
			ElapsedDays:          totals.ElapsedDays,
		},
	})
}

// GetBudget implements GET /budgets/{id}.
func (h *Handlers) GetBudget(c *gin.Context, id api.ID) {
	detail, err := h.Budgets.GetDetail(c.Request.Context(), h.getViewer(c), id)
	if abortOnError(c, err) {
		return
	}
	c.JSON(http.StatusOK, api.BudgetDetail{Budget: toBudgetReply(detail.Figures), Points: mapItems(detail.Points, toPointReply)})
}

// ListBudgetTransactions implements GET /budgets/{id}/transactions.
func (h *Handlers) ListBudgetTransactions(c *gin.Context, id api.ID, params api.ListBudgetTransactionsParams) {
	page, err := h.Budgets.ListCategoryTransactions(c.Request.Context(), h.getViewer(c), id, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toTransactionListReply(page))
	}
}

// ListTransactions implements GET /transactions.
func (h *Handlers) ListTransactions(c *gin.Context, params api.ListTransactionsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	page, err := h.Budgets.ListLeaseTransactions(c.Request.Context(), scope, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toTransactionListReply(page))
	}
}

func toBudgetReply(figures budget.Figures) api.Budget {
	return api.Budget{
		ID:                    figures.Category.ID,
		LeaseID:               figures.Category.LeaseID,
		Name:                  figures.Category.Name,
		CostType:              figures.Category.CostType,
		AnnualBudget:          figures.Category.AnnualBudget,
		AsOf:                  figures.Category.AsOf,
		SpentYTD:              figures.Spent,
		Remaining:             figures.Remaining(),
		SpentPercent:          figures.SpentPercent(),
		YearStart:             figures.Year.Start,
		YearEnd:               figures.Year.End,
		ElapsedDays:           figures.Year.ElapsedDays,
		YearElapsedPercent:    figures.YearElapsedPercent(),
		ProjectedAnnualSpend:  figures.Projection(),
		IsEarlyProjection:     figures.IsEarlyProjection(),
		OverBudgetRisk:        figures.IsAtRisk(),
		RiskReason:            toNullableString(figures.RiskReason()),
		DepletionDate:         figures.DepletionDate(),
		SuggestedAnnualBudget: figures.SuggestedBudget(),
	}
}

func toPointReply(point budget.Point) api.AmountPoint {
	return api.AmountPoint{Date: point.Date, Amount: point.Amount}
}

func toTransactionListReply(page paging.Page[budget.TransactionRow]) api.TransactionList {
	items := mapItems(page.Items, func(row budget.TransactionRow) api.Transaction {
		return api.Transaction{
			ID:           row.ID,
			CategoryID:   row.CategoryID,
			CategoryName: row.CategoryName,
			Date:         row.Date,
			Amount:       row.Amount,
			Source:       row.Source,
			Description:  row.Description,
			ClaimID:      row.ClaimID,
		}
	})
	return api.TransactionList{Items: items, NextCursor: page.NextCursor}
}
