package money_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/money"
)

func TestAmountEncodesWithTwoDecimalPlaces(t *testing.T) {
	encoded, err := json.Marshal(money.MustParse("82.4"))

	require.NoError(t, err)
	require.JSONEq(t, `"82.40"`, string(encoded))
}

func TestParseRejectsOtherNotations(t *testing.T) {
	for _, text := range []string{"1e3", "1.234", "12345678901", "", "$5"} {
		_, err := money.Parse(text)
		require.Error(t, err, text)
	}
}

func TestMulRatioRoundsHalfAwayFromZero(t *testing.T) {
	require.Equal(t, "0.03", money.MustParse("0.05").MulRatio(1, 2).String())
	require.Equal(t, "-0.03", money.MustParse("-0.05").MulRatio(1, 2).String())
}

func TestFormatCurrencyGroupsThousands(t *testing.T) {
	require.Equal(t, "$1,842.05", money.MustParse("1842.05").FormatCurrency())
	require.Equal(t, "-$0.50", money.MustParse("-0.5").FormatCurrency())
}
