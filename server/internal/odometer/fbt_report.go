package odometer

import (
	"context"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// FBTReportRow is a lease's reading nearest to the end of an FBT year.
type FBTReportRow struct {
	lease.Row
	// IsRunning is false for a lease that had not started, or had closed, on that date.
	IsRunning bool
	Nearest   *Reading
	// IsMissing is set for a running lease that has no reading in the FBT window.
	IsMissing bool
}

// BuildFBTReport returns a row for each of leaseRows, in one query.
func (s *Service) BuildFBTReport(ctx context.Context, leaseRows []lease.Row, fbtDate civildate.Date) ([]FBTReportRow, error) {
	leases := make([]model.Lease, len(leaseRows))
	for index, row := range leaseRows {
		leases[index] = row.Lease
	}
	readings, err := loadAdjacentReadings(s.DB.WithContext(ctx), leases, fbtDate)
	if err != nil {
		return nil, err
	}
	report := make([]FBTReportRow, len(leaseRows))
	for index, row := range leaseRows {
		report[index] = FBTReportRow{
			Row:       row,
			IsRunning: isRunningOn(row.Lease, fbtDate),
			Nearest:   findNearestReading(readings[row.ID], fbtDate),
			IsMissing: isFBTReadingMissing(row.Lease, readings[row.ID], fbtDate),
		}
	}
	return report, nil
}
