// Package domain gathers the services that the API, the console and the jobs share.
package domain

import (
	"novalane/server/internal/auth"
	"novalane/server/internal/balance"
	"novalane/server/internal/budget"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/claim"
	"novalane/server/internal/feed"
	"novalane/server/internal/lease"
	"novalane/server/internal/notification"
	"novalane/server/internal/odometer"
	"novalane/server/internal/provider"
	"novalane/server/internal/statement"
)

// Services holds one service per domain.
type Services struct {
	Auth           *auth.Service
	Balances       *balance.Service
	BudgetRequests *budgetrequest.Service
	Budgets        *budget.Service
	Claims         *claim.Service
	Feed           *feed.Service
	Leases         *lease.Service
	Notifications  *notification.Service
	Odometer       *odometer.Service
	Providers      *provider.Service
	Statements     *statement.Service
}
