package budgetrequest_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/testsupport/apitest"
)

// fixture is a driver with a fortnightly deduction of 612.40 and a fuel budget of 2,600.00, of which 400.00 is spent.
type fixture struct {
	*apitest.Server
	apitest.Account
	fuel model.BudgetCategory
}

func newFixture(t *testing.T, overrides ...func(*model.Lease)) fixture {
	return addAccount(apitest.NewServer(t), overrides...)
}

func addAccount(server *apitest.Server, overrides ...func(*model.Lease)) fixture {
	account := server.CreateAccount(overrides...)
	return fixture{Server: server, Account: account, fuel: server.CreateCategory(account.Lease, "Fuel", "2600", "400")}
}

func (f fixture) getEstimate(newAnnual string) apitest.Response {
	return f.Client.Get(fmt.Sprintf("/budget-requests/estimate?category_id=%s&new_annual=%s", f.fuel.ID, newAnnual))
}

func (f fixture) postRequest(newAnnual, note string) apitest.Response {
	return f.Client.Post("/budget-requests", api.NewBudgetRequest{CategoryID: f.fuel.ID, NewAnnual: money.MustParse(newAnnual), Note: &note})
}

func (f fixture) createRequest(newAnnual string) uuid.UUID {
	return apitest.Decode[api.BudgetRequest](f.postRequest(newAnnual, ""), http.StatusCreated).ID
}

func (f fixture) listRequests(query string) []api.BudgetRequest {
	return apitest.Get[api.BudgetRequestList](f.Client, "/budget-requests?"+query).Items
}

func TestEstimateDividesChangeByPaysPerYear(t *testing.T) {
	server := apitest.NewServer(t)

	for _, testCase := range []struct {
		frequency                                   model.PayFrequency
		newAnnual, expectedDelta, expectedDeduction string
	}{
		{model.PayFortnightly, "3900", "50.00", "662.40"},
		{model.PayWeekly, "3900", "25.00", "637.40"},
		{model.PayMonthly, "3900", "108.33", "720.73"},
		{model.PayFortnightly, "0", "-100.00", "512.40"},
		{model.PayFortnightly, "2599.87", "-0.01", "612.39"},
		{model.PayFortnightly, "2600", "0.00", "612.40"},
	} {
		f := addAccount(server, func(lease *model.Lease) { lease.PayFrequency = testCase.frequency })
		estimate := apitest.Decode[api.DeductionEstimate](f.getEstimate(testCase.newAnnual), http.StatusOK)
		require.Equal(t, testCase.expectedDelta, estimate.EstDeductionDelta.String())
		require.Equal(t, testCase.expectedDeduction, estimate.NewDeduction.String())
	}
}

func TestEstimatedDeductionIsNeverNegative(t *testing.T) {
	f := newFixture(t, func(lease *model.Lease) { lease.NextDeductionAmount = money.MustParse("40") })

	require.Equal(t, "0.00", apitest.Decode[api.DeductionEstimate](f.getEstimate("0"), http.StatusOK).NewDeduction.String())
}

func TestCreateRequestStoresEstimateAndNote(t *testing.T) {
	f := newFixture(t)

	f.postRequest("3900", " Longer commute ").RequireStatus(http.StatusCreated)

	request := f.listRequests("")[0]
	require.Equal(t, model.RequestPending, request.State)
	require.Equal(t, "2600.00", request.PreviousAnnual.String())
	require.Equal(t, "50.00", request.EstDeductionDelta.String())
	require.Equal(t, "Longer commute", request.Note)
}

func TestCreateRequestAcceptsValuesAtLimits(t *testing.T) {
	server := apitest.NewServer(t)

	addAccount(server).postRequest("0", "").RequireStatus(http.StatusCreated)
	addAccount(server).postRequest("100000", strings.Repeat("é", 1000)).RequireStatus(http.StatusCreated)
}

func TestCreateRequestRefusesValuesThatBreakRules(t *testing.T) {
	f := newFixture(t)

	for _, testCase := range []struct{ newAnnual, note, expectedCode string }{
		{"-0.01", "", "budget_out_of_range"},
		{"100000.01", "", "budget_out_of_range"},
		{"2600", "", "budget_unchanged"},
		{"3900", strings.Repeat("a", 1001), "invalid_request"},
		{"3900", "a\x00b", "invalid_text"},
	} {
		f.postRequest(testCase.newAnnual, testCase.note).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	require.Empty(t, f.listRequests(""))
}

func TestCreateRequestRefusesSecondPendingRequest(t *testing.T) {
	f := newFixture(t)
	f.createRequest("3900")

	f.postRequest("4000", "").RequireError(http.StatusConflict, "request_pending")
}

func TestSimultaneousSendsCreateOneRequest(t *testing.T) {
	f := newFixture(t)

	statuses := apitest.SendConcurrently(3, func(int) apitest.Response { return f.postRequest("3900", "") })

	require.Equal(t, []int{201, 409, 409}, statuses)
}

func TestCreateRequestRefusesClosedLease(t *testing.T) {
	f := newFixture(t, func(lease *model.Lease) { lease.ClosedOn = new(civildate.MustParse("2027-01-09")) })

	f.postRequest("3900", "").RequireError(http.StatusConflict, "lease_closed")
}

func TestAnotherDriverCannotReachCategoryOrItsRequests(t *testing.T) {
	f := newFixture(t)
	f.createRequest("3900")
	f.Client = f.CreateAccount().Client

	f.getEstimate("3900").RequireError(http.StatusNotFound, "not_found")
	f.postRequest("3900", "").RequireError(http.StatusNotFound, "not_found")
	require.Empty(t, f.listRequests("category_id="+f.fuel.ID.String()))
}

func TestRequestsFilterByCategory(t *testing.T) {
	f := newFixture(t)
	f.createRequest("3900")
	tyres := f.CreateCategory(f.Lease, "Tyres", "900", "0")

	require.Len(t, f.listRequests("category_id="+f.fuel.ID.String()), 1)
	require.Empty(t, f.listRequests("category_id="+tyres.ID.String()))
}

func TestRequestsNeedBudgetChangeFeature(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.Provider).Update("features", model.Features{}).Error)

	f.getEstimate("3900").RequireError(http.StatusForbidden, "feature_off")
	f.postRequest("3900", "").RequireError(http.StatusForbidden, "feature_off")
}
