package faults

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	workloadDriverCount = 4
	workloadRoundCount  = 10
	// repliesPerFault paces the faults by progress, so that a slow machine gets as many as a fast one.
	repliesPerFault = 15
)

// workload is several drivers and providers who send writes at once and retry each failure on the other instance.
type workload struct {
	*fixture
	owners       []account
	scripts      [][]request
	instance     atomic.Pointer[process]
	replyCount   atomic.Int64
	failureCount atomic.Int64
}

func TestRepeatedKillsLoseAndDoubleNothing(t *testing.T) {
	load := newWorkload(t)

	load.runWithFault(func() {
		load.instance.Load().kill()
		load.instance.Store(new(load.startProcess()))
	})

	load.requireEachWriteStoredOnce()
}

func TestRepeatedConnectionCutsLoseAndDoubleNothing(t *testing.T) {
	load := newWorkload(t)

	load.runWithFault(load.cutConnections)

	load.requireEachWriteStoredOnce()
}

func newWorkload(t *testing.T) *workload {
	load := &workload{fixture: newFixture(t)}
	load.instance.Store(new(load.startProcess()))
	for range workloadDriverCount {
		owner := load.addAccount()
		var script []request
		for round := range workloadRoundCount {
			claimID := uuid.New()
			script = append(script, owner.buildClaim(t, claimID), owner.buildReading(round),
				owner.buildClaimDecision(claimID, "approved"), owner.buildClaimDecision(claimID, "reimbursed"), owner.buildImport(round))
		}
		load.owners, load.scripts = append(load.owners, owner), append(load.scripts, script)
	}
	return load
}

func (w *workload) runWithFault(injectFault func()) {
	var clients sync.WaitGroup
	defer clients.Wait()
	for _, script := range w.scripts {
		clients.Go(func() {
			for _, write := range script {
				w.sendUntilAnswered(write)
				w.replyCount.Add(1)
			}
		})
	}
	totalCount := int64(len(w.scripts) * len(w.scripts[0]))
	for threshold := int64(repliesPerFault); threshold < totalCount; threshold = w.replyCount.Load() + repliesPerFault {
		w.waitUntil("the workload progresses", func() bool { return w.replyCount.Load() >= threshold })
		injectFault()
	}
}

// sendUntilAnswered accepts 409 only after a failure, where it means that the first attempt had committed.
func (w *workload) sendUntilAnswered(write request) {
	deadline := time.Now().Add(waitTimeout)
	for attempt := 0; time.Now().Before(deadline); attempt++ {
		answer := write.send(w.T, []string{w.instance.Load().url, w.URL}[attempt%2])
		if !answer.isRetryable() {
			assert.True(w.T, answer.isAcknowledged() || (attempt > 0 && answer.status == http.StatusConflict), "%s: %v", write.path, answer)
			return
		}
		w.failureCount.Add(1)
	}
	w.T.Errorf("POST %s got no answer within %s", write.path, waitTimeout)
}

func (w *workload) requireEachWriteStoredOnce() {
	w.instance.Load().kill()
	require.Positive(w.T, w.failureCount.Load(), "no fault interrupted a request")
	for _, owner := range w.owners {
		for from, expectedCount := range map[string]int{
			"claims WHERE state = 'reimbursed' AND":                  workloadRoundCount,
			"claims JOIN claim_events ON claim_id = claims.id WHERE": 3 * workloadRoundCount,
			"audit_entries WHERE action LIKE 'claim.%' AND":          3 * workloadRoundCount,
			"odometer_readings WHERE":                                workloadRoundCount,
			"transactions WHERE source = 'claim' AND":                workloadRoundCount,
			"transactions WHERE source = 'card' AND":                 importRowCount * workloadRoundCount,
		} {
			require.Equal(w.T, expectedCount, w.countRows(from+" lease_id = ?", owner.Lease.ID), from)
		}
		w.requireEveryNotificationPushed(owner, 2*workloadRoundCount)
	}
}
