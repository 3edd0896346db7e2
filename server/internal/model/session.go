package model

import (
	"time"

	"github.com/google/uuid"
)

// DriverSession is one sign-in of a driver. Deleting the row revokes its token.
type DriverSession struct {
	ID         uuid.UUID
	DriverID   uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// StaffSession is one sign-in to the console. Deleting the row, or its staff member, revokes its token.
type StaffSession struct {
	ID            uuid.UUID
	StaffMemberID uuid.UUID
	ExpiresAt     time.Time
}

// SignInCode is the latest one-time code that was sent to Email for the app or the console.
type SignInCode struct {
	Audience     string `gorm:"primaryKey"`
	Email        string `gorm:"primaryKey"`
	CodeHMAC     []byte `gorm:"column:code_hmac"`
	AttemptCount int
	IsUsed       bool
	ExpiresAt    time.Time
}

// OneTimeToken holds the state of one step of a sign-in through an identity provider.
type OneTimeToken struct {
	TokenHMAC []byte `gorm:"column:token_hmac;primaryKey"`
	Payload   string
	ExpiresAt time.Time
}
