package statement_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
	"novalane/server/internal/statement"
	"novalane/server/internal/testsupport/apitest"
)

type fixture struct {
	*apitest.Server
	apitest.Account
	statements *statement.Service
}

func newFixture(t *testing.T, overrides ...func(*model.Lease)) fixture {
	server := apitest.NewServer(t)
	return fixture{Server: server, Account: server.CreateAccount(overrides...), statements: server.Application.Services.Statements}
}

func (f fixture) postPeriod(periodStart, periodEnd string, content []byte) apitest.Response {
	fields := map[string]string{"lease_ref": f.Lease.LeaseRef, "period_start": periodStart, "period_end": periodEnd}
	return f.Feed.PostFile("/feed/statements", fields, "statement.pdf", content)
}

func (f fixture) postStatement(content []byte) apitest.Response {
	return f.postPeriod("2026-10-01", "2026-12-31", content)
}

func (f fixture) createStatement(text string) api.Statement {
	return apitest.Decode[api.Statement](f.postStatement(apitest.GeneratePDF(text)), http.StatusCreated)
}

func (f fixture) downloadPDF(stored api.Statement) apitest.Response {
	return f.Client.Get("/statements/" + stored.ID.String() + "/pdf")
}

func TestDownloadHasContentSizeAndReadableName(t *testing.T) {
	f := newFixture(t, func(lease *model.Lease) { lease.Rego = "EXA·482/" })

	response := f.downloadPDF(f.createStatement("December"))

	require.Equal(t, apitest.GeneratePDF("December"), response.Body)
	require.Equal(t, "26", response.Header.Get("Content-Length"))
	require.Equal(t, "attachment; filename=Statement-EXA482-2026-10-01-to-2026-12-31.pdf", response.Header.Get("Content-Disposition"))
}

func TestStatementsPageLatestPeriodFirst(t *testing.T) {
	f := newFixture(t)
	f.createStatement("December")
	f.postPeriod("2026-07-01", "2026-09-30", apitest.GeneratePDF("September"))

	firstPage := apitest.Get[api.StatementList](f.Client, "/statements?limit=1")
	secondPage := apitest.Get[api.StatementList](f.Client, "/statements?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, "2026-12-31", firstPage.Items[0].PeriodEnd.String())
	require.Equal(t, "2026-09-30", secondPage.Items[0].PeriodEnd.String())
}

func TestSamePeriodReplacesStatementAndItsFile(t *testing.T) {
	f := newFixture(t)
	original := f.createStatement("draft")
	f.SetTime("2027-01-11T09:00:00+11:00")

	replacement := apitest.Decode[api.Statement](f.postStatement(apitest.GeneratePDF("final")), http.StatusOK)

	require.True(t, replacement.UpdatedAt.After(original.UpdatedAt))
	require.Equal(t, apitest.GeneratePDF("final"), f.downloadPDF(original).Body)
	require.Len(t, f.ListMediaFiles(), 1)
}

func TestConcurrentUploadsLeaveOneStatementWithItsFile(t *testing.T) {
	f := newFixture(t)

	statuses := apitest.SendConcurrently(4, func(index int) apitest.Response { return f.postStatement(apitest.GeneratePDF(strconv.Itoa(index))) })

	require.Equal(t, []int{200, 200, 200, 201}, statuses)
	require.Len(t, f.ListMediaFiles(), 1)
	f.downloadPDF(apitest.Get[api.StatementList](f.Client, "/statements").Items[0]).RequireStatus(http.StatusOK)
}

func TestUploadRefusesContentThatIsNotWholePDF(t *testing.T) {
	f := newFixture(t)

	for _, content := range []string{"", "<html>Session expired</html>", "%PDF-1.7\n1 0 obj"} {
		f.postStatement([]byte(content)).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	}
	require.Empty(t, f.ListMediaFiles())
}

func TestUploadLimitIsTwentyMegabytes(t *testing.T) {
	f := newFixture(t)
	padding := strings.Repeat("x", statement.MaxPDFBytes-len(apitest.GeneratePDF("")))

	f.createStatement(padding)
	refusal := f.postStatement(apitest.GeneratePDF(padding+"x")).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	require.Contains(t, refusal.Message, "20 MB")
	require.Len(t, f.ListMediaFiles(), 1)
}

func TestUploadRefusesInvalidPeriod(t *testing.T) {
	f := newFixture(t)

	f.postPeriod("2026-12-31", "2026-10-01", apitest.GeneratePDF("")).RequireError(http.StatusUnprocessableEntity, "invalid_period")
	f.postPeriod("", "2026-12-31", apitest.GeneratePDF("")).RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestFailedReplacementKeepsStatement(t *testing.T) {
	f := newFixture(t)
	original := f.createStatement("original")
	restore := f.BlockMediaDirectory()

	f.postStatement(apitest.GeneratePDF("replacement")).RequireError(http.StatusInternalServerError, "internal")

	restore()
	require.Equal(t, apitest.GeneratePDF("original"), f.downloadPDF(original).Body)
}

func TestOtherAccountCannotReachStatement(t *testing.T) {
	f := newFixture(t)
	stored := f.createStatement("December")
	other := f.CreateAccount()
	f.Client, f.Feed = other.Client, other.Feed

	f.downloadPDF(stored).RequireError(http.StatusNotFound, "not_found")
	f.postStatement(apitest.GeneratePDF("")).RequireError(http.StatusNotFound, "not_found")
	require.True(t, apperror.HasCode(f.statements.Remove(t.Context(), audit.NewFeedActor(other.Provider.ID), stored.ID), "not_found"))
}

func TestRemoveDeletesStatementAndFile(t *testing.T) {
	f := newFixture(t)
	stored := f.createStatement("December")

	require.NoError(t, f.statements.Remove(t.Context(), audit.NewFeedActor(f.Provider.ID), stored.ID))

	f.downloadPDF(stored).RequireError(http.StatusNotFound, "not_found")
	require.Empty(t, f.ListMediaFiles())
}

func TestProviderListShowsLatestUploadFirst(t *testing.T) {
	f := newFixture(t)
	f.createStatement("December")
	f.SetTime("2027-01-11T09:00:00+11:00")
	f.postPeriod("2026-07-01", "2026-09-30", apitest.GeneratePDF("September"))

	page, err := f.statements.ListForProvider(t.Context(), f.Provider.ID, nil, paging.Request{})

	require.NoError(t, err)
	require.Equal(t, "2026-09-30", page.Items[0].PeriodEnd.String())
	require.Equal(t, f.Lease.LeaseRef, page.Items[0].LeaseRef)
}

func TestStatementsNeedStatementsFeature(t *testing.T) {
	f := newFixture(t)
	stored := f.createStatement("December")
	require.NoError(t, f.DB.Model(&f.Provider).Update("features", model.Features{}).Error)

	f.Client.Get("/statements").RequireError(http.StatusForbidden, "feature_off")
	f.downloadPDF(stored).RequireError(http.StatusForbidden, "feature_off")
}

func TestUploadPublishesStatementsTopic(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, []live.Topic{live.TopicStatements}, f.RecordTopics(f.Driver.ID, func() { f.createStatement("December") }))
}
