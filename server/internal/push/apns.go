package push

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"novalane/server/internal/clock"
	"novalane/server/internal/config"
)

const (
	// providerTokenLifetime is within the 20 to 60 minutes after which APNs expects a new token.
	providerTokenLifetime      = 40 * time.Minute
	reasonExpiredProviderToken = "ExpiredProviderToken"
)

// APNsSender sends to iPhones.
type APNsSender struct {
	baseURL  string
	client   *http.Client
	clock    clock.Clock
	settings config.APNs
	key      *ecdsa.PrivateKey

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNsSender reads the signing key that settings names. It does not connect.
func NewAPNsSender(settings config.APNs, client *http.Client, serverClock clock.Clock) (*APNsSender, error) {
	keyPEM, err := os.ReadFile(settings.KeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APNS_KEY_FILE: %w", err)
	}
	key, err := jwt.ParseECPrivateKeyFromPEM(keyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	baseURL := "https://api.push.apple.com"
	if settings.IsSandbox {
		baseURL = "https://api.sandbox.push.apple.com"
	}
	return &APNsSender{baseURL: baseURL, client: client, clock: serverClock, settings: settings, key: key}, nil
}

// Send implements Sender.
func (s *APNsSender) Send(ctx context.Context, message Message) error {
	status, reason, err := s.post(ctx, message)
	if reason == reasonExpiredProviderToken {
		status, reason, err = s.post(ctx, message)
	}
	if err != nil {
		return err
	}
	// BadDeviceToken is not ErrUnregistered: it may only mean that APNS_SANDBOX does not match the app's build.
	if status == http.StatusGone {
		return ErrUnregistered
	}
	return classifyStatus(status, reason)
}

func (s *APNsSender) post(ctx context.Context, message Message) (status int, reason string, err error) {
	providerToken, err := s.getProviderToken()
	if err != nil {
		return 0, "", err
	}
	header := http.Header{}
	header.Set("Authorization", "bearer "+providerToken)
	header.Set("apns-topic", s.settings.Topic)
	header.Set("apns-push-type", "alert")
	header.Set("apns-collapse-id", message.ID)
	payload := map[string]any{
		"aps": map[string]any{"alert": map[string]string{"title": message.Title, "body": message.Body}, "sound": "default"},
		// expo-notifications reads a remote notification's data from the top-level key "body".
		"body": message.Data,
	}
	reply, err := postJSON(ctx, s.client, s.baseURL+"/3/device/"+url.PathEscape(message.DeviceToken), header, payload)
	if err != nil {
		return 0, "", err
	}
	var failure struct{ Reason string }
	_ = json.Unmarshal(reply.body, &failure) // A success has no body.
	if failure.Reason == reasonExpiredProviderToken {
		s.discardProviderToken(providerToken)
	}
	return reply.status, failure.Reason, nil
}

func (s *APNsSender) getProviderToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.clock.Now()
	if s.providerToken != "" && now.Sub(s.issuedAt) < providerTokenLifetime {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: s.settings.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.settings.KeyID
	signed, err := token.SignedString(s.key)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	s.providerToken, s.issuedAt = signed, now
	return signed, nil
}

// discardProviderToken keeps a token that a concurrent send has just renewed: APNs throttles frequent renewals.
func (s *APNsSender) discardProviderToken(expiredToken string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.providerToken == expiredToken {
		s.providerToken = ""
	}
}
