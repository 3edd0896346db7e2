package budget

import (
	"github.com/shopspring/decimal"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// DaysPerYear is the year length of every projection, leap years included.
const DaysPerYear = 365

// MaxAnnualBudget is the largest budget that a driver can request.
var MaxAnnualBudget = money.MustParse("100000")

const (
	earlyProjectionDays     = 30
	projectionRiskPercent   = 110
	spendRiskPercent        = 90
	suggestionRoundingCents = 1000
)

// RiskReason names the rule that put a category at risk. It is empty for a category that is not at risk.
type RiskReason string

// Risk reasons, most severe first.
const (
	RiskOverBudget     RiskReason = "over_budget"
	RiskSpendThreshold RiskReason = "spend_threshold"
	RiskProjection     RiskReason = "projection"
)

// Year is a lease year. End is the first day of the next one.
type Year struct {
	Start       civildate.Date
	End         civildate.Date
	ElapsedDays int
}

// CalculateYear returns the lease year that starts on the latest anniversary of yearStart.
func CalculateYear(yearStart, today civildate.Date) Year {
	yearCount := max(today.MonthsSince(yearStart), 0) / 12
	start := yearStart.AddMonths(12 * yearCount)
	return Year{Start: start, End: yearStart.AddMonths(12 * (yearCount + 1)), ElapsedDays: max(today.DaysSince(start), 1)}
}

// Figures is a category with its spend in the current lease year.
type Figures struct {
	Category model.BudgetCategory
	Year     Year
	Spent    money.Amount
}

// Remaining returns the budget less the spend.
func (f Figures) Remaining() money.Amount { return f.Category.AnnualBudget.Sub(f.Spent) }

// SpentPercent returns the spend as a percentage of the budget.
func (f Figures) SpentPercent() int {
	return calculatePercent(f.Spent.Cents(), f.Category.AnnualBudget.Cents())
}

// YearElapsedPercent returns how much of the lease year has passed.
func (f Figures) YearElapsedPercent() int {
	return calculatePercent(int64(f.Year.ElapsedDays), int64(f.Year.End.DaysSince(f.Year.Start)))
}

// Projection returns the projected annual spend.
func (f Figures) Projection() money.Amount {
	if f.Category.CostType == model.CostAnnual {
		return money.FromCents(max(f.Spent.Cents(), f.Category.AnnualBudget.Cents()))
	}
	return f.Spent.MulRatio(DaysPerYear, f.Year.ElapsedDays)
}

// IsEarlyProjection reports whether the projection rests on fewer than 30 days.
func (f Figures) IsEarlyProjection() bool { return f.Year.ElapsedDays < earlyProjectionDays }

// RiskReason returns the most severe rule that fires.
func (f Figures) RiskReason() RiskReason {
	spentCents, budgetCents := f.Spent.Cents(), f.Category.AnnualBudget.Cents()
	switch {
	case spentCents <= 0:
		return ""
	case spentCents > budgetCents:
		return RiskOverBudget
	case f.Category.CostType == model.CostAnnual:
		return ""
	case spentCents*100 >= budgetCents*spendRiskPercent:
		return RiskSpendThreshold
	case spentCents*DaysPerYear*100 > budgetCents*int64(f.Year.ElapsedDays)*projectionRiskPercent:
		return RiskProjection
	default:
		return ""
	}
}

// IsAtRisk reports whether any over-budget rule fires.
func (f Figures) IsAtRisk() bool { return f.RiskReason() != "" }

// DepletionDate returns when the budget runs out at the current pace, or nil if it lasts the year or has run out.
func (f Figures) DepletionDate() *civildate.Date {
	if f.Category.CostType == model.CostAnnual || !f.Spent.IsPositive() || !f.Remaining().IsPositive() {
		return nil
	}
	dayCount := divideRoundingUp(f.Category.AnnualBudget.Cents()*int64(f.Year.ElapsedDays), f.Spent.Cents())
	if dayCount >= int64(f.Year.End.DaysSince(f.Year.Start)) {
		return nil
	}
	return new(f.Year.Start.AddDays(int(dayCount)))
}

// SuggestedBudget returns the projection rounded up to $10, or nil if it is early or not a budget that can be requested.
func (f Figures) SuggestedBudget() *money.Amount {
	suggestion := money.FromCents(divideRoundingUp(f.Projection().Cents(), suggestionRoundingCents) * suggestionRoundingCents)
	if f.IsEarlyProjection() || !suggestion.IsPositive() || suggestion.GreaterThan(MaxAnnualBudget) || suggestion == f.Category.AnnualBudget {
		return nil
	}
	return &suggestion
}

// calculatePercent treats a positive part of a zero whole as 100%.
func calculatePercent(part, whole int64) int {
	switch {
	case part <= 0:
		return 0
	case whole == 0:
		return 100
	default:
		return int(decimal.NewFromInt(100*part).DivRound(decimal.NewFromInt(whole), 0).IntPart())
	}
}

func divideRoundingUp(dividend, divisor int64) int64 { return (dividend + divisor - 1) / divisor }
