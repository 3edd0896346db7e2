package model

import (
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
)

// Driver is a lessee. Email is nil after the address has been reassigned to another driver.
type Driver struct {
	ID          uuid.UUID
	ProviderID  uuid.UUID
	DriverRef   string
	Email       *string
	Name        *string
	AuthSubject *string
	LockEnabled bool
}

// PayFrequency is how often a driver is paid.
type PayFrequency string

// Pay frequencies.
const (
	PayWeekly      PayFrequency = "weekly"
	PayFortnightly PayFrequency = "fortnightly"
	PayMonthly     PayFrequency = "monthly"
)

// PaysPerYear returns 52, 26 or 12.
func (f PayFrequency) PaysPerYear() int {
	switch f {
	case PayWeekly:
		return 52
	case PayFortnightly:
		return 26
	default:
		return 12
	}
}

// Lease is a novated lease as the provider last described it.
type Lease struct {
	ID                  uuid.UUID
	ProviderID          uuid.UUID
	DriverID            uuid.UUID
	LeaseRef            string
	Vehicle             string
	Rego                string
	StartDate           civildate.Date
	TermMonths          int
	ResidualAmount      money.Amount
	ResidualIncludesGST *bool
	AnnualKmAllowance   int
	NextDeductionAmount money.Amount
	NextDeductionDate   civildate.Date
	PayFrequency        PayFrequency
	RegistrationDue     *civildate.Date
	NextServiceDue      *civildate.Date
	StartOdometerKm     *int
	IsElectric          bool
	ClosedOn            *civildate.Date
	UpdatedAt           time.Time
}

// EndDate returns the date on which the term ends.
func (l Lease) EndDate() civildate.Date { return l.StartDate.AddMonths(l.TermMonths) }

// IsClosed reports whether closed_on is before today.
func (l Lease) IsClosed(today civildate.Date) bool {
	return l.ClosedOn != nil && l.ClosedOn.Before(today)
}

// Balance is the provider's snapshot of a lease's account at AsOf.
type Balance struct {
	LeaseID   uuid.UUID `gorm:"primaryKey"`
	Available money.Amount
	AsOf      time.Time
}

// CostType says how a category is spent over a lease year.
type CostType string

// Cost types. An annual category is paid in one bill.
const (
	CostRecurring CostType = "recurring"
	CostAnnual    CostType = "annual"
)

// BudgetCategory is a running-cost budget. SpentYTD is the provider's snapshot at AsOf.
type BudgetCategory struct {
	ID                   uuid.UUID
	LeaseID              uuid.UUID
	Name                 string
	AnnualBudget         money.Amount
	ImportedAnnualBudget *money.Amount
	SpentYTD             money.Amount
	AsOf                 time.Time
	YearStart            civildate.Date
	CostType             CostType
	LastAlertAt          *time.Time
}
