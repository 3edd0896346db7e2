package console_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

func newLeaseFields() url.Values {
	return url.Values{
		"lease_ref": {"L-2001"}, "driver_ref": {"D-2001"}, "email": {uuid.NewString() + "@example.com"}, "vehicle": {"2026 Kia EV5"},
		"rego": {"NEW001"}, "start_date": {"2026-12-01"}, "term_months": {"48"}, "residual_amount": {"$21,000"},
		"annual_km_allowance": {"15,000"}, "next_deduction_amount": {"540.10"}, "next_deduction_date": {"2027-01-14"}, "pay_frequency": {"weekly"},
	}
}

// createLeases adds leases BULK-000 and up, all of the tenant's driver.
func (n *tenant) createLeases(leaseCount int) {
	for index := range leaseCount {
		n.server.CreateLease(n.Driver, func(row *model.Lease) { row.LeaseRef, row.Rego = fmt.Sprintf("BULK-%03d", index), "BLK001" })
	}
}

func TestSearchFindsLeaseByEachField(t *testing.T) {
	owner := newTenant(t)
	driver := owner.server.CreateDriver(owner.Provider, func(driver *model.Driver) {
		driver.Name, driver.Email, driver.DriverRef = new("Zoë O'Sample"), new("zoe@work.example"), "EMP-7788"
	})
	owner.server.CreateLease(driver, func(row *model.Lease) { row.LeaseRef, row.Rego = "NL-100%", "001ABC" })

	for _, searchText := range []string{"zoë o's", "ZOE@WORK", "001 abc", "nl-100", "emp-7788", "%"} {
		text := owner.admin.getText("/console/leases?q=" + url.QueryEscape(searchText))

		require.Contains(t, text, "Zoë O'Sample", searchText)
		require.NotContains(t, text, "Sam Example", searchText)
	}
}

func TestSearchWithManyMatchesPagesInReferenceOrder(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(lease.MaxMatchCount + 10)

	path := "/console/leases?q=blk"
	for range 4 {
		path = owner.admin.getNextPagePath(path)
	}

	text := owner.admin.getText(path)
	require.Regexp(t, "BULK-200.*BULK-209", text)
	require.NotContains(t, text, "BULK-199")
	require.NotContains(t, text, owner.Lease.LeaseRef)
}

func TestSearchWithManyMatchesAfterOtherLeasesListsAll(t *testing.T) {
	owner := newTenant(t)
	for index := range 100 {
		owner.server.CreateLease(owner.Driver, func(row *model.Lease) { row.LeaseRef = fmt.Sprintf("A-%03d", index) })
	}
	owner.createLeases(lease.MaxMatchCount + 10)

	path := "/console/leases?q=blk"
	for range 4 {
		path = owner.admin.getNextPagePath(path)
	}

	require.Regexp(t, "BULK-200.*BULK-209", owner.admin.getText(path))
}

func TestClaimSearchSaysWhenTooManyLeasesMatch(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(lease.MaxMatchCount + 1)

	require.Contains(t, owner.admin.getText("/console/claims?q=blk"), "Too many leases match")
}

func TestLeasePageShowsDriversFigures(t *testing.T) {
	owner := newTenant(t)
	owner.createClaim("82.40")

	text := owner.admin.getText(owner.getLeasePath())

	for _, expected := range []string{"Next deduction $612.40", "39% of 36 months", "Months to go 22", "$1,000.00", "Claims not yet paid $82.40"} {
		require.Contains(t, text, expected)
	}
}

func TestAddLeaseKeepsTypedValuesAfterError(t *testing.T) {
	owner := newTenant(t)
	fields := newLeaseFields()
	fields.Set("term_months", "three years")

	response := owner.admin.postForm("/console/leases/new", fields).RequireStatus(http.StatusUnprocessableEntity)

	require.Equal(t, "$21,000", findInputValue(t, response, "residual_amount"))
	require.Regexp(t, `id="term_months"[^>]*aria-invalid="true"`, string(response.Body))
	require.Equal(t, 1, owner.server.CountRows("leases"))
}

func TestStaleFormStaysStaleWhenShownAgain(t *testing.T) {
	owner := newTenant(t)
	path := owner.getLeasePath() + "/balance"
	version := owner.admin.getVersion(path)
	owner.admin.postForm(path, url.Values{"available": {"900"}, "version": {version}}).RequireStatus(http.StatusSeeOther)

	response := owner.admin.postForm(path, url.Values{"available": {"5"}, "version": {version}}).RequireStatus(http.StatusConflict)

	require.Equal(t, version, findInputValue(t, response, "version"))
	require.Contains(t, owner.admin.getText(owner.getLeasePath()), "$900.00")
}

func TestBudgetFormOfClosedLeaseShowsSpendOfItsLastLeaseYear(t *testing.T) {
	owner := newTenant(t)
	require.NoError(t, owner.server.DB.Exec("UPDATE leases SET closed_on = '2026-11-10'").Error)
	require.NoError(t, owner.server.DB.Exec("UPDATE budget_categories SET year_start = '2025-11-10', as_of = '2026-11-01'").Error)

	form := owner.admin.Get(owner.getLeasePath() + "/budgets/" + owner.category.ID.String())

	require.Contains(t, owner.admin.getText(owner.getLeasePath()), "Fuel $2,600.00 $300.00")
	require.Equal(t, "300.00", findInputValue(t, form, "spent_ytd"))
}

func TestOdometerExportShowsNearestReadingAndWhoIsMissing(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(2)
	owner.server.CreateLease(owner.Driver, func(row *model.Lease) { row.StartDate = civildate.MustParse("2026-04-01") })
	for date, readingKm := range map[string]int{"2026-02-01": 3000, "2026-04-02": 5400} {
		require.NoError(t, owner.server.DB.Create(&model.OdometerReading{
			ID: model.NewID(), ProviderID: owner.Provider.ID, LeaseID: owner.Lease.ID, ReadingKm: readingKm, Date: civildate.MustParse(date),
		}).Error)
	}

	rows := parseDataRows(t, owner.admin.Get("/console/leases/odometer/export?year=2026"))

	require.Len(t, rows, 3)
	require.Equal(t, []string{"BLK001", "", "", "missing"}, rows[0][5:])
	require.Equal(t, []string{"EXA482", "5400", "2026-04-02", "received"}, rows[2][5:])
}

func TestOdometerExportIncludesEveryPage(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(205)

	require.Len(t, parseDataRows(t, owner.admin.Get("/console/leases/odometer/export")), 206)
}
