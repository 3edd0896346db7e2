package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

func registerDevice(client *apitest.Client, token, platform string) {
	client.Post("/devices", api.Device{Token: token, Platform: platform}).RequireStatus(http.StatusNoContent)
}

// addPhone signs the fixture's driver in on another phone.
func (f fixture) addPhone(token, platform string) {
	registerDevice(f.SignIn(f.account.Driver), token, platform)
}

func (f fixture) listPushTitles(token string) (titles []string) {
	for _, sent := range f.ListPushes(token) {
		titles = append(titles, sent.Title)
	}
	return titles
}

func TestRepeatedRegistrationGivesOnePush(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.account.Client, "phone", "ios")
	registerDevice(f.account.Client, "phone", "ios")

	f.enqueueNotifications("approved")

	require.Equal(t, []string{"approved"}, f.listPushTitles("phone"))
}

func TestNewTokenReplacesTokenOfSession(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.account.Client, "old", "android")
	registerDevice(f.account.Client, "new", "android")

	f.enqueueNotifications("approved")

	require.Empty(t, f.ListPushes("old"))
	require.Len(t, f.ListPushes("new"), 1)
}

func TestTokenMovesToDriverWhoRegisteredLast(t *testing.T) {
	f := newFixture(t)
	f.addPhone("phone", "ios")
	registerDevice(f.CreateAccount().Client, "phone", "ios")

	f.enqueueNotifications("approved")

	require.Empty(t, f.ListPushes("phone"))
}

func TestEmptyOrOversizedTokenIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, token := range []string{"", strings.Repeat("a", 1025)} {
		f.account.Client.Post("/devices", api.Device{Token: token, Platform: "ios"}).RequireError(http.StatusUnprocessableEntity, "invalid_request")
	}
}
