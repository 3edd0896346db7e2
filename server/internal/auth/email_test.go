package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
)

func TestNormalizeEmailTrimsAndLowers(t *testing.T) {
	actual, err := auth.NormalizeEmail(" Sam.O'Neil+car@Example.COM.au\t")

	require.NoError(t, err)
	require.Equal(t, "sam.o'neil+car@example.com.au", actual)
}

func TestNormalizeEmailRejectsMalformedAddress(t *testing.T) {
	for _, email := range []string{
		"", "sam", "sam@", "@example.com", "sam@example", "sam@example.", "sam @example.com", "sam@[127.0.0.1]",
		"Sam <sam@example.com>", "sam@example.com, kim@example.com", "sam@example.com\r\nBcc: kim@example.com",
		"sam\x00@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := auth.NormalizeEmail(email)

		require.True(t, apperror.HasCode(err, "invalid_email"), "email %q", email)
	}
}
