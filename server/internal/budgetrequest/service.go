// Package budgetrequest handles requests to change a budget.
package budgetrequest

import (
	"gorm.io/gorm"

	"novalane/server/internal/clock"
)

// Service creates and decides budget change requests.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
