package provider_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/model"
	"novalane/server/internal/provider"
	"novalane/server/internal/testsupport"
)

// fixture is a provider with one admin.
type fixture struct {
	*testsupport.Environment
	service  *provider.Service
	provider model.Provider
	feedKey  string
	admin    model.StaffMember
	actor    audit.Actor
}

func newCreateInput() provider.CreateInput {
	return provider.CreateInput{
		Name: "Example Leasing", StaffEmail: "admin@example.com", Features: model.AllFeatures, TimeZone: provider.DefaultTimeZone,
	}
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{Environment: testsupport.NewEnvironment(t)}
	f.service = &provider.Service{DB: f.DB, Clock: f.Clock}
	var err error
	f.provider, f.feedKey, err = f.service.Create(t.Context(), newCreateInput())
	require.NoError(t, err)
	require.NoError(t, f.DB.Take(&f.admin).Error)
	f.actor = audit.Actor{ProviderID: f.provider.ID, Type: model.ActorStaff, Name: f.admin.Email}
	return f
}

func (f *fixture) getLatestAuditEntry() (entry model.AuditEntry) {
	require.NoError(f.T, f.DB.Order("id DESC").Take(&entry).Error)
	return entry
}

func requireErrorCode(t *testing.T, expectedCode string, err error) {
	t.Helper()
	require.True(t, apperror.HasCode(err, expectedCode), "expected code %s, actual error: %v", expectedCode, err)
}

func TestCreateNormalizesInput(t *testing.T) {
	f := newFixture(t)

	created, _, err := f.service.Create(t.Context(), provider.CreateInput{
		Name: " Other Leasing ", StaffEmail: " Pat@Example.com", Features: model.Features{"km", "claims", "km"}, TimeZone: "Australia/Perth",
	})

	require.NoError(t, err)
	require.Equal(t, "Other Leasing", created.Name)
	require.Equal(t, model.Features{"claims", "km"}, created.Features)
	require.Equal(t, "pat@example.com", f.getLatestAuditEntry().Subject)
}

func TestCreateRefusesInvalidInputAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	changesByCode := map[string]func(*provider.CreateInput){
		"invalid_name":       func(input *provider.CreateInput) { input.Name = " " },
		"invalid_email":      func(input *provider.CreateInput) { input.StaffEmail = "pat" },
		"invalid_feature":    func(input *provider.CreateInput) { input.Features = model.Features{"tolls"} },
		"invalid_time_zone":  func(input *provider.CreateInput) { input.TimeZone = "Sydney" },
		"staff_email_in_use": func(input *provider.CreateInput) { input.StaffEmail = "Admin@example.com" },
	}
	for expectedCode, change := range changesByCode {
		t.Run(expectedCode, func(t *testing.T) {
			input := newCreateInput()
			change(&input)

			_, _, err := f.service.Create(t.Context(), input)

			requireErrorCode(t, expectedCode, err)
			require.Equal(t, 1, f.CountRows("providers"))
		})
	}
}

func TestRotateFeedKeyRevokesOldKey(t *testing.T) {
	f := newFixture(t)
	version, err := f.service.GetFeedKeyVersion(t.Context(), f.actor)
	require.NoError(t, err)

	newKey, err := f.service.RotateFeedKey(t.Context(), f.actor, version)

	require.NoError(t, err)
	_, err = f.service.AuthenticateFeed(t.Context(), f.feedKey)
	requireErrorCode(t, "unauthorized", err)
	owner, err := f.service.AuthenticateFeed(t.Context(), newKey)
	require.NoError(t, err)
	require.Equal(t, f.provider.ID, owner.ID)
}

func TestRotateFeedKeyRefusesRepeatedRequest(t *testing.T) {
	f := newFixture(t)
	version, err := f.service.GetFeedKeyVersion(t.Context(), f.actor)
	require.NoError(t, err)
	_, err = f.service.RotateFeedKey(t.Context(), f.actor, version)
	require.NoError(t, err)

	_, err = f.service.RotateFeedKey(t.Context(), f.actor, version)

	requireErrorCode(t, "stale_feed_key", err)
}
