package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/auth"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
)

const day = 24 * time.Hour

func (f fixture) registerDevice() {
	f.account.Client.Post("/devices", api.Device{Token: "device-1", Platform: "ios"}).RequireStatus(http.StatusNoContent)
}

func TestSignOutEndsOnlyItsSessionAndDeviceToken(t *testing.T) {
	f := newFixture(t)
	f.registerDevice()
	otherPhone := f.SignIn(f.account.Driver)

	f.account.Client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	f.account.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	otherPhone.Get("/lease").RequireStatus(http.StatusOK)
	require.Zero(t, f.CountRows("device_tokens"))
}

func TestSessionExpiresAfter90DaysUnused(t *testing.T) {
	f := newFixture(t)

	f.Clock.Advance(90 * day)

	f.account.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUseRenewsSession(t *testing.T) {
	f := newFixture(t)

	for range 2 {
		f.Clock.Advance(89 * day)
		f.account.Client.Get("/lease").RequireStatus(http.StatusOK)
	}
}

func TestUseWithinAnHourWritesNothing(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(59 * time.Minute)

	f.account.Client.Get("/lease").RequireStatus(http.StatusOK)

	var session model.DriverSession
	require.NoError(t, f.DB.Take(&session).Error)
	require.Equal(t, testsupport.DefaultNow, session.LastUsedAt.UTC())
}

func TestSessionEnds90DaysAfterLastLeaseClosed(t *testing.T) {
	f := newFixture(t)
	f.closeLease("2026-10-13")

	f.Clock.Advance(day)

	f.account.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestTokenWithoutServerSignatureIsRefused(t *testing.T) {
	f := newFixture(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(f.account.Client.Token, jwt.MapClaims{})
	require.NoError(t, err)
	otherKeyToken, err := parsed.SignedString([]byte("another-secret"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, parsed.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{"", otherKeyToken, unsignedToken, f.account.Feed.Token} {
		f.NewClient(token).Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestRevokeDriverAccessClearsSessionsDevicesAndSubject(t *testing.T) {
	f := newFixture(t)
	otherAccount := f.CreateAccount()
	f.registerDevice()
	require.NoError(t, f.DB.Model(&f.account.Driver).Update("auth_subject", "issuer|subject").Error)

	require.NoError(t, auth.RevokeDriverAccess(f.DB, []uuid.UUID{f.account.Driver.ID}))

	f.account.Client.Get("/lease").RequireError(http.StatusUnauthorized, "unauthorized")
	otherAccount.Client.Get("/lease").RequireStatus(http.StatusOK)
	require.Zero(t, f.CountRows("device_tokens"))
	var driver model.Driver
	require.NoError(t, f.DB.Take(&driver, "id = ?", f.account.Driver.ID).Error)
	require.Nil(t, driver.AuthSubject)
}

func TestDeleteExpiredKeepsOnlyUsableRows(t *testing.T) {
	f := newFixture(t)
	f.requestCode("expired@example.com")
	f.Clock.Advance(90 * day)
	code := f.requestCode(f.email)

	require.NoError(t, f.Application.Services.Auth.DeleteExpired(t.Context()))

	require.Zero(t, f.CountRows("driver_sessions"))
	require.Equal(t, 1, f.CountRows("sign_in_codes"))
	f.requireSession(f.verifyCode(f.email, code))
}
