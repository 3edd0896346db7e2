package tabular

import (
	"bufio"
	"bytes"
	"errors"
	"io"
	"regexp"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"novalane/server/internal/apperror"
)

// previewBytes is how much text decides the format and the delimiter.
const previewBytes = 64 << 10

// jsonPattern tells JSON from a CSV file whose first header is in brackets.
var jsonPattern = regexp.MustCompile(`^\s*(\{|\[\s*([\[\]{"\d]|$))`)

func readText(file io.Reader, table *table) error {
	decoded := transform.NewReader(file, transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator))
	buffered := bufio.NewReaderSize(&lineEndReader{source: decoded}, previewBytes)
	// A transform.Reader repeats its error, so a failure here is reported later with its row number.
	preview, _ := buffered.Peek(previewBytes)
	if jsonPattern.Match(preview) {
		return readJSON(&rowLimitReader{source: buffered}, table)
	}
	return readCSV(&rowLimitReader{source: buffered}, table.detectDelimiter(preview), table)
}

// describeReadError gives an encoding error its row number and its remedy.
func describeReadError(err error, rowNumber int) error {
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return newError(rowNumber, "", `the text is not UTF-8; in Excel, use Save As and choose "CSV UTF-8" or "Excel Workbook"`)
	}
	return err
}

// lineEndReader turns CRLF and a lone CR into LF.
type lineEndReader struct {
	source    io.Reader
	isAfterCR bool
}

func (r *lineEndReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if !r.isAfterCR && !bytes.ContainsRune(buffer[:byteCount], '\r') {
		return byteCount, err
	}
	output := buffer[:0]
	for _, character := range buffer[:byteCount] {
		if character == '\r' {
			output = append(output, '\n')
		} else if character != '\n' || !r.isAfterCR {
			output = append(output, character)
		}
		r.isAfterCR = character == '\r'
	}
	return len(output), err
}

// rowLimitReader bounds the memory of a decoder, which holds one whole row.
type rowLimitReader struct {
	source       io.Reader
	rowByteCount int
}

func (r *rowLimitReader) startRow() { r.rowByteCount = 0 }

func (r *rowLimitReader) Read(buffer []byte) (int, error) {
	if r.rowByteCount > maxRowBytes {
		return 0, apperror.TooLarge("a row exceeds the limit of 1 MB; look for a quotation mark that is never closed")
	}
	byteCount, err := r.source.Read(buffer[:min(len(buffer), previewBytes)])
	r.rowByteCount += byteCount
	return byteCount, err
}
