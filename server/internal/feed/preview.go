package feed

import (
	"context"
	"fmt"
	"io"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

const (
	// foregroundWait lets a small file finish before the console shows its page.
	foregroundWait  = 2 * time.Second
	previewLifetime = 24 * time.Hour
)

// StartPreview stores content and starts a dry run of it in the background. GetImport reports its state.
func (s *Service) StartPreview(ctx context.Context, request Request, content io.Reader) (uuid.UUID, error) {
	if err := request.validate(); err != nil {
		return uuid.Nil, err
	}
	// The name is only a label, so one that cannot be stored is dropped.
	request.FileName, _ = cell.ParseText(request.FileName)
	file, err := s.Media.Save(".import", limitFileSize(content))
	if err != nil {
		return uuid.Nil, err
	}
	job := &job{Request: request, importID: model.NewID(), isDryRun: true}
	if err := s.createHistoryEntry(ctx, job, model.ImportPreviewing, &file.Key); err != nil {
		_ = s.Media.Delete(file.Key)
		return uuid.Nil, err
	}
	s.startJob(ctx, job, file.Key)
	return job.importID, nil
}

// ConfirmImport starts a previewed import in the background. Its rows are checked again, against the present data.
func (s *Service) ConfirmImport(ctx context.Context, provider model.Provider, actor audit.Actor, importID uuid.UUID) error {
	entry, err := s.endPreview(ctx, provider.ID, importID, map[string]any{
		"state": model.ImportRunning, "actor_name": actor.Name, "processed_row_count": 0, "heartbeat_at": s.Clock.Now(),
		"created_count": 0, "updated_count": 0, "unchanged_count": 0, "sample_changes": nil,
	})
	if err != nil {
		return err
	}
	request := Request{Provider: provider, Actor: actor, Kind: entry.Kind, FileName: formatOptional(entry.FileName), AsOf: entry.DefaultAsOf}
	s.startJob(ctx, &job{Request: request, importID: importID}, *entry.FileKey)
	return nil
}

// DiscardImport abandons a previewed import and deletes its file.
func (s *Service) DiscardImport(ctx context.Context, providerID, importID uuid.UUID) error {
	entry, err := s.endPreview(ctx, providerID, importID, map[string]any{"state": model.ImportDiscarded})
	if err != nil {
		return err
	}
	return s.deleteFile(ctx, importID, *entry.FileKey)
}

// DiscardExpiredPreviews discards the previews that nobody confirmed in a day, and deletes the files that interrupted imports left.
func (s *Service) DiscardExpiredPreviews(ctx context.Context) error {
	var expired []model.Import
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE imports SET state = CASE state WHEN ? THEN ? ELSE state END
		WHERE file_key IS NOT NULL AND heartbeat_at < ? RETURNING id, file_key`,
		model.ImportPreviewed, model.ImportDiscarded, s.Clock.Now().Add(-previewLifetime)).Scan(&expired).Error
	if err != nil {
		return fmt.Errorf("discard expired previews: %w", err)
	}
	for _, entry := range expired {
		if err := s.deleteFile(ctx, entry.ID, *entry.FileKey); err != nil {
			return err
		}
	}
	return nil
}

// endPreview is a conditional UPDATE, so only one of two simultaneous requests succeeds.
func (s *Service) endPreview(ctx context.Context, providerID, importID uuid.UUID, updates map[string]any) (model.Import, error) {
	var entry model.Import
	update := s.DB.WithContext(ctx).Model(&entry).Clauses(clause.Returning{}).
		Where("id = ? AND provider_id = ? AND state = ?", importID, providerID, model.ImportPreviewed).Updates(updates)
	if update.Error != nil {
		return entry, fmt.Errorf("end preview of import %s: %w", importID, update.Error)
	}
	if update.RowsAffected > 0 {
		return entry, nil
	}
	entry, err := s.GetImport(ctx, providerID, importID)
	if err != nil {
		return entry, err
	}
	return entry, apperror.Conflict("import_state_conflict", "import %s is %s, not previewed", importID, entry.State)
}

// startJob returns when the job ends or after foregroundWait. The job outlives the request.
func (s *Service) startJob(ctx context.Context, job *job, fileKey string) {
	ctx = context.WithoutCancel(ctx)
	done := make(chan struct{})
	go func() {
		defer close(done)
		err := s.track(ctx, job, func() error { return s.executeStoredFile(ctx, job, fileKey) })
		if _, isRefusal := apperror.From(err); err != nil && !isRefusal {
			s.Logger.ErrorContext(ctx, "import failed", "import_id", job.importID, "error", err)
		}
		if err == nil && job.isDryRun {
			return
		}
		if err := s.deleteFile(ctx, job.importID, fileKey); err != nil {
			s.Logger.WarnContext(ctx, "delete import file", "import_id", job.importID, "error", err)
		}
	}()
	select {
	case <-done:
	case <-time.After(foregroundWait):
	}
}

// executeStoredFile recovers from a panic, because it runs outside the router's recovery.
func (s *Service) executeStoredFile(ctx context.Context, job *job, fileKey string) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	file, err := s.Media.Open(fileKey)
	if err != nil {
		return err
	}
	defer file.Close()
	result, err := s.execute(ctx, job, file)
	if err != nil || !job.isDryRun {
		return err
	}
	return saveResult(s.DB.WithContext(ctx), job, model.ImportPreviewed, result, s.Clock.Now())
}

func (s *Service) deleteFile(ctx context.Context, importID uuid.UUID, fileKey string) error {
	if err := s.Media.Delete(fileKey); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&model.Import{}).Where("id = ?", importID).Update("file_key", nil).Error
}
