package provider

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"novalane/server/internal/audit"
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
	settings, err := Settings{Name: input.Name, Features: input.Features, TimeZone: input.TimeZone}.normalizeFields()
	if err != nil {
		return model.Provider{}, "", err
	}
	feedKey, now := generateFeedKey(), s.Clock.Now()
	provider := model.Provider{
		ID: model.NewID(), Name: settings.Name, Features: settings.Features, TimeZone: settings.TimeZone,
		FeedKeyHash: hashFeedKey(feedKey), CreatedAt: now,
	}
	operator := audit.Actor{ProviderID: provider.ID, Type: model.ActorOperator, Name: "Operator"}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&provider).Error; err != nil {
			return fmt.Errorf("create provider %q: %w", provider.Name, err)
		}
		entry := audit.Entry{Action: "provider.created", Subject: provider.Name, Changes: listChanges(Settings{}, settings)}
		if err := audit.Record(tx, operator, now, entry); err != nil {
			return err
		}
		_, err := insertStaff(tx, operator, now, input.StaffEmail, model.RoleAdmin)
		return err
	})
	if err != nil {
		return model.Provider{}, "", err
	}
	return provider, feedKey, nil
}
