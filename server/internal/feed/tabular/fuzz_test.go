package tabular_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed/tabular"
)

// requireRowsOrRefusal fails for an error that the client would see as status 500, or that the history could not store.
func requireRowsOrRefusal(t *testing.T, content string) {
	rows, summary, err := readContent(t, content)
	_, isFault := errors.AsType[*tabular.Error](err)
	_, isRefusal := apperror.From(err)
	require.True(t, err == nil || isFault || isRefusal, "error: %v", err)
	if err != nil {
		require.NotContains(t, err.Error(), "\x00")
	}
	require.NotContains(t, strings.Join(summary.IgnoredColumns, ""), "\x00")
	for index := 1; index < len(rows); index++ {
		require.Greater(t, rows[index].Number, rows[index-1].Number)
	}
}

func FuzzReadText(f *testing.F) {
	f.Add("Title\nlease_ref;amount;as_of\r\n\"L\n1\";5;\rL-2;6")
	f.Add("\xFF\xFEa\x00m\x00o\x00u\x00n\x00t\x00")
	f.Add(`[{"lease_ref": "L-1", "amount": 5e2, "as_of": null, "x": [true]}]`)
	f.Fuzz(requireRowsOrRefusal)
}

// FuzzReadWorksheet varies the sheet's XML, because a change to the archive's bytes only fails its checksum.
func FuzzReadWorksheet(f *testing.F) {
	template := encodeHeaderWorkbook(f)
	f.Add(headerXML + `<row r="3"><c r="A3" t="inlineStr"><is><t>L-1</t></is></c><c r="B3" s="1"><v>5E2</v></c><c t="d"><v>2027-01-09</v></c></row>`)
	f.Add(headerXML + `<row><c t="s"><v>-1</v></c><c t="s"><v>99</v></c><c r="XFD2" t="b"><f>A1</f><v>1</v></c></row>`)
	f.Fuzz(func(t *testing.T, rowsXML string) {
		requireRowsOrRefusal(t, replaceRows(t, template, rowsXML))
	})
}
