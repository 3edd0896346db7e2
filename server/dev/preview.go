package main

import (
	"net/url"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowPreviewOrigin lets the browser preview, which has a port of its own, call the API.
func allowPreviewOrigin() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool {
			originURL, err := url.Parse(origin)
			return err == nil && (originURL.Hostname() == "localhost" || originURL.Hostname() == "127.0.0.1")
		},
		AllowMethods:  []string{"GET", "POST", "PUT", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Time-Zone"},
		ExposeHeaders: []string{"Content-Disposition", "Retry-After"},
	})
}

// acceptSocketToken lets the preview open /live-updates: a browser's WebSocket cannot send an Authorization header.
func acceptSocketToken(c *gin.Context) {
	if token := c.Query("access_token"); token != "" && c.FullPath() == "/live-updates" {
		c.Request.Header.Set("Authorization", "Bearer "+token)
		c.Request.Header.Del("Origin")
	}
}
