package budget

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// List returns the figures of a lease's categories, the largest budget first.
func (s *Service) List(ctx context.Context, scope lease.Scope) ([]Figures, error) {
	return ListFigures(s.DB.WithContext(ctx), scope)
}

// ListFigures is List for a caller that holds db.
func ListFigures(db *gorm.DB, scope lease.Scope) ([]Figures, error) {
	categories, err := ListCategories(db, scope)
	if err != nil {
		return nil, err
	}
	return LoadFigures(db, scope.Provider, getFiguresDate(scope), categories)
}

// LoadCategoryFigures returns what ListFigures does for one category of the lease in scope.
func LoadCategoryFigures(db *gorm.DB, scope lease.Scope, category model.BudgetCategory) (Figures, error) {
	figures, err := LoadFigures(db, scope.Provider, getFiguresDate(scope), []model.BudgetCategory{category})
	if err != nil {
		return Figures{}, err
	}
	return figures[0], nil
}

// ListCategories returns a lease's categories, the largest budget first.
func ListCategories(db *gorm.DB, scope lease.Scope) ([]model.BudgetCategory, error) {
	var categories []model.BudgetCategory
	if err := db.Where("lease_id = ?", scope.Lease.ID).Order("annual_budget DESC, name").Find(&categories).Error; err != nil {
		return nil, fmt.Errorf("read categories of lease %s: %w", scope.Lease.ID, err)
	}
	return categories, nil
}

// getFiguresDate keeps a closed lease in its last lease year. It steps back a day because leases close on an anniversary.
func getFiguresDate(scope lease.Scope) civildate.Date {
	if scope.Lease.IsClosed(scope.Today) {
		return scope.Lease.ClosedOn.AddDays(-1)
	}
	return scope.Today
}

// FindCategory returns the driver's category categoryID and its lease.
func FindCategory(db *gorm.DB, viewer lease.Viewer, categoryID uuid.UUID) (model.BudgetCategory, lease.Scope, error) {
	var category model.BudgetCategory
	scope := lease.Scope{Provider: viewer.Provider, Today: viewer.Today}
	err := db.Take(&category, "id = ?", categoryID).Error
	if err == nil {
		err = db.Take(&scope.Lease, "id = ? AND driver_id = ?", category.LeaseID, viewer.DriverID).Error
	}
	if err != nil {
		return model.BudgetCategory{}, lease.Scope{}, database.WrapLookupError(err, "category", categoryID)
	}
	return category, scope, nil
}

// LoadFigures adds the current spend to categories of one provider, in one query.
// Spend is the snapshot plus the transactions posted after it or, while the lease year has no snapshot, the year's transactions.
func LoadFigures(db *gorm.DB, provider model.Provider, today civildate.Date, categories []model.BudgetCategory) ([]Figures, error) {
	figures := make([]Figures, len(categories))
	categoryIDs := make([]uuid.UUID, len(categories))
	// A zero time leaves that bound open.
	postedAfter, datedFrom := make([]time.Time, len(categories)), make([]time.Time, len(categories))
	for index, category := range categories {
		figures[index] = Figures{Category: category, Year: CalculateYear(category.YearStart, today)}
		categoryIDs[index] = category.ID
		if provider.DateOf(category.AsOf).Before(figures[index].Year.Start) {
			datedFrom[index] = figures[index].Year.Start.StartOfDay(time.UTC)
		} else {
			figures[index].Spent, postedAfter[index] = category.SpentYTD, category.AsOf
		}
	}

	var sums []struct{ Amount money.Amount }
	err := db.Raw(`
		SELECT (SELECT coalesce(sum(t.amount), 0) FROM transactions t
			WHERE t.category_id = bounds.category_id AND t.posted_at > bounds.posted_after AND t.date >= bounds.dated_from) AS amount
		FROM unnest(?::uuid[], ?::timestamptz[], ?::date[]) WITH ORDINALITY AS bounds (category_id, posted_after, dated_from, position)
		ORDER BY bounds.position`,
		database.Array(categoryIDs), database.Array(postedAfter), database.Array(datedFrom)).Scan(&sums).Error
	if err != nil {
		return nil, fmt.Errorf("sum transactions of %d categories: %w", len(categories), err)
	}
	for index, sum := range sums {
		figures[index].Spent = figures[index].Spent.Add(sum.Amount)
	}
	return figures, nil
}
