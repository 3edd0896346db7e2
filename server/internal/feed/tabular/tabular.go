// Package tabular streams the rows of a CSV, XLSX or JSON file as text, keyed by column name.
package tabular

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed/cell"
)

// Limits of one file.
const (
	MaxRowCount      = 500_000
	MaxUnpackedBytes = 500 << 20
	maxRowBytes      = 1 << 20
	maxCellBytes     = 1000
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an .xls workbook, and an XLSX workbook that has a password.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
	pdfSignature = []byte("%PDF")
)

// Column is a column to read. Its header may be Name or one of Aliases, in any case and with any punctuation.
type Column struct {
	Name       string
	Aliases    []string
	IsRequired bool
	// IsNumber and IsDate say how to write out a value that the file stores as a binary number.
	IsNumber bool
	IsDate   bool
}

// Row is one data row. Values has no key for a column that the file, or the JSON object, omits.
type Row struct {
	// Number is the row's number in a spreadsheet, or its position in a JSON array. Both start at 1.
	Number int
	Values map[string]string
}

// Error is a fault in the structure of a file. ColumnName is empty when the fault is not in one column.
type Error struct {
	RowNumber  int
	ColumnName string
	Message    string
}

func (e *Error) Error() string { return fmt.Sprintf("row %d: %s", e.RowNumber, e.Message) }

func newError(rowNumber int, columnName, format string, args ...any) *Error {
	return &Error{RowNumber: rowNumber, ColumnName: columnName, Message: fmt.Sprintf(format, args...)}
}

// Summary describes a file that has been read to its end.
type Summary struct {
	RowCount       int
	IgnoredColumns []string
}

// Read calls visit for each data row of file. The content decides the format, whatever the file's name.
// An error can follow the last row, so the caller must not act on a row before Read returns.
func Read(file *os.File, columns []Column, visit func(Row) error) (Summary, error) {
	signature := make([]byte, len(zipSignature))
	if _, err := file.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return Summary{}, fmt.Errorf("read file signature: %w", err)
	}
	table := newTable(columns, visit)
	var err error
	switch {
	case bytes.Equal(signature, zipSignature):
		err = readWorkbook(file, table)
	case bytes.Equal(signature, oleSignature), bytes.Equal(signature, pdfSignature):
		err = apperror.UnsupportedMediaType("the file is an .xls workbook, a workbook with a password or a PDF; save it as XLSX or CSV UTF-8")
	default:
		err = readText(file, table)
	}
	return table.summary, err
}

// table receives the rows of every format.
type table struct {
	columns         []Column
	columnsByHeader map[string]Column
	visit           func(Row) error
	summary         Summary
}

func newTable(columns []Column, visit func(Row) error) *table {
	columnsByHeader := map[string]Column{}
	for _, column := range columns {
		for _, header := range append([]string{column.Name}, column.Aliases...) {
			columnsByHeader[normalizeHeader(header)] = column
		}
	}
	return &table{columns: columns, columnsByHeader: columnsByHeader, visit: visit}
}

func (t *table) countRequiredColumns() (columnCount int) {
	for _, column := range t.columns {
		if column.IsRequired {
			columnCount++
		}
	}
	return columnCount
}

func (t *table) addRow(row Row) error {
	if t.summary.RowCount++; t.summary.RowCount > MaxRowCount {
		return apperror.TooLarge("the file exceeds the limit of 500,000 rows")
	}
	for name, value := range row.Values {
		if len(value) > maxCellBytes {
			return newError(row.Number, name, "the text exceeds the limit of %d characters", cell.MaxTextLength)
		}
	}
	return t.visit(row)
}
