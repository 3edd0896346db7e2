package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/testsupport/apitest"
)

func signInByCode(server *apitest.Server, email, next string) apitest.Response {
	visitor := newBrowser(server, "")
	visitor.postForm("/console/sign-in", url.Values{"email": {email}}).RequireStatus(http.StatusOK)
	code := server.Mailer.ListMail(email)[0].Code
	return visitor.postForm("/console/sign-in/code", url.Values{"email": {email}, "code": {code}, "next": {next}})
}

func TestSignInSetsHTTPOnlySameSiteCookie(t *testing.T) {
	owner := newTenant(t)

	cookie := findCookie(t, signInByCode(owner.server, owner.actor.Name, ""), sessionCookieName)

	require.True(t, cookie.HttpOnly)
	require.Equal(t, http.SameSiteLaxMode, cookie.SameSite)
	require.False(t, cookie.Secure)
	newBrowser(owner.server, cookie.Value).Get("/console/claims").RequireStatus(http.StatusOK)
}

func TestCookieIsSecureUnderHTTPSPublicURL(t *testing.T) {
	owner := createTenant(apitest.NewServer(t, func(settings *config.Server, _ *bootstrap.Adapters) {
		settings.PublicURL = "https://novalane.example"
	}))

	require.True(t, findCookie(t, signInByCode(owner.server, owner.actor.Name, ""), sessionCookieName).Secure)
}

func TestSignInRedirectsWithinConsoleOnly(t *testing.T) {
	owner := newTenant(t)
	expectedLocationsByNext := map[string]string{
		"/console/leases?q=sam":                "/console/leases?q=sam",
		"https://other.example/console/leases": "/console/leases",
		"//other.example":                      "/console/claims",
		"/console/../healthz":                  "/console/claims",
	}
	for next, expectedLocation := range expectedLocationsByNext {
		require.Equal(t, expectedLocation, getLocation(signInByCode(owner.server, owner.actor.Name, next)), next)
	}
}

func TestSignInRefusesDriversAddressAfterItIsProved(t *testing.T) {
	owner := newTenant(t)

	response := signInByCode(owner.server, *owner.Driver.Email, "").RequireStatus(http.StatusNotFound)

	require.Contains(t, extractText(response), "This email doesn't have console access.")
}

func TestLastCodeCanStillBeEnteredAfterResendIsRefused(t *testing.T) {
	owner := newTenant(t)
	visitor, resend := newBrowser(owner.server, ""), url.Values{"email": {owner.actor.Name}, "code": {""}}
	for range 5 {
		visitor.postForm("/console/sign-in", resend).RequireStatus(http.StatusOK)
	}

	response := visitor.postForm("/console/sign-in", resend).RequireStatus(http.StatusTooManyRequests)

	require.Regexp(t, "Too many tries.*Six-digit code", extractText(response))
	resend.Set("code", owner.server.Mailer.ListMail(owner.actor.Name)[0].Code)
	visitor.postForm("/console/sign-in/code", resend).RequireStatus(http.StatusSeeOther)
}

func TestSignOutEndsSession(t *testing.T) {
	owner := newTenant(t)

	owner.admin.postForm("/console/sign-out", nil).RequireStatus(http.StatusSeeOther)

	require.Equal(t, "/console/sign-in", getLocation(owner.admin.Get("/console")))
}
