package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/dev/localissuer"
	"novalane/server/internal/testsupport/apitest"
)

func TestMicrosoftEmailWithoutDomainOwnerClaimStartsNoSession(t *testing.T) {
	f := newIdentityFixture(t)
	sessionCount := f.CountRows("driver_sessions")

	f.signInAs("microsoft", f.untrusted, jwt.MapClaims{"email_verified": true}).RequireStatus(http.StatusAccepted)

	require.Equal(t, sessionCount, f.CountRows("driver_sessions"))
}

func TestLinkedIdentitySignsInWithoutCode(t *testing.T) {
	f := newIdentityFixture(t)
	for _, provider := range providerNames {
		f.requireSession(f.linkIdentity(f.requestLinkToken(provider), f.email, f.requestCode(f.email)))

		f.requireSession(f.signInAs(provider, f.untrusted, nil))
	}
}

func TestLinkCoversOnlyItsOwnSubjectAndIssuer(t *testing.T) {
	f := newIdentityFixture(t)
	f.requireSession(f.linkIdentity(f.requestLinkToken("microsoft"), f.email, f.requestCode(f.email)))
	otherIssuer := strings.Replace(f.issuer.Endpoints["microsoft"].Issuer, "{tenantid}", "another-tenant", 1)

	f.signInAs("microsoft", localissuer.Account{Email: f.email, Subject: "another"}, nil).RequireStatus(http.StatusAccepted)
	f.signInAs("microsoft", f.untrusted, jwt.MapClaims{"tid": "another-tenant", "iss": otherIssuer}).RequireStatus(http.StatusAccepted)
	f.signInAs("apple", f.untrusted, nil).RequireStatus(http.StatusAccepted)
}

func TestWrongCodeLinksNothing(t *testing.T) {
	f := newIdentityFixture(t)
	f.requestCode(f.email)

	requireUnauthorized(f.linkIdentity(f.requestLinkToken("apple"), f.email, wrongCode))

	f.signInAs("apple", f.untrusted, nil).RequireStatus(http.StatusAccepted)
}

func TestLinkTokenSurvivesWrongCodeAndUnknownAddress(t *testing.T) {
	f := newIdentityFixture(t)
	linkToken := f.requestLinkToken("apple")

	requireUnauthorized(f.linkIdentity(linkToken, f.email, wrongCode))
	f.linkIdentity(linkToken, "unknown@example.com", f.requestCode("unknown@example.com")).RequireError(http.StatusNotFound, "no_lease")

	f.requireSession(f.linkIdentity(linkToken, f.email, f.requestCode(f.email)))
}

func TestLinkTokenIsSingleUse(t *testing.T) {
	f := newIdentityFixture(t)
	linkToken := f.requestLinkToken("apple")
	f.requireSession(f.linkIdentity(linkToken, f.email, f.requestCode(f.email)))

	f.linkIdentity(linkToken, f.email, f.requestCode(f.email)).RequireError(http.StatusUnprocessableEntity, "link_expired")
}

func TestLinkTokenExpiresAfterThirtyMinutes(t *testing.T) {
	f := newIdentityFixture(t)
	linkToken := f.requestLinkToken("apple")

	f.Clock.Advance(30 * time.Minute)

	f.linkIdentity(linkToken, f.email, f.requestCode(f.email)).RequireError(http.StatusUnprocessableEntity, "link_expired")
}

func TestNonceIsNotALinkToken(t *testing.T) {
	f := newIdentityFixture(t)
	nonce := f.buildSignIn("apple", f.untrusted, nil).Nonce

	f.linkIdentity(nonce, f.email, f.requestCode(f.email)).RequireError(http.StatusUnprocessableEntity, "link_expired")
}

func TestIdentityOfFormerDriverLinksToNewDriver(t *testing.T) {
	f := newIdentityFixture(t)
	f.requireSession(f.linkIdentity(f.requestLinkToken("apple"), f.email, f.requestCode(f.email)))
	f.closeLease("2026-01-01")
	newDriver := f.CreateAccount().Driver

	f.linkIdentity(f.requestLinkToken("apple"), *newDriver.Email, f.requestCode(*newDriver.Email)).RequireStatus(http.StatusOK)

	require.Equal(t, newDriver.ID, apitest.Decode[api.Session](f.signInAs("apple", f.untrusted, nil), http.StatusOK).DriverID)
}
