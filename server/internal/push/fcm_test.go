package push

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const serviceAccountEmail = "push@example-project.iam.gserviceaccount.com"

type fcmFixture struct {
	testService
	t      *testing.T
	sender *FCMSender
}

func newFCMFixture(t *testing.T, replies ...scriptedReply) fcmFixture {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	f := fcmFixture{testService: startTestService(t, "POST /v1/projects/example-project/messages:send", replies), t: t}
	f.mux.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.PostFormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &key.PublicKey, nil },
			jwt.WithIssuer(serviceAccountEmail), jwt.WithAudience(f.URL+"/token"))
		if err != nil || claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging" {
			http.Error(writer, `{"error": "invalid_grant"}`, http.StatusBadRequest)
			return
		}
		_, _ = io.WriteString(writer, `{"access_token": "access-1", "token_type": "Bearer", "expires_in": 3599}`)
	})
	credentials, err := json.Marshal(map[string]string{
		"type": "service_account", "project_id": "example-project", "client_email": serviceAccountEmail,
		"private_key": string(encodePrivateKey(t, key)), "token_uri": f.URL + "/token",
	})
	require.NoError(t, err)
	f.sender, err = NewFCMSender(writeTemporaryFile(t, credentials), f.createClient())
	require.NoError(t, err)
	f.sender.baseURL = f.URL
	return f
}

func (f fcmFixture) send() error { return f.sender.Send(f.t.Context(), testMessage) }

func TestFCMRequestHasDocumentedForm(t *testing.T) {
	f := newFCMFixture(t)

	require.NoError(t, f.send())

	request := <-f.requests
	require.Equal(t, "Bearer access-1", request.Header.Get("Authorization"))
	require.JSONEq(t, `{"message": {
		"token": "device-1",
		"notification": {"title": "Claim approved", "body": "Payment is next."},
		"data": {"kind": "claims"},
		"android": {"priority": "HIGH", "notification": {"channel_id": "default", "tag": "id-1"}}
	}}`, request.body)
}

func TestFCMUnregisteredCodeIsUnregistered(t *testing.T) {
	f := newFCMFixture(t, scriptedReply{status: 404, body: `{"error": {"code": 404, "status": "NOT_FOUND", "details": [
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": "UNREGISTERED"}]}}`})

	require.ErrorIs(t, f.send(), ErrUnregistered)
}

func TestFCMNotFoundWithoutCodeIsOnlyRejected(t *testing.T) {
	f := newFCMFixture(t, scriptedReply{status: 404, body: `{"error": {"code": 404, "status": "NOT_FOUND"}}`})

	require.ErrorIs(t, f.send(), ErrRejected)
}

func TestFCMThrottlingFollowsRetryAfter(t *testing.T) {
	require.Equal(t, &ThrottledError{Delay: 2 * time.Minute}, newFCMFixture(t, scriptedReply{status: 429, retryAfter: "120"}).send())
}

func TestFCMThrottlingDefaultsToOneMinute(t *testing.T) {
	require.Equal(t, &ThrottledError{Delay: time.Minute}, newFCMFixture(t, scriptedReply{status: 429}).send())
}

func TestFCMOutageIsRetryable(t *testing.T) {
	requireRetryable(t, newFCMFixture(t, scriptedReply{status: 503, body: "<html>Service Unavailable</html>"}).send())
}

func TestFCMRefusesFileThatIsNotServiceAccountKey(t *testing.T) {
	_, err := NewFCMSender(writeTemporaryFile(t, []byte(`{"project_info": {"project_id": "example-project"}}`)), NewHTTPClient())

	require.ErrorContains(t, err, "service account key")
}
