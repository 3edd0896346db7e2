package tabular_test

import (
	"archive/zip"
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed/tabular"
)

var headerRow = []any{"Lease reference", "Amount", "As of"}

// encodeArchive returns a ZIP archive whose one part claims to unpack to unpackedBytes.
func encodeArchive(t *testing.T, partName string, unpackedBytes uint64) string {
	var encoded bytes.Buffer
	archive := zip.NewWriter(&encoded)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: partName, Method: zip.Deflate, UncompressedSize64: unpackedBytes})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return encoded.String()
}

func TestWorkbookYieldsStoredValuesNotDisplayedOnes(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Sheet1", []any{"Balances"}, nil, headerRow, []any{1001, 1234.56, time.Date(2026, time.March, 4, 0, 0, 0, 0, time.UTC)})
	wholeDollars, err := workbook.NewStyle(&excelize.Style{NumFmt: 3})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B4", "B4", wholeDollars))

	rows := mustReadRows(t, encodeWorkbook(t, workbook))

	require.Equal(t, []tabular.Row{{Number: 4, Values: map[string]string{"lease_ref": "1001", "amount": "1234.56", "as_of": "2026-03-04"}}}, rows)
}

func TestWorkbookDropsFloatingPointNoise(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Sheet1", headerRow, []any{"12E3", 82.40000000000002, 46396.375})

	rows := mustReadRows(t, encodeWorkbook(t, workbook))

	require.Equal(t, map[string]string{"lease_ref": "12E3", "amount": "82.4", "as_of": "2027-01-09 09:00:00"}, rows[0].Values)
}

func TestWorkbookHonours1904DateSystem(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	addSheet(t, workbook, "Sheet1", headerRow, []any{"L-1", 5, 44934})

	require.Equal(t, "2027-01-09", mustReadRows(t, encodeWorkbook(t, workbook))[0].Values["as_of"])
}

func TestWorkbookUsesVisibleSheetWithColumns(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Sheet1", []any{"Notes"})
	addSheet(t, workbook, "Old", headerRow, []any{"L-old", 5})
	addSheet(t, workbook, "Data", headerRow, []any{"L-1", 5})
	require.NoError(t, workbook.SetSheetVisible("Old", false))

	require.Equal(t, "L-1", mustReadRows(t, encodeWorkbook(t, workbook))[0].Values["lease_ref"])
}

func TestWorkbookWithTwoDataSheetsIsRefused(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "June", headerRow)
	addSheet(t, workbook, "July", headerRow)

	require.Contains(t, mustReadFault(t, encodeWorkbook(t, workbook)).Message, `"June" and "July"`)
}

func TestOtherBinaryFormatsAreUnsupported(t *testing.T) {
	for _, content := range []string{"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "%PDF-1.7", "PK\x03\x04 truncated", encodeArchive(t, "leases.csv", 0)} {
		_, _, err := readContent(t, content)

		require.True(t, apperror.HasCode(err, "unsupported_media_type"), "%q: %v", content, err)
	}
}

func TestWorkbookWithMalformedSheetIsRefused(t *testing.T) {
	const unescapedRowXML = `<row><c t="str"><v>Smith & Sons</v></c><c><v>5</v></c></row>`

	_, _, err := readContent(t, replaceRows(t, encodeHeaderWorkbook(t), headerXML+dataRowXML+unescapedRowXML+dataRowXML))

	require.ErrorContains(t, err, "damaged workbook")
}
