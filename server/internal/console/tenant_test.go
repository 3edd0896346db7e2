package console_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/audit"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/civildate"
	"novalane/server/internal/feed"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/statement"
	"novalane/server/internal/testsupport/apitest"
)

const samplePDF = "%PDF-1.4\n%%EOF\n"

// tenant is a provider with a signed-in admin and one lease, which has a balance of $1,000 and a fuel budget.
type tenant struct {
	apitest.Account
	server   *apitest.Server
	admin    browser
	adminID  uuid.UUID
	actor    audit.Actor
	category model.BudgetCategory
}

func newTenant(t *testing.T) *tenant { return createTenant(apitest.NewServer(t)) }

func createTenant(server *apitest.Server) *tenant {
	n := &tenant{Account: server.CreateAccount(), server: server}
	var admin model.StaffMember
	require.NoError(server.T, server.DB.Take(&admin, "provider_id = ?", n.Provider.ID).Error)
	n.admin, n.adminID = n.signIn(admin), admin.ID
	n.actor = audit.Actor{ProviderID: n.Provider.ID, Type: model.ActorStaff, Name: admin.Email}
	server.CreateBalance(n.Lease, "1000")
	n.category = server.CreateCategory(n.Lease, "Fuel", "2600", "300")
	return n
}

func (n *tenant) signIn(member model.StaffMember) browser {
	token, err := n.server.Application.Services.Auth.CreateStaffSession(n.server.T.Context(), member.ID)
	require.NoError(n.server.T, err)
	return newBrowser(n.server, token)
}

func (n *tenant) addStaff() model.StaffMember {
	member, err := n.server.Application.Services.Providers.AddStaff(n.server.T.Context(), n.actor, uuid.NewString()+"@example.com", model.RoleStaff)
	require.NoError(n.server.T, err)
	return member
}

func (n *tenant) getLeasePath() string { return "/console/leases/" + n.Lease.ID.String() }

func (n *tenant) createClaim(amount string, overrides ...func(*model.Claim)) model.Claim {
	return n.server.CreateClaim(n.Lease, n.category, amount, overrides...)
}

func (n *tenant) createApprovedClaim(amount string) model.Claim {
	return n.createClaim(amount, func(claim *model.Claim) { claim.State = model.ClaimApproved })
}

func (n *tenant) reloadClaim(claim model.Claim) (stored model.Claim) {
	require.NoError(n.server.T, n.server.DB.Take(&stored, "id = ?", claim.ID).Error)
	return stored
}

// createRequest asks to raise the fuel budget to $3,900.
func (n *tenant) createRequest(note string) uuid.UUID {
	viewer := lease.Viewer{DriverID: n.Driver.ID, Provider: n.Provider, Today: n.Provider.DateOf(n.server.Clock.Now())}
	input := budgetrequest.CreateInput{CategoryID: n.category.ID, NewAnnual: money.MustParse("3900"), Note: note}
	request, err := n.server.Application.Services.BudgetRequests.Create(n.server.T.Context(), viewer, n.actor, input)
	require.NoError(n.server.T, err)
	return request.ID
}

func (n *tenant) renameDriver(name string) {
	require.NoError(n.server.T, n.server.DB.Model(&n.Driver).Update("name", name).Error)
}

// populatedTenant has a row for every path parameter. Each text that users supply contains marker.
type populatedTenant struct {
	*tenant
	marker        string
	approvedClaim model.Claim
	parameters    map[string]string
}

func createPopulatedTenant(server *apitest.Server, marker string) *populatedTenant {
	n, t, services := createTenant(server), server.T, server.Application.Services
	n.renameDriver(marker)
	require.NoError(t, server.DB.Model(&n.Lease).Updates(map[string]any{"vehicle": marker, "rego": marker}).Error)
	require.NoError(t, server.DB.Model(&n.category).Update("name", marker).Error)
	server.CreateTransaction(n.Lease, n.category, "2027-01-04", "60", func(row *model.Transaction) { row.Description = &marker })
	photo, err := services.Claims.Media.Save(".jpg", strings.NewReader(marker))
	require.NoError(t, err)
	require.NoError(t, server.DB.Create(&model.Upload{ImageKey: photo.Key, DriverID: n.Driver.ID, SHA256: photo.SHA256}).Error)
	claim := n.createClaim("82.40", func(claim *model.Claim) { claim.ImageKey = photo.Key })

	statementRow, _, err := services.Statements.Upload(t.Context(), n.actor, statement.UploadInput{
		LeaseRef: n.Lease.LeaseRef, PeriodStart: civildate.MustParse("2026-07-01"), PeriodEnd: civildate.MustParse("2026-09-30"),
		Content: strings.NewReader(samplePDF),
	})
	require.NoError(t, err)
	require.NoError(t, services.Claims.SaveRate(t.Context(), n.actor, civildate.MustParse("2026-04-01"), decimal.RequireFromString("5.47")))
	rates, err := services.Claims.ListRates(t.Context(), n.Provider.ID)
	require.NoError(t, err)
	importRequest := feed.Request{Provider: n.Provider, Actor: n.actor, Kind: model.ImportBalances, FileName: marker}
	importID, err := services.Feed.StartPreview(t.Context(), importRequest, strings.NewReader(n.buildBalancesFile("900")))
	require.NoError(t, err)
	n.waitForImport(importID.String())

	return &populatedTenant{tenant: n, marker: marker, approvedClaim: n.createApprovedClaim("50"), parameters: map[string]string{
		":lease": n.Lease.ID.String(), ":category": n.category.ID.String(), ":claim": claim.ID.String(),
		":request": n.createRequest(marker).String(), ":statement": statementRow.ID.String(), ":import": importID.String(),
		":member": n.addStaff().ID.String(), ":rate": rates[0].ID.String(), ":kind": "leases",
	}}
}

// resolvePath replaces each parameter of a route's pattern with the ID of the tenant's row.
func (n *populatedTenant) resolvePath(pattern string) string {
	segments := strings.Split(pattern, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, ":") {
			require.Contains(n.server.T, n.parameters, segment)
			segments[index] = n.parameters[segment]
		}
	}
	return strings.Join(segments, "/")
}

// buildSubmission returns a body that the POST route at pattern accepts from the tenant's admin.
func (n *populatedTenant) buildSubmission(pattern string) submission {
	selection := url.Values{"claim_id": {n.approvedClaim.ID.String()}, "paid_on": {"2027-01-10"}}
	budget := url.Values{"category": {"Tyres"}, "annual_budget": {"600"}, "spent_ytd": {"0"}, "year_start": {"2026-11-10"}}
	period := url.Values{"lease_ref": {n.Lease.LeaseRef}, "period_start": {"2026-10-01"}, "period_end": {"2026-12-31"}}
	body := map[string]submission{
		"/console/claims/:claim/decision":            {fields: url.Values{"state": {"approved"}}},
		"/console/budget-requests/:request/decision": {fields: url.Values{"state": {"approved"}, "next_deduction_amount": {"662.40"}}},
		"/console/reimbursements":                    {fields: selection},
		"/console/reimbursements/export":             {fields: selection},
		"/console/leases/new":                        {fields: newLeaseFields()},
		"/console/leases/:lease/edit":                {fields: newLeaseFields()},
		"/console/leases/:lease/balance":             {fields: url.Values{"available": {"5"}}},
		"/console/leases/:lease/budgets/new":         {fields: budget},
		"/console/leases/:lease/budgets/:category":   {fields: budget},
		"/console/statements":                        {files: []upload{{n.Lease.LeaseRef + "_2026-10-01_2026-12-31.pdf", samplePDF}}},
		"/console/statements/new":                    {fields: period, files: []upload{{"statement.pdf", samplePDF}}},
		"/console/imports":                           {fields: url.Values{"kind": {"balances"}}, files: []upload{{"balances.csv", n.buildBalancesFile("5")}}},
		"/console/settings":                          {fields: url.Values{"name": {"Renamed Leasing"}, "time_zone": {"Australia/Perth"}}},
		"/console/settings/staff":                    {fields: url.Values{"email": {uuid.NewString() + "@example.com"}, "role": {"admin"}}},
		"/console/settings/staff/:member/role":       {fields: url.Values{"role": {"admin"}}},
		"/console/settings/charging-rates":           {fields: url.Values{"effective_from": {"2027-04-01"}, "cents_per_km": {"6"}}},
		"/console/settings/feed-key":                 {fields: url.Values{}},
	}[pattern]
	if form := n.admin.Get(n.resolvePath(pattern)); strings.Contains(string(form.Body), `name="version"`) {
		body.fields.Set("version", findInputValue(n.server.T, form, "version"))
	}
	return body
}
