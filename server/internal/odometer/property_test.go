package odometer_test

import (
	"flag"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
	"novalane/server/internal/testsupport"
)

func TestNoSequenceOfChangesLeavesReadingsOutOfOrder(t *testing.T) {
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		require.NoError(t, seed.Set("20270110"))
	}
	environment := testsupport.NewEnvironment(t)
	service := &odometer.Service{DB: environment.DB, Clock: environment.Clock}
	provider := environment.CreateProvider()
	driver := environment.CreateDriver(provider)
	viewer := lease.Viewer{DriverID: driver.ID, Provider: provider, Today: provider.DateOf(environment.Clock.Now())}
	actor := audit.Actor{ProviderID: provider.ID, Type: model.ActorDriver, Name: *driver.Email}

	rapid.Check(t, func(t *rapid.T) {
		startKm := rapid.Ptr(rapid.IntRange(0, 3000), true).Draw(t, "startKm")
		leaseRow := environment.CreateLease(driver, func(leaseRow *model.Lease) { leaseRow.StartOdometerKm = startKm })
		scope := lease.Scope{Lease: leaseRow, Provider: provider, Today: viewer.Today}
		// The narrow ranges make equal dates, replays and the daily limit frequent.
		drawInput := func(t *rapid.T, readingID uuid.UUID) odometer.Input {
			date := leaseRow.StartDate.AddDays(rapid.IntRange(-1, 10).Draw(t, "day"))
			return odometer.Input{ID: readingID, Date: date, ReadingKm: 1000 * rapid.IntRange(0, 20).Draw(t, "thousandKm")}
		}
		usedIDs := []uuid.UUID{leaseRow.ID}
		drawUsedID := func(t *rapid.T) uuid.UUID {
			return usedIDs[len(usedIDs)-1-rapid.IntRange(0, len(usedIDs)-1).Draw(t, "idAge")]
		}

		t.Repeat(map[string]func(*rapid.T){
			"add": func(t *rapid.T) {
				reading, _, err := service.Create(t.Context(), scope, actor, drawInput(t, uuid.New()))
				requireNoInternalError(t, err)
				if err == nil {
					usedIDs = append(usedIDs, reading.ID)
				}
			},
			"replay": func(t *rapid.T) {
				_, isCreated, err := service.Create(t.Context(), scope, actor, drawInput(t, drawUsedID(t)))
				requireNoInternalError(t, err)
				require.False(t, isCreated)
			},
			"edit": func(t *rapid.T) {
				_, err := service.Update(t.Context(), viewer, actor, drawInput(t, drawUsedID(t)))
				requireNoInternalError(t, err)
			},
			"delete": func(t *rapid.T) {
				requireNoInternalError(t, service.Delete(t.Context(), viewer, actor, drawUsedID(t)))
			},
			"": func(t *rapid.T) {
				history, err := odometer.LoadHistory(environment.DB, scope)
				require.NoError(t, err)
				requireInOrder(t, history.Readings)
			},
		})
	})
}

func requireNoInternalError(t *rapid.T, err error) {
	if _, isRefusal := apperror.From(err); !isRefusal {
		require.NoError(t, err)
	}
}

func requireInOrder(t *rapid.T, readings []odometer.Reading) {
	for index := 1; index < len(readings); index++ {
		dayCount := readings[index].Date.DaysSince(readings[index-1].Date)
		distanceKm := readings[index].ReadingKm - readings[index-1].ReadingKm
		require.Positive(t, dayCount, readings)
		require.GreaterOrEqual(t, distanceKm, 0, readings)
		require.LessOrEqual(t, distanceKm, 5000*dayCount, readings)
	}
}
