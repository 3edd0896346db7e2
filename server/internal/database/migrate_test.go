package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"novalane/server/dev/fake"
	"novalane/server/internal/database"
	"novalane/server/internal/testsupport"
	"novalane/server/migrations"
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

func TestUpgradeFromVersion6FillsCategoryNameOfStoredClaims(t *testing.T) {
	environment := &testsupport.Environment{T: t, DB: testsupport.OpenDatabase(t, testsupport.CreateEmptyDatabase(t)), Clock: &fake.Clock{}}
	pool, err := environment.DB.DB()
	require.NoError(t, err)
	migrator, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = migrator.UpTo(t.Context(), 6)
	require.NoError(t, err)
	lease := environment.CreateLease(environment.CreateDriver(environment.CreateProvider()))
	environment.CreateClaim(lease, environment.CreateCategory(lease, "Tyres", "900", "0"), "400")

	require.NoError(t, database.Migrate(t.Context(), environment.DB))

	var categoryNames []string
	require.NoError(t, environment.DB.Table("claims").Pluck("category_name", &categoryNames).Error)
	require.Equal(t, []string{"Tyres"}, categoryNames)
}
