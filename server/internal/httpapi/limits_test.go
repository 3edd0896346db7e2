package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport/apitest"
)

const (
	replyTimeout    = 30 * time.Second
	formContentType = "multipart/form-data; boundary=limit"
	formFileHeader  = "--limit\r\nContent-Disposition: form-data; name=\"file\"; filename=\"large\"\r\n\r\n"
	formTextHeader  = "--limit\r\nContent-Disposition: form-data; name=\"text\"\r\n\r\n"
	// oversizeBytes is how far past its limit a body goes: beyond the allowance for multipart framing.
	oversizeBytes = 32 << 10
)

// requireUnfinishedBodyRefused never ends its request, so it gets a reply only if the server does not wait for the rest.
func requireUnfinishedBodyRefused(t *testing.T, serverURL, token, path, headers, body, expectedLimit string) {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(serverURL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(replyTimeout)))

	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: novalane\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n%s", path, token, headers, body)
	require.NoError(t, err)

	reply, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer reply.Body.Close()
	replyBody, err := io.ReadAll(reply.Body)
	require.NoError(t, err)
	require.Equal(t, http.StatusRequestEntityTooLarge, reply.StatusCode, "body: %s", replyBody)
	require.Contains(t, string(replyBody), expectedLimit)
}

func TestDeclaredBodyPastLimitIsRefusedBeforeItIsSent(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	for _, testCase := range []struct {
		path, token, expectedLimit string
		sizeBytes                  int
	}{
		{"/auth/email/start", "", "64 KB", 64<<10 + 1},
		{"/claims", account.Client.Token, "64 KB", 64<<10 + 1},
		{"/media", account.Client.Token, "3 MB", 3<<20 + oversizeBytes},
		{"/feed/statements", account.Feed.Token, "20 MB", 20<<20 + oversizeBytes},
		{"/feed/leases", account.Feed.Token, "100 MB", 100<<20 + 1},
	} {
		t.Run(testCase.path, func(t *testing.T) {
			headers := fmt.Sprint("Content-Length: ", testCase.sizeBytes)
			requireUnfinishedBodyRefused(t, server.URL, testCase.token, testCase.path, headers, "", testCase.expectedLimit)
		})
	}
}

func TestChunkedBodyPastLimitIsRefusedBeforeItEnds(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	for _, testCase := range []struct {
		name, path, token, contentType, prefix, expectedLimit string
		sizeBytes                                             int
	}{
		{"JSON", "/claims", account.Client.Token, "application/json", "", "64 KB", 64<<10 + 1},
		{"receipt", "/media", account.Client.Token, formContentType, formFileHeader, "3 MB", 3<<20 + oversizeBytes},
		{"text field", "/media", account.Client.Token, formContentType, formTextHeader, "3 MB", 3<<20 + oversizeBytes},
		{"statement", "/feed/statements", account.Feed.Token, formContentType, formFileHeader, "20 MB", 20<<20 + oversizeBytes},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			headers := "Transfer-Encoding: chunked\r\nContent-Type: " + testCase.contentType
			content := testCase.prefix + strings.Repeat(" ", testCase.sizeBytes)
			chunk := fmt.Sprintf("%x\r\n%s\r\n", len(content), content)
			requireUnfinishedBodyRefused(t, server.URL, testCase.token, testCase.path, headers, chunk, testCase.expectedLimit)
		})
	}
	require.Empty(t, server.ListMediaFiles())
}

func TestJSONBodyAtLimitIsAccepted(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()
	body := "{}" + strings.Repeat(" ", 64<<10-2)

	account.Client.Send(http.MethodPut, "/prefs", "application/json", strings.NewReader(body)).RequireStatus(http.StatusOK)
}

func TestNoteOrReasonPastLimitIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	values, text := createOwnedValues(server, account), strings.Repeat("é", 1001)
	claimPath := "/feed/claims/" + values.idsByResource["claims"] + "/decision"
	requestPath := "/feed/budget-requests/" + values.idsByResource["budget-requests"] + "/decision"

	for _, response := range []apitest.Response{
		account.Client.Post("/budget-requests", map[string]any{"category_id": values.fields["category_id"], "new_annual": "3900", "note": text}),
		account.Feed.Post(claimPath, map[string]any{"state": "rejected", "reason": text}),
		account.Feed.Post(requestPath, map[string]any{"state": "declined", "reason": text}),
	} {
		require.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "invalid_request").Message, "1000")
	}
}

func TestEveryListHasPagesOfAtMost200Items(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	values := createOwnedValues(server, account)
	lists := slices.DeleteFunc(listProtectedRoutes(t), func(route documentedRoute) bool {
		return route.definition.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil
	})
	require.NotEmpty(t, lists)

	for _, route := range lists {
		target, _, _ := route.buildRequest(t, values)
		client := route.selectClient(account)

		client.Get(target + "&limit=200").RequireStatus(http.StatusOK)
		refusal := client.Get(target+"&limit=201").RequireError(http.StatusUnprocessableEntity, "invalid_request")
		require.Contains(t, refusal.Message, "200", target)
	}
}
