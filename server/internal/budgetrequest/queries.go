package budgetrequest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/paging"
)

const rowColumns = "r.*, category.name AS category_name"

// Row is a request with the name of its category.
type Row struct {
	model.BudgetChangeRequest
	CategoryName string
}

// ProviderRow is a request as staff see it, with the current values that an approval would change.
type ProviderRow struct {
	model.BudgetChangeRequest
	lease.Identity
	CategoryName     string
	CurrentAnnual    money.Amount
	CurrentDeduction money.Amount
	PayFrequency     model.PayFrequency
}

// EstimatedDeduction returns the deduction after an approval. It starts from the current budget, not PreviousAnnual,
// because an import may already have brought the new budget and its deduction.
func (r ProviderRow) EstimatedDeduction() money.Amount {
	return applyDelta(r.CurrentDeduction, calculateDelta(r.CurrentAnnual, r.NewAnnual, r.PayFrequency))
}

var (
	newestFirst = paging.Order[Row, time.Time]{
		Column: "r.created_at", IDColumn: "r.id", IsDescending: true,
		GetKey: func(row Row) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	}
	oldestFirst = paging.Order[ProviderRow, time.Time]{
		Column: "r.created_at", IDColumn: "r.id",
		GetKey: func(row ProviderRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	}
	leastRecentlyUpdatedFirst = paging.Order[ProviderRow, time.Time]{
		Column: "r.updated_at", IDColumn: "r.id",
		GetKey: func(row ProviderRow) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
	}
)

// List returns a page of a lease's requests, newest first. A nil categoryID selects all categories.
func (s *Service) List(ctx context.Context, scope lease.Scope, categoryID *uuid.UUID, page paging.Request) (paging.Page[Row], error) {
	query := selectRows(s.DB.WithContext(ctx)).Where("r.lease_id = ?", scope.Lease.ID)
	if categoryID != nil {
		query = query.Where("r.category_id = ?", *categoryID)
	}
	return paging.Find(query, page, newestFirst)
}

// ListQueue returns a page of the provider's requests in state, oldest first. The empty state selects all.
func (s *Service) ListQueue(ctx context.Context, providerID uuid.UUID, state model.RequestState, page paging.Request) (paging.Page[ProviderRow], error) {
	return paging.Find(selectProviderRows(s.DB.WithContext(ctx), providerID, state), page, oldestFirst)
}

// ListHistory is ListQueue with the newest request first.
func (s *Service) ListHistory(ctx context.Context, providerID uuid.UUID, state model.RequestState, page paging.Request) (paging.Page[ProviderRow], error) {
	order := oldestFirst
	order.IsDescending = true
	return paging.Find(selectProviderRows(s.DB.WithContext(ctx), providerID, state), page, order)
}

// ListUpdated is ListQueue ordered by least recent update. A nil updatedSince selects all.
func (s *Service) ListUpdated(ctx context.Context, providerID uuid.UUID, state model.RequestState, updatedSince *time.Time, page paging.Request) (paging.Page[ProviderRow], error) {
	query := selectProviderRows(s.DB.WithContext(ctx), providerID, state)
	if updatedSince != nil {
		query = query.Where("r.updated_at >= ?", *updatedSince)
	}
	return paging.Find(query, page, leastRecentlyUpdatedFirst)
}

// GetForProvider returns the provider's request requestID.
func (s *Service) GetForProvider(ctx context.Context, providerID, requestID uuid.UUID) (ProviderRow, error) {
	return findForProvider(s.DB.WithContext(ctx), providerID, requestID)
}

// CountPending returns the number of the provider's pending requests, or maxCount if there are more.
func (s *Service) CountPending(ctx context.Context, providerID uuid.UUID, maxCount int) (int, error) {
	query := s.DB.WithContext(ctx).Table("budget_change_requests").Where("provider_id = ? AND state = ?", providerID, model.RequestPending)
	return paging.CountUpTo(query, maxCount)
}

func findForProvider(db *gorm.DB, providerID, requestID uuid.UUID) (ProviderRow, error) {
	var row ProviderRow
	err := selectProviderRows(db, providerID, "").Take(&row, "r.id = ?", requestID).Error
	return row, database.WrapLookupError(err, "budget request", requestID)
}

func selectRows(db *gorm.DB) *gorm.DB {
	return db.Table("budget_change_requests r").Select(rowColumns).Joins("JOIN budget_categories category ON category.id = r.category_id")
}

func selectProviderRows(db *gorm.DB, providerID uuid.UUID, state model.RequestState) *gorm.DB {
	query := selectRows(db).
		Select(rowColumns, lease.IdentityColumns, "category.annual_budget AS current_annual, l.next_deduction_amount AS current_deduction, l.pay_frequency").
		Joins(lease.BuildIdentityJoin("r.lease_id")).Where("r.provider_id = ?", providerID)
	if state != "" {
		query = query.Where("r.state = ?", state)
	}
	return query
}
