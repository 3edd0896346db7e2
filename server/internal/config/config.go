// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretBytes = 32

// Database holds the settings that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Server holds the settings of `novalane serve`.
type Server struct {
	Database       Database
	HTTPAddr       string   `env:"HTTP_ADDR,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	SessionSecret  string   `env:"SESSION_SECRET,notEmpty"`
	MediaDir       string   `env:"MEDIA_DIR,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) { return env.ParseAs[Database]() }

// LoadServer reads and validates the settings of `novalane serve`.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.SessionSecret) < minSessionSecretBytes {
		return Server{}, fmt.Errorf("SESSION_SECRET has %d bytes; the minimum is %d", len(settings.SessionSecret), minSessionSecretBytes)
	}
	if publicURL, err := url.Parse(settings.PublicURL); err != nil || publicURL.Host == "" {
		return Server{}, fmt.Errorf("PUBLIC_URL %q is not an absolute URL", settings.PublicURL)
	}
	return settings, nil
}
