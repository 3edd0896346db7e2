package odometer

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// Input is a reading from the driver. The app generates ID, so that a retry is recognised.
type Input struct {
	ID        uuid.UUID
	ReadingKm int
	Date      civildate.Date
}

// Create adds a reading, which replaces any other on its date.
// If input.ID is already stored, even as a removed reading, it changes nothing and isCreated is false.
func (s *Service) Create(ctx context.Context, scope lease.Scope, actor audit.Actor, input Input) (reading Reading, isCreated bool, err error) {
	if input.ID == scope.Lease.ID {
		return reading, false, apperror.Conflict("start_reading_fixed", "id %s is reserved for the lease's start reading", input.ID)
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if scope, err = LockLease(tx, scope); err != nil {
			return err
		}
		history, err := LoadHistory(tx, scope)
		if err != nil {
			return err
		}
		reading, err = findStored(tx, scope, history, input.ID)
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := scope.RequireOpen(); err != nil {
			return err
		}
		isCreated = true
		if reading, err = s.saveReading(tx, scope, actor, history, input); err != nil {
			return err
		}
		return s.recordChange(tx, scope, actor, "reading.created", nil, &reading)
	})
	return reading, isCreated, err
}

// Update changes the driver's latest reading input.ID.
func (s *Service) Update(ctx context.Context, viewer lease.Viewer, actor audit.Actor, input Input) (reading Reading, err error) {
	err = s.changeLatest(ctx, viewer, input.ID, func(tx *gorm.DB, scope lease.Scope, history History, latest Reading) error {
		if reading, err = s.saveReading(tx, scope, actor, history, input); err != nil {
			return err
		}
		return s.recordChange(tx, scope, actor, "reading.updated", &latest, &reading)
	})
	return reading, err
}

// Delete removes the driver's latest reading readingID.
func (s *Service) Delete(ctx context.Context, viewer lease.Viewer, actor audit.Actor, readingID uuid.UUID) error {
	return s.changeLatest(ctx, viewer, readingID, func(tx *gorm.DB, scope lease.Scope, _ History, latest Reading) error {
		return s.removeReading(tx, scope, actor, "reading.deleted", latest)
	})
}

// changeLatest calls change with the lease locked, if readingID is a reading that the driver may edit.
func (s *Service) changeLatest(ctx context.Context, viewer lease.Viewer, readingID uuid.UUID, change func(*gorm.DB, lease.Scope, History, Reading) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		leaseRow, err := findLeaseOfReading(tx, viewer.DriverID, readingID)
		if err != nil {
			return err
		}
		scope, err := LockLease(tx, lease.Scope{Lease: leaseRow, Provider: viewer.Provider, Today: viewer.Today})
		if err != nil {
			return err
		}
		if err := scope.RequireOpen(); err != nil {
			return err
		}
		history, err := LoadHistory(tx, scope)
		if err != nil {
			return err
		}
		latest, err := history.findEditable(readingID)
		if err != nil {
			return err
		}
		return change(tx, scope, history, latest)
	})
}

// findStored returns the driver's reading readingID, current or removed.
// The error is gorm.ErrRecordNotFound if the ID is unused, and apperror.NotFound if another driver uses it.
func findStored(tx *gorm.DB, scope lease.Scope, history History, readingID uuid.UUID) (Reading, error) {
	if reading, isCurrent := history.FindReading(readingID); isCurrent {
		return reading, nil
	}
	var row model.OdometerReading
	if err := tx.Take(&row, "id = ?", readingID).Error; err != nil {
		return Reading{}, fmt.Errorf("read reading %s: %w", readingID, err)
	}
	if _, err := findLeaseOfReading(tx, scope.Lease.DriverID, readingID); err != nil {
		return Reading{}, err
	}
	return newReading(row), nil
}

// findLeaseOfReading also accepts the ID of a start reading, which is its lease's.
func findLeaseOfReading(db *gorm.DB, driverID, readingID uuid.UUID) (model.Lease, error) {
	var leaseRow model.Lease
	err := db.Take(&leaseRow, "driver_id = ? AND id IN (?, (SELECT lease_id FROM odometer_readings WHERE id = ?))", driverID, readingID, readingID).Error
	return leaseRow, database.WrapLookupError(err, "reading", readingID)
}
