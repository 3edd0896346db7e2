// Package console serves the staff console: HTML pages over the same domain services as the feed.
package console

import (
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/clock"
	"novalane/server/internal/domain"
	"novalane/server/internal/model"
)

const (
	basePath     = "/console"
	maxFormBytes = 64 << 10

	contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
		"form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
)

// Dependencies holds what the console needs.
type Dependencies struct {
	domain.Services
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	// HandleUnknownRoute answers an unknown path that is not under /console.
	HandleUnknownRoute gin.HandlerFunc
}

// server holds what every request shares.
type server struct {
	Dependencies
	pages            map[string]*template.Template
	assets           assets
	originProtection *http.CrossOriginProtection
	isHTTPS          bool
}

// Register adds the routes under /console to router, and a redirect from /.
func Register(router *gin.Engine, dependencies Dependencies) error {
	publicURL, err := url.Parse(dependencies.PublicURL)
	if err != nil {
		return fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	s := &server{Dependencies: dependencies, originProtection: http.NewCrossOriginProtection(), isHTTPS: publicURL.Scheme == "https"}
	// A reverse proxy may rewrite the Host header, which Origin is otherwise compared with.
	if err := s.originProtection.AddTrustedOrigin(publicURL.Scheme + "://" + publicURL.Host); err != nil {
		return fmt.Errorf("trust the origin of PUBLIC_URL: %w", err)
	}
	if s.pages, err = parsePages(); err != nil {
		return err
	}
	if s.assets, err = loadAssets(); err != nil {
		return err
	}

	router.GET("/", func(c *gin.Context) { c.Redirect(http.StatusSeeOther, basePath) })
	group := router.Group(basePath, setSecurityHeaders)
	group.GET("/assets/:version/:name", s.assets.serveFile)
	for _, route := range routes {
		group.Handle(route.method, route.path, s.createHandler(route))
	}
	router.NoRoute(func(c *gin.Context) {
		if strings.HasPrefix(c.Request.URL.Path, basePath+"/") {
			setSecurityHeaders(c)
			s.createHandler(unknownRoute)(c)
		} else {
			dependencies.HandleUnknownRoute(c)
		}
	})
	return nil
}

func (s *server) createHandler(route route) gin.HandlerFunc {
	return func(c *gin.Context) {
		r := &request{server: s, gin: c, ctx: c.Request.Context(), status: http.StatusOK, form: newForm(), query: newForm()}
		if err := r.serveRoute(route); err != nil {
			r.renderError(err)
		}
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
}

// serveRoute checks the request's origin, session, role and size, in that order, and then calls the route's handler.
func (r *request) serveRoute(route route) error {
	if err := r.originProtection.Check(r.gin.Request); err != nil {
		return apperror.New(http.StatusForbidden, "cross_origin", "%v", err)
	}
	if route.access != accessPublic {
		if err := r.authenticateStaff(); err != nil {
			return err
		}
	}
	if route.access == accessAdmin && r.staff.Role != model.RoleAdmin {
		return apperror.New(http.StatusForbidden, "admin_only", "role %q cannot use this route", r.staff.Role)
	}
	if err := r.parseInput(route.maxBodyBytes); err != nil {
		return err
	}
	return route.handle(r)
}
