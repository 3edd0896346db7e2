package tabular

import (
	"archive/zip"
	"cmp"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/xuri/excelize/v2"

	"novalane/server/internal/apperror"
)

const (
	// maxInMemoryPartBytes is the size above which excelize unpacks a sheet or the shared strings to a temporary file.
	maxInMemoryPartBytes = 4 << 20
	// maxInMemoryBytes bounds the remaining parts, such as styles and pictures, which excelize holds in memory.
	maxInMemoryBytes = 50 << 20
)

var errUnreadableWorkbook = apperror.UnsupportedMediaType("the file is a damaged workbook or another kind of ZIP archive; save it as XLSX or CSV UTF-8")

// sheet is a worksheet that has been read up to its header.
type sheet struct {
	name      string
	rows      *excelize.Rows
	rowNumber int
	header    header
}

func readWorkbook(file *os.File, table *table) error {
	if err := checkUnpackedSize(file); err != nil {
		return err
	}
	workbook, err := excelize.OpenFile(file.Name(), excelize.Options{UnzipSizeLimit: MaxUnpackedBytes, UnzipXMLSizeLimit: maxInMemoryPartBytes})
	if workbook != nil {
		defer workbook.Close()
	}
	if err != nil {
		return errUnreadableWorkbook
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return errUnreadableWorkbook
	}
	isDate1904 := properties.Date1904 != nil && *properties.Date1904

	name, err := selectSheet(workbook, table)
	if err != nil {
		return err
	}
	selected, err := openSheet(workbook, name, table)
	if err != nil {
		return err
	}
	defer selected.rows.Close()
	if err := table.acceptHeader(selected.header); err != nil {
		return err
	}
	return table.readBody(selected.header, selected.readRecord, func(column Column, text string) string {
		if column.IsDate {
			return formatDateSerial(text, isDate1904)
		}
		return formatStoredNumber(column, text)
	})
}

// checkUnpackedSize trusts the archive's directory, because archive/zip refuses a part that outgrows its stated size.
func checkUnpackedSize(file *os.File) error {
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("read size of workbook: %w", err)
	}
	archive, err := zip.NewReader(file, info.Size())
	if err != nil {
		return errUnreadableWorkbook
	}
	var unpackedBytes, inMemoryBytes uint64
	for _, part := range archive.File {
		if unpackedBytes += min(part.UncompressedSize64, MaxUnpackedBytes+1); unpackedBytes > MaxUnpackedBytes {
			return apperror.TooLarge("the workbook exceeds the limit of 500 MB unpacked")
		}
		name := strings.ToLower(part.Name)
		isStreamed := strings.HasPrefix(name, "xl/worksheets/sheet") || name == "xl/sharedstrings.xml"
		if !isStreamed || part.UncompressedSize64 <= maxInMemoryPartBytes {
			inMemoryBytes += part.UncompressedSize64
		}
	}
	if inMemoryBytes > maxInMemoryBytes {
		return apperror.TooLarge("the workbook exceeds the limit of 50 MB of pictures, styles and other sheets; save the rows as a new workbook")
	}
	return nil
}

// selectSheet returns the one visible sheet that has the required columns or, failing that, the closest.
func selectSheet(workbook *excelize.File, table *table) (string, error) {
	best := &sheet{}
	for _, name := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		candidate, err := openSheet(workbook, name, table)
		if err != nil {
			return "", err
		}
		_ = candidate.rows.Close()
		switch {
		case candidate.header.isComplete() && best.header.isComplete():
			return "", newError(candidate.header.number, "", "the sheets %q and %q both have these columns; keep one", best.name, name)
		case candidate.header.isComplete():
			best = candidate
		case !best.header.isComplete() && len(candidate.header.columnsByIndex) > len(best.header.columnsByIndex):
			best = candidate
		}
	}
	return cmp.Or(best.name, workbook.GetSheetName(0)), nil
}

func openSheet(workbook *excelize.File, name string, table *table) (*sheet, error) {
	rows, err := workbook.Rows(name)
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	opened := &sheet{name: name, rows: rows}
	if opened.header, err = table.findHeader(opened.readRecord); err != nil {
		_ = rows.Close()
		return nil, err
	}
	return opened, nil
}

// readRecord reads stored values, because a cell's display format may round an amount or put the month first.
func (s *sheet) readRecord() (record, error) {
	if !s.rows.Next() {
		if s.rows.Error() != nil {
			return record{}, errUnreadableWorkbook
		}
		return record{}, io.EOF
	}
	s.rowNumber++
	cells, err := s.rows.Columns(excelize.Options{RawCellValue: true})
	if err != nil {
		return record{}, errUnreadableWorkbook
	}
	return record{number: s.rowNumber, cells: cells}, nil
}
