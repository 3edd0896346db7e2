package budget

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

const alertInterval = 30 * 24 * time.Hour

var alertBodies = map[RiskReason]string{
	RiskOverBudget:     "You've spent more than this year's budget. Take a look, or ask for a change.",
	RiskSpendThreshold: "You've used most of this year's budget. Take a look, or ask for a change.",
	RiskProjection:     "At your current pace, this budget won't last the lease year.",
}

// EvaluateAlerts enqueues an alert for each at-risk category of the provider's open leases among leaseIDs,
// at most once per category in 30 days. tx is the transaction that changed the figures.
func EvaluateAlerts(tx *gorm.DB, provider model.Provider, now time.Time, leaseIDs []uuid.UUID) error {
	for batch := range slices.Chunk(leaseIDs, database.BatchSize) {
		atRisk, err := findAtRiskCategories(tx, provider, now, batch)
		if err != nil {
			return err
		}
		if err := enqueueAlerts(tx, now, atRisk); err != nil {
			return err
		}
	}
	return nil
}

func findAtRiskCategories(tx *gorm.DB, provider model.Provider, now time.Time, leaseIDs []uuid.UUID) (map[uuid.UUID]Figures, error) {
	today := provider.DateOf(now)
	var leases []model.Lease
	err := tx.Select("id", "closed_on").Where("provider_id = ? AND id = ANY(?)", provider.ID, database.Array(leaseIDs)).Find(&leases).Error
	if err != nil {
		return nil, fmt.Errorf("read %d leases: %w", len(leaseIDs), err)
	}
	openLeaseIDs := make([]uuid.UUID, 0, len(leases))
	for _, candidate := range leases {
		if !candidate.IsClosed(today) {
			openLeaseIDs = append(openLeaseIDs, candidate.ID)
		}
	}
	var categories []model.BudgetCategory
	if err := tx.Where("lease_id = ANY(?)", database.Array(openLeaseIDs)).Find(&categories).Error; err != nil {
		return nil, fmt.Errorf("read categories of %d leases: %w", len(openLeaseIDs), err)
	}
	allFigures, err := LoadFigures(tx, provider, today, categories)
	if err != nil {
		return nil, err
	}
	atRisk := map[uuid.UUID]Figures{}
	for _, figures := range allFigures {
		if figures.IsAtRisk() {
			atRisk[figures.Category.ID] = figures
		}
	}
	return atRisk, nil
}

// enqueueAlerts marks categories with a conditional UPDATE, so that only one of two concurrent evaluations alerts.
func enqueueAlerts(tx *gorm.DB, now time.Time, atRisk map[uuid.UUID]Figures) error {
	if len(atRisk) == 0 {
		return nil
	}
	categoryIDs := make([]uuid.UUID, 0, len(atRisk))
	for categoryID := range atRisk {
		categoryIDs = append(categoryIDs, categoryID)
	}
	var marked []struct{ ID, DriverID uuid.UUID }
	err := tx.Raw(`
		UPDATE budget_categories c SET last_alert_at = ?
		WHERE c.id = ANY(?) AND (c.last_alert_at IS NULL OR c.last_alert_at <= ?)
		RETURNING c.id, (SELECT driver_id FROM leases WHERE id = c.lease_id) AS driver_id`,
		now, database.Array(categoryIDs), now.Add(-alertInterval)).Scan(&marked).Error
	if err != nil {
		return fmt.Errorf("mark %d categories as alerted: %w", len(categoryIDs), err)
	}
	alerts := make([]model.Notification, len(marked))
	for index, row := range marked {
		alerts[index] = buildAlert(atRisk[row.ID], row.DriverID, now)
	}
	return notification.Enqueue(tx, now, alerts...)
}

func buildAlert(figures Figures, driverID uuid.UUID, now time.Time) model.Notification {
	title := figures.Category.Name + " is heading over budget"
	if figures.RiskReason() == RiskOverBudget {
		title = figures.Category.Name + " is over budget"
	}
	return model.Notification{
		DriverID:         driverID,
		LeaseID:          figures.Category.LeaseID,
		Kind:             model.KindBudget,
		DeduplicationKey: fmt.Sprintf("budget-alert:%s:%d", figures.Category.ID, now.Unix()),
		Title:            title,
		Body:             alertBodies[figures.RiskReason()],
		TargetType:       model.TargetCategory,
		TargetID:         figures.Category.ID,
	}
}
