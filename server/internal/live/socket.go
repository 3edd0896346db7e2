package live

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	closeCodeSessionEnded = 4401
	topicBufferSize       = 64
	writeTimeout          = 10 * time.Second
	// pingInterval is below the 60 s after which common proxies close an idle connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	// maxIncomingBytes is small because the app sends nothing but control frames.
	maxIncomingBytes = 512
)

// socket is the hub's handle on one WebSocket. Its methods other than run never block.
type socket struct {
	subscriber Subscriber
	topics     chan Topic
	closeCodes chan int
}

func newSocket(subscriber Subscriber) *socket {
	return &socket{subscriber: subscriber, topics: make(chan Topic, topicBufferSize), closeCodes: make(chan int, 1)}
}

// send drops a client that has fallen behind. It refetches everything when it reconnects.
func (s *socket) send(topic Topic) {
	select {
	case s.topics <- topic:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

// close makes run end the connection. The first code wins.
func (s *socket) close(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}

// run is the connection's one writer. It returns when either side closes or a write fails.
func (s *socket) run(connection *websocket.Conn) {
	defer func() { _ = connection.Close() }()
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		discardIncoming(connection)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err := error(nil); err == nil; {
		select {
		case topic := <-s.topics:
			_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteJSON(map[string]Topic{"topic": topic})
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case code := <-s.closeCodes:
			_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
			return
		case <-readerDone:
			return
		}
	}
}

// discardIncoming processes control frames until the connection closes or its pongs stop.
func discardIncoming(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}
