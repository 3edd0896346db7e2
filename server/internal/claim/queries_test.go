package claim_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
	"novalane/server/internal/testsupport/apitest"
)

func (f fixture) listQueueIDs(filter claim.Filter) []uuid.UUID {
	page, err := f.claims.ListQueue(f.T.Context(), f.Provider.ID, filter, paging.Request{})
	require.NoError(f.T, err)
	var claimIDs []uuid.UUID
	for _, row := range page.Items {
		claimIDs = append(claimIDs, row.ID)
	}
	return claimIDs
}

func TestClaimsPageNewestFirst(t *testing.T) {
	f := newFixture(t)
	olderID := f.createClaim()
	f.SetTime("2027-01-11T09:00:00+11:00")
	newerID := f.createClaim()

	firstPage := apitest.Get[api.ClaimList](f.Client, "/claims?limit=1")
	secondPage := apitest.Get[api.ClaimList](f.Client, "/claims?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, newerID, firstPage.Items[0].ID)
	require.Equal(t, olderID, secondPage.Items[0].ID)
	require.Nil(t, secondPage.NextCursor)
}

func TestClaimsFilterByState(t *testing.T) {
	f := newFixture(t)
	f.createClaim()
	approvedID := f.createClaim("approved")

	claims := apitest.Get[api.ClaimList](f.Client, "/claims?state=approved").Items

	require.Len(t, claims, 1)
	require.Equal(t, approvedID, claims[0].ID)
}

func TestFeedListsClaimsUpdatedSince(t *testing.T) {
	f := newFixture(t)
	f.createClaim()
	changedID := f.createClaim()
	f.SetTime("2027-01-12T00:00:00Z")
	f.changeState(changedID, "approved")

	claims := apitest.Get[api.FeedClaimList](f.Feed, "/feed/claims?updated_since=2027-01-12T00:00:00Z").Items

	require.Len(t, claims, 1)
	require.Equal(t, changedID, claims[0].ID)
	require.Equal(t, f.Lease.LeaseRef, claims[0].LeaseRef)
	require.Equal(t, f.Driver.DriverRef, claims[0].DriverRef)
	require.Equal(t, "Fuel", claims[0].Category)
}

func TestQueueFiltersAndListsOldestFirst(t *testing.T) {
	f := newFixture(t)
	secondLease := f.CreateLease(f.Driver)
	fuelID := f.CreateClaim(f.Lease, f.fuel, "60").ID
	f.SetTime("2027-01-11T09:00:00+11:00")
	tyresID := f.CreateClaim(secondLease, f.CreateCategory(secondLease, "Tyres", "900", "0"), "400").ID
	f.changeState(tyresID, "approved")

	require.Equal(t, []uuid.UUID{fuelID, tyresID}, f.listQueueIDs(claim.Filter{}))
	require.Equal(t, []uuid.UUID{fuelID}, f.listQueueIDs(claim.Filter{State: model.ClaimSubmitted}))
	require.Equal(t, []uuid.UUID{tyresID}, f.listQueueIDs(claim.Filter{CategoryName: "tyres"}))
	require.Equal(t, []uuid.UUID{tyresID}, f.listQueueIDs(claim.Filter{LeaseIDs: []uuid.UUID{secondLease.ID}}))
	require.Empty(t, f.listQueueIDs(claim.Filter{LeaseIDs: []uuid.UUID{}}))
}

func TestReviewNamesDriverAndVehicle(t *testing.T) {
	f := newFixture(t)

	review, err := f.claims.GetForReview(t.Context(), f.Provider.ID, f.createClaim("approved"))

	require.NoError(t, err)
	require.Equal(t, "Sam Example", *review.DriverName)
	require.Equal(t, "EXA482", review.Rego)
	require.Len(t, review.Events, 2)
}

func TestCountByStateStopsAtMaximum(t *testing.T) {
	f := newFixture(t)
	for _, states := range [][]string{nil, nil, nil, {"approved"}} {
		f.createClaim(states...)
	}

	for maxCount, expectedCount := range map[int]int{2: 2, 10: 3} {
		actualCount, err := f.claims.CountByState(t.Context(), f.Provider.ID, model.ClaimSubmitted, maxCount)
		require.NoError(t, err)
		require.Equal(t, expectedCount, actualCount)
	}
}
