package balance

import (
	"context"
	"fmt"

	"novalane/server/internal/civildate"
	"novalane/server/internal/csvexport"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

var activityHeader = []string{"Date", "Type", "Category", "Description", "Amount", "Status", "Date paid"}

// activityQuery lists a reimbursed claim once, as the claim, so that the amounts can be summed.
// Without the claims feature, claims are hidden and their payments appear as transactions.
const activityQuery = `
	SELECT t.date, CASE t.source WHEN 'card' THEN 'Card' ELSE 'Claim payment' END AS type, c.name AS category,
		coalesce(t.description, '') AS description, t.amount, 'Paid' AS status, t.date::text AS paid_on
	FROM transactions t JOIN budget_categories c ON c.id = t.category_id
	WHERE t.lease_id = @lease_id AND (t.claim_id IS NULL OR NOT @has_claims)
	UNION ALL
	SELECT m.receipt_date, 'Claim', c.name, coalesce(m.reason, ''), m.amount, initcap(m.state), coalesce(m.paid_on::text, '')
	FROM claims m JOIN budget_categories c ON c.id = m.category_id
	WHERE m.lease_id = @lease_id AND @has_claims
	ORDER BY date DESC, category, amount`

type activityRow struct {
	Date        civildate.Date
	Type        string
	Category    string
	Description string
	Amount      money.Amount
	Status      string
	PaidOn      string
}

// ListActivityRows returns a header and the lease's transactions and claims as CSV rows, newest first.
func (s *Service) ListActivityRows(ctx context.Context, scope lease.Scope) ([][]string, error) {
	var activity []activityRow
	parameters := map[string]any{"lease_id": scope.Lease.ID, "has_claims": scope.Provider.Features.Has(model.FeatureClaims)}
	if err := s.DB.WithContext(ctx).Raw(activityQuery, parameters).Scan(&activity).Error; err != nil {
		return nil, fmt.Errorf("read activity of lease %s: %w", scope.Lease.ID, err)
	}
	rows := [][]string{activityHeader}
	for _, row := range activity {
		rows = append(rows, []string{
			row.Date.String(), row.Type, csvexport.EscapeText(row.Category), csvexport.EscapeText(row.Description),
			row.Amount.String(), row.Status, row.PaidOn,
		})
	}
	return rows, nil
}
