package balance

import (
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

const pointIntervalDays = 14

// ProjectionInput is what a forecast starts from.
type ProjectionInput struct {
	StartDate civildate.Date
	EndDate   civildate.Date
	// StartBalance is the available balance less the pending claims.
	StartBalance money.Amount
	Categories   []ProjectedCategory
}

// ProjectedCategory is a category and, for an annual one, its last payment if it has one.
type ProjectedCategory struct {
	Figures     budget.Figures
	LastPayment *model.Transaction
}

// Projection is the estimated balance over the rest of a lease.
type Projection struct {
	EndBalance money.Amount
	// DepletionDate is the first date with a balance below zero.
	DepletionDate       *civildate.Date
	ResponsibleCategory *budget.Figures
	Points              []budget.Point
}

type bill struct {
	amount   money.Amount
	category *budget.Figures
}

// CalculateProjection accrues the budgets and the recurring spend daily, and takes each annual bill on its date.
func CalculateProjection(input ProjectionInput) Projection {
	netAnnualAmount, billsByDate := collectCashFlows(input)
	projection := Projection{ResponsibleCategory: findLargestOverspend(input.Categories)}
	balanceAfterBills := input.StartBalance
	dayCount := input.EndDate.DaysSince(input.StartDate)
	for dayIndex := 0; dayIndex <= dayCount; dayIndex++ {
		date := input.StartDate.AddDays(dayIndex)
		bills := billsByDate[date]
		for _, dueBill := range bills {
			balanceAfterBills = balanceAfterBills.Sub(dueBill.amount)
		}
		projection.EndBalance = balanceAfterBills.Add(netAnnualAmount.MulRatio(dayIndex, budget.DaysPerYear))

		isDepletionDate := projection.DepletionDate == nil && projection.EndBalance.IsNegative()
		if isDepletionDate {
			projection.DepletionDate = &date
			if projection.ResponsibleCategory == nil && len(bills) > 0 {
				projection.ResponsibleCategory = bills[0].category
			}
		}
		isAtBill := len(bills) > 0 || len(billsByDate[date.AddDays(1)]) > 0
		if isAtBill || isDepletionDate || dayIndex%pointIntervalDays == 0 || dayIndex == dayCount {
			projection.Points = append(projection.Points, budget.Point{Date: date, Amount: projection.EndBalance})
		}
	}
	return projection
}

// collectCashFlows returns the budgets less the recurring spend for one year, and the annual bills.
func collectCashFlows(input ProjectionInput) (netAnnualAmount money.Amount, billsByDate map[civildate.Date][]bill) {
	billsByDate = map[civildate.Date][]bill{}
	for _, category := range input.Categories {
		netAnnualAmount = netAnnualAmount.Add(category.Figures.Category.AnnualBudget)
		spend := estimateAnnualSpend(category.Figures)
		if category.Figures.Category.CostType != model.CostAnnual {
			netAnnualAmount = netAnnualAmount.Sub(spend)
			continue
		}
		for _, date := range listBillDates(category, input.StartDate, input.EndDate) {
			billsByDate[date] = append(billsByDate[date], bill{amount: spend, category: &category.Figures})
		}
	}
	return netAnnualAmount, billsByDate
}

func estimateAnnualSpend(figures budget.Figures) money.Amount {
	if figures.IsEarlyProjection() && figures.Category.CostType != model.CostAnnual {
		return figures.Category.AnnualBudget
	}
	return figures.Projection()
}

// listBillDates returns the anniversaries of the last payment. With no payment on record, a category that has spend
// this lease year is billed at the start of each later one, and one that has none by the last day of each.
// A bill on endDate pays for the year after the lease, and is left out.
func listBillDates(category ProjectedCategory, startDate, endDate civildate.Date) []civildate.Date {
	anchorDate, firstYearIndex := category.Figures.Year.End, 0
	switch {
	case category.LastPayment != nil:
		anchorDate = category.LastPayment.Date
		// A claim is already out of the start balance. A card payment after startDate is not.
		if category.LastPayment.Source == model.SourceClaim {
			firstYearIndex = 1
		}
	case !category.Figures.Spent.IsPositive():
		anchorDate = anchorDate.AddDays(-1)
	}
	var dates []civildate.Date
	for yearIndex := firstYearIndex; ; yearIndex++ {
		date := anchorDate.AddMonths(12 * yearIndex)
		if !date.Before(endDate) {
			return dates
		}
		if date.After(startDate) {
			dates = append(dates, date)
		}
	}
}

func findLargestOverspend(categories []ProjectedCategory) *budget.Figures {
	var largest *budget.Figures
	var largestOverspend money.Amount
	for _, category := range categories {
		overspend := estimateAnnualSpend(category.Figures).Sub(category.Figures.Category.AnnualBudget)
		if overspend.GreaterThan(largestOverspend) {
			largest, largestOverspend = &category.Figures, overspend
		}
	}
	return largest
}
