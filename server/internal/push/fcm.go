package push

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strconv"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID is the notification channel that the app creates.
	androidChannelID     = "default"
	defaultThrottleDelay = time.Minute
)

// FCMSender sends to Android phones through the HTTP v1 API.
type FCMSender struct {
	baseURL   string
	projectID string
	client    *http.Client
}

// NewFCMSender reads the service account key in credentialsFile. It does not connect.
func NewFCMSender(credentialsFile string, client *http.Client) (*FCMSender, error) {
	encoded, err := os.ReadFile(credentialsFile)
	if err != nil {
		return nil, fmt.Errorf("read FCM_CREDENTIALS_FILE: %w", err)
	}
	var account struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKeyID string `json:"private_key_id"`
		PrivateKey   string `json:"private_key"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(encoded, &account); err != nil {
		return nil, fmt.Errorf("parse FCM_CREDENTIALS_FILE: %w", err)
	}
	if account.ProjectID == "" || account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, fmt.Errorf("FCM_CREDENTIALS_FILE %q lacks project_id, client_email, private_key or token_uri of a service account key", credentialsFile)
	}
	credentials := jwt.Config{
		Email: account.ClientEmail, PrivateKey: []byte(account.PrivateKey), PrivateKeyID: account.PrivateKeyID,
		TokenURL: account.TokenURI, Scopes: []string{fcmScope},
	}
	authorizedClient := credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, client))
	return &FCMSender{baseURL: "https://fcm.googleapis.com", projectID: account.ProjectID, client: authorizedClient}, nil
}

// Send implements Sender.
func (s *FCMSender) Send(ctx context.Context, message Message) error {
	payload := map[string]any{"message": map[string]any{
		"token":        message.DeviceToken,
		"notification": map[string]string{"title": message.Title, "body": message.Body},
		"data":         message.Data,
		"android": map[string]any{
			"priority":     "HIGH",
			"notification": map[string]string{"channel_id": androidChannelID, "tag": message.ID},
		},
	}}
	reply, err := postJSON(ctx, s.client, s.baseURL+"/v1/projects/"+s.projectID+"/messages:send", http.Header{}, payload)
	if err != nil {
		return err
	}
	// A 404 without this code may be a wrong project, which says nothing about the token.
	errorCode := parseFCMErrorCode(reply.body)
	if errorCode == "UNREGISTERED" {
		return ErrUnregistered
	}
	if seconds, err := strconv.Atoi(reply.header.Get("Retry-After")); err == nil && reply.status != http.StatusOK {
		return &ThrottledError{Delay: time.Duration(seconds) * time.Second}
	}
	if reply.status == http.StatusTooManyRequests {
		return &ThrottledError{Delay: defaultThrottleDelay}
	}
	return classifyStatus(reply.status, errorCode)
}

// parseFCMErrorCode returns the FcmError code in body, or else its general status, or else the empty string.
func parseFCMErrorCode(body []byte) string {
	var failure struct {
		Error struct {
			Status  string
			Details []struct{ ErrorCode string }
		}
	}
	_ = json.Unmarshal(body, &failure) // A proxy's error page is not JSON.
	for _, detail := range failure.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return failure.Error.Status
}
