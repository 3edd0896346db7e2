package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/live"
)

// SignOutDriver ends one session.
func (s *Service) SignOutDriver(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return endDriverSessions(tx, "id = ?", sessionID)
	})
}

// RevokeDriverAccess ends the sessions of driverIDs and unlinks their identities. tx is the transaction that changes their emails.
func RevokeDriverAccess(tx *gorm.DB, driverIDs []uuid.UUID) error {
	if len(driverIDs) == 0 {
		return nil
	}
	// The update comes first because its row locks hold back a concurrent sign-in.
	if err := tx.Exec("UPDATE drivers SET auth_subject = NULL WHERE id = ANY(?)", database.Array(driverIDs)).Error; err != nil {
		return fmt.Errorf("clear auth_subject of %d drivers: %w", len(driverIDs), err)
	}
	return endDriverSessions(tx, "driver_id = ANY(?)", database.Array(driverIDs))
}

// DeleteExpired deletes the sessions, codes, tokens and counters that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	for _, table := range []string{"staff_sessions", "sign_in_codes", "one_time_tokens", "rate_limit_counters"} {
		if err := db.Exec("DELETE FROM "+table+" WHERE expires_at <= ?", now).Error; err != nil {
			return fmt.Errorf("delete expired %s: %w", table, err)
		}
	}
	return db.Transaction(func(tx *gorm.DB) error {
		return endDriverSessions(tx, "last_used_at <= ?", now.Add(-driverSessionIdleTimeout))
	})
}

// endDriverSessions deletes the sessions that the SQL condition selects, with their device tokens, and closes their sockets.
func endDriverSessions(tx *gorm.DB, condition string, argument any) error {
	var sessionIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM driver_sessions WHERE "+condition+" RETURNING id", argument).Scan(&sessionIDs).Error; err != nil {
		return fmt.Errorf("delete driver sessions where %s: %w", condition, err)
	}
	return live.PublishSessionsEnded(tx, sessionIDs)
}
