package seed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// account is a stored lease, with what the later steps need of the earlier ones.
type account struct {
	plan              leasePlan
	lease             model.Lease
	driver            audit.Actor
	categoryIDs       map[string]uuid.UUID
	readingsByDaysAgo map[int]model.OdometerReading
	// ledger holds the card purchases and the reimbursed claims, from which snapshots and statements are computed.
	ledger []ledgerEntry
}

type ledgerEntry struct {
	date        civildate.Date
	category    string
	description string
	amount      money.Amount
	isClaim     bool
}

func (l *loader) findAccount(ctx context.Context, plan leasePlan) (*account, error) {
	found := &account{
		plan: plan, driver: audit.Actor{ProviderID: l.provider.ID, Type: model.ActorDriver, Name: plan.driver.email},
		categoryIDs: map[string]uuid.UUID{}, readingsByDaysAgo: map[int]model.OdometerReading{},
	}
	db := l.DB.WithContext(ctx)
	if err := db.Take(&found.lease, "provider_id = ? AND lease_ref = ?", l.provider.ID, plan.leaseRef).Error; err != nil {
		return nil, err
	}
	var categories []model.BudgetCategory
	if err := db.Find(&categories, "lease_id = ?", found.lease.ID).Error; err != nil {
		return nil, err
	}
	for _, category := range categories {
		found.categoryIDs[category.Name] = category.ID
	}
	for _, category := range plan.budgets {
		for _, bought := range category.purchases {
			found.ledger = append(found.ledger, ledgerEntry{
				date: l.today.AddDays(-bought.daysAgo), category: category.name, description: bought.merchant, amount: money.MustParse(bought.amount),
			})
		}
	}
	return found, nil
}

// getScope and getViewer take today from the clock, which the loader has moved back.
func (l *loader) getScope(account *account) lease.Scope {
	return lease.Scope{Lease: account.lease, Provider: l.provider, Today: l.provider.DateOf(l.Clock.Now())}
}

func (l *loader) getViewer(account *account) lease.Viewer {
	return lease.Viewer{DriverID: account.lease.DriverID, Provider: l.provider, Today: l.provider.DateOf(l.Clock.Now())}
}

// listEntries returns the ledger from firstDate to lastDate, oldest first.
func (a *account) listEntries(firstDate, lastDate civildate.Date) []ledgerEntry {
	entries := slices.DeleteFunc(slices.Clone(a.ledger), func(entry ledgerEntry) bool { return entry.date.Before(firstDate) || entry.date.After(lastDate) })
	slices.SortStableFunc(entries, func(a, b ledgerEntry) int { return a.date.Compare(b.date) })
	return entries
}

// sumEntries adds up the entries of category, or all of them when category is empty.
func sumEntries(entries []ledgerEntry, category string) (total money.Amount) {
	for _, entry := range entries {
		if category == "" || entry.category == category {
			total = total.Add(entry.amount)
		}
	}
	return total
}
