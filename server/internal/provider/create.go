package provider

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/model"
)

// DefaultTimeZone is the time zone of a provider that names none.
const DefaultTimeZone = "Australia/Sydney"

// CreateInput describes a new provider and its first admin.
type CreateInput struct {
	Name       string
	StaffEmail string
	Features   model.Features
	TimeZone   string
}

// Create stores a provider with one admin. It returns the feed key, of which only a hash is stored.
func (s *Service) Create(ctx context.Context, input CreateInput) (model.Provider, string, error) {
	feedKey, now := generateFeedKey(), s.Clock.Now()
	provider := model.Provider{
		ID: model.NewID(), Name: input.Name, Features: input.Features, TimeZone: input.TimeZone,
		FeedKeyHash: hashFeedKey(feedKey), CreatedAt: now,
	}
	admin := model.StaffMember{ID: model.NewID(), ProviderID: provider.ID, Email: input.StaffEmail, Role: model.RoleAdmin, CreatedAt: now}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&provider).Error; err != nil {
			return err
		}
		return tx.Create(&admin).Error
	})
	if err != nil {
		return model.Provider{}, "", fmt.Errorf("create provider %q: %w", input.Name, err)
	}
	return provider, feedKey, nil
}

// AuthenticateFeed returns the provider that owns feedKey.
func (s *Service) AuthenticateFeed(ctx context.Context, feedKey string) (model.Provider, error) {
	var provider model.Provider
	err := s.DB.WithContext(ctx).Take(&provider, "feed_key_hash = ?", hashFeedKey(feedKey)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return provider, apperror.Unauthorized("feed key is missing or invalid")
	}
	return provider, err
}

func generateFeedKey() string { return "nlf_" + rand.Text() }

// hashFeedKey needs no salt or stretching: a key holds 128 random bits.
func hashFeedKey(feedKey string) []byte {
	hash := sha256.Sum256([]byte(feedKey))
	return hash[:]
}
