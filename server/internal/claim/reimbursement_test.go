package claim_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/claim"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

func (f fixture) setBalanceSnapshot(available, asOf string) {
	err := f.DB.Model(&model.Balance{LeaseID: f.Lease.ID}).Updates(map[string]any{"available": available, "as_of": testsupport.MustParseTime(asOf)}).Error
	require.NoError(f.T, err)
}

func (f fixture) reimburseOn(claimID uuid.UUID, paidOn string) apitest.Response {
	return f.decideClaim(claimID, api.ClaimDecision{State: "reimbursed", PaidOn: new(civildate.MustParse(paidOn))})
}

func TestUnpaidClaimIsPendingAndLeavesBalance(t *testing.T) {
	server := apitest.NewServer(t)

	for _, states := range [][]string{nil, {"approved"}} {
		f := addAccount(server)
		f.createClaim(states...)
		balance := apitest.Get[api.Balance](f.Client, "/balance")
		require.Equal(t, "1000.00", balance.Available.String())
		require.Equal(t, "82.40", balance.PendingClaimsAmount.String())
	}
}

func TestReimbursementLowersBalanceAndRaisesSpend(t *testing.T) {
	f := newFixture(t)

	f.createClaim("approved", "reimbursed")

	require.Equal(t, "917.60", f.getAvailable())
	require.Equal(t, "182.40", apitest.Get[api.BudgetList](f.Client, "/budgets").Items[0].SpentYTD.String())
}

func TestReimbursementIsDatedTodayInProviderZone(t *testing.T) {
	f := newFixture(t)
	f.SetTime("2027-01-11T07:40:00+11:00")

	claimID := f.createClaim("approved", "reimbursed")

	require.Equal(t, "2027-01-11", f.getClaim(claimID).PaidOn.String())
	require.Equal(t, "2027-01-11", apitest.Get[api.TransactionList](f.Client, "/transactions").Items[0].Date.String())
}

func TestReimbursementPaidTodayFollowsThisMorningsSnapshot(t *testing.T) {
	f := newFixture(t)
	f.setBalanceSnapshot("1000", "2027-01-10T09:00:00+11:00")

	f.reimburseOn(f.createClaim("approved"), "2027-01-10").RequireStatus(http.StatusOK)

	require.Equal(t, "917.60", f.getAvailable())
}

func TestReimbursementAlreadyInSnapshotIsNotSubtractedAgain(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim("approved")
	f.setBalanceSnapshot("917.60", "2027-03-03T23:59:59+11:00")
	f.SetTime("2027-03-05T10:00:00+11:00")

	f.reimburseOn(claimID, "2027-03-03").RequireStatus(http.StatusOK)

	require.Equal(t, "917.60", f.getAvailable())
}

func TestReimbursementRefusesFuturePaidOn(t *testing.T) {
	f := newFixture(t)

	f.reimburseOn(f.createClaim("approved"), "2027-01-11").RequireError(http.StatusUnprocessableEntity, "paid_on_in_future")
}

func TestReimbursementRaisesBudgetAlert(t *testing.T) {
	f := newFixture(t)
	claimID := f.submitClaim(f.buildClaim("2300", "2027-01-09")).ID
	f.changeState(claimID, "approved").RequireStatus(http.StatusOK)

	f.changeState(claimID, "reimbursed").RequireStatus(http.StatusOK)

	require.Equal(t, "Fuel is heading over budget", f.ListNotifications()[2].Title)
}

func TestReimburseAllSkipsClaimsThatAreNotApprovedOrNotOwned(t *testing.T) {
	f := newFixture(t)
	approvedID := f.createClaim("approved")
	claimIDs := []uuid.UUID{approvedID, approvedID, f.createClaim(), f.createClaim("rejected"), addAccount(f.Server).createClaim("approved")}

	reimbursed, err := f.claims.ReimburseAll(t.Context(), f.Provider, f.staff, claimIDs, nil)

	require.NoError(t, err)
	require.Len(t, reimbursed, 1)
	require.Equal(t, approvedID, reimbursed[0].ID)
	require.Equal(t, 1, f.CountRows("transactions"))
}

func TestConcurrentBulkReimbursementsPayEachClaimOnce(t *testing.T) {
	f := newFixture(t)
	claimIDs := []uuid.UUID{f.createClaim("approved"), f.createClaim("approved"), f.createClaim("approved")}

	var group errgroup.Group
	for index := range claimIDs {
		group.Go(func() error {
			_, err := f.claims.ReimburseAll(t.Context(), f.Provider, f.staff, slices.Concat(claimIDs[index:], claimIDs[:index]), nil)
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.Equal(t, "752.80", f.getAvailable())
}

func TestMarkReimbursedSetsEachPaidOnAndPostsNoTransaction(t *testing.T) {
	f := newFixture(t)
	firstID, secondID, submittedID := f.createClaim("approved"), f.createClaim("approved"), f.createClaim()

	err := claim.MarkReimbursed(f.DB, f.staff, f.Clock.Now(), []claim.Payment{
		{ClaimID: firstID, PaidOn: civildate.MustParse("2027-01-09")},
		{ClaimID: secondID, PaidOn: civildate.MustParse("2027-01-10")},
		{ClaimID: submittedID, PaidOn: civildate.MustParse("2027-01-10")},
	})

	require.NoError(t, err)
	require.Equal(t, "2027-01-09", f.getClaim(firstID).PaidOn.String())
	require.Equal(t, "2027-01-10", f.getClaim(secondID).PaidOn.String())
	require.Equal(t, model.ClaimSubmitted, f.getClaim(submittedID).State)
	require.Zero(t, f.CountRows("transactions"))
}

func TestReimbursementPublishesEveryFigureItChanges(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim("approved")

	topics := f.RecordTopics(f.Driver.ID, func() { f.changeState(claimID, "reimbursed") })

	require.Subset(t, topics, []live.Topic{live.TopicClaims, live.TopicBalance, live.TopicBudgets})
}
