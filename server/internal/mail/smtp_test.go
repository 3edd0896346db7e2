package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/config"
	"novalane/server/internal/testsupport/smtptest"
)

var testMessage = Message{To: "sam@example.com", Subject: "Your code", Body: "Your code is 123456."}

func newTestSender(t *testing.T, port uint16) *SMTPSender {
	sender, err := NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: port, From: "Novalane <no-reply@example.com>"})
	require.NoError(t, err)
	return sender
}

// startEncryptedServer returns a server, and a sender with credentials that trusts its certificate.
func startEncryptedServer(t *testing.T, mode encryption) (smtptest.Server, *SMTPSender) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	server := smtptest.Start(t, smtptest.Options{
		TLSConfig: &tls.Config{Certificates: certificateSource.TLS.Certificates}, IsImplicitTLS: mode == encryptionImplicit,
	})
	sender := newTestSender(t, server.Port)
	sender.encryption = mode
	sender.settings.Username, sender.settings.Password = smtptest.Username, smtptest.Password
	sender.tlsConfig.RootCAs = x509.NewCertPool()
	sender.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	return server, sender
}

func TestSendDeliversMessage(t *testing.T) {
	server := smtptest.Start(t, smtptest.Options{})

	require.NoError(t, newTestSender(t, server.Port).Send(t.Context(), testMessage))

	delivery := <-server.Deliveries
	require.Equal(t, "no-reply@example.com", delivery.From)
	require.Equal(t, "sam@example.com", delivery.To)
	require.Contains(t, delivery.Content, "From: \"Novalane\" <no-reply@example.com>\r\n")
	require.Contains(t, delivery.Content, "Subject: Your code\r\n")
	require.Contains(t, delivery.Content, "\r\n\r\nYour code is 123456.")
}

func TestOnlyLoopbackIsUnencrypted(t *testing.T) {
	for settings, expected := range map[config.SMTP]encryption{
		{Host: "localhost", Port: 25}:             encryptionNone,
		{Host: "::1", Port: 25}:                   encryptionNone,
		{Host: "localhost.example.com", Port: 25}: encryptionSTARTTLS,
		{Host: "192.0.2.1", Port: 587}:            encryptionSTARTTLS,
		{Host: "smtp.example.com", Port: 465}:     encryptionImplicit,
	} {
		require.Equal(t, expected, selectEncryption(settings), "%+v", settings)
	}
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, mode := range []encryption{encryptionSTARTTLS, encryptionImplicit} {
		server, sender := startEncryptedServer(t, mode)

		require.NoError(t, sender.Send(t.Context(), testMessage))

		delivery := <-server.Deliveries
		require.True(t, delivery.IsEncrypted)
		require.True(t, delivery.IsAuthenticated)
	}
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	server := smtptest.Start(t, smtptest.Options{})
	sender := newTestSender(t, server.Port)
	sender.encryption = encryptionSTARTTLS

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "STARTTLS is required")
	require.Empty(t, server.Deliveries)
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	_, sender := startEncryptedServer(t, encryptionSTARTTLS)
	sender.tlsConfig.RootCAs = x509.NewCertPool()

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "unknown authority")
}

func TestSendReportsWrongPassword(t *testing.T) {
	_, sender := startEncryptedServer(t, encryptionSTARTTLS)
	sender.settings.Password = "wrong"

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "535")
}

func TestSendTimesOutOnServerThatNeverGreets(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer func() { _ = listener.Close() }()
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	err = newTestSender(t, uint16(listener.Addr().(*net.TCPAddr).Port)).Send(ctx, testMessage)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
