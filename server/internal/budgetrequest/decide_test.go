package budgetrequest_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/audit"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/paging"
	"novalane/server/internal/testsupport/apitest"
)

var (
	approval = api.BudgetRequestDecision{State: "approved", NextDeductionAmount: new(money.MustParse("660"))}
	refusal  = api.BudgetRequestDecision{State: "declined", Reason: new("Wait for the annual review")}
)

func (f fixture) decideRequest(requestID uuid.UUID, decision api.BudgetRequestDecision) apitest.Response {
	return f.Feed.Post("/feed/budget-requests/"+requestID.String()+"/decision", decision)
}

func (f fixture) getAnnualBudget() string {
	return apitest.Get[api.BudgetList](f.Client, "/budgets").Items[0].AnnualBudget.String()
}

func (f fixture) getDeduction() string {
	return apitest.Get[api.Lease](f.Client, "/lease").NextDeductionAmount.String()
}

func TestApprovalSetsBudgetAndDeduction(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("3900"), approval).RequireStatus(http.StatusOK)

	require.Equal(t, "3900.00", f.getAnnualBudget())
	require.Equal(t, "660.00", f.getDeduction())
}

func TestApprovalWithoutAmountLeavesDeduction(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("3900"), api.BudgetRequestDecision{State: "approved"}).RequireStatus(http.StatusOK)

	require.Equal(t, "612.40", f.getDeduction())
}

func TestApprovalLeavesSpendSnapshotAndImportedBudget(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("3900"), approval).RequireStatus(http.StatusOK)

	var category model.BudgetCategory
	require.NoError(t, f.DB.Take(&category).Error)
	require.Equal(t, "2600.00", category.ImportedAnnualBudget.String())
	require.True(t, category.AsOf.Equal(f.fuel.AsOf))
}

func TestApprovalRefusesNegativeDeduction(t *testing.T) {
	f := newFixture(t)

	response := f.decideRequest(f.createRequest("3900"), api.BudgetRequestDecision{State: "approved", NextDeductionAmount: new(money.MustParse("-1"))})

	response.RequireError(http.StatusUnprocessableEntity, "amount_out_of_range")
}

func TestApprovalOfLowerBudgetRaisesAlert(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("300"), approval).RequireStatus(http.StatusOK)

	require.Equal(t, "Fuel is over budget", f.ListNotifications()[1].Title)
}

func TestApprovalIsAuditedWithOldAndNewValues(t *testing.T) {
	f := newFixture(t)
	f.decideRequest(f.createRequest("3900"), approval)

	var entry model.AuditEntry
	require.NoError(t, f.DB.Take(&entry, "action = 'budget_request.approved'").Error)

	require.Equal(t, []model.AuditChange{
		{Field: "state", OldValue: "pending", NewValue: "approved"},
		{Field: "annual_budget", OldValue: "2600.00", NewValue: "3900.00"},
		{Field: "next_deduction_amount", OldValue: "612.40", NewValue: "660.00"},
	}, entry.Changes)
}

func TestDeclineKeepsBudgetAndShowsReason(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("3900"), refusal).RequireStatus(http.StatusOK)

	require.Equal(t, "2600.00", f.getAnnualBudget())
	require.Equal(t, new("Wait for the annual review"), f.listRequests("")[0].Reason)
}

// The console calls Decide without the OpenAPI schema's check.
func TestDecideRefusesReasonPastLimit(t *testing.T) {
	f := newFixture(t)
	decision := budgetrequest.Decision{State: model.RequestDeclined, Reason: strings.Repeat("é", 1001)}

	_, err := f.Application.Services.BudgetRequests.Decide(t.Context(), f.Provider, audit.NewFeedActor(f.Provider.ID), f.createRequest("3900"), decision)

	require.ErrorContains(t, err, "reason exceeds the limit of 1000 characters")
}

func TestDecisionNotifiesUnderBudget(t *testing.T) {
	f := newFixture(t)

	f.decideRequest(f.createRequest("3900"), refusal)

	notifications := f.ListNotifications()
	require.Len(t, notifications, 1)
	require.Equal(t, model.KindBudget, notifications[0].Kind)
	require.Equal(t, "Your provider declined the change to your Fuel budget.", notifications[0].Body)
}

func TestDecisionAllowsNewRequest(t *testing.T) {
	f := newFixture(t)
	f.decideRequest(f.createRequest("3900"), refusal)

	newerID := f.createRequest("3000")

	require.Equal(t, newerID, f.listRequests("")[0].ID)
}

func TestConcurrentDecisionsHaveOneWinner(t *testing.T) {
	f := newFixture(t)
	requestID := f.createRequest("3900")

	statuses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		return f.decideRequest(requestID, []api.BudgetRequestDecision{approval, refusal}[index])
	})

	require.Equal(t, []int{200, 409}, statuses)
	expectedBudgets := map[model.RequestState]string{model.RequestApproved: "3900.00", model.RequestDeclined: "2600.00"}
	require.Equal(t, expectedBudgets[f.listRequests("")[0].State], f.getAnnualBudget())
}

func TestOtherProviderCannotReachRequest(t *testing.T) {
	f := newFixture(t)
	requestID := f.createRequest("3900")
	other := addAccount(f.Server)

	other.decideRequest(requestID, approval).RequireError(http.StatusNotFound, "not_found")
	require.Empty(t, apitest.Get[api.FeedBudgetRequestList](other.Feed, "/feed/budget-requests").Items)
}

func TestFeedFiltersRequestsByStateAndUpdateTime(t *testing.T) {
	f := newFixture(t)
	declinedID := f.createRequest("3900")
	f.decideRequest(declinedID, refusal)
	f.SetTime("2027-01-12T00:00:00Z")
	pendingID := f.createRequest("3000")

	for query, expectedID := range map[string]uuid.UUID{"state=declined": declinedID, "updated_since=2027-01-11T00:00:00Z": pendingID} {
		requests := apitest.Get[api.FeedBudgetRequestList](f.Feed, "/feed/budget-requests?"+query).Items
		require.Len(t, requests, 1, query)
		require.Equal(t, expectedID, requests[0].ID, query)
	}
}

func TestQueuePrefillsDeductionWithEstimate(t *testing.T) {
	f := newFixture(t)
	f.createRequest("3900")

	page, err := f.Application.Services.BudgetRequests.ListQueue(t.Context(), f.Provider.ID, model.RequestPending, paging.Request{})

	require.NoError(t, err)
	require.Equal(t, "662.40", page.Items[0].EstimatedDeduction().String())
}

func TestApprovalPublishesEveryFigureItChanges(t *testing.T) {
	f := newFixture(t)
	requestID := f.createRequest("3900")

	topics := f.RecordTopics(f.Driver.ID, func() { f.decideRequest(requestID, approval) })

	require.Subset(t, topics, []live.Topic{live.TopicBudgetRequests, live.TopicBudgets, live.TopicLease})
}
