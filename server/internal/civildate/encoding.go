package civildate

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// MarshalText encodes d as YYYY-MM-DD.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText decodes YYYY-MM-DD.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = Parse(string(text))
	return err
}

// Bind decodes a query parameter for the generated API code.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// Value encodes d for a DATE column.
func (d Date) Value() (driver.Value, error) { return d.utcMidnight, nil }

// Scan decodes a DATE column.
func (d *Date) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date from %T", source)
	}
	*d = New(instant.Date())
	return nil
}

// GormDataType names the column type for GORM.
func (Date) GormDataType() string { return "date" }
