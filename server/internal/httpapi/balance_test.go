package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func TestBalanceIsNullWithoutSnapshot(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	require.Nil(t, apitest.Get[api.Balance](account.Client, "/balance").Available)
}

func TestBalanceReportsPendingClaimsSeparately(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	server.CreateBalance(account.Lease, "1000")
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")
	server.CreateClaim(account.Lease, fuel, "82.40")
	server.CreateClaim(account.Lease, fuel, "10", func(claim *model.Claim) { claim.State = model.ClaimWithdrawn })

	balance := apitest.Get[api.Balance](account.Client, "/balance")

	require.Equal(t, "1000.00", balance.Available.String())
	require.Equal(t, "82.40", balance.PendingClaimsAmount.String())
	require.Equal(t, "917.60", balance.AvailableAfterPending.String())
}

func TestBalanceSubtractsOnlyClaimsPaidAfterSnapshot(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	server.CreateBalance(account.Lease, "50")
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")
	asClaimPayment := func(transaction *model.Transaction) { transaction.Source = model.SourceClaim }
	server.CreateTransaction(account.Lease, fuel, "2027-01-08", "7", asClaimPayment)
	server.CreateTransaction(account.Lease, fuel, "2027-01-10", "82.40", asClaimPayment)
	server.CreateTransaction(account.Lease, fuel, "2027-01-10", "60")

	require.Equal(t, "-32.40", apitest.Get[api.Balance](account.Client, "/balance").Available.String())
}

func TestForecastStartsAtSnapshotLessPendingClaims(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount(withLeaseStart("2025-01-09"))
	server.CreateBalance(account.Lease, "1100")
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "780", func(category *model.BudgetCategory) {
		category.YearStart = civildate.MustParse("2026-10-29")
	})
	server.CreateClaim(account.Lease, fuel, "100")

	forecast := apitest.Get[api.BalanceForecast](account.Client, "/balance/forecast")

	require.Equal(t, "2027-01-09", forecast.Points[0].Date.String())
	require.Equal(t, "-300.00", forecast.EndBalance.String())
	require.Equal(t, "2027-10-17", forecast.DepletionDate.String())
	require.Equal(t, fuel.ID, forecast.ResponsibleCategory.ID)
}

func TestForecastTakesPendingClaimAsThisYearsAnnualBill(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount(withLeaseStart("2025-01-09"))
	server.CreateBalance(account.Lease, "1000")
	registration := server.CreateCategory(account.Lease, "Registration", "900", "0", func(category *model.BudgetCategory) {
		category.CostType = model.CostAnnual
	})
	server.CreateTransaction(account.Lease, registration, "2026-01-20", "900")
	server.CreateClaim(account.Lease, registration, "900")

	forecast := apitest.Get[api.BalanceForecast](account.Client, "/balance/forecast")

	require.Nil(t, forecast.DepletionDate)
	require.Equal(t, "1000.00", forecast.EndBalance.String())
}

func TestForecastIsUnavailableWithoutBalance(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	forecast := apitest.Get[api.BalanceForecast](account.Client, "/balance/forecast")

	require.Equal(t, "no_balance", *forecast.UnavailableReason)
	require.Nil(t, forecast.EndBalance)
}

func TestExportListsTransactionsAndClaimsWithFormulasAsText(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")
	server.CreateTransaction(account.Lease, fuel, "2027-01-04", "-25", func(transaction *model.Transaction) {
		transaction.Description = new("=1+1")
	})
	server.CreateClaim(account.Lease, fuel, "82.40")

	response := account.Client.Get("/export").RequireStatus(http.StatusOK)

	require.Equal(t, "\uFEFFDate,Type,Category,Description,Amount,Status,Date paid\r\n"+
		"2027-01-09,Claim,Fuel,,82.40,Submitted,\r\n"+
		"2027-01-04,Card,Fuel,'=1+1,-25.00,Paid,2027-01-04\r\n", string(response.Body))
}

func TestExportListsReimbursedClaimOnce(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")
	claim := server.CreateClaim(account.Lease, fuel, "82.40", func(claim *model.Claim) {
		claim.State, claim.PaidOn = model.ClaimReimbursed, new(civildate.MustParse("2027-01-10"))
	})
	server.CreateTransaction(account.Lease, fuel, "2027-01-10", "82.40", func(transaction *model.Transaction) {
		transaction.Source, transaction.ClaimID = model.SourceClaim, &claim.ID
	})

	response := account.Client.Get("/export").RequireStatus(http.StatusOK)

	require.Equal(t, "\uFEFFDate,Type,Category,Description,Amount,Status,Date paid\r\n"+
		"2027-01-09,Claim,Fuel,,82.40,Reimbursed,2027-01-10\r\n", string(response.Body))
}
