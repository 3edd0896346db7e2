package feed_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

func (f *fixture) findEmail(driverRef string) *string {
	return takeRow[model.Driver](f, "driver_ref = ?", driverRef).Email
}

func TestNewEmailEndsDriversAccess(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.Driver).Update("auth_subject", "issuer subject").Error)
	f.Client.Post("/devices", map[string]string{"token": "device-token", "platform": "ios"}).RequireStatus(http.StatusNoContent)

	actual := f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-1", "D-1", "new@example.com"))

	require.Equal(t, counts{updated: 1}, actual)
	require.Equal(t, new("new@example.com"), f.findEmail("D-1"))
	f.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	require.Nil(t, takeRow[model.Driver](f).AuthSubject)
	require.Zero(t, f.CountRows("device_tokens"))
}

func TestSameEmailInAnotherCaseKeepsSession(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-1", "D-1", "ONE@Example.com")))
	f.Client.Get("/lease").RequireStatus(http.StatusOK)
}

func TestTwoEmailsForOneDriverAreRefused(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportLeases, leaseHeader, storedLeaseRow, formatLeaseRow("L-2", "D-1", "two@example.com"))

	require.Equal(t, []string{`3 email: driver "D-1" has "two@example.com" here and "one@example.com" in row 2`}, actual)
}

func TestEmailOfDriverWithOpenLeaseIsRefused(t *testing.T) {
	f := newFixture(t)
	f.CreateLease(f.CreateDriver(f.CreateProvider(), func(driver *model.Driver) { driver.Email = new("elsewhere@example.com") }))

	actual := f.mustRefuse(model.ImportLeases, leaseHeader,
		formatLeaseRow("L-2", "D-2", "one@example.com"), formatLeaseRow("L-3", "D-3", "elsewhere@example.com"),
		formatLeaseRow("L-4", "D-4", "new@example.com"), formatLeaseRow("L-5", "D-5", "new@example.com"))

	require.Equal(t, []string{
		`2 email: "one@example.com" belongs to another driver with an open lease`,
		`3 email: "elsewhere@example.com" belongs to another driver with an open lease`,
		`5 email: "new@example.com" belongs to another driver with an open lease`,
	}, actual)
}

func TestDriverWithOnlyClosedLeasesGivesUpEmail(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.Lease).Update("closed_on", civildate.MustParse("2027-01-09")).Error)

	f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-2", "D-2", "one@example.com"))

	require.Nil(t, f.findEmail("D-1"))
	require.Equal(t, new("one@example.com"), f.findEmail("D-2"))
	f.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestFullExportWithReusedEmailIsRepeatableInAnyOrder(t *testing.T) {
	rows := []string{
		storedLeaseRow + ",2026-12-31",
		formatLeaseRow("L-0", "D-0", "one@example.com") + ",2025-12-31",
		formatLeaseRow("L-2", "D-2", "one@example.com") + ",",
	}
	for range 2 {
		f := newFixture(t)
		slices.Reverse(rows)
		lines := append([]string{leaseHeader + ",closed_on"}, rows...)

		require.Equal(t, counts{created: 2, updated: 1}, f.mustImport(model.ImportLeases, lines...))
		require.Equal(t, counts{unchanged: 3}, f.mustImport(model.ImportLeases, lines...))
		require.Equal(t, new("one@example.com"), f.findEmail("D-2"))
	}
}

func TestTwoDriversSwapEmailsInOneFile(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-2", "D-2", "two@example.com"))

	actual := f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-1", "D-1", "two@example.com"), formatLeaseRow("L-2", "D-2", "one@example.com"))

	require.Equal(t, counts{updated: 2}, actual)
	require.Equal(t, new("two@example.com"), f.findEmail("D-1"))
	require.Equal(t, new("one@example.com"), f.findEmail("D-2"))
}
