package budget_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

func newFigures(costType model.CostType, annualBudget, spent string, elapsedDays int) budget.Figures {
	yearStart := civildate.MustParse("2026-11-10")
	return budget.Figures{
		Category: model.BudgetCategory{AnnualBudget: money.MustParse(annualBudget), CostType: costType},
		Year:     budget.CalculateYear(yearStart, yearStart.AddDays(elapsedDays)),
		Spent:    money.MustParse(spent),
	}
}

func TestRiskReason(t *testing.T) {
	cases := map[string]struct {
		figures  budget.Figures
		expected budget.RiskReason
	}{
		"spend at 90%":                 {newFigures(model.CostRecurring, "3000", "2700", 344), budget.RiskSpendThreshold},
		"spend just under 90%":         {newFigures(model.CostRecurring, "3000", "2699.99", 344), ""},
		"projection at exactly 110%":   {newFigures(model.CostRecurring, "1000", "220", 73), ""},
		"projection just over 110%":    {newFigures(model.CostRecurring, "1000", "220.01", 73), budget.RiskProjection},
		"spend over budget":            {newFigures(model.CostRecurring, "1000", "1000.01", 300), budget.RiskOverBudget},
		"no spend and no budget":       {newFigures(model.CostRecurring, "0", "0", 100), ""},
		"annual bill equal to budget":  {newFigures(model.CostAnnual, "900", "900", 5), ""},
		"annual bill above the budget": {newFigures(model.CostAnnual, "900", "900.01", 5), budget.RiskOverBudget},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) { require.Equal(t, testCase.expected, testCase.figures.RiskReason()) })
	}
}

func TestProjectionCountsFirstDayAsOne(t *testing.T) {
	require.Equal(t, "3650.00", newFigures(model.CostRecurring, "2600", "10", 0).Projection().String())
}

func TestAnnualProjectionIsLargerOfSpendAndBudget(t *testing.T) {
	require.Equal(t, "900.00", newFigures(model.CostAnnual, "900", "850", 5).Projection().String())
	require.Equal(t, "950.00", newFigures(model.CostAnnual, "900", "950", 5).Projection().String())
}

func TestSuggestedBudgetRoundsProjectionUpToTenDollars(t *testing.T) {
	require.Equal(t, "3120.00", newFigures(model.CostRecurring, "2600", "520", 61).SuggestedBudget().String())
}

func TestSuggestedBudgetStartsOnDayThirty(t *testing.T) {
	require.Nil(t, newFigures(model.CostRecurring, "2600", "300", 29).SuggestedBudget())
	require.Equal(t, "3650.00", newFigures(model.CostRecurring, "2600", "300", 30).SuggestedBudget().String())
}

func TestBudgetThatLastsTheYearHasNoDepletionDate(t *testing.T) {
	require.Nil(t, newFigures(model.CostRecurring, "900", "120", 61).DepletionDate())
}

func TestCalculateYearUsesLatestAnniversary(t *testing.T) {
	year := budget.CalculateYear(civildate.MustParse("2024-02-29"), civildate.MustParse("2027-03-10"))

	require.Equal(t, budget.Year{Start: civildate.MustParse("2027-02-28"), End: civildate.MustParse("2028-02-29"), ElapsedDays: 10}, year)
}
