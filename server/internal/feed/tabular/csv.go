package tabular

import (
	"bytes"
	"encoding/csv"
	"errors"
	"strings"
)

var delimiters = []rune{',', ';', '\t', '|'}

// detectDelimiter returns the delimiter with which preview has the most known headers.
func (t *table) detectDelimiter(preview []byte) rune {
	bestDelimiter, bestColumnCount := delimiters[0], 0
	for _, delimiter := range delimiters {
		// An error only ends the search: the preview may stop inside a cell.
		found, _ := t.findHeader(newCSVReader(&rowLimitReader{source: bytes.NewReader(preview)}, delimiter).readRecord)
		if len(found.columnsByIndex) > bestColumnCount {
			bestDelimiter, bestColumnCount = delimiter, len(found.columnsByIndex)
		}
	}
	return bestDelimiter
}

func readCSV(source *rowLimitReader, delimiter rune, table *table) error {
	reader := newCSVReader(source, delimiter)
	found, err := table.findHeader(reader.readRecord)
	if err != nil {
		return err
	}
	if err := table.acceptHeader(found); err != nil {
		return err
	}
	reader.startBody(len(found.cells))
	return table.readBody(found, reader.readRecord, func(_ Column, text string) string { return text })
}

// csvReader numbers records as a spreadsheet does: a blank line is a row, and a line break inside a cell is not.
type csvReader struct {
	source            *rowLimitReader
	parser            *csv.Reader
	headerCellCount   int
	embeddedLineCount int
	lastNumber        int
}

func newCSVReader(source *rowLimitReader, delimiter rune) *csvReader {
	parser := csv.NewReader(source)
	parser.Comma = delimiter
	parser.FieldsPerRecord = -1
	parser.TrimLeadingSpace = delimiter != '\t'
	parser.LazyQuotes = true
	return &csvReader{source: source, parser: parser}
}

// startBody ends the leniency that title rows get. In data, a stray quote or delimiter would move values between cells.
func (r *csvReader) startBody(headerCellCount int) {
	r.parser.LazyQuotes = false
	r.headerCellCount = headerCellCount
}

func (r *csvReader) readRecord() (record, error) {
	r.source.startRow()
	cells, err := r.parser.Read()
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError && r.source.rowByteCount <= maxRowBytes {
		return record{}, newError(parseError.StartLine-r.embeddedLineCount, "",
			"a quotation mark is misplaced or never closed; put the whole cell in quotation marks and double those inside it")
	}
	if err != nil {
		return record{}, describeReadError(err, r.lastNumber+1)
	}
	lineNumber, _ := r.parser.FieldPos(0)
	next := record{number: lineNumber - r.embeddedLineCount, cells: cells}
	r.lastNumber = next.number
	for _, text := range cells {
		r.embeddedLineCount += strings.Count(text, "\n")
	}
	if r.headerCellCount > 0 && len(cells) > r.headerCellCount && !next.isBlank() {
		return record{}, newError(next.number, "", "the row has %d cells and the header has %d; put quotation marks around a value that contains %q",
			len(cells), r.headerCellCount, r.parser.Comma)
	}
	return next, nil
}
