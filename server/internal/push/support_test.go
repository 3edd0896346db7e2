package push

import (
	"crypto"
	"crypto/x509"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

var testMessage = Message{DeviceToken: "device-1", ID: "id-1", Title: "Claim approved", Body: "Payment is next.", Data: map[string]string{"kind": "claims"}}

type scriptedReply struct {
	status     int
	body       string
	retryAfter string
}

type recordedRequest struct {
	*http.Request
	body string
}

// testService is an HTTP/2 server on loopback. It gives its scripted replies in turn, and then 200.
type testService struct {
	*httptest.Server
	mux      *http.ServeMux
	requests chan recordedRequest
}

func startTestService(t *testing.T, pattern string, replies []scriptedReply) testService {
	remaining := make(chan scriptedReply, len(replies))
	for _, reply := range replies {
		remaining <- reply
	}
	close(remaining)
	service := testService{mux: http.NewServeMux(), requests: make(chan recordedRequest, 10)}
	service.mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		service.requests <- recordedRequest{request, string(body)}
		if reply, isScripted := <-remaining; isScripted {
			writer.Header().Set("Retry-After", reply.retryAfter)
			writer.WriteHeader(reply.status)
			_, _ = io.WriteString(writer, reply.body)
		}
	})
	service.Server = httptest.NewUnstartedServer(service.mux)
	service.EnableHTTP2 = true
	service.StartTLS()
	t.Cleanup(service.Close)
	return service
}

// createClient returns the production client, trusting the service's certificate.
func (s testService) createClient() *http.Client {
	client := NewHTTPClient()
	client.Transport.(*http.Transport).TLSClientConfig = s.Client().Transport.(*http.Transport).TLSClientConfig.Clone()
	client.Transport.(*http.Transport).TLSClientConfig.NextProtos = nil
	return client
}

func encodePrivateKey(t *testing.T, key crypto.PrivateKey) []byte {
	encoded, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encoded})
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "credentials")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func requireRetryable(t *testing.T, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, ErrRejected)
	require.NotErrorIs(t, err, ErrUnregistered)
}
