package identity

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
)

// Authorization holds the server's secrets for one sign-in of the browser flow.
type Authorization struct {
	Nonce        string
	CodeVerifier string
}

// Callback holds the parameters with which a provider returns.
type Callback struct {
	State   string
	Code    string
	IDToken string
	Error   string
}

// NewAuthorization returns random secrets.
func NewAuthorization() Authorization {
	return Authorization{Nonce: rand.Text(), CodeVerifier: oauth2.GenerateVerifier()}
}

// BuildAuthorizationURL returns the provider's sign-in page.
func (c Client) BuildAuthorizationURL(state string, authorization Authorization) string {
	if c.Provider == Apple {
		// Apple posts the token itself, so the server needs no client secret.
		return c.buildOAuthConfig().AuthCodeURL(state, oidc.Nonce(authorization.Nonce), oauth2.SetAuthURLParam("scope", "email"),
			oauth2.SetAuthURLParam("response_type", "code id_token"), oauth2.SetAuthURLParam("response_mode", "form_post"))
	}
	return c.buildOAuthConfig().AuthCodeURL(state, oidc.Nonce(authorization.Nonce),
		oauth2.S256ChallengeOption(authorization.CodeVerifier), oauth2.SetAuthURLParam("prompt", "select_account"))
}

// VerifyCallback returns the identity that callback proves.
func (c Client) VerifyCallback(ctx context.Context, callback Callback, authorization Authorization) (Identity, error) {
	if callback.Error != "" {
		return Identity{}, fmt.Errorf("the provider returned error %.100q", callback.Error)
	}
	if c.Provider == Apple {
		return c.Verify(ctx, callback.IDToken, authorization.Nonce)
	}
	tokens, err := c.buildOAuthConfig().Exchange(oidc.ClientContext(ctx, c.httpClient), callback.Code, oauth2.VerifierOption(authorization.CodeVerifier))
	if err != nil {
		return Identity{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	idToken, _ := tokens.Extra("id_token").(string)
	return c.Verify(ctx, idToken, authorization.Nonce)
}

// IsCancellation reports whether the driver backed out on the provider's page.
func (c Callback) IsCancellation() bool {
	return c.Error == "access_denied" || c.Error == "user_cancelled_authorize"
}

func (c Client) buildOAuthConfig() *oauth2.Config {
	return &oauth2.Config{
		ClientID: c.ID, ClientSecret: c.secret, RedirectURL: c.RedirectURI, Scopes: []string{oidc.ScopeOpenID, "email"},
		Endpoint: oauth2.Endpoint{AuthURL: c.Endpoints.AuthorizationURL, TokenURL: c.Endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
	}
}
