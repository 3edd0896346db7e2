package feed_test

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"novalane/server/internal/database"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
)

// listNewLeaseLines returns a header and leaseCount leases, each with a new driver.
func listNewLeaseLines(leaseCount int) []string {
	lines := []string{leaseHeader}
	for index := range leaseCount {
		lines = append(lines, formatLeaseRow(fmt.Sprint("N-", index), fmt.Sprint("N-", index), fmt.Sprintf("new%d@example.com", index)))
	}
	return lines
}

func TestErrorInLaterBatchWritesNothing(t *testing.T) {
	f := newFixture(t)
	lines := listNewLeaseLines(database.BatchSize + 1)

	actual := f.mustRefuse(model.ImportLeases, append(lines, lines[1])...)

	require.Equal(t, []string{`1003 lease_ref: "N-0" is also in row 2; remove one of the rows`}, actual)
	require.Equal(t, []int{1, 1}, []int{f.CountRows("leases"), f.CountRows("drivers")})
}

func TestFileOfSeveralBatchesIsRepeatable(t *testing.T) {
	f := newFixture(t)
	lines := listNewLeaseLines(2 * database.BatchSize)

	require.Equal(t, counts{created: 2000}, f.mustImport(model.ImportLeases, lines...))
	require.Equal(t, counts{unchanged: 2000}, f.mustImport(model.ImportLeases, lines...))
}

func TestReplyListsFirstHundredErrors(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportBalances, balanceHeader, strings.Repeat("L-9,5,2027-01-09\n", 150))

	require.Len(t, actual, 100)
	require.Contains(t, actual[99], "101 lease_ref")
}

func TestAnotherProvidersLeaseIsUnknown(t *testing.T) {
	f := newFixture(t)
	f.Provider = f.CreateProvider()

	require.Contains(t, f.mustRefuse(model.ImportBalances, balanceHeader, "L-1,5,2027-01-09")[0], "no lease has the reference")
}

func TestSimultaneousImportsCreateEachRowOnce(t *testing.T) {
	f := newFixture(t)
	// There are more imports than connections, so one that waited on a connection would stall the others.
	results := make([]counts, 8)
	var group errgroup.Group

	for index := range results {
		group.Go(func() (err error) {
			results[index], err = f.importLines(model.ImportLeases, listNewLeaseLines(50)...)
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.Contains(t, results, counts{created: 50})
	require.Equal(t, 51, f.CountRows("leases"))
}

func TestStalledUploadDoesNotBlockAnotherImport(t *testing.T) {
	f := newFixture(t)
	body, upload := io.Pipe()
	var group errgroup.Group
	group.Go(func() error {
		_, err := f.service.Import(t.Context(), f.newRequest(model.ImportBalances), body)
		return err
	})
	_, err := io.WriteString(upload, balanceHeader+"\nL-1,5,2027-01-09\n")
	require.NoError(t, err)

	require.Equal(t, counts{created: 1}, f.mustImport(model.ImportBalances, balanceHeader, "L-1,7,2027-01-08"))

	upload.CloseWithError(io.ErrUnexpectedEOF)
	require.ErrorIs(t, group.Wait(), io.ErrUnexpectedEOF)
	require.Equal(t, "7.00", f.getAvailable())
}

func TestUpdateIsAuditedWithOldAndNewValues(t *testing.T) {
	f := newFixture(t)

	f.mustImport(model.ImportLeases, leaseHeader, strings.Replace(storedLeaseRow, "612.40", "650", 1))

	entry := takeRow[model.AuditEntry](f, "action = 'lease.updated'")
	require.Equal(t, &f.Lease.ID, entry.LeaseID)
	require.Equal(t, []model.AuditChange{{Field: "next_deduction_amount", OldValue: "612.40", NewValue: "650.00"}}, entry.Changes)
}

func TestLiveUpdateGoesToDriverOrToWholeProvider(t *testing.T) {
	f := newFixture(t)
	listener, err := pgx.Connect(t.Context(), f.DatabaseURL)
	require.NoError(t, err)
	defer listener.Close(t.Context())
	_, err = listener.Exec(t.Context(), "LISTEN live_updates")
	require.NoError(t, err)

	f.mustImport(model.ImportBalances, balanceHeader, "L-1,5,2027-01-09")
	f.mustImport(model.ImportLeases, listNewLeaseLines(201)...)

	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	for _, expected := range []string{f.Driver.ID.String() + " balance", f.Provider.ID.String() + " lease"} {
		notification, err := listener.WaitForNotification(ctx)
		require.NoError(t, err)
		require.Equal(t, expected, notification.Payload)
	}
}

func TestTemplatesImportInOrder(t *testing.T) {
	f := newFixture(t)
	for _, kind := range feed.Kinds {
		var template bytes.Buffer
		require.NoError(t, feed.WriteTemplate(&template, kind))

		require.Equal(t, counts{created: 1}, f.mustImport(kind, template.String()), kind)
	}
}
