package budgetrequest

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/notification"
)

// Decision approves or declines a request. An approval with a nil NextDeductionAmount leaves the deduction alone.
type Decision struct {
	State               model.RequestState
	Reason              string
	NextDeductionAmount *money.Amount
	// ExpectedDeduction, if set, is the deduction that NextDeductionAmount was based on.
	// The approval is refused with the code stale_deduction when the lease has another.
	ExpectedDeduction *money.Amount
}

// Decide applies decision to the provider's pending request requestID. Concurrent decisions have one winner.
func (s *Service) Decide(ctx context.Context, provider model.Provider, actor audit.Actor, requestID uuid.UUID, decision Decision) (row ProviderRow, err error) {
	if err := decision.validate(); err != nil {
		return row, err
	}
	now := s.Clock.Now()
	err = database.RunWithDeadlockRetry(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		result := tx.Model(&model.BudgetChangeRequest{}).
			Where("id = ? AND provider_id = ? AND state = ?", requestID, provider.ID, model.RequestPending).
			Updates(map[string]any{
				"state": decision.State, "reason": gorm.Expr("nullif(?, '')", strings.TrimSpace(decision.Reason)), "decided_at": now, "updated_at": now,
			})
		if result.Error != nil {
			return fmt.Errorf("decide request %s: %w", requestID, result.Error)
		}
		if row, err = findForProvider(tx, provider.ID, requestID); err != nil {
			return err
		}
		if result.RowsAffected == 0 {
			return apperror.Conflict("request_state_conflict", "request %s is already %s", requestID, row.State)
		}
		if err := recordDecision(tx, actor, now, row, decision); err != nil || decision.State == model.RequestDeclined {
			return err
		}
		return applyApproval(tx, provider, now, &row, decision)
	})
	return row, err
}

func (d Decision) validate() error {
	if d.State != model.RequestApproved && d.State != model.RequestDeclined {
		return apperror.InvalidField("state", "invalid_request", "state %q is not approved or declined", d.State)
	}
	if d.NextDeductionAmount != nil && d.NextDeductionAmount.IsNegative() {
		return apperror.InvalidField("next_deduction_amount", "amount_out_of_range", "next_deduction_amount %s is negative", d.NextDeductionAmount)
	}
	return apperror.ValidateText("reason", d.Reason, apperror.MaxNoteLength)
}

// applyApproval leaves imported_annual_budget alone, so that an import which repeats the old budget does not undo the approval.
func applyApproval(tx *gorm.DB, provider model.Provider, now time.Time, row *ProviderRow, decision Decision) error {
	if decision.NextDeductionAmount != nil {
		if err := setDeduction(tx, now, row.LeaseID, decision); err != nil {
			return err
		}
		row.CurrentDeduction = *decision.NextDeductionAmount
	}
	if err := tx.Model(&model.BudgetCategory{}).Where("id = ?", row.CategoryID).Update("annual_budget", row.NewAnnual).Error; err != nil {
		return fmt.Errorf("set annual_budget of category %s: %w", row.CategoryID, err)
	}
	row.CurrentAnnual = row.NewAnnual
	if err := budget.EvaluateAlerts(tx, provider, now, []uuid.UUID{row.LeaseID}); err != nil {
		return err
	}
	return live.Publish(tx, row.DriverID, live.TopicBudgets, live.TopicLease, live.TopicBalance)
}

func setDeduction(tx *gorm.DB, now time.Time, leaseID uuid.UUID, decision Decision) error {
	query := tx.Model(&model.Lease{}).Where("id = ?", leaseID)
	if decision.ExpectedDeduction != nil {
		query = query.Where("next_deduction_amount = ?", *decision.ExpectedDeduction)
	}
	result := query.Updates(map[string]any{"next_deduction_amount": *decision.NextDeductionAmount, "updated_at": now})
	if result.Error != nil {
		return fmt.Errorf("set deduction of lease %s: %w", leaseID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Conflict("stale_deduction", "next_deduction_amount of lease %s is no longer %s", leaseID, decision.ExpectedDeduction)
	}
	return nil
}

// recordDecision needs the values that row had before the approval was applied.
func recordDecision(tx *gorm.DB, actor audit.Actor, now time.Time, row ProviderRow, decision Decision) error {
	changes := []model.AuditChange{{Field: "state", OldValue: string(model.RequestPending), NewValue: string(row.State)}}
	if row.Reason != nil {
		changes = append(changes, model.AuditChange{Field: "reason", NewValue: *row.Reason})
	}
	if row.State == model.RequestApproved {
		changes = append(changes, model.AuditChange{Field: "annual_budget", OldValue: row.CurrentAnnual.String(), NewValue: row.NewAnnual.String()})
		if amount := decision.NextDeductionAmount; amount != nil {
			changes = append(changes, model.AuditChange{Field: "next_deduction_amount", OldValue: row.CurrentDeduction.String(), NewValue: amount.String()})
		}
	}
	entry := audit.Entry{LeaseID: &row.LeaseID, Action: "budget_request." + string(row.State), Subject: row.LeaseRef + " " + row.CategoryName, Changes: changes}
	if err := audit.Record(tx, actor, now, entry); err != nil {
		return err
	}
	err := notification.Enqueue(tx, now, model.Notification{
		DriverID:         row.DriverID,
		LeaseID:          row.LeaseID,
		Kind:             model.KindBudget,
		DeduplicationKey: "budget-request:" + row.ID.String(),
		Title:            fmt.Sprintf("Budget change %s", row.State),
		Body:             fmt.Sprintf("Your provider %s the change to your %s budget.", row.State, row.CategoryName),
		TargetType:       model.TargetCategory,
		TargetID:         row.CategoryID,
	})
	if err != nil {
		return err
	}
	return live.Publish(tx, row.DriverID, live.TopicBudgetRequests)
}
