package claim_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/testsupport/apitest"
)

// fixture is a driver with a balance of 1,000.00 and a fuel budget of 2,600.00, of which 100.00 is spent.
type fixture struct {
	*apitest.Server
	apitest.Account
	claims *claim.Service
	staff  audit.Actor
	fuel   model.BudgetCategory
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	return addAccount(apitest.NewServer(t, options...))
}

// addAccount creates a fixture with a provider of its own on server.
func addAccount(server *apitest.Server) fixture {
	account := server.CreateAccount()
	server.CreateBalance(account.Lease, "1000")
	return fixture{
		Server: server, Account: account, claims: server.Application.Services.Claims,
		staff: audit.Actor{ProviderID: account.Provider.ID, Type: model.ActorStaff, Name: "staff@example.com"},
		fuel:  server.CreateCategory(account.Lease, "Fuel", "2600", "100"),
	}
}

// buildClaim uploads a new photo and returns a request body that uses it.
func (f fixture) buildClaim(amount, receiptDate string) api.NewClaim {
	return api.NewClaim{
		ID: uuid.New(), CategoryID: f.fuel.ID, ImageKey: f.Client.UploadImage(apitest.GenerateJPEG(f.T)),
		Amount: money.MustParse(amount), ReceiptDate: civildate.MustParse(receiptDate),
	}
}

func (f fixture) submitClaim(body api.NewClaim) api.ClaimDetail {
	return apitest.Decode[api.ClaimDetail](f.Client.Post("/claims", body), http.StatusCreated)
}

// createClaim submits a claim for 82.40 dated 9 January 2027, and moves it through states.
func (f fixture) createClaim(states ...string) uuid.UUID {
	claimID := f.submitClaim(f.buildClaim("82.40", "2027-01-09")).ID
	for _, state := range states {
		f.changeState(claimID, state).RequireStatus(http.StatusOK)
	}
	return claimID
}

// changeState withdraws as the driver, or decides through the feed.
func (f fixture) changeState(claimID uuid.UUID, state string) apitest.Response {
	if state == "withdrawn" {
		return f.Client.Post("/claims/"+claimID.String()+"/withdraw", nil)
	}
	return f.decideClaim(claimID, api.ClaimDecision{State: state, Reason: new("The receipt is unreadable")})
}

func (f fixture) decideClaim(claimID uuid.UUID, decision api.ClaimDecision) apitest.Response {
	return f.Feed.Post("/feed/claims/"+claimID.String()+"/decision", decision)
}

func (f fixture) getClaim(claimID uuid.UUID) api.ClaimDetail {
	return apitest.Get[api.ClaimDetail](f.Client, "/claims/"+claimID.String())
}

func (f fixture) listEventStates(claimID uuid.UUID) []string {
	var states []string
	for _, event := range f.getClaim(claimID).Events {
		states = append(states, string(event.State))
	}
	return states
}

func (f fixture) getAvailable() string {
	return apitest.Get[api.Balance](f.Client, "/balance").Available.String()
}

func (f fixture) updateLease(column string, value any) {
	require.NoError(f.T, f.DB.Model(&f.Lease).UpdateColumn(column, value).Error)
}
