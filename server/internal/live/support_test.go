package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/live"
	"novalane/server/internal/testsupport/apitest"
)

const readTimeout = time.Minute

type testSocket struct {
	t          testing.TB
	connection *websocket.Conn
}

func openSocket(server *apitest.Server, client *apitest.Client) testSocket {
	server.T.Helper()
	socketURL := strings.Replace(server.URL, "http", "ws", 1) + "/live-updates"
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, http.Header{"Authorization": {"Bearer " + client.Token}})
	require.NoError(server.T, err)
	require.NoError(server.T, response.Body.Close())
	server.T.Cleanup(func() { _ = connection.Close() })
	return testSocket{server.T, connection}
}

func (s testSocket) readUpdate() (string, error) {
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(readTimeout)))
	var update api.LiveUpdate
	err := s.connection.ReadJSON(&update)
	return update.Topic, err
}

func (s testSocket) readTopic() string {
	s.t.Helper()
	topic, err := s.readUpdate()
	require.NoError(s.t, err)
	return topic
}

// requireClosed skips any topics and fails the test unless the socket then closes with expectedCode.
func (s testSocket) requireClosed(expectedCode int) {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.readUpdate()
	}
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "error: %v", err)
}

func publishTopic(server *apitest.Server, audienceID uuid.UUID, topic live.Topic) {
	require.NoError(server.T, live.Publish(server.DB, audienceID, topic))
}

// terminateListener ends the LISTEN connection of the test's own database.
func terminateListener(server *apitest.Server) {
	result := server.DB.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'")
	require.NoError(server.T, result.Error)
	require.EqualValues(server.T, 1, result.RowsAffected)
}
