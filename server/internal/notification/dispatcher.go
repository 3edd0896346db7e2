package notification

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/model"
	"novalane/server/internal/push"
)

const (
	maxConcurrentSends = 32
	// pollInterval finds the retries that have become due. New deliveries arrive through Wake.
	pollInterval  = time.Second
	minRetryDelay = 10 * time.Second
	maxRetryDelay = time.Hour
	// maxAttempts spans about a day of retries.
	maxAttempts = 32
)

// Dispatcher drains the outbox. Any number of instances may run one.
type Dispatcher struct {
	db     *gorm.DB
	clock  clock.Clock
	logger *slog.Logger
	queues []platformQueue
}

// platformQueue has its own loop and concurrency limit, so that one service's outage does not delay the other.
type platformQueue struct {
	platform string
	sender   push.Sender
	wakeUps  chan struct{}
}

// NewDispatcher takes senders keyed by platform. The deliveries of a platform with no sender are discarded.
func NewDispatcher(db *gorm.DB, serverClock clock.Clock, logger *slog.Logger, senders map[string]push.Sender) *Dispatcher {
	dispatcher := &Dispatcher{db: db, clock: serverClock, logger: logger}
	for _, platform := range []string{model.PlatformIOS, model.PlatformAndroid} {
		dispatcher.queues = append(dispatcher.queues, platformQueue{platform, senders[platform], make(chan struct{}, 1)})
	}
	return dispatcher
}

// Wake makes Run read the outbox now. It never blocks.
func (d *Dispatcher) Wake() {
	for _, queue := range d.queues {
		queue.wake()
	}
}

func (q platformQueue) wake() {
	select {
	case q.wakeUps <- struct{}{}:
	default:
	}
}

// Run sends deliveries until ctx is done, and then waits for the sends in progress.
func (d *Dispatcher) Run(ctx context.Context) {
	var group sync.WaitGroup
	for _, queue := range d.queues {
		group.Go(func() { d.runQueue(ctx, queue) })
	}
	group.Wait()
}

func (d *Dispatcher) runQueue(ctx context.Context, queue platformQueue) {
	// A send that shutdown interrupted would be repeated, so work that has begun ignores cancellation.
	workContext := context.WithoutCancel(ctx)
	usedSlots := make(chan struct{}, maxConcurrentSends)
	var sends sync.WaitGroup
	defer sends.Wait()
	for ctx.Err() == nil {
		deliveries, err := d.reserveDeliveries(workContext, queue.platform, cap(usedSlots)-len(usedSlots))
		if err != nil {
			d.logger.Error("read outbox", "error", err)
		}
		for _, item := range deliveries {
			usedSlots <- struct{}{}
			sends.Go(func() {
				if err := d.deliver(workContext, queue, item); err != nil {
					d.logger.Error("update outbox", "notification_id", item.ID, "error", err)
				}
				<-usedSlots
				queue.wake()
			})
		}
		select {
		case <-ctx.Done():
		case <-queue.wakeUps:
		case <-time.After(pollInterval):
		}
	}
}

// deliver makes one attempt and records its outcome.
func (d *Dispatcher) deliver(ctx context.Context, queue platformQueue, item delivery) error {
	if queue.sender == nil || !item.IsDeviceRegistered {
		return d.deleteDelivery(ctx, item)
	}
	sendContext, cancel := context.WithTimeout(ctx, push.SendTimeout)
	defer cancel()
	err := queue.sender.Send(sendContext, item.buildMessage())
	logger := d.logger.With("platform", queue.platform, "notification_id", item.ID, "attempt_count", item.AttemptCount, "error", err)
	switch {
	case err == nil:
		return d.deleteDelivery(ctx, item)
	case errors.Is(err, push.ErrUnregistered):
		return errors.Join(d.deleteDeviceToken(ctx, item.DriverID, item.DeviceToken), d.deleteDelivery(ctx, item))
	case errors.Is(err, push.ErrRejected) || item.AttemptCount >= maxAttempts:
		logger.Error("push discarded")
		return d.deleteDelivery(ctx, item)
	default:
		logger.Warn("push will be retried")
		return d.postponeDelivery(ctx, item, calculateRetryDelay(item.AttemptCount, err))
	}
}

// calculateRetryDelay doubles with each attempt, and is at least the delay that sendError asks for.
func calculateRetryDelay(attemptCount int, sendError error) time.Duration {
	delay := minRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	if throttled, ok := errors.AsType[*push.ThrottledError](sendError); ok {
		return max(delay, throttled.Delay)
	}
	return delay
}
