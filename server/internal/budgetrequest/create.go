package budgetrequest

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

const pendingIndexName = "budget_change_requests_pending_key"

// CreateInput is a driver's request for a new annual budget.
type CreateInput struct {
	CategoryID uuid.UUID
	NewAnnual  money.Amount
	Note       string
}

// Create stores a pending request. A unique index allows one for each category.
func (s *Service) Create(ctx context.Context, viewer lease.Viewer, actor audit.Actor, input CreateInput) (row Row, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		category, scope, err := budget.FindCategory(tx, viewer, input.CategoryID)
		if err != nil {
			return err
		}
		request, err := s.buildRequest(scope, category, input)
		if err != nil {
			return err
		}
		if err := tx.Create(&request).Error; database.IsUniqueViolation(err, pendingIndexName) {
			return apperror.Conflict("request_pending", "category %s already has a pending request", category.ID)
		} else if err != nil {
			return fmt.Errorf("create request for category %s: %w", category.ID, err)
		}
		row = Row{BudgetChangeRequest: request, CategoryName: category.Name}
		err = audit.Record(tx, actor, request.CreatedAt, audit.Entry{
			LeaseID: &request.LeaseID,
			Action:  "budget_request.created",
			Subject: scope.Lease.LeaseRef + " " + category.Name,
			Changes: []model.AuditChange{{Field: "new_annual", NewValue: request.NewAnnual.String()}},
		})
		if err != nil {
			return err
		}
		return live.Publish(tx, viewer.DriverID, live.TopicBudgetRequests)
	})
	return row, err
}

func (s *Service) buildRequest(scope lease.Scope, category model.BudgetCategory, input CreateInput) (model.BudgetChangeRequest, error) {
	var request model.BudgetChangeRequest
	if err := scope.RequireOpen(); err != nil {
		return request, err
	}
	estimate, err := calculateEstimate(scope.Lease, category, input.NewAnnual)
	if err != nil {
		return request, err
	}
	if input.NewAnnual == category.AnnualBudget {
		return request, apperror.InvalidField("new_annual", "budget_unchanged", "new_annual %s equals the current annual_budget", input.NewAnnual)
	}
	now := s.Clock.Now()
	return model.BudgetChangeRequest{
		ID: model.NewID(), ProviderID: scope.Provider.ID, LeaseID: scope.Lease.ID, CategoryID: category.ID,
		PreviousAnnual: category.AnnualBudget, NewAnnual: input.NewAnnual, EstDeductionDelta: estimate.DeductionDelta,
		Note: strings.TrimSpace(input.Note), State: model.RequestPending, CreatedAt: now, UpdatedAt: now,
	}, nil
}
