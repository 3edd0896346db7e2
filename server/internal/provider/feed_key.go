package provider

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/model"
)

// AuthenticateFeed returns the provider that owns feedKey.
func (s *Service) AuthenticateFeed(ctx context.Context, feedKey string) (model.Provider, error) {
	var provider model.Provider
	err := s.DB.WithContext(ctx).Take(&provider, "feed_key_hash = ?", hashFeedKey(feedKey)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return provider, apperror.Unauthorized("feed key is missing or invalid")
	}
	return provider, err
}

// GetFeedKeyVersion returns a value that identifies the provider's current key and does not reveal it.
func (s *Service) GetFeedKeyVersion(ctx context.Context, actor audit.Actor) (string, error) {
	var provider model.Provider
	if err := s.DB.WithContext(ctx).Take(&provider, "id = ?", actor.ProviderID).Error; err != nil {
		return "", fmt.Errorf("read feed key of provider %s: %w", actor.ProviderID, err)
	}
	return calculateVersion(provider.FeedKeyHash), nil
}

// RotateFeedKey replaces the key that version identifies, and returns the new one. The old key stops working at once.
// The version check keeps a repeated request from replacing a key that has just been shown.
func (s *Service) RotateFeedKey(ctx context.Context, actor audit.Actor, version string) (string, error) {
	feedKey := generateFeedKey()
	err := s.runLocked(ctx, actor, func(tx *gorm.DB, provider model.Provider) error {
		if calculateVersion(provider.FeedKeyHash) != version {
			return apperror.Conflict("stale_feed_key", "feed key version %q has already been replaced", version)
		}
		if err := tx.Model(&provider).Update("feed_key_hash", hashFeedKey(feedKey)).Error; err != nil {
			return fmt.Errorf("replace feed key of provider %s: %w", provider.ID, err)
		}
		return audit.Record(tx, actor, s.Clock.Now(), audit.Entry{Action: "feed_key.rotated", Subject: provider.Name})
	})
	if err != nil {
		return "", err
	}
	return feedKey, nil
}

func generateFeedKey() string { return "nlf_" + rand.Text() }

// hashFeedKey needs no salt or stretching: a key holds 128 random bits.
func hashFeedKey(feedKey string) []byte {
	hash := sha256.Sum256([]byte(feedKey))
	return hash[:]
}
