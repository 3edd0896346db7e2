package feed

import (
	"fmt"
	"strings"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
	"novalane/server/internal/civildate"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/money"
)

// Values maps column names to text, as typed or as formatted for a form.
type Values = map[string]string

// row is one row of a file, or one form. Reading a value that does not parse refuses the row and yields a zero value.
type row struct {
	number    int
	values    Values
	changes   *changeSet
	isRefused bool
	// isEmailOptional is set on the form of a driver who has given up their address.
	isEmailOptional bool
}

type parser[Value any] func(text string) (Value, error)

func (r *row) refuse(columnName, format string, args ...any) {
	r.isRefused = true
	r.changes.addRowError(r.number, columnName, format, args...)
}

func (r *row) hasColumn(columnName string) bool {
	_, isPresent := r.values[columnName]
	return isPresent
}

func (r *row) hasValue(columnName string) bool {
	return cell.NormalizeSpace(r.values[columnName]) != ""
}

func readRequired[Value any](r *row, columnName string, parse parser[Value]) (value Value) {
	if !r.hasValue(columnName) {
		r.refuse(columnName, "a value is required")
		return value
	}
	value, err := parse(r.values[columnName])
	if err != nil {
		r.refuse(columnName, "%v", err)
	}
	return value
}

// readOptional returns stored when the column is absent, and nil when its cell is empty.
func readOptional[Value any](r *row, columnName string, parse parser[Value], stored *Value) *Value {
	if !r.hasColumn(columnName) {
		return stored
	}
	if !r.hasValue(columnName) {
		return nil
	}
	return new(readRequired(r, columnName, parse))
}

// readWithDefault returns stored when the column is absent, and defaultValue when its cell is empty.
func readWithDefault[Value any](r *row, columnName string, parse parser[Value], stored, defaultValue Value) Value {
	if value := readOptional(r, columnName, parse, &stored); value != nil {
		return *value
	}
	return defaultValue
}

// refuseSwappedDate catches a month-first file by the future dates that it yields for past events.
// It allows tomorrow, which is today in another time zone.
func (c *changeSet) refuseSwappedDate(r *row, columnName string, date civildate.Date) {
	if text := r.values[columnName]; date.After(c.today.AddDays(1)) && cell.IsNumericDayFirst(text) {
		r.refuse(columnName, "%q is %s, which is in the future; write the day before the month", text, date.Format("2 January 2006"))
	}
}

func parseNonNegativeAmount(text string) (money.Amount, error) {
	amount, err := cell.ParseAmount(text)
	if err == nil && amount.IsNegative() {
		return amount, fmt.Errorf("%q must not be negative", text)
	}
	return amount, err
}

func parseEmail(text string) (string, error) {
	email, err := auth.NormalizeEmail(cell.NormalizeSpace(text))
	if apperror.HasCode(err, "invalid_email") {
		return "", fmt.Errorf("%q is not an email address such as name@example.com", strings.TrimSpace(text))
	}
	return email, err
}

func newIntegerParser(minimum, maximum int) parser[int] {
	return func(text string) (int, error) {
		number, err := cell.ParseInteger(text)
		if err == nil && (number < minimum || number > maximum) {
			return number, fmt.Errorf("%q must be from %d to %d", text, minimum, maximum)
		}
		return number, err
	}
}

func newChoiceParser[Choice ~string](choices []string) parser[Choice] {
	return func(text string) (Choice, error) {
		choice, err := cell.ParseChoice(text, choices)
		return Choice(choice), err
	}
}
