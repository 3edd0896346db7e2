package claim

import (
	"context"

	"github.com/google/uuid"

	"novalane/server/internal/paging"
)

// ListHistory is ListQueue with the newest claim first.
func (s *Service) ListHistory(ctx context.Context, providerID uuid.UUID, filter Filter, page paging.Request) (paging.Page[ProviderRow], error) {
	order := oldestFirst
	order.IsDescending = true
	return listForProvider(s.DB.WithContext(ctx), providerID, filter, page, order)
}
