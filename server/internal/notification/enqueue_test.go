package notification_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

func TestEnqueueDropsRepeatedKey(t *testing.T) {
	f := newFixture(t)

	f.enqueueNotifications("approved", "approved")
	f.enqueueNotifications("approved", "reimbursed")

	require.Equal(t, []string{"reimbursed", "approved"}, f.listInboxTitles())
}

func TestPreferenceStopsOnlyItsKind(t *testing.T) {
	kinds := []model.NotificationKind{model.KindClaims, model.KindBudget, model.KindService, model.KindRegistration, model.KindLease}
	f := newFixture(t)
	for _, disabledKind := range kinds {
		f.account = f.CreateAccount()
		f.updatePrefs(map[string]bool{string(disabledKind): false})

		for _, kind := range kinds {
			require.NoError(t, notification.Enqueue(f.DB, f.Clock.Now(), buildNotification(f.account.Lease, kind, model.NewID().String())))
		}

		items := f.getInbox().Items
		require.Len(t, items, 4)
		for _, item := range items {
			require.NotEqual(t, disabledKind, item.Kind)
		}
	}
}

func TestTurningPreferenceOnSendsNothingOld(t *testing.T) {
	f := newFixture(t)
	f.updatePrefs(map[string]bool{"claims": false})
	f.enqueueNotifications("old")

	f.updatePrefs(map[string]bool{"claims": true})
	f.enqueueNotifications("old", "new")

	require.Equal(t, []string{"new"}, f.listInboxTitles())
}

func TestEnqueueRollsBackWithItsTransaction(t *testing.T) {
	f := newFixture(t)
	tx := f.DB.Begin()
	require.NoError(t, notification.Enqueue(tx, f.Clock.Now(), buildNotification(f.account.Lease, model.KindClaims, "approved")))

	require.NoError(t, tx.Rollback().Error)

	require.Empty(t, f.listInboxTitles())
}

func TestEnqueueExceedsStatementParameterLimit(t *testing.T) {
	f := newFixture(t)
	keys := make([]string, 10_000)
	for index := range keys {
		keys[index] = fmt.Sprint("reminder-", index)
	}

	f.enqueueNotifications(keys...)

	require.Equal(t, 10_000, f.getInbox().UnreadCount)
}
