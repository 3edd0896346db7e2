// Package database opens PostgreSQL and migrates its schema.
package database

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// BatchSize is the number of rows per statement in bulk reads and writes.
const BatchSize = 1000

const maxIdleTime = time.Minute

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
