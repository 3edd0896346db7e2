package tabular

import (
	"regexp"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	// significantDigitCount is a spreadsheet's precision. Digits past it are the noise of binary floating point.
	significantDigitCount = 15
	// maxDateSerial is in the year 2173. A larger number, such as 20270109, is left as text.
	maxDateSerial = 100_000
)

// floatPattern matches a number that has an exponent or more decimal places than a person types.
var floatPattern = regexp.MustCompile(`^-?\d+(\.\d{7,}|(\.\d+)?[eE][+-]?\d{1,2})$`)

// formatStoredNumber writes a binary number as a spreadsheet shows it, so 82.400000000000006 becomes 82.4.
func formatStoredNumber(column Column, text string) string {
	if !column.IsNumber || !floatPattern.MatchString(text) {
		return text
	}
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return text
	}
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(number, 'g', significantDigitCount, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}

// formatDateSerial writes a workbook's day count as an ISO date, with the time of day if it has one.
func formatDateSerial(text string, isDate1904 bool) string {
	serial, err := strconv.ParseFloat(text, 64)
	if isInRange := serial > 0 && serial < maxDateSerial; err != nil || !isInRange {
		return text
	}
	instant, err := excelize.ExcelDateToTime(serial, isDate1904)
	if err != nil {
		return text
	}
	if serial == float64(int(serial)) {
		return instant.Format(time.DateOnly)
	}
	return instant.Round(time.Second).Format(time.DateTime)
}
