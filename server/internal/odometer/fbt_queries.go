package odometer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// FBTRow is a lease's reading nearest to the end of an FBT year. IsMissing is set unless that reading is in the FBT window.
type FBTRow struct {
	lease.Identity
	Nearest   *Reading
	IsMissing bool
}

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

// ListFBTReadings returns a row for each of the provider's leases that is running on fbtDate, ordered by lease_ref.
func (s *Service) ListFBTReadings(ctx context.Context, providerID uuid.UUID, fbtDate civildate.Date) ([]FBTRow, error) {
	db := s.DB.WithContext(ctx)
	var leaseRows []struct {
		model.Lease
		Driver model.Driver `gorm:"embedded;embeddedPrefix:lessee_"`
	}
	err := db.Table("leases l").Select("l.*, d.driver_ref AS lessee_driver_ref, d.name AS lessee_name, d.email AS lessee_email").
		Joins("JOIN drivers d ON d.id = l.driver_id").Where("l.provider_id = ?", providerID).Order("l.lease_ref").Find(&leaseRows).Error
	if err != nil {
		return nil, fmt.Errorf("read leases of provider %s: %w", providerID, err)
	}
	leases := make([]model.Lease, len(leaseRows))
	for index, row := range leaseRows {
		leases[index] = row.Lease
	}
	readings, err := loadAdjacentReadings(db, leases, fbtDate)
	if err != nil {
		return nil, err
	}
	var rows []FBTRow
	for _, row := range leaseRows {
		if isRunningOn(row.Lease, fbtDate) {
			rows = append(rows, FBTRow{
				Identity: lease.Identity{
					LeaseRef: row.LeaseRef, Vehicle: row.Vehicle, Rego: row.Rego, DriverID: row.DriverID,
					DriverRef: row.Driver.DriverRef, DriverName: row.Driver.Name, DriverEmail: row.Driver.Email,
				},
				Nearest:   findNearestReading(readings[row.ID], fbtDate),
				IsMissing: isFBTReadingMissing(row.Lease, readings[row.ID], fbtDate),
			})
		}
	}
	return rows, nil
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
