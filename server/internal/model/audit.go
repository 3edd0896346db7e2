package model

import (
	"time"

	"github.com/google/uuid"
)

// ActorType is the kind of credential that made a change.
type ActorType string

// Actor types.
const (
	ActorDriver   ActorType = "driver"
	ActorStaff    ActorType = "staff"
	ActorFeed     ActorType = "feed"
	ActorOperator ActorType = "operator"
)

// AuditChange is the old and new value of one field. An empty string means no value.
type AuditChange struct {
	Field    string `json:"field"`
	OldValue string `json:"old"`
	NewValue string `json:"new"`
}

// AuditEntry records who changed what and when.
type AuditEntry struct {
	ID         uuid.UUID
	ProviderID uuid.UUID
	LeaseID    *uuid.UUID
	ActorType  ActorType
	ActorName  string
	Action     string
	Subject    string
	Changes    []AuditChange `gorm:"serializer:json"`
	CreatedAt  time.Time
}
