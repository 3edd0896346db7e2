package live_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/live"
	"novalane/server/internal/testsupport/apitest"
)

// openManySockets opens 2,000 sockets, and returns a function that publishes one topic and requires it on each.
func openManySockets(t testing.TB) (requireBroadcast func()) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	sockets := make([]testSocket, 2000)
	for index := range sockets {
		sockets[index] = openSocket(server, account.Client)
	}
	return func() {
		publishTopic(server, account.Provider.ID, live.TopicBalance)
		for _, socket := range sockets {
			require.Equal(t, "balance", socket.readTopic())
		}
	}
}

func TestProviderTopicReaches2000Sockets(t *testing.T) {
	requireBroadcast := openManySockets(t)

	requireBroadcast()
}

func BenchmarkBroadcastTo2000Sockets(b *testing.B) {
	requireBroadcast := openManySockets(b)
	for b.Loop() {
		requireBroadcast()
	}
}
