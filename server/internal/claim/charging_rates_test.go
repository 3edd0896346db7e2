package claim_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

func (f fixture) saveRate(effectiveFrom, centsPerKm string) error {
	return f.claims.SaveRate(f.T.Context(), f.staff, civildate.MustParse(effectiveFrom), decimal.RequireFromString(centsPerKm))
}

func (f fixture) listRates() []model.ChargingRate {
	rates, err := f.claims.ListRates(f.T.Context(), f.Provider.ID)
	require.NoError(f.T, err)
	return rates
}

func TestSaveRateReplacesRateOnSameDate(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.saveRate("2026-04-01", "4.20"))

	require.NoError(t, f.saveRate("2026-04-01", "5.47"))

	rates := f.listRates()
	require.Len(t, rates, 1)
	require.Equal(t, "5.47", rates[0].CentsPerKm.String())
}

func TestSaveRateRefusesValuesOutOfRange(t *testing.T) {
	f := newFixture(t)

	for _, centsPerKm := range []string{"0", "-4.2", "10000", "5.475"} {
		require.True(t, apperror.HasCode(f.saveRate("2026-04-01", centsPerKm), "rate_out_of_range"), centsPerKm)
	}
}

func TestDeleteRateRemovesRate(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.saveRate("2026-04-01", "5.47"))

	require.NoError(t, f.claims.DeleteRate(t.Context(), f.staff, f.listRates()[0].ID))

	require.Empty(t, f.listRates())
}

func TestDeleteRateRefusesRateOfAnotherProvider(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.saveRate("2026-04-01", "5.47"))

	err := f.claims.DeleteRate(t.Context(), addAccount(f.Server).staff, f.listRates()[0].ID)

	require.True(t, apperror.HasCode(err, "not_found"), err)
	require.Len(t, f.listRates(), 1)
}
