package cell

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// Length limits, in characters.
const (
	MaxTextLength      = 200
	MaxReferenceLength = 100
)

var (
	spreadsheetErrors = []string{"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}
	// roundedNumberPattern matches what a spreadsheet leaves of a long numeric reference, such as 1.23457E+11.
	roundedNumberPattern = regexp.MustCompile(`^\d(\.\d+)?E\+\d+$`)
	trueWords            = []string{"yes", "y", "true", "t", "1"}
	falseWords           = []string{"no", "n", "false", "f", "0"}
)

// NormalizeSpace trims text and turns each run of white space, zero-width spaces included, into one space.
func NormalizeSpace(text string) string {
	if !strings.ContainsFunc(text, isSpace) {
		return text
	}
	return strings.Join(strings.FieldsFunc(text, isSpace), " ")
}

func isSpace(character rune) bool {
	return unicode.IsSpace(character) || character == '\u200B' || character == '\uFEFF'
}

// ParseText returns one line of text in Unicode normal form C.
func ParseText(text string) (string, error) { return parseLine(text, MaxTextLength) }

// ParseReference parses a provider's identifier of a row.
func ParseReference(text string) (string, error) {
	if strings.Contains(text, "E+") && roundedNumberPattern.MatchString(text) {
		return "", fmt.Errorf("%q is a long number that a spreadsheet has rounded; format the column as text and export it again", text)
	}
	return parseLine(text, MaxReferenceLength)
}

func parseLine(text string, maxLength int) (string, error) {
	line := norm.NFC.String(NormalizeSpace(text))
	switch {
	case !utf8.ValidString(line) || strings.ContainsFunc(line, unicode.IsControl):
		return "", errors.New("the text contains a control character or invalid UTF-8")
	case utf8.RuneCountInString(line) > maxLength:
		return "", fmt.Errorf("the text exceeds the limit of %d characters", maxLength)
	case slices.Contains(spreadsheetErrors, line):
		return "", fmt.Errorf("%q is a spreadsheet error; correct the formula", line)
	default:
		return line, nil
	}
}

// ParseBoolean parses yes or no, true or false, their initials, or 1 or 0, in any case.
func ParseBoolean(text string) (bool, error) {
	word := strings.ToLower(NormalizeSpace(text))
	if !slices.Contains(trueWords, word) && !slices.Contains(falseWords, word) {
		return false, fmt.Errorf("%q is not yes or no", text)
	}
	return slices.Contains(trueWords, word), nil
}

// ParseChoice returns the one of the lower-case choices that text names in any case.
func ParseChoice(text string, choices []string) (string, error) {
	word := strings.ToLower(NormalizeSpace(text))
	if !slices.Contains(choices, word) {
		return "", fmt.Errorf("%q is not one of %s", text, strings.Join(choices, ", "))
	}
	return word, nil
}
