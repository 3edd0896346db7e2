package claim

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

var testRates = []model.ChargingRate{
	{EffectiveFrom: civildate.MustParse("2026-01-01"), CentsPerKm: decimal.RequireFromString("4.20")},
	{EffectiveFrom: civildate.MustParse("2026-04-01"), CentsPerKm: decimal.RequireFromString("5.47")},
}

func estimateDistance(startDate, endDate string, distanceKm int) (ChargingEstimate, error) {
	start := odometer.Reading{ReadingKm: 10000, Date: civildate.MustParse(startDate)}
	end := odometer.Reading{ReadingKm: 10000 + distanceKm, Date: civildate.MustParse(endDate)}
	return calculateChargingEstimate(start, end, testRates)
}

func TestChargingEstimateSplitsDistanceByDays(t *testing.T) {
	for _, testCase := range []struct {
		name, startDate, endDate string
		distanceKm               int
		expectedAmount           string
		expectedDistances        []int
	}{
		{"one rate", "2026-05-01", "2026-11-01", 6000, "328.20", []int{6000}},
		{"two rates", "2026-03-12", "2026-04-11", 1500, "69.35", []int{1000, 500}},
		{"ends as the rate changes", "2026-03-01", "2026-04-01", 1000, "42.00", []int{1000}},
		{"starts as the rate changes", "2026-04-01", "2026-05-01", 1000, "54.70", []int{1000}},
		{"rounds once", "2026-03-31", "2026-04-03", 100, "5.05", []int{33, 67}},
		{"rounds half away from zero", "2026-05-01", "2026-05-02", 50, "2.74", []int{50}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			estimate, err := estimateDistance(testCase.startDate, testCase.endDate, testCase.distanceKm)

			require.NoError(t, err)
			require.Equal(t, testCase.expectedAmount, estimate.Amount.String())
			var actualDistances []int
			for _, segment := range estimate.Segments {
				actualDistances = append(actualDistances, segment.DistanceKm)
			}
			require.Equal(t, testCase.expectedDistances, actualDistances)
		})
	}
}

func TestChargingEstimateRefusesDaysBeforeFirstRate(t *testing.T) {
	_, err := estimateDistance("2025-12-31", "2026-02-01", 1000)

	require.True(t, apperror.HasCode(err, "no_charging_rate"), err)
}

func TestChargingEstimateRefusesZeroDistance(t *testing.T) {
	_, err := estimateDistance("2026-05-01", "2026-06-01", 0)

	require.True(t, apperror.HasCode(err, "invalid_reading_range"), err)
}
