package provider_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
	"novalane/server/internal/provider"
)

// updateSettings submits a form that was opened when the provider was created.
func (f *fixture) updateSettings(change func(*provider.Settings)) error {
	settings := provider.GetSettings(f.provider)
	version := settings.Version()
	change(&settings)
	return f.service.UpdateSettings(f.T.Context(), f.actor, settings, version)
}

func TestUpdateSettingsAuditsOldAndNewValues(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.updateSettings(func(settings *provider.Settings) {
		settings.Features, settings.ContactPhone, settings.ContactURL = nil, "(02) 5550 1234", "example.com/help"
	}))

	require.Equal(t, []model.AuditChange{
		{Field: "features", OldValue: "claims, budget_change, statements, km"},
		{Field: "contact_phone", NewValue: "(02) 5550 1234"},
		{Field: "contact_url", NewValue: "https://example.com/help"},
	}, f.getLatestAuditEntry().Changes)
}

func TestUpdateSettingsRefusesStaleVersion(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.updateSettings(func(settings *provider.Settings) { settings.TimeZone = "Australia/Perth" }))

	err := f.updateSettings(func(settings *provider.Settings) { settings.Name = "Renamed Leasing" })

	requireErrorCode(t, "stale_form", err)
}

func TestUpdateSettingsRefusesInvalidContactDetails(t *testing.T) {
	f := newFixture(t)
	changesByCode := map[string]func(*provider.Settings){
		"invalid_email": func(settings *provider.Settings) { settings.ContactEmail = "help desk" },
		"invalid_phone": func(settings *provider.Settings) { settings.ContactPhone = "call us" },
		"invalid_url":   func(settings *provider.Settings) { settings.ContactURL = "ftp://example.com" },
	}
	for expectedCode, change := range changesByCode {
		t.Run(expectedCode, func(t *testing.T) { requireErrorCode(t, expectedCode, f.updateSettings(change)) })
	}
}
