package claim_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func TestCreateClaimStartsSubmittedWithOneEvent(t *testing.T) {
	f := newFixture(t)

	submitted := f.submitClaim(f.buildClaim("82.4", "2027-01-09"))

	require.Equal(t, model.ClaimSubmitted, submitted.State)
	require.Equal(t, "82.40", submitted.Amount.String())
	require.Equal(t, "Fuel", submitted.CategoryName)
	require.Equal(t, []string{"submitted"}, f.listEventStates(submitted.ID))
}

func TestCreateClaimSendsNoNotification(t *testing.T) {
	f := newFixture(t)

	f.createClaim()

	require.Empty(t, f.ListNotifications())
}

func TestCreateClaimAcceptsValuesAtLimits(t *testing.T) {
	f := newFixture(t)

	f.submitClaim(f.buildClaim("0.01", "2027-01-10"))
	f.submitClaim(f.buildClaim("10000", "2026-01-10"))

	require.Equal(t, 2, f.CountRows("claims"))
}

func TestCreateClaimRefusesValuesPastLimits(t *testing.T) {
	f := newFixture(t)

	for _, testCase := range []struct{ amount, receiptDate, expectedCode string }{
		{"0", "2027-01-09", "amount_out_of_range"},
		{"-5", "2027-01-09", "amount_out_of_range"},
		{"10000.01", "2027-01-09", "amount_out_of_range"},
		{"82.40", "2027-01-11", "receipt_date_in_future"},
		{"82.40", "2026-01-09", "receipt_date_too_old"},
	} {
		f.Client.Post("/claims", f.buildClaim(testCase.amount, testCase.receiptDate)).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	require.Zero(t, f.CountRows("claims"))
}

func TestCreateClaimAcceptsAmountAboveBalance(t *testing.T) {
	f := newFixture(t)

	f.submitClaim(f.buildClaim("1500", "2027-01-09"))

	require.Equal(t, "-500.00", apitest.Get[api.Balance](f.Client, "/balance").AvailableAfterPending.String())
}

func TestReceiptDatedTodayInSydneyIsAcceptedWhileUTCIsYesterday(t *testing.T) {
	f := newFixture(t)
	f.SetTime("2027-01-11T07:40:00+11:00")

	f.Client.Post("/claims", f.buildClaim("82.40", "2027-01-11")).RequireStatus(http.StatusCreated)
}

func TestTimeZoneHeaderDecidesToday(t *testing.T) {
	f := newFixture(t)
	f.SetTime("2027-01-11T01:00:00+11:00")
	f.Client.Header.Set("Time-Zone", "Australia/Perth")

	f.Client.Post("/claims", f.buildClaim("82.40", "2027-01-11")).RequireError(http.StatusUnprocessableEntity, "receipt_date_in_future")
}

func TestReceiptDateIsTheSameInEveryTimeZone(t *testing.T) {
	f := newFixture(t)
	claimID := f.submitClaim(f.buildClaim("82.40", "2026-08-28")).ID

	for _, zone := range []string{"Australia/Perth", "America/Los_Angeles"} {
		f.Client.Header.Set("Time-Zone", zone)
		require.Equal(t, "2026-08-28", f.getClaim(claimID).ReceiptDate.String())
	}
}

func TestReplayedClaimReturnsStoredClaim(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	submitted := f.submitClaim(body)

	replayed := apitest.Decode[api.ClaimDetail](f.Client.Post("/claims", body), http.StatusOK)

	require.Equal(t, submitted, replayed)
}

func TestReplayedClaimSucceedsAfterRulesWouldRefuseIt(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2026-01-10")
	f.submitClaim(body)
	f.updateLease("closed_on", "2027-01-10")
	f.SetTime("2027-01-12T09:00:00+11:00")

	f.Client.Post("/claims", body).RequireStatus(http.StatusOK)
}

func TestConcurrentSubmitsCreateOneClaim(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")

	statuses := apitest.SendConcurrently(5, func(int) apitest.Response { return f.Client.Post("/claims", body) })

	require.Equal(t, []int{200, 200, 200, 200, 201}, statuses)
	require.Equal(t, []string{"submitted"}, f.listEventStates(body.ID))
}

func TestCreateClaimRefusesClosedLease(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	f.updateLease("closed_on", "2027-01-09")

	f.Client.Post("/claims", body).RequireError(http.StatusConflict, "lease_closed")
}

func TestClaimBelongsToLeaseOfItsCategory(t *testing.T) {
	f := newFixture(t)
	secondLease := f.CreateLease(f.Driver)
	body := f.buildClaim("82.40", "2027-01-09")
	body.CategoryID = f.CreateCategory(secondLease, "Fuel", "2000", "0").ID

	f.submitClaim(body)

	require.Len(t, apitest.Get[api.ClaimList](f.Client, "/claims?lease_id="+secondLease.ID.String()).Items, 1)
	require.Empty(t, apitest.Get[api.ClaimList](f.Client, "/claims?lease_id="+f.Lease.ID.String()).Items)
}
