// Package smtptest runs an SMTP server on loopback and records what it receives.
package smtptest

import (
	"crypto/tls"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// The only credentials that the server accepts. It also accepts mail with none.
const (
	Username = "novalane"
	Password = "smtp-password"
)

// Delivery is one accepted message.
type Delivery struct {
	From            string
	To              string
	Content         string
	IsEncrypted     bool
	IsAuthenticated bool
}

// Options selects encryption. With TLSConfig the server offers STARTTLS, or starts with TLS if IsImplicitTLS is set.
type Options struct {
	TLSConfig     *tls.Config
	IsImplicitTLS bool
}

// Server listens on 127.0.0.1 until the test ends.
type Server struct {
	Port       uint16
	Deliveries chan Delivery
}

// Start starts a server on a free port.
func Start(t testing.TB, options Options) Server {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := Server{Port: uint16(listener.Addr().(*net.TCPAddr).Port), Deliveries: make(chan Delivery, 10)}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &session{deliveries: server.Deliveries, delivery: Delivery{IsEncrypted: isEncrypted}}, nil
	}))
	smtpServer.TLSConfig = options.TLSConfig
	if options.IsImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

type session struct {
	deliveries chan<- Delivery
	delivery   Delivery
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		s.delivery.IsAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.delivery.From = from
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.delivery.To = to
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.delivery.Content = string(content)
	s.deliveries <- s.delivery
	return err
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }
