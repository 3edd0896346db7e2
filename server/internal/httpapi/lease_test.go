package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func withLeaseStart(date string) func(*model.Lease) {
	return func(lease *model.Lease) { lease.StartDate = civildate.MustParse(date) }
}

func withLeaseClosure(date string) func(*model.Lease) {
	return func(lease *model.Lease) { lease.ClosedOn = new(civildate.MustParse(date)) }
}

func TestGetLeaseReturnsTermFigures(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	lease := apitest.Get[api.Lease](account.Client, "/lease")

	require.Equal(t, 22, lease.MonthsRemaining)
	require.Equal(t, 39, lease.TermProgressPercent)
	require.Equal(t, "2028-11-10", lease.EndDate.String())
	require.Equal(t, "612.40", lease.NextDeductionAmount.String())
}

func TestTodayFollowsTimeZoneHeader(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()
	account.Client.Header.Set("Time-Zone", "America/Los_Angeles")

	require.Equal(t, 13, apitest.Get[api.Lease](account.Client, "/lease").MonthsElapsed)
}

func TestTodayUsesProviderZoneForUnknownTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	server.SetTime("2027-01-10T07:40:00+11:00")
	account.Client.Header.Set("Time-Zone", "Mars/Olympus")

	require.Equal(t, 14, apitest.Get[api.Lease](account.Client, "/lease").MonthsElapsed)
}

func TestDefaultLeaseIsOpenLeaseThatStartedLast(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	latest := server.CreateLease(account.Driver, withLeaseStart("2026-06-01"))
	server.CreateLease(account.Driver, withLeaseStart("2026-09-01"), withLeaseClosure("2026-12-01"))
	server.CreateLease(account.Driver, withLeaseStart("2027-03-01"))

	require.Equal(t, latest.ID, apitest.Get[api.Lease](account.Client, "/lease").ID)
	require.Equal(t, latest.ID, apitest.Get[api.LeaseList](account.Client, "/leases").Items[0].ID)
}

func TestDefaultLeaseIsLastClosedWhenNoneIsOpen(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount(withLeaseClosure("2026-12-20"))
	server.CreateLease(account.Driver, withLeaseStart("2026-06-01"), withLeaseClosure("2026-12-01"))

	lease := apitest.Get[api.Lease](account.Client, "/lease")

	require.Equal(t, account.Lease.ID, lease.ID)
	require.True(t, lease.IsClosed)
}

func TestGetEndOfTermReturnsAmountToSetAside(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	require.Equal(t, "439.50", apitest.Get[api.EndOfTerm](account.Client, "/lease/end-of-term").SetAsidePerPay.String())
}

func TestHealthReportsReachableDatabase(t *testing.T) {
	apitest.NewServer(t).NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
}
