package faults

import "github.com/stretchr/testify/require"

// The timings of a constraint trigger, which pause a transaction at its insert or inside its COMMIT.
const (
	pauseBeforeCommit = "NOT DEFERRABLE"
	pauseDuringCommit = "DEFERRABLE INITIALLY DEFERRED"
)

// pauseInserts makes each transaction that inserts into table wait for a lock that control holds.
func (f *fixture) pauseInserts(table, triggerTiming string) {
	for _, statement := range []string{
		"CREATE FUNCTION pause() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END'",
		"CREATE CONSTRAINT TRIGGER pause AFTER INSERT ON " + table + " " + triggerTiming + " FOR EACH ROW EXECUTE FUNCTION pause()",
		"SELECT pg_advisory_lock(1)",
	} {
		require.NoError(f.T, f.control.Exec(statement).Error)
	}
}

func (f *fixture) waitForPausedTransactions(expectedCount int) {
	f.T.Helper()
	f.waitUntil("the expected number of transactions is paused", func() bool {
		return f.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'") == expectedCount
	})
}

// resumeInserts returns once the paused transactions have ended: taking the lock again waits for them.
func (f *fixture) resumeInserts() {
	for _, statement := range []string{"SELECT pg_advisory_unlock(1)", "SELECT pg_advisory_xact_lock(1)"} {
		require.NoError(f.T, f.control.Exec(statement).Error)
	}
}
