package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/model"
)

// StaffSessionLifetime covers one working day, counted from the sign-in.
const StaffSessionLifetime = 12 * time.Hour

// Staff is the staff member behind a console request.
type Staff struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	Role      string
	Provider  model.Provider `gorm:"embedded;embeddedPrefix:provider_"`
}

// Actor returns the staff member as the author of a change.
func (s Staff) Actor() audit.Actor {
	return audit.Actor{ProviderID: s.Provider.ID, Type: model.ActorStaff, Name: s.Email}
}

// StartStaffSignIn emails a one-time code for the console.
func (s *Service) StartStaffSignIn(ctx context.Context, email, clientIP string) error {
	return s.sendCode(ctx, staffAudience, email, clientIP)
}

// VerifyStaffSignIn exchanges a one-time code for a session token. It reports no_staff_account only after code proves the address.
func (s *Service) VerifyStaffSignIn(ctx context.Context, email, code, clientIP string) (string, error) {
	email, err := s.consumeCode(ctx, staffAudience, email, code, clientIP)
	if err != nil {
		return "", err
	}
	var member model.StaffMember
	err = s.DB.WithContext(ctx).Take(&member, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", apperror.New(http.StatusNotFound, "no_staff_account", "no staff member has this email address")
	}
	if err != nil {
		return "", fmt.Errorf("read staff member by email: %w", err)
	}
	return s.CreateStaffSession(ctx, member.ID)
}

// CreateStaffSession starts a session for staffID, whose identity the caller has established, and returns its token.
func (s *Service) CreateStaffSession(ctx context.Context, staffID uuid.UUID) (string, error) {
	session := model.StaffSession{ID: model.NewID(), StaffMemberID: staffID, ExpiresAt: s.Clock.Now().Add(StaffSessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for staff member %s: %w", staffID, err)
	}
	return s.signSessionToken(staffAudience, session.ID)
}

// AuthenticateStaff returns the staff member whose session token names, with their provider.
func (s *Service) AuthenticateStaff(ctx context.Context, token string) (Staff, error) {
	sessionID, err := s.parseSessionToken(staffAudience, token)
	if err != nil {
		return Staff{}, err
	}
	var staff Staff
	err = s.DB.WithContext(ctx).Raw(`
		SELECT m.id, s.id AS session_id, m.email, m.role, p.id AS provider_id, p.name AS provider_name,
			p.features AS provider_features, p.time_zone AS provider_time_zone, p.contact_email AS provider_contact_email,
			p.contact_phone AS provider_contact_phone, p.contact_url AS provider_contact_url
		FROM staff_sessions s JOIN staff_members m ON m.id = s.staff_member_id JOIN providers p ON p.id = m.provider_id
		WHERE s.id = ? AND s.expires_at > ?`, sessionID, s.Clock.Now()).Take(&staff).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Staff{}, newSessionEndedError()
	}
	if err != nil {
		return Staff{}, fmt.Errorf("read staff session %s: %w", sessionID, err)
	}
	return staff, nil
}

// SignOutStaff ends one console session.
func (s *Service) SignOutStaff(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&model.StaffSession{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete staff session %s: %w", sessionID, err)
	}
	return nil
}
