package odometer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// FilterLeasesDueFBTReading returns those of leases that are running on fbtDate and have no reading in its window, in one query.
func FilterLeasesDueFBTReading(db *gorm.DB, leases []model.Lease, fbtDate civildate.Date) ([]model.Lease, error) {
	readings, err := loadAdjacentReadings(db, leases, fbtDate)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(slices.Clone(leases), func(leaseRow model.Lease) bool {
		return !isFBTReadingMissing(leaseRow, readings[leaseRow.ID], fbtDate)
	}), nil
}

// loadAdjacentReadings returns, by lease ID, the start reading and the readings next to date on either side.
func loadAdjacentReadings(db *gorm.DB, leases []model.Lease, date civildate.Date) (map[uuid.UUID][]Reading, error) {
	leaseIDs := make([]uuid.UUID, len(leases))
	for index, leaseRow := range leases {
		leaseIDs[index] = leaseRow.ID
	}
	var rows []model.OdometerReading
	err := db.Raw(`
		SELECT r.* FROM unnest(?::uuid[]) AS l (id) CROSS JOIN LATERAL (
			(SELECT * FROM odometer_readings WHERE lease_id = l.id AND removed_at IS NULL AND date <= ? ORDER BY date DESC LIMIT 1)
			UNION ALL
			(SELECT * FROM odometer_readings WHERE lease_id = l.id AND removed_at IS NULL AND date > ? ORDER BY date LIMIT 1)
		) r ORDER BY r.date`, database.Array(leaseIDs), date, date).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read readings of %d leases near %s: %w", len(leases), date, err)
	}
	rowsByLease := map[uuid.UUID][]model.OdometerReading{}
	for _, row := range rows {
		rowsByLease[row.LeaseID] = append(rowsByLease[row.LeaseID], row)
	}
	readings := make(map[uuid.UUID][]Reading, len(leases))
	for _, leaseRow := range leases {
		readings[leaseRow.ID] = mergeStartReading(leaseRow, rowsByLease[leaseRow.ID])
	}
	return readings, nil
}
