package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/auth"
)

// StartEmailSignIn implements POST /auth/email/start.
func (h *Handlers) StartEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.EmailSignInStart](c)
	if ok && !abortOnError(c, h.Auth.StartEmailSignIn(c.Request.Context(), body.Email, c.ClientIP())) {
		c.Status(http.StatusAccepted)
	}
}

// VerifyEmailSignIn implements POST /auth/email/verify.
func (h *Handlers) VerifyEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.EmailSignInVerification](c)
	if !ok {
		return
	}
	session, err := h.Auth.VerifyEmailSignIn(c.Request.Context(), body.Email, body.Code, c.ClientIP())
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toSessionReply(session))
	}
}

// SignOut implements POST /auth/logout.
func (h *Handlers) SignOut(c *gin.Context) {
	if !abortOnError(c, h.Auth.SignOutDriver(c.Request.Context(), getDriver(c).SessionID)) {
		c.Status(http.StatusNoContent)
	}
}

func toSessionReply(session auth.Session) api.Session {
	return api.Session{Token: session.Token, DriverID: session.DriverID}
}
