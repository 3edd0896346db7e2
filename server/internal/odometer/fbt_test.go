package odometer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

var fbtDate = civildate.MustParse("2026-03-31")

// addLease adds a lease to the fixture's provider with a reading on each of dates, which ascend.
func (f fixture) addLease(dates ...string) model.Lease {
	added := f.CreateLease(f.Driver)
	for index, date := range dates {
		f.Client.Post("/readings?lease_id="+added.ID.String(), buildReading(date, 1000*(index+1))).RequireStatus(http.StatusCreated)
	}
	return added
}

func TestFBTPromptShowsFrom28MarchTo30April(t *testing.T) {
	for today, expectedDate := range map[string]*civildate.Date{"2026-03-27": nil, "2026-03-28": &fbtDate, "2026-04-30": &fbtDate, "2026-05-01": nil} {
		require.Equal(t, expectedDate, calculateSummary(today).FBTReadingDate, today)
	}
}

func TestFBTPromptEndsWithReadingInWindow(t *testing.T) {
	require.NotNil(t, calculateSummary("2026-04-10", newReading("2026-03-27", 5000)).FBTReadingDate)
	require.Nil(t, calculateSummary("2026-04-10", newReading("2026-04-10", 5000)).FBTReadingDate)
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
	leases := []model.Lease{f.addLease(), f.addLease("2026-03-01", "2026-05-01"), f.addLease("2026-03-01", "2026-04-02")}

	due, err := odometer.FilterLeasesDueFBTReading(f.DB, leases, fbtDate)

	require.NoError(t, err)
	require.Equal(t, leases[:2], due)
}

func TestFBTReportShowsNearestReadingAndWhoIsMissingOne(t *testing.T) {
	f := newFixture(t, func(closed *model.Lease) { closed.ClosedOn = new(civildate.MustParse("2026-03-30")) })

	for name, testCase := range map[string]struct {
		lease             model.Lease
		expectedDate      string
		isMissingExpected bool
	}{
		"nearest in the window":     {f.addLease("2026-03-29", "2026-04-01", "2026-04-20"), "2026-04-01", false},
		"window before nearness":    {f.addLease("2026-03-25", "2026-04-20"), "2026-04-20", false},
		"only outside the window":   {f.addLease("2026-01-01", "2026-03-01", "2026-06-01"), "2026-03-01", true},
		"no reading":                {f.addLease(), "", true},
		"closed before the FBT end": {f.Lease, "", false},
	} {
		report, err := f.Application.Services.Odometer.BuildFBTReport(t.Context(), []lease.Row{{Lease: testCase.lease}}, fbtDate)
		require.NoError(t, err)
		actualDate := ""
		if report[0].Nearest != nil {
			actualDate = report[0].Nearest.Date.String()
		}
		require.Equal(t, testCase.expectedDate, actualDate, name)
		require.Equal(t, testCase.isMissingExpected, report[0].IsMissing, name)
	}
}
