package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

func markRead(client *apitest.Client, ids *[]uuid.UUID) {
	client.Post("/notifications/read", api.NotificationSelection{Ids: ids}).RequireStatus(http.StatusNoContent)
}

func TestInboxPagesNewestFirstAndCountsAllUnread(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotifications("first", "second", "third")

	firstPage := apitest.Get[api.NotificationList](f.account.Client, "/notifications?limit=2")
	secondPage := apitest.Get[api.NotificationList](f.account.Client, "/notifications?limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, 3, firstPage.UnreadCount)
	require.Equal(t, "third", firstPage.Items[0].Title)
	require.Equal(t, "first", secondPage.Items[0].Title)
}

func TestMarkReadMarksListedNotifications(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotifications("first", "second")

	markRead(f.account.Client, &[]uuid.UUID{f.getInbox().Items[0].ID})

	inbox := f.getInbox()
	require.NotNil(t, inbox.Items[0].ReadAt)
	require.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkReadWithoutIDsMarksAll(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotifications("first", "second")

	markRead(f.account.Client, nil)

	require.Zero(t, f.getInbox().UnreadCount)
}

func TestMarkReadWithEmptyIDsMarksNothing(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotifications("first")

	markRead(f.account.Client, &[]uuid.UUID{})

	require.Equal(t, 1, f.getInbox().UnreadCount)
}

func TestAnotherDriverCannotSeeOrMarkNotifications(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotifications("first")
	otherClient := f.CreateAccount().Client

	markRead(otherClient, &[]uuid.UUID{f.getInbox().Items[0].ID})

	require.Empty(t, apitest.Get[api.NotificationList](otherClient, "/notifications").Items)
	require.Equal(t, 1, f.getInbox().UnreadCount)
}
