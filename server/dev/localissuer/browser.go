package localissuer

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path"
	"strings"

	"golang.org/x/oauth2"
)

// grant is what an authorization code stands for.
type grant struct {
	idToken       string
	codeChallenge string
	redirectURI   string
}

// Authorize acts as a browser in which account signs in at authorizationURL. It sends the provider's
// callback request to server, and returns the address to which server redirects.
func (i *Issuer) Authorize(ctx context.Context, server http.Handler, authorizationURL string, account Account) (string, error) {
	parsedURL, err := url.Parse(authorizationURL)
	if err != nil {
		return "", err
	}
	query := parsedURL.Query()
	claims := i.BuildClaims(path.Base(parsedURL.Path), account, query.Get("nonce"))
	claims["aud"] = query.Get("client_id")
	idToken, err := SignClaims(claims)
	if err != nil {
		return "", err
	}
	code, redirectURI := rand.Text(), query.Get("redirect_uri")
	i.grantsByCode.Store(code, grant{idToken: idToken, codeChallenge: query.Get("code_challenge"), redirectURI: redirectURI})

	parameters := url.Values{"state": {query.Get("state")}, "code": {code}}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, redirectURI+"?"+parameters.Encode(), http.NoBody)
	if query.Get("response_mode") == "form_post" {
		parameters.Set("id_token", idToken)
		request, err = http.NewRequestWithContext(ctx, http.MethodPost, redirectURI, strings.NewReader(parameters.Encode()))
	}
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	server.ServeHTTP(recorder, request)
	return recorder.Header().Get("Location"), nil
}

// exchangeCode is Google's token endpoint.
func (i *Issuer) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	stored, _ := i.grantsByCode.LoadAndDelete(request.PostFormValue("code"))
	issued, isKnown := stored.(grant)
	if !isKnown || request.PostFormValue("client_secret") != Settings.GoogleWebClientSecret ||
		request.PostFormValue("redirect_uri") != issued.redirectURI ||
		oauth2.S256ChallengeFromVerifier(request.PostFormValue("code_verifier")) != issued.codeChallenge {
		writer.WriteHeader(http.StatusBadRequest)
		_ = json.NewEncoder(writer).Encode(map[string]string{"error": "invalid_grant"})
		return
	}
	_ = json.NewEncoder(writer).Encode(map[string]string{"access_token": rand.Text(), "token_type": "Bearer", "id_token": issued.idToken})
}
