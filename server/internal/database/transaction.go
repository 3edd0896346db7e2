package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const (
	deadlockCode           = "40P01"
	maxTransactionAttempts = 5
)

// RunWithDeadlockRetry runs apply in a transaction, and again if PostgreSQL aborts it to end a deadlock.
// An import locks rows in the order of its file, so it can deadlock with any transaction that locks several.
// apply must have no effect outside tx that a second call would not replace.
func RunWithDeadlockRetry(db *gorm.DB, apply func(tx *gorm.DB) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := db.Transaction(apply)
		postgresError, ok := errors.AsType[*pgconn.PgError](err)
		if !ok || postgresError.Code != deadlockCode || attemptCount == maxTransactionAttempts {
			return err
		}
	}
}
