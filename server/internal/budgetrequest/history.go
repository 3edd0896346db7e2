package budgetrequest

import (
	"context"

	"github.com/google/uuid"

	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// ListHistory is ListQueue with the newest request first.
func (s *Service) ListHistory(ctx context.Context, providerID uuid.UUID, state model.RequestState, page paging.Request) (paging.Page[ProviderRow], error) {
	order := oldestFirst
	order.IsDescending = true
	return paging.Find(selectProviderRows(s.DB.WithContext(ctx), providerID, state), page, order)
}
