// Package bootstrap wires the server together for the production and dev entry points.
package bootstrap

import (
	"log/slog"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"novalane/server/internal/auth"
	"novalane/server/internal/balance"
	"novalane/server/internal/budget"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/claim"
	"novalane/server/internal/clock"
	"novalane/server/internal/config"
	"novalane/server/internal/console"
	"novalane/server/internal/domain"
	"novalane/server/internal/feed"
	"novalane/server/internal/httpapi"
	"novalane/server/internal/identity"
	"novalane/server/internal/jobs"
	"novalane/server/internal/lease"
	"novalane/server/internal/live"
	"novalane/server/internal/mail"
	"novalane/server/internal/media"
	"novalane/server/internal/notification"
	"novalane/server/internal/odometer"
	"novalane/server/internal/provider"
	"novalane/server/internal/push"
	"novalane/server/internal/receipt"
	"novalane/server/internal/statement"
)

// Adapters holds what an entry point hands in.
type Adapters struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Mailer        mail.Sender
	ReceiptReader receipt.Reader
	// PushSenders is keyed by platform. A platform with no sender gets no push.
	PushSenders map[string]push.Sender
	// IdentityEndpoints is keyed by identity provider.
	IdentityEndpoints map[string]identity.Endpoints
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// Application is one server instance.
type Application struct {
	Router   *gin.Engine
	Services domain.Services
	Jobs     *jobs.Runner

	logger      *slog.Logger
	databaseURL string
	liveHub     *live.Hub
	dispatcher  *notification.Dispatcher
}

// NewApplication builds the services and routes. It starts nothing.
func NewApplication(settings config.Server, adapters Adapters) (*Application, error) {
	services, err := newServices(settings, adapters)
	if err != nil {
		return nil, err
	}
	router, err := newRouter(settings, adapters)
	if err != nil {
		return nil, err
	}
	liveHub := live.NewHub(adapters.DB)
	err = httpapi.Register(router, &httpapi.Handlers{Services: services, DB: adapters.DB, Clock: adapters.Clock, LiveHub: liveHub})
	if err != nil {
		return nil, err
	}
	err = console.Register(router, console.Dependencies{
		Services: services, DB: adapters.DB, Clock: adapters.Clock, PublicURL: settings.PublicURL,
		HandleUnknownRoute: httpapi.HandleUnknownRoute,
	})
	if err != nil {
		return nil, err
	}
	return &Application{
		Router:      router,
		Services:    services,
		Jobs:        &jobs.Runner{DB: adapters.DB, Clock: adapters.Clock, Logger: adapters.Logger, Services: services},
		logger:      adapters.Logger,
		databaseURL: settings.Database.URL,
		liveHub:     liveHub,
		dispatcher:  notification.NewDispatcher(adapters.DB, adapters.Clock, adapters.Logger, adapters.PushSenders),
	}, nil
}

func newServices(settings config.Server, adapters Adapters) (domain.Services, error) {
	mediaStore, err := media.NewStore(settings.MediaDir)
	if err != nil {
		return domain.Services{}, err
	}
	db, serverClock := adapters.DB, adapters.Clock
	return domain.Services{
		Auth:           newAuthService(settings, adapters),
		Balances:       &balance.Service{DB: db},
		BudgetRequests: &budgetrequest.Service{DB: db, Clock: serverClock},
		Budgets:        &budget.Service{DB: db},
		Claims:         &claim.Service{DB: db, Clock: serverClock, Logger: adapters.Logger, Media: mediaStore, Reader: adapters.ReceiptReader},
		Feed:           &feed.Service{DB: db, Clock: serverClock, Media: mediaStore, Logger: adapters.Logger},
		Leases:         &lease.Service{DB: db, Clock: serverClock},
		Notifications:  &notification.Service{DB: db, Clock: serverClock},
		Odometer:       &odometer.Service{DB: db, Clock: serverClock},
		Providers:      &provider.Service{DB: db, Clock: serverClock},
		Statements:     &statement.Service{DB: db, Clock: serverClock, Logger: adapters.Logger, Media: mediaStore},
	}, nil
}

func newAuthService(settings config.Server, adapters Adapters) *auth.Service {
	callbackURL := settings.PublicURL + httpapi.OAuthCallbackPath
	return &auth.Service{
		DB: adapters.DB, Clock: adapters.Clock, Logger: adapters.Logger, Mailer: adapters.Mailer, Secret: []byte(settings.SessionSecret),
		IdentityClients: identity.NewClients(settings.Identity, adapters.IdentityEndpoints, callbackURL, adapters.Clock),
	}
}
