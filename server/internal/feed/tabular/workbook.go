package tabular

import (
	"archive/zip"
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"

	"github.com/xuri/excelize/v2"
	"golang.org/x/net/html/charset"

	"novalane/server/internal/apperror"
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
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("read size of workbook: %w", err)
	}
	archive, err := zip.NewReader(file, info.Size())
	if err != nil {
		return errUnreadableWorkbook
	}
	if err := checkWorkbookLimits(archive.File, table.countRequiredColumns()); err != nil {
		return err
	}
	// After an early return, this goroutine ends when the caller closes file.
	isWellFormed := make(chan bool, 1)
	go func() { isWellFormed <- !slices.ContainsFunc(filterDataParts(archive.File), isMalformedXML) }()
	if err := readSelectedSheet(file.Name(), table); err != nil {
		return err
	}
	if !<-isWellFormed {
		return errUnreadableWorkbook
	}
	return nil
}

// isMalformedXML is needed because excelize takes a syntax error for the end of a sheet, and so drops the remaining rows.
func isMalformedXML(part *zip.File) bool {
	content, err := part.Open()
	if err != nil {
		return true
	}
	defer content.Close()
	decoder := xml.NewDecoder(content)
	decoder.CharsetReader = charset.NewReaderLabel
	for err == nil {
		_, err = decoder.Token()
	}
	return !errors.Is(err, io.EOF)
}

func readSelectedSheet(path string, table *table) error {
	workbook, err := excelize.OpenFile(path, excelize.Options{UnzipSizeLimit: MaxUnpackedBytes, UnzipXMLSizeLimit: maxInMemoryPartBytes})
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
