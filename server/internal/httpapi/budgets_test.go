package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

func TestListBudgetsReturnsFiguresAndTotals(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	server.CreateCategory(account.Lease, "Tyres", "600", "0")
	server.CreateCategory(account.Lease, "Fuel", "2600", "520")

	budgets := apitest.Get[api.BudgetList](account.Client, "/budgets")

	fuel := budgets.Items[0]
	require.Equal(t, "2080.00", fuel.Remaining.String())
	require.Equal(t, 61, fuel.ElapsedDays)
	require.Equal(t, "3111.48", fuel.ProjectedAnnualSpend.String())
	require.Equal(t, "projection", *fuel.RiskReason)
	require.Equal(t, "2027-09-11", fuel.DepletionDate.String())
	require.Equal(t, "2680.00", budgets.Totals.Remaining.String())
	require.Equal(t, 1, budgets.Totals.AtRiskCount)
}

func TestListBudgetsIsEmptyWithoutCategories(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	require.Empty(t, apitest.Get[api.BudgetList](account.Client, "/budgets").Items)
}

func TestSpendAddsOnlyTransactionsPostedAfterSnapshot(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "520")
	server.CreateTransaction(account.Lease, fuel, "2027-01-09", "60")
	server.CreateTransaction(account.Lease, fuel, "2027-01-10", "82.40")

	budgets := apitest.Get[api.BudgetList](account.Client, "/budgets")

	require.Equal(t, "602.40", budgets.Items[0].SpentYTD.String())
}

func TestSpendIgnoresSnapshotOfPreviousLeaseYear(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "2500", func(category *model.BudgetCategory) {
		category.YearStart = civildate.MustParse("2025-11-10")
		category.AsOf = testsupport.MustParseTime("2026-11-01T09:00:00+11:00")
	})
	server.CreateTransaction(account.Lease, fuel, "2026-11-09", "70")
	server.CreateTransaction(account.Lease, fuel, "2026-11-10", "45")

	budgets := apitest.Get[api.BudgetList](account.Client, "/budgets")

	require.Equal(t, "45.00", budgets.Items[0].SpentYTD.String())
	require.Equal(t, "2026-11-10", budgets.Items[0].YearStart.String())
}

func TestClosedLeaseKeepsSpendOfItsLastLeaseYear(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount(withLeaseClosure("2026-11-10"))
	server.CreateCategory(account.Lease, "Fuel", "2600", "2500", func(category *model.BudgetCategory) {
		category.YearStart = civildate.MustParse("2025-11-10")
		category.AsOf = testsupport.MustParseTime("2026-11-01T09:00:00+11:00")
	})

	budgets := apitest.Get[api.BudgetList](account.Client, "/budgets")

	require.Equal(t, "2500.00", budgets.Items[0].SpentYTD.String())
}

func TestBudgetChartRunsFromZeroToSpend(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "161")
	server.CreateTransaction(account.Lease, fuel, "2026-11-20", "100")

	response := account.Client.Get("/budgets/" + fuel.ID.String())

	require.Contains(t, string(response.Body), `"points":[{"amount":"0.00","date":"2026-11-10"},`+
		`{"amount":"110.00","date":"2026-11-20"},{"amount":"161.00","date":"2027-01-10"}]`)
}

func TestTransactionsPageNewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")
	server.CreateTransaction(account.Lease, fuel, "2027-01-04", "60")
	server.CreateTransaction(account.Lease, fuel, "2027-01-04", "61")
	server.CreateTransaction(account.Lease, fuel, "2027-01-06", "-25")
	path := "/budgets/" + fuel.ID.String() + "/transactions?limit=2"

	firstPage := apitest.Get[api.TransactionList](account.Client, path)
	secondPage := apitest.Get[api.TransactionList](account.Client, path+"&cursor="+*firstPage.NextCursor)

	require.Equal(t, "-25.00", firstPage.Items[0].Amount.String())
	require.Equal(t, "61.00", firstPage.Items[1].Amount.String())
	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "60.00", secondPage.Items[0].Amount.String())
	require.Nil(t, secondPage.NextCursor)
}

func TestTransactionsRefuseInvalidPageParameters(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	for _, query := range []string{"limit=201", "limit=0", "cursor=garbage", "lease_id=7"} {
		account.Client.Get("/transactions?"+query).RequireError(http.StatusUnprocessableEntity, "invalid_request")
	}
}
