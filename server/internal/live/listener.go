package live

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	connectionTimeout = 10 * time.Second
	// healthCheckInterval finds a connection that died without being closed.
	healthCheckInterval = 30 * time.Second
	minReconnectDelay   = 100 * time.Millisecond
	maxReconnectDelay   = 5 * time.Second
)

// Event is one published topic.
type Event struct {
	AudienceID uuid.UUID
	Topic      Topic
}

// Listener receives what any instance publishes, on a connection outside the pool.
type Listener struct {
	DatabaseURL string
	Logger      *slog.Logger
	// OnEvent must not block.
	OnEvent func(Event)
	// OnReconnect is called after a gap in which events were lost. An error causes another reconnection.
	OnReconnect func(context.Context) error

	connection *pgx.Conn
}

// Connect starts listening. Every event that commits after it returns reaches Run.
func (l *Listener) Connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectionTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.DatabaseURL)
	if err != nil {
		return fmt.Errorf("connect for LISTEN: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("LISTEN %s: %w", channelName, errors.Join(err, connection.Close(ctx)))
	}
	l.connection = connection
	return nil
}

// Run passes events on until ctx is done, reconnecting with backoff. Call Connect first.
func (l *Listener) Run(ctx context.Context) {
	defer l.disconnect()
	for ctx.Err() == nil {
		if err := l.receiveEvent(ctx); err != nil {
			l.reconnect(ctx, err)
		}
	}
}

func (l *Listener) receiveEvent(ctx context.Context) error {
	waitContext, cancelWait := context.WithTimeout(ctx, healthCheckInterval)
	defer cancelWait()
	message, err := l.connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, connectionTimeout)
		defer cancelPing()
		return l.connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	audience, topic, _ := strings.Cut(message.Payload, " ")
	audienceID, err := uuid.Parse(audience)
	if err != nil {
		return fmt.Errorf("parse payload %q: %w", message.Payload, err)
	}
	l.OnEvent(Event{AudienceID: audienceID, Topic: Topic(topic)})
	return nil
}

func (l *Listener) reconnect(ctx context.Context, err error) {
	for delay := minReconnectDelay; err != nil && ctx.Err() == nil; delay = min(2*delay, maxReconnectDelay) {
		l.Logger.Warn("live updates are interrupted", "error", err)
		l.disconnect()
		select {
		case <-ctx.Done():
		case <-time.After(delay):
		}
		if err = l.Connect(ctx); err == nil {
			err = l.OnReconnect(ctx)
		}
	}
}

func (l *Listener) disconnect() {
	ctx, cancel := context.WithTimeout(context.Background(), connectionTimeout)
	defer cancel()
	_ = l.connection.Close(ctx) // The socket is closed even when the Terminate message fails.
}
