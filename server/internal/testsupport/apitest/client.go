package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
)

// httpClient keeps no idle connection, which would delay a server's shutdown, and follows no redirect.
var httpClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client sends requests with one credential. Header is sent with every request.
type Client struct {
	Token   string
	Header  http.Header
	t       testing.TB
	baseURL string
}

// NewClient returns a client for the server at baseURL.
func NewClient(t testing.TB, baseURL, token string) *Client {
	return &Client{Token: token, Header: http.Header{}, t: t, baseURL: baseURL}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, "", nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, "", nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.sendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.sendJSON(http.MethodPut, path, body) }

// PostFile sends a multipart form of fields, and content as the field "file".
func (c *Client) PostFile(path string, fields map[string]string, fileName string, content []byte) Response {
	contentType, body := EncodeForm(c.t, fields, fileName, content)
	return c.Send(http.MethodPost, path, contentType, bytes.NewReader(body))
}

func (c *Client) sendJSON(method, path string, body any) Response {
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", bytes.NewReader(encoded))
}

// Send sends a request, and fails the test if the reply does not match the OpenAPI document.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	reply, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer func() { _ = reply.Body.Close() }()
	replyBody, err := io.ReadAll(reply.Body)
	require.NoError(c.t, err)
	response := Response{Status: reply.StatusCode, Header: reply.Header, Body: replyBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response))
	return response
}

// Response is a reply that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus fails the test unless the reply has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the reply is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	body := Decode[api.ErrorBody](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// Decode fails the test unless the reply has expectedStatus, and returns its JSON body.
func Decode[Body any](response Response, expectedStatus int) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

// Get returns the JSON body of a GET request that must succeed.
func Get[Body any](client *Client, path string) Body {
	client.t.Helper()
	return Decode[Body](client.Get(path), http.StatusOK)
}
