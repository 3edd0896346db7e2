// Package csvexport writes CSV files that spreadsheets open safely.
package csvexport

import (
	"encoding/csv"
	"io"
	"strings"
)

// ContentType is the media type of the files.
const ContentType = "text/csv; charset=utf-8"

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// Write writes rows as UTF-8 CSV. Cells that hold users' text must have passed through EscapeText.
func Write(output io.Writer, rows [][]string) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer.WriteAll(rows)
}

// EscapeText prefixes an apostrophe to text that a spreadsheet would evaluate as a formula.
func EscapeText(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}
