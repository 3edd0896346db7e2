package console

import (
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/model"
	"novalane/server/internal/provider"
)

const settingsPath = basePath + "/settings"

var featureOptions = []option{
	{model.FeatureClaims, "Claims", "Photograph a receipt and claim it back"},
	{model.FeatureBudgetChange, "Budget changes", "Ask you to change a category's budget"},
	{model.FeatureStatements, "Statements", "View and download their statements"},
	{model.FeatureKilometres, "Kilometres", "Log odometer readings"},
}

var australianTimeZones = []string{
	"Australia/Sydney", "Australia/Melbourne", "Australia/Brisbane", "Australia/Adelaide",
	"Australia/Perth", "Australia/Hobart", "Australia/Darwin",
}

func showSettings(r *request) error {
	if len(r.form.Values) == 0 {
		settings := provider.GetSettings(r.provider)
		r.form.setDefaults(map[string]string{
			"version": settings.Version(), "name": settings.Name, "time_zone": settings.TimeZone,
			"contact_email": settings.ContactEmail, "contact_phone": settings.ContactPhone, "contact_url": settings.ContactURL,
		})
		r.form.Values["features"] = settings.Features
	}
	return r.renderPage("settings", gin.H{"Features": featureOptions, "TimeZones": listTimeZoneOptions(r.provider.TimeZone)})
}

// listTimeZoneOptions includes currentZone, because the operator can create a provider in any zone.
func listTimeZoneOptions(currentZone string) (options []option) {
	if !slices.Contains(australianTimeZones, currentZone) {
		options = append(options, option{Value: currentZone, Label: currentZone})
	}
	for _, zone := range australianTimeZones {
		options = append(options, option{Value: zone, Label: strings.TrimPrefix(zone, "Australia/")})
	}
	return options
}

func updateSettings(r *request) error {
	settings := provider.Settings{
		Name: r.form.Get("name"), Features: r.form.Values["features"], TimeZone: r.form.Get("time_zone"),
		ContactEmail: r.form.Get("contact_email"), ContactPhone: r.form.Get("contact_phone"), ContactURL: r.form.Get("contact_url"),
	}
	if err := r.Providers.UpdateSettings(r.ctx, r.staff.Actor(), settings, r.form.Get("version")); err != nil {
		return r.showRefusal(err, showSettings)
	}
	return r.redirectWithNotice(settingsPath, "Settings saved.")
}
