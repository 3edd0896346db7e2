package identity

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"
)

// Identity is the account that a verified token describes.
type Identity struct {
	// Subject joins the issuer and its permanent ID for the account.
	Subject string
	// TrustedEmail is empty unless the provider is the authority for the address.
	TrustedEmail string
}

// lenientBool accepts a boolean or its text: Apple and Microsoft send either. Anything else is false.
type lenientBool bool

func (b *lenientBool) UnmarshalJSON(encoded []byte) error {
	value, _ := strconv.ParseBool(strings.Trim(string(encoded), `"`))
	*b = lenientBool(value)
	return nil
}

type claims struct {
	Email                 string      `json:"email"`
	IsEmailVerified       lenientBool `json:"email_verified"`
	IsPrivateEmail        lenientBool `json:"is_private_email"`
	HostedDomain          string      `json:"hd"`
	TenantID              string      `json:"tid"`
	ObjectID              string      `json:"oid"`
	IsDomainOwnerVerified lenientBool `json:"xms_edov"`
}

// Verify checks the signature, issuer, audience and expiry of idToken, and that it carries nonce.
func (c Client) Verify(ctx context.Context, idToken, nonce string) (Identity, error) {
	token, err := c.verifier.Verify(ctx, idToken)
	if err != nil {
		return Identity{}, err
	}
	if token.Nonce != nonce {
		return Identity{}, errors.New("the token carries another nonce")
	}
	return c.readIdentity(token)
}

func (c Client) readIdentity(token *oidc.IDToken) (Identity, error) {
	var tokenClaims claims
	if err := token.Claims(&tokenClaims); err != nil {
		return Identity{}, err
	}
	issuer, accountID := c.Endpoints.Issuer, token.Subject
	if c.Provider == Microsoft {
		issuer, accountID = strings.Replace(issuer, TenantPlaceholder, tokenClaims.TenantID, 1), tokenClaims.ObjectID
		if tokenClaims.TenantID == "" || token.Issuer != issuer {
			return Identity{}, fmt.Errorf("issuer %q does not match tid %q", token.Issuer, tokenClaims.TenantID)
		}
	}
	if accountID == "" {
		return Identity{}, errors.New("the token names no account")
	}
	result := Identity{Subject: issuer + "|" + accountID}
	if isEmailTrusted(c.Provider, tokenClaims) {
		result.TrustedEmail = tokenClaims.Email
	}
	return result, nil
}

func isEmailTrusted(provider string, tokenClaims claims) bool {
	switch provider {
	case Apple:
		return bool(tokenClaims.IsEmailVerified && !tokenClaims.IsPrivateEmail)
	case Google:
		// Google verifies a third party's address only once, when the account is created.
		isGmail := strings.HasSuffix(strings.ToLower(tokenClaims.Email), "@gmail.com")
		return isGmail || (bool(tokenClaims.IsEmailVerified) && tokenClaims.HostedDomain != "")
	case Microsoft:
		// Any tenant can put any address in the email claim.
		return bool(tokenClaims.IsDomainOwnerVerified)
	default:
		return false
	}
}
