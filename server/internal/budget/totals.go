package budget

import "novalane/server/internal/money"

// Totals sums the categories of a lease. ElapsedDays is nil unless they share one lease year.
type Totals struct {
	AnnualBudget money.Amount
	Spent        money.Amount
	Remaining    money.Amount
	Projection   money.Amount
	SpentPercent int
	AtRiskCount  int
	ElapsedDays  *int
}

// CalculateTotals sums categories.
func CalculateTotals(categories []Figures) Totals {
	var totals Totals
	isSingleYear := len(categories) > 0
	for _, figures := range categories {
		totals.AnnualBudget = totals.AnnualBudget.Add(figures.Category.AnnualBudget)
		totals.Spent = totals.Spent.Add(figures.Spent)
		totals.Projection = totals.Projection.Add(figures.Projection())
		if figures.IsAtRisk() {
			totals.AtRiskCount++
		}
		isSingleYear = isSingleYear && figures.Year == categories[0].Year
	}
	totals.Remaining = totals.AnnualBudget.Sub(totals.Spent)
	totals.SpentPercent = calculatePercent(totals.Spent.Cents(), totals.AnnualBudget.Cents())
	if isSingleYear {
		totals.ElapsedDays = &categories[0].Year.ElapsedDays
	}
	return totals
}
