package feed_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/claim"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

const (
	leaseHeader = "lease_ref,driver_ref,email,vehicle,rego,start_date,term_months,residual_amount,annual_km_allowance," +
		"next_deduction_amount,next_deduction_date,pay_frequency"
	balanceHeader     = "lease_ref,available,as_of"
	budgetHeader      = "lease_ref,category,annual_budget,spent_ytd,year_start,as_of"
	transactionHeader = "transaction_ref,lease_ref,category,date,amount"
)

// fixture is a Sydney provider at noon on 10 January 2027, with the lease L-1 of the signed-in driver D-1.
type fixture struct {
	*apitest.Server
	apitest.Account
	service *feed.Service
	staff   audit.Actor
}

type counts struct{ created, updated, unchanged int }

func newFixture(t *testing.T) *fixture {
	f := &fixture{Server: apitest.NewServer(t)}
	f.service = f.Application.Services.Feed
	f.Provider, f.Feed = f.CreateFeedProvider(model.AllFeatures)
	f.staff = audit.Actor{ProviderID: f.Provider.ID, Type: model.ActorStaff, Name: "staff@example.com"}
	f.Driver = f.CreateDriver(f.Provider, func(driver *model.Driver) { driver.DriverRef, driver.Email = "D-1", new("one@example.com") })
	f.Lease = f.CreateLease(f.Driver, func(lease *model.Lease) { lease.LeaseRef = "L-1" })
	f.Client = f.SignIn(f.Driver)
	return f
}

// formatLeaseRow returns a row under leaseHeader whose other values are those of the fixture's lease.
func formatLeaseRow(leaseRef, driverRef, email string) string {
	return fmt.Sprintf("%s,%s,%s,2025 Mazda CX-5 Touring,EXA482,2025-11-10,36,21096,15000,612.40,2027-01-14,fortnightly", leaseRef, driverRef, email)
}

func (f *fixture) newRequest(kind model.ImportKind) feed.Request {
	return feed.Request{Provider: f.Provider, Actor: audit.NewFeedActor(f.Provider.ID), Kind: kind}
}

func (f *fixture) importLines(kind model.ImportKind, lines ...string) (counts, error) {
	result, err := f.service.Import(f.T.Context(), f.newRequest(kind), strings.NewReader(strings.Join(lines, "\n")))
	return counts{result.CreatedCount, result.UpdatedCount, result.UnchangedCount}, err
}

func (f *fixture) mustImport(kind model.ImportKind, lines ...string) counts {
	f.T.Helper()
	actual, err := f.importLines(kind, lines...)
	invalidRows, _ := errors.AsType[*feed.InvalidRowsError](err)
	require.NoError(f.T, err, "%#v", invalidRows)
	return actual
}

// mustRefuse returns each row error as "row column: message".
func (f *fixture) mustRefuse(kind model.ImportKind, lines ...string) (descriptions []string) {
	f.T.Helper()
	_, err := f.importLines(kind, lines...)
	invalidRows, isInvalidRows := errors.AsType[*feed.InvalidRowsError](err)
	require.True(f.T, isInvalidRows, "error: %v", err)
	for _, rowError := range invalidRows.RowErrors {
		descriptions = append(descriptions, fmt.Sprintf("%d %s: %s", rowError.RowNumber, rowError.ColumnName, rowError.Message))
	}
	return descriptions
}

func (f *fixture) getAvailable() string {
	return apitest.Get[api.Balance](f.Client, "/balance").Available.String()
}

func (f *fixture) getSpent() string {
	return apitest.Get[api.BudgetList](f.Client, "/budgets").Items[0].SpentYTD.String()
}

func (f *fixture) createApprovedClaim(category model.BudgetCategory) model.Claim {
	return f.CreateClaim(f.Lease, category, "82.40", func(approved *model.Claim) {
		approved.State, approved.ReceiptDate = model.ClaimApproved, civildate.MustParse("2027-01-04")
	})
}

func (f *fixture) reimburse(approved model.Claim, paidOn *civildate.Date) {
	f.T.Helper()
	_, err := f.Application.Services.Claims.Decide(f.T.Context(), f.Provider, f.staff, approved.ID, claim.Decision{State: model.ClaimReimbursed, PaidOn: paidOn})
	require.NoError(f.T, err)
}

// takeRow returns the first row of Row's table that matches conditions.
func takeRow[Row any](f *fixture, conditions ...any) (row Row) {
	f.T.Helper()
	require.NoError(f.T, f.DB.Take(&row, conditions...).Error)
	return row
}
