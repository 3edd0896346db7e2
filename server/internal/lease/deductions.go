package lease

import (
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// Deduction is the next salary deduction. IsEstimated is true when the provider's date has passed.
type Deduction struct {
	Amount      money.Amount
	Date        civildate.Date
	IsEstimated bool
}

// CalculateNextDeduction returns nil when no deduction remains.
func CalculateNextDeduction(lease model.Lease, today civildate.Date) *Deduction {
	payDates := listRemainingPayDates(lease, today)
	if len(payDates) == 0 {
		return nil
	}
	return &Deduction{Amount: lease.NextDeductionAmount, Date: payDates[0], IsEstimated: payDates[0] != lease.NextDeductionDate}
}

// EndOfTerm holds the figures for paying the residual. SetAsidePerPay is nil when no pay remains.
type EndOfTerm struct {
	DaysRemaining     int
	RemainingPayCount int
	SetAsidePerPay    *money.Amount
}

// CalculateEndOfTerm spreads the residual over the pays that remain.
func CalculateEndOfTerm(lease model.Lease, today civildate.Date) EndOfTerm {
	figures := EndOfTerm{
		DaysRemaining:     max(lease.EndDate().DaysSince(today), 0),
		RemainingPayCount: len(listRemainingPayDates(lease, today)),
	}
	if figures.RemainingPayCount > 0 {
		figures.SetAsidePerPay = new(lease.ResidualAmount.MulRatio(1, figures.RemainingPayCount))
	}
	return figures
}

func listRemainingPayDates(lease model.Lease, today civildate.Date) []civildate.Date {
	lastDate := lease.EndDate()
	if !today.Before(lastDate) {
		return nil
	}
	if lease.ClosedOn != nil && lease.ClosedOn.Before(lastDate) {
		lastDate = *lease.ClosedOn
	}
	var payDates []civildate.Date
	for payIndex := 0; ; payIndex++ {
		payDate := getPayDate(lease, payIndex)
		if payDate.After(lastDate) {
			return payDates
		}
		if !payDate.Before(today) {
			payDates = append(payDates, payDate)
		}
	}
}

// getPayDate counts from the provider's date, so that a monthly pay on the 31st returns to the 31st after February.
func getPayDate(lease model.Lease, payIndex int) civildate.Date {
	switch lease.PayFrequency {
	case model.PayWeekly:
		return lease.NextDeductionDate.AddDays(7 * payIndex)
	case model.PayFortnightly:
		return lease.NextDeductionDate.AddDays(14 * payIndex)
	default:
		return lease.NextDeductionDate.AddMonths(payIndex)
	}
}
