package auth

import (
	"net/mail"
	"strings"

	"novalane/server/internal/apperror"
)

// maxEmailBytes is the longest address that SMTP carries.
const maxEmailBytes = 254

// NormalizeEmail returns email trimmed and in lower case, the form in which addresses are stored and matched.
// Anything but one bare address with a dotted domain is an apperror with the code invalid_email.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	parsed, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	isDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if err != nil || parsed.Address != normalized || !isDomainName || len(normalized) > maxEmailBytes {
		return "", apperror.InvalidField("email", "invalid_email", "email must be an address such as name@example.com")
	}
	return normalized, nil
}
