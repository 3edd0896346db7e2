package auth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/dev/localissuer"
	"novalane/server/internal/testsupport/apitest"
)

// The PKCE pair of RFC 7636, appendix B.
const (
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

const failureRedirect = "novalane://oauth?error=sign_in_failed"

func (f identityFixture) startBrowserSignIn(provider string) string {
	response := f.client.Post("/auth/oauth/browser", api.BrowserSignInStart{Provider: provider, CodeChallenge: codeChallenge})
	return apitest.Decode[api.BrowserSignIn](response, http.StatusOK).AuthorizationURL
}

func (f identityFixture) authorizeAccount(authorizationURL string, account localissuer.Account) string {
	redirectURL, err := f.issuer.Authorize(f.T.Context(), f.Application.Router, authorizationURL, account)
	require.NoError(f.T, err)
	return redirectURL
}

func (f identityFixture) exchangeCode(redirectURL, verifier string) apitest.Response {
	code, hasCode := strings.CutPrefix(redirectURL, "novalane://oauth?code=")
	require.True(f.T, hasCode, "redirect: %s", redirectURL)
	return f.client.Post("/auth/oauth/exchange", api.BrowserCodeExchange{Code: code, CodeVerifier: verifier})
}

func TestBrowserFlowSignsDriverIn(t *testing.T) {
	f := newIdentityFixture(t)

	for _, provider := range []string{"apple", "google"} {
		f.requireSession(f.exchangeCode(f.authorizeAccount(f.startBrowserSignIn(provider), f.trusted), codeVerifier))
	}
}

func TestBrowserFlowAsksToLinkUntrustedEmail(t *testing.T) {
	f := newIdentityFixture(t)

	f.exchangeCode(f.authorizeAccount(f.startBrowserSignIn("apple"), f.untrusted), codeVerifier).RequireStatus(http.StatusAccepted)
}

func TestCallbackCodeNeedsAppVerifier(t *testing.T) {
	f := newIdentityFixture(t)

	requireUnauthorized(f.exchangeCode(f.authorizeAccount(f.startBrowserSignIn("google"), f.trusted), "another-verifier"))
}

func TestCallbackCodeIsSingleUse(t *testing.T) {
	f := newIdentityFixture(t)
	redirectURL := f.authorizeAccount(f.startBrowserSignIn("google"), f.trusted)
	f.requireSession(f.exchangeCode(redirectURL, codeVerifier))

	requireUnauthorized(f.exchangeCode(redirectURL, codeVerifier))
}

func TestCallbackCodeExpiresAfterTwoMinutes(t *testing.T) {
	f := newIdentityFixture(t)
	redirectURL := f.authorizeAccount(f.startBrowserSignIn("google"), f.trusted)

	f.Clock.Advance(2 * time.Minute)

	requireUnauthorized(f.exchangeCode(redirectURL, codeVerifier))
}

func TestCallbackRefusesReusedState(t *testing.T) {
	f := newIdentityFixture(t)
	authorizationURL := f.startBrowserSignIn("apple")
	f.authorizeAccount(authorizationURL, f.trusted)

	require.Equal(t, failureRedirect, f.authorizeAccount(authorizationURL, f.trusted))
}

func TestCallbackRefusesTokenWithAnotherNonceOrAudience(t *testing.T) {
	f := newIdentityFixture(t)
	for _, provider := range []string{"apple", "google"} {
		for _, parameter := range []string{"nonce=", "client_id="} {
			authorizationURL := strings.Replace(f.startBrowserSignIn(provider), parameter, parameter+"another", 1)

			require.Equal(t, failureRedirect, f.authorizeAccount(authorizationURL, f.trusted), "%s %s", provider, parameter)
		}
	}
}

func TestCancellationRedirectsToApp(t *testing.T) {
	f := newIdentityFixture(t)
	authorizationURL, err := url.Parse(f.startBrowserSignIn("apple"))
	require.NoError(t, err)
	form := url.Values{"state": {authorizationURL.Query().Get("state")}, "error": {"user_cancelled_authorize"}}

	response := f.client.Send(http.MethodPost, "/auth/oauth/callback", "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))

	require.Equal(t, "novalane://oauth?error=access_denied", response.RequireStatus(http.StatusSeeOther).Header.Get("Location"))
}

func TestBrowserFlowRefusesMalformedChallenge(t *testing.T) {
	response := newIdentityFixture(t).client.Post("/auth/oauth/browser", api.BrowserSignInStart{Provider: "google", CodeChallenge: "short"})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_request")
}
