package cell_test

import (
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed/cell"
)

// getSignificantDigits returns the digits of text without leading and trailing zeros.
func getSignificantDigits(text string) string {
	return strings.Trim(strings.Join(strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsDigit(character) }), ""), "0")
}

func FuzzParseAmountKeepsEveryDigit(f *testing.F) {
	for _, text := range []string{"$1,234.50", "82,40", "(20.00)", "1.234,5", "AUD 9 999 999 999.99-"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		amount, err := cell.ParseAmount(text)
		if err != nil {
			return
		}
		require.Equal(t, getSignificantDigits(text), getSignificantDigits(amount.String()))
		reparsed, err := cell.ParseAmount(amount.FormatCurrency())
		require.NoError(t, err)
		require.Equal(t, amount, reparsed)
	})
}

func FuzzParseTimestampRoundTrips(f *testing.F) {
	for _, text := range []string{"9/1/27", "Sat, 9th Sept 2027 5:30 pm", "2027-01-09T17:30:00.5+11:00", "20270109"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		timestamp, err := cell.ParseTimestamp(text, time.UTC)
		if err != nil {
			return
		}
		reparsed, err := cell.ParseTimestamp(timestamp.Instant.Format(time.RFC3339Nano), time.UTC)
		require.NoError(t, err)
		require.True(t, timestamp.Instant.Equal(reparsed.Instant))
		require.Equal(t, timestamp.Date, reparsed.Date)
	})
}

func FuzzParseTextIsStorableAndStable(f *testing.F) {
	for _, text := range []string{" Zoe\u0308\t", "a\x00b", "\uFEFF#N/A", "\u2000x"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		line, err := cell.ParseText(text)
		if err != nil {
			return
		}
		require.NoError(t, apperror.ValidateText("line", line, cell.MaxTextLength))
		reparsed, err := cell.ParseText(line)
		require.NoError(t, err)
		require.Equal(t, line, reparsed)
	})
}
