package budget

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// TransactionRow is a transaction with the name of its category.
type TransactionRow struct {
	model.Transaction
	CategoryName string
}

var newestTransactionFirst = paging.Order[TransactionRow, civildate.Date]{
	Column: "t.date", IDColumn: "t.id", IsDescending: true,
	GetKey: func(row TransactionRow) (civildate.Date, uuid.UUID) { return row.Date, row.ID },
}

// ListLeaseTransactions returns a page of a lease's transactions, newest first.
func (s *Service) ListLeaseTransactions(ctx context.Context, scope lease.Scope, page paging.Request) (paging.Page[TransactionRow], error) {
	return paging.Find(s.selectTransactions(ctx).Where("t.lease_id = ?", scope.Lease.ID), page, newestTransactionFirst)
}

// ListCategoryTransactions returns a page of the transactions in the driver's category categoryID, newest first.
func (s *Service) ListCategoryTransactions(ctx context.Context, viewer lease.Viewer, categoryID uuid.UUID, page paging.Request) (paging.Page[TransactionRow], error) {
	if _, _, err := FindCategory(s.DB.WithContext(ctx), viewer, categoryID); err != nil {
		return paging.Page[TransactionRow]{}, err
	}
	return paging.Find(s.selectTransactions(ctx).Where("t.category_id = ?", categoryID), page, newestTransactionFirst)
}

func (s *Service) selectTransactions(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("transactions t").Select("t.*, c.name AS category_name").
		Joins("JOIN budget_categories c ON c.id = t.category_id")
}
