package lease

import (
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

// dueItemWindowDays is how far ahead a registration or service date counts as near.
const dueItemWindowDays = 30

// DueItem is a registration or service date. DaysRemaining is negative when it is overdue.
type DueItem struct {
	Kind          model.NotificationKind
	DueDate       civildate.Date
	DaysRemaining int
}

// ListDueItems returns the dates of an open lease that are near or overdue.
func ListDueItems(lease model.Lease, today civildate.Date) []DueItem {
	var items []DueItem
	appendIfNear := func(kind model.NotificationKind, dueDate *civildate.Date) {
		if dueDate != nil && dueDate.DaysSince(today) <= dueItemWindowDays {
			items = append(items, DueItem{Kind: kind, DueDate: *dueDate, DaysRemaining: dueDate.DaysSince(today)})
		}
	}
	if !lease.IsClosed(today) {
		appendIfNear(model.KindRegistration, lease.RegistrationDue)
		appendIfNear(model.KindService, lease.NextServiceDue)
	}
	return items
}
