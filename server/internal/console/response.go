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

	"novalane/server/internal/apperror"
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

// takeNotice returns this request's notice, or else the one that the previous request left.
func (r *request) takeNotice() *notice {
	text, err := r.gin.Cookie(noticeCookieName)
	if err != nil {
		return r.notice
	}
	r.deleteCookie(noticeCookieName)
	return cmp.Or(r.notice, &notice{Tone: "success", Text: text})
}

// showRefusal shows a form again with what was typed and the reason for err. It returns an error that the form cannot fix.
func (r *request) showRefusal(err error, showForm handler) error {
	appError, ok := apperror.From(err)
	if !ok || appError.Code == "not_found" {
		return err
	}
	r.status = appError.Status
	for field, message := range appError.FieldErrors {
		if r.form.Has(field) {
			r.form.errorsByField[field] = describeFieldError(appError.Code, field, message)
		}
	}
	if len(r.form.errorsByField) == 0 {
		r.notice = &notice{Tone: "error", Text: describeError(appError)}
		if appError.Code == "stale_form" {
			r.notice.ReloadPath = r.gin.Request.URL.Path
		}
	}
	return showForm(r)
}

// renderError replies with the sign-in page or an error page. An internal error is logged and its cause hidden.
func (r *request) renderError(err error) {
	if apperror.HasCode(err, "unauthorized") {
		r.redirectToSignIn()
		return
	}
	r.status = http.StatusInternalServerError
	if appError, ok := apperror.From(err); ok {
		r.status = appError.Status
	} else {
		_ = r.gin.Error(err)
	}
	if r.gin.Writer.Written() {
		return
	}
	// The view has no counts, because the database may be what failed.
	if err := r.writePage("error", r.newViewWithoutCounts(describeErrorPage(err))); err != nil {
		_ = r.gin.AbortWithError(http.StatusInternalServerError, err)
	}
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
