package fake

import (
	"context"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"novalane/server/internal/model"
	"novalane/server/internal/push"
)

const (
	outboxPollInterval = 20 * time.Millisecond
	outboxTimeout      = 30 * time.Second
)

// Push is a recorded push notification.
type Push struct {
	Token    string            `json:"token"`
	Platform string            `json:"platform"`
	Title    string            `json:"title"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
}

// PushService records push notifications instead of sending them.
type PushService struct {
	mutex sync.Mutex
	sent  []Push
}

// CreateSenders returns a sender for each platform.
func (s *PushService) CreateSenders() map[string]push.Sender {
	return map[string]push.Sender{
		model.PlatformIOS:     pushSender{s, model.PlatformIOS},
		model.PlatformAndroid: pushSender{s, model.PlatformAndroid},
	}
}

// ListPushes returns the notifications sent to deviceToken, oldest first.
func (s *PushService) ListPushes(deviceToken string) []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	matches := []Push{}
	for _, recorded := range s.sent {
		if recorded.Token == deviceToken {
			matches = append(matches, recorded)
		}
	}
	return matches
}

type pushSender struct {
	service  *PushService
	platform string
}

func (s pushSender) Send(_ context.Context, message push.Message) error {
	s.service.mutex.Lock()
	defer s.service.mutex.Unlock()
	recorded := Push{Token: message.DeviceToken, Platform: s.platform, Title: message.Title, Body: message.Body, Data: message.Data}
	s.service.sent = append(s.service.sent, recorded)
	return nil
}

// WaitForEmptyOutbox returns once a running dispatcher has settled every delivery.
func WaitForEmptyOutbox(ctx context.Context, db *gorm.DB) error {
	ctx, cancel := context.WithTimeout(ctx, outboxTimeout)
	defer cancel()
	for {
		var deliveryCount int64
		if err := db.WithContext(ctx).Table("push_deliveries").Count(&deliveryCount).Error; err != nil {
			return fmt.Errorf("wait for an empty outbox: %w", err)
		}
		if deliveryCount == 0 {
			return nil
		}
		time.Sleep(outboxPollInterval)
	}
}
