package console

import (
	"bytes"
	"cmp"
	"fmt"
	"mime"
	"net/http"
	"net/url"
	"os"
	"time"

	"novalane/server/internal/csvexport"
)

const (
	noticeCookieName = "novalane_notice"
	noticeLifetime   = time.Minute
)

// notice is a banner about the last action. Tone names a CSS class and an icon.
type notice struct {
	Tone       string
	Text       string
	ReloadPath string
}

// renderPage replies with the page pageName, or with nothing if its template fails.
func (r *request) renderPage(pageName string, data any) error {
	pageView, err := r.newView(data)
	if err != nil {
		return err
	}
	return r.writePage(pageName, pageView)
}

func (r *request) writePage(pageName string, pageView view) error {
	var body bytes.Buffer
	if err := r.pages[pageName].ExecuteTemplate(&body, "document", pageView); err != nil {
		return fmt.Errorf("render page %q: %w", pageName, err)
	}
	r.gin.Data(r.status, "text/html; charset=utf-8", body.Bytes())
	return nil
}

func (r *request) redirectTo(location string) error {
	r.gin.Redirect(http.StatusSeeOther, location)
	return nil
}

// redirectWithNotice redirects to a page that shows the formatted text once, as a success.
func (r *request) redirectWithNotice(location, format string, args ...any) error {
	r.setCookie(noticeCookieName, url.QueryEscape(fmt.Sprintf(format, args...)), noticeLifetime)
	return r.redirectTo(location)
}

// consumeNotice returns this request's notice, or else the one that the previous request left.
func (r *request) consumeNotice() *notice {
	text, err := r.gin.Cookie(noticeCookieName)
	if err != nil {
		return r.notice
	}
	r.deleteCookie(noticeCookieName)
	return cmp.Or(r.notice, &notice{Tone: "success", Text: text})
}

func (r *request) setDownloadName(fileName string) {
	r.gin.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
}

func (r *request) sendCSV(fileName string, rows [][]string) error {
	r.setDownloadName(fileName)
	r.gin.Header("Content-Type", csvexport.ContentType)
	return csvexport.Write(r.gin.Writer, rows)
}

// sendFile replies with file and closes it.
func (r *request) sendFile(file *os.File, contentType string) error {
	defer file.Close()
	r.gin.Header("Content-Type", contentType)
	http.ServeContent(r.gin.Writer, r.gin.Request, "", time.Time{}, file)
	return nil
}

func (r *request) setCookie(name, value string, lifetime time.Duration) {
	http.SetCookie(r.gin.Writer, &http.Cookie{
		Name: name, Value: value, Path: basePath, MaxAge: int(lifetime.Seconds()),
		HttpOnly: true, Secure: r.isHTTPS, SameSite: http.SameSiteLaxMode,
	})
}

func (r *request) deleteCookie(name string) { r.setCookie(name, "", -time.Second) }
