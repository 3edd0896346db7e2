package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"novalane/server/migrations"
)

// Migrate applies the pending migrations. An advisory lock serialises concurrent calls.
func Migrate(ctx context.Context, db *gorm.DB) error {
	migrator, err := newMigrator(db)
	if err != nil {
		return err
	}
	if _, err := migrator.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema returns an error if a migration is pending.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	migrator, err := newMigrator(db)
	if err != nil {
		return err
	}
	hasPending, err := migrator.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database schema is behind this binary: run `novalane migrate`")
	}
	return nil
}

func newMigrator(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}
