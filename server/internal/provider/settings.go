package provider

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

// Settings holds what an admin can change. An empty contact detail is not shown to drivers.
type Settings struct {
	Name         string
	Features     model.Features
	TimeZone     string
	ContactEmail string
	ContactPhone string
	ContactURL   string
}

// GetSettings returns the settings of provider.
func GetSettings(provider model.Provider) Settings {
	return Settings{
		Name: provider.Name, Features: provider.Features, TimeZone: provider.TimeZone,
		ContactEmail: fromNullable(provider.ContactEmail),
		ContactPhone: fromNullable(provider.ContactPhone),
		ContactURL:   fromNullable(provider.ContactURL),
	}
}

// Version returns a value that changes whenever the settings do.
func (s Settings) Version() string { return calculateVersion(fmt.Appendf(nil, "%q", s)) }

// UpdateSettings replaces the provider's settings, unless they have changed since version was read.
func (s *Service) UpdateSettings(ctx context.Context, actor audit.Actor, input Settings, version string) error {
	settings, err := input.normalizeFields()
	if err != nil {
		return err
	}
	return s.runLocked(ctx, actor, func(tx *gorm.DB, provider model.Provider) error {
		stored := GetSettings(provider)
		changes := listChanges(stored, settings)
		if len(changes) == 0 {
			return nil
		}
		if stored.Version() != version {
			return apperror.Conflict("stale_form", "settings have changed since version %q", version)
		}
		err := tx.Model(&provider).Updates(map[string]any{
			"name": settings.Name, "features": settings.Features, "time_zone": settings.TimeZone,
			"contact_email": toNullable(settings.ContactEmail),
			"contact_phone": toNullable(settings.ContactPhone),
			"contact_url":   toNullable(settings.ContactURL),
		}).Error
		if err != nil {
			return fmt.Errorf("update settings of provider %s: %w", provider.ID, err)
		}
		entry := audit.Entry{Action: "settings.updated", Subject: settings.Name, Changes: changes}
		if err := audit.Record(tx, actor, s.Clock.Now(), entry); err != nil {
			return err
		}
		return live.Publish(tx, provider.ID, live.TopicLease)
	})
}

func listChanges(previous, next Settings) []model.AuditChange {
	var changes []model.AuditChange
	appendIfChanged := func(field, oldValue, newValue string) {
		if oldValue != newValue {
			changes = append(changes, model.AuditChange{Field: field, OldValue: oldValue, NewValue: newValue})
		}
	}
	appendIfChanged("name", previous.Name, next.Name)
	appendIfChanged("features", strings.Join(previous.Features, ", "), strings.Join(next.Features, ", "))
	appendIfChanged("time_zone", previous.TimeZone, next.TimeZone)
	appendIfChanged("contact_email", previous.ContactEmail, next.ContactEmail)
	appendIfChanged("contact_phone", previous.ContactPhone, next.ContactPhone)
	appendIfChanged("contact_url", previous.ContactURL, next.ContactURL)
	return changes
}

func fromNullable(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func toNullable(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
