package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/identity"
)

// IdentityResult holds a Session, or a LinkToken when the driver must first prove an address by code.
type IdentityResult struct {
	Session   Session
	LinkToken string
}

// CreateNonce issues the nonce that one identity token must carry.
func (s *Service) CreateNonce(ctx context.Context, clientIP string) (string, error) {
	if err := s.countRequest(ctx, clientIP); err != nil {
		return "", err
	}
	return s.issueToken(s.DB.WithContext(ctx), nonceKind, struct{}{})
}

// SignInWithIdentityToken verifies a token that the app obtained from provider.
func (s *Service) SignInWithIdentityToken(ctx context.Context, provider, idToken, nonce string) (IdentityResult, error) {
	client, err := s.IdentityClients.Find(provider, identity.FlowNative, identity.FlowPKCE)
	if err != nil {
		return IdentityResult{}, err
	}
	// The nonce comes first, so that its rate limit also covers the key fetch that an unknown signature causes.
	isValid, err := s.consumeToken(s.DB.WithContext(ctx), nonceKind, nonce, &struct{}{})
	if err != nil {
		return IdentityResult{}, err
	}
	if !isValid {
		return IdentityResult{}, apperror.Unauthorized("nonce is unknown, used or expired")
	}
	verified, err := client.Verify(ctx, idToken, nonce)
	if err != nil {
		s.Logger.Warn("identity token refused", "provider", provider, "error", err)
		return IdentityResult{}, apperror.Unauthorized("id_token could not be verified")
	}
	return s.signInIdentity(ctx, verified)
}

func (s *Service) signInIdentity(ctx context.Context, verified identity.Identity) (IdentityResult, error) {
	if email, err := NormalizeEmail(verified.TrustedEmail); err == nil {
		session, err := s.signInDriver(ctx, clause.Eq{Column: "email", Value: email})
		return IdentityResult{Session: session}, err
	}
	session, err := s.signInDriver(ctx, clause.Eq{Column: "auth_subject", Value: verified.Subject})
	if !apperror.HasCode(err, codeNoLease) {
		return IdentityResult{Session: session}, err
	}
	linkToken, err := s.issueToken(s.DB.WithContext(ctx), linkTokenKind, verified.Subject)
	return IdentityResult{LinkToken: linkToken}, err
}

// LinkIdentity signs in the driver whose address code proves, and stores the identity behind linkToken for next time.
// linkToken survives a wrong code and an address with no lease, so that the driver can try again.
func (s *Service) LinkIdentity(ctx context.Context, linkToken, email, code, clientIP string) (session Session, err error) {
	email, err = s.consumeCode(ctx, driverAudience, email, code, clientIP)
	if err != nil {
		return Session{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var subject string
		isValid, err := s.consumeToken(tx, linkTokenKind, linkToken, &subject)
		if err != nil {
			return err
		}
		if !isValid {
			return apperror.InvalidField("link_token", "link_expired", "link_token is unknown, used or expired")
		}
		if session, err = s.startSession(tx, clause.Eq{Column: "email", Value: email}); err != nil {
			return err
		}
		// The same person may be linked to the driver of an earlier lease.
		if err := tx.Exec("UPDATE drivers SET auth_subject = NULL WHERE auth_subject = ?", subject).Error; err != nil {
			return fmt.Errorf("clear earlier auth_subject: %w", err)
		}
		return tx.Exec("UPDATE drivers SET auth_subject = ? WHERE id = ?", subject, session.DriverID).Error
	})
	return session, err
}
