package claim_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func TestStateMachineAllowsOnlyItsTransitions(t *testing.T) {
	f := newFixture(t)

	for _, testCase := range []struct{ history, allowedStates []string }{
		{nil, []string{"withdrawn", "approved", "rejected"}},
		{[]string{"approved"}, []string{"reimbursed"}},
		{[]string{"withdrawn"}, nil},
		{[]string{"rejected"}, nil},
		{[]string{"approved", "reimbursed"}, nil},
	} {
		for _, state := range []string{"withdrawn", "approved", "rejected", "reimbursed"} {
			response := f.changeState(f.createClaim(testCase.history...), state)
			if slices.Contains(testCase.allowedStates, state) {
				response.RequireStatus(http.StatusOK)
			} else {
				response.RequireError(http.StatusConflict, "claim_state_conflict")
			}
		}
	}
}

func TestTimelineListsEachChangeOldestFirst(t *testing.T) {
	f := newFixture(t)

	claimID := f.createClaim("approved", "reimbursed")

	require.Equal(t, []string{"submitted", "approved", "reimbursed"}, f.listEventStates(claimID))
}

func TestEachChangeSendsOneNotificationWithoutAmount(t *testing.T) {
	f := newFixture(t)
	f.createClaim("approved", "reimbursed")
	f.createClaim("rejected")
	f.createClaim("withdrawn")

	var titles []string
	for _, notification := range f.ListNotifications() {
		titles = append(titles, notification.Title)
		require.Equal(t, model.KindClaims, notification.Kind)
		require.NotContains(t, notification.Body, "82")
	}

	require.Equal(t, []string{"Claim approved", "Claim reimbursed", "Claim rejected", "Claim withdrawn"}, titles)
}

func TestDecisionChangesStateWhenNotificationsAreOff(t *testing.T) {
	f := newFixture(t)
	f.Client.Put("/prefs", api.PrefsUpdate{Claims: new(false)}).RequireStatus(http.StatusOK)

	claimID := f.createClaim("rejected")

	require.Equal(t, model.ClaimRejected, f.getClaim(claimID).State)
	require.Empty(t, f.ListNotifications())
}

func TestDriverSeesReasonOfRejection(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, new("The receipt is unreadable"), f.getClaim(f.createClaim("rejected")).Reason)
}

func TestRejectionNeedsReason(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()

	for _, reason := range []*string{nil, new(" \n")} {
		f.decideClaim(claimID, api.ClaimDecision{State: "rejected", Reason: reason}).RequireError(http.StatusUnprocessableEntity, "reason_required")
	}
}

// The console calls Decide without the OpenAPI schema's check.
func TestDecideRefusesReasonPastLimit(t *testing.T) {
	f := newFixture(t)

	_, err := f.claims.Decide(t.Context(), f.Provider, f.staff, f.createClaim(), claim.Decision{State: model.ClaimRejected, Reason: strings.Repeat("é", 1001)})

	require.ErrorContains(t, err, "reason exceeds the limit of 1000 characters")
}

func TestDecisionIsAuditedWithOldAndNewValues(t *testing.T) {
	f := newFixture(t)
	f.createClaim("rejected")

	var entry model.AuditEntry
	require.NoError(t, f.DB.Take(&entry, "action = 'claim.rejected'").Error)

	require.Equal(t, model.ActorFeed, entry.ActorType)
	require.Equal(t, f.Lease.LeaseRef+" Fuel $82.40", entry.Subject)
	require.Equal(t, []model.AuditChange{
		{Field: "state", OldValue: "submitted", NewValue: "rejected"},
		{Field: "reason", NewValue: "The receipt is unreadable"},
	}, entry.Changes)
}

func TestWithdrawalRacingApprovalHasOneWinner(t *testing.T) {
	f := newFixture(t)
	const roundCount = 10

	for range roundCount {
		claimID := f.createClaim()
		statuses := apitest.SendConcurrently(2, func(index int) apitest.Response {
			return f.changeState(claimID, []string{"withdrawn", "approved"}[index])
		})
		require.Equal(t, []int{200, 409}, statuses)
		require.Equal(t, []string{"submitted", string(f.getClaim(claimID).State)}, f.listEventStates(claimID))
	}
	require.Len(t, f.ListNotifications(), roundCount)
}

func TestWithdrawalRefusesClosedLease(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()
	f.updateLease("closed_on", "2027-01-09")

	f.changeState(claimID, "withdrawn").RequireError(http.StatusConflict, "lease_closed")
}

func TestStaffSettleClaimOfClosedLease(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()
	f.updateLease("closed_on", "2027-01-09")

	f.changeState(claimID, "approved").RequireStatus(http.StatusOK)
	f.changeState(claimID, "reimbursed").RequireStatus(http.StatusOK)
}
