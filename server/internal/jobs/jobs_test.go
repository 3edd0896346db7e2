package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

type fixture struct {
	*apitest.Server
	lease model.Lease
}

func newFixture(t *testing.T, overrides ...func(*model.Lease)) fixture {
	server := apitest.NewServer(t)
	return fixture{Server: server, lease: server.CreateAccount(overrides...).Lease}
}

// runAtNineOn runs the jobs at 9:00 in Sydney's standard time, which is 10:00 in summer, on each date.
func (f fixture) runAtNineOn(dates ...string) {
	for _, date := range dates {
		f.SetTime(date + "T09:00:00+10:00")
		require.NoError(f.T, f.Application.Jobs.RunAll(f.T.Context()))
	}
}

// listSent returns the date and kind of each notification.
func (f fixture) listSent() []string {
	sent := []string{}
	for _, notification := range f.ListNotifications() {
		sent = append(sent, notification.CreatedAt.In(time.FixedZone("AEST", 10*60*60)).Format(time.DateOnly)+" "+string(notification.Kind))
	}
	return sent
}

func withRegistrationDue(date string) func(*model.Lease) {
	return func(lease *model.Lease) { lease.RegistrationDue = new(civildate.MustParse(date)) }
}

func TestMissedReminderIsSentOnceOnTheNextRun(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-10"))

	f.runAtNineOn("2027-01-10", "2027-01-12", "2027-01-12", "2027-02-02", "2027-02-03", "2027-02-04", "2027-02-11")

	require.Equal(t, []string{"2027-01-12 registration", "2027-02-03 registration"}, f.listSent())
}

func TestDueDateLoadedFiveDaysAheadSendsOneReminder(t *testing.T) {
	f := newFixture(t, func(lease *model.Lease) { lease.NextServiceDue = new(civildate.MustParse("2027-01-15")) })

	f.runAtNineOn("2027-01-10", "2027-01-11")

	require.Equal(t, []string{"2027-01-10 service"}, f.listSent())
}

func TestChangedDueDateRestartsReminders(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-01"))
	f.runAtNineOn("2027-01-10")
	require.NoError(t, f.DB.Model(&f.lease).Update("registration_due", "2027-02-05").Error)

	f.runAtNineOn("2027-01-11")

	require.Equal(t, []string{"2027-01-10 registration", "2027-01-11 registration"}, f.listSent())
}

func TestNothingIsSentBeforeNineInProviderZone(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-01"))
	f.SetTime("2027-01-11T08:59:00+11:00")

	require.NoError(t, f.Application.Jobs.RunAll(t.Context()))

	require.Empty(t, f.listSent())
}

func TestClosedLeaseGetsNoReminderOrAlert(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-01"), func(lease *model.Lease) { lease.ClosedOn = new(civildate.MustParse("2027-01-09")) })
	f.CreateCategory(f.lease, "Fuel", "3000", "2700")

	f.runAtNineOn("2027-01-10")

	require.Empty(t, f.listSent())
}

func TestOdometerReminderIsSentOnceFromThirtyFirstOfMarch(t *testing.T) {
	f := newFixture(t)

	f.runAtNineOn("2027-03-30", "2027-03-31", "2027-04-01")

	require.Equal(t, []string{"2027-03-31 lease"}, f.listSent())
}

func TestOdometerReminderNeedsKilometresFeature(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE providers SET features = '{claims}'").Error)

	f.runAtNineOn("2027-03-31")

	require.Empty(t, f.listSent())
}

func TestEndOfLeaseRemindersGoOutAtThreeOffsets(t *testing.T) {
	f := newFixture(t)

	f.runAtNineOn("2028-05-13", "2028-05-14", "2028-08-11", "2028-08-12", "2028-10-10", "2028-10-11", "2028-11-09")

	require.Equal(t, []string{"2028-05-14 lease", "2028-08-12 lease", "2028-10-11 lease"}, f.listSent())
}

func TestBudgetAlertRepeatsOnlyAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.CreateCategory(f.lease, "Fuel", "3000", "2700")

	f.runAtNineOn("2027-01-10", "2027-02-08", "2027-02-09")

	require.Equal(t, []string{"2027-01-10 budget", "2027-02-09 budget"}, f.listSent())
}

func TestConcurrentRunsSendEachNotificationOnce(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-01"))
	f.CreateCategory(f.lease, "Fuel", "3000", "2700")

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return f.Application.Jobs.RunAll(t.Context()) })
	}

	require.NoError(t, group.Wait())
	require.ElementsMatch(t, []string{"2027-01-10 registration", "2027-01-10 budget"}, f.listSent())
}

func TestRunStartsJobsWithoutWaitingForSchedule(t *testing.T) {
	f := newFixture(t, withRegistrationDue("2027-02-01"))
	ctx, cancel := context.WithCancel(t.Context())
	var group errgroup.Group

	group.Go(func() error { f.Application.Jobs.Run(ctx); return nil })

	require.Eventually(t, func() bool { return f.CountRows("notifications") == 1 }, 30*time.Second, 20*time.Millisecond)
	cancel()
	require.NoError(t, group.Wait())
}
