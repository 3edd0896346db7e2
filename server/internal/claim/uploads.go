package claim

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/budget"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/receipt"
)

// MaxImageBytes is the size limit of a photo.
const MaxImageBytes = 3 << 20

const (
	maxImageMegapixels = 50
	// readTimeout includes the wait for a free core, and leaves time to reply before the app's timeout of 10 s.
	readTimeout     = 8 * time.Second
	unusedUploadAge = 30 * 24 * time.Hour
)

// UploadResult is a stored photo and the lease's category that its words suggest.
type UploadResult struct {
	model.Upload
	SuggestedCategoryID *uuid.UUID
}

// CreateUpload stores a JPEG for the lease's driver and, if shouldRead is set, reads it.
// A failure or a timeout of the reader leaves the values nil.
func (s *Service) CreateUpload(ctx context.Context, scope lease.Scope, image []byte, shouldRead bool) (UploadResult, error) {
	if err := validateImage(image); err != nil {
		return UploadResult{}, err
	}
	var fields receipt.Result
	if shouldRead {
		fields = s.readReceipt(ctx, image)
	}
	categoryID, err := s.suggestCategory(ctx, scope, fields.Topic)
	if err != nil {
		return UploadResult{}, err
	}

	file, err := s.Media.Save(".jpg", bytes.NewReader(image))
	if err != nil {
		return UploadResult{}, err
	}
	upload := model.Upload{
		ImageKey: file.Key, DriverID: scope.Lease.DriverID, SHA256: file.SHA256, OCRDate: fields.Date, CreatedAt: s.Clock.Now(),
	}
	if fields.Amount != nil {
		// A misread number that no column can hold counts as unread.
		if amount, err := money.Parse(fields.Amount.StringFixed(2)); err == nil {
			upload.OCRAmount = &amount
		}
	}
	if err := s.DB.WithContext(ctx).Create(&upload).Error; err != nil {
		return UploadResult{}, errors.Join(fmt.Errorf("create upload %s: %w", file.Key, err), s.Media.Delete(file.Key))
	}
	return UploadResult{Upload: upload, SuggestedCategoryID: categoryID}, nil
}

// DeleteUnusedUploads deletes the uploads of 30 days ago or earlier that no claim uses, with their files.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	var imageKeys []string
	err := s.DB.WithContext(ctx).Raw(`
		DELETE FROM uploads WHERE image_key IN (
			SELECT image_key FROM uploads u
			WHERE created_at <= ? AND NOT EXISTS (SELECT FROM claims WHERE image_key = u.image_key)
			FOR UPDATE SKIP LOCKED)
		RETURNING image_key`, s.Clock.Now().Add(-unusedUploadAge)).Scan(&imageKeys).Error
	if err != nil {
		return fmt.Errorf("delete unused uploads: %w", err)
	}
	for _, imageKey := range imageKeys {
		err = errors.Join(err, s.Media.Delete(imageKey))
	}
	return errors.Join(err, s.Media.DeleteAbandonedFiles())
}

// validateImage decodes only the header.
func validateImage(image []byte) error {
	if len(image) > MaxImageBytes {
		return apperror.TooLarge("file exceeds the limit of %d MB", MaxImageBytes>>20)
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(image))
	if err != nil {
		return apperror.UnsupportedMediaType("file is not a JPEG: %v", err)
	}
	if header.Width*header.Height > maxImageMegapixels*1_000_000 {
		return apperror.TooLarge("image of %d×%d pixels exceeds the limit of %d megapixels", header.Width, header.Height, maxImageMegapixels)
	}
	return nil
}

func (s *Service) readReceipt(ctx context.Context, image []byte) receipt.Result {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	fields, err := s.Reader.Read(ctx, image)
	if err != nil {
		s.Logger.WarnContext(ctx, "read receipt", "error", err)
		return receipt.Result{}
	}
	return fields
}

// suggestCategory returns the lease's category for topic, the one with the largest budget if several match.
func (s *Service) suggestCategory(ctx context.Context, scope lease.Scope, topic receipt.Topic) (*uuid.UUID, error) {
	categories, err := budget.ListCategories(s.DB.WithContext(ctx), scope)
	if err != nil {
		return nil, err
	}
	for _, category := range categories {
		if topic.MatchesCategory(category.Name) {
			return &category.ID, nil
		}
	}
	return nil, nil
}
