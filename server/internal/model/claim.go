package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
)

// Upload is a driver's photo and the values that were read from it.
type Upload struct {
	ImageKey  string `gorm:"primaryKey"`
	DriverID  uuid.UUID
	SHA256    []byte `gorm:"column:sha256"`
	OCRAmount *money.Amount
	OCRDate   *civildate.Date
	CreatedAt time.Time
}

// ClaimState is a state of the claim state machine.
type ClaimState string

// Claim states.
const (
	ClaimSubmitted  ClaimState = "submitted"
	ClaimWithdrawn  ClaimState = "withdrawn"
	ClaimApproved   ClaimState = "approved"
	ClaimRejected   ClaimState = "rejected"
	ClaimReimbursed ClaimState = "reimbursed"
)

// PendingClaimStates lists the states of a claim that may still be paid.
var PendingClaimStates = []ClaimState{ClaimSubmitted, ClaimApproved}

// ActiveClaimStates lists the states of a claim that has been or may still be paid.
var ActiveClaimStates = []ClaimState{ClaimSubmitted, ClaimApproved, ClaimReimbursed}

// ClaimKind says what a claim is for.
type ClaimKind string

// Claim kinds.
const (
	ClaimKindReceipt      ClaimKind = "receipt"
	ClaimKindHomeCharging ClaimKind = "home_charging"
)

// Claim is a request for reimbursement. StartKm, EndKm and StartDate are set for home charging only.
type Claim struct {
	ID          uuid.UUID
	ProviderID  uuid.UUID
	LeaseID     uuid.UUID
	CategoryID  uuid.UUID
	Kind        ClaimKind
	ImageKey    string
	Amount      money.Amount
	ReceiptDate civildate.Date
	OCRAmount   *money.Amount
	OCRDate     *civildate.Date
	State       ClaimState
	Reason      *string
	PaidOn      *civildate.Date
	StartKm     *int
	EndKm       *int
	StartDate   *civildate.Date
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

// DistanceKm returns the distance that a home charging claim covers, and nil for a receipt claim.
func (c Claim) DistanceKm() *int {
	if c.Kind != ClaimKindHomeCharging {
		return nil
	}
	return new(*c.EndKm - *c.StartKm)
}

// ClaimEvent records that a claim entered State.
type ClaimEvent struct {
	ID      uuid.UUID
	ClaimID uuid.UUID
	State   ClaimState
	At      time.Time
}

// ChargingRate is a provider's home charging rate from EffectiveFrom until the next rate.
type ChargingRate struct {
	ID            uuid.UUID
	ProviderID    uuid.UUID
	EffectiveFrom civildate.Date
	CentsPerKm    decimal.Decimal `gorm:"type:numeric"`
}
