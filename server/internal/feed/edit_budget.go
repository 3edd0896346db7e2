package feed

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// GetBudgetForm returns a category of the provider's lease leaseID. Its spent_ytd is the spend that the driver sees.
func (s *Service) GetBudgetForm(ctx context.Context, provider model.Provider, leaseID, categoryID uuid.UUID) (Form, error) {
	db := s.DB.WithContext(ctx)
	owner, err := findLease(db, provider.ID, leaseID)
	if err != nil {
		return Form{}, err
	}
	category, err := findCategory(db, leaseID, categoryID)
	if err != nil {
		return Form{}, err
	}
	return s.loadBudgetForm(db, provider, owner, category)
}

// CreateBudget adds a category to the provider's lease leaseID, with its spend as of now.
func (s *Service) CreateBudget(ctx context.Context, provider model.Provider, actor audit.Actor, leaseID uuid.UUID, values Values) error {
	return s.runEdit(ctx, provider, actor, model.ImportBudgets, values, func(changes *changeSet, r *row) error {
		owner, err := findLease(changes.tx, provider.ID, leaseID)
		if err != nil {
			return err
		}
		storedCategories, err := lockCategories(changes.tx, leaseID)
		if err != nil {
			return err
		}
		category := readBudgetSettings(r, model.BudgetCategory{ID: model.NewID(), LeaseID: leaseID, AsOf: changes.now})
		category.Name, category.SpentYTD = readRequired(r, "category", cell.ParseReference), readRequired(r, "spent_ytd", cell.ParseAmount)
		if stored, isStored := storedCategories[getCategoryKey(category)]; isStored {
			r.refuse("category", "this lease already has a budget named %q", stored.Name)
		}
		if r.isRefused {
			return nil
		}
		changes.recordCreation(newBudgetTarget(r, getLeaseIdentity(owner), category), func() Values { return formatBudget(category, changes.location) })
		return saveCategories(changes.tx, category)
	})
}

// UpdateBudget saves a category's form, but not its name. Only a changed spent_ytd makes a snapshot, as of now.
func (s *Service) UpdateBudget(ctx context.Context, provider model.Provider, actor audit.Actor, leaseID, categoryID uuid.UUID, form Form) error {
	return s.runEdit(ctx, provider, actor, model.ImportBudgets, form.Values, func(changes *changeSet, r *row) error {
		owner, err := findLease(changes.tx, provider.ID, leaseID)
		if err != nil {
			return err
		}
		stored, err := findCategory(changes.tx.Clauses(lockForUpdate), leaseID, categoryID)
		if err != nil {
			return err
		}
		current, err := s.loadBudgetForm(changes.tx, provider, owner, stored)
		if err != nil {
			return err
		}
		if err := form.requireCurrent(current); err != nil {
			return err
		}
		category, spent := readBudgetSettings(r, stored), readRequired(r, "spent_ytd", cell.ParseAmount)
		if r.isRefused {
			return nil
		}
		if spent.String() != current.Values["spent_ytd"] {
			category.SpentYTD, category.AsOf = spent, changes.now
		}
		newValues := formatBudget(category, changes.location)
		newValues["spent_ytd"] = spent.String()
		changes.recordUpdate(newBudgetTarget(r, getLeaseIdentity(owner), category), current.Values, newValues)
		return saveCategories(changes.tx, category)
	})
}

func findCategory(db *gorm.DB, leaseID, categoryID uuid.UUID) (category model.BudgetCategory, err error) {
	err = db.Take(&category, "id = ? AND lease_id = ?", categoryID, leaseID).Error
	return category, database.WrapLookupError(err, "category", categoryID)
}

func (s *Service) loadBudgetForm(db *gorm.DB, provider model.Provider, owner model.Lease, category model.BudgetCategory) (Form, error) {
	scope := lease.Scope{Lease: owner, Provider: provider, Today: provider.DateOf(s.Clock.Now())}
	figures, err := budget.LoadCategoryFigures(db, scope, category)
	if err != nil {
		return Form{}, err
	}
	category.SpentYTD = figures.Spent
	return newForm(formatBudget(category, provider.Location())), nil
}
