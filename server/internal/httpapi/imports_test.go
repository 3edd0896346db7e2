package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/feed"
	"novalane/server/internal/testsupport/apitest"
)

func postBalanceFile(account apitest.Account, query, available string) apitest.Response {
	content := "lease_ref,available\n" + account.Lease.LeaseRef + "," + available
	return account.Feed.Send(http.MethodPost, "/feed/balances?"+query, "text/csv", strings.NewReader(content))
}

// repeatingReader yields one byte without end.
type repeatingReader byte

func (r repeatingReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = byte(r)
	}
	return len(buffer), nil
}

func TestImportTakesAsOfFromQuery(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	actual := apitest.Decode[api.ImportResult](postBalanceFile(account, "as_of=2027-01-09", "1842.15"), http.StatusOK)

	require.Equal(t, api.ImportResult{CreatedCount: 1}, actual)
	require.Equal(t, "1842.15", apitest.Get[api.Balance](account.Client, "/balance").Available.String())
}

func TestImportRefusesInvalidAsOfInQuery(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	body := postBalanceFile(account, "as_of=yesterday", "5").RequireError(http.StatusUnprocessableEntity, "invalid_request")

	require.Contains(t, body.FieldErrors, "as_of")
}

func TestDryRunReportsAndWritesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	expectedEntryCount := server.CountRows("audit_entries")

	actual := apitest.Decode[api.ImportResult](postBalanceFile(account, "as_of=2027-01-09&dry_run=true", "5"), http.StatusOK)

	require.Equal(t, api.ImportResult{CreatedCount: 1}, actual)
	require.Equal(t, []int{0, 0, expectedEntryCount}, []int{server.CountRows("balances"), server.CountRows("imports"), server.CountRows("audit_entries")})
}

func TestRefusedImportListsRowErrors(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	body := postBalanceFile(account, "as_of=2027-01-09", "").RequireError(http.StatusUnprocessableEntity, "invalid_rows")

	require.Equal(t, &[]api.RowError{{RowNumber: 2, ColumnName: "available", Message: "a value is required"}}, body.RowErrors)
}

func TestImportRefusesMultipartForm(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	account.Feed.PostFile("/feed/leases", nil, "leases.csv", []byte("lease_ref")).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
}

func TestImportOfUnknownLengthStopsAtLimit(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	response := account.Feed.Send(http.MethodPost, "/feed/leases", "text/csv", io.LimitReader(repeatingReader('x'), feed.MaxFileBytes+1))

	require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "too_large").Message, "100 MB")
}
