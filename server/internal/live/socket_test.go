package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

func TestDispatchDropsSocketThatFallsBehindWithoutBlocking(t *testing.T) {
	hub, driverID := NewHub(nil), uuid.New()
	stalled := newSocket(Subscriber{DriverID: driverID})
	hub.subscribe(stalled)

	for range topicBufferSize + 2 {
		hub.Dispatch(Event{AudienceID: driverID, Topic: TopicClaims})
	}

	require.Len(t, stalled.closeCodes, 1)
	require.Equal(t, websocket.CloseTryAgainLater, <-stalled.closeCodes)
}

func TestUnsubscribeLeavesNoAudience(t *testing.T) {
	hub := NewHub(nil)
	member := newSocket(Subscriber{ProviderID: uuid.New(), DriverID: uuid.New(), SessionID: uuid.New()})
	hub.subscribe(member)

	hub.unsubscribe(member)

	require.Empty(t, hub.socketsByAudience)
}
