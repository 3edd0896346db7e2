package faults

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/testsupport/apitest"
)

// writeCase is a write, the statuses of its first success and of a repeat, and the rows that it leaves for its lease.
type writeCase struct {
	name                      string
	prepare                   func(*fixture, account) request
	firstStatus, repeatStatus int
	expectedRowCounts         map[string]int
	expectedNotificationCount int
}

var writeCases = []writeCase{
	{
		name:        "claim",
		prepare:     func(f *fixture, owner account) request { return owner.buildClaim(f.T, uuid.New()) },
		firstStatus: http.StatusCreated, repeatStatus: http.StatusOK,
		expectedRowCounts: map[string]int{"claims": 1, "claims JOIN claim_events ON claim_id = claims.id": 1, "audit_entries": 1},
	},
	{
		name:        "reading",
		prepare:     func(_ *fixture, owner account) request { return owner.buildReading(1) },
		firstStatus: http.StatusCreated, repeatStatus: http.StatusOK,
		expectedRowCounts: map[string]int{"odometer_readings": 1, "audit_entries": 1},
	},
	{
		name: "rejection",
		prepare: func(f *fixture, owner account) request {
			return owner.buildClaimDecision(f.CreateClaim(owner.Lease, owner.fuel, "82.40").ID, "rejected")
		},
		firstStatus: http.StatusOK, repeatStatus: http.StatusConflict,
		expectedRowCounts:         map[string]int{"claims JOIN claim_events ON claim_id = claims.id": 1, "audit_entries": 1},
		expectedNotificationCount: 1,
	},
	{
		name: "reimbursement",
		prepare: func(f *fixture, owner account) request {
			approved := f.CreateClaim(owner.Lease, owner.fuel, "82.40", func(claim *model.Claim) { claim.State = model.ClaimApproved })
			return owner.buildClaimDecision(approved.ID, "reimbursed")
		},
		firstStatus: http.StatusOK, repeatStatus: http.StatusConflict,
		expectedRowCounts:         map[string]int{"transactions": 1, "claims JOIN claim_events ON claim_id = claims.id": 1, "audit_entries": 1},
		expectedNotificationCount: 1,
	},
	{
		name: "budget decision",
		prepare: func(_ *fixture, owner account) request {
			response := owner.Client.Post("/budget-requests", api.NewBudgetRequest{CategoryID: owner.fuel.ID, NewAnnual: money.MustParse("3900")})
			path := "/feed/budget-requests/" + apitest.Decode[api.BudgetRequest](response, http.StatusCreated).ID.String() + "/decision"
			return request{http.MethodPost, path, owner.Feed.Token, api.BudgetRequestDecision{State: "approved"}}
		},
		firstStatus: http.StatusOK, repeatStatus: http.StatusConflict,
		expectedRowCounts:         map[string]int{"(SELECT * FROM budget_categories WHERE annual_budget = 3900) AS changed": 1, "audit_entries": 2},
		expectedNotificationCount: 1,
	},
	{
		name:        "import",
		prepare:     func(_ *fixture, owner account) request { return owner.buildImport(0) },
		firstStatus: http.StatusOK, repeatStatus: http.StatusOK,
		expectedRowCounts: map[string]int{"transactions": importRowCount},
	},
	{
		name:        "import that raises an alert",
		prepare:     func(_ *fixture, owner account) request { return owner.buildOverspendImport() },
		firstStatus: http.StatusOK, repeatStatus: http.StatusOK,
		expectedRowCounts:         map[string]int{"(SELECT * FROM budget_categories WHERE spent_ytd = 50001) AS changed": 1, "audit_entries": 1},
		expectedNotificationCount: 1,
	},
}

func TestWriteKilledBeforeCommitIsAppliedOnceByRetry(t *testing.T) {
	for _, write := range writeCases {
		t.Run(write.name, func(t *testing.T) {
			run := startPausedWrite(t, write, pauseBeforeCommit)

			run.instance.kill()

			run.requireRetryLeavesOneResult(write.firstStatus)
		})
	}
}

// PostgreSQL finishes the COMMIT, so the write is stored and only its reply is lost.
func TestWriteKilledDuringCommitIsNotRepeatedByRetry(t *testing.T) {
	for _, write := range writeCases {
		t.Run(write.name, func(t *testing.T) {
			run := startPausedWrite(t, write, pauseDuringCommit)

			run.instance.kill()

			run.requireRetryLeavesOneResult(write.repeatStatus)
		})
	}
}

func TestWriteWhoseConnectionIsCutIsAppliedOnceByRetry(t *testing.T) {
	for _, write := range writeCases {
		t.Run(write.name, func(t *testing.T) {
			run := startPausedWrite(t, write, pauseDuringCommit)

			run.cutConnections()

			run.requireRetryLeavesOneResult(write.firstStatus)
		})
	}
}

func TestWriteWhoseClientDisconnectsIsAppliedOnceByRetry(t *testing.T) {
	for _, write := range writeCases {
		t.Run(write.name, func(t *testing.T) {
			run := startPausedWrite(t, write, pauseBeforeCommit)

			run.disconnectClient()
			run.waitForPausedTransactions(0)

			run.requireRetryLeavesOneResult(write.firstStatus)
		})
	}
}

func TestInterruptedReplacementLeavesStatementWithItsFile(t *testing.T) {
	original, replacement := apitest.GeneratePDF("original"), apitest.GeneratePDF("replacement")
	write := writeCase{prepare: func(f *fixture, owner account) request {
		f.requireAcknowledged(owner.buildStatement(f.T, original), f.URL)
		return owner.buildStatement(f.T, replacement)
	}}
	for triggerTiming, expectedPDF := range map[string][]byte{pauseBeforeCommit: original, pauseDuringCommit: replacement} {
		t.Run(triggerTiming, func(t *testing.T) {
			run := startPausedWrite(t, write, triggerTiming)

			run.instance.kill()
			run.resumeInserts()

			statementID := apitest.Get[api.StatementList](run.owner.Client, "/statements").Items[0].ID
			require.Equal(t, expectedPDF, run.owner.Client.Get("/statements/"+statementID.String()+"/pdf").Body)
		})
	}
}

// pausedWrite is a write whose transaction on instance is waiting for a lock that the fixture holds.
type pausedWrite struct {
	*fixture
	write      writeCase
	owner      account
	instance   process
	request    request
	firstReply chan reply
	// disconnectClient closes the connection of the first request, as a lost network does.
	disconnectClient func()
}

func startPausedWrite(t *testing.T, write writeCase, triggerTiming string) pausedWrite {
	f := newFixture(t)
	run := pausedWrite{fixture: f, write: write, owner: f.addAccount(), instance: f.startProcess(), firstReply: make(chan reply, 1)}
	run.request = write.prepare(f, run.owner)
	// Every write inserts an audit entry.
	f.pauseInserts("audit_entries", triggerTiming)
	ctx, cancel := context.WithCancel(t.Context())
	run.disconnectClient = cancel
	go func() { run.firstReply <- run.request.sendWithContext(ctx, t, run.instance.url) }()
	f.waitForPausedTransactions(1)
	return run
}

// requireRetryLeavesOneResult resumes the database and retries the write on the other instance.
func (run pausedWrite) requireRetryLeavesOneResult(expectedStatus int) {
	t := run.T
	failure := <-run.firstReply
	require.True(t, failure.isRetryable(), failure)
	run.instance.kill()
	run.resumeInserts()

	var retry reply
	run.waitUntil("the retry is answered", func() bool {
		retry = run.request.send(t, run.URL)
		return !retry.isRetryable()
	})

	require.Equal(t, expectedStatus, retry.status, retry.body)
	for from, expectedCount := range run.write.expectedRowCounts {
		require.Equal(t, expectedCount, run.countRows(from+" WHERE lease_id = ?", run.owner.Lease.ID), from)
	}
	run.requireEveryNotificationPushed(run.owner, run.write.expectedNotificationCount)
}
