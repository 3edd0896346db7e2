package balance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
)

// UnavailableReason says why a lease has no forecast. It is empty when there is one.
type UnavailableReason string

// Reasons for having no forecast.
const (
	UnavailableNoBalance  UnavailableReason = "no_balance"
	UnavailableNoBudgets  UnavailableReason = "no_budgets"
	UnavailableLeaseEnded UnavailableReason = "lease_ended"
)

// Forecast is the projection of a lease's balance to EndDate, or the reason that there is none.
type Forecast struct {
	Projection
	EndDate           civildate.Date
	UnavailableReason UnavailableReason
}

// GetForecast projects the balance from its as_of, or from the lease's start if that is later, to the end of the lease.
func (s *Service) GetForecast(ctx context.Context, scope lease.Scope) (Forecast, error) {
	figures, err := s.Get(ctx, scope)
	if err != nil {
		return Forecast{}, err
	}
	categories, err := s.listProjectedCategories(ctx, scope)
	if err != nil {
		return Forecast{}, err
	}
	forecast := Forecast{EndDate: scope.Lease.EndDate()}
	switch {
	case scope.Lease.IsClosed(scope.Today) || !scope.Today.Before(forecast.EndDate):
		forecast.UnavailableReason = UnavailableLeaseEnded
	case figures.Available == nil:
		forecast.UnavailableReason = UnavailableNoBalance
	case len(categories) == 0:
		forecast.UnavailableReason = UnavailableNoBudgets
	default:
		startDate := scope.Provider.DateOf(*figures.AsOf)
		if startDate.Before(scope.Lease.StartDate) {
			startDate = scope.Lease.StartDate
		}
		forecast.Projection = CalculateProjection(ProjectionInput{
			StartDate: startDate, EndDate: forecast.EndDate, StartBalance: *figures.AvailableAfterPending(), Categories: categories,
		})
	}
	return forecast, nil
}

func (s *Service) listProjectedCategories(ctx context.Context, scope lease.Scope) ([]ProjectedCategory, error) {
	db := s.DB.WithContext(ctx)
	allFigures, err := budget.ListFigures(db, scope)
	if err != nil {
		return nil, err
	}
	lastPayments, err := loadLastPayments(db, scope.Lease.ID)
	if err != nil {
		return nil, err
	}
	categories := make([]ProjectedCategory, len(allFigures))
	for index, figures := range allFigures {
		categories[index] = ProjectedCategory{Figures: figures, LastPayment: lastPayments[figures.Category.ID]}
	}
	return categories, nil
}

// loadLastPayments returns each category's latest payment, by category ID.
// A pending claim counts as one on its receipt's date, because the forecast takes it from the start balance.
func loadLastPayments(db *gorm.DB, leaseID uuid.UUID) (map[uuid.UUID]*model.Transaction, error) {
	var payments []model.Transaction
	err := db.Select("DISTINCT ON (category_id) category_id, date, source").
		Where("lease_id = ? AND amount > 0", leaseID).Order("category_id, date DESC").Find(&payments).Error
	if err != nil {
		return nil, fmt.Errorf("read last payments of lease %s: %w", leaseID, err)
	}
	var pendingClaims []model.Claim
	err = db.Select("category_id", "receipt_date").Where("lease_id = ? AND state IN ?", leaseID, model.PendingClaimStates).Find(&pendingClaims).Error
	if err != nil {
		return nil, fmt.Errorf("read pending claims of lease %s: %w", leaseID, err)
	}
	for _, claim := range pendingClaims {
		payments = append(payments, model.Transaction{CategoryID: claim.CategoryID, Date: claim.ReceiptDate, Source: model.SourceClaim})
	}
	lastPayments := map[uuid.UUID]*model.Transaction{}
	for _, payment := range payments {
		if last := lastPayments[payment.CategoryID]; last == nil || payment.Date.After(last.Date) {
			lastPayments[payment.CategoryID] = &payment
		}
	}
	return lastPayments, nil
}
