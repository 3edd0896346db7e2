package apitest

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/live"
)

// endTopic marks the end of a recording: PostgreSQL delivers notifications in commit order.
const endTopic live.Topic = "end-of-recording"

// RecordTopics runs action and returns the live topics that it published to audienceID.
func (s *Server) RecordTopics(audienceID uuid.UUID, action func()) []live.Topic {
	s.T.Helper()
	ctx, cancel := context.WithTimeout(s.T.Context(), time.Minute)
	defer cancel()
	var topics []live.Topic
	listener := &live.Listener{
		DatabaseURL: s.DatabaseURL,
		Logger:      slog.New(slog.DiscardHandler),
		OnReconnect: func(context.Context) error { return nil },
		OnEvent: func(event live.Event) {
			if event.Topic == endTopic {
				cancel()
			} else if event.AudienceID == audienceID {
				topics = append(topics, event.Topic)
			}
		},
	}
	require.NoError(s.T, listener.Connect(ctx))
	action()
	require.NoError(s.T, live.Publish(s.DB, audienceID, endTopic))
	listener.Run(ctx)
	return topics
}
