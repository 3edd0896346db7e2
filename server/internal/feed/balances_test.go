package feed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
)

func TestAsOfIsEndOfDayButNeverAfterImport(t *testing.T) {
	f := newFixture(t)
	for asOf, expected := range map[string]string{
		"9/1/2027":                  "2027-01-09T23:59:59.999999+11:00",
		"2027-01-10":                "2027-01-10T12:00:00+11:00",
		"2027-01-09T09:00:00+08:00": "2027-01-09T12:00:00+11:00",
		"2027-01-10T18:00:00+11:00": "2027-01-10T12:00:00+11:00",
	} {
		require.NoError(t, f.DB.Exec("DELETE FROM balances").Error)

		f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,"+asOf)

		require.WithinDuration(t, testsupport.MustParseTime(expected), takeRow[model.Balance](f).AsOf, 0, asOf)
	}
}

func TestMonthFirstAsOfIsRefusedWhenItReadsAsFuture(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportBalances, balanceHeader, "L-1,1000,1/9/2027")

	require.Equal(t, []string{`2 as_of: "1/9/2027" is 1 September 2027, which is in the future; write the day before the month`}, actual)
}

func TestOlderBalanceIsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,(120.50),2027-01-09")

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportBalances, balanceHeader, "L-1,500,2027-01-08"))
	require.Equal(t, "-120.50", f.getAvailable())
}

func TestBalanceForSameDateIsCorrected(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,2027-01-09")

	require.Equal(t, counts{updated: 1}, f.mustImport(model.ImportBalances, balanceHeader, "L-1,1100,2027-01-09"))
	require.Equal(t, "1100.00", f.getAvailable())
}

func TestRepeatedBalanceKeepsClaimPaidInBetween(t *testing.T) {
	f := newFixture(t)
	approved := f.createApprovedClaim(f.CreateCategory(f.Lease, "Fuel", "2600", "0"))
	f.SetTime("2027-01-10T09:00:00+11:00")
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,2027-01-10")
	f.SetTime("2027-01-10T11:00:00+11:00")
	f.reimburse(approved, nil)
	f.SetTime("2027-01-10T14:00:00+11:00")

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,2027-01-10"))
	require.Equal(t, "917.60", f.getAvailable())
}

func TestClaimPaidBeforeSnapshotIsNotSubtractedAgain(t *testing.T) {
	f := newFixture(t)
	approved := f.createApprovedClaim(f.CreateCategory(f.Lease, "Fuel", "2600", "0"))
	f.SetTime("2027-03-04T02:00:00+11:00")
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,917.60,2027-03-03")
	f.SetTime("2027-03-05T10:00:00+11:00")

	f.reimburse(approved, new(civildate.MustParse("2027-03-03")))

	require.Equal(t, "917.60", f.getAvailable())
}
