package model

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/clock"
)

// Optional features of a provider.
const (
	FeatureClaims       = "claims"
	FeatureBudgetChange = "budget_change"
	FeatureStatements   = "statements"
	FeatureKilometres   = "km"
)

// AllFeatures lists every optional feature.
var AllFeatures = Features{FeatureClaims, FeatureBudgetChange, FeatureStatements, FeatureKilometres}

// Features is a text[] column. A CHECK constraint limits it to AllFeatures, so no element needs quoting.
type Features []string

// Has reports whether feature is in the set.
func (f Features) Has(feature string) bool { return slices.Contains(f, feature) }

// Value encodes the set as an array literal.
func (f Features) Value() (driver.Value, error) { return "{" + strings.Join(f, ",") + "}", nil }

// Scan decodes an array literal.
func (f *Features) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan features from %T", source)
	}
	*f = strings.FieldsFunc(literal, func(r rune) bool { return strings.ContainsRune("{,}", r) })
	return nil
}

// Provider is a lease provider.
type Provider struct {
	ID           uuid.UUID
	Name         string
	Features     Features `gorm:"type:text[]"`
	TimeZone     string
	ContactEmail *string
	ContactPhone *string
	ContactURL   *string
	FeedKeyHash  []byte
	CreatedAt    time.Time
}

// Location returns the provider's time zone. It panics on an unknown name, which validation keeps out of the table.
func (p Provider) Location() *time.Location {
	location, err := clock.LoadLocation(p.TimeZone)
	if err != nil {
		panic(fmt.Errorf("time_zone of provider %s: %w", p.ID, err))
	}
	return location
}

// DateOf returns the date of instant in the provider's time zone.
func (p Provider) DateOf(instant time.Time) civildate.Date {
	return civildate.FromInstant(instant, p.Location())
}

// Roles of a staff member.
const (
	RoleAdmin = "admin"
	RoleStaff = "staff"
)

// StaffMember is a user of the provider console.
type StaffMember struct {
	ID         uuid.UUID
	ProviderID uuid.UUID
	Email      string
	Role       string
	CreatedAt  time.Time
}
