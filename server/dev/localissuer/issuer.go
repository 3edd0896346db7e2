// Package localissuer imitates Apple, Google and Microsoft on loopback, so that the real verification can run.
package localissuer

import (
	"cmp"
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"

	"novalane/server/internal/clock"
	"novalane/server/internal/config"
	"novalane/server/internal/identity"
)

const (
	keyID         = "local"
	tenantID      = "00000000-0000-4000-8000-000000000001"
	tokenLifetime = 10 * time.Minute
)

// Settings registers the app with all three providers on both platforms.
var Settings = config.Identity{
	AppleBundleID:         "apple-ios-client",
	AppleServicesID:       "apple-web-client",
	GoogleIOSClientID:     "google-ios-client",
	GoogleWebClientID:     "google-web-client",
	GoogleWebClientSecret: "google-web-secret",
	MicrosoftClientID:     "microsoft-client",
}

var appClientIDs = map[string]string{
	identity.Apple: Settings.AppleBundleID, identity.Google: Settings.GoogleIOSClientID, identity.Microsoft: Settings.MicrosoftClientID,
}

// getSigningKey generates the key once, because generating one is slow.
var getSigningKey = sync.OnceValue(func() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
})

// Account is the person who signs in. Subject defaults to Email.
type Account struct {
	Email          string `json:"email"`
	Subject        string `json:"subject"`
	IsEmailTrusted bool   `json:"is_email_trusted"`
}

// Issuer is a running identity provider. Endpoints is keyed by provider.
type Issuer struct {
	Endpoints map[string]identity.Endpoints

	server       *httptest.Server
	clock        clock.Clock
	grantsByCode sync.Map
}

// Start serves the keys and the token endpoint until Close.
func Start(serverClock clock.Clock) *Issuer {
	issuer := &Issuer{clock: serverClock, Endpoints: map[string]identity.Endpoints{}}
	mux := http.NewServeMux()
	mux.Handle("GET /keys", &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: getSigningKey().Public(), KeyID: keyID, Algorithm: oidc.RS256}},
	})
	mux.HandleFunc("POST /token", issuer.exchangeCode)
	issuer.server = httptest.NewServer(mux)
	for provider, issuerPath := range map[string]string{
		identity.Apple: "/apple", identity.Google: "/google", identity.Microsoft: "/" + identity.TenantPlaceholder + "/v2.0",
	} {
		baseURL := issuer.server.URL
		issuer.Endpoints[provider] = identity.Endpoints{
			Issuer: baseURL + issuerPath, KeysURL: baseURL + "/keys", AuthorizationURL: baseURL + "/authorize/" + provider, TokenURL: baseURL + "/token",
		}
	}
	return issuer
}

// Close stops the issuer.
func (i *Issuer) Close() { i.server.Close() }

// BuildClaims returns the claims that provider would issue to the app for account.
func (i *Issuer) BuildClaims(provider string, account Account, nonce string) jwt.MapClaims {
	now, subject := i.clock.Now(), cmp.Or(account.Subject, account.Email)
	claims := jwt.MapClaims{
		"iss": strings.Replace(i.Endpoints[provider].Issuer, identity.TenantPlaceholder, tenantID, 1),
		"aud": appClientIDs[provider], "sub": subject, "email": account.Email, "nonce": nonce,
		"iat": now.Unix(), "exp": now.Add(tokenLifetime).Unix(),
	}
	switch provider {
	case identity.Apple:
		claims["email_verified"], claims["is_private_email"] = true, !account.IsEmailTrusted
	case identity.Google:
		claims["email_verified"] = true
		if account.IsEmailTrusted {
			_, claims["hd"], _ = strings.Cut(account.Email, "@")
		}
	case identity.Microsoft:
		claims["tid"], claims["oid"] = tenantID, subject
		if account.IsEmailTrusted {
			claims["xms_edov"] = true
		}
	}
	return claims
}

// SignClaims returns an identity token that the issuer's published key verifies.
func SignClaims(claims jwt.MapClaims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	return token.SignedString(getSigningKey())
}
