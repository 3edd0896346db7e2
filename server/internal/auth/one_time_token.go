package auth

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"novalane/server/internal/model"
)

// tokenKind is part of a token's HMAC, so a token of one kind is never accepted as another.
type tokenKind struct {
	name     string
	lifetime time.Duration
}

var (
	nonceKind        = tokenKind{"nonce", 15 * time.Minute}
	stateKind        = tokenKind{"state", 15 * time.Minute}
	callbackCodeKind = tokenKind{"callback code", 2 * time.Minute}
	linkTokenKind    = tokenKind{"link token", 30 * time.Minute}
)

// issueToken stores payload under a new random token.
func (s *Service) issueToken(db *gorm.DB, kind tokenKind, payload any) (string, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return "", fmt.Errorf("encode %s: %w", kind.name, err)
	}
	token := rand.Text()
	row := model.OneTimeToken{TokenHMAC: s.computeHMAC(kind.name, token), Payload: string(encoded), ExpiresAt: s.Clock.Now().Add(kind.lifetime)}
	if err := db.Create(&row).Error; err != nil {
		return "", fmt.Errorf("store %s: %w", kind.name, err)
	}
	return token, nil
}

// consumeToken deletes token and decodes its payload into target. isValid is false for an unknown, used or expired token.
func (s *Service) consumeToken(db *gorm.DB, kind tokenKind, token string, target any) (isValid bool, err error) {
	var payloads []string
	err = db.Raw("DELETE FROM one_time_tokens WHERE token_hmac = ? AND expires_at > ? RETURNING payload",
		s.computeHMAC(kind.name, token), s.Clock.Now()).Scan(&payloads).Error
	if err != nil {
		return false, fmt.Errorf("consume %s: %w", kind.name, err)
	}
	if len(payloads) == 0 {
		return false, nil
	}
	return true, json.Unmarshal([]byte(payloads[0]), target)
}
