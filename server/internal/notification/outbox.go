package notification

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/model"
	"novalane/server/internal/push"
)

const (
	// reservationTimeout exceeds push.SendTimeout, so another instance takes a delivery over only after a crash.
	reservationTimeout = time.Minute
	// These lengths keep a payload under the 4,096 bytes that both platforms allow, even with every character escaped.
	maxTitleLength = 100
	maxBodyLength  = 400
)

// delivery is one notification on its way to one device.
type delivery struct {
	model.Notification
	DeviceToken  string
	AttemptCount int
	// IsDeviceRegistered is false once the driver has signed out on the device.
	IsDeviceRegistered bool
}

const reserveSQL = `
	WITH due AS (
		SELECT device_token, notification_id FROM push_deliveries
		WHERE platform = @platform AND next_attempt_at <= @now
		ORDER BY next_attempt_at, notification_id LIMIT @limit
		FOR UPDATE SKIP LOCKED
	)
	UPDATE push_deliveries d SET attempt_count = attempt_count + 1, next_attempt_at = @reserved_until
	FROM due JOIN notifications n ON n.id = due.notification_id
	WHERE d.device_token = due.device_token AND d.notification_id = due.notification_id
	RETURNING n.*, d.device_token, d.attempt_count,
		EXISTS (SELECT FROM device_tokens t WHERE t.token = d.device_token AND t.driver_id = n.driver_id) AS is_device_registered`

// reserveDeliveries returns at most limit due deliveries, keyed by device token and oldest first.
// It commits the reservation at once, so that no lock or connection is held while sending.
func (d *Dispatcher) reserveDeliveries(ctx context.Context, platform string, limit int) (map[string][]delivery, error) {
	now := d.clock.Now()
	var deliveries []delivery
	err := d.db.WithContext(ctx).Raw(reserveSQL, map[string]any{
		"platform": platform, "now": now, "limit": limit, "reserved_until": now.Add(reservationTimeout),
	}).Scan(&deliveries).Error
	if err != nil {
		return nil, fmt.Errorf("reserve %s deliveries: %w", platform, err)
	}
	slices.SortFunc(deliveries, func(a, b delivery) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	deliveriesByDevice := map[string][]delivery{}
	for _, item := range deliveries {
		deliveriesByDevice[item.DeviceToken] = append(deliveriesByDevice[item.DeviceToken], item)
	}
	return deliveriesByDevice, nil
}

func (d *Dispatcher) deleteDelivery(ctx context.Context, item delivery) error {
	return d.db.WithContext(ctx).
		Exec("DELETE FROM push_deliveries WHERE device_token = ? AND notification_id = ?", item.DeviceToken, item.ID).Error
}

func (d *Dispatcher) postponeDelivery(ctx context.Context, item delivery, delay time.Duration) error {
	return d.db.WithContext(ctx).Exec("UPDATE push_deliveries SET next_attempt_at = ? WHERE device_token = ? AND notification_id = ?",
		d.clock.Now().Add(delay), item.DeviceToken, item.ID).Error
}

func (d *Dispatcher) deleteDeviceToken(ctx context.Context, driverID uuid.UUID, token string) error {
	return d.db.WithContext(ctx).Delete(&model.DeviceToken{}, "driver_id = ? AND token = ?", driverID, token).Error
}

func (item delivery) buildMessage() push.Message {
	return push.Message{
		DeviceToken: item.DeviceToken,
		ID:          item.ID.String(),
		Title:       truncateText(item.Title, maxTitleLength),
		Body:        truncateText(item.Body, maxBodyLength),
		Data: map[string]string{
			"notification_id": item.ID.String(),
			"kind":            string(item.Kind),
			"lease_id":        item.LeaseID.String(),
			"target_type":     string(item.TargetType),
			"target_id":       item.TargetID.String(),
		},
	}
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}
