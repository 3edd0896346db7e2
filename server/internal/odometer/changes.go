package odometer

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/live"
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
		history, err := LockHistory(tx, scope)
		if err != nil {
			return err
		}
		var stored []model.OdometerReading
		if err := tx.Find(&stored, "id = ?", input.ID).Error; err != nil {
			return fmt.Errorf("look for reading %s: %w", input.ID, err)
		}
		if len(stored) > 0 {
			if reading, _ = history.FindReading(input.ID); reading.ID != input.ID {
				reading = newReading(stored[0])
			}
			_, err := findLeaseOfReading(tx, scope.Lease.DriverID, input.ID)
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

// changeLatest calls change with the history locked, if readingID is a reading that the driver may edit.
func (s *Service) changeLatest(ctx context.Context, viewer lease.Viewer, readingID uuid.UUID, change func(*gorm.DB, lease.Scope, History, Reading) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		leaseRow, err := findLeaseOfReading(tx, viewer.DriverID, readingID)
		if err != nil {
			return err
		}
		scope := lease.Scope{Lease: leaseRow, Provider: viewer.Provider, Today: viewer.Today}
		if err := scope.RequireOpen(); err != nil {
			return err
		}
		history, err := LockHistory(tx, scope)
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

// saveReading validates input, removes the reading that it replaces, and inserts or updates its row.
func (s *Service) saveReading(tx *gorm.DB, scope lease.Scope, actor audit.Actor, history History, input Input) (Reading, error) {
	replaced, err := history.validateInput(scope, input)
	if err == nil && replaced != nil {
		err = s.removeReading(tx, scope, actor, "reading.replaced", *replaced)
	}
	if err != nil {
		return Reading{}, err
	}
	row := model.OdometerReading{
		ID: input.ID, ProviderID: scope.Provider.ID, LeaseID: scope.Lease.ID, ReadingKm: input.ReadingKm, Date: input.Date, UpdatedAt: s.Clock.Now(),
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"reading_km", "date", "updated_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("odometer_readings.lease_id = excluded.lease_id")}},
	}).Create(&row).Error
	if err != nil {
		return Reading{}, fmt.Errorf("save reading %s: %w", input.ID, err)
	}
	if history, err = LoadHistory(tx, scope); err != nil {
		return Reading{}, err
	}
	reading, isFound := history.FindReading(input.ID)
	if !isFound {
		return reading, apperror.NotFound("reading %s belongs to another lease", input.ID)
	}
	return reading, nil
}

func (s *Service) removeReading(tx *gorm.DB, scope lease.Scope, actor audit.Actor, action string, reading Reading) error {
	now := s.Clock.Now()
	err := tx.Model(&model.OdometerReading{}).Where("id = ?", reading.ID).Updates(map[string]any{"removed_at": now, "updated_at": now}).Error
	if err != nil {
		return fmt.Errorf("remove reading %s: %w", reading.ID, err)
	}
	return s.recordChange(tx, scope, actor, action, &reading, nil)
}

// recordChange also publishes the claims topic, because home charging offers the readings.
func (s *Service) recordChange(tx *gorm.DB, scope lease.Scope, actor audit.Actor, action string, before, after *Reading) error {
	distance, date := model.AuditChange{Field: "reading_km"}, model.AuditChange{Field: "date"}
	if before != nil {
		distance.OldValue, date.OldValue = strconv.Itoa(before.ReadingKm), before.Date.String()
	}
	if after != nil {
		distance.NewValue, date.NewValue = strconv.Itoa(after.ReadingKm), after.Date.String()
	}
	entry := audit.Entry{LeaseID: &scope.Lease.ID, Action: action, Subject: scope.Lease.LeaseRef + " odometer", Changes: []model.AuditChange{distance, date}}
	if err := audit.Record(tx, actor, s.Clock.Now(), entry); err != nil {
		return err
	}
	return live.Publish(tx, scope.Lease.DriverID, live.TopicReadings, live.TopicClaims)
}

// findLeaseOfReading also accepts the ID of a start reading, which is its lease's.
func findLeaseOfReading(db *gorm.DB, driverID, readingID uuid.UUID) (model.Lease, error) {
	var leaseRow model.Lease
	err := db.Take(&leaseRow, "driver_id = ? AND id IN (?, (SELECT lease_id FROM odometer_readings WHERE id = ?))", driverID, readingID, readingID).Error
	return leaseRow, database.WrapLookupError(err, "reading", readingID)
}
