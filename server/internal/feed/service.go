// Package feed imports a provider's leases, balances, budgets and transactions, and applies the console's edits to them.
//
// An import has two phases. Staging reads the whole file, outside any transaction, into a temporary file of rows.
// Applying passes those rows in batches to the kind's importer, inside one transaction that holds the provider's lock.
// A dry run is the same transaction, rolled back.
package feed

import (
	"context"
	"io"
	"log/slog"
	"os"

	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/clock"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/media"
	"novalane/server/internal/model"
)

// MaxFileBytes is the size limit of an import.
const MaxFileBytes = 100 << 20

// Service runs imports and edits.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Media  *media.Store
	Logger *slog.Logger
}

// Request describes a file to import.
type Request struct {
	Provider model.Provider
	Actor    audit.Actor
	Kind     model.ImportKind
	FileName string
	// AsOf is the as_of of the rows that have none, or empty.
	AsOf string
}

func (r Request) validate() error {
	if _, isKnown := definitions[r.Kind]; !isKnown {
		return apperror.InvalidField("kind", codeInvalidFields, "kind must be one of %v", Kinds)
	}
	if r.AsOf == "" {
		return nil
	}
	if _, err := cell.ParseTimestamp(r.AsOf, r.Provider.Location()); err != nil {
		return apperror.InvalidField("as_of", "invalid_request", "as_of: %v", err)
	}
	return nil
}

// Import applies every row of body or none, and records the attempt in the history.
// Refused rows are reported as an *InvalidRowsError.
func (s *Service) Import(ctx context.Context, request Request, body io.Reader) (result model.ImportResult, err error) {
	if err := request.validate(); err != nil {
		return result, err
	}
	job := &job{Request: request, importID: model.NewID()}
	if err := s.createHistoryEntry(ctx, job, model.ImportRunning, nil); err != nil {
		return result, err
	}
	err = s.track(ctx, job, func() error {
		result, err = s.executeStream(ctx, job, body)
		return err
	})
	return result, err
}

// DryRun reports what Import would do, and writes nothing.
func (s *Service) DryRun(ctx context.Context, request Request, body io.Reader) (model.ImportResult, error) {
	if err := request.validate(); err != nil {
		return model.ImportResult{}, err
	}
	return s.executeStream(ctx, &job{Request: request, isDryRun: true}, body)
}

// executeStream copies body to disk first, because a workbook needs random access.
func (s *Service) executeStream(ctx context.Context, job *job, body io.Reader) (model.ImportResult, error) {
	file, err := os.CreateTemp("", "novalane-upload-")
	if err != nil {
		return model.ImportResult{}, err
	}
	defer removeTemporaryFile(file)
	if _, err := io.Copy(file, limitFileSize(body)); err != nil {
		return model.ImportResult{}, err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return model.ImportResult{}, err
	}
	return s.execute(ctx, job, file)
}
