package claim

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// DuplicateKind says what a claim has in common with an earlier record.
type DuplicateKind string

// Duplicate kinds. The last two match on amount and date.
const (
	DuplicateSameImage       DuplicateKind = "same_image"
	DuplicateSameClaim       DuplicateKind = "same_claim"
	DuplicateCardTransaction DuplicateKind = "card_transaction"
)

// Duplicate is an active claim or a card transaction, on any lease of the same driver, that a claim may repeat.
type Duplicate struct {
	Kind         DuplicateKind
	Amount       money.Amount
	Date         civildate.Date
	CategoryName string
	ClaimID      *uuid.UUID
}

// Draft holds what is known of a claim. A nil field matches nothing.
type Draft struct {
	ImageKey    *string         `json:"image_key"`
	Amount      *money.Amount   `json:"amount"`
	ReceiptDate *civildate.Date `json:"receipt_date"`
}

// candidate is one input row of duplicatesQuery. ClaimID keeps a stored claim from matching itself.
type candidate struct {
	Draft
	Index    int       `json:"index"`
	DriverID uuid.UUID `json:"driver_id"`
	ClaimID  uuid.UUID `json:"claim_id"`
}

type duplicateMatch struct {
	Duplicate
	Index int
}

// The lateral subquery reads one lease's rows by index, so the cost does not grow with the provider.
const duplicatesQuery = `
	SELECT candidate.index, found.*, (SELECT name FROM budget_categories WHERE id = found.category_id) AS category_name
	FROM jsonb_to_recordset(@candidates) AS candidate (index int, driver_id uuid, claim_id uuid, image_key text, amount numeric, receipt_date date)
	LEFT JOIN uploads image ON image.image_key = candidate.image_key AND image.driver_id = candidate.driver_id
	JOIN leases l ON l.driver_id = candidate.driver_id
	CROSS JOIN LATERAL (
		SELECT CASE WHEN u.sha256 = image.sha256 THEN 'same_image' ELSE 'same_claim' END AS kind,
			c.amount, c.receipt_date AS date, c.category_id, c.id AS claim_id
		FROM claims c JOIN uploads u ON u.image_key = c.image_key
		WHERE c.lease_id = l.id AND c.id <> candidate.claim_id AND c.state IN @active_states
			AND (u.sha256 = image.sha256 OR (c.amount = candidate.amount AND c.receipt_date = candidate.receipt_date))
		UNION ALL
		SELECT 'card_transaction', t.amount, t.date, t.category_id, NULL
		FROM transactions t
		WHERE t.lease_id = l.id AND t.date = candidate.receipt_date AND t.amount = candidate.amount AND t.source = 'card'
	) found
	ORDER BY found.kind DESC, found.date DESC`

// ListDuplicates returns what a claim that the lease's driver is about to submit may repeat, the strongest match first.
func (s *Service) ListDuplicates(ctx context.Context, scope lease.Scope, draft Draft) ([]Duplicate, error) {
	duplicates, err := findDuplicates(s.DB.WithContext(ctx), []candidate{{Draft: draft, DriverID: scope.Lease.DriverID}})
	return duplicates[0], err
}

func attachDuplicates(db *gorm.DB, rows []ProviderRow) error {
	candidates := make([]candidate, len(rows))
	for index, row := range rows {
		draft := Draft{ImageKey: &row.ImageKey, Amount: &row.Amount, ReceiptDate: &row.ReceiptDate}
		candidates[index] = candidate{Draft: draft, Index: index, DriverID: row.DriverID, ClaimID: row.ID}
	}
	duplicates, err := findDuplicates(db, candidates)
	for index := range rows {
		rows[index].Duplicates = duplicates[index]
	}
	return err
}

// findDuplicates returns the matches by the Index of their candidate, in one query.
func findDuplicates(db *gorm.DB, candidates []candidate) (map[int][]Duplicate, error) {
	encoded, err := json.Marshal(candidates)
	if err != nil {
		return nil, err
	}
	var matches []duplicateMatch
	err = db.Raw(duplicatesQuery, map[string]any{"candidates": string(encoded), "active_states": model.ActiveClaimStates}).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("find duplicates of %d claims: %w", len(candidates), err)
	}
	duplicates := map[int][]Duplicate{}
	for _, match := range matches {
		duplicates[match.Index] = append(duplicates[match.Index], match.Duplicate)
	}
	return duplicates, nil
}
