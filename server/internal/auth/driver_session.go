package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/audit"
	"novalane/server/internal/model"
)

const (
	driverSessionIdleTimeout = 90 * 24 * time.Hour
	// renewalInterval limits a session to one write an hour, however many requests it makes.
	renewalInterval = time.Hour
)

// Driver is the driver behind a request.
type Driver struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	Name      *string
	Provider  model.Provider
}

// Actor returns the driver as the author of a change.
func (d Driver) Actor() audit.Actor {
	return audit.Actor{ProviderID: d.Provider.ID, Type: model.ActorDriver, Name: d.Email}
}

// CreateDriverSession starts a session for driverID, whose identity the caller has established, and returns its token.
func (s *Service) CreateDriverSession(ctx context.Context, driverID uuid.UUID) (string, error) {
	return s.insertDriverSession(s.DB.WithContext(ctx), driverID)
}

func (s *Service) insertDriverSession(tx *gorm.DB, driverID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	session := model.DriverSession{ID: model.NewID(), DriverID: driverID, CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for driver %s: %w", driverID, err)
	}
	return s.signSessionToken(driverAudience, session.ID)
}

// AuthenticateDriver returns the driver whose session token names, with their provider.
// It runs for every request, so it makes one query and scans it without reflection.
func (s *Service) AuthenticateDriver(ctx context.Context, token string) (Driver, error) {
	sessionID, err := s.parseSessionToken(driverAudience, token)
	if err != nil {
		return Driver{}, err
	}
	var driver Driver
	var lastUsedAt time.Time
	provider := &driver.Provider
	err = s.DB.ConnPool.QueryRowContext(ctx, `
		SELECT s.id, s.last_used_at, d.id, d.email, d.name,
			p.id, p.name, p.features, p.time_zone, p.contact_email, p.contact_phone, p.contact_url
		FROM driver_sessions s JOIN drivers d ON d.id = s.driver_id JOIN providers p ON p.id = d.provider_id
		WHERE s.id = $1 AND d.email IS NOT NULL`, sessionID).
		Scan(&driver.SessionID, &lastUsedAt, &driver.ID, &driver.Email, &driver.Name,
			&provider.ID, &provider.Name, &provider.Features, &provider.TimeZone, &provider.ContactEmail, &provider.ContactPhone, &provider.ContactURL)
	if errors.Is(err, sql.ErrNoRows) {
		return Driver{}, newSessionEndedError()
	}
	if err != nil {
		return Driver{}, fmt.Errorf("read session %s: %w", sessionID, err)
	}
	idleTime := s.Clock.Now().Sub(lastUsedAt)
	if idleTime >= driverSessionIdleTimeout {
		return Driver{}, newSessionEndedError()
	}
	if idleTime >= renewalInterval {
		err = s.renewSession(ctx, driver)
	}
	return driver, err
}

// renewSession records the use of the driver's session, or ends it if the driver could no longer sign in.
func (s *Service) renewSession(ctx context.Context, driver Driver) error {
	db := s.DB.WithContext(ctx)
	hasLease, err := s.hasRecentLease(db, driver.ID, driver.Provider)
	if err != nil {
		return err
	}
	if !hasLease {
		if err := s.SignOutDriver(ctx, driver.SessionID); err != nil {
			return err
		}
		return newSessionEndedError()
	}
	if err := db.Exec("UPDATE driver_sessions SET last_used_at = ? WHERE id = ?", s.Clock.Now(), driver.SessionID).Error; err != nil {
		return fmt.Errorf("renew session %s: %w", driver.SessionID, err)
	}
	return nil
}
