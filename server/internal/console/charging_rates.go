package console

import (
	"slices"

	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

const chargingRatesPath = settingsPath + "/charging-rates"

// chargingRateRow is a rate whose State is "scheduled", "current" or "past".
type chargingRateRow struct {
	model.ChargingRate
	State string
}

func showChargingRates(r *request) error {
	rates, err := r.Claims.ListRates(r.ctx, r.provider.ID)
	if err != nil {
		return err
	}
	var rows []chargingRateRow
	startedState := "current"
	for _, rate := range slices.Backward(rates) {
		if rate.EffectiveFrom.After(r.getToday()) {
			rows = append(rows, chargingRateRow{rate, "scheduled"})
			continue
		}
		rows = append(rows, chargingRateRow{rate, startedState})
		startedState = "past"
	}
	return r.renderPage("charging_rates", rows)
}

func saveChargingRate(r *request) error {
	effectiveFrom, err := parseField(r.form, "effective_from", cell.ParseDate)
	if err != nil {
		return r.showRefusal(err, showChargingRates)
	}
	// A rate is typed like an amount: a number with at most two decimal places.
	centsPerKm, err := parseField(r.form, "cents_per_km", cell.ParseAmount)
	if err == nil {
		err = r.Claims.SaveRate(r.ctx, r.staff.Actor(), effectiveFrom, centsPerKm.Decimal())
	}
	if err != nil {
		return r.showRefusal(err, showChargingRates)
	}
	return r.redirectWithNotice(chargingRatesPath, "Saved %s cents per km from %s.", centsPerKm, formatDate(effectiveFrom))
}

func removeChargingRate(r *request) error {
	if err := r.Claims.DeleteRate(r.ctx, r.staff.Actor(), r.getID("rate")); err != nil {
		return err
	}
	return r.redirectWithNotice(chargingRatesPath, "Rate removed.")
}
