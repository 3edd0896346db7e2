// Package live tells connected phones what changed, through PostgreSQL's LISTEN and NOTIFY.
package live

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
)

const channelName = "live_updates"

// Topic names what changed. It is the first element of the app's query keys.
type Topic string

// Topics.
const (
	TopicLease          Topic = "lease"
	TopicBalance        Topic = "balance"
	TopicBudgets        Topic = "budgets"
	TopicBudgetRequests Topic = "budget-requests"
	TopicClaims         Topic = "claims"
	TopicReadings       Topic = "readings"
	TopicStatements     Topic = "statements"
	TopicNotifications  Topic = "notifications"
)

var allTopics = []Topic{
	TopicLease, TopicBalance, TopicBudgets, TopicBudgetRequests, TopicClaims, TopicReadings, TopicStatements, TopicNotifications,
}

// topicSessionEnded has a session's ID as its audience. It closes sockets and is never sent on one.
const topicSessionEnded Topic = "session-ended"

// Publish announces topics when tx commits. audienceID is a driver's ID, or a provider's ID for all of its drivers.
func Publish(tx *gorm.DB, audienceID uuid.UUID, topics ...Topic) error {
	return PublishToAll(tx, []uuid.UUID{audienceID}, topics...)
}

// PublishToAll is Publish for several audiences, in one statement.
func PublishToAll(tx *gorm.DB, audienceIDs []uuid.UUID, topics ...Topic) error {
	if len(audienceIDs) == 0 {
		return nil
	}
	payloads := make([]string, 0, len(audienceIDs)*len(topics))
	for _, audienceID := range audienceIDs {
		for _, topic := range topics {
			payloads = append(payloads, audienceID.String()+" "+string(topic))
		}
	}
	err := tx.Exec("SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload", channelName, database.Array(payloads)).Error
	if err != nil {
		return fmt.Errorf("publish topics %v: %w", topics, err)
	}
	return nil
}

// PublishSessionsEnded closes the sockets of sessionIDs, on every instance, when tx commits.
func PublishSessionsEnded(tx *gorm.DB, sessionIDs []uuid.UUID) error {
	return PublishToAll(tx, sessionIDs, topicSessionEnded)
}
