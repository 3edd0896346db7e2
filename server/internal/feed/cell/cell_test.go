package cell_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/clock"
	"novalane/server/internal/feed/cell"
)

func TestParseAmountAcceptsCommonForms(t *testing.T) {
	for text, expected := range map[string]string{
		"$1,234.50": "1234.50", " 110.7 ": "110.70", "19.99": "19.99", "82,40": "82.40", "1,234": "1234.00", ".5": "0.50",
		"(20.00)": "-20.00", "($20.00)": "-20.00", "$(20.00)": "-20.00", "-$20": "-20.00", "$-20": "-20.00", "20.00-": "-20.00",
		"\u221220": "-20.00", "1.234,50": "1234.50", "1\u00A0234,50": "1234.50", "82.4000": "82.40", "AUD 15": "15.00", "+7": "7.00",
	} {
		actual, err := cell.ParseAmount(text)

		require.NoError(t, err, text)
		require.Equal(t, expected, actual.String(), text)
	}
}

func TestParseAmountNamesCauseOfRefusal(t *testing.T) {
	for text, expected := range map[string]string{
		"1.234": "ambiguous", "1.200": "ambiguous", "0.125": "decimal places", "12345678901": "10 digits",
		"": "not an amount", "$": "not an amount", "-": "not an amount", "1e3": "not an amount", "NaN": "not an amount",
		"12,34,56": "not an amount", "0,123": "not an amount", "1$2": "not an amount", "(-5)": "not an amount", "US$5": "not an amount",
	} {
		_, err := cell.ParseAmount(text)

		require.ErrorContains(t, err, expected, text)
	}
}

func TestParseIntegerAcceptsGroupedDigits(t *testing.T) {
	for _, text := range []string{"20150", "20,150", "20 150", "20150.0", "20,150.00"} {
		actual, err := cell.ParseInteger(text)

		require.NoError(t, err, text)
		require.Equal(t, 20150, actual, text)
	}
}

func TestParseIntegerRefusesFractionsAndDotGroups(t *testing.T) {
	for _, text := range []string{"36.5", "15.000", "20,15", "$36", "36 months"} {
		_, err := cell.ParseInteger(text)

		require.Error(t, err, text)
	}
}

func TestParseDateReadsDayFirst(t *testing.T) {
	for _, text := range []string{
		"2027-01-09", "9/1/2027", "09/01/27", "9 Jan 2027", "9-Jan-27", "9.1.2027", "2027/01/09", "20270109", "9th JANUARY 2027",
		"Saturday, 9 January 2027", "Jan 9, 2027", "9/01/2027 0:00", "2027-01-09 17:30:00", "2027-01-09T00:00:00.000Z",
	} {
		actual, err := cell.ParseDate(text)

		require.NoError(t, err, text)
		require.Equal(t, "2027-01-09", actual.String(), text)
	}
}

func TestParseDateNamesCauseOfRefusal(t *testing.T) {
	for text, expected := range map[string]string{
		"1/14/2027": "day/month/year", "30/2/2027": "not a date", "46396": "not a date", "9 Jan": "not a date",
		"1900-01-01": "years 1970 to 2099", "9999-12-31": "years 1970 to 2099", "2027-01-08T13:00:00Z": "time zone", "2027-01-09 25:00": "time of day",
	} {
		_, err := cell.ParseDate(text)

		require.ErrorContains(t, err, expected, text)
	}
}

func TestParseTimestampUsesLocationOnlyWithoutOffset(t *testing.T) {
	sydney, err := clock.LoadLocation("Australia/Sydney")
	require.NoError(t, err)
	for text, expected := range map[string]string{
		"2027-01-09": "2027-01-08T13:00:00Z", "9/1/2027 5:30 pm": "2027-01-09T06:30:00Z", "2027-01-09T17:30:00": "2027-01-09T06:30:00Z",
		"2027-01-09T17:30:00+08:00": "2027-01-09T09:30:00Z", "2027-01-09 17:30:00.1234567+00": "2027-01-09T17:30:00.123456Z",
	} {
		actual, err := cell.ParseTimestamp(text, sydney)

		require.NoError(t, err, text)
		require.Equal(t, expected, actual.Instant.UTC().Format(time.RFC3339Nano), text)
	}
}

func TestParseTextYieldsOneNormalizedLine(t *testing.T) {
	actual, err := cell.ParseText("\u00A0Zoe\u0308 \n Nguyen\u200B")

	require.NoError(t, err)
	require.Equal(t, "Zoë Nguyen", actual)
}

func TestParseReferenceRefusesDamagedValues(t *testing.T) {
	for text, expected := range map[string]string{
		"L\x001": "control character", "\xFF": "UTF-8", "#N/A": "spreadsheet error", "1.23457E+11": "rounded", strings.Repeat("é", 101): "100 characters",
	} {
		_, err := cell.ParseReference(text)

		require.ErrorContains(t, err, expected, text)
	}
}

func TestParseBooleanIgnoresCase(t *testing.T) {
	for text, expected := range map[string]bool{"Yes": true, "TRUE": true, "1": true, "n": false, "False": false, "0": false} {
		actual, err := cell.ParseBoolean(text)

		require.NoError(t, err, text)
		require.Equal(t, expected, actual, text)
	}
}
