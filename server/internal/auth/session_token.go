package auth

import (
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
)

// The audience keeps the codes and tokens of drivers and staff apart.
const (
	driverAudience = "driver"
	staffAudience  = "staff"
)

// signSessionToken returns a token with no expiry of its own: the row sessionID decides whether it is valid.
func (s *Service) signSessionToken(audience string, sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Audience: jwt.ClaimStrings{audience}}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// parseSessionToken returns the ID of the session that token names.
func (s *Service) parseSessionToken(audience, token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(audience))
	if err != nil {
		return "", apperror.Unauthorized("session token is missing or invalid")
	}
	return claims.ID, nil
}

func newSessionEndedError() error { return apperror.Unauthorized("session has ended") }
