package bootstrap

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"novalane/server/internal/live"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 100 MB import to arrive and be applied.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve answers requests on listener, and runs live updates, the outbox and each of workers.
// When ctx is done it lets the running requests finish, closes the sockets and waits for the workers.
func (a *Application) Serve(ctx context.Context, listener net.Listener, workers ...func(context.Context)) error {
	events := &live.Listener{DatabaseURL: a.databaseURL, Logger: a.logger, OnEvent: a.handleEvent, OnReconnect: a.liveHub.Resynchronize}
	if err := events.Connect(context.WithoutCancel(ctx)); err != nil {
		return errors.Join(err, listener.Close())
	}
	defer a.liveHub.Close()

	var runningWorkers sync.WaitGroup
	defer runningWorkers.Wait()
	ctx, stopWorkers := context.WithCancel(ctx)
	defer stopWorkers()
	for _, worker := range append(workers, events.Run, a.dispatcher.Run) {
		runningWorkers.Go(func() { worker(ctx) })
	}
	return a.serveHTTP(ctx, listener)
}

func (a *Application) handleEvent(event live.Event) {
	a.liveHub.Dispatch(event)
	if event.Topic == live.TopicNotifications {
		a.dispatcher.Wake()
	}
}

func (a *Application) serveHTTP(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
