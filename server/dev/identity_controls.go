package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/dev/localissuer"
)

func (controls *controls) createIdentityToken(c *gin.Context) {
	body := struct {
		localissuer.Account
		Provider string `json:"provider" binding:"oneof=apple google microsoft"`
		Nonce    string `json:"nonce"`
	}{Account: localissuer.Account{IsEmailTrusted: true}}
	if c.BindJSON(&body) != nil {
		return
	}
	idToken, err := localissuer.SignClaims(controls.issuer.BuildClaims(body.Provider, body.Account, body.Nonce))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, gin.H{"id_token": idToken})
	}
}

func (controls *controls) authorizeInBrowser(c *gin.Context) {
	body := struct {
		localissuer.Account
		AuthorizationURL string `json:"authorization_url" binding:"required"`
	}{Account: localissuer.Account{IsEmailTrusted: true}}
	if c.BindJSON(&body) != nil {
		return
	}
	redirectURL, err := controls.issuer.Authorize(c.Request.Context(), controls.application.Router, body.AuthorizationURL, body.Account)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, gin.H{"redirect_url": redirectURL})
	}
}
