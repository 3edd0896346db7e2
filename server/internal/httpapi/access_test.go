package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

// documentedRoute is one operation of the OpenAPI document, so a new route is covered without a new test.
type documentedRoute struct {
	method, path string
	definition   *openapi3.Operation
}

func listRoutes(t *testing.T) []documentedRoute {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var routes []documentedRoute
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			routes = append(routes, documentedRoute{method, path, definition})
		}
	}
	return routes
}

// listProtectedRoutes selects by path, so that a route which loses its security requirement fails the tests.
func listProtectedRoutes(t *testing.T) []documentedRoute {
	routes := slices.DeleteFunc(listRoutes(t), func(route documentedRoute) bool {
		return route.path == "/healthz" || (strings.HasPrefix(route.path, "/auth/") && route.path != "/auth/logout")
	})
	require.NotEmpty(t, routes)
	return routes
}

func (r documentedRoute) isFeed() bool { return strings.HasPrefix(r.path, "/feed/") }

func (r documentedRoute) selectClient(account apitest.Account) *apitest.Client {
	if r.isFeed() {
		return account.Feed
	}
	return account.Client
}

// ownedValues holds a valid value for each request field. idsByResource holds the {id} of each path.
type ownedValues struct {
	fields        map[string]any
	idsByResource map[string]string
}

// createOwnedValues gives account one row of every kind.
func createOwnedValues(server *apitest.Server, account apitest.Account) ownedValues {
	lease, now := account.Lease, server.Clock.Now()
	category := server.CreateCategory(lease, "Fuel", "2600", "0")
	claim := server.CreateClaim(lease, category, "82.40")
	date := civildate.MustParse("2027-01-09")
	reading := model.OdometerReading{ID: model.NewID(), ProviderID: lease.ProviderID, LeaseID: lease.ID, ReadingKm: 100, Date: date}
	statement := model.Statement{ID: model.NewID(), ProviderID: lease.ProviderID, LeaseID: lease.ID, PeriodStart: date, PeriodEnd: date, PDFKey: model.NewID().String() + ".pdf"}
	request := model.BudgetChangeRequest{
		ID: model.NewID(), ProviderID: lease.ProviderID, LeaseID: lease.ID, CategoryID: category.ID, State: model.RequestPending, CreatedAt: now,
	}
	for _, row := range []any{&reading, &statement, &request} {
		require.NoError(server.T, server.DB.Create(row).Error)
	}
	return ownedValues{
		fields: map[string]any{
			"lease_id": lease.ID.String(), "category_id": category.ID.String(), "image_key": claim.ImageKey,
			"start_reading_id": lease.ID.String(), "end_reading_id": reading.ID.String(), "id": model.NewID().String(),
			"amount": "10.00", "new_annual": "3000.00", "receipt_date": "2027-01-09", "date": "2027-01-10", "reading_km": 200,
			"state": "approved", "token": "device-token", "platform": "ios",
		},
		idsByResource: map[string]string{
			"budgets": category.ID.String(), "claims": claim.ID.String(), "readings": reading.ID.String(),
			"statements": statement.ID.String(), "budget-requests": request.ID.String(),
		},
	}
}

// buildRequest returns a well-formed request that uses values, and whether it names a row of their owner.
func (r documentedRoute) buildRequest(t *testing.T, values ownedValues) (target string, body []byte, namesOwnedRow bool) {
	target = r.path
	if prefix, _, hasID := strings.Cut(r.path, "/{id}"); hasID {
		id, isKnown := values.idsByResource[prefix[strings.LastIndex(prefix, "/")+1:]]
		require.True(t, isKnown, "createOwnedValues has no row for %s", r.path)
		target, namesOwnedRow = strings.Replace(r.path, "{id}", id, 1), true
	}
	query, fields := url.Values{}, map[string]any{}
	for _, parameter := range r.definition.Parameters {
		if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInQuery && (parameter.Value.Required || name == "lease_id") {
			query.Set(name, values.fields[name].(string))
			namesOwnedRow = namesOwnedRow || strings.HasSuffix(name, "_id")
		}
	}
	if r.definition.RequestBody != nil && r.definition.RequestBody.Value.Content["application/json"] != nil {
		for _, name := range r.definition.RequestBody.Value.Content["application/json"].Schema.Value.Required {
			require.Contains(t, values.fields, name)
			fields[name] = values.fields[name]
			namesOwnedRow = namesOwnedRow || strings.HasSuffix(name, "_id")
		}
	}
	body, err := json.Marshal(fields)
	require.NoError(t, err)
	return target + "?" + query.Encode(), body, namesOwnedRow
}

func (r documentedRoute) sendRequest(t *testing.T, client *apitest.Client, values ownedValues) apitest.Response {
	target, body, _ := r.buildRequest(t, values)
	t.Log(r.method, target)
	return client.Send(r.method, target, "application/json", bytes.NewReader(body))
}

func TestEveryProtectedRouteRefusesMissingToken(t *testing.T) {
	server := apitest.NewServer(t)
	values := createOwnedValues(server, server.CreateAccount())

	for _, route := range listProtectedRoutes(t) {
		route.sendRequest(t, server.NewClient(""), values).RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestDriverTokenAndFeedKeyAreNotInterchangeable(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	values := createOwnedValues(server, account)
	swapped := apitest.Account{Client: account.Feed, Feed: account.Client}

	for _, route := range listProtectedRoutes(t) {
		route.sendRequest(t, route.selectClient(swapped), values).RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestEveryRouteRefusesAnotherOwnersIDs(t *testing.T) {
	server := apitest.NewServer(t)
	owner := server.CreateAccount()
	values := createOwnedValues(server, owner)
	// The other driver shares the owner's provider, so only the driver's ID separates them.
	otherDriver := server.CreateDriver(owner.Provider)
	server.CreateLease(otherDriver)
	other := apitest.Account{Client: server.SignIn(otherDriver), Feed: server.CreateAccount().Feed}
	auditEntryCount := server.CountRows("audit_entries")

	for _, route := range listProtectedRoutes(t) {
		if _, _, namesOwnedRow := route.buildRequest(t, values); namesOwnedRow {
			route.sendRequest(t, route.selectClient(other), values).RequireError(http.StatusNotFound, "not_found")
		}
	}

	require.Equal(t, auditEntryCount, server.CountRows("audit_entries"))
}

// Without this, a request that is malformed for everyone would pass the test above.
func TestEveryRouteFindsItsOwnersIDs(t *testing.T) {
	server := apitest.NewServer(t)
	for _, route := range listProtectedRoutes(t) {
		owner := server.CreateAccount()
		values := createOwnedValues(server, owner)

		if _, _, namesOwnedRow := route.buildRequest(t, values); namesOwnedRow {
			require.NotEqual(t, http.StatusNotFound, route.sendRequest(t, route.selectClient(owner), values).Status, route.path)
		}
	}
}

func TestEveryFeatureRouteRefusesProviderWithoutFeature(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	values := createOwnedValues(server, account)
	require.NoError(t, server.DB.Exec("UPDATE providers SET features = '{}'").Error)

	for _, route := range listProtectedRoutes(t) {
		if route.definition.Extensions["x-feature"] != nil {
			route.sendRequest(t, route.selectClient(account), values).RequireError(http.StatusForbidden, "feature_off")
		}
	}
}
