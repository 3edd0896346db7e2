package live

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeWriter hands the upgrader one end of an in-memory connection, whose deadlines follow synctest's clock.
type pipeWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

// pipeSocket is a running socket and its client. done is closed when the server has ended the connection.
type pipeSocket struct {
	client *websocket.Conn
	done   chan struct{}
}

func openPipeSocket(t *testing.T) pipeSocket {
	clientEnd, serverEnd := net.Pipe()
	done := make(chan struct{})
	go func() {
		defer close(done)
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		if !assert.NoError(t, err) {
			return
		}
		connection, err := upgrader.Upgrade(pipeWriter{httptest.NewRecorder(), serverEnd}, request, nil)
		if assert.NoError(t, err) {
			newSocket(Subscriber{}).run(connection)
		}
	}()
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.DialContext(t.Context(), "ws://localhost/live-updates", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })
	return pipeSocket{client: client, done: done}
}

// answerPings answers the first pongCount pings, and ignores the rest. The channel receives the time elapsed at each ping.
func (s pipeSocket) answerPings(pongCount int) <-chan time.Duration {
	startTime, pingTimes := time.Now(), make(chan time.Duration, 100)
	sendPong := s.client.PingHandler()
	s.client.SetPingHandler(func(payload string) error {
		pingTimes <- time.Since(startTime)
		if pongCount == 0 {
			return nil
		}
		pongCount--
		return sendPong(payload)
	})
	go func() { _, _, _ = s.client.NextReader() }()
	return pingTimes
}

func (s pipeSocket) measureLifetime() time.Duration {
	startTime := time.Now()
	<-s.done
	return time.Since(startTime)
}

func TestServerPingsEvery25Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pingTimes := openPipeSocket(t).answerPings(2)

		require.Equal(t, []time.Duration{25 * time.Second, 50 * time.Second}, []time.Duration{<-pingTimes, <-pingTimes})
	})
}

func TestSocketWithoutPongIsDroppedAfter60Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := openPipeSocket(t)
		socket.answerPings(0)

		require.Equal(t, 60*time.Second, socket.measureLifetime())
	})
}

func TestEachPongKeepsSocketOpenFor60Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := openPipeSocket(t)
		socket.answerPings(10)

		require.Equal(t, 310*time.Second, socket.measureLifetime())
	})
}

func TestSocketThatAcceptsNoPingIsDroppedAfterWriteTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, 35*time.Second, openPipeSocket(t).measureLifetime())
	})
}
