// Package auth signs drivers and staff in and authenticates their requests.
package auth

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/mail"
)

// Service issues and checks sessions.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Mailer mail.Sender
	Secret []byte
}
