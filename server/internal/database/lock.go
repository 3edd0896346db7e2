package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockID takes an advisory lock on id until tx ends. Unlike a row lock, it needs no row and never waits for an import.
func LockID(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", id.String()).Error; err != nil {
		return fmt.Errorf("lock id %s: %w", id, err)
	}
	return nil
}
