// Package seed loads a year of invented data for development and screenshots.
// Provider data goes in through the feed and everything else through the domain services, with dates relative to today.
package seed

import (
	"context"
	"fmt"
	"io"
	"text/tabwriter"
	"time"

	"gorm.io/gorm"

	"novalane/server/dev/fake"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/domain"
	"novalane/server/internal/model"
)

// openingDaysAgo is when each provider joined, which is before every event in the plans.
const openingDaysAgo = 440

// Dependencies holds the running application's parts. Clock must be the clock of Services.
type Dependencies struct {
	Services domain.Services
	DB       *gorm.DB
	Clock    *fake.Clock
}

// loader loads the plan of one provider.
type loader struct {
	Dependencies
	plan     providerPlan
	provider model.Provider
	staff    audit.Actor
	now      time.Time
	today    civildate.Date
}

// Load loads the sample data unless the database has it, and prints the test logins.
// It moves the clock back through the year and then resets it, so it must finish before the server and its jobs start.
func Load(ctx context.Context, dependencies Dependencies, output io.Writer) error {
	// An interrupted load would leave a database that looks seeded.
	ctx = context.WithoutCancel(ctx)
	plans := []providerPlan{newFullProvider(), newBasicProvider()}
	var adminCount int64
	if err := dependencies.DB.WithContext(ctx).Model(&model.StaffMember{}).Where("email = ?", plans[0].adminEmail).Count(&adminCount).Error; err != nil {
		return fmt.Errorf("look for sample data: %w", err)
	}
	feedKeys := make([]string, len(plans))
	if adminCount == 0 {
		now := dependencies.Clock.Now()
		defer dependencies.Clock.Reset()
		for index, plan := range plans {
			var err error
			if feedKeys[index], err = (&loader{Dependencies: dependencies, plan: plan, now: now}).loadProvider(ctx); err != nil {
				return fmt.Errorf("seed %s: %w", plan.settings.Name, err)
			}
		}
	}
	return printLogins(output, plans, feedKeys)
}

func (l *loader) loadProvider(ctx context.Context) (feedKey string, err error) {
	if feedKey, err = l.createProvider(ctx); err != nil {
		return "", err
	}
	if err := l.importOpeningData(ctx); err != nil {
		return "", err
	}
	accounts := make([]*account, len(l.plan.leases))
	for index, plan := range l.plan.leases {
		if accounts[index], err = l.loadActivity(ctx, plan); err != nil {
			return "", fmt.Errorf("lease %s: %w", plan.leaseRef, err)
		}
	}
	return feedKey, l.importCurrentData(ctx, accounts)
}

// setClock stops the clock at a time of day on a past date.
func (l *loader) setClock(daysAgo int, timeOfDay time.Duration) {
	l.Clock.Set(l.today.AddDays(-daysAgo).StartOfDay(l.provider.Location()).Add(timeOfDay))
}

func printLogins(output io.Writer, plans []providerPlan, feedKeys []string) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for index, plan := range plans {
		fmt.Fprintf(table, "%s\n", plan.settings.Name)
		for _, lease := range plan.leases {
			if lease.loginNote != "" {
				fmt.Fprintf(table, "  App\t%s\t%s\n", lease.driver.email, lease.loginNote)
			}
		}
		fmt.Fprintf(table, "  Console\t%s\tAdmin\n  Console\t%s\tStaff\n", plan.adminEmail, plan.staffEmail)
		if feedKeys[index] == "" {
			fmt.Fprint(table, "  Feed key\tRotate it in the console's Settings to see a new one\n")
		} else {
			fmt.Fprintf(table, "  Feed key\t%s\n", feedKeys[index])
		}
	}
	return table.Flush()
}
