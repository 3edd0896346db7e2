// Package cell parses values as people type them and as spreadsheets save them.
// A value that has two readings is refused, and the error says how to write it.
package cell

import (
	"fmt"
	"regexp"
	"strings"

	"novalane/server/internal/money"
)

// numberFormats is tried in order, so that 1,234 has a thousands comma and 82,40 has a decimal comma.
// The first group of each is the whole part and the second is the fraction.
var numberFormats = []*regexp.Regexp{
	regexp.MustCompile(`^(\d*)(?:\.(\d+))?$`),
	regexp.MustCompile(`^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d+))?$`),
	regexp.MustCompile(`^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$`),
}

var (
	// dotGroupedPattern matches 15.000, which is fifteen in Australia and fifteen thousand elsewhere.
	dotGroupedPattern = regexp.MustCompile(`^[1-9]\d{0,2}\.\d{3}$`)
	separatorRemover  = strings.NewReplacer(",", "", ".", "", " ", "")
	currencyMarkers   = []string{"AUD", "AU$", "A$", "$"}
)

// ParseAmount parses dollars, such as "$1,234.50", "82,40" or "(20.00)".
func ParseAmount(text string) (money.Amount, error) {
	return parseNumber(text, removeCurrency(strings.ToUpper(NormalizeSpace(text))), "an amount such as 1,234.50")
}

// ParseInteger parses a whole number, such as "20,150", "20 150" or "36.0".
func ParseInteger(text string) (int, error) {
	const description = "a whole number such as 15,000"
	number, err := parseNumber(text, NormalizeSpace(text), description)
	if err != nil {
		return 0, err
	}
	if number.Cents()%100 != 0 {
		return 0, fmt.Errorf("%q is not %s", text, description)
	}
	return int(number.Cents() / 100), nil
}

// parseNumber parses signedDigits, which is text without its unit, to two decimal places.
func parseNumber(text, signedDigits, description string) (money.Amount, error) {
	sign, digits := splitSign(signedDigits)
	if dotGroupedPattern.MatchString(digits) {
		return money.Amount{}, fmt.Errorf("%q is ambiguous; write %s", text, description)
	}
	for _, format := range numberFormats {
		match := format.FindStringSubmatch(digits)
		if match == nil || digits == "" {
			continue
		}
		whole, fraction := separatorRemover.Replace(match[1]), strings.TrimRight(match[2], "0")
		if len(fraction) > 2 {
			return money.Amount{}, fmt.Errorf("%q has more than 2 decimal places", text)
		}
		number, err := money.Parse(sign + padDigits(strings.TrimLeft(whole, "0")) + "." + padDigits(fraction))
		if err != nil {
			return money.Amount{}, fmt.Errorf("%q has more than 10 digits", text)
		}
		return number, nil
	}
	return money.Amount{}, fmt.Errorf("%q is not %s", text, description)
}

func padDigits(digits string) string {
	if digits == "" {
		return "0"
	}
	return digits
}

// removeCurrency removes one marker of Australian dollars that is not between two digits.
func removeCurrency(text string) string {
	for _, marker := range currencyMarkers {
		before, after, isFound := strings.Cut(text, marker)
		if isFound && (!containsDigit(before) || !containsDigit(after)) {
			return strings.TrimSpace(before) + strings.TrimSpace(after)
		}
	}
	return text
}

func containsDigit(text string) bool { return strings.ContainsAny(text, "0123456789") }

// splitSign accepts a leading sign, a trailing minus sign and accounting parentheses.
func splitSign(text string) (sign, digits string) {
	text = strings.Replace(text, "\u2212", "-", 1)
	switch {
	case strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")"):
		sign, text = "-", text[1:len(text)-1]
	case strings.HasPrefix(text, "-"):
		sign, text = "-", text[1:]
	case strings.HasSuffix(text, "-"):
		sign, text = "-", text[:len(text)-1]
	default:
		text = strings.TrimPrefix(text, "+")
	}
	return sign, strings.TrimSpace(text)
}
