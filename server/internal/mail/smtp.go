package mail

import (
	"context"
	"crypto/rand"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"strconv"
	"strings"
	"time"

	"gopkg.in/gomail.v2"

	"novalane/server/internal/config"
)

const (
	sendTimeout     = 10 * time.Second
	implicitTLSPort = 465
)

type encryption int

const (
	encryptionNone encryption = iota
	encryptionSTARTTLS
	encryptionImplicit
)

// SMTPSender delivers each message over a connection of its own.
// gomail builds the message; its dialer is not used because it has no deadline and cannot require TLS.
type SMTPSender struct {
	settings   config.SMTP
	from       *netmail.Address
	fromDomain string
	encryption encryption
	tlsConfig  *tls.Config
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", settings.From, err)
	}
	_, fromDomain, _ := strings.Cut(from.Address, "@")
	return &SMTPSender{
		settings: settings, from: from, fromDomain: fromDomain,
		encryption: selectEncryption(settings), tlsConfig: &tls.Config{ServerName: settings.Host},
	}, nil
}

func selectEncryption(settings config.SMTP) encryption {
	switch {
	case settings.Port == implicitTLSPort:
		return encryptionImplicit
	case settings.Host == "localhost" || net.ParseIP(settings.Host).IsLoopback():
		return encryptionNone
	default:
		return encryptionSTARTTLS
	}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMessage()
	email.SetAddressHeader("From", s.from.Address, s.from.Name)
	email.SetHeader("To", message.To)
	email.SetHeader("Subject", message.Subject)
	email.SetHeader("Message-ID", "<"+rand.Text()+"@"+s.fromDomain+">")
	email.SetHeader("Auto-Submitted", "auto-generated")
	email.SetBody("text/plain", message.Body)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	address := net.JoinHostPort(s.settings.Host, strconv.Itoa(int(s.settings.Port)))
	if err := s.deliver(ctx, address, message.To, email); err != nil {
		return fmt.Errorf("send mail through %s: %w", address, errors.Join(err, ctx.Err()))
	}
	return nil
}

func (s *SMTPSender) deliver(ctx context.Context, address, recipient string, email io.WriterTo) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return err
	}
	// The end of ctx closes the connection, both at the deadline and when Send returns.
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	client, err := s.openSession(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := email.WriteTo(writer); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	_ = client.Quit() // The server has already accepted the message.
	return nil
}

func (s *SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	if s.encryption == encryptionImplicit {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.settings.Host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(s.fromDomain); err != nil {
		return nil, err
	}
	if s.encryption == encryptionSTARTTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS is required: %w", err)
		}
	}
	if s.settings.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.settings.Username, s.settings.Password, s.settings.Host))
}
