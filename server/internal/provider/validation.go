package provider

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
	"novalane/server/internal/clock"
	"novalane/server/internal/model"
)

const (
	maxNameLength = 100
	maxURLLength  = 500
)

var phonePattern = regexp.MustCompile(`^\+?[ ()-]*(\d[ ()-]{0,3}){6,15}$`)

// normalizeFields returns the settings as they are stored, or the error of the first invalid field.
func (s Settings) normalizeFields() (normalized Settings, err error) {
	normalized = Settings{
		Name: strings.TrimSpace(s.Name), TimeZone: strings.TrimSpace(s.TimeZone),
		ContactPhone: strings.TrimSpace(s.ContactPhone),
	}
	if err := validateName(normalized.Name); err != nil {
		return Settings{}, err
	}
	if _, err := clock.LoadLocation(normalized.TimeZone); err != nil {
		return Settings{}, apperror.InvalidField("time_zone", "invalid_time_zone", "time_zone %v", err)
	}
	if normalized.Features, err = normalizeFeatures(s.Features); err != nil {
		return Settings{}, err
	}
	if normalized.ContactPhone != "" && !phonePattern.MatchString(normalized.ContactPhone) {
		return Settings{}, apperror.InvalidField("contact_phone", "invalid_phone", "contact_phone must have 6 to 15 digits")
	}
	if normalized.ContactEmail, err = normalizeContactEmail(s.ContactEmail); err != nil {
		return Settings{}, err
	}
	if normalized.ContactURL, err = normalizeContactURL(s.ContactURL); err != nil {
		return Settings{}, err
	}
	return normalized, nil
}

func validateName(name string) error {
	if name == "" || strings.ContainsFunc(name, unicode.IsControl) {
		return apperror.InvalidField("name", "invalid_name", "name must be one line of text and not empty")
	}
	return apperror.ValidateText("name", name, maxNameLength)
}

// normalizeFeatures returns features once each, in the order of model.AllFeatures.
func normalizeFeatures(features model.Features) (model.Features, error) {
	for _, feature := range features {
		if !model.AllFeatures.Has(feature) {
			return nil, apperror.InvalidField("features", "invalid_feature",
				"feature %q is not one of %s", feature, strings.Join(model.AllFeatures, ", "))
		}
	}
	return slices.DeleteFunc(slices.Clone(model.AllFeatures), func(feature string) bool { return !features.Has(feature) }), nil
}

func normalizeContactEmail(text string) (string, error) {
	if strings.TrimSpace(text) == "" {
		return "", nil
	}
	email, err := auth.NormalizeEmail(text)
	if err != nil {
		return "", apperror.InvalidField("contact_email", "invalid_email", "contact_email %q is not an email address", text)
	}
	return email, nil
}

// normalizeContactURL accepts web addresses only, because the app opens the value as a link. The default scheme is https.
func normalizeContactURL(text string) (string, error) {
	address := strings.TrimSpace(text)
	if address == "" {
		return "", nil
	}
	if !strings.Contains(address, ":") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || !strings.Contains(parsed.Hostname(), ".") {
		return "", apperror.InvalidField("contact_url", "invalid_url", "contact_url %q is not an http or https URL", text)
	}
	return address, apperror.ValidateText("contact_url", address, maxURLLength)
}
