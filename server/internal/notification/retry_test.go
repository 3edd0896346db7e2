package notification_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/push"
)

const (
	waitTimeout  = 30 * time.Second
	waitInterval = 10 * time.Millisecond
)

var errUnavailable = errors.New("status 503")

// scriptedSender fails for the device "faulty" as long as fail returns an error, and otherwise calls next.
type scriptedSender struct {
	next push.Sender
	fail func() error
}

func (s scriptedSender) Send(ctx context.Context, message push.Message) error {
	if message.DeviceToken == "faulty" {
		if err := s.fail(); err != nil {
			return err
		}
	}
	return s.next.Send(ctx, message)
}

// newFaultyFixture has an iPhone with the token "faulty", whose sends return failures in turn and then succeed.
func newFaultyFixture(t *testing.T, failures ...error) fixture {
	remaining := make(chan error, len(failures))
	for _, failure := range failures {
		remaining <- failure
	}
	close(remaining)
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) {
		adapters.PushSenders["ios"] = scriptedSender{adapters.PushSenders["ios"], func() error { return <-remaining }}
	})
	f.addPhone("faulty", "ios")
	return f
}

// waitForRetry returns once a delivery is due exactly expectedDelay from now.
func (f fixture) waitForRetry(expectedDelay time.Duration) {
	f.T.Helper()
	require.Eventually(f.T, func() bool {
		return f.DB.Exec("SELECT FROM push_deliveries WHERE next_attempt_at = ?", f.Clock.Now().Add(expectedDelay)).RowsAffected > 0
	}, waitTimeout, waitInterval)
}

func TestRetryBacksOffAndDoesNotRepeatToOtherPhone(t *testing.T) {
	f := newFaultyFixture(t, errUnavailable, errUnavailable)
	f.addPhone("healthy", "ios")

	f.enqueueNotifications("approved")
	require.Eventually(t, func() bool { return f.CountRows("push_deliveries") == 1 }, waitTimeout, waitInterval)
	for _, expectedDelay := range []time.Duration{10 * time.Second, 20 * time.Second} {
		f.waitForRetry(expectedDelay)
		f.Clock.Advance(expectedDelay)
	}

	require.Len(t, f.ListPushes("faulty"), 1)
	require.Len(t, f.ListPushes("healthy"), 1)
}

func TestRetryWaitsAsLongAsServiceAsks(t *testing.T) {
	f := newFaultyFixture(t, &push.ThrottledError{Delay: 5 * time.Minute})

	f.enqueueNotifications("approved")

	f.waitForRetry(5 * time.Minute)
}

func TestRetryIsDroppedOnceAnotherDriverHoldsPhone(t *testing.T) {
	f := newFaultyFixture(t, errUnavailable)
	f.enqueueNotifications("approved")
	f.waitForRetry(10 * time.Second)

	registerDevice(f.CreateAccount().Client, "faulty", "ios")
	f.Clock.Advance(10 * time.Second)

	require.Empty(t, f.ListPushes("faulty"))
}

func TestDeliveryIsDiscardedAfterLastAttempt(t *testing.T) {
	f := newFaultyFixture(t, errUnavailable, errUnavailable)
	f.enqueueNotifications("approved")
	f.waitForRetry(10 * time.Second)

	require.NoError(t, f.DB.Exec("UPDATE push_deliveries SET attempt_count = 31").Error)
	f.Clock.Advance(10 * time.Second)

	require.Empty(t, f.ListPushes("faulty"))
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	f := newFaultyFixture(t, push.ErrUnregistered)

	f.enqueueNotifications("approved")

	require.Empty(t, f.ListPushes("faulty"))
	require.Zero(t, f.CountRows("device_tokens"))
}

func TestRejectedMessageIsDiscardedAndTokenKept(t *testing.T) {
	f := newFaultyFixture(t, fmt.Errorf("%w: BadDeviceToken", push.ErrRejected))

	f.enqueueNotifications("approved", "reimbursed")

	require.Equal(t, []string{"reimbursed"}, f.listPushTitles("faulty"))
}

func TestHungSendDelaysNoOtherPhone(t *testing.T) {
	release := make(chan error)
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) {
		adapters.PushSenders["ios"] = scriptedSender{adapters.PushSenders["ios"], func() error { return <-release }}
	})
	defer close(release)
	f.addPhone("faulty", "ios")
	f.addPhone("iphone", "ios")
	f.addPhone("android", "android")

	f.enqueueNotifications("approved", "reimbursed")

	require.Eventually(t, func() bool {
		return len(f.Pushes.ListPushes("iphone")) == 2 && len(f.Pushes.ListPushes("android")) == 2
	}, waitTimeout, waitInterval)
}
