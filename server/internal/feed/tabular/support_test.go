package tabular_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"novalane/server/internal/feed/tabular"
)

var columns = []tabular.Column{
	{Name: "lease_ref", Aliases: []string{"Lease reference"}, IsRequired: true},
	{Name: "amount", IsRequired: true, IsNumber: true},
	{Name: "as_of", IsDate: true},
}

func readContent(t *testing.T, content string) (rows []tabular.Row, summary tabular.Summary, err error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "upload")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	file, err := os.Open(path)
	require.NoError(t, err)
	defer file.Close()
	summary, err = tabular.Read(file, columns, func(row tabular.Row) error {
		if len(rows) < 10 {
			rows = append(rows, row)
		}
		return nil
	})
	return rows, summary, err
}

func mustReadRows(t *testing.T, content string) []tabular.Row {
	t.Helper()
	rows, _, err := readContent(t, content)
	require.NoError(t, err)
	return rows
}

func mustReadFault(t *testing.T, content string) *tabular.Error {
	t.Helper()
	_, _, err := readContent(t, content)
	fault, isFault := errors.AsType[*tabular.Error](err)
	require.True(t, isFault, "error: %v", err)
	return fault
}

func addSheet(t testing.TB, workbook *excelize.File, name string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(name)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
	}
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) string {
	t.Helper()
	encoded, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return encoded.String()
}

// replacePart returns workbook with content in place of its part partName.
func replacePart(t *testing.T, workbook, partName, content string) string {
	source, err := zip.NewReader(strings.NewReader(workbook), int64(len(workbook)))
	require.NoError(t, err)
	var encoded bytes.Buffer
	archive := zip.NewWriter(&encoded)
	for _, part := range source.File {
		if part.Name != partName {
			require.NoError(t, archive.Copy(part))
		}
	}
	writer, err := archive.CreateHeader(&zip.FileHeader{Name: partName})
	require.NoError(t, err)
	_, err = io.WriteString(writer, content)
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return encoded.String()
}

func replaceRows(t *testing.T, workbook, rowsXML string) string {
	return replacePart(t, workbook, sheetPart, "<worksheet><sheetData>"+rowsXML+"</sheetData></worksheet>")
}
