// Package model holds the GORM structs. The schema itself is defined by the migrations.
//
// Timestamps come from the injected clock, and no field has a default tag: GORM would replace false and 0 with it.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered primary key, which keeps index inserts sequential.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }
