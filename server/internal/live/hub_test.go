package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/auth"
	"novalane/server/internal/live"
	"novalane/server/internal/testsupport/apitest"
)

func TestTopicReachesSocketOnAnotherInstance(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	socket := openSocket(server.StartSecondInstance(), account.Client)

	publishTopic(server, account.Driver.ID, live.TopicClaims)

	require.Equal(t, "claims", socket.readTopic())
}

func TestSocketGetsOnlyTopicsOfItsDriverAndProvider(t *testing.T) {
	server := apitest.NewServer(t)
	account, otherAccount := server.CreateAccount(), server.CreateAccount()
	socket := openSocket(server, account.Client)

	publishTopic(server, server.CreateDriver(account.Provider).ID, live.TopicClaims)
	publishTopic(server, otherAccount.Provider.ID, live.TopicBalance)
	publishTopic(server, account.Provider.ID, live.TopicLease)

	require.Equal(t, "lease", socket.readTopic())
}

func TestRolledBackTopicIsNotSent(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	socket := openSocket(server, account.Client)
	tx := server.DB.Begin()
	require.NoError(t, live.Publish(tx, account.Driver.ID, live.TopicClaims))

	require.NoError(t, tx.Rollback().Error)
	publishTopic(server, account.Driver.ID, live.TopicBalance)

	require.Equal(t, "balance", socket.readTopic())
}

func TestSocketNeedsSession(t *testing.T) {
	apitest.NewServer(t).NewClient("").Get("/live-updates").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	apitest.NewServer(t).CreateAccount().Client.Get("/live-updates").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestSignOutClosesOnlyItsSocketOnAnotherInstance(t *testing.T) {
	server := apitest.NewServer(t)
	account, second := server.CreateAccount(), server.StartSecondInstance()
	socket, otherPhoneSocket := openSocket(second, account.Client), openSocket(second, server.SignIn(account.Driver))

	account.Client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socket.requireClosed(4401)
	publishTopic(server, account.Driver.ID, live.TopicClaims)
	require.Equal(t, "claims", otherPhoneSocket.readTopic())
}

func TestRevokedAccessClosesSocket(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	socket := openSocket(server, account.Client)

	require.NoError(t, auth.RevokeDriverAccess(server.DB, []uuid.UUID{account.Driver.ID}))

	socket.requireClosed(4401)
}

func TestReconnectedListenerSendsEveryTopicAndResumes(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	socket := openSocket(server, account.Client)

	terminateListener(server)

	for _, expected := range []string{"lease", "balance", "budgets", "budget-requests", "claims", "readings", "statements", "notifications"} {
		require.Equal(t, expected, socket.readTopic())
	}
	publishTopic(server, account.Driver.ID, live.TopicClaims)
	require.Equal(t, "claims", socket.readTopic())
}

func TestReconnectedListenerClosesSocketWhoseSignOutItMissed(t *testing.T) {
	server := apitest.NewServer(t)
	socket := openSocket(server, server.CreateAccount().Client)
	require.NoError(t, server.DB.Exec("DELETE FROM driver_sessions").Error)

	terminateListener(server)

	socket.requireClosed(4401)
}

func TestShutdownClosesSocketAsGoingAway(t *testing.T) {
	server := apitest.NewServer(t)
	socket := openSocket(server, server.CreateAccount().Client)

	server.Stop()

	socket.requireClosed(websocket.CloseGoingAway)
}
