// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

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
	SMTP           SMTP
	Identity       Identity
	APNs           APNs
	// FCMCredentialsFile is the path of a service account's JSON key. Without it Android phones get no push.
	FCMCredentialsFile string `env:"FCM_CREDENTIALS_FILE"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// Identity holds the app's registrations with the identity providers. Each is optional.
type Identity struct {
	AppleBundleID         string `env:"APPLE_BUNDLE_ID"`
	AppleServicesID       string `env:"APPLE_SERVICES_ID"`
	GoogleIOSClientID     string `env:"GOOGLE_IOS_CLIENT_ID"`
	GoogleWebClientID     string `env:"GOOGLE_WEB_CLIENT_ID"`
	GoogleWebClientSecret string `env:"GOOGLE_WEB_CLIENT_SECRET"`
	MicrosoftClientID     string `env:"MICROSOFT_CLIENT_ID"`
}

// APNs holds the settings of Apple's push service. Without KeyFile iPhones get no push.
type APNs struct {
	KeyFile   string `env:"APNS_KEY_FILE"`
	KeyID     string `env:"APNS_KEY_ID"`
	TeamID    string `env:"APNS_TEAM_ID"`
	Topic     string `env:"APNS_TOPIC" envDefault:"au.novalane.app"`
	IsSandbox bool   `env:"APNS_SANDBOX"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) { return env.ParseAs[Database]() }

// LoadServer reads and validates the settings of `novalane serve`.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, settings.validate()
}

func (s Server) validate() error {
	if len(s.SessionSecret) < minSessionSecretBytes {
		return fmt.Errorf("SESSION_SECRET has %d bytes; the minimum is %d", len(s.SessionSecret), minSessionSecretBytes)
	}
	publicURL, err := url.Parse(s.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL %q is not an absolute HTTP or HTTPS URL", s.PublicURL)
	}
	return errors.Join(
		requireAllOrNone("SMTP_USERNAME and SMTP_PASSWORD", s.SMTP.Username, s.SMTP.Password),
		requireAllOrNone("GOOGLE_WEB_CLIENT_ID and GOOGLE_WEB_CLIENT_SECRET", s.Identity.GoogleWebClientID, s.Identity.GoogleWebClientSecret),
		requireAllOrNone("APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID", s.APNs.KeyFile, s.APNs.KeyID, s.APNs.TeamID),
	)
}

func requireAllOrNone(variableNames string, values ...string) error {
	for _, value := range values {
		if (value == "") != (values[0] == "") {
			return fmt.Errorf("%s must be set together", variableNames)
		}
	}
	return nil
}
