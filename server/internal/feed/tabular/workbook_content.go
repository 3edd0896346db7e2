package tabular

import (
	"archive/zip"
	"bufio"
	"bytes"
	"errors"
	"io"

	"novalane/server/internal/apperror"
)

// maxSharedStringCount bounds excelize's index of the shared strings, which takes 40 bytes for each.
const maxSharedStringCount = 5_000_000

var errOversizedRow = apperror.TooLarge("a row of the workbook exceeds the limit of 1 MB")

// contentCheck measures the items of a workbook from their tags alone. An item is a sheet's <row> or a shared string's <si>.
type contentCheck struct {
	// requiredColumnCount is the fewest values in a row of data. Title rows and empty rows have fewer, and are not counted.
	requiredColumnCount int
	// reader serves every part. Its buffer of maxRowBytes bounds a segment.
	reader *bufio.Reader

	isInItem       bool
	itemBytes      int
	itemValueCount int

	sheetRowCount        int
	maxRowValueCount     int
	sharedStringCount    int
	maxSharedStringBytes int
}

func newContentCheck(requiredColumnCount int) *contentCheck {
	return &contentCheck{requiredColumnCount: requiredColumnCount, reader: bufio.NewReaderSize(nil, maxRowBytes)}
}

func (c *contentCheck) readPart(part *zip.File) error {
	content, err := part.Open()
	if err != nil {
		return errUnreadableWorkbook
	}
	defer content.Close()
	c.isInItem, c.sheetRowCount = false, 0
	c.reader.Reset(content)
	for {
		segment, err := c.reader.ReadSlice('<')
		if errors.Is(err, bufio.ErrBufferFull) {
			return errOversizedRow
		}
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return errUnreadableWorkbook
		}
		if err := c.addSegment(segment[:len(segment)-1]); err != nil {
			return err
		}
	}
}

// addSegment takes a tag without its "<", and the text that follows it.
func (c *contentCheck) addSegment(segment []byte) error {
	if c.itemBytes += len(segment) + 1; c.isInItem && c.itemBytes > maxRowBytes {
		return errOversizedRow
	}
	tag, text, _ := bytes.Cut(segment, []byte(">"))
	tag, isEndTag := bytes.CutPrefix(tag, []byte("/"))
	tag, isEmptyElement := bytes.CutSuffix(tag, []byte("/"))
	switch name := getLocalName(tag); string(name) {
	case "v", "t":
		if !isEndTag && len(bytes.TrimSpace(text)) > 0 {
			c.itemValueCount++
		}
	case "row", "si":
		if !isEndTag {
			c.isInItem, c.itemBytes, c.itemValueCount = true, 0, 0
		}
		if isEndTag || isEmptyElement {
			return c.endItem(string(name) == "row")
		}
	}
	return nil
}

func (c *contentCheck) endItem(isRow bool) error {
	c.isInItem = false
	if isRow {
		c.maxRowValueCount = max(c.maxRowValueCount, c.itemValueCount)
		if c.itemValueCount >= c.requiredColumnCount {
			c.sheetRowCount++
		}
	} else {
		c.sharedStringCount++
		c.maxSharedStringBytes = max(c.maxSharedStringBytes, c.itemBytes)
	}
	const headerRowCount = 1
	switch {
	case c.sheetRowCount > headerRowCount+MaxRowCount:
		return apperror.TooLarge("a sheet of the workbook exceeds the limit of 500,000 rows")
	case c.sharedStringCount > maxSharedStringCount:
		return apperror.TooLarge("the workbook exceeds the limit of 5,000,000 different texts; remove the columns and sheets that are not imported")
	// excelize copies a shared string for each cell that refers to it.
	case c.maxRowValueCount*c.maxSharedStringBytes > maxInMemoryBytes:
		return apperror.TooLarge("the workbook's widest row (%d cells) times its longest text (%d bytes) exceeds the limit of 50 MB",
			c.maxRowValueCount, c.maxSharedStringBytes)
	default:
		return nil
	}
}

// getLocalName returns the name of tag without its namespace prefix.
func getLocalName(tag []byte) []byte {
	startIndex := 0
	for index, character := range tag {
		switch character {
		case ':':
			startIndex = index + 1
		case ' ', '\t', '\r', '\n':
			return tag[startIndex:index]
		}
	}
	return tag[startIndex:]
}
