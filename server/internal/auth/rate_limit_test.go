package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/apperror"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/mail"
)

func TestCodeWorksOnFifthTry(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(f.email)
	f.submitWrongCodes(4)

	f.requireSession(f.verifyCode(f.email, code))
}

func TestCodeIsRefusedAfterFiveWrongTries(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(f.email)
	f.submitWrongCodes(5)

	f.verifyCode(f.email, code).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestTenFailuresAcrossResendsBlockAddressForAnHour(t *testing.T) {
	f := newFixture(t)
	for range 2 {
		f.requestCode(f.email)
		f.submitWrongCodes(5)
	}

	f.verifyCode(f.email, f.requestCode(f.email)).RequireError(http.StatusTooManyRequests, "rate_limited")
	f.Clock.Advance(time.Hour)
	f.requireSession(f.verifyCode(f.email, f.requestCode(f.email)))
}

func TestSuccessIsNotCountedAsFailure(t *testing.T) {
	f := newFixture(t)
	f.submitWrongCodes(9)
	f.requireSession(f.verifyCode(f.email, f.requestCode(f.email)))

	f.requireSession(f.verifyCode(f.email, f.requestCode(f.email)))
}

func TestSixthSendInAnHourIsRefusedOnEveryInstance(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.requestCode(f.email)
	}
	second := f.StartSecondInstance()

	second.NewClient("").Post("/auth/email/start", api.EmailSignInStart{Email: f.email}).RequireError(http.StatusTooManyRequests, "rate_limited")

	require.Empty(t, second.Mailer.ListMail(f.email))
}

func (f fixture) exhaustIPLimit() {
	require.NoError(f.T, f.DB.Exec("UPDATE rate_limit_counters SET event_count = 2000 WHERE key LIKE '%IP address%'").Error)
}

func TestIPLimitIgnoresForwardedHeaderOfUntrustedClient(t *testing.T) {
	f := newFixture(t)
	f.requestCode(f.email)
	f.exhaustIPLimit()

	f.client.Header.Set("X-Forwarded-For", "192.0.2.1")

	f.startSignIn("other@example.com").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestIPLimitCoversOneIPv6Subnet(t *testing.T) {
	f := newFixture(t)
	service := f.Application.Services.Auth
	require.NoError(t, service.StartEmailSignIn(t.Context(), f.email, "2001:db8:0:1::1"))
	f.exhaustIPLimit()

	require.True(t, apperror.HasCode(service.StartEmailSignIn(t.Context(), f.email, "2001:db8:0:1::2"), "rate_limited"))
	require.NoError(t, service.StartEmailSignIn(t.Context(), f.email, "2001:db8:0:2::1"))
}

type failingMailer struct{}

func (failingMailer) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func TestMailFailureIsReportedAndNotCountedAsSend(t *testing.T) {
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) { adapters.Mailer = failingMailer{} })

	for range 6 {
		f.startSignIn(f.email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}
