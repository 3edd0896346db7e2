package feed

import (
	"github.com/google/uuid"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// movedStart is a stored lease to which a row gives another start_date or start_odometer_km.
type movedStart struct {
	row   *row
	lease model.Lease
}

func hasStartMoved(stored, lease model.Lease) bool {
	return stored.StartDate != lease.StartDate || formatOptional(stored.StartOdometerKm) != formatOptional(lease.StartOdometerKm)
}

// checkReadings refuses a start that follows the driver's first reading in date or in kilometres.
// It runs after the leases are written, because their row locks hold back a concurrent reading.
func (c *changeSet) checkReadings(movedStarts []movedStart) error {
	if len(movedStarts) == 0 {
		return nil
	}
	leaseIDs := make([]uuid.UUID, len(movedStarts))
	for index, moved := range movedStarts {
		leaseIDs[index] = moved.lease.ID
	}
	query := c.tx.Select("DISTINCT ON (lease_id) *").Where("lease_id = ANY(?) AND removed_at IS NULL", database.Array(leaseIDs)).Order("lease_id, date")
	firstReadings, err := findByKey(query, func(reading model.OdometerReading) uuid.UUID { return reading.LeaseID })
	if err != nil {
		return err
	}
	for _, moved := range movedStarts {
		reading, hasReading := firstReadings[moved.lease.ID]
		if !hasReading {
			continue
		}
		if reading.Date.Before(moved.lease.StartDate) {
			moved.row.refuse("start_date", "%s is after the driver's odometer reading on %s", moved.lease.StartDate, reading.Date)
		}
		if startKm := moved.lease.StartOdometerKm; startKm != nil && *startKm > reading.ReadingKm {
			moved.row.refuse("start_odometer_km", "%d km is above the driver's reading of %d km on %s", *startKm, reading.ReadingKm, reading.Date)
		}
	}
	return nil
}
