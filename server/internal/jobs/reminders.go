package jobs

import (
	"fmt"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

const displayDateLayout = "2 Jan 2006"

// reminderRule describes the reminders that precede one date of a lease.
type reminderRule struct {
	kind   model.NotificationKind
	target model.NotificationTarget
	// offsetsInDays is in ascending order.
	offsetsInDays []int
	getDueDate    func(model.Lease) *civildate.Date
	title         string
	// bodyFormat takes the vehicle and the due date.
	bodyFormat string
}

var reminderRules = []reminderRule{
	{
		kind: model.KindRegistration, target: model.TargetLease, offsetsInDays: []int{7, 30},
		getDueDate: func(lease model.Lease) *civildate.Date { return lease.RegistrationDue },
		title:      "Rego is due soon", bodyFormat: "Registration for your %s is due on %s.",
	},
	{
		kind: model.KindService, target: model.TargetLease, offsetsInDays: []int{7, 30},
		getDueDate: func(lease model.Lease) *civildate.Date { return lease.NextServiceDue },
		title:      "Time to book a service", bodyFormat: "Your %s is due for a service on %s.",
	},
	{
		kind: model.KindLease, target: model.TargetEndOfLease, offsetsInDays: []int{30, 90, 180},
		getDueDate: func(lease model.Lease) *civildate.Date { return new(lease.EndDate()) },
		title:      "Your lease is coming to an end", bodyFormat: "The lease on your %s ends on %s. See your options.",
	},
}

// listDueReminders returns, for each rule, the reminder of the latest offset that today has reached.
// The outbox drops one that it already holds, so a missed day sends it late and a repeated run sends nothing.
func listDueReminders(lease model.Lease, today civildate.Date) []model.Notification {
	var reminders []model.Notification
	for _, rule := range reminderRules {
		dueDate := rule.getDueDate(lease)
		if dueDate == nil || dueDate.Before(today) {
			continue
		}
		for _, offsetInDays := range rule.offsetsInDays {
			if dueDate.DaysSince(today) <= offsetInDays {
				reminders = append(reminders, rule.buildReminder(lease, *dueDate, offsetInDays))
				break
			}
		}
	}
	return reminders
}

func (rule reminderRule) buildReminder(lease model.Lease, dueDate civildate.Date, offsetInDays int) model.Notification {
	return model.Notification{
		DriverID:         lease.DriverID,
		LeaseID:          lease.ID,
		Kind:             rule.kind,
		DeduplicationKey: fmt.Sprintf("reminder:%s:%s:%s:%d", lease.ID, rule.kind, dueDate, offsetInDays),
		Title:            rule.title,
		Body:             fmt.Sprintf(rule.bodyFormat, lease.Vehicle, dueDate.Format(displayDateLayout)),
		TargetType:       rule.target,
		TargetID:         lease.ID,
	}
}
