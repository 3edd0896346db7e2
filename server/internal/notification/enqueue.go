package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

// enqueueSQL inserts in key order, so that two transactions with overlapping keys cannot deadlock.
const enqueueSQL = `
	WITH candidates AS (
		SELECT n.*, COALESCE(CASE n.kind
			WHEN 'claims' THEN p.claims WHEN 'budget' THEN p.budget WHEN 'service' THEN p.service
			WHEN 'registration' THEN p.registration WHEN 'lease' THEN p.lease END, true) AS is_enabled
		FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[], ?::text[], ?::uuid[])
			AS n (id, driver_id, lease_id, kind, deduplication_key, title, body, target_type, target_id)
		LEFT JOIN notification_prefs p USING (driver_id)
	), suppressed AS (
		INSERT INTO suppressed_notifications (deduplication_key)
		SELECT deduplication_key FROM candidates WHERE NOT is_enabled ORDER BY deduplication_key
		ON CONFLICT DO NOTHING
	), inserted AS (
		INSERT INTO notifications (id, driver_id, lease_id, kind, deduplication_key, title, body, target_type, target_id, created_at)
		SELECT id, driver_id, lease_id, kind, deduplication_key, title, body, target_type, target_id, ? FROM candidates c
		WHERE is_enabled AND NOT EXISTS (SELECT FROM suppressed_notifications s WHERE s.deduplication_key = c.deduplication_key)
		ORDER BY deduplication_key
		ON CONFLICT (deduplication_key) DO NOTHING
		RETURNING id, driver_id
	), deliveries AS (
		INSERT INTO push_deliveries (device_token, notification_id, platform, attempt_count, next_attempt_at)
		SELECT t.token, i.id, t.platform, 0, '-infinity' FROM inserted i JOIN device_tokens t USING (driver_id)
	)
	SELECT DISTINCT driver_id FROM inserted`

// Enqueue adds notifications to their drivers' inboxes, and to the outbox once per device, in tx, the transaction
// that makes the change. It assigns IDs, and drops a notification whose preference is off or whose key has been seen.
func Enqueue(tx *gorm.DB, now time.Time, notifications ...model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	var ids, driverIDs, leaseIDs, targetIDs []uuid.UUID
	var kinds, keys, titles, bodies, targetTypes []string
	for _, notification := range notifications {
		ids = append(ids, model.NewID())
		driverIDs = append(driverIDs, notification.DriverID)
		leaseIDs = append(leaseIDs, notification.LeaseID)
		kinds = append(kinds, string(notification.Kind))
		keys = append(keys, notification.DeduplicationKey)
		titles = append(titles, notification.Title)
		bodies = append(bodies, notification.Body)
		targetTypes = append(targetTypes, string(notification.TargetType))
		targetIDs = append(targetIDs, notification.TargetID)
	}
	var notifiedDriverIDs []uuid.UUID
	err := tx.Raw(enqueueSQL,
		database.Array(ids), database.Array(driverIDs), database.Array(leaseIDs), database.Array(kinds), database.Array(keys),
		database.Array(titles), database.Array(bodies), database.Array(targetTypes), database.Array(targetIDs), now,
	).Scan(&notifiedDriverIDs).Error
	if err != nil {
		return fmt.Errorf("enqueue %d notifications: %w", len(notifications), err)
	}
	return live.PublishToAll(tx, notifiedDriverIDs, live.TopicNotifications)
}
