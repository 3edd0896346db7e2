// Package testsupport gives a test its own PostgreSQL database, a fixed clock and row factories.
package testsupport

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"novalane/server/dev/fake"
	"novalane/server/dev/scratchdb"
	"novalane/server/internal/database"
)

// PoolSize is the size of a test's connection pool.
const PoolSize = 6

// DefaultNow is noon in Sydney on 10 January 2027.
var DefaultNow = time.Date(2027, time.January, 10, 1, 0, 0, 0, time.UTC)

// Environment is a migrated database that is dropped when the test ends, and a clock stopped at DefaultNow.
type Environment struct {
	T           testing.TB
	DB          *gorm.DB
	DatabaseURL string
	Clock       *fake.Clock
}

// NewEnvironment creates the environment of one test.
func NewEnvironment(t testing.TB) *Environment {
	t.Helper()
	databaseURL := CreateEmptyDatabase(t)
	db := OpenDatabase(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	environment := &Environment{T: t, DB: db, DatabaseURL: databaseURL, Clock: &fake.Clock{}}
	environment.Clock.Set(DefaultNow)
	return environment
}

// CreateEmptyDatabase returns the URL of a database with no schema, which is dropped when the test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	scratch, err := scratchdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, scratch.Drop(context.Background())) })
	return scratch.URL
}

// OpenDatabase opens a pool that is closed when the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL, PoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// SetTime stops the clock at an RFC 3339 instant.
func (e *Environment) SetTime(instant string) {
	e.T.Helper()
	e.Clock.Set(MustParseTime(instant))
}

// CountRows returns the number of rows in table.
func (e *Environment) CountRows(table string) int {
	e.T.Helper()
	var rowCount int64
	require.NoError(e.T, e.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// MustParseTime parses an RFC 3339 literal.
func MustParseTime(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}
