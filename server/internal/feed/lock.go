package feed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/database"
)

const (
	importLockTimeout = 5 * time.Minute
	editLockTimeout   = 5 * time.Second
	lockRetryInterval = 100 * time.Millisecond
)

var errProviderLocked = apperror.Conflict("import_in_progress", "another import is running for this provider; try again when it has finished")

// runLocked runs apply in a transaction that holds the provider's import lock, across instances.
// It polls for the lock, so that a waiting import holds no connection of the pool. A deadlock runs apply again.
func (s *Service) runLocked(ctx context.Context, providerID uuid.UUID, timeout time.Duration, apply func(tx *gorm.DB) error) error {
	deadline := time.After(timeout)
	for {
		err := database.RunWithDeadlockRetry(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
			var isLocked bool
			err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "import "+providerID.String()).Scan(&isLocked).Error
			if err != nil {
				return fmt.Errorf("lock provider %s: %w", providerID, err)
			}
			if !isLocked {
				return errProviderLocked
			}
			return apply(tx)
		})
		if !errors.Is(err, errProviderLocked) {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-deadline:
			return err
		case <-time.After(lockRetryInterval):
		}
	}
}
