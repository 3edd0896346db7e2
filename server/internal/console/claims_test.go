package console_test

import (
	"html"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

func buildClaimPath(claim model.Claim) string { return "/console/claims/" + claim.ID.String() }

func TestReviewComparesClaimWithValuesRead(t *testing.T) {
	owner := newTenant(t)
	claim := owner.createClaim("92.40", func(claim *model.Claim) {
		claim.OCRAmount, claim.OCRDate = new(money.MustParse("82.40")), &claim.ReceiptDate
	})

	text := owner.admin.getText(buildClaimPath(claim))

	require.Contains(t, text, "Amount differs from the receipt Read as $82.40, claimed as $92.40")
	require.Contains(t, text, "Date matches the receipt")
}

func TestReviewFlagsCardTransactionWithSameAmountAndDate(t *testing.T) {
	owner := newTenant(t)
	owner.server.CreateTransaction(owner.Lease, owner.category, "2027-01-09", "82.40")

	text := owner.admin.getText(buildClaimPath(owner.createClaim("82.40")))

	require.Contains(t, text, "Same amount and date as a card payment Fuel · $82.40 · 9 Jan 2027")
}

func TestReviewListsWarningsFirst(t *testing.T) {
	owner := newTenant(t)

	text := owner.admin.getText(buildClaimPath(owner.createClaim("1500")))

	require.Regexp(t, "More than the balance.*Amount wasn't read.*No similar claim", text)
}

func TestReviewShowsDistanceOfHomeChargingClaim(t *testing.T) {
	owner := newTenant(t)
	claim := owner.createClaim("328.20", func(claim *model.Claim) {
		claim.Kind, claim.StartKm, claim.EndKm = model.ClaimKindHomeCharging, new(10000), new(16000)
		claim.StartDate = new(civildate.MustParse("2026-07-01"))
	})

	text := owner.admin.getText(buildClaimPath(claim))

	require.Contains(t, text, "Home charging for 6,000 km From 10,000 km on 1 Jul 2026 to 16,000 km on 9 Jan 2027")
}

func TestQueueFiltersByCategoryAndSearch(t *testing.T) {
	owner := newTenant(t)
	owner.createClaim("11.11")
	otherLease := owner.server.CreateLease(owner.server.CreateDriver(owner.Provider), func(lease *model.Lease) { lease.Rego = "TYR001" })
	owner.server.CreateClaim(otherLease, owner.server.CreateCategory(otherLease, "Tyres", "600", "0"), "22.22")

	for _, query := range []string{"category=Tyres", "q=tyr+001", "lease=" + otherLease.ID.String()} {
		text := owner.admin.getText("/console/claims?" + query)

		require.Contains(t, text, "$22.22", query)
		require.NotContains(t, text, "$11.11", query)
	}
}

func TestQueueListsWaitingClaimsOldestFirstAndSettledClaimsNewestFirst(t *testing.T) {
	owner := newTenant(t)
	for _, amount := range []string{"11.11", "22.22"} {
		owner.createClaim(amount)
		owner.createClaim(amount, func(claim *model.Claim) { claim.State = model.ClaimWithdrawn })
	}

	require.Contains(t, owner.admin.getText("/console/claims"), "$11.11 Fuel · just now Sam Example $22.22")
	require.Contains(t, owner.admin.getText("/console/claims?state=withdrawn"), "$22.22 Fuel · just now Sam Example $11.11")
}

func TestDecisionOpensFollowingClaimAndKeepsFilters(t *testing.T) {
	owner := newTenant(t)
	owner.createClaim("10")
	second, third := owner.createClaim("20"), owner.createClaim("30")

	response := owner.admin.postForm(buildClaimPath(second)+"/decision?category=Fuel", url.Values{"state": {"approved"}})

	require.Equal(t, buildClaimPath(third)+"?category=Fuel&state=submitted", getLocation(response))
}

func TestNextShortcutLeadsFromLastClaimOfPageToNextPage(t *testing.T) {
	owner := newTenant(t)
	claims := make([]model.Claim, 51)
	for index := range claims {
		claims[index] = owner.createClaim("10")
	}

	response := owner.admin.Get(buildClaimPath(claims[49]))

	expectedLink := `data-shortcut="j" href="` + owner.admin.getNextPagePath("/console/claims") + `"`
	require.Contains(t, html.UnescapeString(string(response.Body)), expectedLink)
}

func TestRejectionNeedsReason(t *testing.T) {
	owner := newTenant(t)
	claim := owner.createClaim("82.40")

	response := owner.admin.postForm(buildClaimPath(claim)+"/decision", url.Values{"state": {"rejected"}, "reason": {" "}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusUnprocessableEntity)), "Give a reason.")
	require.Equal(t, model.ClaimSubmitted, owner.reloadClaim(claim).State)
}

func TestSecondDecisionSaysThatSomeoneGotThereFirst(t *testing.T) {
	owner := newTenant(t)
	claim := owner.createApprovedClaim("82.40")

	response := owner.admin.postForm(buildClaimPath(claim)+"/decision", url.Values{"state": {"rejected"}, "reason": {"Blurry"}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusConflict)), "Someone else got there first: this claim was already approved")
	require.Equal(t, model.ClaimApproved, owner.reloadClaim(claim).State)
}
