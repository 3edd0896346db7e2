package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/database"
	"novalane/server/internal/testsupport"
)

func TestCheckSchemaRefusesUnmigratedDatabase(t *testing.T) {
	db := testsupport.OpenDatabase(t, testsupport.CreateEmptyDatabase(t))

	require.ErrorContains(t, database.CheckSchema(t.Context(), db), "novalane migrate")
}

func TestRepeatedMigrationKeepsData(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	environment.CreateProvider()

	require.NoError(t, database.Migrate(t.Context(), environment.DB))

	require.NoError(t, database.CheckSchema(t.Context(), environment.DB))
	require.Equal(t, 1, environment.CountRows("providers"))
}
