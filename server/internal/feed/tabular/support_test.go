package tabular_test

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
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
