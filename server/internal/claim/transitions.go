package claim

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

// previousStates is the state machine: each state can be entered from exactly one other.
var previousStates = map[model.ClaimState]model.ClaimState{
	model.ClaimWithdrawn:  model.ClaimSubmitted,
	model.ClaimApproved:   model.ClaimSubmitted,
	model.ClaimRejected:   model.ClaimSubmitted,
	model.ClaimReimbursed: model.ClaimApproved,
}

// notificationTexts holds no amount and no reason, since a push shows on the lock screen.
var notificationTexts = map[model.ClaimState]struct{ title, bodyFormat string }{
	model.ClaimWithdrawn:  {"Claim withdrawn", "You withdrew your %s claim from %s."},
	model.ClaimApproved:   {"Claim approved", "Your %s claim from %s was approved and is waiting to be paid."},
	model.ClaimRejected:   {"Claim rejected", "Your %s claim from %s was rejected. Open it to see why."},
	model.ClaimReimbursed: {"Claim reimbursed", "Your %s claim from %s has been paid."},
}

type transition struct {
	state  model.ClaimState
	reason *string
	paidOn *civildate.Date
}

// applyTransition changes those of the provider's claims among claimIDs whose state allows it, and returns them.
// The UPDATE is conditional, so concurrent changes have one winner, and locks in ID order, so two calls cannot deadlock.
func applyTransition(tx *gorm.DB, actor audit.Actor, now time.Time, claimIDs []uuid.UUID, change transition) ([]ProviderRow, error) {
	var changedIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE claims SET state = ?, reason = ?, paid_on = ?, updated_at = ?
		WHERE id IN (SELECT id FROM claims WHERE id = ANY(?) AND provider_id = ? AND state = ? ORDER BY id FOR NO KEY UPDATE)
		RETURNING id`,
		change.state, change.reason, change.paidOn, now, database.Array(claimIDs), actor.ProviderID, previousStates[change.state]).
		Scan(&changedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("change %d claims to state %s: %w", len(claimIDs), change.state, err)
	}
	if len(changedIDs) == 0 {
		return nil, nil
	}
	return recordStateChanges(tx, actor, now, changedIDs)
}

func newStateConflict(claim model.Claim, state model.ClaimState) error {
	return apperror.Conflict("claim_state_conflict", "claim %s is %s and cannot become %s", claim.ID, claim.State, state)
}

// recordStateChanges writes the event, audit entry, notification and live update for the current state of each claim.
func recordStateChanges(tx *gorm.DB, actor audit.Actor, now time.Time, claimIDs []uuid.UUID) ([]ProviderRow, error) {
	var rows []ProviderRow
	if err := (Filter{IDs: claimIDs}).apply(selectProviderRows(tx, actor.ProviderID)).Order("c.created_at, c.id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read %d changed claims: %w", len(claimIDs), err)
	}
	var (
		events        []model.ClaimEvent
		entries       []audit.Entry
		notifications []model.Notification
		driverIDs     []uuid.UUID
	)
	for _, row := range rows {
		events = append(events, model.ClaimEvent{ID: model.NewID(), ClaimID: row.ID, State: row.State, At: now})
		entries = append(entries, buildAuditEntry(row))
		driverIDs = append(driverIDs, row.DriverID)
		if row.State != model.ClaimSubmitted {
			notifications = append(notifications, buildNotification(row))
		}
	}
	if err := tx.CreateInBatches(events, database.BatchSize).Error; err != nil {
		return nil, fmt.Errorf("write %d claim events: %w", len(events), err)
	}
	if err := audit.Record(tx, actor, now, entries...); err != nil {
		return nil, err
	}
	if err := notification.Enqueue(tx, now, notifications...); err != nil {
		return nil, err
	}
	return rows, live.PublishToAll(tx, driverIDs, live.TopicClaims, live.TopicBalance, live.TopicReadings)
}

func buildAuditEntry(row ProviderRow) audit.Entry {
	changes := []model.AuditChange{{Field: "state", OldValue: string(previousStates[row.State]), NewValue: string(row.State)}}
	if row.Reason != nil {
		changes = append(changes, model.AuditChange{Field: "reason", NewValue: *row.Reason})
	}
	if row.PaidOn != nil {
		changes = append(changes, model.AuditChange{Field: "paid_on", NewValue: row.PaidOn.String()})
	}
	return audit.Entry{
		LeaseID: &row.LeaseID,
		Action:  "claim." + string(row.State),
		Subject: fmt.Sprintf("%s %s %s", row.LeaseRef, row.CategoryName, row.Amount.FormatCurrency()),
		Changes: changes,
	}
}

func buildNotification(row ProviderRow) model.Notification {
	text := notificationTexts[row.State]
	return model.Notification{
		DriverID:         row.DriverID,
		LeaseID:          row.LeaseID,
		Kind:             model.KindClaims,
		DeduplicationKey: fmt.Sprintf("claim:%s:%s", row.ID, row.State),
		Title:            text.title,
		Body:             fmt.Sprintf(text.bodyFormat, row.CategoryName, row.ReceiptDate.Format("2 Jan 2006")),
		TargetType:       model.TargetClaim,
		TargetID:         row.ID,
	}
}
