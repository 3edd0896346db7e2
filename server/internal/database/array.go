package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
)

type arrayParameter struct{ values any }

func (a arrayParameter) Value() (driver.Value, error) { return a.values, nil }

// Array binds values as one array parameter, for `= ANY(?)` and `unnest(?::type[])`.
// GORM would otherwise expand the slice into one parameter per element.
func Array[Element any](values []Element) driver.Valuer {
	ids, isUUIDs := any(values).([]uuid.UUID)
	if !isUUIDs {
		return arrayParameter{values}
	}
	// pgx writes [16]byte directly, but formats and parses each uuid.UUID.
	rawIDs := make([][16]byte, len(ids))
	for index, id := range ids {
		rawIDs[index] = id
	}
	return arrayParameter{rawIDs}
}
