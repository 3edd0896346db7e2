package faults

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReminderAndAlertOfInterruptedJobAreSentOnceByNextRun(t *testing.T) {
	f := newFixture(t)
	owner := f.addAccount()
	require.NoError(t, f.DB.Model(&owner.Lease).Update("registration_due", "2027-02-01").Error)
	f.CreateCategory(owner.Lease, "Tyres", "600", "700")
	f.pauseInserts("notifications", pauseDuringCommit)
	firstResult := make(chan error, 1)
	go func() { firstResult <- f.Application.Jobs.RunAll(t.Context()) }()
	f.waitForPausedTransactions(1)

	f.cutConnections()
	require.Error(t, <-firstResult)
	f.resumeInserts()

	f.Stop()
	f.Server = f.StartSecondInstance()
	require.NoError(t, f.Application.Jobs.RunAll(t.Context()))
	f.requireEveryNotificationPushed(owner, 2)
}
