package auth_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/dev/localissuer"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/testsupport/apitest"
)

var providerNames = []string{"apple", "google", "microsoft"}

// identityFixture is a fixture whose three identity providers are a local issuer.
type identityFixture struct {
	fixture
	issuer *localissuer.Issuer
	// trusted and untrusted both carry the driver's email.
	trusted, untrusted localissuer.Account
}

func newIdentityFixture(t *testing.T) (f identityFixture) {
	f.fixture = newFixture(t, func(settings *config.Server, adapters *bootstrap.Adapters) {
		f.issuer = localissuer.Start(adapters.Clock)
		t.Cleanup(f.issuer.Close)
		settings.Identity, adapters.IdentityEndpoints = localissuer.Settings, f.issuer.Endpoints
	})
	f.trusted = localissuer.Account{Email: f.email, IsEmailTrusted: true}
	f.untrusted = localissuer.Account{Email: f.email}
	return f
}

// buildSignIn returns a request with a new nonce and a token whose claims overrides replaces.
func (f identityFixture) buildSignIn(provider string, account localissuer.Account, overrides jwt.MapClaims) api.IdentityTokenSignIn {
	nonce := apitest.Decode[api.Nonce](f.client.Post("/auth/nonce", nil), http.StatusOK).Nonce
	claims := f.issuer.BuildClaims(provider, account, nonce)
	for name, value := range overrides {
		claims[name] = value
	}
	idToken, err := localissuer.SignClaims(claims)
	require.NoError(f.T, err)
	return api.IdentityTokenSignIn{Provider: provider, IDToken: idToken, Nonce: nonce}
}

func (f identityFixture) signInAs(provider string, account localissuer.Account, overrides jwt.MapClaims) apitest.Response {
	return f.client.Post("/auth/oauth", f.buildSignIn(provider, account, overrides))
}

func (f identityFixture) requestLinkToken(provider string) string {
	return apitest.Decode[api.LinkChallenge](f.signInAs(provider, f.untrusted, nil), http.StatusAccepted).LinkToken
}

func (f identityFixture) linkIdentity(linkToken, email, code string) apitest.Response {
	return f.client.Post("/auth/oauth/link", api.IdentityLink{LinkToken: linkToken, Email: email, Code: code})
}

func requireUnauthorized(response apitest.Response) {
	response.RequireError(http.StatusUnauthorized, "unauthorized")
}
