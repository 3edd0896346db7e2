// Package push sends notifications to phones through APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

// SendTimeout bounds one call of Sender.Send.
const SendTimeout = 10 * time.Second

const (
	maxReplyBytes = 64 << 10
	// pingInterval finds a dead HTTP/2 connection, on which every request would otherwise time out.
	pingInterval = 30 * time.Second
)

// Message is one notification for one phone.
type Message struct {
	DeviceToken string
	// ID is the same for every attempt, so that the phone replaces a copy that it already shows.
	ID    string
	Title string
	Body  string
	Data  map[string]string
}

// Sender delivers messages to one platform. Any error but ErrUnregistered and ErrRejected is worth a retry.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

var (
	// ErrUnregistered reports a device token that will never work again.
	ErrUnregistered = errors.New("device token is unregistered")
	// ErrRejected reports a refusal that a retry would repeat.
	ErrRejected = errors.New("message was rejected")
)

// ThrottledError asks for no retry until Delay has passed.
type ThrottledError struct {
	Delay time.Duration
}

func (e *ThrottledError) Error() string { return fmt.Sprintf("throttled for %s", e.Delay) }

// NewHTTPClient returns the client with which senders reach the push services.
func NewHTTPClient() *http.Client {
	return &http.Client{
		Timeout: SendTimeout,
		Transport: &http.Transport{
			Proxy: http.ProxyFromEnvironment, ForceAttemptHTTP2: true, HTTP2: &http.HTTP2Config{SendPingTimeout: pingInterval},
		},
	}
}

// reply is a push service's answer.
type reply struct {
	status int
	header http.Header
	body   []byte
}

func postJSON(ctx context.Context, client *http.Client, endpoint string, header http.Header, payload any) (reply, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return reply{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(encoded))
	if err != nil {
		return reply{}, err
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := client.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err // The URL may hold a device token, which must stay out of the logs.
	}
	if err != nil {
		return reply{}, fmt.Errorf("post to %s: %w", request.URL.Host, err)
	}
	defer func() { _ = response.Body.Close() }()
	// The status decides the outcome, so a body that is cut short only loses detail.
	body, _ := io.ReadAll(io.LimitReader(response.Body, maxReplyBytes))
	return reply{status: response.StatusCode, header: response.Header, body: body}, nil
}

// classifyStatus returns the error for a status that means the same on both services.
func classifyStatus(status int, reason string) error {
	switch {
	case status == http.StatusOK:
		return nil
	case status == http.StatusTooManyRequests || status >= http.StatusInternalServerError:
		return fmt.Errorf("status %d %s", status, reason)
	default:
		return fmt.Errorf("%w: status %d %s", ErrRejected, status, reason)
	}
}
