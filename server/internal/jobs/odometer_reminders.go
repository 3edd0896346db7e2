package jobs

import (
	"fmt"

	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
)

// listOdometerReminders returns, from 31 March, a reminder for each lease that has no reading for the end of the FBT year.
func listOdometerReminders(tx *gorm.DB, provider model.Provider, leases []model.Lease, today civildate.Date) ([]model.Notification, error) {
	fbtDate, isOpen := odometer.GetFBTReadingDate(today)
	if !isOpen || today.Before(fbtDate) || !provider.Features.Has(model.FeatureKilometres) {
		return nil, nil
	}
	dueLeases, err := odometer.FilterLeasesDueFBTReading(tx, leases, fbtDate)
	if err != nil {
		return nil, err
	}
	reminders := make([]model.Notification, len(dueLeases))
	for index, lease := range dueLeases {
		reminders[index] = model.Notification{
			DriverID:         lease.DriverID,
			LeaseID:          lease.ID,
			Kind:             model.KindLease,
			DeduplicationKey: fmt.Sprintf("fbt-reading:%s:%s", lease.ID, fbtDate),
			Title:            "Add your 31 March odometer reading",
			Body:             fmt.Sprintf("It's the end of the FBT year, and %s needs a reading for your %s.", provider.Name, lease.Vehicle),
			TargetType:       model.TargetKilometres,
			TargetID:         lease.ID,
		}
	}
	return reminders, nil
}
