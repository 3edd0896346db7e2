package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/model"
)

const codeNoLease = "no_lease"

// accessDaysAfterClosing is how long a driver keeps access after their last lease closes. Work addresses get reused.
const accessDaysAfterClosing = 90

// Session is the result of a driver's sign-in.
type Session struct {
	Token    string
	DriverID uuid.UUID
}

// StartEmailSignIn emails a one-time code for the app.
func (s *Service) StartEmailSignIn(ctx context.Context, email, clientIP string) error {
	return s.sendCode(ctx, driverAudience, email, clientIP)
}

// VerifyEmailSignIn exchanges a one-time code for a session. It reports no_lease only after code proves the address.
func (s *Service) VerifyEmailSignIn(ctx context.Context, email, code, clientIP string) (Session, error) {
	email, err := s.consumeCode(ctx, driverAudience, email, code, clientIP)
	if err != nil {
		return Session{}, err
	}
	return s.signInDriver(ctx, clause.Eq{Column: "email", Value: email})
}

// signInDriver starts a session for the driver that condition selects.
func (s *Service) signInDriver(ctx context.Context, condition clause.Eq) (session Session, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session, err = s.startSession(tx, condition)
		return err
	})
	return session, err
}

// startSession locks the driver's row, so that a concurrent change of email either precedes the match or revokes the session.
func (s *Service) startSession(tx *gorm.DB, condition clause.Eq) (Session, error) {
	noLeaseError := apperror.New(http.StatusNotFound, codeNoLease, "no lease is held under this email address")
	var driver model.Driver
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where(condition).Take(&driver).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, noLeaseError
	}
	if err != nil {
		return Session{}, fmt.Errorf("read driver by %v: %w", condition.Column, err)
	}
	var provider model.Provider
	if err := tx.Take(&provider, "id = ?", driver.ProviderID).Error; err != nil {
		return Session{}, fmt.Errorf("read provider %s: %w", driver.ProviderID, err)
	}
	hasLease, err := s.hasRecentLease(tx, driver.ID, provider)
	if err != nil {
		return Session{}, err
	}
	if !hasLease {
		return Session{}, noLeaseError
	}
	token, err := s.insertDriverSession(tx, driver.ID)
	return Session{Token: token, DriverID: driver.ID}, err
}

// hasRecentLease reports whether a lease of driverID is open or closed less than accessDaysAfterClosing days ago.
func (s *Service) hasRecentLease(tx *gorm.DB, driverID uuid.UUID, provider model.Provider) (bool, error) {
	cutoffDate := provider.DateOf(s.Clock.Now()).AddDays(-accessDaysAfterClosing)
	var hasLease bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM leases WHERE driver_id = ? AND (closed_on IS NULL OR closed_on > ?))", driverID, cutoffDate).
		Scan(&hasLease).Error
	if err != nil {
		return false, fmt.Errorf("read leases of driver %s: %w", driverID, err)
	}
	return hasLease, nil
}
