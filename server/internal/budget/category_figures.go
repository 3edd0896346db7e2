package budget

import (
	"gorm.io/gorm"

	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// LoadCategoryFigures returns what ListFigures does for one category of the lease in scope.
func LoadCategoryFigures(db *gorm.DB, scope lease.Scope, category model.BudgetCategory) (Figures, error) {
	figures, err := LoadFigures(db, scope.Provider, getFiguresDate(scope), []model.BudgetCategory{category})
	if err != nil {
		return Figures{}, err
	}
	return figures[0], nil
}
