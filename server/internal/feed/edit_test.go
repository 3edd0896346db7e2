package feed_test

import (
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
)

func (f *fixture) fillLeaseForm(typed feed.Values) feed.Form {
	form, err := f.service.GetLeaseForm(f.T.Context(), f.Provider, f.Lease.ID)
	require.NoError(f.T, err)
	maps.Copy(form.Values, typed)
	return form
}

func (f *fixture) fillBalanceForm(available string) feed.Form {
	form, err := f.service.GetBalanceForm(f.T.Context(), f.Provider, f.Lease.ID)
	require.NoError(f.T, err)
	form.Values["available"] = available
	return form
}

func (f *fixture) fillBudgetForm(category model.BudgetCategory, typed feed.Values) feed.Form {
	form, err := f.service.GetBudgetForm(f.T.Context(), f.Provider, f.Lease.ID, category.ID)
	require.NoError(f.T, err)
	maps.Copy(form.Values, typed)
	return form
}

func listInvalidFields(t *testing.T, err error) []string {
	t.Helper()
	require.True(t, apperror.HasCode(err, "invalid_fields"), "error: %v", err)
	refusal, _ := apperror.From(err)
	return slices.Sorted(maps.Keys(refusal.FieldErrors))
}

func TestCreateLeaseKeepsStoredDriversName(t *testing.T) {
	f := newFixture(t)

	leaseID, err := f.service.CreateLease(t.Context(), f.Provider, f.staff, f.fillLeaseForm(feed.Values{"lease_ref": " L-2 ", "driver_name": ""}).Values)

	require.NoError(t, err)
	require.Equal(t, "L-2", takeRow[model.Lease](f, "id = ?", leaseID).LeaseRef)
	require.Equal(t, new("Sam Example"), takeRow[model.Driver](f).Name)
	require.Equal(t, "staff@example.com", takeRow[model.AuditEntry](f, "action = 'lease.created'").ActorName)
}

func TestCreateLeaseRefusesToChangeStoredRows(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.CreateLease(t.Context(), f.Provider, f.staff, f.fillLeaseForm(feed.Values{"email": "two@example.com", "rego": ""}).Values)

	require.Equal(t, []string{"email", "lease_ref", "rego"}, listInvalidFields(t, err))
}

func TestUpdateLeaseChangesEmailButNotReferences(t *testing.T) {
	f := newFixture(t)

	err := f.service.UpdateLease(t.Context(), f.Provider, f.staff, f.Lease.ID, f.fillLeaseForm(feed.Values{"email": "new@example.com", "lease_ref": "L-9"}))

	require.NoError(t, err)
	require.Equal(t, new("new@example.com"), f.findEmail("D-1"))
	require.Equal(t, 1, f.CountRows("leases"))
	require.Zero(t, f.CountRows("driver_sessions"))
}

func TestLeaseOfDriverWithoutEmailCanBeEdited(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE drivers SET email = NULL").Error)

	require.NoError(t, f.service.UpdateLease(t.Context(), f.Provider, f.staff, f.Lease.ID, f.fillLeaseForm(feed.Values{"rego": "NEW1"})))
	require.Equal(t, "NEW1", takeRow[model.Lease](f).Rego)
}

func TestLeaseFormIsStaleAfterImport(t *testing.T) {
	f := newFixture(t)
	form := f.fillLeaseForm(feed.Values{"rego": "NEW1"})
	f.mustImport(model.ImportLeases, leaseHeader, strings.Replace(storedLeaseRow, "612.40", "650", 1))

	err := f.service.UpdateLease(t.Context(), f.Provider, f.staff, f.Lease.ID, form)

	require.True(t, apperror.HasCode(err, "stale_form"), "error: %v", err)
}

func TestAnotherProviderCannotEditLease(t *testing.T) {
	f := newFixture(t)

	err := f.service.UpdateLease(t.Context(), f.CreateProvider(), f.staff, f.Lease.ID, f.fillLeaseForm(nil))

	require.True(t, apperror.HasCode(err, "not_found"), "error: %v", err)
}

func TestTypedBalanceIsSnapshotAsOfNow(t *testing.T) {
	f, fuel := newFuelFixture(t)
	f.reimburse(f.createApprovedClaim(fuel), nil)
	f.Clock.Advance(time.Hour)

	require.NoError(t, f.service.SetBalance(t.Context(), f.Provider, f.staff, f.Lease.ID, f.fillBalanceForm("$1,000")))
	require.Equal(t, "1000.00", f.getAvailable())
}

func TestBalanceFormIsStaleAfterReimbursement(t *testing.T) {
	f, fuel := newFuelFixture(t)
	form := f.fillBalanceForm("1200")
	f.reimburse(f.createApprovedClaim(fuel), nil)

	err := f.service.SetBalance(t.Context(), f.Provider, f.staff, f.Lease.ID, form)

	require.True(t, apperror.HasCode(err, "stale_form"), "error: %v", err)
}

func TestLaterImportOverwritesTypedBalance(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetBalance(t.Context(), f.Provider, f.staff, f.Lease.ID, f.fillBalanceForm("1200")))
	f.Clock.Advance(time.Hour)

	f.mustImport(model.ImportBalances, balanceHeader, "L-1,900,2027-01-10")

	require.Equal(t, "900.00", f.getAvailable())
}

func TestEditedAnnualBudgetLeavesSnapshotAlone(t *testing.T) {
	f, fuel := newFuelFixture(t)
	f.CreateTransaction(f.Lease, fuel, "2027-01-10", "60")

	err := f.service.UpdateBudget(t.Context(), f.Provider, f.staff, f.Lease.ID, fuel.ID, f.fillBudgetForm(fuel, feed.Values{"annual_budget": "3,000"}))

	require.NoError(t, err)
	stored := takeRow[model.BudgetCategory](f)
	require.Equal(t, []string{"3000.00", "100.00"}, []string{stored.AnnualBudget.String(), stored.SpentYTD.String()})
	require.WithinDuration(t, fuel.AsOf, stored.AsOf, 0)
}

func TestTypedSpendIsSnapshotAsOfNow(t *testing.T) {
	f, fuel := newFuelFixture(t)
	f.CreateTransaction(f.Lease, fuel, "2027-01-10", "60")

	err := f.service.UpdateBudget(t.Context(), f.Provider, f.staff, f.Lease.ID, fuel.ID, f.fillBudgetForm(fuel, feed.Values{"spent_ytd": "100"}))

	require.NoError(t, err)
	require.Equal(t, "100.00", f.getSpent())
}

func TestCreateBudgetRefusesStoredName(t *testing.T) {
	f := newFixture(t)
	values := feed.Values{"category": "Tolls", "annual_budget": "400", "spent_ytd": "0", "year_start": "10/11/2026"}
	require.NoError(t, f.service.CreateBudget(t.Context(), f.Provider, f.staff, f.Lease.ID, values))
	values["category"] = "TOLLS"

	err := f.service.CreateBudget(t.Context(), f.Provider, f.staff, f.Lease.ID, values)

	require.Equal(t, []string{"category"}, listInvalidFields(t, err))
}
