package statement

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

const maxLeaseRefLength = 1000

// UploadInput is a PDF for one period of a lease.
type UploadInput struct {
	LeaseRef    string
	PeriodStart civildate.Date
	PeriodEnd   civildate.Date
	Content     io.Reader
}

// Upload stores a statement. One for the same period is replaced under the same ID, and isCreated is then false.
func (s *Service) Upload(ctx context.Context, actor audit.Actor, input UploadInput) (row Row, isCreated bool, err error) {
	if input.PeriodEnd.Before(input.PeriodStart) {
		return row, false, apperror.InvalidField("period_end", "invalid_period", "period_end %s is before period_start %s", input.PeriodEnd, input.PeriodStart)
	}
	if err := apperror.ValidateText("lease_ref", input.LeaseRef, maxLeaseRefLength); err != nil {
		return row, false, err
	}
	db := s.DB.WithContext(ctx)
	var leaseRow model.Lease
	if err := db.Take(&leaseRow, "provider_id = ? AND lease_ref = ?", actor.ProviderID, input.LeaseRef).Error; err != nil {
		return row, false, database.WrapLookupError(err, "lease_ref", input.LeaseRef)
	}
	file, err := s.savePDF(input.Content)
	if err != nil {
		return row, false, err
	}

	var replacedKey string
	isCommitSent := false
	err = db.Transaction(func(tx *gorm.DB) error {
		row, replacedKey, err = s.saveRow(tx, actor, model.Statement{
			ID: model.NewID(), ProviderID: actor.ProviderID, LeaseID: leaseRow.ID, PeriodStart: input.PeriodStart, PeriodEnd: input.PeriodEnd,
			PDFKey: file.Key, SizeBytes: file.SizeBytes, UpdatedAt: s.Clock.Now(),
		})
		isCommitSent = err == nil
		return err
	})
	switch {
	case !isCommitSent:
		return row, false, errors.Join(err, s.Media.Delete(file.Key))
	case err != nil:
		// The commit may have succeeded with its reply lost, so either file may be the current one.
		return row, false, err
	case replacedKey != "":
		s.deleteUnusedFile(ctx, replacedKey)
	}
	return row, replacedKey == "", nil
}

// Remove deletes the provider's statement statementID and its file.
func (s *Service) Remove(ctx context.Context, actor audit.Actor, statementID uuid.UUID) error {
	var removed model.Statement
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := findForProvider(tx, actor.ProviderID, statementID)
		if err != nil {
			return err
		}
		if err := database.LockID(tx, row.LeaseID); err != nil {
			return err
		}
		if err := tx.Raw("DELETE FROM statements WHERE id = ? RETURNING *", statementID).Take(&removed).Error; err != nil {
			return database.WrapLookupError(err, "statement", statementID)
		}
		return s.recordChange(tx, actor, "statement.removed", row)
	})
	if err == nil {
		s.deleteUnusedFile(ctx, removed.PDFKey)
	}
	return err
}

// saveRow locks the lease, so that each of two concurrent uploads sees the file that it replaces.
func (s *Service) saveRow(tx *gorm.DB, actor audit.Actor, statement model.Statement) (row Row, replacedKey string, err error) {
	if err := database.LockID(tx, statement.LeaseID); err != nil {
		return row, "", err
	}
	var stored model.Statement
	err = tx.Take(&stored, "lease_id = ? AND period_start = ? AND period_end = ?", statement.LeaseID, statement.PeriodStart, statement.PeriodEnd).Error
	action := "statement.uploaded"
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = tx.Create(&statement).Error
	} else if err == nil {
		action, statement.ID = "statement.replaced", stored.ID
		err = tx.Model(&statement).UpdateColumns(map[string]any{
			"pdf_key": statement.PDFKey, "size_bytes": statement.SizeBytes, "updated_at": statement.UpdatedAt,
		}).Error
	}
	if err != nil {
		return row, "", fmt.Errorf("save statement of lease %s: %w", statement.LeaseID, err)
	}
	if row, err = findForProvider(tx, actor.ProviderID, statement.ID); err != nil {
		return row, "", err
	}
	return row, stored.PDFKey, s.recordChange(tx, actor, action, row)
}

func (s *Service) recordChange(tx *gorm.DB, actor audit.Actor, action string, row Row) error {
	entry := audit.Entry{LeaseID: &row.LeaseID, Action: action, Subject: fmt.Sprintf("%s %s to %s", row.LeaseRef, row.PeriodStart, row.PeriodEnd)}
	if err := audit.Record(tx, actor, s.Clock.Now(), entry); err != nil {
		return err
	}
	return live.Publish(tx, row.DriverID, live.TopicStatements)
}

// deleteUnusedFile only logs a failure, because the change has already committed.
func (s *Service) deleteUnusedFile(ctx context.Context, key string) {
	if err := s.Media.Delete(key); err != nil {
		s.Logger.WarnContext(ctx, "delete unused statement file", "key", key, "error", err)
	}
}
