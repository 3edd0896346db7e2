package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/auth"
	"novalane/server/internal/identity"
	"novalane/server/internal/model"
)

// OAuthCallbackPath is the route to which identity providers return.
const OAuthCallbackPath = "/auth/oauth/callback"

// ListIdentityProviders implements GET /auth/identity-providers.
func (h *Handlers) ListIdentityProviders(c *gin.Context, params api.ListIdentityProvidersParams) {
	clients := h.Auth.IdentityClients.ListForPlatform(cmp.Or(getValueOrZero(params.Platform), model.PlatformIOS))
	c.JSON(http.StatusOK, api.IdentityProviderList{Items: mapItems(clients, toIdentityProviderReply)})
}

// CreateNonce implements POST /auth/nonce.
func (h *Handlers) CreateNonce(c *gin.Context) {
	nonce, err := h.Auth.CreateNonce(c.Request.Context(), c.ClientIP())
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.Nonce{Nonce: nonce})
	}
}

// SignInWithIdentityToken implements POST /auth/oauth.
func (h *Handlers) SignInWithIdentityToken(c *gin.Context) {
	if body, ok := bindJSON[api.IdentityTokenSignIn](c); ok {
		result, err := h.Auth.SignInWithIdentityToken(c.Request.Context(), body.Provider, body.IDToken, body.Nonce)
		replyWithIdentityResult(c, result, err)
	}
}

// LinkIdentity implements POST /auth/oauth/link.
func (h *Handlers) LinkIdentity(c *gin.Context) {
	if body, ok := bindJSON[api.IdentityLink](c); ok {
		session, err := h.Auth.LinkIdentity(c.Request.Context(), body.LinkToken, body.Email, body.Code, c.ClientIP())
		replyWithIdentityResult(c, auth.IdentityResult{Session: session}, err)
	}
}

// StartBrowserSignIn implements POST /auth/oauth/browser.
func (h *Handlers) StartBrowserSignIn(c *gin.Context) {
	body, ok := bindJSON[api.BrowserSignInStart](c)
	if !ok {
		return
	}
	authorizationURL, err := h.Auth.StartBrowserSignIn(c.Request.Context(), body.Provider, body.CodeChallenge, c.ClientIP())
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.BrowserSignIn{AuthorizationURL: authorizationURL, RedirectURI: identity.AppRedirectURI})
	}
}

// HandleOAuthRedirect implements GET /auth/oauth/callback.
func (h *Handlers) HandleOAuthRedirect(c *gin.Context, params api.HandleOAuthRedirectParams) {
	callback := identity.Callback{State: getValueOrZero(params.State), Code: getValueOrZero(params.Code), Error: getValueOrZero(params.Error)}
	c.Redirect(http.StatusSeeOther, h.Auth.HandleCallback(c.Request.Context(), callback))
}

// HandleOAuthFormPost implements POST /auth/oauth/callback.
func (h *Handlers) HandleOAuthFormPost(c *gin.Context) {
	callback := identity.Callback{State: c.PostForm("state"), Code: c.PostForm("code"), IDToken: c.PostForm("id_token"), Error: c.PostForm("error")}
	c.Redirect(http.StatusSeeOther, h.Auth.HandleCallback(c.Request.Context(), callback))
}

// ExchangeBrowserCode implements POST /auth/oauth/exchange.
func (h *Handlers) ExchangeBrowserCode(c *gin.Context) {
	if body, ok := bindJSON[api.BrowserCodeExchange](c); ok {
		result, err := h.Auth.ExchangeCallbackCode(c.Request.Context(), body.Code, body.CodeVerifier)
		replyWithIdentityResult(c, result, err)
	}
}

func replyWithIdentityResult(c *gin.Context, result auth.IdentityResult, err error) {
	switch {
	case err != nil:
		abortWithError(c, err)
	case result.LinkToken != "":
		c.JSON(http.StatusAccepted, api.LinkChallenge{LinkToken: result.LinkToken})
	default:
		c.JSON(http.StatusOK, toSessionReply(result.Session))
	}
}

// toIdentityProviderReply includes the client's details only where the app runs the flow itself.
func toIdentityProviderReply(client identity.Client) api.IdentityProvider {
	reply := api.IdentityProvider{Name: client.Provider, Flow: client.Flow, IsConfigured: client.ID != ""}
	if reply.IsConfigured && client.Flow == identity.FlowPKCE {
		reply.ClientID, reply.RedirectURI = &client.ID, &client.RedirectURI
		reply.AuthorizationEndpoint, reply.TokenEndpoint = &client.Endpoints.AuthorizationURL, &client.Endpoints.TokenURL
	}
	return reply
}
