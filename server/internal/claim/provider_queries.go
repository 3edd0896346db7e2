package claim

import (
	"context"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// ProviderRow is a claim as staff see it.
type ProviderRow struct {
	model.Claim
	lease.Identity
	CategoryName string
	Duplicates   []Duplicate `gorm:"-"`
}

// Review is a claim with its events, oldest first.
type Review struct {
	ProviderRow
	Events []model.ClaimEvent
}

// Filter narrows a list of claims. A field with its zero value selects all, and an empty non-nil slice selects none.
type Filter struct {
	State        model.ClaimState
	CategoryName string
	IDs          []uuid.UUID
	LeaseIDs     []uuid.UUID
	UpdatedSince *time.Time
}

var (
	oldestFirst = paging.Order[ProviderRow, time.Time]{
		Column: "c.created_at", IDColumn: "c.id",
		GetKey: func(row ProviderRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	}
	leastRecentlyUpdatedFirst = paging.Order[ProviderRow, time.Time]{
		Column: "c.updated_at", IDColumn: "c.id",
		GetKey: func(row ProviderRow) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
	}
)

// ListQueue returns a page of the provider's claims, oldest first.
func (s *Service) ListQueue(ctx context.Context, providerID uuid.UUID, filter Filter, page paging.Request) (paging.Page[ProviderRow], error) {
	return listForProvider(s.DB.WithContext(ctx), providerID, filter, page, oldestFirst)
}

// ListHistory is ListQueue with the newest claim first.
func (s *Service) ListHistory(ctx context.Context, providerID uuid.UUID, filter Filter, page paging.Request) (paging.Page[ProviderRow], error) {
	order := oldestFirst
	order.IsDescending = true
	return listForProvider(s.DB.WithContext(ctx), providerID, filter, page, order)
}

// ListUpdated returns a page of the provider's claims, least recently updated first.
func (s *Service) ListUpdated(ctx context.Context, providerID uuid.UUID, filter Filter, page paging.Request) (paging.Page[ProviderRow], error) {
	return listForProvider(s.DB.WithContext(ctx), providerID, filter, page, leastRecentlyUpdatedFirst)
}

// CountByState returns the number of the provider's claims in state, or maxCount if there are more.
func (s *Service) CountByState(ctx context.Context, providerID uuid.UUID, state model.ClaimState, maxCount int) (int, error) {
	return paging.CountUpTo(s.DB.WithContext(ctx).Table("claims").Where("provider_id = ? AND state = ?", providerID, state), maxCount)
}

// GetForReview returns the provider's claim claimID.
func (s *Service) GetForReview(ctx context.Context, providerID, claimID uuid.UUID) (Review, error) {
	db := s.DB.WithContext(ctx)
	row, err := loadProviderRow(db, providerID, claimID)
	if err != nil {
		return Review{}, err
	}
	events, err := loadEvents(db, claimID)
	return Review{ProviderRow: row, Events: events}, err
}

// OpenImageForProvider opens the photo of the provider's claim claimID. The caller closes it.
func (s *Service) OpenImageForProvider(ctx context.Context, providerID, claimID uuid.UUID) (*os.File, error) {
	row, err := findForProvider(s.DB.WithContext(ctx), providerID, claimID)
	if err != nil {
		return nil, err
	}
	return s.Media.Open(row.ImageKey)
}

func listForProvider(db *gorm.DB, providerID uuid.UUID, filter Filter, request paging.Request, order paging.Order[ProviderRow, time.Time]) (paging.Page[ProviderRow], error) {
	page, err := paging.Find(filter.apply(selectProviderRows(db, providerID)), request, order)
	if err != nil {
		return page, err
	}
	return page, attachDuplicates(db, page.Items)
}

func loadProviderRow(db *gorm.DB, providerID, claimID uuid.UUID) (ProviderRow, error) {
	row, err := findForProvider(db, providerID, claimID)
	if err != nil {
		return row, err
	}
	rows := []ProviderRow{row}
	err = attachDuplicates(db, rows)
	return rows[0], err
}

func findForProvider(db *gorm.DB, providerID, claimID uuid.UUID) (ProviderRow, error) {
	var row ProviderRow
	err := selectProviderRows(db, providerID).Take(&row, "c.id = ?", claimID).Error
	return row, database.WrapLookupError(err, "claim", claimID)
}

func selectProviderRows(db *gorm.DB, providerID uuid.UUID) *gorm.DB {
	return selectRows(db).Select("c.*, "+lease.IdentityColumns).
		Joins(lease.BuildIdentityJoin("c.lease_id")).Where("c.provider_id = ?", providerID)
}

func (f Filter) apply(query *gorm.DB) *gorm.DB {
	if f.State != "" {
		query = query.Where("c.state = ?", f.State)
	}
	if f.CategoryName != "" {
		query = query.Where("lower(c.category_name) = lower(?)", f.CategoryName)
	}
	if f.IDs != nil {
		query = query.Where("c.id = ANY(?)", database.Array(f.IDs))
	}
	if f.LeaseIDs != nil {
		query = query.Where("c.lease_id = ANY(?)", database.Array(f.LeaseIDs))
	}
	if f.UpdatedSince != nil {
		query = query.Where("c.updated_at >= ?", *f.UpdatedSince)
	}
	return query
}
