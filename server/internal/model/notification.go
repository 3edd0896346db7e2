package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationKind selects the preference that governs a notification.
type NotificationKind string

// Notification kinds.
const (
	KindClaims       NotificationKind = "claims"
	KindBudget       NotificationKind = "budget"
	KindService      NotificationKind = "service"
	KindRegistration NotificationKind = "registration"
	KindLease        NotificationKind = "lease"
)

// NotificationTarget is the screen that a notification opens.
type NotificationTarget string

// Notification targets. TargetID is the claim's or category's ID, and otherwise the lease's.
const (
	TargetClaim      NotificationTarget = "claim"
	TargetCategory   NotificationTarget = "category"
	TargetLease      NotificationTarget = "lease"
	TargetEndOfLease NotificationTarget = "end_of_lease"
	TargetKilometres NotificationTarget = "kilometres"
)

// Notification is one message to a driver. A second one with the same DeduplicationKey is dropped.
type Notification struct {
	ID               uuid.UUID
	DriverID         uuid.UUID
	LeaseID          uuid.UUID
	Kind             NotificationKind
	DeduplicationKey string
	Title            string
	Body             string
	TargetType       NotificationTarget
	TargetID         uuid.UUID
	CreatedAt        time.Time
	ReadAt           *time.Time
}

// NotificationPref holds the kinds of notification that a driver receives. A driver with no row receives all.
type NotificationPref struct {
	DriverID     uuid.UUID `gorm:"primaryKey"`
	Claims       bool
	Budget       bool
	Service      bool
	Registration bool
	Lease        bool
}

// Platforms of a phone.
const (
	PlatformIOS     = "ios"
	PlatformAndroid = "android"
)

// DeviceToken is the APNs or FCM token of the phone that holds a session.
type DeviceToken struct {
	Token     string `gorm:"primaryKey"`
	DriverID  uuid.UUID
	SessionID uuid.UUID
	Platform  string
}
