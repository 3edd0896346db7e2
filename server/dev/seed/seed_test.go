package seed_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/dev/seed"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

// loadSeed returns what Load printed, and leaves the clock at now.
func loadSeed(t *testing.T, server *apitest.Server, now string) string {
	t.Helper()
	server.SetTime(now)
	var output strings.Builder
	require.NoError(t, seed.Load(t.Context(), seed.Dependencies{Services: server.Application.Services, DB: server.DB, Clock: server.Clock}, &output))
	server.SetTime(now)
	return output.String()
}

func signIn(t *testing.T, server *apitest.Server, email string) *apitest.Client {
	t.Helper()
	var driver model.Driver
	require.NoError(t, server.DB.Take(&driver, "email = ?", email).Error)
	return server.SignIn(driver)
}

func TestSeedShowsSameDriversOnAnyDate(t *testing.T) {
	for _, now := range []string{"2027-01-10T12:00:00+11:00", "2028-03-01T00:10:00+11:00", "2027-04-30T23:50:00+10:00"} {
		t.Run(now, func(t *testing.T) {
			server := apitest.NewServer(t)

			loadSeed(t, server, now)

			petrol, electric := signIn(t, server, "sam@example.com"), signIn(t, server, "zoe@example.com")
			require.Equal(t, 22, apitest.Get[api.Lease](petrol, "/lease").MonthsRemaining)
			require.Equal(t, "1842.15", apitest.Get[api.Balance](petrol, "/balance").Available.String())
			totals := apitest.Get[api.BudgetList](petrol, "/budgets").Totals
			require.Equal(t, "5170.00", totals.Remaining.String())
			require.Equal(t, 1, totals.AtRiskCount)
			require.NotNil(t, apitest.Get[api.BalanceForecast](electric, "/balance/forecast").DepletionDate)
			require.True(t, apitest.Get[api.HomeCharging](electric, "/home-charging").IsAvailable)
		})
	}
}

func TestSecondLoadOnlyPrintsLogins(t *testing.T) {
	server := apitest.NewServer(t)
	loadSeed(t, server, "2027-01-10T12:00:00+11:00")
	expectedEntryCount := server.CountRows("audit_entries")

	output := loadSeed(t, server, "2027-01-11T12:00:00+11:00")

	require.Contains(t, output, "sam@example.com")
	require.Equal(t, expectedEntryCount, server.CountRows("audit_entries"))
}
