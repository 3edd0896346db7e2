package console_test

import (
	"fmt"
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"novalane/server/internal/model"
)

func (n *tenant) buildBalancesFile(available string) string {
	return "lease_ref,available,as_of\n" + n.Lease.LeaseRef + "," + available + ",2027-01-10\n"
}

func (n *tenant) waitForImport(importID string) {
	require.Eventually(n.server.T, func() bool {
		record, err := n.server.Application.Services.Feed.GetImport(n.server.T.Context(), n.Provider.ID, uuid.MustParse(importID))
		return err == nil && !record.IsWorking()
	}, time.Minute, 20*time.Millisecond)
}

// previewBalances uploads content and returns the path of its finished preview.
func (n *tenant) previewBalances(content string) string {
	body := submission{fields: url.Values{"kind": {"balances"}}, files: []upload{{"balances.csv", content}}}
	importPath := getLocation(n.admin.sendSubmission("/console/imports", body))
	n.waitForImport(path.Base(importPath))
	return importPath
}

func TestStatementBatchReportsEachFile(t *testing.T) {
	owner := newTenant(t)
	validName := owner.Lease.LeaseRef + "_2026-10-01_2026-12-31.PDF"

	text := extractText(owner.admin.sendSubmission("/console/statements", submission{files: []upload{
		{"scan.pdf", samplePDF},
		{"L_404_2026-10-01_2026-12-31.pdf", samplePDF},
		{owner.Lease.LeaseRef + "_2026-02-30_2026-03-31.pdf", samplePDF},
		{validName, "not a PDF"},
		{validName, samplePDF + strings.Repeat(" ", 20<<20)},
		{validName, samplePDF},
		{validName, samplePDF},
	}}).RequireStatus(http.StatusOK))

	require.Contains(t, text, "2 files saved, 5 not saved")
	require.Regexp(t, "scan.pdf Name the file like.*No lease has this reference.*Name the file like.*isn't a complete PDF.*limit of 20 MB.*Saved.*Replaced", text)
	require.Equal(t, 1, owner.server.CountRows("statements"))
}

func TestSingleStatementForUnknownLeaseKeepsPeriod(t *testing.T) {
	owner := newTenant(t)
	fields := url.Values{"lease_ref": {"L-404"}, "period_start": {"2026-10-01"}, "period_end": {"2026-12-31"}}

	response := owner.admin.sendSubmission("/console/statements/new", submission{fields, []upload{{"statement.pdf", samplePDF}}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusUnprocessableEntity)), "No lease has this reference.")
	require.Equal(t, "2026-12-31", findInputValue(t, response, "period_end"))
}

func TestImportWithoutFileAsksForOne(t *testing.T) {
	owner := newTenant(t)

	response := owner.admin.sendSubmission("/console/imports", submission{url.Values{"kind": {"leases"}}, []upload{}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusUnprocessableEntity)), "Choose a file to upload.")
}

func TestImportPreviewsWorkbook(t *testing.T) {
	owner := newTenant(t)
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Lease Ref", "Available", "As Of"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{owner.Lease.LeaseRef, 917.6, "10/1/2027"}))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	text := owner.admin.getText(owner.previewBalances(content.String()))

	require.Contains(t, text, "Available: 1000.00 → 917.60")
}

func TestPreviewShowsValuesOfNewRow(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(1)

	text := owner.admin.getText(owner.previewBalances("lease_ref,available,as_of\nBULK-000,(20.00),3/1/2027"))

	require.Contains(t, text, "BULK-000 New Available: -20.00 As of: 3 Jan 2027")
}

func TestPreviewSaysWhenItShowsOnlySomeRows(t *testing.T) {
	owner := newTenant(t)
	owner.createLeases(12)
	content := "lease_ref,available,as_of"
	for index := range 12 {
		content += fmt.Sprintf("\nBULK-%03d,100,2027-01-09", index)
	}

	require.Contains(t, owner.admin.getText(owner.previewBalances(content)), "Showing 10 of 12 rows")
}

func TestImportIsConfirmedOnce(t *testing.T) {
	owner := newTenant(t)
	importPath := owner.previewBalances(owner.buildBalancesFile("900"))
	owner.admin.postForm(importPath+"/confirm", nil).RequireStatus(http.StatusSeeOther)
	owner.waitForImport(path.Base(importPath))

	response := owner.admin.postForm(importPath+"/confirm", nil)

	require.Contains(t, extractText(response.RequireStatus(http.StatusConflict)), "already been confirmed or discarded")
}

func TestRunningImportShowsProgressAndRefreshes(t *testing.T) {
	owner := newTenant(t)
	importPath := owner.previewBalances(owner.buildBalancesFile("900"))
	progress := map[string]any{"state": model.ImportRunning, "row_count": 5000, "processed_row_count": 2000}
	require.NoError(t, owner.server.DB.Model(&model.Import{}).Where("id = ?", path.Base(importPath)).Updates(progress).Error)

	response := owner.admin.Get(importPath)

	require.Contains(t, extractText(response), "Importing… 2,000 of 5,000 rows so far.")
	require.Contains(t, string(response.Body), `http-equiv="refresh"`)
}
