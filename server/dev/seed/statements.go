package seed

import (
	"bytes"
	"context"
	"fmt"

	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
	"novalane/server/internal/provider"
	"novalane/server/internal/statement"
)

// monthlyStatement is one calendar month of an account.
type monthlyStatement struct {
	provider       provider.Settings
	account        *account
	firstDate      civildate.Date
	lastDate       civildate.Date
	entries        []ledgerEntry
	contributions  money.Amount
	closingBalance money.Amount
}

func (s monthlyStatement) calculateOpeningBalance() money.Amount {
	return s.closingBalance.Sub(s.contributions).Add(sumEntries(s.entries, ""))
}

// addStatements works back from today's balance, so that each month opens where the one before closed.
func (l *loader) addStatements(ctx context.Context, account *account) error {
	var annualTotal money.Amount
	for _, category := range account.plan.budgets {
		annualTotal = annualTotal.Add(money.MustParse(category.annual))
	}
	contributions := annualTotal.MulRatio(1, 12)
	monthStart := civildate.New(l.today.Year(), l.today.Month(), 1)
	balance := money.MustParse(account.plan.balance).Add(sumEntries(account.listEntries(monthStart, l.today), "")).
		Sub(contributions.MulRatio(l.today.DaysSince(monthStart), 30))

	for range account.plan.statementCount {
		month := monthlyStatement{
			provider: l.plan.settings, account: account, firstDate: monthStart.AddMonths(-1), lastDate: monthStart.AddDays(-1),
			contributions: contributions, closingBalance: balance,
		}
		month.entries = account.listEntries(month.firstDate, month.lastDate)
		var document bytes.Buffer
		if err := writeStatementPDF(&document, month); err != nil {
			return fmt.Errorf("render statement of %s: %w", month.firstDate, err)
		}
		l.setClock(l.today.DaysSince(monthStart), 0)
		input := statement.UploadInput{LeaseRef: account.plan.leaseRef, PeriodStart: month.firstDate, PeriodEnd: month.lastDate, Content: &document}
		if _, _, err := l.Services.Statements.Upload(ctx, audit.NewFeedActor(l.provider.ID), input); err != nil {
			return fmt.Errorf("upload statement of %s: %w", month.firstDate, err)
		}
		monthStart, balance = month.firstDate, month.calculateOpeningBalance()
	}
	return nil
}
