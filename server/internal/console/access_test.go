package console_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport/apitest"
)

const ownerMarker = "Confidential"

var publicPathPrefixes = []string{"/console/sign-in", "/console/assets/"}

// listProtectedRoutes reads the router, so that a new route is tested without a change here.
func listProtectedRoutes(server *apitest.Server) []gin.RouteInfo {
	routes := slices.DeleteFunc(server.Application.Router.Routes(), func(route gin.RouteInfo) bool {
		isPublic := slices.ContainsFunc(publicPathPrefixes, func(prefix string) bool { return strings.HasPrefix(route.Path, prefix) })
		return isPublic || !strings.HasPrefix(route.Path, "/console")
	})
	require.NotEmpty(server.T, routes)
	return routes
}

// sendAs sends the request that the tenant's admin would send to route, from another browser.
func (n *populatedTenant) sendAs(sender browser, route gin.RouteInfo) apitest.Response {
	if route.Method == http.MethodGet {
		return sender.Get(n.resolvePath(route.Path))
	}
	return sender.sendSubmission(n.resolvePath(route.Path), n.buildSubmission(route.Path))
}

// dumpRows returns, from every table, the rows that name the tenant's provider, admin or any row of its path parameters.
func (n *populatedTenant) dumpRows() (rows []string) {
	identifiers := []string{n.Provider.ID.String(), n.adminID.String(), n.approvedClaim.ID.String()}
	for name, id := range n.parameters {
		if name != ":kind" {
			identifiers = append(identifiers, id)
		}
	}
	tables, err := n.server.DB.Migrator().GetTables()
	require.NoError(n.server.T, err)
	selects := make([]string, len(tables))
	for index, table := range tables {
		selects[index] = "SELECT r::text AS content FROM " + table + " r"
	}
	query := "SELECT content FROM (" + strings.Join(selects, " UNION ALL ") + ") all_rows WHERE content ~ ? ORDER BY content"
	require.NoError(n.server.T, n.server.DB.Raw(query, strings.Join(identifiers, "|")).Scan(&rows).Error)
	return rows
}

// requireNoAccess checks that the reply to route reveals nothing of the tenant and changes none of its rows.
func (n *populatedTenant) requireNoAccess(t *testing.T, sender browser, route gin.RouteInfo) apitest.Response {
	rowsBefore := n.dumpRows()
	response := n.sendAs(sender, route)
	require.NotContains(t, string(response.Body), n.marker)
	require.Equal(t, rowsBefore, n.dumpRows())
	return response
}

// This is the control for the tests below: their requests are refused for their credentials, not for their content.
func TestEveryRouteServesItsOwnAdmin(t *testing.T) {
	server := apitest.NewServer(t)
	for _, route := range listProtectedRoutes(server) {
		t.Run(route.Method+route.Path, func(t *testing.T) {
			owner := createPopulatedTenant(server, ownerMarker)
			rowsBefore := owner.dumpRows()

			response := owner.sendAs(owner.admin, route)

			require.Less(t, response.Status, http.StatusBadRequest, extractText(response))
			isChangeExpected := route.Method == http.MethodPost && !strings.HasSuffix(route.Path, "/export")
			require.Equal(t, isChangeExpected, !slices.Equal(rowsBefore, owner.dumpRows()))
		})
	}
}

func TestEveryRouteHidesRowsFromAnotherProvider(t *testing.T) {
	server := apitest.NewServer(t)
	owner := createPopulatedTenant(server, ownerMarker)
	for _, route := range listProtectedRoutes(server) {
		t.Run(route.Method+route.Path, func(t *testing.T) {
			response := owner.requireNoAccess(t, createTenant(server).admin, route)

			if strings.Contains(route.Path, ":") && !strings.Contains(route.Path, ":kind") {
				require.Equal(t, http.StatusNotFound, response.Status)
			}
		})
	}
}

func TestEveryRouteSendsOtherCredentialsToSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	owner := createPopulatedTenant(server, ownerMarker)
	for name, token := range map[string]string{"no token": "", "driver token": owner.Client.Token, "feed key": owner.Feed.Token} {
		sender := newBrowser(server, token)
		sender.Token = token
		for _, route := range listProtectedRoutes(server) {
			t.Run(name+" "+route.Method+route.Path, func(t *testing.T) {
				response := owner.requireNoAccess(t, sender, route)

				require.Regexp(t, "^/console/sign-in", getLocation(response))
			})
		}
	}
}

func TestEveryPostRouteRefusesCrossSiteRequest(t *testing.T) {
	server := apitest.NewServer(t)
	owner := createPopulatedTenant(server, ownerMarker)
	for header, value := range map[string]string{"Sec-Fetch-Site": "cross-site", "Origin": "https://other.example"} {
		sender := browser{server.NewClient(""), t}
		sender.Header = owner.admin.Header.Clone()
		sender.Header.Set(header, value)
		for _, route := range server.Application.Router.Routes() {
			if route.Method != http.MethodPost || !strings.HasPrefix(route.Path, "/console") {
				continue
			}
			t.Run(header+route.Path, func(t *testing.T) {
				require.Equal(t, http.StatusForbidden, owner.requireNoAccess(t, sender, route).Status)
			})
		}
	}
}

func TestStaffRoleIsRefusedOnSettingsRoutesOnly(t *testing.T) {
	server := apitest.NewServer(t)
	owner := createPopulatedTenant(server, ownerMarker)
	staff := owner.signIn(owner.addStaff())
	for _, route := range listProtectedRoutes(server) {
		switch {
		case strings.HasPrefix(route.Path, "/console/settings"):
			require.Equal(t, http.StatusForbidden, owner.requireNoAccess(t, staff, route).Status, route.Path)
		case route.Method == http.MethodGet:
			require.Less(t, owner.sendAs(staff, route).Status, http.StatusBadRequest, route.Path)
		}
	}
}

func TestLeaseFilterOfAnotherProviderIsNotFound(t *testing.T) {
	owner := newTenant(t)
	other := createTenant(owner.server)

	for _, path := range []string{"/console/claims", "/console/statements", "/console/audit"} {
		other.admin.Get(path + "?lease=" + owner.Lease.ID.String()).RequireStatus(http.StatusNotFound)
	}
}

func TestStaffSessionIsRefusedByDriverAndFeedRoutes(t *testing.T) {
	owner := newTenant(t)
	client := owner.server.NewClient(strings.TrimPrefix(owner.admin.Header.Get("Cookie"), sessionCookieName+"="))

	client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	client.Get("/feed/claims").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRemovedStaffMemberIsSignedOut(t *testing.T) {
	owner := newTenant(t)
	member := owner.addStaff()
	staff := owner.signIn(member)

	owner.admin.postForm("/console/settings/staff/"+member.ID.String()+"/remove", url.Values{}).RequireStatus(http.StatusSeeOther)

	require.Equal(t, "/console/sign-in?next=%2Fconsole%2Fclaims", getLocation(staff.Get("/console/claims")))
}
