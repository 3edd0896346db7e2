package console_test

import (
	"bytes"
	"html"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport/apitest"
)

const (
	sessionCookieName = "novalane_staff"
	noticeCookieName  = "novalane_notice"
)

var tagPattern = regexp.MustCompile(`<[^>]*>`)

// browser sends requests with one session cookie, and follows no redirect.
type browser struct {
	*apitest.Client
	t testing.TB
}

func newBrowser(server *apitest.Server, sessionToken string) browser {
	client := server.NewClient("")
	client.Header.Set("Cookie", sessionCookieName+"="+sessionToken)
	return browser{client, server.T}
}

type upload struct{ fileName, content string }

// submission is the body of a form. It is multipart when it has files.
type submission struct {
	fields url.Values
	files  []upload
}

func (b browser) sendSubmission(path string, body submission) apitest.Response {
	if body.files == nil {
		return b.Send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(body.fields.Encode()))
	}
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	for name := range body.fields {
		require.NoError(b.t, writer.WriteField(name, body.fields.Get(name)))
	}
	for _, file := range body.files {
		part, err := writer.CreateFormFile("file", file.fileName)
		require.NoError(b.t, err)
		_, err = io.WriteString(part, file.content)
		require.NoError(b.t, err)
	}
	require.NoError(b.t, writer.Close())
	return b.Send(http.MethodPost, path, writer.FormDataContentType(), &content)
}

func (b browser) postForm(path string, fields url.Values) apitest.Response {
	return b.sendSubmission(path, submission{fields: fields})
}

// getText returns the visible text of a page that must load.
func (b browser) getText(path string) string {
	b.t.Helper()
	return extractText(b.Get(path).RequireStatus(http.StatusOK))
}

// getVersion returns the hidden version field of the form at path.
func (b browser) getVersion(path string) string {
	b.t.Helper()
	return findInputValue(b.t, b.Get(path), "version")
}

func extractText(response apitest.Response) string {
	text := html.UnescapeString(tagPattern.ReplaceAllString(string(response.Body), " "))
	return strings.Join(strings.Fields(text), " ")
}

func findInputValue(t testing.TB, response apitest.Response, name string) string {
	t.Helper()
	match := regexp.MustCompile(`name="` + name + `"[^>]* value="([^"]*)"`).FindSubmatch(response.Body)
	require.NotNil(t, match, "no input named %s", name)
	return html.UnescapeString(string(match[1]))
}

func findCookie(t testing.TB, response apitest.Response, name string) *http.Cookie {
	t.Helper()
	for _, cookie := range (&http.Response{Header: response.Header}).Cookies() {
		if cookie.Name == name {
			return cookie
		}
	}
	require.FailNow(t, "cookie not set", "name: %s, status: %d", name, response.Status)
	return nil
}

// getNotice returns the success message that a redirect leaves for the next page.
func getNotice(t testing.TB, response apitest.Response) string {
	t.Helper()
	text, err := url.QueryUnescape(findCookie(t, response.RequireStatus(http.StatusSeeOther), noticeCookieName).Value)
	require.NoError(t, err)
	return text
}

func getLocation(response apitest.Response) string {
	return response.RequireStatus(http.StatusSeeOther).Header.Get("Location")
}
