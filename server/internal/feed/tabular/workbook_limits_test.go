package tabular_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"novalane/server/internal/feed/tabular"
)

const (
	sheetPart         = "xl/worksheets/sheet1.xml"
	sharedStringsPart = "xl/sharedStrings.xml"
	// headerXML refers to the shared strings of encodeHeaderWorkbook.
	headerXML  = `<row r="1"><c t="s"><v>0</v></c><c t="s"><v>1</v></c><c t="s"><v>2</v></c></row>`
	dataRowXML = `<row><c><v>1</v></c><c><v>5</v></c></row>`
)

func encodeHeaderWorkbook(t testing.TB) string {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Sheet1", headerRow)
	return encodeWorkbook(t, workbook)
}

func requireRefusalBeforeFirstRow(t *testing.T, content, expectedMessage string) {
	t.Helper()
	rows, _, err := readContent(t, content)
	require.ErrorContains(t, err, expectedMessage)
	require.Empty(t, rows)
}

func TestWorkbookLimitsAreCheckedBeforeUnpacking(t *testing.T) {
	for expected, content := range map[string]string{
		"500 MB unpacked":   encodeArchive(t, sheetPart, tabular.MaxUnpackedBytes+1),
		"50 MB of pictures": encodeArchive(t, "xl/media/image1.png", 51<<20),
	} {
		_, _, err := readContent(t, content)

		require.ErrorContains(t, err, expected)
	}
}

func TestWorkbookWithOneRowTooManyIsRefusedBeforeParsing(t *testing.T) {
	content := replaceRows(t, encodeHeaderWorkbook(t), headerXML+strings.Repeat(dataRowXML, 500_001))

	requireRefusalBeforeFirstRow(t, content, "500,000 rows")
}

func TestWorkbookRowLimitExcludesTitleHeaderAndEmptyRows(t *testing.T) {
	const titleXML, emptyRowsXML = `<row><c><v>2027</v></c></row>`, `<row/><row><c s="1"/><c t="str"><f>""</f><v></v></c><c><v/></c></row>`
	// The cell reference "!" ends the parsing at the first row, after the limits have been checked.
	const damagedRowXML = `<row><c r="!"><v>1</v></c></row>`
	content := replaceRows(t, encodeHeaderWorkbook(t), damagedRowXML+titleXML+headerXML+strings.Repeat(dataRowXML, 500_000)+emptyRowsXML)

	requireRefusalBeforeFirstRow(t, content, "damaged workbook")
}

func TestWorkbookWithOversizedRowIsRefused(t *testing.T) {
	for name, rowXML := range map[string]string{
		"one long cell":    `<row><c t="str"><v>` + strings.Repeat("a", 2<<20) + `</v></c></row>`,
		"many short cells": `<row>` + strings.Repeat(`<c><v>1</v></c>`, 100_000) + `</row>`,
		"namespace prefix": `<x:row r="3">` + strings.Repeat(`<x:c><x:v>1</x:v></x:c>`, 100_000) + `</x:row>`,
	} {
		t.Run(name, func(t *testing.T) {
			requireRefusalBeforeFirstRow(t, replaceRows(t, encodeHeaderWorkbook(t), headerXML+dataRowXML+rowXML), "limit of 1 MB")
		})
	}
}

func TestWorkbookRowSizeExcludesHyperlinks(t *testing.T) {
	hyperlinksXML := "<hyperlinks>" + strings.Repeat(`<hyperlink ref="A2" location="A1"/>`, 100_000) + "</hyperlinks>"
	content := replacePart(t, encodeHeaderWorkbook(t), sheetPart, "<worksheet><sheetData>"+headerXML+dataRowXML+"</sheetData>"+hyperlinksXML+"</worksheet>")

	require.Len(t, mustReadRows(t, content), 1)
}

func TestWorkbookWithTooManySharedStringsIsRefused(t *testing.T) {
	content := replacePart(t, encodeHeaderWorkbook(t), sharedStringsPart, "<sst>"+strings.Repeat("<si/>", 5_000_001)+"</sst>")

	requireRefusalBeforeFirstRow(t, content, "5,000,000 different texts")
}

func TestWorkbookThatRepeatsLongTextAcrossRowIsRefused(t *testing.T) {
	content := replaceRows(t, encodeHeaderWorkbook(t), "<row>"+strings.Repeat(`<c t="s"><v>0</v></c>`, 2000)+"</row>")
	content = replacePart(t, content, sharedStringsPart, "<sst><si><t>"+strings.Repeat("a", 32_000)+"</t></si></sst>")

	requireRefusalBeforeFirstRow(t, content, "widest row (2000 cells)")
}
