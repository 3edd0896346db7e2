package odometer

import (
	"fmt"
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/lease"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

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
	// The condition leaves the row alone if a concurrent request has stored input.ID for another lease.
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
