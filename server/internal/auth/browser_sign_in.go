package auth

import (
	"context"
	"errors"
	"regexp"

	"golang.org/x/oauth2"

	"novalane/server/internal/apperror"
	"novalane/server/internal/identity"
)

// codeChallengePattern matches a SHA-256 hash in unpadded base64url.
var codeChallengePattern = regexp.MustCompile(`^[\w-]{43}$`)

// pendingSignIn is the payload of an OAuth state.
type pendingSignIn struct {
	Provider      string
	Authorization identity.Authorization
	AppChallenge  string
}

// verifiedSignIn is the payload of a callback code.
type verifiedSignIn struct {
	Identity     identity.Identity
	AppChallenge string
}

// StartBrowserSignIn returns the page of provider to open. codeChallenge is the app's S256 PKCE challenge.
func (s *Service) StartBrowserSignIn(ctx context.Context, provider, codeChallenge, clientIP string) (string, error) {
	client, err := s.IdentityClients.Find(provider, identity.FlowBrowser)
	if err != nil {
		return "", err
	}
	if !codeChallengePattern.MatchString(codeChallenge) {
		return "", apperror.InvalidField("code_challenge", "invalid_request", "code_challenge must be an S256 challenge of 43 characters")
	}
	if err := s.countRequest(ctx, clientIP); err != nil {
		return "", err
	}
	pending := pendingSignIn{Provider: provider, Authorization: identity.NewAuthorization(), AppChallenge: codeChallenge}
	state, err := s.issueToken(s.DB.WithContext(ctx), stateKind, pending)
	if err != nil {
		return "", err
	}
	return client.BuildAuthorizationURL(state, pending.Authorization), nil
}

// HandleCallback returns the address of the app to redirect to, with a code or an error.
// A failure redirects too: an error page would leave the driver in the browser.
func (s *Service) HandleCallback(ctx context.Context, callback identity.Callback) string {
	code, err := s.issueCallbackCode(ctx, callback)
	switch {
	case err == nil:
		return identity.AppRedirectURI + "?code=" + code
	case callback.IsCancellation():
		return identity.AppRedirectURI + "?error=access_denied"
	default:
		s.Logger.Warn("OAuth callback refused", "error", err)
		return identity.AppRedirectURI + "?error=sign_in_failed"
	}
}

func (s *Service) issueCallbackCode(ctx context.Context, callback identity.Callback) (string, error) {
	db := s.DB.WithContext(ctx)
	var pending pendingSignIn
	isValid, err := s.consumeToken(db, stateKind, callback.State, &pending)
	if err != nil {
		return "", err
	}
	if !isValid {
		return "", errors.New("state is unknown, used or expired")
	}
	client, err := s.IdentityClients.Find(pending.Provider, identity.FlowBrowser)
	if err != nil {
		return "", err
	}
	verified, err := client.VerifyCallback(ctx, callback, pending.Authorization)
	if err != nil {
		return "", err
	}
	return s.issueToken(db, callbackCodeKind, verifiedSignIn{Identity: verified, AppChallenge: pending.AppChallenge})
}

// ExchangeCallbackCode completes the browser flow. Another app can receive the redirect, but it lacks codeVerifier.
func (s *Service) ExchangeCallbackCode(ctx context.Context, code, codeVerifier string) (IdentityResult, error) {
	var verified verifiedSignIn
	isValid, err := s.consumeToken(s.DB.WithContext(ctx), callbackCodeKind, code, &verified)
	if err != nil {
		return IdentityResult{}, err
	}
	if !isValid || oauth2.S256ChallengeFromVerifier(codeVerifier) != verified.AppChallenge {
		return IdentityResult{}, apperror.Unauthorized("code is unknown, used or expired, or code_verifier does not match it")
	}
	return s.signInIdentity(ctx, verified.Identity)
}
