package feed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

const (
	heartbeatInterval = 2 * time.Second
	// heartbeatTimeout is how long an import may go without a heartbeat before its instance counts as stopped.
	heartbeatTimeout   = time.Minute
	interruptedMessage = "the import was interrupted, so nothing was imported; send the file again"
)

// GetImport returns one entry of the provider's history.
func (s *Service) GetImport(ctx context.Context, providerID, importID uuid.UUID) (model.Import, error) {
	var entry model.Import
	if err := s.DB.WithContext(ctx).Take(&entry, "id = ? AND provider_id = ?", importID, providerID).Error; err != nil {
		return model.Import{}, database.WrapLookupError(err, "import", importID)
	}
	return s.resolveInterruption(entry), nil
}

// ListImports returns the provider's history, newest first, without row errors and sample changes.
func (s *Service) ListImports(ctx context.Context, providerID uuid.UUID, request paging.Request) (paging.Page[model.Import], error) {
	query := s.DB.WithContext(ctx).Omit("row_errors", "sample_changes").Where("provider_id = ?", providerID)
	page, err := paging.Find(query, request, paging.Order[model.Import, time.Time]{
		Column: "created_at", IDColumn: "id", IsDescending: true,
		GetKey: func(entry model.Import) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID },
	})
	for index, entry := range page.Items {
		page.Items[index] = s.resolveInterruption(entry)
	}
	return page, err
}

// resolveInterruption reports an import whose instance has stopped as failed. PostgreSQL has rolled its transaction back.
func (s *Service) resolveInterruption(entry model.Import) model.Import {
	if entry.IsWorking() && s.Clock.Now().Sub(entry.HeartbeatAt) > heartbeatTimeout {
		entry.State, entry.ErrorMessage = model.ImportFailed, new(interruptedMessage)
	}
	return entry
}

func (s *Service) createHistoryEntry(ctx context.Context, job *job, state model.ImportState, fileKey *string) error {
	now := s.Clock.Now()
	entry := model.Import{
		ID: job.importID, ProviderID: job.Provider.ID, Kind: job.Kind, ActorType: job.Actor.Type, ActorName: job.Actor.Name,
		FileKey: fileKey, DefaultAsOf: job.AsOf, State: state, CreatedAt: now, HeartbeatAt: now,
	}
	if job.FileName != "" {
		entry.FileName = &job.FileName
	}
	if err := s.DB.WithContext(ctx).Create(&entry).Error; err != nil {
		return fmt.Errorf("create import %s: %w", job.importID, err)
	}
	return nil
}

// track keeps the job's history entry alive while work runs, and records a failure in it.
func (s *Service) track(ctx context.Context, job *job, work func() error) error {
	heartbeatContext, stopHeartbeat := context.WithCancel(ctx)
	defer stopHeartbeat()
	go s.sendHeartbeats(heartbeatContext, job)

	err := work()
	if err == nil {
		return nil
	}
	failure := model.Import{State: model.ImportFailed, RowCount: int(job.rowCount.Load()), ErrorMessage: new(interruptedMessage)}
	if refusal, isRefusal := apperror.From(err); isRefusal {
		failure.ErrorMessage = &refusal.Message
	}
	if invalidRows, isInvalidRows := errors.AsType[*InvalidRowsError](err); isInvalidRows {
		failure.RowErrors = invalidRows.RowErrors
	}
	if saveError := selectWorkingEntry(s.DB.WithContext(context.WithoutCancel(ctx)), job).Updates(failure).Error; saveError != nil {
		s.Logger.ErrorContext(ctx, "record failed import", "import_id", job.importID, "error", saveError)
	}
	return err
}

func (s *Service) sendHeartbeats(ctx context.Context, job *job) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		progress := model.Import{RowCount: int(job.rowCount.Load()), ProcessedRowCount: int(job.processedRowCount.Load()), HeartbeatAt: s.Clock.Now()}
		if err := selectWorkingEntry(s.DB.WithContext(ctx), job).Updates(progress).Error; err != nil && ctx.Err() == nil {
			s.Logger.WarnContext(ctx, "record import heartbeat", "import_id", job.importID, "error", err)
		}
	}
}

// selectWorkingEntry keeps a late heartbeat or failure from overwriting a committed result.
func selectWorkingEntry(db *gorm.DB, job *job) *gorm.DB {
	return db.Model(&model.Import{}).Where("id = ? AND state IN ?", job.importID, model.WorkingImportStates)
}

func saveResult(db *gorm.DB, job *job, state model.ImportState, result model.ImportResult, now time.Time) error {
	rowCount := int(job.rowCount.Load())
	entry := model.Import{State: state, RowCount: rowCount, ProcessedRowCount: rowCount, ImportResult: result, HeartbeatAt: now}
	err := selectWorkingEntry(db, job).Select("state", "row_count", "processed_row_count", "created_count", "updated_count",
		"unchanged_count", "ignored_columns", "sample_changes", "heartbeat_at").Updates(entry).Error
	if err != nil {
		return fmt.Errorf("save result of import %s: %w", job.importID, err)
	}
	return nil
}
