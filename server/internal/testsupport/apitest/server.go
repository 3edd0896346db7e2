// Package apitest runs the whole application on loopback and validates every reply against the OpenAPI document.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/dev/fake"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/model"
	"novalane/server/internal/provider"
	"novalane/server/internal/receipt"
	"novalane/server/internal/testsupport"
)

// SessionSecret signs the sessions of every test instance, so that a token from one works on another.
const SessionSecret = "a-session-secret-for-tests-with-32-bytes"

// Server is a running instance with its test environment and fakes.
type Server struct {
	*testsupport.Environment
	Application *bootstrap.Application
	URL         string
	MediaDir    string
	Mailer      *fake.Mailer
	Pushes      *fake.PushService
	Reader      *fake.StallableReader
	// Stop shuts the instance down before the test ends.
	Stop func()
}

// Option changes the settings or the adapters of an instance before it starts.
type Option func(*config.Server, *bootstrap.Adapters)

// NewServer starts an instance on a new database. Its jobs run only when the test calls Application.Jobs.RunAll.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startInstance(testsupport.NewEnvironment(t), t.TempDir(), options)
}

// StartSecondInstance starts another instance on the same database, clock and media directory.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.T.Helper()
	environment := *s.Environment
	environment.DB = testsupport.OpenDatabase(s.T, s.DatabaseURL)
	return startInstance(&environment, s.MediaDir, options)
}

func startInstance(environment *testsupport.Environment, mediaDirectory string, options []Option) *Server {
	t := environment.T
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	reader, err := receipt.NewTesseractReader()
	require.NoError(t, err)
	server := &Server{
		Environment: environment, URL: "http://" + listener.Addr().String(), MediaDir: mediaDirectory,
		Mailer: &fake.Mailer{}, Pushes: &fake.PushService{}, Reader: &fake.StallableReader{Reader: reader},
	}
	settings := config.Server{
		Database:      config.Database{URL: environment.DatabaseURL, PoolSize: testsupport.PoolSize},
		PublicURL:     server.URL,
		SessionSecret: SessionSecret,
		MediaDir:      mediaDirectory,
	}
	adapters := bootstrap.Adapters{
		DB:            environment.DB,
		Clock:         environment.Clock,
		Logger:        slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:        server.Mailer,
		PushSenders:   server.Pushes.CreateSenders(),
		ReceiptReader: server.Reader,
	}
	for _, option := range options {
		option(&settings, &adapters)
	}
	server.Application, err = bootstrap.NewApplication(settings, adapters)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- server.Application.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-serveResult)
	})
	t.Cleanup(server.Stop)
	return server
}

// NewClient returns a client that sends token as its bearer token, or no credential if token is empty.
func (s *Server) NewClient(token string) *Client { return NewClient(s.T, s.URL, token) }

// CreateFeedProvider creates a provider with features, and a client that holds its feed key.
func (s *Server) CreateFeedProvider(features model.Features) (model.Provider, *Client) {
	s.T.Helper()
	created, feedKey, err := s.Application.Services.Providers.Create(s.T.Context(), provider.CreateInput{
		Name: "Example Leasing", StaffEmail: model.NewID().String() + "@example.com", Features: features, TimeZone: provider.DefaultTimeZone,
	})
	require.NoError(s.T, err)
	return created, s.NewClient(feedKey)
}

// SignIn returns a client with a new session of driver.
func (s *Server) SignIn(driver model.Driver) *Client {
	s.T.Helper()
	token, err := s.Application.Services.Auth.CreateDriverSession(s.T.Context(), driver.ID)
	require.NoError(s.T, err)
	return s.NewClient(token)
}

// ListPushes waits for the outbox to drain, and returns what this instance sent to deviceToken, oldest first.
func (s *Server) ListPushes(deviceToken string) []fake.Push {
	s.T.Helper()
	require.NoError(s.T, fake.WaitForEmptyOutbox(s.T.Context(), s.DB))
	return s.Pushes.ListPushes(deviceToken)
}

// Account is a signed-in driver with one lease, and the feed of their provider.
type Account struct {
	Provider model.Provider
	Driver   model.Driver
	Lease    model.Lease
	Client   *Client
	Feed     *Client
}

// CreateAccount creates a provider with every feature, a driver and the lease of testsupport's CreateLease.
func (s *Server) CreateAccount(overrides ...func(*model.Lease)) Account {
	s.T.Helper()
	var account Account
	account.Provider, account.Feed = s.CreateFeedProvider(model.AllFeatures)
	account.Driver = s.CreateDriver(account.Provider)
	account.Lease = s.CreateLease(account.Driver, overrides...)
	account.Client = s.SignIn(account.Driver)
	return account
}
