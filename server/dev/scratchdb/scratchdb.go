// Package scratchdb creates the databases of the dev server, the tests and the benchmarks.
// It connects to DATABASE_URL only to create and drop databases whose names start with "novalane_".
package scratchdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultServerURL      = "postgres:///postgres"
	duplicateDatabaseCode = "42P04"
)

// Database is a database on the PostgreSQL server at DATABASE_URL.
type Database struct {
	URL  string
	name string
}

// Ensure creates the database novalane_<suffix> unless it exists.
func Ensure(ctx context.Context, suffix string) (Database, error) {
	name := "novalane_" + suffix
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return Database{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/" + name
	err = executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == duplicateDatabaseCode {
		err = nil
	}
	if err != nil {
		return Database{}, fmt.Errorf("create database %s (start PostgreSQL, and set DATABASE_URL to a role with CREATEDB): %w", name, err)
	}
	return Database{URL: databaseURL.String(), name: name}, nil
}

// CreateTemporary creates a database with a random name. The caller drops it.
func CreateTemporary(ctx context.Context) (Database, error) {
	return Ensure(ctx, "temporary_"+strings.ToLower(rand.Text()))
}

// Drop closes the database's connections and drops it.
// WITH (FORCE) would fail for a role that is not a superuser whenever autovacuum is connected.
func (d Database) Drop(ctx context.Context) error {
	err := executeStatement(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'", d.name)
	if err != nil {
		return err
	}
	return executeStatement(ctx, "DROP DATABASE "+pgx.Identifier{d.name}.Sanitize())
}

func getServerURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL) }

func executeStatement(ctx context.Context, statement string, arguments ...any) error {
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement, arguments...)
	return errors.Join(err, connection.Close(ctx))
}
