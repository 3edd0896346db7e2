package claim_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
	"novalane/server/internal/testsupport/apitest"
)

const sameAmountAndDate = "amount=82.40&receipt_date=2027-01-09"

func (f fixture) listDuplicateKinds(query string) []string {
	var kinds []string
	for _, duplicate := range apitest.Get[api.DuplicateList](f.Client, "/claims/duplicates?"+query).Items {
		kinds = append(kinds, duplicate.Kind)
	}
	return kinds
}

func TestDuplicateByAmountAndDateNamesClaim(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()

	duplicates := apitest.Get[api.DuplicateList](f.Client, "/claims/duplicates?"+sameAmountAndDate).Items

	require.Equal(t, []api.Duplicate{{
		Kind: "same_claim", Amount: money.MustParse("82.40"), Date: civildate.MustParse("2027-01-09"), CategoryName: "Fuel", ClaimID: &claimID,
	}}, duplicates)
}

func TestDuplicateByImageComparesContent(t *testing.T) {
	f := newFixture(t)
	photo := apitest.GenerateJPEG(t)
	body := f.buildClaim("82.40", "2027-01-09")
	body.ImageKey = f.Client.UploadImage(photo)
	f.submitClaim(body)

	require.Equal(t, []string{"same_image"}, f.listDuplicateKinds("image_key="+f.Client.UploadImage(photo)))
	require.Empty(t, f.listDuplicateKinds("image_key="+f.Client.UploadImage(apitest.GenerateJPEG(t))))
}

func TestDuplicateMatchesCardTransaction(t *testing.T) {
	f := newFixture(t)
	f.CreateTransaction(f.Lease, f.fuel, "2027-01-09", "82.40")

	require.Equal(t, []string{"card_transaction"}, f.listDuplicateKinds(sameAmountAndDate))
}

func TestDuplicateNeedsBothAmountAndDate(t *testing.T) {
	f := newFixture(t)
	f.createClaim()
	f.CreateTransaction(f.Lease, f.fuel, "2027-01-09", "82.40")

	for _, query := range []string{"", "amount=82.40", "amount=82.41&receipt_date=2027-01-09", "amount=82.40&receipt_date=2027-01-08"} {
		require.Empty(t, f.listDuplicateKinds(query), query)
	}
}

func TestWithdrawnAndRejectedClaimsAreNoDuplicates(t *testing.T) {
	f := newFixture(t)
	f.createClaim("withdrawn")
	rejected := f.getClaim(f.createClaim("rejected"))

	require.Empty(t, f.listDuplicateKinds(sameAmountAndDate+"&image_key="+rejected.ImageKey))
}

func TestDuplicatesCoverEveryLeaseOfDriver(t *testing.T) {
	f := newFixture(t)
	f.createClaim()
	secondLease := f.CreateLease(f.Driver)

	require.Equal(t, []string{"same_claim"}, f.listDuplicateKinds(sameAmountAndDate+"&lease_id="+secondLease.ID.String()))
}

func TestDuplicatesRevealNothingOfAnotherDriver(t *testing.T) {
	f := newFixture(t)
	stored := f.getClaim(f.createClaim())

	require.Empty(t, addAccount(f.Server).listDuplicateKinds(sameAmountAndDate+"&image_key="+stored.ImageKey))
}

func TestFeedFlagsOnlyClaimsWithDuplicates(t *testing.T) {
	f := newFixture(t)
	firstID, secondID := f.createClaim(), f.createClaim()
	uniqueID := f.submitClaim(f.buildClaim("60", "2027-01-09")).ID

	flagsByID := map[uuid.UUID]bool{}
	for _, item := range apitest.Get[api.FeedClaimList](f.Feed, "/feed/claims").Items {
		flagsByID[item.ID] = item.IsPossibleDuplicate
	}

	require.Equal(t, map[uuid.UUID]bool{firstID: true, secondID: true, uniqueID: false}, flagsByID)
}
