package civildate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
)

func TestAddMonthsClampsAtMonthEnd(t *testing.T) {
	start := civildate.MustParse("2027-01-31")

	require.Equal(t, "2027-02-28", start.AddMonths(1).String())
	require.Equal(t, "2027-03-31", start.AddMonths(2).String())
	require.Equal(t, "2026-11-30", start.AddMonths(-2).String())
}

func TestMonthsSinceCountsWholeMonths(t *testing.T) {
	start := civildate.MustParse("2027-01-31")

	require.Equal(t, 0, civildate.MustParse("2027-02-27").MonthsSince(start))
	require.Equal(t, 1, civildate.MustParse("2027-02-28").MonthsSince(start))
	require.Equal(t, -1, civildate.MustParse("2027-01-30").MonthsSince(start))
}

func TestFromInstantUsesLocation(t *testing.T) {
	sydney, err := time.LoadLocation("Australia/Sydney")
	require.NoError(t, err)
	instant := time.Date(2027, time.January, 10, 20, 40, 0, 0, time.UTC)

	require.Equal(t, "2027-01-11", civildate.FromInstant(instant, sydney).String())
}

func TestParseRejectsImpossibleDates(t *testing.T) {
	for _, text := range []string{"2027-02-29", "0000-01-01", "9/1/2027", ""} {
		_, err := civildate.Parse(text)
		require.Error(t, err, text)
	}
}
