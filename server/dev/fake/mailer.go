package fake

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"novalane/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mail is a recorded email with the one-time code that its body holds.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
	Code    string `json:"code"`
}

// Mailer records email instead of sending it.
type Mailer struct {
	// OnSend, if set, is called for each email.
	OnSend func(Mail)

	mutex sync.Mutex
	sent  []Mail
}

// Send records message.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	recorded := Mail{To: message.To, Subject: message.Subject, Body: message.Body, Code: codePattern.FindString(message.Body)}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sent = append(m.sent, recorded)
	if m.OnSend != nil {
		m.OnSend(recorded)
	}
	return nil
}

// ListMail returns the email sent to address, newest first.
func (m *Mailer) ListMail(address string) []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []Mail{}
	for _, recorded := range slices.Backward(m.sent) {
		if recorded.To == address {
			matches = append(matches, recorded)
		}
	}
	return matches
}
