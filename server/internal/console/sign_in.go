package console

import (
	"net/http"
	"net/url"
	"path"
	"strings"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
)

const (
	signInPath        = basePath + "/sign-in"
	sessionCookieName = "novalane_staff"
)

func (r *request) authenticateStaff() error {
	// A missing cookie gives an empty token, which AuthenticateStaff refuses.
	token, _ := r.gin.Cookie(sessionCookieName)
	staff, err := r.Auth.AuthenticateStaff(r.ctx, token)
	if err != nil {
		return err
	}
	r.staff, r.provider = &staff, staff.Provider
	return nil
}

// redirectToSignIn remembers the page that was asked for, so that it opens after the sign-in.
func (r *request) redirectToSignIn() {
	query := url.Values{}
	if httpRequest := r.gin.Request; httpRequest.Method == http.MethodGet && httpRequest.URL.Path != basePath {
		query.Set("next", httpRequest.URL.RequestURI())
	}
	r.gin.Redirect(http.StatusSeeOther, buildURL(signInPath, query))
}

func showSignIn(r *request) error {
	r.form.setDefaults(map[string]string{"next": r.query.Get("next")})
	return r.renderPage("sign_in", nil)
}

func showCodeForm(r *request) error { return r.renderPage("sign_in_code", nil) }

func sendSignInCode(r *request) error {
	isResend := r.form.Has("code")
	r.form.Del("code")
	err := r.Auth.StartStaffSignIn(r.ctx, r.form.Get("email"), r.gin.ClientIP())
	switch {
	case err != nil && isResend:
		// The code that was sent before may still arrive and work.
		return r.showRefusal(err, showCodeForm)
	case err != nil:
		return r.showRefusal(err, showSignIn)
	case isResend:
		r.notice = &notice{Tone: "success", Text: "We've sent a new code."}
	}
	return showCodeForm(r)
}

func verifySignInCode(r *request) error {
	code := strings.Join(strings.Fields(r.form.Get("code")), "")
	token, err := r.Auth.VerifyStaffSignIn(r.ctx, r.form.Get("email"), code, r.gin.ClientIP())
	switch {
	case apperror.HasCode(err, "unauthorized"):
		return r.showRefusal(apperror.InvalidField("code", "wrong_code", "%v", err), showCodeForm)
	case err != nil:
		return r.showRefusal(err, showSignIn)
	}
	r.setCookie(sessionCookieName, token, auth.StaffSessionLifetime)
	return r.redirectTo(resolveNextURL(r.form.Get("next")))
}

// resolveNextURL returns next if it is a page of the console, and otherwise the first page.
func resolveNextURL(next string) string {
	parsed, err := url.Parse(next)
	if err != nil || !strings.HasPrefix(path.Clean(parsed.Path), basePath+"/") {
		return claimsPath
	}
	return buildURL(path.Clean(parsed.Path), parsed.Query())
}

func signOut(r *request) error {
	if err := r.Auth.SignOutStaff(r.ctx, r.staff.SessionID); err != nil {
		return err
	}
	r.deleteCookie(sessionCookieName)
	return r.redirectWithNotice(signInPath, "You've signed out.")
}
