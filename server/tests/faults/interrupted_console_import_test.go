package faults

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/audit"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func (f *fixture) getImportState(owner account, importID uuid.UUID) model.ImportState {
	entry, err := f.Application.Services.Feed.GetImport(f.T.Context(), owner.Provider.ID, importID)
	require.NoError(f.T, err)
	return entry.State
}

// confirmPausedImport previews one transaction, confirms it in the console of instance, and returns once its transaction is paused.
func (f *fixture) confirmPausedImport(owner account, instance process, triggerTiming string) uuid.UUID {
	ctx, services := f.T.Context(), f.Application.Services
	file := "transaction_ref,lease_ref,category,date,amount\nT-1," + owner.Lease.LeaseRef + ",Fuel,2027-01-08,60"
	importID, err := services.Feed.StartPreview(ctx,
		feed.Request{Provider: owner.Provider, Actor: audit.NewFeedActor(owner.Provider.ID), Kind: model.ImportTransactions}, strings.NewReader(file))
	require.NoError(f.T, err)
	f.waitUntil("the preview ends", func() bool { return f.getImportState(owner, importID) == model.ImportPreviewed })

	var admin model.StaffMember
	require.NoError(f.T, f.control.Take(&admin, "provider_id = ?", owner.Provider.ID).Error)
	sessionToken, err := services.Auth.CreateStaffSession(ctx, admin.ID)
	require.NoError(f.T, err)
	browser := apitest.NewClient(f.T, instance.url, "")
	browser.Header.Set("Cookie", "novalane_staff="+sessionToken)

	f.pauseInserts("audit_entries", triggerTiming)
	browser.Send(http.MethodPost, "/console/imports/"+importID.String()+"/confirm", "", nil).RequireStatus(http.StatusSeeOther)
	f.waitForPausedTransactions(1)
	return importID
}

func TestKilledConsoleImportReportsWhatItStored(t *testing.T) {
	for triggerTiming, expected := range map[string]struct {
		state            model.ImportState
		transactionCount int
	}{pauseBeforeCommit: {model.ImportFailed, 0}, pauseDuringCommit: {model.ImportCompleted, 1}} {
		t.Run(triggerTiming, func(t *testing.T) {
			f := newFixture(t)
			owner, instance := f.addAccount(), f.startProcess()
			importID := f.confirmPausedImport(owner, instance, triggerTiming)

			instance.kill()
			f.resumeInserts()
			f.Clock.Advance(2 * time.Minute)

			require.Equal(t, expected.state, f.getImportState(owner, importID))
			require.Equal(t, expected.transactionCount, f.countRows("transactions"))
		})
	}
}
