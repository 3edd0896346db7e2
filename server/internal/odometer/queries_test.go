package odometer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func TestStartReadingCarriesLeaseID(t *testing.T) {
	f := newFixture(t, setStartOdometer)

	require.Equal(t, []api.Reading{{ID: f.Lease.ID, ReadingKm: 12, Date: f.Lease.StartDate, IsStart: true}}, f.getReadings().Items)
}

func TestStartReadingSupersedesDriversReadingOnStartDate(t *testing.T) {
	f := newFixture(t)
	f.addReading("2025-11-10", 40)

	require.NoError(t, f.DB.Model(&f.Lease).Update("start_odometer_km", 12).Error)

	require.Equal(t, []string{"2025-11-10 12"}, f.describeReadings())
}

func TestEveryPageOfReadingsHasWholeSummary(t *testing.T) {
	f := newFixture(t, setStartOdometer)
	f.addReading("2026-03-01", 5012)
	f.addReading("2026-05-01", 7012)

	firstPage := apitest.Get[api.ReadingList](f.Client, "/readings?limit=2")
	secondPage := apitest.Get[api.ReadingList](f.Client, "/readings?limit=2&cursor="+*firstPage.NextCursor)

	require.Len(t, firstPage.Items, 2)
	require.True(t, secondPage.Items[0].IsStart)
	require.Nil(t, secondPage.NextCursor)
	require.Equal(t, new(7000), secondPage.Summary.DrivenKm)
}

func TestReadingsRefuseInvalidCursor(t *testing.T) {
	newFixture(t).Client.Get("/readings?cursor=garbage").RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestReadingsNeedKilometresFeature(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.Provider).Update("features", model.Features{}).Error)

	f.Client.Get("/readings").RequireError(http.StatusForbidden, "feature_off")
	f.postReading("2026-03-01", 20000).RequireError(http.StatusForbidden, "feature_off")
}

func TestFeedReportsDeletionAsUpdate(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	deleted := f.addReading("2026-05-01", 23000)
	f.SetTime("2027-01-12T00:00:00Z")
	f.deleteReading(deleted.ID)

	readings := apitest.Get[api.FeedReadingList](f.Feed, "/feed/readings?updated_since=2027-01-11T00:00:00Z").Items

	require.Len(t, readings, 1)
	require.Equal(t, deleted.ID, readings[0].ID)
	require.Equal(t, f.Lease.LeaseRef, readings[0].LeaseRef)
	require.True(t, readings[0].IsRemoved)
}

func TestFeedListsNoReadingOfAnotherProvider(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)

	require.Empty(t, apitest.Get[api.FeedReadingList](f.CreateAccount().Feed, "/feed/readings").Items)
}
