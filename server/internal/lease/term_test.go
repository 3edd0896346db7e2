package lease_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

var parseDate = civildate.MustParse

func newLease(startDate, nextDeductionDate string, payFrequency model.PayFrequency) model.Lease {
	return model.Lease{
		StartDate: parseDate(startDate), TermMonths: 36, ResidualAmount: money.MustParse("21096"),
		NextDeductionDate: parseDate(nextDeductionDate), PayFrequency: payFrequency,
	}
}

func TestCalculateTerm(t *testing.T) {
	cases := map[string]struct {
		startDate, today string
		expected         lease.Term
	}{
		"14 of 36 months":      {"2025-11-10", "2027-01-10", lease.Term{MonthsElapsed: 14, MonthsRemaining: 22, ProgressPercent: 39}},
		"clamped at month end": {"2027-01-31", "2027-02-28", lease.Term{MonthsElapsed: 1, MonthsRemaining: 35, ProgressPercent: 3}},
		"not started":          {"2027-03-01", "2027-01-10", lease.Term{MonthsElapsed: 0, MonthsRemaining: 36, ProgressPercent: 0}},
		"past its term":        {"2023-01-01", "2027-01-10", lease.Term{MonthsElapsed: 36, MonthsRemaining: 0, ProgressPercent: 100}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			row := newLease(testCase.startDate, "2027-01-14", model.PayMonthly)

			require.Equal(t, testCase.expected, lease.CalculateTerm(row, parseDate(testCase.today)))
		})
	}
}

func TestCalculateNextDeduction(t *testing.T) {
	cases := map[string]struct {
		payFrequency        model.PayFrequency
		today, expectedDate string
		expectedIsEstimated bool
	}{
		"on the provider's date":      {model.PayMonthly, "2027-01-31", "2027-01-31", false},
		"weekly":                      {model.PayWeekly, "2027-02-01", "2027-02-07", true},
		"fortnightly":                 {model.PayFortnightly, "2027-02-15", "2027-02-28", true},
		"monthly clamps in February":  {model.PayMonthly, "2027-02-01", "2027-02-28", true},
		"monthly returns to the 31st": {model.PayMonthly, "2027-03-01", "2027-03-31", true},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			deduction := lease.CalculateNextDeduction(newLease("2025-11-10", "2027-01-31", testCase.payFrequency), parseDate(testCase.today))

			require.Equal(t, testCase.expectedDate, deduction.Date.String())
			require.Equal(t, testCase.expectedIsEstimated, deduction.IsEstimated)
		})
	}
}

func TestLeasePastItsTermHasNoNextDeduction(t *testing.T) {
	require.Nil(t, lease.CalculateNextDeduction(newLease("2023-01-01", "2027-01-14", model.PayMonthly), parseDate("2027-01-10")))
}

func TestClosedLeaseHasNoNextDeduction(t *testing.T) {
	row := newLease("2025-11-10", "2027-01-14", model.PayMonthly)
	row.ClosedOn = new(parseDate("2027-01-09"))

	require.Nil(t, lease.CalculateNextDeduction(row, parseDate("2027-01-10")))
}

func TestCalculateEndOfTermSpreadsResidualOverRemainingPays(t *testing.T) {
	figures := lease.CalculateEndOfTerm(newLease("2025-11-10", "2027-01-14", model.PayFortnightly), parseDate("2027-01-10"))

	require.Equal(t, 48, figures.RemainingPayCount)
	require.Equal(t, "439.50", figures.SetAsidePerPay.String())
}

func TestListDueItemsIncludesOverdueAndOmitsDistantDates(t *testing.T) {
	row := newLease("2025-11-10", "2027-01-14", model.PayMonthly)
	row.RegistrationDue, row.NextServiceDue = new(parseDate("2027-02-10")), new(parseDate("2027-01-07"))

	items := lease.ListDueItems(row, parseDate("2027-01-10"))

	require.Equal(t, []lease.DueItem{{Kind: model.KindService, DueDate: parseDate("2027-01-07"), DaysRemaining: -3}}, items)
}
