package model

import (
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
)

// TransactionSource says how a transaction was paid.
type TransactionSource string

// Transaction sources.
const (
	SourceCard  TransactionSource = "card"
	SourceClaim TransactionSource = "claim"
)

// Transaction is spending in a category. A refund has a negative Amount.
type Transaction struct {
	ID             uuid.UUID
	ProviderID     uuid.UUID
	LeaseID        uuid.UUID
	CategoryID     uuid.UUID
	TransactionRef *string
	ClaimID        *uuid.UUID
	Date           civildate.Date
	Amount         money.Amount
	Source         TransactionSource
	Description    *string
	PostedAt       time.Time
}
