package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
	"novalane/server/internal/testsupport/apitest"
)

// fixture is a server with one signed-in driver.
type fixture struct {
	*apitest.Server
	account apitest.Account
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	server := apitest.NewServer(t, options...)
	return fixture{Server: server, account: server.CreateAccount()}
}

// buildNotification returns a notification whose title is its deduplication key.
func buildNotification(lease model.Lease, kind model.NotificationKind, key string) model.Notification {
	return model.Notification{
		DriverID: lease.DriverID, LeaseID: lease.ID, Kind: kind, DeduplicationKey: key,
		Title: key, Body: "Open the app for details.", TargetType: model.TargetLease, TargetID: lease.ID,
	}
}

// enqueueNotifications adds one notification of the kind claims per key.
func (f fixture) enqueueNotifications(keys ...string) {
	var notifications []model.Notification
	for _, key := range keys {
		notifications = append(notifications, buildNotification(f.account.Lease, model.KindClaims, key))
	}
	require.NoError(f.T, notification.Enqueue(f.DB, f.Clock.Now(), notifications...))
}

func (f fixture) updatePrefs(update map[string]bool) api.Prefs {
	return apitest.Decode[api.Prefs](f.account.Client.Put("/prefs", update), http.StatusOK)
}

func (f fixture) getInbox() api.NotificationList {
	return apitest.Get[api.NotificationList](f.account.Client, "/notifications")
}

func (f fixture) listInboxTitles() (titles []string) {
	for _, item := range f.getInbox().Items {
		titles = append(titles, item.Title)
	}
	return titles
}
