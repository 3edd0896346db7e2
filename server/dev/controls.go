package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"novalane/server/dev/fake"
	"novalane/server/dev/localissuer"
	"novalane/server/internal/bootstrap"
)

// controls serves the /dev routes, through which tests and the preview operate the fakes.
type controls struct {
	application *bootstrap.Application
	db          *gorm.DB
	clock       *fake.Clock
	issuer      *localissuer.Issuer
	pushes      *fake.PushService
	mailer      *fake.Mailer
	reader      *fake.StallableReader
}

func (controls *controls) registerRoutes() {
	group := controls.application.Router.Group("/dev", requireLoopback)
	group.POST("/providers", controls.createProvider)
	group.GET("/mail", controls.listMail)
	group.PUT("/clock", controls.setClock)
	group.PUT("/receipt-reader", controls.setReceiptReader)
	group.GET("/pushes", controls.listPushes)
	group.POST("/jobs/run", controls.runJobs)
	group.POST("/identity-tokens", controls.createIdentityToken)
	group.POST("/authorizations", controls.authorizeInBrowser)
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}

// abortOnError replies with the text of err unless it is nil, and reports whether it replied.
func abortOnError(c *gin.Context, err error) bool {
	if err != nil {
		c.String(http.StatusUnprocessableEntity, err.Error())
	}
	return err != nil
}

func (controls *controls) listMail(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"items": controls.mailer.ListMail(c.Query("to"))})
}

// listPushes waits for the outbox first, so that an empty list means that nothing is on its way.
func (controls *controls) listPushes(c *gin.Context) {
	if !abortOnError(c, fake.WaitForEmptyOutbox(c.Request.Context(), controls.db)) {
		c.JSON(http.StatusOK, gin.H{"items": controls.pushes.ListPushes(c.Query("token"))})
	}
}

func (controls *controls) runJobs(c *gin.Context) {
	ctx := c.Request.Context()
	if !abortOnError(c, controls.application.Jobs.RunAll(ctx)) && !abortOnError(c, fake.WaitForEmptyOutbox(ctx, controls.db)) {
		c.Status(http.StatusNoContent)
	}
}

func (controls *controls) setClock(c *gin.Context) {
	var body struct {
		Now *time.Time `json:"now"`
	}
	if c.BindJSON(&body) != nil {
		return
	}
	if body.Now == nil {
		controls.clock.Reset()
	} else {
		controls.clock.Set(*body.Now)
	}
	c.Status(http.StatusNoContent)
}

func (controls *controls) setReceiptReader(c *gin.Context) {
	var body struct {
		IsStalled bool `json:"is_stalled"`
	}
	if c.BindJSON(&body) != nil {
		return
	}
	controls.reader.IsStalled.Store(body.IsStalled)
	c.Status(http.StatusNoContent)
}
