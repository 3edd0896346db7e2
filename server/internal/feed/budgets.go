package feed

import (
	"cmp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

var parseCostType = newChoiceParser[model.CostType](costTypes)

type budgetImporter struct {
	*changeSet
	categoryKeys keyIndex
}

func newBudgetImporter(changes *changeSet) importer {
	return &budgetImporter{changeSet: changes, categoryKeys: keyIndex{}}
}

func (i *budgetImporter) importBatch(rows []*row) error {
	leases, leaseIDs, err := i.findLeases(rows)
	if err != nil {
		return err
	}
	storedCategories, err := lockCategories(i.tx, leaseIDs...)
	if err != nil {
		return err
	}
	var writes []model.BudgetCategory
	for index, row := range rows {
		lease, name := leases[index], readRequired(row, "category", cell.ParseReference)
		i.categoryKeys.requireUnique(row, "category", lease.LeaseRef+"\n"+strings.ToLower(name))
		stored, isStored := storedCategories[newCategoryKey(lease.ID, name)]
		if !isStored {
			stored = model.BudgetCategory{ID: model.NewID(), LeaseID: lease.ID, Name: name}
		}
		category := readBudgetSettings(row, stored)
		incoming := i.readSnapshot(row, "spent_ytd")
		if row.isRefused {
			continue
		}
		if isStored && incoming.asOf.Before(stored.AsOf) {
			i.result.UnchangedCount++
			continue
		}
		selected := i.selectSnapshot(snapshot{amount: stored.SpentYTD, asOf: stored.AsOf}, incoming)
		category.SpentYTD, category.AsOf = selected.amount, selected.asOf

		// Payroll lags behind an approved request, so a repeated annual_budget must not undo it.
		isBudgetRepeated := stored.ImportedAnnualBudget != nil && *stored.ImportedAnnualBudget == category.AnnualBudget
		category.ImportedAnnualBudget = new(category.AnnualBudget)
		if isBudgetRepeated {
			category.AnnualBudget = stored.AnnualBudget
		}

		changed := newBudgetTarget(row, lease, category)
		if !isStored {
			i.recordCreation(changed, func() Values { return formatBudget(category, i.location) })
		} else if !i.recordUpdate(changed, formatBudget(stored, i.location), formatBudget(category, i.location)) && isBudgetRepeated {
			continue
		}
		writes = append(writes, category)
	}
	return saveCategories(i.tx, writes...)
}

func (i *budgetImporter) finishFile() error { return nil }

// readBudgetSettings returns category with the row's values that are not part of the snapshot.
func readBudgetSettings(r *row, category model.BudgetCategory) model.BudgetCategory {
	category.AnnualBudget = readRequired(r, "annual_budget", parseNonNegativeAmount)
	category.YearStart = readRequired(r, "year_start", cell.ParseDate)
	category.CostType = readWithDefault(r, "cost_type", parseCostType, cmp.Or(category.CostType, model.CostRecurring), model.CostRecurring)
	return category
}

func newBudgetTarget(r *row, lease leaseIdentity, category model.BudgetCategory) target {
	return target{rowNumber: r.number, lease: lease, subject: lease.LeaseRef + " " + category.Name}
}

// lockCategories locks, because a budget request that is approved between the read and the write would be lost.
func lockCategories(tx *gorm.DB, leaseIDs ...uuid.UUID) (map[categoryKey]model.BudgetCategory, error) {
	return findByKey(tx.Clauses(lockForUpdate).Where("lease_id = ANY(?)", database.Array(leaseIDs)), getCategoryKey)
}

func saveCategories(tx *gorm.DB, categories ...model.BudgetCategory) error {
	return upsert(tx, categories, "id", "annual_budget", "imported_annual_budget", "spent_ytd", "as_of", "year_start", "cost_type")
}
