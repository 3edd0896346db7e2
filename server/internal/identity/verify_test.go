package identity

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestIsEmailTrusted(t *testing.T) {
	for _, testCase := range []struct {
		provider string
		claims   string
		expected bool
	}{
		{Apple, `{"email_verified": true}`, true},
		{Apple, `{"email_verified": "true", "is_private_email": "false"}`, true},
		{Apple, `{"email_verified": "false"}`, false},
		{Apple, `{"email_verified": true, "is_private_email": true}`, false},
		{Apple, `{"email_verified": "true", "is_private_email": "true"}`, false},
		{Apple, `{"xms_edov": true}`, false},
		{Google, `{"email": "sam@Gmail.com"}`, true},
		{Google, `{"email": "sam@example.com", "email_verified": true, "hd": "example.com"}`, true},
		{Google, `{"email": "sam@example.com", "email_verified": true}`, false},
		{Google, `{"email": "sam@example.com", "email_verified": false, "hd": "example.com"}`, false},
		{Google, `{"email": "sam@notgmail.com", "email_verified": true}`, false},
		{Microsoft, `{"xms_edov": true}`, true},
		{Microsoft, `{"xms_edov": "1"}`, true},
		{Microsoft, `{"xms_edov": false}`, false},
		{Microsoft, `{"xms_edov": null}`, false},
		{Microsoft, `{"email": "sam@gmail.com", "email_verified": true, "hd": "example.com"}`, false},
	} {
		var tokenClaims claims
		require.NoError(t, json.Unmarshal([]byte(testCase.claims), &tokenClaims))

		require.Equal(t, testCase.expected, isEmailTrusted(testCase.provider, tokenClaims), "%s %s", testCase.provider, testCase.claims)
	}
}
