package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

// wrongCode is not six digits, so it never equals a generated code.
const wrongCode = "0000000"

// fixture is a server with one driver, and a client that is signed out.
type fixture struct {
	*apitest.Server
	account apitest.Account
	email   string
	client  *apitest.Client
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	server := apitest.NewServer(t, options...)
	account := server.CreateAccount()
	return fixture{Server: server, account: account, email: *account.Driver.Email, client: server.NewClient("")}
}

func (f fixture) startSignIn(email string) apitest.Response {
	return f.client.Post("/auth/email/start", api.EmailSignInStart{Email: email})
}

func (f fixture) requestCode(email string) string {
	f.startSignIn(email).RequireStatus(http.StatusAccepted)
	return f.Mailer.ListMail(email)[0].Code
}

func (f fixture) verifyCode(email, code string) apitest.Response {
	return f.client.Post("/auth/email/verify", api.EmailSignInVerification{Email: email, Code: code})
}

func (f fixture) submitWrongCodes(count int) {
	for range count {
		f.verifyCode(f.email, wrongCode).RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func (f fixture) closeLease(closedOn string) {
	require.NoError(f.T, f.DB.Model(&f.account.Lease).Update("closed_on", closedOn).Error)
}

// requireSession fails the test unless response is a working session of the fixture's driver.
func (f fixture) requireSession(response apitest.Response) {
	f.T.Helper()
	session := apitest.Decode[api.Session](response, http.StatusOK)
	require.Equal(f.T, f.account.Driver.ID, session.DriverID)
	require.Equal(f.T, f.account.Lease.ID, apitest.Get[api.Lease](f.NewClient(session.Token), "/lease").ID)
}
