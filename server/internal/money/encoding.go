package money

import (
	"database/sql/driver"

	"github.com/shopspring/decimal"
)

// MarshalText encodes a with two decimal places.
func (a Amount) MarshalText() ([]byte, error) { return []byte(a.String()), nil }

// UnmarshalText decodes the form that Parse accepts.
func (a *Amount) UnmarshalText(text []byte) (err error) {
	*a, err = Parse(string(text))
	return err
}

// Bind decodes a query parameter for the generated API code.
func (a *Amount) Bind(text string) error { return a.UnmarshalText([]byte(text)) }

// Value encodes a for a numeric column.
func (a Amount) Value() (driver.Value, error) { return a.String(), nil }

// Scan decodes a numeric column.
func (a *Amount) Scan(source any) error {
	var dollars decimal.Decimal
	if err := dollars.Scan(source); err != nil {
		return err
	}
	*a = FromDecimal(dollars)
	return nil
}

// GormDataType names the column type for GORM.
func (Amount) GormDataType() string { return "numeric" }
