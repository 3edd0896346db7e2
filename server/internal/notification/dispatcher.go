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
		deliveriesByDevice, err := d.reserveDeliveries(workContext, queue.platform, cap(usedSlots)-len(usedSlots))
		if err != nil {
			d.logger.Error("read outbox", "error", err)
		}
		for _, deliveries := range deliveriesByDevice {
			usedSlots <- struct{}{}
			sends.Go(func() {
				d.deliverToDevice(workContext, queue, deliveries)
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

// deliverToDevice sends in order under one deadline, so that it ends before the reservation does.
func (d *Dispatcher) deliverToDevice(ctx context.Context, queue platformQueue, deliveries []delivery) {
	sendContext, cancel := context.WithTimeout(ctx, push.SendTimeout)
	defer cancel()
	for _, item := range deliveries {
		var sendError error
		if queue.sender != nil && item.IsDeviceRegistered {
			sendError = queue.sender.Send(sendContext, item.buildMessage())
		}
		if err := d.recordOutcome(ctx, queue.platform, item, sendError); err != nil {
			d.logger.Error("update outbox", "notification_id", item.ID, "error", err)
		}
	}
}

func (d *Dispatcher) recordOutcome(ctx context.Context, platform string, item delivery, err error) error {
	logger := d.logger.With("platform", platform, "notification_id", item.ID, "attempt_count", item.AttemptCount, "error", err)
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
