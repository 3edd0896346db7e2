package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
)

func TestEmailCodeSignsDriverIn(t *testing.T) {
	f := newFixture(t)

	f.requireSession(f.verifyCode(f.email, f.requestCode(f.email)))
}

func TestEmailMatchesTrimmedAndInLowerCase(t *testing.T) {
	f := newFixture(t)
	typedEmail := " " + strings.ToUpper(f.email) + " "
	f.startSignIn(typedEmail).RequireStatus(http.StatusAccepted)

	f.requireSession(f.verifyCode(typedEmail, f.Mailer.ListMail(f.email)[0].Code))
}

func TestMalformedEmailIsRefused(t *testing.T) {
	newFixture(t).startSignIn("sam").RequireError(http.StatusUnprocessableEntity, "invalid_email")
}

func TestUnknownEmailGetsNoLeaseOnlyAfterProof(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode("unknown@example.com")

	f.verifyCode("unknown@example.com", wrongCode).RequireError(http.StatusUnauthorized, "unauthorized")
	f.verifyCode("unknown@example.com", code).RequireError(http.StatusNotFound, "no_lease")
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	f := newFixture(t)

	f.verifyCode(f.email, f.requestCode("unknown@example.com")).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestCodeIsStoredAsHMAC(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(f.email)

	var stored model.SignInCode
	require.NoError(t, f.DB.Take(&stored).Error)
	require.Len(t, stored.CodeHMAC, 32)
	require.NotContains(t, string(stored.CodeHMAC), code)
}

func TestConcurrentUsesOfCodeStartOneSession(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(f.email)

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			if f.verifyCode(f.email, code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	require.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(f.email)

	f.Clock.Advance(10 * time.Minute)

	f.verifyCode(f.email, code).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestResendGivesNewCodeItsOwnLifetimeAndTries(t *testing.T) {
	f := newFixture(t)
	f.requestCode(f.email)
	f.submitWrongCodes(5)
	f.Clock.Advance(9 * time.Minute)

	code := f.requestCode(f.email)
	f.Clock.Advance(9 * time.Minute)

	f.requireSession(f.verifyCode(f.email, code))
}

func TestDriverSignsIn89DaysAfterLastLeaseClosed(t *testing.T) {
	f := newFixture(t)
	f.closeLease("2026-10-13")

	f.requireSession(f.verifyCode(f.email, f.requestCode(f.email)))
}

func TestDriverGetsNoLease90DaysAfterLastLeaseClosed(t *testing.T) {
	f := newFixture(t)
	f.closeLease("2026-10-12")

	f.verifyCode(f.email, f.requestCode(f.email)).RequireError(http.StatusNotFound, "no_lease")
}
