package odometer

import (
	"math"

	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

const monthsPerYear = 12

// Point is the distance driven from the baseline until Date.
type Point struct {
	Date     civildate.Date
	DrivenKm int
}

// Summary holds the kilometre figures. A figure that the readings cannot support is nil.
type Summary struct {
	AnnualKmAllowance int
	AllowanceToDateKm int
	TermAllowanceKm   int
	// These need one reading.
	DrivenKm          *int
	BaselineDate      *civildate.Date
	IsBaselineAtStart bool
	Points            []Point
	// ProjectedAnnualKm needs two readings.
	ProjectedAnnualKm *int
	// These need two readings, the first of them on the start date.
	PaceDifferenceKm          *int
	ProjectedTermKm           *int
	ProjectedTermDifferenceKm *int
	// FBTReadingDate is set while a reading for the end of the FBT year is due.
	FBTReadingDate *civildate.Date
}

// CalculateSummary computes the figures from readings, which are oldest first.
func CalculateSummary(lease model.Lease, readings []Reading, today civildate.Date) Summary {
	summary := Summary{
		AnnualKmAllowance: lease.AnnualKmAllowance,
		AllowanceToDateKm: calculateAllowanceUntil(lease, today),
		TermAllowanceKm:   calculateTermAllowance(lease),
	}
	if fbtDate, isOpen := GetFBTReadingDate(today); isOpen && !lease.IsClosed(today) && isFBTReadingMissing(lease, readings, fbtDate) {
		summary.FBTReadingDate = &fbtDate
	}
	if len(readings) == 0 {
		return summary
	}

	baseline, latest := readings[0], readings[len(readings)-1]
	for _, reading := range readings {
		// The provider can send a start_odometer_km above the driver's readings.
		summary.Points = append(summary.Points, Point{Date: reading.Date, DrivenKm: max(reading.ReadingKm-baseline.ReadingKm, 0)})
	}
	drivenKm, dayCount := summary.Points[len(readings)-1].DrivenKm, latest.Date.DaysSince(baseline.Date)
	summary.DrivenKm, summary.BaselineDate = &drivenKm, &baseline.Date
	summary.IsBaselineAtStart = !baseline.Date.After(lease.StartDate)
	if dayCount == 0 {
		return summary
	}

	summary.ProjectedAnnualKm = new(divideRounded(drivenKm*budget.DaysPerYear, dayCount))
	if summary.IsBaselineAtStart {
		summary.PaceDifferenceKm = new(drivenKm - calculateAllowanceUntil(lease, latest.Date))
		summary.ProjectedTermKm = new(max(divideRounded(drivenKm*budget.DaysPerYear*lease.TermMonths, dayCount*monthsPerYear), drivenKm))
		summary.ProjectedTermDifferenceKm = new(*summary.ProjectedTermKm - summary.TermAllowanceKm)
	}
	return summary
}

// calculateAllowanceUntil returns the pro-rata allowance, which stops growing when the lease closes or its term ends.
func calculateAllowanceUntil(lease model.Lease, date civildate.Date) int {
	if lease.IsClosed(date) {
		date = *lease.ClosedOn
	}
	dayCount := max(date.DaysSince(lease.StartDate), 0)
	return min(divideRounded(lease.AnnualKmAllowance*dayCount, budget.DaysPerYear), calculateTermAllowance(lease))
}

func calculateTermAllowance(lease model.Lease) int {
	return divideRounded(lease.AnnualKmAllowance*lease.TermMonths, monthsPerYear)
}

func divideRounded(dividend, divisor int) int {
	return int(math.Round(float64(dividend) / float64(divisor)))
}
