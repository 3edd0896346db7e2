package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// Inbox is one page of a driver's notifications, with the number that are unread on all pages.
type Inbox struct {
	paging.Page[model.Notification]
	UnreadCount int
}

var newestFirst = paging.Order[model.Notification, time.Time]{
	Column: "created_at", IDColumn: "id", IsDescending: true,
	GetKey: func(item model.Notification) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// ListInbox returns the notifications of driverID, newest first.
func (s *Service) ListInbox(ctx context.Context, driverID uuid.UUID, request paging.Request) (Inbox, error) {
	db := s.DB.WithContext(ctx)
	page, err := paging.Find(db.Where("driver_id = ?", driverID), request, newestFirst)
	if err != nil {
		return Inbox{}, err
	}
	var unreadCount int64
	if err := selectUnread(db, driverID).Count(&unreadCount).Error; err != nil {
		return Inbox{}, fmt.Errorf("count unread notifications of driver %s: %w", driverID, err)
	}
	return Inbox{Page: page, UnreadCount: int(unreadCount)}, nil
}

// MarkRead marks the notifications of driverID among ids as read, or all of them when ids is nil.
func (s *Service) MarkRead(ctx context.Context, driverID uuid.UUID, ids *[]uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		query := selectUnread(tx, driverID)
		if ids != nil {
			query = query.Where("id = ANY(?)", database.Array(*ids))
		}
		result := query.Update("read_at", s.Clock.Now())
		if result.Error != nil {
			return fmt.Errorf("mark notifications of driver %s as read: %w", driverID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return live.Publish(tx, driverID, live.TopicNotifications)
	})
}

func selectUnread(db *gorm.DB, driverID uuid.UUID) *gorm.DB {
	return db.Model(&model.Notification{}).Where("driver_id = ? AND read_at IS NULL", driverID)
}
