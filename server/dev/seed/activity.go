package seed

import (
	"context"
	"fmt"
	"time"

	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/odometer"
)

// Times of day. A driver acts in the evening, and staff on a later morning.
const (
	driverTime = 18*time.Hour + 20*time.Minute
	staffTime  = 10*time.Hour + 5*time.Minute
)

// loadActivity replays what the driver and the staff did, and leaves the notifications of it read.
func (l *loader) loadActivity(ctx context.Context, plan leasePlan) (*account, error) {
	account, err := l.findAccount(ctx, plan)
	if err != nil {
		return nil, err
	}
	for _, reading := range plan.readings {
		if err := l.addReading(ctx, account, reading); err != nil {
			return nil, fmt.Errorf("reading of %d km: %w", reading.readingKm, err)
		}
	}
	for _, claim := range plan.claims {
		if err := l.addClaim(ctx, account, claim); err != nil {
			return nil, fmt.Errorf("claim of %d days ago: %w", claim.daysAgo, err)
		}
	}
	for _, request := range plan.requests {
		if err := l.addRequest(ctx, account, request); err != nil {
			return nil, fmt.Errorf("request for %s: %w", request.category, err)
		}
	}
	if err := l.addStatements(ctx, account); err != nil {
		return nil, err
	}
	l.Clock.Set(l.now)
	return account, l.Services.Notifications.MarkRead(ctx, account.lease.DriverID, nil)
}

func (l *loader) addReading(ctx context.Context, account *account, plan readingPlan) error {
	l.setClock(plan.daysAgo, driverTime)
	input := odometer.Input{ID: model.NewID(), ReadingKm: plan.readingKm, Date: l.today.AddDays(-plan.daysAgo)}
	account.readingsByDaysAgo[plan.daysAgo] = model.OdometerReading{ID: input.ID, ReadingKm: input.ReadingKm}
	_, _, err := l.Services.Odometer.Create(ctx, l.getScope(account), account.driver, input)
	return err
}

func (l *loader) addRequest(ctx context.Context, account *account, plan requestPlan) error {
	l.setClock(plan.daysAgo, driverTime)
	input := budgetrequest.CreateInput{CategoryID: account.categoryIDs[plan.category], NewAnnual: money.MustParse(plan.newAnnual), Note: plan.note}
	request, err := l.Services.BudgetRequests.Create(ctx, l.getViewer(account), account.driver, input)
	if err != nil || plan.state == model.RequestPending {
		return err
	}
	l.setClock(plan.daysAgo-1, staffTime)
	_, err = l.Services.BudgetRequests.Decide(ctx, l.provider, l.staff, request.ID, budgetrequest.Decision{State: plan.state, Reason: plan.reason})
	return err
}
