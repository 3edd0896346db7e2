package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/mail"
	"novalane/server/internal/model"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

const codeMailBody = `Your code is %s.

Enter it in %s to sign in. It works once and expires in %.0f minutes.

If you didn't ask for this code, you can ignore this email. Never share it: nobody from your lease provider will ask for it.
`

var productNames = map[string]string{driverAudience: "the Novalane app", staffAudience: "the Novalane console"}

// sendCode emails a code whether or not the address is known, so that neither the reply nor its timing reveals a customer.
func (s *Service) sendCode(ctx context.Context, audience, email, clientIP string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, clientIP); err != nil {
		return err
	}
	subject := audience + ":" + email
	if err := s.countEvent(ctx, sendsPerAddress, subject); err != nil {
		return err
	}
	code, err := s.createCode(ctx, audience, email)
	if err != nil {
		return err
	}
	// A client that disconnects must not turn a delivered email into an uncounted failure.
	ctx = context.WithoutCancel(ctx)
	err = s.Mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: "Your Novalane sign-in code",
		Body:    fmt.Sprintf(codeMailBody, code, productNames[audience], codeLifetime.Minutes()),
	})
	if err != nil {
		s.Logger.Error("send sign-in code", "error", errors.Join(err, s.uncountEvent(ctx, sendsPerAddress, subject)))
		return apperror.New(http.StatusServiceUnavailable, "mail_unavailable", "the mail server did not accept the message")
	}
	return nil
}

func (s *Service) createCode(ctx context.Context, audience, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := model.SignInCode{
		Audience: audience, Email: email, CodeHMAC: s.computeHMAC(audience, email, code), ExpiresAt: s.Clock.Now().Add(codeLifetime),
	}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store sign-in code: %w", err)
	}
	return code, nil
}

// consumeCode returns the normalized address that code proves.
func (s *Service) consumeCode(ctx context.Context, audience, email, code, clientIP string) (string, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return "", err
	}
	if err := s.countRequest(ctx, clientIP); err != nil {
		return "", err
	}
	// The attempt counts as a failure until it succeeds, so that concurrent guesses cannot exceed the limit.
	subject := audience + ":" + email
	if err := s.countEvent(ctx, failuresPerAddress, subject); err != nil {
		return "", err
	}
	var isCorrect bool
	err = s.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hmac = ?)
		WHERE audience = ? AND email = ? AND NOT is_used AND attempt_count < ? AND expires_at > ?
		RETURNING is_used`,
		s.computeHMAC(audience, email, strings.TrimSpace(code)), audience, email, maxCodeAttempts, s.Clock.Now()).Scan(&isCorrect).Error
	if err != nil {
		return "", fmt.Errorf("consume sign-in code: %w", err)
	}
	if !isCorrect {
		return "", apperror.Unauthorized("code is wrong, used or expired")
	}
	return email, s.uncountEvent(ctx, failuresPerAddress, subject)
}
