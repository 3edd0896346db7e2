package faults

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// fixture is an instance inside the test's process. A test adds the second instance.
type fixture struct {
	*apitest.Server
	// control is one connection, which injects faults and inspects the result. No fault cuts it.
	control *gorm.DB
}

// account is a driver with an iPhone, a balance of 1,000.00 and a fuel budget that no test brings near an alert.
type account struct {
	apitest.Account
	fuel model.BudgetCategory
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	server := apitest.NewServer(t, options...)
	control := testsupport.OpenDatabase(t, server.DatabaseURL)
	pool, err := control.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	pool.SetConnMaxIdleTime(0)
	return &fixture{Server: server, control: control}
}

func (f *fixture) addAccount() account {
	created := account{Account: f.CreateAccount()}
	created.fuel = f.CreateCategory(created.Lease, "Fuel", "50000", "0")
	f.CreateBalance(created.Lease, "1000")
	created.Client.Post("/devices", api.Device{Token: created.getDeviceToken(), Platform: model.PlatformIOS}).RequireStatus(http.StatusNoContent)
	return created
}

func (a account) getDeviceToken() string { return "phone-" + a.Driver.DriverRef }

// cutConnections terminates every connection to the test's own database except control.
func (f *fixture) cutConnections() {
	require.NoError(f.T, f.control.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`).Error)
}

// countRows counts the rows of a FROM clause, such as "claims WHERE lease_id = ?".
func (f *fixture) countRows(from string, arguments ...any) (rowCount int) {
	require.NoError(f.T, f.control.Raw("SELECT count(*) FROM "+from, arguments...).Scan(&rowCount).Error)
	return rowCount
}

func (f *fixture) waitUntil(description string, isDone func() bool) {
	f.T.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isDone() {
		require.True(f.T, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// drainOutbox moves the clock past each reservation and retry delay that an interrupted send left behind.
func (f *fixture) drainOutbox() {
	f.waitUntil("the outbox is empty", func() bool {
		f.Clock.Advance(2 * time.Second)
		return f.countRows("push_deliveries") == 0
	})
}

// requireEveryNotificationPushed allows repeats: a send whose outcome was lost is repeated under the same ID.
func (f *fixture) requireEveryNotificationPushed(owner account, expectedCount int) {
	f.T.Helper()
	f.drainOutbox()
	pushedIDs := map[string]bool{}
	for _, pushed := range f.Pushes.ListPushes(owner.getDeviceToken()) {
		pushedIDs[pushed.Data["notification_id"]] = true
	}
	require.Equal(f.T, expectedCount, f.countRows("notifications WHERE driver_id = ?", owner.Driver.ID))
	require.Len(f.T, pushedIDs, expectedCount)
}
