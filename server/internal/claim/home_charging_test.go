package claim_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

// chargingFixture is an electric lease with readings on 1 May, 1 August and 1 November 2026, 3,000 km apart, at 5.47 c.
type chargingFixture struct {
	fixture
	charging              model.BudgetCategory
	may, august, november uuid.UUID
}

func newChargingFixture(t *testing.T) chargingFixture {
	f := chargingFixture{fixture: newFixture(t)}
	f.updateLease("is_electric", true)
	require.NoError(t, f.saveRate("2026-04-01", "5.47"))
	f.charging = f.CreateCategory(f.Lease, "Charging", "1200", "0")
	f.may, f.august, f.november = f.addReading("2026-05-01", 10000), f.addReading("2026-08-01", 13000), f.addReading("2026-11-01", 16000)
	return f
}

func (f chargingFixture) postReading(date string, readingKm int) apitest.Response {
	return f.Client.Post("/readings", api.NewReading{ID: uuid.New(), ReadingKm: readingKm, Date: civildate.MustParse(date)})
}

func (f chargingFixture) addReading(date string, readingKm int) uuid.UUID {
	return apitest.Decode[api.Reading](f.postReading(date, readingKm), http.StatusCreated).ID
}

func (f chargingFixture) buildChargingClaim(startID, endID uuid.UUID) api.NewHomeChargingClaim {
	return api.NewHomeChargingClaim{
		ID: uuid.New(), CategoryID: f.charging.ID, ImageKey: f.Client.UploadImage(apitest.GenerateJPEG(f.T)), StartReadingID: startID, EndReadingID: endID,
	}
}

func (f chargingFixture) postRange(startID, endID uuid.UUID) apitest.Response {
	return f.Client.Post("/home-charging/claims", f.buildChargingClaim(startID, endID))
}

func (f chargingFixture) claimRange(startID, endID uuid.UUID) api.ClaimDetail {
	return apitest.Decode[api.ClaimDetail](f.postRange(startID, endID), http.StatusCreated)
}

func (f chargingFixture) getHomeCharging() api.HomeCharging {
	return apitest.Get[api.HomeCharging](f.Client, "/home-charging")
}

func TestHomeChargingClaimHasComputedAmount(t *testing.T) {
	f := newChargingFixture(t)

	submitted := f.claimRange(f.may, f.november)

	require.Equal(t, "328.20", submitted.Amount.String())
	require.Equal(t, new(6000), submitted.DistanceKm)
	require.Equal(t, "2026-11-01", submitted.ReceiptDate.String())
}

func TestHomeChargingEstimateListsSegments(t *testing.T) {
	f := newChargingFixture(t)
	require.NoError(t, f.saveRate("2026-08-01", "6"))

	estimate := apitest.Get[api.HomeChargingEstimate](f.Client, fmt.Sprintf("/home-charging/estimate?start_reading_id=%s&end_reading_id=%s", f.may, f.november))

	require.Equal(t, "344.10", estimate.Amount.String())
	require.Equal(t, api.ChargingSegment{
		StartDate: civildate.MustParse("2026-08-01"), EndDate: civildate.MustParse("2026-11-01"), DistanceKm: 3000, CentsPerKm: "6.00",
	}, estimate.Segments[1])
}

func TestHomeChargingClaimIsReimbursedLikeAnyOther(t *testing.T) {
	f := newChargingFixture(t)
	claimID := f.claimRange(f.may, f.november).ID

	f.changeState(claimID, "approved").RequireStatus(http.StatusOK)
	f.changeState(claimID, "reimbursed").RequireStatus(http.StatusOK)

	require.Equal(t, "671.80", f.getAvailable())
}

func TestHomeChargingSuggestsUnclaimedRangeThatHasRate(t *testing.T) {
	f := newChargingFixture(t)
	f.addReading("2026-03-01", 8000)
	require.Equal(t, &f.may, f.getHomeCharging().SuggestedStartReadingID)

	f.claimRange(f.may, f.august)

	charging := f.getHomeCharging()
	require.Equal(t, &f.august, charging.SuggestedStartReadingID)
	require.Equal(t, &f.november, charging.SuggestedEndReadingID)
	require.Equal(t, &f.charging.ID, charging.SuggestedCategoryID)
	require.Equal(t, []api.DistanceRange{{StartKm: 10000, EndKm: 13000}}, charging.ClaimedRanges)
}

func TestHomeChargingNeedsElectricLeaseRatesAndKilometres(t *testing.T) {
	for name, statement := range map[string]string{
		"not electric":  "UPDATE leases SET is_electric = false",
		"no rates":      "DELETE FROM charging_rates",
		"no km feature": "UPDATE providers SET features = '{claims}'",
	} {
		t.Run(name, func(t *testing.T) {
			f := newChargingFixture(t)
			require.NoError(t, f.DB.Exec(statement).Error)

			require.False(t, f.getHomeCharging().IsAvailable)
			f.postRange(f.may, f.november).RequireError(http.StatusUnprocessableEntity, "home_charging_unavailable")
		})
	}
}

func TestHomeChargingRefusesInvalidRanges(t *testing.T) {
	f := newChargingFixture(t)

	for _, readingIDs := range [][2]uuid.UUID{{f.november, f.may}, {f.may, f.may}, {f.may, uuid.New()}} {
		f.postRange(readingIDs[0], readingIDs[1]).RequireError(http.StatusUnprocessableEntity, "invalid_reading_range")
	}
}

func TestHomeChargingRefusesOverlapAndAcceptsAdjacentRange(t *testing.T) {
	f := newChargingFixture(t)
	f.claimRange(f.may, f.august)

	f.postRange(f.may, f.november).RequireError(http.StatusConflict, "distance_already_claimed")
	f.postRange(f.august, f.november).RequireStatus(http.StatusCreated)
}

func TestRejectionFreesDistance(t *testing.T) {
	f := newChargingFixture(t)
	f.changeState(f.claimRange(f.may, f.november).ID, "rejected")

	f.postRange(f.may, f.november).RequireStatus(http.StatusCreated)
}

func TestConcurrentOverlappingClaimsHaveOneWinner(t *testing.T) {
	f := newChargingFixture(t)
	bodies := []api.NewHomeChargingClaim{
		f.buildChargingClaim(f.may, f.november), f.buildChargingClaim(f.may, f.november), f.buildChargingClaim(f.august, f.november),
	}

	statuses := apitest.SendConcurrently(3, func(index int) apitest.Response { return f.Client.Post("/home-charging/claims", bodies[index]) })

	require.Equal(t, []int{201, 409, 409}, statuses)
}

func TestConcurrentReplaysOfHomeChargingClaimSucceed(t *testing.T) {
	f := newChargingFixture(t)
	body := f.buildChargingClaim(f.may, f.november)

	statuses := apitest.SendConcurrently(3, func(int) apitest.Response { return f.Client.Post("/home-charging/claims", body) })

	require.Equal(t, []int{200, 200, 201}, statuses)
}

func TestReadingsOfActiveClaimCannotChange(t *testing.T) {
	f := newChargingFixture(t)
	f.claimRange(f.may, f.november)
	path := "/readings/" + f.november.String()

	f.Client.Put(path, api.ReadingUpdate{ReadingKm: 16500, Date: civildate.MustParse("2026-11-01")}).RequireError(http.StatusConflict, "reading_claimed")
	f.Client.Delete(path).RequireError(http.StatusConflict, "reading_claimed")
	f.postReading("2026-05-01", 9000).RequireError(http.StatusConflict, "reading_claimed")
	require.False(t, f.getHomeCharging().Readings[2].IsEditable)
}

func TestWithdrawalFreesReadings(t *testing.T) {
	f := newChargingFixture(t)
	f.changeState(f.claimRange(f.may, f.november).ID, "withdrawn")

	f.Client.Delete("/readings/" + f.november.String()).RequireStatus(http.StatusNoContent)
}

func TestClaimRacingDeletionOfItsReadingHasOneWinner(t *testing.T) {
	f := newChargingFixture(t)
	body := f.buildChargingClaim(f.may, f.november)

	statuses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		if index == 0 {
			return f.Client.Post("/home-charging/claims", body)
		}
		return f.Client.Delete("/readings/" + f.november.String())
	})

	require.Contains(t, [][]int{{201, 409}, {204, 422}}, statuses)
}
