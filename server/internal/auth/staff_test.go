package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
	"novalane/server/internal/model"
)

const clientIP = "192.0.2.1"

func (f fixture) getAdmin() (admin model.StaffMember) {
	require.NoError(f.T, f.DB.Take(&admin).Error)
	return admin
}

func (f fixture) requestStaffCode(email string) string {
	require.NoError(f.T, f.Application.Services.Auth.StartStaffSignIn(f.T.Context(), email, clientIP))
	return f.Mailer.ListMail(email)[0].Code
}

func (f fixture) signInAdmin() string {
	email := f.getAdmin().Email
	token, err := f.Application.Services.Auth.VerifyStaffSignIn(f.T.Context(), email, f.requestStaffCode(email), clientIP)
	require.NoError(f.T, err)
	return token
}

func (f fixture) authenticateStaff(token string) auth.Staff {
	staff, err := f.Application.Services.Auth.AuthenticateStaff(f.T.Context(), token)
	require.NoError(f.T, err)
	return staff
}

func (f fixture) requireStaffTokenRefused(token string) {
	f.T.Helper()
	_, err := f.Application.Services.Auth.AuthenticateStaff(f.T.Context(), token)
	require.True(f.T, apperror.HasCode(err, "unauthorized"), "error: %v", err)
}

func TestEmailCodeSignsStaffIn(t *testing.T) {
	f := newFixture(t)

	staff := f.authenticateStaff(f.signInAdmin())

	require.Equal(t, f.getAdmin().ID, staff.ID)
	require.Equal(t, "admin", staff.Role)
	require.Equal(t, f.account.Provider.ID, staff.Provider.ID)
}

func TestDriverAddressHasNoStaffAccount(t *testing.T) {
	f := newFixture(t)

	_, err := f.Application.Services.Auth.VerifyStaffSignIn(t.Context(), f.email, f.requestStaffCode(f.email), clientIP)

	require.True(t, apperror.HasCode(err, "no_staff_account"), "error: %v", err)
}

func TestStaffCodeDoesNotSignDriverIn(t *testing.T) {
	f := newFixture(t)

	f.verifyCode(f.email, f.requestStaffCode(f.email)).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestStaffAndDriverTokensAreNotInterchangeable(t *testing.T) {
	f := newFixture(t)

	f.NewClient(f.signInAdmin()).Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	f.requireStaffTokenRefused(f.account.Client.Token)
}

func TestStaffSessionExpiresAfterTwelveHours(t *testing.T) {
	f := newFixture(t)
	token := f.signInAdmin()

	f.Clock.Advance(12 * time.Hour)

	f.requireStaffTokenRefused(token)
}

func TestSignOutEndsStaffSession(t *testing.T) {
	f := newFixture(t)
	token := f.signInAdmin()

	require.NoError(t, f.Application.Services.Auth.SignOutStaff(t.Context(), f.authenticateStaff(token).SessionID))

	f.requireStaffTokenRefused(token)
}

func TestRemovingStaffMemberEndsTheirSessions(t *testing.T) {
	f := newFixture(t)
	token := f.signInAdmin()

	require.NoError(t, f.DB.Delete(new(f.getAdmin())).Error)

	f.requireStaffTokenRefused(token)
}
