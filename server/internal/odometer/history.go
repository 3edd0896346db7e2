package odometer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// Reading is a current reading. The lease's start_odometer_km has no row: it has IsStart set and the lease's ID.
type Reading struct {
	ID         uuid.UUID
	ReadingKm  int
	Date       civildate.Date
	IsStart    bool
	IsEditable bool
}

// ClaimedRange is the distance that an active home charging claim covers.
type ClaimedRange struct {
	StartKm   int
	EndKm     int
	StartDate civildate.Date
	EndDate   civildate.Date
}

// History holds a lease's current readings, at most one a day, and its claimed ranges. Both are oldest first.
type History struct {
	Readings      []Reading
	ClaimedRanges []ClaimedRange
}

// LoadHistory reads the history of a lease.
func LoadHistory(db *gorm.DB, scope lease.Scope) (History, error) {
	var rows []model.OdometerReading
	if err := db.Where("lease_id = ? AND removed_at IS NULL", scope.Lease.ID).Order("date").Find(&rows).Error; err != nil {
		return History{}, fmt.Errorf("read readings of lease %s: %w", scope.Lease.ID, err)
	}
	history := History{Readings: mergeStartReading(scope.Lease, rows)}
	err := db.Table("claims").Select("start_km, end_km, start_date, receipt_date AS end_date").
		Where("lease_id = ? AND kind = ? AND state IN ?", scope.Lease.ID, model.ClaimKindHomeCharging, model.ActiveClaimStates).
		Order("start_km").Find(&history.ClaimedRanges).Error
	if err != nil {
		return History{}, fmt.Errorf("read claimed ranges of lease %s: %w", scope.Lease.ID, err)
	}
	if len(history.Readings) > 0 {
		latest := &history.Readings[len(history.Readings)-1]
		latest.IsEditable = !scope.Lease.IsClosed(scope.Today) && history.requireChangeable(*latest) == nil
	}
	return history, nil
}

// LockLease returns scope with its lease read again under a row lock. Until tx ends, the lock holds back
// the lease's other readings and home charging claims, and an import that would move its start.
func LockLease(tx *gorm.DB, scope lease.Scope) (lease.Scope, error) {
	locked := lease.Scope{Provider: scope.Provider, Today: scope.Today}
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&locked.Lease, "id = ?", scope.Lease.ID).Error
	return locked, database.WrapLookupError(err, "lease", scope.Lease.ID)
}

// FindReading returns the current reading readingID.
func (h History) FindReading(readingID uuid.UUID) (Reading, bool) {
	index := slices.IndexFunc(h.Readings, func(reading Reading) bool { return reading.ID == readingID })
	if index < 0 {
		return Reading{}, false
	}
	return h.Readings[index], true
}

// mergeStartReading puts the provider's start reading before rows. It supersedes any row on or before the start date.
func mergeStartReading(leaseRow model.Lease, rows []model.OdometerReading) []Reading {
	readings := make([]Reading, 0, len(rows)+1)
	hasStartReading := leaseRow.StartOdometerKm != nil
	if hasStartReading {
		readings = append(readings, Reading{ID: leaseRow.ID, ReadingKm: *leaseRow.StartOdometerKm, Date: leaseRow.StartDate, IsStart: true})
	}
	for _, row := range rows {
		if !hasStartReading || row.Date.After(leaseRow.StartDate) {
			readings = append(readings, newReading(row))
		}
	}
	return readings
}

func newReading(row model.OdometerReading) Reading {
	return Reading{ID: row.ID, ReadingKm: row.ReadingKm, Date: row.Date}
}
