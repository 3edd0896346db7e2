package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/dev/localissuer"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

func TestTrustedEmailSignsDriverIn(t *testing.T) {
	f := newIdentityFixture(t)

	for _, provider := range providerNames {
		f.requireSession(f.signInAs(provider, f.trusted, jwt.MapClaims{"email": strings.ToUpper(f.email)}))
	}
}

func TestTrustedUnknownEmailGetsNoLease(t *testing.T) {
	f := newIdentityFixture(t)

	for _, provider := range providerNames {
		f.signInAs(provider, localissuer.Account{Email: "unknown@example.com", IsEmailTrusted: true}, nil).RequireError(http.StatusNotFound, "no_lease")
	}
}

func TestTokenWithInvalidClaimIsRefused(t *testing.T) {
	f := newIdentityFixture(t)
	for name, overrides := range map[string]jwt.MapClaims{
		"wrong audience": {"aud": "another-app"},
		"wrong issuer":   {"iss": "https://issuer.example.com"},
		"expired":        {"exp": testsupport.DefaultNow.Add(-time.Second).Unix()},
		"another nonce":  {"nonce": "another-nonce"},
		"no account":     {"sub": "", "oid": ""},
	} {
		for _, provider := range providerNames {
			require.Equal(t, http.StatusUnauthorized, f.signInAs(provider, f.trusted, overrides).Status, "%s: %s", provider, name)
		}
	}
}

func TestTokenWithWrongSignatureIsRefused(t *testing.T) {
	f := newIdentityFixture(t)
	for _, provider := range providerNames {
		request, otherToken := f.buildSignIn(provider, f.trusted, nil), f.buildSignIn(provider, f.untrusted, nil).IDToken

		request.IDToken = request.IDToken[:strings.LastIndex(request.IDToken, ".")] + otherToken[strings.LastIndex(otherToken, "."):]

		requireUnauthorized(f.client.Post("/auth/oauth", request))
	}
}

func TestTokenOfAnotherProviderIsRefused(t *testing.T) {
	f := newIdentityFixture(t)
	request := f.buildSignIn("google", f.trusted, nil)

	request.Provider = "apple"

	requireUnauthorized(f.client.Post("/auth/oauth", request))
}

func TestMicrosoftIssuerMustMatchTenant(t *testing.T) {
	f := newIdentityFixture(t)

	requireUnauthorized(f.signInAs("microsoft", f.trusted, jwt.MapClaims{"tid": "another-tenant"}))
}

func TestReusedNonceIsRefused(t *testing.T) {
	f := newIdentityFixture(t)
	for _, provider := range providerNames {
		request := f.buildSignIn(provider, f.trusted, nil)
		f.requireSession(f.client.Post("/auth/oauth", request))

		requireUnauthorized(f.client.Post("/auth/oauth", request))
	}
}

func TestNonceThatServerDidNotIssueIsRefused(t *testing.T) {
	f := newIdentityFixture(t)
	request := f.buildSignIn("apple", f.trusted, jwt.MapClaims{"nonce": "invented"})

	request.Nonce = "invented"

	requireUnauthorized(f.client.Post("/auth/oauth", request))
}

func TestNonceExpiresAfterFifteenMinutes(t *testing.T) {
	f := newIdentityFixture(t)
	request := f.buildSignIn("apple", f.trusted, jwt.MapClaims{"exp": testsupport.DefaultNow.Add(time.Hour).Unix()})

	f.Clock.Advance(15 * time.Minute)

	requireUnauthorized(f.client.Post("/auth/oauth", request))
}

func TestIdentityProvidersNameTheFlowOfEachPlatform(t *testing.T) {
	f := newIdentityFixture(t)
	for platform, expected := range map[string][]string{"ios": {"native", "pkce", "pkce"}, "android": {"browser", "browser", "pkce"}} {
		items := apitest.Get[api.IdentityProviderList](f.client, "/auth/identity-providers?platform="+platform).Items

		require.Equal(t, expected, []string{items[0].Flow, items[1].Flow, items[2].Flow})
		require.Equal(t, "microsoft-client", *items[2].ClientID)
	}
}

func TestProvidersWithoutSettingsAreListedAsNotConfigured(t *testing.T) {
	items := apitest.Get[api.IdentityProviderList](newFixture(t).client, "/auth/identity-providers").Items

	require.Equal(t, []api.IdentityProvider{{Name: "apple", Flow: "native"}, {Name: "google", Flow: "pkce"}, {Name: "microsoft", Flow: "pkce"}}, items)
}

func TestSignInWithProviderWithoutSettingsIsRefused(t *testing.T) {
	response := newFixture(t).client.Post("/auth/oauth", api.IdentityTokenSignIn{Provider: "apple"})

	response.RequireError(http.StatusUnprocessableEntity, "identity_provider_not_configured")
}
