package feed_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

func (f *fixture) waitForBlockedTransactions(expectedCount int) {
	require.Eventually(f.T, func() bool {
		var blockedCount int
		err := f.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'").Scan(&blockedCount).Error
		return err == nil && blockedCount == expectedCount
	}, time.Minute, 20*time.Millisecond)
}

// The import's first batch locks the higher ID, and its second waits at the lowest until the reimbursement holds the lower.
func TestImportAndBulkReimbursementBothSurviveDeadlock(t *testing.T) {
	f, fuel := newFuelFixture(t)
	lowest, lower, higher := f.createApprovedClaim(fuel), f.createApprovedClaim(fuel), f.createApprovedClaim(fuel)
	lines := []string{claimTransactionHeader, formatClaimRow("higher", higher)}
	for index := range database.BatchSize {
		lines = append(lines, fmt.Sprintf("T-%d,L-1,Fuel,2027-01-04,1,", index))
	}
	lines = append(lines, formatClaimRow("lowest", lowest), formatClaimRow("lower", lower))
	blocker := f.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM claims WHERE id = ? FOR UPDATE", lowest.ID).Error)

	var writers errgroup.Group
	writers.Go(func() error {
		_, err := f.importLines(model.ImportTransactions, lines...)
		return err
	})
	f.waitForBlockedTransactions(1)
	writers.Go(func() error {
		_, err := f.Application.Services.Claims.ReimburseAll(t.Context(), f.Provider, f.staff, []uuid.UUID{lower.ID, higher.ID}, nil)
		return err
	})
	f.waitForBlockedTransactions(2)
	require.NoError(t, blocker.Commit().Error)

	require.NoError(t, writers.Wait())
	require.Equal(t, "752.80", f.getAvailable())
}

func TestImportThatLosesDeadlockCountsEachRowOnce(t *testing.T) {
	f, _ := newFuelFixture(t)
	// A sequence survives the rollback, so only the first attempt fails.
	for _, statement := range []string{
		"CREATE SEQUENCE attempts",
		"CREATE FUNCTION fail_once() RETURNS trigger LANGUAGE plpgsql AS $$BEGIN IF nextval('attempts') = 1 THEN RAISE deadlock_detected; END IF; RETURN NULL; END$$",
		"CREATE TRIGGER fail_once AFTER INSERT ON audit_entries EXECUTE FUNCTION fail_once()",
	} {
		require.NoError(t, f.DB.Exec(statement).Error)
	}

	actual := f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-10,60")

	require.Equal(t, counts{created: 1}, actual)
	require.Equal(t, "160.00", f.getSpent())
}
