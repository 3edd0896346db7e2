// Package balance computes the available balance and its forecast.
package balance

import (
	"gorm.io/gorm"
)

// Service reads balances.
type Service struct {
	DB *gorm.DB
}
