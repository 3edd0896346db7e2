package jobs

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/budget"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

// firstNotificationHour is the local hour from which scheduled notifications go out.
const firstNotificationHour = 9

// notifyDrivers enqueues the reminders and budget alerts that are due.
func (r *Runner) notifyDrivers(ctx context.Context) error {
	db, now := r.DB.WithContext(ctx), r.Clock.Now()
	var providers []model.Provider
	if err := db.Find(&providers).Error; err != nil {
		return fmt.Errorf("read providers: %w", err)
	}
	var failures []error
	for _, provider := range providers {
		if now.In(provider.Location()).Hour() < firstNotificationHour {
			continue
		}
		if err := notifyProviderDrivers(db, provider, now); err != nil {
			failures = append(failures, fmt.Errorf("notify drivers of provider %s: %w", provider.ID, err))
		}
	}
	return errors.Join(failures...)
}

// notifyProviderDrivers commits per batch of leases, so that locks are short and memory is bounded.
func notifyProviderDrivers(db *gorm.DB, provider model.Provider, now time.Time) error {
	for lastLeaseRef := ""; ; {
		var leases []model.Lease
		err := db.Where("provider_id = ? AND lease_ref > ?", provider.ID, lastLeaseRef).
			Order("lease_ref").Limit(database.BatchSize).Find(&leases).Error
		if err != nil || len(leases) == 0 {
			return err
		}
		err = database.RunWithDeadlockRetry(db, func(tx *gorm.DB) error { return notifyBatch(tx, provider, now, leases) })
		if err != nil {
			return err
		}
		lastLeaseRef = leases[len(leases)-1].LeaseRef
	}
}

func notifyBatch(tx *gorm.DB, provider model.Provider, now time.Time, leases []model.Lease) error {
	today := provider.DateOf(now)
	openLeases := slices.DeleteFunc(slices.Clone(leases), func(lease model.Lease) bool { return lease.IsClosed(today) })
	reminders, err := listOdometerReminders(tx, provider, openLeases, today)
	if err != nil {
		return err
	}
	var leaseIDs []uuid.UUID
	for _, lease := range openLeases {
		leaseIDs = append(leaseIDs, lease.ID)
		reminders = append(reminders, listDueReminders(lease, today)...)
	}
	if err := notification.Enqueue(tx, now, reminders...); err != nil {
		return err
	}
	return budget.EvaluateAlerts(tx, provider, now, leaseIDs)
}
