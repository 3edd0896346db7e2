package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/testsupport"
)

func TestOnlyDeadlockIsRetriedAndAtMostFiveTimes(t *testing.T) {
	db := testsupport.OpenDatabase(t, testsupport.CreateEmptyDatabase(t))
	for condition, expectedAttemptCount := range map[string]int{"deadlock_detected": 5, "unique_violation": 1} {
		attemptCount := 0

		err := database.RunWithDeadlockRetry(db, func(tx *gorm.DB) error {
			attemptCount++
			return tx.Exec("DO 'BEGIN RAISE " + condition + "; END'").Error
		})

		require.ErrorContains(t, err, condition)
		require.Equal(t, expectedAttemptCount, attemptCount)
	}
}
