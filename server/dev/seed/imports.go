package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

const startOdometerKm = 12

type feedRow = map[string]any

// importOpeningData imports the leases, and the budgets with no spend, so that the drivers' activity has something to refer to.
func (l *loader) importOpeningData(ctx context.Context) error {
	l.setClock(openingDaysAgo, 10*time.Hour)
	var leases, budgets []feedRow
	for _, plan := range l.plan.leases {
		leases = append(leases, l.buildLeaseRow(plan))
		for _, category := range plan.budgets {
			budgets = append(budgets, l.buildBudgetRow(plan, category, money.Amount{}, l.today.AddDays(-openingDaysAgo)))
		}
	}
	if err := l.importRows(ctx, model.ImportLeases, leases); err != nil {
		return err
	}
	return l.importRows(ctx, model.ImportBudgets, budgets)
}

// importCurrentData is last night's feed: the snapshots as of yesterday, and the card transactions.
func (l *loader) importCurrentData(ctx context.Context, accounts []*account) error {
	l.Clock.Set(l.now)
	yesterday := l.today.AddDays(-1)
	rowsByKind := map[model.ImportKind][]feedRow{}
	for _, account := range accounts {
		plan := account.plan
		rowsByKind[model.ImportLeases] = append(rowsByKind[model.ImportLeases], l.buildLeaseRow(plan))
		rowsByKind[model.ImportBalances] = append(rowsByKind[model.ImportBalances], feedRow{"lease_ref": plan.leaseRef, "available": plan.balance, "as_of": yesterday})
		yearStart := budget.CalculateYear(plan.getStartDate(l.today), l.today).Start
		for _, category := range plan.budgets {
			spent := sumEntries(account.listEntries(yearStart, yesterday), category.name)
			rowsByKind[model.ImportBudgets] = append(rowsByKind[model.ImportBudgets], l.buildBudgetRow(plan, category, spent, yesterday))
		}
		rowsByKind[model.ImportTransactions] = append(rowsByKind[model.ImportTransactions], buildTransactionRows(account)...)
	}
	for _, kind := range feed.Kinds {
		if err := l.importRows(ctx, kind, rowsByKind[kind]); err != nil {
			return err
		}
	}
	return nil
}

func (l *loader) buildLeaseRow(plan leasePlan) feedRow {
	startDate := plan.getStartDate(l.today)
	row := feedRow{
		"lease_ref": plan.leaseRef, "driver_ref": plan.driver.driverRef, "email": plan.driver.email, "driver_name": plan.driver.name,
		"vehicle": plan.vehicle, "rego": plan.rego, "start_date": startDate, "term_months": plan.termMonths,
		"residual_amount": plan.residual, "residual_includes_gst": true, "annual_km_allowance": plan.annualKm,
		"next_deduction_amount": plan.deduction, "next_deduction_date": l.today.AddDays(4), "pay_frequency": plan.payFrequency,
		"start_odometer_km": startOdometerKm, "is_electric": plan.isElectric,
	}
	if plan.isClosed {
		row["closed_on"], row["next_deduction_date"] = startDate.AddMonths(plan.termMonths), startDate.AddMonths(plan.termMonths-1)
	} else {
		row["registration_due"], row["next_service_due"] = l.today.AddDays(plan.registrationDueDays), l.today.AddDays(plan.serviceDueDays)
	}
	return row
}

func (l *loader) buildBudgetRow(plan leasePlan, category budgetPlan, spent money.Amount, asOf civildate.Date) feedRow {
	return feedRow{
		"lease_ref": plan.leaseRef, "category": category.name, "annual_budget": category.annual, "spent_ytd": spent,
		"year_start": plan.getStartDate(l.today), "as_of": asOf, "cost_type": category.costType,
	}
}

// buildTransactionRows leaves out the claims, whose reimbursements have posted their own transactions.
func buildTransactionRows(account *account) (rows []feedRow) {
	for index, entry := range account.ledger {
		if !entry.isClaim {
			rows = append(rows, feedRow{
				"transaction_ref": fmt.Sprintf("%s-%04d", account.plan.leaseRef, index+1), "lease_ref": account.plan.leaseRef,
				"category": entry.category, "date": entry.date, "amount": entry.amount, "description": entry.description,
			})
		}
	}
	return rows
}

func (l *loader) importRows(ctx context.Context, kind model.ImportKind, rows []feedRow) error {
	body, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	request := feed.Request{Provider: l.provider, Actor: audit.NewFeedActor(l.provider.ID), Kind: kind}
	_, err = l.Services.Feed.Import(ctx, request, bytes.NewReader(body))
	if invalidRows, isInvalidRows := errors.AsType[*feed.InvalidRowsError](err); isInvalidRows {
		return fmt.Errorf("import %s: %+v", kind, invalidRows.RowErrors)
	}
	return err
}
