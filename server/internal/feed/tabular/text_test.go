package tabular_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"novalane/server/internal/feed/tabular"
)

func TestSavedFormsYieldSameValues(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("lease_ref\tamount\r\nŠ-1\t1,234.50\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"clean":                "lease_ref,amount\nŠ-1,\"1,234.50\"\n",
		"byte-order mark":      "\uFEFF\"lease_ref\",amount\r\nŠ-1,\"1,234.50\"",
		"UTF-16 with tabs":     utf16,
		"carriage returns":     "lease_ref,amount\rŠ-1,\"1,234.50\"\r",
		"semicolons":           "lease_ref;amount\nŠ-1;1,234.50\n",
		"title rows":           "sep=;\nThe \"nightly\" export, by lease\nAmount;9\n\nlease_ref;amount\nŠ-1;1,234.50\n",
		"empty rows":           "lease_ref,amount\n,\n \nŠ-1,\"1,234.50\"\n,,,\n",
		"headers as words":     "AMOUNT ($), Lease Reference \n\"1,234.50\", Š-1 \n",
		"headers in brackets":  "[lease_ref],[amount]\nŠ-1,\"1,234.50\"\n",
		"extra columns":        "employer,lease_ref,amount,\nAcme,Š-1,\"1,234.50\",\n",
		"JSON":                 ` [{"Lease Ref": "Š-1", "amount": "1,234.50", "notes": {"a": [1]}}]`,
		"JSON with order mark": "\uFEFF[{\"lease_ref\": \"Š-1\", \"amount\": \"1,234.50\"}]\r\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows := mustReadRows(t, content)

			require.Len(t, rows, 1)
			require.Equal(t, map[string]string{"lease_ref": "Š-1", "amount": "1,234.50"}, rows[0].Values)
		})
	}
}

func TestRowNumbersMatchSpreadsheet(t *testing.T) {
	rows := mustReadRows(t, "Title\r\n\r\nlease_ref,amount\r\n\"L\r\n1\",1\r\n\r\nL-2,2\r\n")

	require.Equal(t, []int{4, 6}, []int{rows[0].Number, rows[1].Number})
}

func TestShortRowEndsInEmptyCells(t *testing.T) {
	rows := mustReadRows(t, "lease_ref,amount,as_of\nL-1,5\n")

	require.Equal(t, map[string]string{"lease_ref": "L-1", "amount": "5", "as_of": ""}, rows[0].Values)
}

func TestSummaryListsIgnoredColumns(t *testing.T) {
	_, summary, err := readContent(t, "lease_ref,Employer,amount,as off\nL-1,Acme,5,\n")

	require.NoError(t, err)
	require.Equal(t, tabular.Summary{RowCount: 1, IgnoredColumns: []string{"Employer", "as off"}}, summary)
}

func TestJSONTellsNullFromAbsentKey(t *testing.T) {
	rows := mustReadRows(t, `[{"as_of": null}, {}]`)

	require.Equal(t, []tabular.Row{{Number: 1, Values: map[string]string{"as_of": ""}}, {Number: 2, Values: map[string]string{}}}, rows)
}

func TestJSONNumbersLoseOnlyFloatingPointNoise(t *testing.T) {
	rows := mustReadRows(t, `[{"lease_ref": 12345678901234567890, "amount": 0.30000000000000004}, {"amount": 1.5e3}]`)

	require.Equal(t, map[string]string{"lease_ref": "12345678901234567890", "amount": "0.3"}, rows[0].Values)
	require.Equal(t, "1500", rows[1].Values["amount"])
}

func TestFaultNamesRowAndCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		content           string
		expectedRowNumber int
		expectedMessage   string
	}{
		"empty file":             {"", 1, "no header row"},
		"missing column":         {"Title\nlease_ref,total\nL-1,5\n", 2, "no column for amount"},
		"repeated column":        {"lease_ref,amount,Amount\n", 1, "two columns for amount"},
		"Windows-1252":           {"lease_ref,amount\nL-1,5\nZo\xEB,5\n", 3, "CSV UTF-8"},
		"unquoted comma":         {"lease_ref,amount,as_of\nL-1,1,234.50,\n", 2, "4 cells and the header has 3"},
		"unclosed quote":         {"lease_ref,amount\nL-1,\"5\nL-2,6\n", 2, "quotation mark"},
		"long cell":              {"lease_ref,amount\n" + strings.Repeat("x", 1001) + ",5\n", 2, "limit of 200 characters"},
		"JSON object":            {`{"items": []}`, 1, "one array"},
		"JSON array of arrays":   {`[{}, ["L-1"]]`, 2, "one array"},
		"JSON nested value":      {`[{"amount": [5]}]`, 1, "must be a string"},
		"JSON truncated":         {`[{"amount": 5}`, 2, "ends before"},
		"JSON with second array": {`[{}] [{}]`, 2, "one array"},
	} {
		t.Run(name, func(t *testing.T) {
			fault := mustReadFault(t, testCase.content)

			require.Equal(t, testCase.expectedRowNumber, fault.RowNumber)
			require.Contains(t, fault.Message, testCase.expectedMessage)
		})
	}
}

func TestLimitIsNamed(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expected string }{
		"rows":     {"lease_ref,amount\n" + strings.Repeat("L,1\n", tabular.MaxRowCount+1), "500,000 rows"},
		"CSV row":  {"lease_ref,amount\n" + strings.Repeat(",", 2<<20), "1 MB"},
		"CSV cell": {"lease_ref,amount\n\"" + strings.Repeat("x\n", 1<<20), "1 MB"},
		"JSON row": {`[{"amount": "` + strings.Repeat("1", 2<<20), "1 MB"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := readContent(t, testCase.content)

			require.ErrorContains(t, err, "too_large")
			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
