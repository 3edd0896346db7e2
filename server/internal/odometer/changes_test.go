package odometer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

func TestEditCorrectsDrivenDistance(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	mistyped := f.addReading("2026-03-31", 120000)

	f.editReading(mistyped.ID, "2026-03-31", 21000).RequireStatus(http.StatusOK)

	require.Equal(t, new(1000), f.getReadings().Summary.DrivenKm)
}

func TestEditIsCheckedAgainstNeighbours(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	latest := f.addReading("2026-05-01", 23000)

	f.editReading(latest.ID, "2026-05-01", 19500).RequireError(http.StatusUnprocessableEntity, "reading_below_previous")
	f.editReading(latest.ID, "2026-02-01", 23000).RequireError(http.StatusUnprocessableEntity, "reading_above_next")
}

func TestEditOntoDateOfAnotherReadingReplacesIt(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	latest := f.addReading("2026-05-01", 23000)

	f.editReading(latest.ID, "2026-03-01", 23000).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"2026-03-01 23000"}, f.describeReadings())
}

func TestOnlyLatestReadingCanChange(t *testing.T) {
	f := newFixture(t)
	earlier := f.addReading("2026-03-01", 20000)
	f.addReading("2026-05-01", 23000)

	f.editReading(earlier.ID, "2026-03-01", 20500).RequireError(http.StatusConflict, "reading_not_latest")
	f.deleteReading(earlier.ID).RequireError(http.StatusConflict, "reading_not_latest")
}

func TestDeletionMakesPreviousReadingEditable(t *testing.T) {
	f := newFixture(t)
	f.addReading("2026-03-01", 20000)
	latest := f.addReading("2026-05-01", 23000)
	require.False(t, f.getReadings().Items[1].IsEditable)

	f.deleteReading(latest.ID).RequireStatus(http.StatusNoContent)

	require.True(t, f.getReadings().Items[0].IsEditable)
}

func TestDeletedReadingCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	deleted := f.addReading("2026-03-01", 20000)
	f.deleteReading(deleted.ID)

	f.editReading(deleted.ID, "2026-03-01", 20500).RequireError(http.StatusNotFound, "not_found")
}

func TestStartReadingCannotChange(t *testing.T) {
	f := newFixture(t, setStartOdometer)
	reusedID := buildReading("2026-03-01", 5000)
	reusedID.ID = f.Lease.ID

	f.postReading("2025-11-10", 5).RequireError(http.StatusConflict, "start_reading_fixed")
	f.editReading(f.Lease.ID, "2025-11-10", 5).RequireError(http.StatusConflict, "start_reading_fixed")
	f.deleteReading(f.Lease.ID).RequireError(http.StatusConflict, "start_reading_fixed")
	f.Client.Post("/readings", reusedID).RequireError(http.StatusConflict, "start_reading_fixed")
}

func TestClosedLeaseAcceptsOnlyReplays(t *testing.T) {
	f := newFixture(t)
	stored := f.addReading("2026-03-01", 20000)
	require.NoError(t, f.DB.Model(&f.Lease).Update("closed_on", "2027-01-09").Error)

	f.postReading("2026-05-01", 23000).RequireError(http.StatusConflict, "lease_closed")
	f.editReading(stored.ID, "2026-03-01", 20500).RequireError(http.StatusConflict, "lease_closed")
	f.deleteReading(stored.ID).RequireError(http.StatusConflict, "lease_closed")
	f.Client.Post("/readings", stored).RequireStatus(http.StatusOK)
	require.False(t, f.getReadings().Items[0].IsEditable)
}

func TestAnotherDriverCannotReachReading(t *testing.T) {
	f := newFixture(t)
	stored := f.addReading("2026-03-01", 20000)
	other := fixture{Server: f.Server, Account: f.CreateAccount()}

	other.Client.Post("/readings", stored).RequireError(http.StatusNotFound, "not_found")
	other.editReading(stored.ID, "2026-03-01", 20500).RequireError(http.StatusNotFound, "not_found")
	other.deleteReading(stored.ID).RequireError(http.StatusNotFound, "not_found")
	require.Equal(t, []string{"2026-03-01 20000"}, f.describeReadings())
}

func TestEditIsAuditedWithOldAndNewValues(t *testing.T) {
	f := newFixture(t)
	f.editReading(f.addReading("2026-03-31", 120000).ID, "2026-03-30", 21000)

	var entry model.AuditEntry
	require.NoError(t, f.DB.Take(&entry, "action = 'reading.updated'").Error)

	require.Equal(t, []model.AuditChange{
		{Field: "reading_km", OldValue: "120000", NewValue: "21000"},
		{Field: "date", OldValue: "2026-03-31", NewValue: "2026-03-30"},
	}, entry.Changes)
}

func TestNewReadingPublishesReadingsTopic(t *testing.T) {
	f := newFixture(t)

	require.Contains(t, f.RecordTopics(f.Driver.ID, func() { f.addReading("2026-03-01", 20000) }), live.TopicReadings)
}
