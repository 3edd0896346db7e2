package model

import (
	"time"

	"github.com/google/uuid"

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
