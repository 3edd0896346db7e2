// Package database opens PostgreSQL and migrates its schema.
package database

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"novalane/server/internal/apperror"
)

// BatchSize is the number of rows per statement in bulk reads and writes.
const BatchSize = 1000

const (
	maxIdleTime         = time.Minute
	uniqueViolationCode = "23505"
)

// Open connects to databaseURL with a pool of at most poolSize connections.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return OpenWithConfig(*connectionConfig, poolSize)
}

// OpenWithConfig is Open for a parsed address.
func OpenWithConfig(connectionConfig pgx.ConnConfig, poolSize int) (*gorm.DB, error) {
	pool := stdlib.OpenDB(connectionConfig)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxIdleTime)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Callers log the errors that they receive; GORM's logger would print bound values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

type arrayParameter struct{ values any }

func (a arrayParameter) Value() (driver.Value, error) { return a.values, nil }

// Array binds values as one array parameter, for `= ANY(?)` and `unnest(?::type[])`.
// GORM would otherwise expand the slice into one parameter per element.
func Array[Element any](values []Element) driver.Valuer {
	ids, isUUIDs := any(values).([]uuid.UUID)
	if !isUUIDs {
		return arrayParameter{values}
	}
	// pgx writes [16]byte directly, but formats and parses each uuid.UUID.
	rawIDs := make([][16]byte, len(ids))
	for index, id := range ids {
		rawIDs[index] = id
	}
	return arrayParameter{rawIDs}
}

// WrapLookupError turns a missing row into apperror.NotFound and annotates any other error. It returns nil for nil.
func WrapLookupError(err error, entityName string, key any) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NotFound("%s %v not found", entityName, key)
	default:
		return fmt.Errorf("read %s %v: %w", entityName, key, err)
	}
}

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}
