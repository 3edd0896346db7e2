// Package civildate provides a calendar date that has no time of day and no time zone.
package civildate

import (
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date. Dates are comparable with ==, and the zero value is 0001-01-01.
type Date struct {
	utcMidnight time.Time
}

// New returns the date for year, month and day, normalising out-of-range values as time.Date does.
func New(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// FromInstant returns the date of instant in location.
func FromInstant(instant time.Time, location *time.Location) Date {
	return New(instant.In(location).Date())
}

// Parse parses a date in the form YYYY-MM-DD.
func Parse(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < 1 {
		return Date{}, fmt.Errorf("%q is not a date in the form YYYY-MM-DD", text)
	}
	return New(parsed.Date()), nil
}

// MustParse is Parse for literals. It panics on an invalid date.
func MustParse(text string) Date {
	date, err := Parse(text)
	if err != nil {
		panic(err)
	}
	return date
}

// Year returns the year.
func (d Date) Year() int { return d.utcMidnight.Year() }

// Month returns the month of the year.
func (d Date) Month() time.Month { return d.utcMidnight.Month() }

// Day returns the day of the month.
func (d Date) Day() int { return d.utcMidnight.Day() }

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool { return d.utcMidnight.IsZero() }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.utcMidnight.Before(other.utcMidnight) }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.utcMidnight.After(other.utcMidnight) }

// Compare returns -1, 0 or 1 as d is before, equal to or after other.
func (d Date) Compare(other Date) int { return d.utcMidnight.Compare(other.utcMidnight) }

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date { return New(d.Year(), d.Month(), d.Day()+dayCount) }

// AddMonths returns the date monthCount months after d, clamped to the last day of that month.
func (d Date) AddMonths(monthCount int) Date {
	lastDate := New(d.Year(), d.Month()+time.Month(monthCount)+1, 0)
	return New(lastDate.Year(), lastDate.Month(), min(d.Day(), lastDate.Day()))
}

// DaysSince returns the number of days from start to d, negative when d is earlier.
func (d Date) DaysSince(start Date) int {
	return int((d.utcMidnight.Unix() - start.utcMidnight.Unix()) / secondsPerDay)
}

// MonthsSince returns the largest monthCount for which start.AddMonths(monthCount) is not after d.
func (d Date) MonthsSince(start Date) int {
	monthCount := (d.Year()-start.Year())*12 + int(d.Month()-start.Month())
	if start.AddMonths(monthCount).After(d) {
		monthCount--
	}
	return monthCount
}

// StartOfDay returns the first instant of d in location.
func (d Date) StartOfDay(location *time.Location) time.Time {
	return time.Date(d.Year(), d.Month(), d.Day(), 0, 0, 0, 0, location)
}

// EndOfDay returns the last instant of d in location, at PostgreSQL's microsecond resolution.
func (d Date) EndOfDay(location *time.Location) time.Time {
	return d.AddDays(1).StartOfDay(location).Add(-time.Microsecond)
}

// Format formats d with a layout of the time package.
func (d Date) Format(layout string) string { return d.utcMidnight.Format(layout) }

// String returns d in the form YYYY-MM-DD.
func (d Date) String() string { return d.Format(time.DateOnly) }
