package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/model"
)

const driverAudience = "driver"

// Driver is the driver behind a request.
type Driver struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	Name      *string
	Provider  model.Provider `gorm:"embedded;embeddedPrefix:provider_"`
}

// Actor returns the driver as the author of a change.
func (d Driver) Actor() audit.Actor {
	return audit.Actor{ProviderID: d.Provider.ID, Type: model.ActorDriver, Name: d.Email}
}

// CreateDriverSession starts a session for driverID and returns its token.
func (s *Service) CreateDriverSession(ctx context.Context, driverID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	session := model.DriverSession{ID: model.NewID(), DriverID: driverID, CreatedAt: now, LastUsedAt: now}
	if err := s.DB.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for driver %s: %w", driverID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Audience: jwt.ClaimStrings{driverAudience}}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// AuthenticateDriver returns the driver whose session token names, with their provider, in one query.
func (s *Service) AuthenticateDriver(ctx context.Context, token string) (Driver, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{"HS256"}), jwt.WithAudience(driverAudience))
	if err != nil {
		return Driver{}, apperror.Unauthorized("bearer token is missing or invalid")
	}
	var driver Driver
	err = s.DB.WithContext(ctx).Raw(`
		SELECT d.id, s.id AS session_id, d.email, d.name, p.id AS provider_id, p.name AS provider_name,
			p.features AS provider_features, p.time_zone AS provider_time_zone, p.contact_email AS provider_contact_email,
			p.contact_phone AS provider_contact_phone, p.contact_url AS provider_contact_url
		FROM driver_sessions s JOIN drivers d ON d.id = s.driver_id JOIN providers p ON p.id = d.provider_id
		WHERE s.id = ?`, claims.ID).Take(&driver).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Driver{}, apperror.Unauthorized("session has ended")
	}
	return driver, err
}
