package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/auth"
	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// GetLease implements GET /lease.
func (h *Handlers) GetLease(c *gin.Context, params api.GetLeaseParams) {
	if scope, ok := h.findLease(c, params.LeaseID); ok {
		c.JSON(http.StatusOK, toLeaseReply(scope.Lease, getDriver(c), scope.Today))
	}
}

// ListLeases implements GET /leases.
func (h *Handlers) ListLeases(c *gin.Context) {
	viewer := h.getViewer(c)
	leases, err := h.Leases.ListForDriver(c.Request.Context(), viewer)
	if abortOnError(c, err) {
		return
	}
	c.JSON(http.StatusOK, api.LeaseList{Items: mapItems(leases, func(row model.Lease) api.Lease {
		return toLeaseReply(row, getDriver(c), viewer.Today)
	})})
}

// GetEndOfTerm implements GET /lease/end-of-term.
func (h *Handlers) GetEndOfTerm(c *gin.Context, params api.GetEndOfTermParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	figures := lease.CalculateEndOfTerm(scope.Lease, scope.Today)
	c.JSON(http.StatusOK, api.EndOfTerm{
		EndDate:             scope.Lease.EndDate(),
		DaysRemaining:       figures.DaysRemaining,
		ResidualAmount:      scope.Lease.ResidualAmount,
		ResidualIncludesGST: scope.Lease.ResidualIncludesGST,
		PayFrequency:        scope.Lease.PayFrequency,
		RemainingPayCount:   figures.RemainingPayCount,
		SetAsidePerPay:      figures.SetAsidePerPay,
	})
}

func toLeaseReply(row model.Lease, driver auth.Driver, today civildate.Date) api.Lease {
	term := lease.CalculateTerm(row, today)
	reply := api.Lease{
		ID:                  row.ID,
		LeaseRef:            row.LeaseRef,
		Vehicle:             row.Vehicle,
		Rego:                row.Rego,
		StartDate:           row.StartDate,
		EndDate:             row.EndDate(),
		TermMonths:          row.TermMonths,
		MonthsElapsed:       term.MonthsElapsed,
		MonthsRemaining:     term.MonthsRemaining,
		TermProgressPercent: term.ProgressPercent,
		ResidualAmount:      row.ResidualAmount,
		ResidualIncludesGST: row.ResidualIncludesGST,
		AnnualKmAllowance:   row.AnnualKmAllowance,
		PayFrequency:        row.PayFrequency,
		RegistrationDue:     row.RegistrationDue,
		NextServiceDue:      row.NextServiceDue,
		DueItems:            mapItems(lease.ListDueItems(row, today), toDueItemReply),
		IsElectric:          row.IsElectric,
		ClosedOn:            row.ClosedOn,
		IsClosed:            row.IsClosed(today),
		UpdatedAt:           row.UpdatedAt,
		Driver:              api.Driver{ID: driver.ID, Name: driver.Name, Email: driver.Email},
		Provider:            toProviderReply(driver.Provider),
	}
	if deduction := lease.CalculateNextDeduction(row, today); deduction != nil {
		reply.NextDeductionAmount = &deduction.Amount
		reply.NextDeductionDate = &deduction.Date
		reply.IsNextDeductionEstimated = deduction.IsEstimated
	}
	return reply
}

func toDueItemReply(item lease.DueItem) api.DueItem {
	return api.DueItem{Kind: item.Kind, DueDate: item.DueDate, DaysRemaining: item.DaysRemaining}
}

func toProviderReply(provider model.Provider) api.Provider {
	return api.Provider{
		Name:         provider.Name,
		Features:     provider.Features,
		ContactEmail: provider.ContactEmail,
		ContactPhone: provider.ContactPhone,
		ContactURL:   provider.ContactURL,
	}
}
