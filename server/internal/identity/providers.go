// Package identity verifies the identity tokens of Apple, Google and Microsoft.
package identity

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"novalane/server/internal/apperror"
	"novalane/server/internal/clock"
	"novalane/server/internal/config"
	"novalane/server/internal/model"
)

// Names of the identity providers.
const (
	Apple     = "apple"
	Google    = "google"
	Microsoft = "microsoft"
)

// Flows by which the app signs in.
const (
	// FlowNative is the operating system's sheet, which returns a token to the app.
	FlowNative = "native"
	// FlowPKCE is the authorization code flow, run by the app.
	FlowPKCE = "pkce"
	// FlowBrowser returns through the server's callback, for providers that accept only an HTTPS redirect.
	FlowBrowser = "browser"
)

const (
	// AppRedirectURI opens the app.
	AppRedirectURI = "novalane://oauth"
	// TenantPlaceholder stands for the token's own tid claim in Endpoints.Issuer.
	TenantPlaceholder = "{tenantid}"
	// googleIOSRedirectURI uses the bundle ID as its scheme, as Google requires of an iOS client.
	googleIOSRedirectURI = "au.novalane.app:/oauth"
	requestTimeout       = 5 * time.Second
)

// Endpoints holds the addresses of one identity provider.
type Endpoints struct {
	Issuer           string
	KeysURL          string
	AuthorizationURL string
	TokenURL         string
}

// PublicEndpoints is listed here instead of discovered, so that the server starts while a provider is down.
var PublicEndpoints = map[string]Endpoints{
	Apple: {
		Issuer:           "https://appleid.apple.com",
		KeysURL:          "https://appleid.apple.com/auth/keys",
		AuthorizationURL: "https://appleid.apple.com/auth/authorize",
		TokenURL:         "https://appleid.apple.com/auth/token",
	},
	Google: {
		Issuer:           "https://accounts.google.com",
		KeysURL:          "https://www.googleapis.com/oauth2/v3/certs",
		AuthorizationURL: "https://accounts.google.com/o/oauth2/v2/auth",
		TokenURL:         "https://oauth2.googleapis.com/token",
	},
	Microsoft: {
		Issuer:           "https://login.microsoftonline.com/" + TenantPlaceholder + "/v2.0",
		KeysURL:          "https://login.microsoftonline.com/common/discovery/v2.0/keys",
		AuthorizationURL: "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
		TokenURL:         "https://login.microsoftonline.com/common/oauth2/v2.0/token",
	},
}

// Client is the app's registration with one provider for one platform. ID is empty if the server has no settings for it.
type Client struct {
	Provider    string
	Platform    string
	Flow        string
	ID          string
	RedirectURI string
	Endpoints   Endpoints

	secret     string
	httpClient *http.Client
	verifier   *oidc.IDTokenVerifier
}

// Clients holds a client for each provider and platform.
type Clients []Client

// NewClients makes no request. endpoints is keyed by provider, and callbackURL is the server's OAuth callback.
func NewClients(settings config.Identity, endpoints map[string]Endpoints, callbackURL string, serverClock clock.Clock) Clients {
	ios, android := model.PlatformIOS, model.PlatformAndroid
	clients := Clients{
		{Provider: Apple, Platform: ios, Flow: FlowNative, ID: settings.AppleBundleID},
		{Provider: Apple, Platform: android, Flow: FlowBrowser, ID: settings.AppleServicesID, RedirectURI: callbackURL},
		{Provider: Google, Platform: ios, Flow: FlowPKCE, ID: settings.GoogleIOSClientID, RedirectURI: googleIOSRedirectURI},
		{Provider: Google, Platform: android, Flow: FlowBrowser, ID: settings.GoogleWebClientID, RedirectURI: callbackURL, secret: settings.GoogleWebClientSecret},
		{Provider: Microsoft, Platform: ios, Flow: FlowPKCE, ID: settings.MicrosoftClientID, RedirectURI: AppRedirectURI},
		{Provider: Microsoft, Platform: android, Flow: FlowPKCE, ID: settings.MicrosoftClientID, RedirectURI: AppRedirectURI},
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	for index := range clients {
		client := &clients[index]
		client.Endpoints, client.httpClient = endpoints[client.Provider], httpClient
		keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), client.Endpoints.KeysURL)
		client.verifier = oidc.NewVerifier(client.Endpoints.Issuer, keySet, &oidc.Config{
			ClientID: client.ID,
			Now:      serverClock.Now,
			// Microsoft's issuer depends on the tenant, so readIdentity checks it.
			SkipIssuerCheck: client.Provider == Microsoft,
		})
	}
	return clients
}

// ListForPlatform returns one client per provider, configured or not.
func (c Clients) ListForPlatform(platform string) Clients {
	return slices.DeleteFunc(slices.Clone(c), func(client Client) bool { return client.Platform != platform })
}

// Find returns the configured client of provider that uses one of flows.
func (c Clients) Find(provider string, flows ...string) (Client, error) {
	for _, client := range c {
		if client.Provider == provider && client.ID != "" && slices.Contains(flows, client.Flow) {
			return client, nil
		}
	}
	return Client{}, apperror.InvalidField("provider", "identity_provider_not_configured", "the server has no settings for provider %q with the flows %v", provider, flows)
}
