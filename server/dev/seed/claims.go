package seed

import (
	"cmp"
	"context"
	"time"

	"github.com/shopspring/decimal"

	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/receipt"
	"novalane/server/internal/receipt/receipttest"
)

// decisionsByState lists the decisions that bring a submitted claim to each state, one a day.
var decisionsByState = map[model.ClaimState][]model.ClaimState{
	model.ClaimApproved:   {model.ClaimApproved},
	model.ClaimRejected:   {model.ClaimRejected},
	model.ClaimReimbursed: {model.ClaimApproved, model.ClaimReimbursed},
}

// printedValuesReader returns what was printed on a rendered receipt. Tesseract would take a second for each.
type printedValuesReader struct{ printed receipt.Result }

func (r printedValuesReader) Read(context.Context, []byte) (receipt.Result, error) {
	return r.printed, nil
}

func (l *loader) addClaim(ctx context.Context, account *account, plan claimPlan) error {
	l.setClock(plan.daysAgo, driverTime)
	submit := l.submitReceipt
	if plan.startReadingDaysAgo > 0 {
		submit = l.submitHomeCharging
	}
	submitted, err := submit(ctx, account, plan)
	if err != nil {
		return err
	}
	if plan.state == model.ClaimWithdrawn {
		l.Clock.Advance(25 * time.Minute)
		_, err := l.Services.Claims.Withdraw(ctx, l.getViewer(account), account.driver, submitted.ID)
		return err
	}
	for index, state := range decisionsByState[plan.state] {
		l.setClock(plan.daysAgo-1-index, staffTime)
		if _, err := l.Services.Claims.Decide(ctx, l.provider, l.staff, submitted.ID, claim.Decision{State: state, Reason: plan.reason}); err != nil {
			return err
		}
	}
	if plan.state == model.ClaimReimbursed {
		account.ledger = append(account.ledger, ledgerEntry{
			date: l.provider.DateOf(l.Clock.Now()), category: plan.category, description: "Claim reimbursed", amount: submitted.Amount, isClaim: true,
		})
	}
	return nil
}

func (l *loader) submitReceipt(ctx context.Context, account *account, plan claimPlan) (claim.Detail, error) {
	date, total := l.today.AddDays(-plan.daysAgo), decimal.RequireFromString(cmp.Or(plan.printedAmount, plan.amount))
	conditions := receipttest.Conditions{Shadow: 0.12}
	photo, err := receipttest.NewDocument(plan.merchant, plan.item, total, date.StartOfDay(time.UTC)).Photograph(conditions)
	if err != nil {
		return claim.Detail{}, err
	}
	claims := *l.Services.Claims
	claims.Reader = printedValuesReader{receipt.Result{Amount: &total, Date: &date}}
	upload, err := claims.CreateUpload(ctx, l.getScope(account), photo, true)
	if err != nil {
		return claim.Detail{}, err
	}
	detail, _, err := claims.Create(ctx, l.getViewer(account), account.driver, claim.CreateInput{
		ID: model.NewID(), CategoryID: account.categoryIDs[plan.category], ImageKey: upload.ImageKey, Amount: money.MustParse(plan.amount), ReceiptDate: date,
	})
	return detail, err
}

func (l *loader) submitHomeCharging(ctx context.Context, account *account, plan claimPlan) (claim.Detail, error) {
	start, end := account.readingsByDaysAgo[plan.startReadingDaysAgo], account.readingsByDaysAgo[plan.daysAgo]
	photo, err := renderOdometer(end.ReadingKm)
	if err != nil {
		return claim.Detail{}, err
	}
	upload, err := l.Services.Claims.CreateUpload(ctx, l.getScope(account), photo, false)
	if err != nil {
		return claim.Detail{}, err
	}
	detail, _, err := l.Services.Claims.CreateHomeCharging(ctx, l.getViewer(account), account.driver, claim.HomeChargingInput{
		ID: model.NewID(), CategoryID: account.categoryIDs[plan.category], ImageKey: upload.ImageKey, StartReadingID: start.ID, EndReadingID: end.ID,
	})
	return detail, err
}
