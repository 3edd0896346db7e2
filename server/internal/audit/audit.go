// Package audit records who changed what and when.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Actor is the author of a change. Name is an email address for drivers and staff.
type Actor struct {
	ProviderID uuid.UUID
	Type       model.ActorType
	Name       string
}

// NewFeedActor returns the actor for requests made with the feed key of providerID.
func NewFeedActor(providerID uuid.UUID) Actor {
	return Actor{ProviderID: providerID, Type: model.ActorFeed, Name: "Feed"}
}

// Entry describes one change.
type Entry struct {
	LeaseID *uuid.UUID
	// Action has the form "entity.verb", such as "claim.approved".
	Action string
	// Subject identifies the row for staff, such as "L-1001 Fuel $82.40".
	Subject string
	Changes []model.AuditChange
}

// Record writes entries in tx, the transaction that makes the change.
func Record(tx *gorm.DB, actor Actor, now time.Time, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	rows := make([]model.AuditEntry, len(entries))
	for index, entry := range entries {
		rows[index] = model.AuditEntry{
			ID:         model.NewID(),
			ProviderID: actor.ProviderID,
			LeaseID:    entry.LeaseID,
			ActorType:  actor.Type,
			ActorName:  actor.Name,
			Action:     entry.Action,
			Subject:    entry.Subject,
			Changes:    append([]model.AuditChange{}, entry.Changes...),
			CreatedAt:  now,
		}
	}
	if err := tx.CreateInBatches(rows, database.BatchSize).Error; err != nil {
		return fmt.Errorf("write %d audit entries: %w", len(rows), err)
	}
	return nil
}
