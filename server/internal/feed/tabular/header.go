package tabular

import (
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"

	"novalane/server/internal/feed/cell"
)

const (
	maxTitleRowCount      = 50
	maxIgnoredColumnCount = 50
)

// record is one line of a CSV file or a worksheet.
type record struct {
	number int
	cells  []string
}

// recordReader returns the next record, or io.EOF.
type recordReader func() (record, error)

// header is a record and the known columns that it names, by cell index.
type header struct {
	record
	columnsByIndex map[int]Column
	missingNames   []string
}

func normalizeHeader(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

// findHeader reads up to the first record that names every required column. Failing that, it returns the closest record.
func (t *table) findHeader(readRecord recordReader) (header, error) {
	var closest header
	for range maxTitleRowCount {
		next, err := readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return closest, err
		}
		candidate := t.matchHeader(next)
		if candidate.isComplete() {
			return candidate, nil
		}
		if len(candidate.columnsByIndex) > len(closest.columnsByIndex) {
			closest = candidate
		}
	}
	return closest, nil
}

func (t *table) matchHeader(source record) header {
	matched := header{record: source, columnsByIndex: map[int]Column{}}
	foundNames := map[string]bool{}
	for index, text := range source.cells {
		if column, isKnown := t.columnsByHeader[normalizeHeader(text)]; isKnown {
			matched.columnsByIndex[index] = column
			foundNames[column.Name] = true
		}
	}
	for _, column := range t.columns {
		if column.IsRequired && !foundNames[column.Name] {
			matched.missingNames = append(matched.missingNames, column.Name)
		}
	}
	return matched
}

func (h header) isComplete() bool { return len(h.columnsByIndex) > 0 && len(h.missingNames) == 0 }

// acceptHeader refuses a header that lacks or repeats a column, and notes the columns that are not read.
func (t *table) acceptHeader(found header) error {
	if len(found.columnsByIndex) == 0 {
		return newError(1, "", "the file has no header row; one of its first %d rows must name the columns, such as %s", maxTitleRowCount, t.columns[0].Name)
	}
	if len(found.missingNames) > 0 {
		return newError(found.number, found.missingNames[0], "the header has no column for %s", strings.Join(found.missingNames, ", "))
	}
	foundNames := map[string]bool{}
	for index, text := range found.cells {
		column, isKnown := found.columnsByIndex[index]
		if !isKnown {
			t.ignoreColumn(text)
			continue
		}
		if foundNames[column.Name] {
			return newError(found.number, column.Name, "the header has two columns for %s; remove one", column.Name)
		}
		foundNames[column.Name] = true
	}
	return nil
}

func (t *table) ignoreColumn(text string) {
	ignored := t.summary.IgnoredColumns
	if len(ignored) == maxIgnoredColumnCount || slices.Contains(ignored, text) {
		return
	}
	if name, err := cell.ParseText(text); err == nil && name != "" && !slices.Contains(ignored, name) {
		t.summary.IgnoredColumns = append(ignored, name)
	}
}

// readBody adds each record below the header that is not blank. A short record ends in empty cells.
func (t *table) readBody(found header, readRecord recordReader, convert func(Column, string) string) error {
	for {
		next, err := readRecord()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if next.isBlank() {
			continue
		}
		row := Row{Number: next.number, Values: make(map[string]string, len(found.columnsByIndex))}
		for index, column := range found.columnsByIndex {
			row.Values[column.Name] = ""
			if index < len(next.cells) {
				row.Values[column.Name] = convert(column, strings.TrimSpace(next.cells[index]))
			}
		}
		if err := t.addRow(row); err != nil {
			return err
		}
	}
}

func (r record) isBlank() bool {
	return !slices.ContainsFunc(r.cells, func(text string) bool { return cell.NormalizeSpace(text) != "" })
}
