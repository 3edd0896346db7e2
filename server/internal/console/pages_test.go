package console_test

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

var nextPagePattern = regexp.MustCompile(`href="([^"]*)">Next page`)

func (b browser) getNextPagePath(path string) string {
	match := nextPagePattern.FindSubmatch(b.Get(path).Body)
	require.NotNil(b.t, match, "%s has no next page", path)
	return html.UnescapeString(string(match[1]))
}

func TestEveryPageEscapesUsersText(t *testing.T) {
	server := apitest.NewServer(t)
	owner := createPopulatedTenant(server, `"><blink>`)

	for _, route := range listProtectedRoutes(server) {
		if route.Method != http.MethodGet {
			continue
		}
		if response := owner.sendAs(owner.admin, route); strings.HasPrefix(response.Header.Get("Content-Type"), "text/html") {
			require.NotContains(t, string(response.Body), "<blink>", route.Path)
		}
	}
	require.Contains(t, owner.admin.getText("/console/claims"), owner.marker)
}

func TestEveryPageRunsFixedNumberOfQueries(t *testing.T) {
	var queryCount atomic.Int64
	server := apitest.NewServer(t, func(_ *config.Server, adapters *bootstrap.Adapters) {
		countQuery := func(db *gorm.DB) {
			if db.Statement.Context.Value(http.ServerContextKey) != nil {
				queryCount.Add(1)
			}
		}
		require.NoError(t, adapters.DB.Callback().Query().Register("count", countQuery))
		require.NoError(t, adapters.DB.Callback().Row().Register("count", countQuery))
	})
	owner := createPopulatedTenant(server, ownerMarker)
	countQueriesByPath := func() map[string]int64 {
		counts := map[string]int64{}
		for _, route := range listProtectedRoutes(server) {
			if route.Method == http.MethodGet {
				queryCount.Store(0)
				owner.sendAs(owner.admin, route)
				counts[route.Path] = queryCount.Load()
			}
		}
		return counts
	}
	expectedCounts := countQueriesByPath()

	for range 5 {
		lease := server.CreateLease(server.CreateDriver(owner.Provider))
		category := server.CreateCategory(lease, "Fuel", "2600", "0")
		server.CreateClaim(lease, category, "10")
		server.CreateClaim(lease, category, "20", func(claim *model.Claim) { claim.State = model.ClaimApproved })
		server.CreateTransaction(owner.Lease, server.CreateCategory(owner.Lease, lease.LeaseRef, "100", "0"), "2027-01-05", "5")
		owner.createClaim("30")
		owner.addStaff()
	}

	require.Positive(t, expectedCounts["/console/claims"])
	require.Equal(t, expectedCounts, countQueriesByPath())
}

func TestPageHasStrictContentSecurityPolicy(t *testing.T) {
	owner := newTenant(t)

	policy := owner.admin.Get("/console/claims").Header.Get("Content-Security-Policy")

	require.Equal(t, "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'", policy)
}

func TestStylesheetIsCachedUnderItsVersionOnly(t *testing.T) {
	visitor := newBrowser(apitest.NewServer(t), "")
	path := regexp.MustCompile(`/console/assets/\w+/console.css`).Find(visitor.Get("/console/sign-in").Body)

	require.Contains(t, visitor.Get(string(path)).Header.Get("Cache-Control"), "immutable")
	require.Equal(t, "no-store", visitor.Get("/console/assets/old/console.css").RequireStatus(http.StatusOK).Header.Get("Cache-Control"))
}

func TestUnknownPathShowsNotFoundPage(t *testing.T) {
	owner := newTenant(t)

	for _, path := range []string{"/console/unknown", "/console/leases/not-an-id", "/console/imports/templates/cars"} {
		require.Contains(t, extractText(owner.admin.Get(path).RequireStatus(http.StatusNotFound)), "We can't find that")
	}
}

func TestMalformedQueryIsRefused(t *testing.T) {
	owner := newTenant(t)

	for _, path := range []string{"/console/leases?q=%00", "/console/audit?q=%FF", "/console/claims?cursor=x"} {
		owner.admin.Get(path).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestFormPastLimitIsRefused(t *testing.T) {
	owner := newTenant(t)

	response := owner.admin.postForm("/console/settings", url.Values{"name": {strings.Repeat("a", 65<<10)}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusRequestEntityTooLarge)), "64 KB")
}

func TestInternalErrorShowsPageWithoutItsCause(t *testing.T) {
	owner := newTenant(t)
	require.NoError(t, owner.server.DB.Exec("ALTER TABLE statements RENAME TO missing_statements").Error)

	text := extractText(owner.admin.Get("/console/statements").RequireStatus(http.StatusInternalServerError))

	require.Contains(t, text, "Something went wrong")
	require.NotContains(t, text, "SQLSTATE")
}
