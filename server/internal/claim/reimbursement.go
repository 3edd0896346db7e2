package claim

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

// Payment says that the provider paid a claim on PaidOn.
type Payment struct {
	ClaimID uuid.UUID
	PaidOn  civildate.Date
}

// ReimburseAll reimburses the provider's approved claims among claimIDs and returns them, without their Duplicates.
// It skips the others. A nil paidOn means today.
func (s *Service) ReimburseAll(ctx context.Context, provider model.Provider, actor audit.Actor, claimIDs []uuid.UUID, paidOn *civildate.Date) (reimbursed []ProviderRow, err error) {
	err = database.RunWithDeadlockRetry(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		reimbursed, err = reimburseClaims(tx, provider, actor, s.Clock.Now(), claimIDs, paidOn)
		return err
	})
	return reimbursed, err
}

// MarkReimbursed changes the approved claims among payments to reimbursed, and skips the others.
// The caller writes their transactions in tx, after it has locked the claims or made this call.
func MarkReimbursed(tx *gorm.DB, actor audit.Actor, now time.Time, payments []Payment) error {
	claimIDsByDate := map[civildate.Date][]uuid.UUID{}
	for _, payment := range payments {
		claimIDsByDate[payment.PaidOn] = append(claimIDsByDate[payment.PaidOn], payment.ClaimID)
	}
	for _, paidOn := range slices.SortedFunc(maps.Keys(claimIDsByDate), civildate.Date.Compare) {
		for batch := range slices.Chunk(claimIDsByDate[paidOn], database.BatchSize) {
			if _, err := applyTransition(tx, actor, now, batch, transition{state: model.ClaimReimbursed, paidOn: &paidOn}); err != nil {
				return err
			}
		}
	}
	return nil
}

// reimburseClaims posts each claim's transaction at now, or at the start of an earlier paidOn.
func reimburseClaims(tx *gorm.DB, provider model.Provider, actor audit.Actor, now time.Time, claimIDs []uuid.UUID, paidOn *civildate.Date) ([]ProviderRow, error) {
	today, postedAt := provider.DateOf(now), now
	switch {
	case paidOn == nil:
		paidOn = &today
	case paidOn.After(today):
		return nil, apperror.InvalidField("paid_on", "paid_on_in_future", "paid_on %s is after today, %s", paidOn, today)
	case paidOn.Before(today):
		postedAt = paidOn.StartOfDay(provider.Location())
	}
	rows, err := applyTransition(tx, actor, now, claimIDs, transition{state: model.ClaimReimbursed, paidOn: paidOn})
	if err != nil || len(rows) == 0 {
		return nil, err
	}

	transactions := make([]model.Transaction, len(rows))
	leaseIDs, driverIDs := make([]uuid.UUID, len(rows)), make([]uuid.UUID, len(rows))
	for index, row := range rows {
		transactions[index] = model.Transaction{
			ID: model.NewID(), ProviderID: row.ProviderID, LeaseID: row.LeaseID, CategoryID: row.CategoryID, ClaimID: &row.ID,
			Date: *paidOn, Amount: row.Amount, Source: model.SourceClaim, PostedAt: postedAt,
		}
		leaseIDs[index], driverIDs[index] = row.LeaseID, row.DriverID
	}
	if err := tx.CreateInBatches(transactions, database.BatchSize).Error; err != nil {
		return nil, fmt.Errorf("post transactions of %d claims: %w", len(rows), err)
	}
	if err := budget.EvaluateAlerts(tx, provider, now, leaseIDs); err != nil {
		return nil, err
	}
	return rows, live.PublishToAll(tx, driverIDs, live.TopicBudgets)
}
