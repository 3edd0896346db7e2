package model

import (
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
)

// OdometerReading is a driver's reading. RemovedAt is set once it is replaced or deleted.
type OdometerReading struct {
	ID         uuid.UUID
	ProviderID uuid.UUID
	LeaseID    uuid.UUID
	ReadingKm  int
	Date       civildate.Date
	UpdatedAt  time.Time
	RemovedAt  *time.Time
}
