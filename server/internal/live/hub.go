package live

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/database"
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   maxIncomingBytes,
	WriteBufferSize:  maxIncomingBytes,
	// The caller of Serve replies, in the API's error format.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Subscriber holds the three audiences that a socket belongs to.
type Subscriber struct {
	ProviderID uuid.UUID
	DriverID   uuid.UUID
	SessionID  uuid.UUID
}

func (s Subscriber) listAudienceIDs() []uuid.UUID {
	return []uuid.UUID{s.ProviderID, s.DriverID, s.SessionID}
}

// Hub holds the WebSockets of one instance.
type Hub struct {
	db          *gorm.DB
	openSockets sync.WaitGroup

	mutex             sync.RWMutex
	socketsByAudience map[uuid.UUID]map[*socket]struct{}
}

// NewHub returns a hub with no sockets.
func NewHub(db *gorm.DB) *Hub {
	return &Hub{db: db, socketsByAudience: map[uuid.UUID]map[*socket]struct{}{}}
}

// Serve upgrades request and blocks until its socket closes. It returns an error only if it has not replied.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, subscriber Subscriber) error {
	// Subscribing before the handshake means that a client misses nothing once its socket is open.
	opened := newSocket(subscriber)
	h.subscribe(opened)
	defer h.unsubscribe(opened)
	// The session may have ended between its authentication and the subscription.
	if err := h.closeEndedSessions(request.Context(), []uuid.UUID{subscriber.SessionID}); err != nil {
		return err
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if handshakeError, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return apperror.New(http.StatusBadRequest, "invalid_request", "%v", handshakeError)
	}
	if err == nil {
		opened.run(connection)
	}
	return nil
}

// Dispatch passes event to the sockets of its audience. It never blocks on a client.
func (h *Hub) Dispatch(event Event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for member := range h.socketsByAudience[event.AudienceID] {
		if event.Topic == topicSessionEnded {
			member.close(closeCodeSessionEnded)
		} else {
			member.send(event.Topic)
		}
	}
}

// Resynchronize makes up for lost events: it closes the sockets of ended sessions and sends the others every topic.
func (h *Hub) Resynchronize(ctx context.Context) error {
	sockets := h.listSockets()
	sessionIDs := make([]uuid.UUID, len(sockets))
	for index, member := range sockets {
		sessionIDs[index] = member.subscriber.SessionID
	}
	if err := h.closeEndedSessions(ctx, sessionIDs); err != nil {
		return err
	}
	for _, member := range sockets {
		for _, topic := range allTopics {
			member.send(topic)
		}
	}
	return nil
}

// Close ends every socket and waits for them. Call it once the HTTP server accepts no more requests.
func (h *Hub) Close() {
	for _, member := range h.listSockets() {
		member.close(websocket.CloseGoingAway)
	}
	h.openSockets.Wait()
}

func (h *Hub) closeEndedSessions(ctx context.Context, sessionIDs []uuid.UUID) error {
	var endedIDs []uuid.UUID
	err := h.db.WithContext(ctx).Raw(`
		SELECT id FROM unnest(?::uuid[]) AS candidates (id)
		WHERE NOT EXISTS (SELECT FROM driver_sessions s WHERE s.id = candidates.id)`, database.Array(sessionIDs)).Scan(&endedIDs).Error
	if err != nil {
		return fmt.Errorf("check %d sessions: %w", len(sessionIDs), err)
	}
	for _, sessionID := range endedIDs {
		h.Dispatch(Event{AudienceID: sessionID, Topic: topicSessionEnded})
	}
	return nil
}

func (h *Hub) subscribe(member *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.openSockets.Add(1)
	for _, audienceID := range member.subscriber.listAudienceIDs() {
		if h.socketsByAudience[audienceID] == nil {
			h.socketsByAudience[audienceID] = map[*socket]struct{}{}
		}
		h.socketsByAudience[audienceID][member] = struct{}{}
	}
}

func (h *Hub) unsubscribe(member *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.openSockets.Done()
	for _, audienceID := range member.subscriber.listAudienceIDs() {
		delete(h.socketsByAudience[audienceID], member)
		if len(h.socketsByAudience[audienceID]) == 0 {
			delete(h.socketsByAudience, audienceID)
		}
	}
}

// listSockets returns each socket once, by taking it from the audience of its session.
func (h *Hub) listSockets() (sockets []*socket) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for audienceID, members := range h.socketsByAudience {
		for member := range members {
			if member.subscriber.SessionID == audienceID {
				sockets = append(sockets, member)
			}
		}
	}
	return sockets
}
