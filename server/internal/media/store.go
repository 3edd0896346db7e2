// Package media stores files in the media directory.
package media

import (
	"fmt"
	"os"
)

// Store is a directory of files under server-made keys.
type Store struct {
	directory string
}

// NewStore returns a store in directory, which it creates if necessary.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return &Store{directory: directory}, nil
}
