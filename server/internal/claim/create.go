package claim

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

const maxReceiptAgeMonths = 12

var maxAmount = money.MustParse("10000")

// CreateInput is a receipt claim. The app generates ID, so that a retry is recognised.
type CreateInput struct {
	ID          uuid.UUID
	CategoryID  uuid.UUID
	ImageKey    string
	Amount      money.Amount
	ReceiptDate civildate.Date
}

// completeFunc sets the fields of claim that depend on the stored state of its lease.
type completeFunc func(tx *gorm.DB, scope lease.Scope, claim *model.Claim) error

// Create submits a receipt claim. If input.ID is already stored it returns that claim, and isCreated is false.
func (s *Service) Create(ctx context.Context, viewer lease.Viewer, actor audit.Actor, input CreateInput) (detail Detail, isCreated bool, err error) {
	return s.createOnce(ctx, viewer, actor, model.Claim{
		ID: input.ID, CategoryID: input.CategoryID, Kind: model.ClaimKindReceipt,
		ImageKey: input.ImageKey, Amount: input.Amount, ReceiptDate: input.ReceiptDate,
	}, nil)
}

// createOnce looks for a stored claim before it applies any rule, so that a retry succeeds whatever has changed since.
func (s *Service) createOnce(ctx context.Context, viewer lease.Viewer, actor audit.Actor, claim model.Claim, complete completeFunc) (detail Detail, isCreated bool, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockID(tx, claim.ID); err != nil {
			return err
		}
		var storedCount int64
		if err := tx.Model(&model.Claim{}).Where("id = ?", claim.ID).Count(&storedCount).Error; err != nil {
			return fmt.Errorf("look for claim %s: %w", claim.ID, err)
		}
		if isCreated = storedCount == 0; isCreated {
			if err := prepareClaim(tx, viewer, &claim, complete); err != nil {
				return err
			}
			if err := s.insertClaim(tx, actor, claim); err != nil {
				return err
			}
		}
		detail, err = loadDetail(tx, viewer.DriverID, claim.ID)
		return err
	})
	return detail, isCreated, err
}

func prepareClaim(tx *gorm.DB, viewer lease.Viewer, claim *model.Claim, complete completeFunc) error {
	_, scope, err := budget.FindCategory(tx, viewer, claim.CategoryID)
	if err != nil {
		return err
	}
	if err := scope.RequireOpen(); err != nil {
		return err
	}
	if complete != nil {
		if err := complete(tx, scope, claim); err != nil {
			return err
		}
	}
	if err := validateLimits(claim.Amount, claim.ReceiptDate, viewer.Today); err != nil {
		return err
	}
	upload, err := lockUpload(tx, viewer.DriverID, claim.ImageKey)
	if err != nil {
		return err
	}
	claim.ProviderID, claim.LeaseID = scope.Provider.ID, scope.Lease.ID
	if claim.Kind == model.ClaimKindReceipt {
		claim.OCRAmount, claim.OCRDate = upload.OCRAmount, upload.OCRDate
	}
	return nil
}

func (s *Service) insertClaim(tx *gorm.DB, actor audit.Actor, claim model.Claim) error {
	now := s.Clock.Now()
	claim.State, claim.CreatedAt, claim.UpdatedAt = model.ClaimSubmitted, now, now
	if err := tx.Create(&claim).Error; err != nil {
		return fmt.Errorf("create claim %s: %w", claim.ID, err)
	}
	_, err := recordStateChanges(tx, actor, now, []uuid.UUID{claim.ID})
	return err
}

func validateLimits(amount money.Amount, receiptDate, today civildate.Date) error {
	switch {
	case !amount.IsPositive() || amount.GreaterThan(maxAmount):
		return apperror.InvalidField("amount", "amount_out_of_range", "amount %s must be above 0 and at most %s", amount, maxAmount)
	case receiptDate.After(today):
		return apperror.InvalidField("receipt_date", "receipt_date_in_future", "receipt_date %s is after today, %s", receiptDate, today)
	case receiptDate.Before(today.AddMonths(-maxReceiptAgeMonths)):
		return apperror.InvalidField("receipt_date", "receipt_date_too_old", "receipt_date %s is more than %d months ago", receiptDate, maxReceiptAgeMonths)
	default:
		return nil
	}
}

// lockUpload keeps DeleteUnusedUploads from deleting the upload before the claim commits.
func lockUpload(tx *gorm.DB, driverID uuid.UUID, imageKey string) (model.Upload, error) {
	var upload model.Upload
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&upload, "image_key = ? AND driver_id = ?", imageKey, driverID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return upload, apperror.InvalidField("image_key", "unknown_image", "image_key %q is not an upload of this driver", imageKey)
	}
	return upload, database.WrapLookupError(err, "upload", imageKey)
}
