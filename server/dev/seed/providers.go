package seed

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"novalane/server/internal/audit"
	"novalane/server/internal/model"
	"novalane/server/internal/provider"
)

// The phone numbers are in the range that Australia reserves for fiction.

func newFullProvider() providerPlan {
	return providerPlan{
		settings: provider.Settings{
			Name: "Example Leasing", Features: model.AllFeatures, TimeZone: "Australia/Sydney",
			ContactEmail: "drivers@leasing.example.com", ContactPhone: "1300 975 707", ContactURL: "https://leasing.example.com",
		},
		adminEmail: "admin@example.com",
		staffEmail: "staff@example.com",
		rates:      []ratePlan{{openingDaysAgo, "4.20"}, {120, "5.47"}},
		leases:     append([]leasePlan{newPetrolLease(), newElectricLease(), newClosedLease(), newFirstWeekLease(), newLongestLease()}, newQueueLeases()...),
	}
}

func newBasicProvider() providerPlan {
	return providerPlan{
		settings: provider.Settings{
			Name: "Westline Salary Packaging", Features: model.Features{}, TimeZone: "Australia/Perth", ContactPhone: "1300 975 708",
		},
		adminEmail: "admin@westline.example.com",
		staffEmail: "staff@westline.example.com",
		leases:     []leasePlan{newBasicLease()},
	}
}

func (l *loader) createProvider(ctx context.Context) (feedKey string, err error) {
	settings, providers := l.plan.settings, l.Services.Providers
	l.Clock.Set(l.now.Add(-(openingDaysAgo + 1) * 24 * time.Hour))
	l.provider, feedKey, err = providers.Create(ctx, provider.CreateInput{
		Name: settings.Name, StaffEmail: l.plan.adminEmail, Features: settings.Features, TimeZone: settings.TimeZone,
	})
	if err != nil {
		return "", err
	}
	l.today = l.provider.DateOf(l.now)
	l.staff = audit.Actor{ProviderID: l.provider.ID, Type: model.ActorStaff, Name: l.plan.staffEmail}
	admin := audit.Actor{ProviderID: l.provider.ID, Type: model.ActorStaff, Name: l.plan.adminEmail}
	if err := providers.UpdateSettings(ctx, admin, settings, provider.GetSettings(l.provider).Version()); err != nil {
		return "", err
	}
	if _, err := providers.AddStaff(ctx, admin, l.plan.staffEmail, model.RoleStaff); err != nil {
		return "", err
	}
	for _, rate := range l.plan.rates {
		l.setClock(rate.daysAgo, 9*time.Hour)
		if err := l.Services.Claims.SaveRate(ctx, admin, l.today.AddDays(-rate.daysAgo), decimal.RequireFromString(rate.centsPerKm)); err != nil {
			return "", err
		}
	}
	return feedKey, nil
}
