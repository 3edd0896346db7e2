package odometer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

func TestCreateReadingRefusesValuesThatBreakRules(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	f.addReading("2026-05-01", 23000)

	for _, testCase := range []struct {
		date         string
		readingKm    int
		expectedCode string
	}{
		{"2026-04-01", 19500, "reading_below_previous"},
		{"2027-01-10", 22999, "reading_below_previous"},
		{"2026-04-01", 24000, "reading_above_next"},
		{"2026-05-03", 33001, "reading_exceeds_daily_limit"},
		{"2026-02-28", 14999, "reading_exceeds_daily_limit"},
		{"2027-01-11", 30000, "reading_date_in_future"},
		{"2025-11-09", 10, "reading_date_before_start"},
		{"2025-11-10", -1, "invalid_request"},
	} {
		f.postReading(testCase.date, testCase.readingKm).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	require.Len(t, f.describeReadings(), 2)
}

func TestCreateReadingAcceptsValuesAtLimits(t *testing.T) {
	f := newFixture(t)

	f.addReading("2025-11-10", 0)
	f.addReading("2025-11-12", 10000)
	f.addReading("2027-01-10", 10000)

	require.Equal(t, []string{"2027-01-10 10000", "2025-11-12 10000", "2025-11-10 0"}, f.describeReadings())
}

func TestReadingBetweenNeighboursLeavesDrivenDistance(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	f.addReading("2026-05-01", 23000)

	f.addReading("2026-04-01", 21500)

	require.Equal(t, new(3000), f.getReadings().Summary.DrivenKm)
}

func TestSameDateReplacesHigherReading(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	f.addReading("2026-05-01", 32000)

	f.addReading("2026-05-01", 23000)

	require.Equal(t, []string{"2026-05-01 23000", "2026-03-01 20000"}, f.describeReadings())
}

func TestRefusedReplacementKeepsReading(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	f.addReading("2026-05-01", 23000)

	f.postReading("2026-05-01", 19000).RequireError(http.StatusUnprocessableEntity, "reading_below_previous")

	require.Equal(t, []string{"2026-05-01 23000", "2026-03-01 20000"}, f.describeReadings())
}

func TestReplayChangesNothingAfterReplacementEditOrDeletion(t *testing.T) {
	f := newFixture(t)
	replaced := f.addReading("2026-03-01", 20000)
	edited := f.addReading("2026-03-01", 20100)
	f.editReading(edited.ID, "2026-03-01", 20200)
	deleted := f.addReading("2026-05-01", 23000)
	f.deleteReading(deleted.ID)

	for _, body := range []api.NewReading{replaced, edited, deleted} {
		require.Equal(t, body.ID, apitest.Decode[api.Reading](f.Client.Post("/readings", body), http.StatusOK).ID)
	}

	require.Equal(t, []string{"2026-03-01 20200"}, f.describeReadings())
}

func TestConcurrentReplaysCreateOneReading(t *testing.T) {
	f := newFixture(t)
	body := buildReading("2026-03-01", 20000)

	statuses := apitest.SendConcurrently(4, func(int) apitest.Response { return f.Client.Post("/readings", body) })

	require.Equal(t, []int{200, 200, 200, 201}, statuses)
}

func TestConcurrentReadingsThatContradictEachOtherHaveOneWinner(t *testing.T) {
	f := newFixture(t)
	dates := []string{"2026-03-01", "2026-04-01", "2026-05-01", "2026-06-01"}

	statuses := apitest.SendConcurrently(4, func(index int) apitest.Response { return f.postReading(dates[index], 20000-index) })

	require.Equal(t, []int{201, 422, 422, 422}, statuses)
}

func TestReadingGoesToNamedLease(t *testing.T) {
	f := newFixture(t)
	path := "/readings?lease_id=" + f.CreateLease(f.Driver).ID.String()

	f.Client.Post(path, buildReading("2026-03-01", 20000)).RequireStatus(http.StatusCreated)

	require.Len(t, apitest.Get[api.ReadingList](f.Client, path).Items, 1)
	require.Empty(t, apitest.Get[api.ReadingList](f.Client, "/readings?lease_id="+f.Lease.ID.String()).Items)
}
