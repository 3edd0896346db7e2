package odometer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

var fbtDate = civildate.MustParse("2026-03-31")

// addLease adds a lease to the fixture's provider with a reading on each of dates, which ascend.
func (f fixture) addLease(leaseRef string, dates ...string) model.Lease {
	lease := f.CreateLease(f.Driver, func(lease *model.Lease) { lease.LeaseRef = leaseRef })
	for index, date := range dates {
		f.Client.Post("/readings?lease_id="+lease.ID.String(), buildReading(date, 1000*(index+1))).RequireStatus(http.StatusCreated)
	}
	return lease
}

func TestFBTPromptShowsFrom28MarchTo30April(t *testing.T) {
	for today, expectedDate := range map[string]*civildate.Date{"2026-03-27": nil, "2026-03-28": &fbtDate, "2026-04-30": &fbtDate, "2026-05-01": nil} {
		require.Equal(t, expectedDate, summarize(today).FBTReadingDate, today)
	}
}

func TestFBTPromptEndsWithReadingInWindow(t *testing.T) {
	require.NotNil(t, summarize("2026-04-10", newReading("2026-03-27", 5000)).FBTReadingDate)
	require.Nil(t, summarize("2026-04-10", newReading("2026-04-10", 5000)).FBTReadingDate)
}

func TestFBTPromptSkipsLeaseThatStartedAfter31March(t *testing.T) {
	newLease := testLease
	newLease.StartDate = civildate.MustParse("2026-04-01")

	require.Nil(t, odometer.CalculateSummary(newLease, nil, civildate.MustParse("2026-04-10")).FBTReadingDate)
}

func TestLatestFBTDateChangesWhenWindowOpens(t *testing.T) {
	for today, expectedDate := range map[string]string{"2027-03-27": "2026-03-31", "2027-03-28": "2027-03-31", "2027-12-31": "2027-03-31"} {
		require.Equal(t, expectedDate, odometer.GetLatestFBTDate(civildate.MustParse(today)).String(), today)
	}
}

func TestFilterKeepsLeasesWithoutReadingInWindow(t *testing.T) {
	f := newFixture(t)
	leases := []model.Lease{f.addLease("L-1"), f.addLease("L-2", "2026-03-01", "2026-05-01"), f.addLease("L-3", "2026-03-01", "2026-04-02")}

	due, err := odometer.FilterLeasesDueFBTReading(f.DB, leases, fbtDate)

	require.NoError(t, err)
	require.Equal(t, leases[:2], due)
}

func TestFBTExportShowsNearestReadingAndWhoIsMissingOne(t *testing.T) {
	f := newFixture(t, func(lease *model.Lease) { lease.ClosedOn = new(civildate.MustParse("2026-03-30")) })
	f.CreateAccount()
	f.addLease("L-1", "2026-03-29", "2026-04-01", "2026-04-20")
	f.addLease("L-2", "2026-03-25", "2026-04-20")
	f.addLease("L-3", "2026-01-01", "2026-03-01", "2026-06-01")
	f.addLease("L-4")

	rows, err := f.Application.Services.Odometer.ListFBTReadings(t.Context(), f.Provider.ID, fbtDate)

	require.NoError(t, err)
	require.Len(t, rows, 4)
	require.Equal(t, "2026-04-01", rows[0].Nearest.Date.String())
	require.Equal(t, "2026-04-20", rows[1].Nearest.Date.String())
	require.Equal(t, "2026-03-01", rows[2].Nearest.Date.String())
	require.Nil(t, rows[3].Nearest)
	require.Equal(t, []bool{false, false, true, true}, []bool{rows[0].IsMissing, rows[1].IsMissing, rows[2].IsMissing, rows[3].IsMissing})
	require.Equal(t, f.Driver.Email, rows[3].DriverEmail)
}
