package faults

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport/apitest"
)

// requireTruncatedRequestFails sends write without the last missingByteCount bytes of its body, as a lost network leaves it.
// It closes only its own direction of the connection, so that the reply shows when the server has finished.
func (f *fixture) requireTruncatedRequestFails(write request, missingByteCount int) {
	t, body := f.T, write.body.(encodedBody)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))

	_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: novalane\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		write.method, write.path, write.token, body.contentType, len(body.content), body.content[:len(body.content)-missingByteCount])
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.GreaterOrEqual(t, response.StatusCode, http.StatusBadRequest)
}

func TestTruncatedPhotoIsStoredOnlyByRetry(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	contentType, content := apitest.EncodeForm(t, nil, "receipt.jpg", apitest.GenerateJPEG(t))
	upload := request{http.MethodPost, "/media?ocr=false", owner.Client.Token, encodedBody{contentType, content}}

	f.requireTruncatedRequestFails(upload, 100)
	f.requireAcknowledged(upload, instance.url)

	require.Equal(t, 1, f.countRows("uploads"))
	require.Len(t, f.ListMediaFiles(), 1)
}

func TestImportTruncatedAfterWholeRowStoresNothing(t *testing.T) {
	f := newFixture(t)
	owner := f.addAccount()
	firstRow, lastRow := "T-1,"+owner.Lease.LeaseRef+",Fuel,2027-01-08,1.00\n", "T-2,"+owner.Lease.LeaseRef+",Fuel,2027-01-08,2.00\n"
	content := "transaction_ref,lease_ref,category,date,amount\n" + firstRow + lastRow
	upload := request{http.MethodPost, "/feed/transactions", owner.Feed.Token, encodedBody{"text/csv", []byte(content)}}

	f.requireTruncatedRequestFails(upload, len(lastRow))

	require.Zero(t, f.countRows("transactions"))
}
