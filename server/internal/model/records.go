package model

import (
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
)

// RequestState is the state of a budget change request.
type RequestState string

// Request states.
const (
	RequestPending  RequestState = "pending"
	RequestApproved RequestState = "approved"
	RequestDeclined RequestState = "declined"
)

// BudgetChangeRequest asks the provider to change a category's annual budget.
type BudgetChangeRequest struct {
	ID                uuid.UUID
	ProviderID        uuid.UUID
	LeaseID           uuid.UUID
	CategoryID        uuid.UUID
	PreviousAnnual    money.Amount
	NewAnnual         money.Amount
	EstDeductionDelta money.Amount
	Note              string
	State             RequestState
	Reason            *string
	CreatedAt         time.Time
	UpdatedAt         time.Time
	DecidedAt         *time.Time
}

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
