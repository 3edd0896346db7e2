package claim

import (
	"math"

	"github.com/shopspring/decimal"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/odometer"
)

// ChargingSegment is the part of a distance that falls under one rate, from StartDate until EndDate.
// DistanceKm is rounded for display so that the segments add up; the amount uses the exact share.
type ChargingSegment struct {
	StartDate  civildate.Date
	EndDate    civildate.Date
	DistanceKm int
	CentsPerKm decimal.Decimal
}

// ChargingEstimate is the amount for the distance between two readings.
type ChargingEstimate struct {
	Start      odometer.Reading
	End        odometer.Reading
	DistanceKm int
	Amount     money.Amount
	Segments   []ChargingSegment
}

// calculateChargingEstimate spreads the distance evenly over the days from start up to, but not including, end.
// rates is ordered by EffectiveFrom and is not empty.
func calculateChargingEstimate(start, end odometer.Reading, rates []model.ChargingRate) (ChargingEstimate, error) {
	estimate := ChargingEstimate{Start: start, End: end, DistanceKm: end.ReadingKm - start.ReadingKm}
	totalDays := end.Date.DaysSince(start.Date)
	if totalDays <= 0 || estimate.DistanceKm <= 0 {
		return estimate, apperror.InvalidField("end_reading_id", "invalid_reading_range", "the end reading must be later and higher than the start reading")
	}
	if rates[0].EffectiveFrom.After(start.Date) {
		return estimate, apperror.InvalidField("start_reading_id", "no_charging_rate", "no rate is effective on %s; the first starts on %s", start.Date, rates[0].EffectiveFrom)
	}

	calculateDistanceUntil := func(date civildate.Date) int {
		return int(math.Round(float64(estimate.DistanceKm*date.DaysSince(start.Date)) / float64(totalDays)))
	}
	dayWeightedRates := decimal.Zero
	for index, rate := range rates {
		segment := ChargingSegment{StartDate: start.Date, EndDate: end.Date, CentsPerKm: rate.CentsPerKm}
		if rate.EffectiveFrom.After(start.Date) {
			segment.StartDate = rate.EffectiveFrom
		}
		if index+1 < len(rates) && rates[index+1].EffectiveFrom.Before(end.Date) {
			segment.EndDate = rates[index+1].EffectiveFrom
		}
		if dayCount := segment.EndDate.DaysSince(segment.StartDate); dayCount > 0 {
			segment.DistanceKm = calculateDistanceUntil(segment.EndDate) - calculateDistanceUntil(segment.StartDate)
			estimate.Segments = append(estimate.Segments, segment)
			dayWeightedRates = dayWeightedRates.Add(rate.CentsPerKm.Mul(decimal.NewFromInt(int64(dayCount))))
		}
	}
	cents := dayWeightedRates.Mul(decimal.NewFromInt(int64(estimate.DistanceKm))).DivRound(decimal.NewFromInt(int64(totalDays)), 0)
	estimate.Amount = money.FromCents(cents.IntPart())
	return estimate, nil
}
