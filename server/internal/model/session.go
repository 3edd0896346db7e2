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
