package feed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
)

// importApprovedBudget imports a budget of 2,600 and then raises it to 3,900, as an approved request does.
func (f *fixture) importApprovedBudget() {
	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,100,2026-11-10,2027-01-08")
	require.NoError(f.T, f.DB.Exec("UPDATE budget_categories SET annual_budget = 3900").Error)
}

func TestRepeatedAnnualBudgetKeepsApprovedChange(t *testing.T) {
	f := newFixture(t)
	f.importApprovedBudget()

	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,180,2026-11-10,2027-01-09")

	require.Equal(t, "3900.00", takeRow[model.BudgetCategory](f).AnnualBudget.String())
	require.Equal(t, "180.00", f.getSpent())
}

func TestAnnualBudgetFollowsFeedAfterPayrollCatchesUp(t *testing.T) {
	f := newFixture(t)
	f.importApprovedBudget()
	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,3900,100,2026-11-10,2027-01-08"))

	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,100,2026-11-10,2027-01-08")

	require.Equal(t, "2600.00", takeRow[model.BudgetCategory](f).AnnualBudget.String())
}

func TestChangedAnnualBudgetKeepsInstantOfRepeatedSpend(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,100,2026-11-10,2027-01-10")
	expected := takeRow[model.BudgetCategory](f).AsOf
	f.SetTime("2027-01-10T14:00:00+11:00")

	require.Equal(t, counts{updated: 1}, f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,3000,100,2026-11-10,2027-01-10"))
	require.WithinDuration(t, expected, takeRow[model.BudgetCategory](f).AsOf, 0)
}

func TestOlderBudgetRowIsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,100,2026-11-10,2027-01-09")

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,2000,50,2026-11-10,2027-01-02"))
	require.Equal(t, "100.00", f.getSpent())
}

func TestCategoryMatchesInAnyCaseAndKeepsCostType(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBudgets, budgetHeader+",cost_type", "L-1,Insurance,1800,0,2026-11-10,2027-01-09,Annual")

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportBudgets, budgetHeader, "L-1,INSURANCE,1800,0,2026-11-10,2027-01-09"))
	require.Equal(t, model.CostAnnual, takeRow[model.BudgetCategory](f).CostType)
}

func TestCategoryRepeatedInFileIsRefused(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportBudgets, budgetHeader, "L-1,Fuel,2600,0,2026-11-10,2027-01-09", "L-1,fuel,900,0,2026-11-10,2027-01-09")

	require.Equal(t, []string{`3 category: "fuel" is also in row 2; remove one of the rows`}, actual)
}

func TestAtRiskBudgetAlertsOnce(t *testing.T) {
	f := newFixture(t)

	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,3000,2700,2026-11-10,2027-01-08")
	f.mustImport(model.ImportBudgets, budgetHeader, "L-1,Fuel,3000,2750,2026-11-10,2027-01-09")

	require.Len(t, f.ListNotifications(), 1)
}
