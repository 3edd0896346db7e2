package model

import (
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
)

// Statement is a benefit statement for one period.
type Statement struct {
	ID          uuid.UUID
	ProviderID  uuid.UUID
	LeaseID     uuid.UUID
	PeriodStart civildate.Date
	PeriodEnd   civildate.Date
	PDFKey      string
	SizeBytes   int64
	UpdatedAt   time.Time
}
