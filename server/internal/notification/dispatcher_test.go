package notification_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/dev/fake"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

func TestPushCarriesTextAndTarget(t *testing.T) {
	f := newFixture(t)
	f.addPhone("phone", "android")

	f.enqueueNotifications("Claim approved")

	leaseID := f.account.Lease.ID.String()
	expected := fake.Push{Token: "phone", Platform: "android", Title: "Claim approved", Body: "Open the app for details.", Data: map[string]string{
		"notification_id": f.getInbox().Items[0].ID.String(), "kind": "claims", "lease_id": leaseID, "target_type": "lease", "target_id": leaseID,
	}}
	require.Equal(t, []fake.Push{expected}, f.ListPushes("phone"))
}

func TestPushesThatAreDueTogetherArriveInOrder(t *testing.T) {
	f := newFixture(t)
	f.addPhone("first", "ios")
	f.addPhone("second", "android")

	f.enqueueNotifications("c", "a", "d", "b")

	require.Equal(t, []string{"c", "a", "d", "b"}, f.listPushTitles("first"))
	require.Equal(t, []string{"c", "a", "d", "b"}, f.listPushTitles("second"))
}

func TestPreferenceThatIsOffStopsPush(t *testing.T) {
	f := newFixture(t)
	f.addPhone("phone", "ios")
	f.updatePrefs(map[string]bool{"claims": false})

	f.enqueueNotifications("rejected")

	require.Empty(t, f.ListPushes("phone"))
}

func TestLongBodyIsTruncatedInPush(t *testing.T) {
	f := newFixture(t)
	f.addPhone("phone", "ios")
	item := buildNotification(f.account.Lease, model.KindClaims, "rejected")
	item.Body = strings.Repeat("é", 1000)

	require.NoError(t, notification.Enqueue(f.DB, f.Clock.Now(), item))

	require.Equal(t, strings.Repeat("é", 399)+"…", f.ListPushes("phone")[0].Body)
}

func TestTwoInstancesSendEachPushOnce(t *testing.T) {
	f := newFixture(t)
	second := f.StartSecondInstance()
	const phoneCount = 100
	for index := range phoneCount {
		f.addPhone(fmt.Sprint(index), "ios")
	}

	f.enqueueNotifications("a", "b", "c")

	for index := range phoneCount {
		token := fmt.Sprint(index)
		actual := append(f.listPushTitles(token), fixture{Server: second}.listPushTitles(token)...)
		require.ElementsMatch(t, []string{"a", "b", "c"}, actual)
	}
}

func TestPushEnqueuedWhileStoppedIsSentAfterRestart(t *testing.T) {
	f := newFixture(t)
	f.addPhone("phone", "ios")
	f.Stop()

	f.enqueueNotifications("approved")

	require.Len(t, f.StartSecondInstance().ListPushes("phone"), 1)
}

func TestPlatformWithoutSenderKeepsInboxAndEmptiesOutbox(t *testing.T) {
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) { delete(adapters.PushSenders, "ios") })
	f.addPhone("phone", "ios")

	f.enqueueNotifications("approved")

	require.Empty(t, f.ListPushes("phone"))
	require.Equal(t, []string{"approved"}, f.listInboxTitles())
}
