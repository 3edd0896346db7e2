package push

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/config"
)

var expiredTokenReply = scriptedReply{status: 403, body: `{"reason": "ExpiredProviderToken"}`}

type manualClock struct{ now time.Time }

func (c *manualClock) Now() time.Time { return c.now }

type apnsFixture struct {
	testService
	t      *testing.T
	sender *APNsSender
	clock  *manualClock
	key    *ecdsa.PrivateKey
}

func newAPNsFixture(t *testing.T, replies ...scriptedReply) apnsFixture {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	f := apnsFixture{testService: startTestService(t, "POST /3/device/{token}", replies), t: t, clock: &manualClock{time.Unix(1_800_000_000, 0)}, key: key}
	settings := config.APNs{KeyFile: writeTemporaryFile(t, encodePrivateKey(t, key)), KeyID: "KEY1", TeamID: "TEAM1", Topic: "au.novalane.app"}
	f.sender, err = NewAPNsSender(settings, f.createClient(), f.clock)
	require.NoError(t, err)
	f.sender.baseURL = f.URL
	return f
}

func (f apnsFixture) send() error { return f.sender.Send(f.t.Context(), testMessage) }

func (f apnsFixture) sendAndGetProviderToken() string {
	require.NoError(f.t, f.send())
	return strings.TrimPrefix((<-f.requests).Header.Get("Authorization"), "bearer ")
}

func TestAPNsRequestHasDocumentedForm(t *testing.T) {
	f := newAPNsFixture(t)

	require.NoError(t, f.send())

	request := <-f.requests
	require.Equal(t, "HTTP/2.0", request.Proto)
	require.Equal(t, "/3/device/device-1", request.URL.Path)
	require.Equal(t, "au.novalane.app", request.Header.Get("apns-topic"))
	require.Equal(t, "alert", request.Header.Get("apns-push-type"))
	require.Equal(t, "id-1", request.Header.Get("apns-collapse-id"))
	require.JSONEq(t, `{
		"aps": {"alert": {"title": "Claim approved", "body": "Payment is next."}, "sound": "default"},
		"body": {"kind": "claims"}
	}`, request.body)
}

func TestAPNsProviderTokenNamesKeyAndTeam(t *testing.T) {
	f := newAPNsFixture(t)

	token, err := jwt.Parse(f.sendAndGetProviderToken(), func(*jwt.Token) (any, error) { return &f.key.PublicKey, nil }, jwt.WithValidMethods([]string{"ES256"}))

	require.NoError(t, err)
	require.Equal(t, "KEY1", token.Header["kid"])
	require.Equal(t, jwt.MapClaims{"iss": "TEAM1", "iat": 1_800_000_000.0}, token.Claims)
}

func TestAPNsProviderTokenIsRenewedAfterFortyMinutes(t *testing.T) {
	f := newAPNsFixture(t)
	firstToken := f.sendAndGetProviderToken()

	f.clock.now = f.clock.now.Add(39 * time.Minute)
	require.Equal(t, firstToken, f.sendAndGetProviderToken())
	f.clock.now = f.clock.now.Add(time.Minute)
	require.NotEqual(t, firstToken, f.sendAndGetProviderToken())
}

func TestAPNsRetriesWithNewTokenAfterExpiry(t *testing.T) {
	f := newAPNsFixture(t, expiredTokenReply)

	require.NoError(t, f.send())

	require.NotEqual(t, (<-f.requests).Header.Get("Authorization"), (<-f.requests).Header.Get("Authorization"))
}

func TestAPNsRetriesExpiredTokenOnlyOnce(t *testing.T) {
	require.ErrorIs(t, newAPNsFixture(t, expiredTokenReply, expiredTokenReply).send(), ErrRejected)
}

func TestAPNsGoneIsUnregistered(t *testing.T) {
	require.ErrorIs(t, newAPNsFixture(t, scriptedReply{status: 410, body: `{"reason": "Unregistered", "timestamp": 1}`}).send(), ErrUnregistered)
}

func TestAPNsBadDeviceTokenIsOnlyRejected(t *testing.T) {
	require.ErrorIs(t, newAPNsFixture(t, scriptedReply{status: 400, body: `{"reason": "BadDeviceToken"}`}).send(), ErrRejected)
}

func TestAPNsOverloadIsRetryable(t *testing.T) {
	for _, status := range []int{429, 500, 503} {
		requireRetryable(t, newAPNsFixture(t, scriptedReply{status: status}).send())
	}
}

func TestAPNsConnectionErrorIsRetryableAndOmitsDeviceToken(t *testing.T) {
	f := newAPNsFixture(t)
	f.Close()

	err := f.send()

	requireRetryable(t, err)
	require.NotContains(t, err.Error(), "device-1")
}
