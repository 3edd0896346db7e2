package feed

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"

	"novalane/server/internal/database"
	"novalane/server/internal/feed/tabular"
	"novalane/server/internal/model"
)

// stagedRows is a temporary file of row batches. Writing it checks a file's structure and limits before a transaction begins.
type stagedRows struct {
	tabular.Summary
	file *os.File
}

func stageRows(ctx context.Context, source *os.File, columns []tabular.Column) (*stagedRows, error) {
	file, err := os.CreateTemp("", "novalane-rows-")
	if err != nil {
		return nil, fmt.Errorf("create staging file: %w", err)
	}
	summary, err := writeBatches(ctx, gob.NewEncoder(file), source, columns)
	if err == nil {
		return &stagedRows{Summary: summary, file: file}, nil
	}
	removeTemporaryFile(file)
	if fault, isFault := errors.AsType[*tabular.Error](err); isFault {
		return nil, &InvalidRowsError{RowErrors: []model.ImportRowError{model.ImportRowError(*fault)}}
	}
	return nil, err
}

func writeBatches(ctx context.Context, encoder *gob.Encoder, source *os.File, columns []tabular.Column) (tabular.Summary, error) {
	batch := make([]tabular.Row, 0, database.BatchSize)
	summary, err := tabular.Read(source, columns, func(row tabular.Row) error {
		if batch = append(batch, row); len(batch) < database.BatchSize {
			return nil
		}
		err := encoder.Encode(batch)
		batch = batch[:0]
		return errors.Join(err, ctx.Err())
	})
	if err != nil || len(batch) == 0 {
		return summary, err
	}
	return summary, encoder.Encode(batch)
}

// readBatches calls visit for each batch, in the order of the file.
func (s *stagedRows) readBatches(visit func([]tabular.Row) error) error {
	if _, err := s.file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind staging file: %w", err)
	}
	decoder := gob.NewDecoder(s.file)
	for {
		var batch []tabular.Row
		if err := decoder.Decode(&batch); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("read staging file: %w", err)
		}
		if err := visit(batch); err != nil {
			return err
		}
	}
}

func removeTemporaryFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

func limitFileSize(body io.Reader) io.Reader {
	return http.MaxBytesReader(nil, io.NopCloser(body), MaxFileBytes)
}
