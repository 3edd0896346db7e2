package odometer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

var testLease = model.Lease{StartDate: civildate.MustParse("2025-11-10"), TermMonths: 36, AnnualKmAllowance: 15000}

func newReading(date string, readingKm int) odometer.Reading {
	return odometer.Reading{Date: civildate.MustParse(date), ReadingKm: readingKm}
}

func calculateSummary(today string, readings ...odometer.Reading) odometer.Summary {
	return odometer.CalculateSummary(testLease, readings, civildate.MustParse(today))
}

func TestSummaryWithoutReadingsHasOnlyAllowances(t *testing.T) {
	require.Equal(t, odometer.Summary{AnnualKmAllowance: 15000, AllowanceToDateKm: 17507, TermAllowanceKm: 45000}, calculateSummary("2027-01-10"))
}

func TestSummaryWithOneReadingHasNoProjection(t *testing.T) {
	summary := calculateSummary("2027-01-10", newReading("2025-11-10", 12))

	require.Equal(t, new(0), summary.DrivenKm)
	require.Nil(t, summary.ProjectedAnnualKm)
	require.Nil(t, summary.PaceDifferenceKm)
}

func TestSummaryFromStartComparesWithAllowanceAtLatestReading(t *testing.T) {
	summary := calculateSummary("2027-01-10", newReading("2025-11-10", 12), newReading("2026-11-10", 16012))

	require.Equal(t, new(16000), summary.ProjectedAnnualKm)
	require.Equal(t, new(1000), summary.PaceDifferenceKm)
	require.Equal(t, new(48000), summary.ProjectedTermKm)
	require.Equal(t, new(3000), summary.ProjectedTermDifferenceKm)
}

func TestSummaryWithLaterBaselineClaimsNoOverOrUnder(t *testing.T) {
	summary := calculateSummary("2027-01-10", newReading("2026-03-01", 20000), newReading("2026-05-01", 23000))

	require.False(t, summary.IsBaselineAtStart)
	require.Equal(t, 17507, summary.AllowanceToDateKm)
	require.Equal(t, new(17951), summary.ProjectedAnnualKm)
	require.Nil(t, summary.PaceDifferenceKm)
	require.Nil(t, summary.ProjectedTermKm)
}

func TestSummaryPointsCountFromBaseline(t *testing.T) {
	summary := calculateSummary("2027-01-10", newReading("2026-03-01", 20000), newReading("2026-05-01", 23000))

	require.Equal(t, []odometer.Point{
		{Date: civildate.MustParse("2026-03-01"), DrivenKm: 0},
		{Date: civildate.MustParse("2026-05-01"), DrivenKm: 3000},
	}, summary.Points)
}

func TestDrivenDistanceIsNeverNegative(t *testing.T) {
	require.Equal(t, new(0), calculateSummary("2027-01-10", newReading("2025-11-10", 30000), newReading("2026-03-01", 5000)).DrivenKm)
}

func TestAllowanceToDateStaysWithinTerm(t *testing.T) {
	require.Zero(t, calculateSummary("2025-11-01").AllowanceToDateKm)
	require.Equal(t, 45000, calculateSummary("2029-06-01").AllowanceToDateKm)
}

func TestAllowanceToDateStopsWhenLeaseCloses(t *testing.T) {
	closedLease := testLease
	closedLease.ClosedOn = new(civildate.MustParse("2026-11-10"))

	require.Equal(t, 15000, odometer.CalculateSummary(closedLease, nil, civildate.MustParse("2027-01-10")).AllowanceToDateKm)
}
