// Package provider manages providers, their staff, settings and feed keys.
package provider

import (
	"context"
	"crypto/sha256"
	"encoding/hex"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/audit"
	"novalane/server/internal/clock"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Service reads and writes providers.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// runLocked runs change in a transaction that holds the row of the actor's provider, so that changes to
// settings and staff take turns. NO KEY UPDATE does not block inserts of rows that reference the provider.
func (s *Service) runLocked(ctx context.Context, actor audit.Actor, change func(*gorm.DB, model.Provider) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var provider model.Provider
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&provider, "id = ?", actor.ProviderID).Error
		if err != nil {
			return database.WrapLookupError(err, "provider", actor.ProviderID)
		}
		return change(tx, provider)
	})
}

func calculateVersion(content []byte) string {
	hash := sha256.Sum256(content)
	return hex.EncodeToString(hash[:8])
}
