// Package migrations embeds the goose SQL files that define the schema.
package migrations

import "embed"

// Files holds the migrations.
//
//go:embed *.sql
var Files embed.FS
