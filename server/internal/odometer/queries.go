package odometer

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// Overview is a page of a lease's readings, newest first, with the figures for all of them.
type Overview struct {
	paging.Page[Reading]
	Summary Summary
}

// ProviderRow is a reading, current or removed, with the reference of its lease.
type ProviderRow struct {
	model.OdometerReading
	LeaseRef string
}

var leastRecentlyUpdatedFirst = paging.Order[ProviderRow, time.Time]{
	Column: "r.updated_at", IDColumn: "r.id",
	GetKey: func(row ProviderRow) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
}

// List returns the overview of a lease. The summary needs every reading, so the page is cut from the same rows.
func (s *Service) List(ctx context.Context, scope lease.Scope, request paging.Request) (Overview, error) {
	history, err := LoadHistory(s.DB.WithContext(ctx), scope)
	if err != nil {
		return Overview{}, err
	}
	page, err := selectPage(history.Readings, request)
	return Overview{Page: page, Summary: CalculateSummary(scope.Lease, history.Readings, scope.Today)}, err
}

// ListUpdated returns a page of the provider's readings, least recently updated first. A nil updatedSince selects all.
func (s *Service) ListUpdated(ctx context.Context, providerID uuid.UUID, updatedSince *time.Time, page paging.Request) (paging.Page[ProviderRow], error) {
	query := s.DB.WithContext(ctx).Table("odometer_readings r").Select("r.*, l.lease_ref").
		Joins("JOIN leases l ON l.id = r.lease_id").Where("r.provider_id = ?", providerID)
	if updatedSince != nil {
		query = query.Where("r.updated_at >= ?", *updatedSince)
	}
	return paging.Find(query, page, leastRecentlyUpdatedFirst)
}

// selectPage uses the date of a page's last reading as the cursor, since a lease has one reading a day.
func selectPage(readings []Reading, request paging.Request) (paging.Page[Reading], error) {
	limit, err := request.GetLimit()
	if err != nil {
		return paging.Page[Reading]{}, err
	}
	items := slices.Clone(readings)
	slices.Reverse(items)
	if request.Cursor != "" {
		lastDate, err := civildate.Parse(request.Cursor)
		if err != nil {
			return paging.Page[Reading]{}, paging.ErrInvalidCursor
		}
		items = slices.DeleteFunc(items, func(reading Reading) bool { return !reading.Date.Before(lastDate) })
	}
	if len(items) <= limit {
		return paging.Page[Reading]{Items: items}, nil
	}
	return paging.Page[Reading]{Items: items[:limit], NextCursor: new(items[limit-1].Date.String())}, nil
}
