package notification_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

var defaultPrefs = api.Prefs{Claims: true, Budget: true, Service: true, Registration: true, Lease: true}

func TestEveryKindIsOnByDefault(t *testing.T) {
	require.Equal(t, defaultPrefs, apitest.Get[api.Prefs](newFixture(t).account.Client, "/prefs"))
}

func TestUpdatePrefsKeepsAbsentFields(t *testing.T) {
	f := newFixture(t)
	f.updatePrefs(map[string]bool{"claims": false, "lock_enabled": true})

	actual := f.updatePrefs(map[string]bool{"service": false})

	require.Equal(t, api.Prefs{Budget: true, Registration: true, Lease: true, LockEnabled: true}, actual)
}

func TestUpdatePrefsLeavesOtherDriversAlone(t *testing.T) {
	f := newFixture(t)
	otherAccount := f.CreateAccount()

	f.updatePrefs(map[string]bool{"claims": false, "lock_enabled": true})

	require.Equal(t, defaultPrefs, apitest.Get[api.Prefs](otherAccount.Client, "/prefs"))
}
