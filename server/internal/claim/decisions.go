package claim

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// Decision is a state change by staff. Reason applies to a rejection, and PaidOn, today if nil, to a reimbursement.
type Decision struct {
	State  model.ClaimState
	Reason string
	PaidOn *civildate.Date
}

// Withdraw withdraws the driver's submitted claim claimID.
func (s *Service) Withdraw(ctx context.Context, viewer lease.Viewer, actor audit.Actor, claimID uuid.UUID) (detail Detail, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := findForDriver(tx, viewer.DriverID, claimID)
		if err != nil {
			return err
		}
		_, scope, err := budget.FindCategory(tx, viewer, row.CategoryID)
		if err != nil {
			return err
		}
		if err := scope.RequireOpen(); err != nil {
			return err
		}
		changed, err := applyTransition(tx, actor, s.Clock.Now(), []uuid.UUID{claimID}, transition{state: model.ClaimWithdrawn})
		if err != nil {
			return err
		}
		if detail, err = loadDetail(tx, viewer.DriverID, claimID); err == nil && len(changed) == 0 {
			return newStateConflict(detail.Claim, model.ClaimWithdrawn)
		}
		return err
	})
	return detail, err
}

// Decide approves, rejects or reimburses the provider's claim claimID, whether or not its lease is closed.
func (s *Service) Decide(ctx context.Context, provider model.Provider, actor audit.Actor, claimID uuid.UUID, decision Decision) (row ProviderRow, err error) {
	err = database.RunWithDeadlockRetry(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		changed, err := s.applyDecision(tx, provider, actor, []uuid.UUID{claimID}, decision)
		if err != nil {
			return err
		}
		if row, err = loadProviderRow(tx, provider.ID, claimID); err == nil && len(changed) == 0 {
			return newStateConflict(row.Claim, decision.State)
		}
		return err
	})
	return row, err
}

func (s *Service) applyDecision(tx *gorm.DB, provider model.Provider, actor audit.Actor, claimIDs []uuid.UUID, decision Decision) ([]ProviderRow, error) {
	now := s.Clock.Now()
	switch decision.State {
	case model.ClaimApproved:
		return applyTransition(tx, actor, now, claimIDs, transition{state: model.ClaimApproved})
	case model.ClaimRejected:
		reason := strings.TrimSpace(decision.Reason)
		if reason == "" {
			return nil, apperror.InvalidField("reason", "reason_required", "reason is required to reject a claim")
		}
		if err := apperror.ValidateText("reason", reason, apperror.MaxNoteLength); err != nil {
			return nil, err
		}
		return applyTransition(tx, actor, now, claimIDs, transition{state: model.ClaimRejected, reason: &reason})
	case model.ClaimReimbursed:
		return reimburseClaims(tx, provider, actor, now, claimIDs, decision.PaidOn)
	default:
		return nil, apperror.InvalidField("state", "invalid_request", "state %q is not approved, rejected or reimbursed", decision.State)
	}
}
