package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport/apitest"
)

func TestDeclaredBodyPastLimitIsRefusedBeforeItIsSent(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	cases := []struct{ path, token, expectedLimit string }{
		{"/claims", account.Client.Token, "64 KB"},
		{"/media", account.Client.Token, "3 MB"},
		{"/feed/statements", account.Feed.Token, "20 MB"},
		{"/feed/leases", account.Feed.Token, "100 MB"},
	}
	for _, testCase := range cases {
		t.Run(testCase.path, func(t *testing.T) {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
			require.NoError(t, err)
			defer connection.Close()

			_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: novalane\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n",
				testCase.path, testCase.token, 101<<20)
			require.NoError(t, err)

			reply, err := http.ReadResponse(bufio.NewReader(connection), nil)
			require.NoError(t, err)
			defer reply.Body.Close()
			body, err := io.ReadAll(reply.Body)
			require.NoError(t, err)
			require.Equal(t, http.StatusRequestEntityTooLarge, reply.StatusCode)
			require.Contains(t, string(body), testCase.expectedLimit)
		})
	}
}

func TestChunkedBodyPastLimitIsRefused(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(strings.Repeat(" ", 65<<10)))

	account.Client.Send(http.MethodPut, "/prefs", "application/json", bodyOfUnknownLength).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestInvalidBodyNamesItsField(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()
	categoryID := account.Lease.ID.String()
	cases := map[string]struct {
		body                        map[string]any
		expectedCode, expectedField string
	}{
		"missing field":    {map[string]any{"category_id": categoryID}, "invalid_request", "new_annual"},
		"number for money": {map[string]any{"category_id": categoryID, "new_annual": 3900}, "invalid_request", "new_annual"},
		"exponent":         {map[string]any{"category_id": categoryID, "new_annual": "1e3"}, "invalid_request", "new_annual"},
		"malformed UUID":   {map[string]any{"category_id": "7", "new_annual": "1"}, "invalid_request", "category_id"},
		"long note":        {map[string]any{"category_id": categoryID, "new_annual": "1", "note": strings.Repeat("a", 1001)}, "invalid_request", "note"},
		"NUL character":    {map[string]any{"category_id": categoryID, "new_annual": "1", "note": "a\x00"}, "invalid_text", "note"},
	}
	for name, testCase := range cases {
		body := account.Client.Post("/budget-requests", testCase.body).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)

		require.Contains(t, body.FieldErrors, testCase.expectedField, name)
	}
}

func TestImpossibleDateNamesItsField(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	response := account.Client.Post("/readings", map[string]any{"id": account.Driver.ID, "reading_km": 5, "date": "2027-02-30"})

	require.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "invalid_request").FieldErrors, "date")
}
