package budgetrequest

import (
	"context"

	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/budget"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// Estimate is the effect of a new budget on each pay, before tax effects.
type Estimate struct {
	CurrentDeduction money.Amount
	NewDeduction     money.Amount
	DeductionDelta   money.Amount
	PayFrequency     model.PayFrequency
}

// EstimateChange returns the estimate for a budget of newAnnual in the driver's category categoryID.
func (s *Service) EstimateChange(ctx context.Context, viewer lease.Viewer, categoryID uuid.UUID, newAnnual money.Amount) (Estimate, error) {
	category, scope, err := budget.FindCategory(s.DB.WithContext(ctx), viewer, categoryID)
	if err != nil {
		return Estimate{}, err
	}
	return calculateEstimate(scope.Lease, category, newAnnual)
}

func calculateEstimate(leaseRow model.Lease, category model.BudgetCategory, newAnnual money.Amount) (Estimate, error) {
	if newAnnual.IsNegative() || newAnnual.GreaterThan(budget.MaxAnnualBudget) {
		return Estimate{}, apperror.InvalidField("new_annual", "budget_out_of_range", "new_annual %s must be from 0 to %s", newAnnual, budget.MaxAnnualBudget)
	}
	delta := calculateDelta(category.AnnualBudget, newAnnual, leaseRow.PayFrequency)
	return Estimate{
		CurrentDeduction: leaseRow.NextDeductionAmount,
		NewDeduction:     applyDelta(leaseRow.NextDeductionAmount, delta),
		DeductionDelta:   delta,
		PayFrequency:     leaseRow.PayFrequency,
	}, nil
}

func calculateDelta(currentAnnual, newAnnual money.Amount, frequency model.PayFrequency) money.Amount {
	return newAnnual.Sub(currentAnnual).MulRatio(1, frequency.PaysPerYear())
}

// applyDelta never returns a negative deduction.
func applyDelta(deduction, delta money.Amount) money.Amount {
	return money.FromCents(max(deduction.Add(delta).Cents(), 0))
}
