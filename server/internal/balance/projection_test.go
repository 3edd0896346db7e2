package balance_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/balance"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

var startDate = civildate.MustParse("2027-01-10")

func newCategory(name string, costType model.CostType, annualBudget, spent string, elapsedDays int) balance.ProjectedCategory {
	return balance.ProjectedCategory{Figures: budget.Figures{
		Category: model.BudgetCategory{Name: name, AnnualBudget: money.MustParse(annualBudget), CostType: costType},
		Year:     budget.CalculateYear(startDate.AddDays(-elapsedDays), startDate),
		Spent:    money.MustParse(spent),
	}}
}

func projectOneYear(startBalance string, categories ...balance.ProjectedCategory) balance.Projection {
	return balance.CalculateProjection(balance.ProjectionInput{
		StartDate: startDate, EndDate: startDate.AddDays(365), StartBalance: money.MustParse(startBalance), Categories: categories,
	})
}

func TestOverspendingDepletesBalance(t *testing.T) {
	projection := projectOneYear("1000", newCategory("Fuel", model.CostRecurring, "2600", "780", 73))

	require.Equal(t, "-300.00", projection.EndBalance.String())
	require.Equal(t, 281, projection.DepletionDate.DaysSince(startDate))
}

func TestResponsibleCategoryHasLargestOverspend(t *testing.T) {
	projection := projectOneYear("1000",
		newCategory("Tyres", model.CostRecurring, "100", "100", 73),
		newCategory("Fuel", model.CostRecurring, "2600", "780", 73),
	)

	require.Equal(t, "Fuel", projection.ResponsibleCategory.Category.Name)
}

func TestFirstThirtyDaysUseBudgetAsSpend(t *testing.T) {
	projection := projectOneYear("1000", newCategory("Fuel", model.CostRecurring, "2600", "780", 10))

	require.Equal(t, "1000.00", projection.EndBalance.String())
	require.Nil(t, projection.DepletionDate)
}

func TestAnnualBillFallsOnAnniversaryOfLastPayment(t *testing.T) {
	insurance := newCategory("Insurance", model.CostAnnual, "1800", "0", 73)
	insurance.LastPayment = &model.Transaction{Date: civildate.MustParse("2026-03-01"), Source: model.SourceCard}

	projection := projectOneYear("100", insurance)

	require.Equal(t, "2027-03-01", projection.DepletionDate.String())
	require.Equal(t, "Insurance", projection.ResponsibleCategory.Category.Name)
	require.Equal(t, "100.00", projection.EndBalance.String())
}

func TestAnnualBillWithoutPaymentFallsOnLastDayOfLeaseYear(t *testing.T) {
	projection := projectOneYear("0", newCategory("Registration", model.CostAnnual, "900", "0", 73))

	require.Equal(t, "2027-10-28", projection.DepletionDate.String())
}

func TestClaimPaidAfterSnapshotIsNotBilledTwice(t *testing.T) {
	insurance := newCategory("Insurance", model.CostAnnual, "1800", "1800", 73)
	insurance.LastPayment = &model.Transaction{Date: startDate.AddDays(2), Source: model.SourceClaim}

	require.Equal(t, "1900.00", projectOneYear("100", insurance).EndBalance.String())
}
