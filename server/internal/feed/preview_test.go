package feed_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// waitForImport also waits for the deletion of the file, which is the job's last step unless it ends previewed.
func (f *fixture) waitForImport(importID uuid.UUID) (entry model.Import) {
	f.T.Helper()
	require.Eventually(f.T, func() bool {
		entry, _ = f.service.GetImport(f.T.Context(), f.Provider.ID, importID)
		return entry.State == model.ImportPreviewed || entry.FileKey == nil
	}, time.Minute, 20*time.Millisecond)
	return entry
}

func (f *fixture) previewBalance(available string) model.Import {
	f.T.Helper()
	request := feed.Request{Provider: f.Provider, Actor: f.staff, Kind: model.ImportBalances, FileName: "balances.csv", AsOf: "2027-01-09"}
	importID, err := f.service.StartPreview(f.T.Context(), request, strings.NewReader("lease_ref,available,Employer\nL-1,"+available+",Acme"))
	require.NoError(f.T, err)
	return f.waitForImport(importID)
}

func TestPreviewShowsChangesAndWritesNothing(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,2027-01-09")

	entry := f.previewBalance("1200")

	require.Equal(t, model.ImportResult{
		UpdatedCount: 1, IgnoredColumns: []string{"Employer"},
		SampleChanges: []model.ImportChange{{RowNumber: 2, Subject: "L-1", Changes: []model.AuditChange{{Field: "available", OldValue: "1000.00", NewValue: "1200.00"}}}},
	}, entry.ImportResult)
	require.Equal(t, "1000.00", f.getAvailable())
}

func TestPreviewOfInvalidFileFailsWithRowErrors(t *testing.T) {
	entry := newFixture(t).previewBalance("lots")

	require.Equal(t, model.ImportFailed, entry.State)
	require.Equal(t, []model.ImportRowError{{RowNumber: 2, ColumnName: "available", Message: `"lots" is not an amount such as 1,234.50`}}, entry.RowErrors)
}

func TestConfirmOnAnotherInstanceImportsAndDeletesFile(t *testing.T) {
	f := newFixture(t)
	previewed := f.previewBalance("1200")

	require.NoError(t, f.StartSecondInstance().Application.Services.Feed.ConfirmImport(t.Context(), f.Provider, f.staff, previewed.ID))

	require.Equal(t, model.ImportCompleted, f.waitForImport(previewed.ID).State)
	require.Equal(t, "1200.00", f.getAvailable())
	_, err := f.service.Media.Open(*previewed.FileKey)
	require.Error(t, err)
}

func TestSecondConfirmIsConflict(t *testing.T) {
	f := newFixture(t)
	previewed := f.previewBalance("1200")
	require.NoError(t, f.service.ConfirmImport(t.Context(), f.Provider, f.staff, previewed.ID))
	defer f.waitForImport(previewed.ID)

	err := f.service.ConfirmImport(t.Context(), f.Provider, f.staff, previewed.ID)

	require.True(t, apperror.HasCode(err, "import_state_conflict"), "error: %v", err)
}

func TestAnotherProviderCannotConfirm(t *testing.T) {
	f := newFixture(t)

	err := f.service.ConfirmImport(t.Context(), f.CreateProvider(), f.staff, f.previewBalance("1200").ID)

	require.True(t, apperror.HasCode(err, "not_found"), "error: %v", err)
}

func TestOnlyPreviewOlderThanOneDayIsDiscarded(t *testing.T) {
	f := newFixture(t)
	expired := f.previewBalance("1200")
	f.Clock.Advance(25 * time.Hour)
	recent := f.previewBalance("1300")

	require.NoError(t, f.service.DiscardExpiredPreviews(t.Context()))

	require.Equal(t, model.ImportDiscarded, f.waitForImport(expired.ID).State)
	require.Equal(t, model.ImportPreviewed, f.waitForImport(recent.ID).State)
}

func TestImportWithoutHeartbeatReadsAsFailed(t *testing.T) {
	f := newFixture(t)
	entry := f.previewBalance("1200")
	require.NoError(t, f.DB.Model(&entry).Update("state", model.ImportRunning).Error)
	f.Clock.Advance(2 * time.Minute)

	actual, err := f.service.GetImport(t.Context(), f.Provider.ID, entry.ID)

	require.NoError(t, err)
	require.Equal(t, model.ImportFailed, actual.State)
}

func TestHistoryListsCompletedAndFailedImportsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,1000,2027-01-09")
	f.Clock.Advance(time.Hour)
	f.mustRefuse(model.ImportBudgets, balanceHeader)

	page, err := f.service.ListImports(t.Context(), f.Provider.ID, paging.Request{})

	require.NoError(t, err)
	require.Len(t, page.Items, 2)
	require.Equal(t, new("the file has 1 error, so nothing was imported"), page.Items[0].ErrorMessage)
	require.Equal(t, model.ImportCompleted, page.Items[1].State)
	require.Equal(t, 1, page.Items[1].CreatedCount)
}
