// Package auth signs drivers and staff in and authenticates their requests.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"
	"strings"

	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/identity"
	"novalane/server/internal/mail"
)

// Service issues and checks sessions.
type Service struct {
	DB              *gorm.DB
	Clock           clock.Clock
	Logger          *slog.Logger
	Mailer          mail.Sender
	Secret          []byte
	IdentityClients identity.Clients
}

// computeHMAC keys the hash with the secret, so that a copy of the database does not reveal six-digit codes.
func (s *Service) computeHMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
