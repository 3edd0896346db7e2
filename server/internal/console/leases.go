package console

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/balance"
	"novalane/server/internal/budget"
	"novalane/server/internal/claim"
	"novalane/server/internal/lease"
	"novalane/server/internal/odometer"
	"novalane/server/internal/paging"
)

const (
	leasesPath = basePath + "/leases"

	overviewClaimCount   = 10
	overviewReadingCount = 3
)

func showLeases(r *request) error {
	leases, err := r.Leases.Search(r.ctx, r.provider.ID, r.getSearchText(), r.getPage())
	if err != nil {
		return err
	}
	leaseIDs := make([]uuid.UUID, len(leases.Items))
	for index, row := range leases.Items {
		leaseIDs[index] = row.ID
	}
	balances, err := r.Balances.GetByLease(r.ctx, r.provider.ID, leaseIDs)
	if err != nil {
		return err
	}
	return r.renderPage("leases", gin.H{"Leases": leases, "Balances": balances})
}

// leasePage holds the figures that the driver sees in the app.
type leasePage struct {
	Lease         lease.Row
	Term          lease.Term
	NextDeduction *lease.Deduction
	Balance       balance.Figures
	Categories    []budget.Figures
	Claims        paging.Page[claim.Row]
	Odometer      odometer.Overview
}

func showLease(r *request) error {
	row, scope, err := r.findLease()
	if err != nil {
		return err
	}
	page := leasePage{
		Lease: row, Term: lease.CalculateTerm(row.Lease, scope.Today), NextDeduction: lease.CalculateNextDeduction(row.Lease, scope.Today),
	}
	if page.Balance, err = r.Balances.Get(r.ctx, scope); err != nil {
		return err
	}
	if page.Categories, err = r.Budgets.List(r.ctx, scope); err != nil {
		return err
	}
	if page.Claims, err = r.Claims.List(r.ctx, scope, "", paging.Request{Cursor: r.query.Get("cursor"), Limit: overviewClaimCount}); err != nil {
		return err
	}
	if page.Odometer, err = r.Odometer.List(r.ctx, scope, paging.Request{Limit: overviewReadingCount}); err != nil {
		return err
	}
	return r.renderPage("lease", page)
}

func showLeaseTransactions(r *request) error {
	row, scope, err := r.findLease()
	if err != nil {
		return err
	}
	transactions, err := r.Budgets.ListLeaseTransactions(r.ctx, scope, r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("lease_transactions", gin.H{"Lease": row, "Transactions": transactions})
}

func showLeaseReadings(r *request) error {
	row, scope, err := r.findLease()
	if err != nil {
		return err
	}
	readings, err := r.Odometer.List(r.ctx, scope, r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("lease_readings", gin.H{"Lease": row, "Readings": readings})
}

// findLease returns the provider's lease that the path names.
func (r *request) findLease() (lease.Row, lease.Scope, error) {
	row, err := r.Leases.FindRow(r.ctx, r.provider.ID, r.getID("lease"))
	return row, lease.Scope{Lease: row.Lease, Provider: r.provider, Today: r.getToday()}, err
}
