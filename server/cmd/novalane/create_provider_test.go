package main

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
)

var createProviderArguments = []string{"create-provider", "--name", "Example Leasing", "--staff-email", "admin@example.com"}

// createProvider returns the stored provider and the printed feed key.
func (i *installation) createProvider(flags ...string) (created model.Provider, feedKey string) {
	var output map[string]string
	require.NoError(i.t, json.Unmarshal(i.runCommand(append(createProviderArguments, flags...)...), &output))
	require.NoError(i.t, testsupport.OpenDatabase(i.t, i.databaseURL).Take(&created, "id = ?", output["provider_id"]).Error)
	return created, output["feed_key"]
}

func TestCreateProviderNeedsOnlyDatabaseAndAppliesDefaults(t *testing.T) {
	created, _ := newMigratedInstallation(t).createProvider()

	require.Equal(t, "Example Leasing", created.Name)
	require.ElementsMatch(t, []string{"claims", "budget_change", "statements", "km"}, created.Features)
	require.Equal(t, "Australia/Sydney", created.TimeZone)
}

func TestCreateProviderTakesFeaturesAndTimeZone(t *testing.T) {
	created, _ := newMigratedInstallation(t).createProvider("--features", "claims,km", "--time-zone", "Australia/Perth")

	require.ElementsMatch(t, []string{"claims", "km"}, created.Features)
	require.Equal(t, "Australia/Perth", created.TimeZone)
}

func TestCreateProviderTakesEmptyFeatures(t *testing.T) {
	created, _ := newMigratedInstallation(t).createProvider("--features", "")

	require.Empty(t, created.Features)
}

func TestCreateProviderRefusesUnknownFeature(t *testing.T) {
	newMigratedInstallation(t).requireFailure("parking", append(createProviderArguments, "--features", "parking")...)
}

func TestCreateProviderRequiresStaffEmail(t *testing.T) {
	newInstallation(t).requireFailure("staff-email", "create-provider", "--name", "Example Leasing")
}

func TestMigrateTwiceKeepsData(t *testing.T) {
	installed := newMigratedInstallation(t)
	created, _ := installed.createProvider()

	installed.runCommand("migrate")

	require.NoError(t, testsupport.OpenDatabase(t, installed.databaseURL).Take(&created).Error)
}
