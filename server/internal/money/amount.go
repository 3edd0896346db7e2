// Package money provides an exact amount of Australian dollars.
package money

import (
	"fmt"
	"regexp"

	"github.com/shopspring/decimal"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// amountPattern accepts what fits a numeric(12,2) column.
var amountPattern = regexp.MustCompile(`^-?\d{1,10}(\.\d{1,2})?$`)

// Amount is a whole number of cents. Amounts are comparable with ==, and the zero value is 0.00.
// Arithmetic that yields fractions of a cent goes through Decimal and is rounded once by FromDecimal.
type Amount struct {
	cents int64
}

// FromCents returns the amount for a number of cents.
func FromCents(cents int64) Amount { return Amount{cents} }

// FromDecimal rounds dollars to cents, half away from zero.
func FromDecimal(dollars decimal.Decimal) Amount {
	return Amount{dollars.Round(2).Shift(2).IntPart()}
}

// Parse parses a plain decimal number with at most two decimal places, such as "82.4" or "-120.50".
func Parse(text string) (Amount, error) {
	if !amountPattern.MatchString(text) {
		return Amount{}, fmt.Errorf("%q is not an amount with at most 10 digits and 2 decimal places", text)
	}
	return FromDecimal(decimal.RequireFromString(text)), nil
}

// MustParse is Parse for literals. It panics on an invalid amount.
func MustParse(text string) Amount {
	amount, err := Parse(text)
	if err != nil {
		panic(err)
	}
	return amount
}

// Cents returns the amount in cents.
func (a Amount) Cents() int64 { return a.cents }

// Decimal returns the amount in dollars.
func (a Amount) Decimal() decimal.Decimal { return decimal.New(a.cents, -2) }

// Add returns a + other.
func (a Amount) Add(other Amount) Amount { return Amount{a.cents + other.cents} }

// Sub returns a - other.
func (a Amount) Sub(other Amount) Amount { return Amount{a.cents - other.cents} }

// MulRatio returns a × numerator ÷ denominator, rounded half away from zero.
func (a Amount) MulRatio(numerator, denominator int) Amount {
	product := a.Decimal().Mul(decimal.NewFromInt(int64(numerator)))
	return FromDecimal(product.DivRound(decimal.NewFromInt(int64(denominator)), 2))
}

// GreaterThan reports whether a > other.
func (a Amount) GreaterThan(other Amount) bool { return a.cents > other.cents }

// IsPositive reports whether a > 0.
func (a Amount) IsPositive() bool { return a.cents > 0 }

// IsNegative reports whether a < 0.
func (a Amount) IsNegative() bool { return a.cents < 0 }

// String returns the amount with two decimal places, such as "-1234.50".
func (a Amount) String() string { return a.Decimal().StringFixed(2) }

// FormatCurrency returns the amount for display, such as "-$1,234.50".
func (a Amount) FormatCurrency() string {
	sign, cents := "", a.cents
	if cents < 0 {
		sign, cents = "-", -cents
	}
	return message.NewPrinter(language.English).Sprintf("%s$%d.%02d", sign, cents/100, cents%100)
}
