// Package budget computes spending against budgets and raises over-budget alerts.
package budget

import (
	"gorm.io/gorm"
)

// Service reads budget categories and their transactions.
type Service struct {
	DB *gorm.DB
}
