package claim

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/odometer"
	"novalane/server/internal/receipt"
)

// HomeCharging holds what a home charging claim can cover. Every other field is empty unless IsAvailable is set.
type HomeCharging struct {
	odometer.History
	IsAvailable             bool
	Rates                   []model.ChargingRate
	SuggestedStartReadingID *uuid.UUID
	SuggestedEndReadingID   *uuid.UUID
	SuggestedCategoryID     *uuid.UUID
}

// HomeChargingInput is a claim for the distance between two readings. ImageKey is a photo of the odometer.
type HomeChargingInput struct {
	ID             uuid.UUID
	CategoryID     uuid.UUID
	ImageKey       string
	StartReadingID uuid.UUID
	EndReadingID   uuid.UUID
}

// GetHomeCharging returns the lease's rates and readings, and suggests the longest unclaimed range up to the latest reading.
func (s *Service) GetHomeCharging(ctx context.Context, scope lease.Scope) (HomeCharging, error) {
	charging, err := loadHomeCharging(s.DB.WithContext(ctx), scope)
	if err != nil || !charging.IsAvailable {
		return charging, err
	}
	for _, start := range charging.Readings {
		end := charging.Readings[len(charging.Readings)-1]
		if estimate, err := charging.estimateRange(start, end); err == nil && validateLimits(estimate.Amount, end.Date, scope.Today) == nil {
			charging.SuggestedStartReadingID, charging.SuggestedEndReadingID = &start.ID, &end.ID
			break
		}
	}
	charging.SuggestedCategoryID, err = s.suggestCategory(ctx, scope, receipt.TopicCharging)
	return charging, err
}

// EstimateHomeCharging computes the amount that a claim between two readings would have.
func (s *Service) EstimateHomeCharging(ctx context.Context, scope lease.Scope, startReadingID, endReadingID uuid.UUID) (ChargingEstimate, error) {
	charging, err := loadHomeCharging(s.DB.WithContext(ctx), scope)
	if err != nil {
		return ChargingEstimate{}, err
	}
	return charging.estimateByID(startReadingID, endReadingID)
}

// CreateHomeCharging submits a home charging claim, dated as its end reading. It treats a stored input.ID as Create does.
func (s *Service) CreateHomeCharging(ctx context.Context, viewer lease.Viewer, actor audit.Actor, input HomeChargingInput) (detail Detail, isCreated bool, err error) {
	draft := model.Claim{ID: input.ID, CategoryID: input.CategoryID, Kind: model.ClaimKindHomeCharging, ImageKey: input.ImageKey}
	return s.createOnce(ctx, viewer, actor, draft, func(tx *gorm.DB, scope lease.Scope, claim *model.Claim) error {
		scope, err := odometer.LockLease(tx, scope)
		if err != nil {
			return err
		}
		charging, err := loadHomeCharging(tx, scope)
		if err != nil {
			return err
		}
		estimate, err := charging.estimateByID(input.StartReadingID, input.EndReadingID)
		if err != nil {
			return err
		}
		claim.Amount = estimate.Amount
		claim.StartKm, claim.StartDate = &estimate.Start.ReadingKm, &estimate.Start.Date
		claim.EndKm, claim.ReceiptDate = &estimate.End.ReadingKm, estimate.End.Date
		return nil
	})
}

func loadHomeCharging(db *gorm.DB, scope lease.Scope) (HomeCharging, error) {
	if !scope.Lease.IsElectric || scope.Lease.IsClosed(scope.Today) || !scope.Provider.Features.Has(model.FeatureKilometres) {
		return HomeCharging{}, nil
	}
	rates, err := loadRates(db, scope.Provider.ID)
	if err != nil || len(rates) == 0 {
		return HomeCharging{}, err
	}
	history, err := odometer.LoadHistory(db, scope)
	return HomeCharging{History: history, IsAvailable: true, Rates: rates}, err
}

func (c HomeCharging) estimateByID(startReadingID, endReadingID uuid.UUID) (ChargingEstimate, error) {
	if !c.IsAvailable {
		return ChargingEstimate{}, apperror.InvalidField("lease_id", "home_charging_unavailable",
			"home charging needs an open electric lease, and a provider with charging rates and the km feature")
	}
	start, hasStart := c.FindReading(startReadingID)
	end, hasEnd := c.FindReading(endReadingID)
	if !hasStart || !hasEnd {
		return ChargingEstimate{}, apperror.InvalidField("end_reading_id", "invalid_reading_range",
			"start_reading_id %s and end_reading_id %s must be current readings of the lease", startReadingID, endReadingID)
	}
	return c.estimateRange(start, end)
}

func (c HomeCharging) estimateRange(start, end odometer.Reading) (ChargingEstimate, error) {
	estimate, err := calculateChargingEstimate(start, end, c.Rates)
	if err != nil {
		return ChargingEstimate{}, err
	}
	for _, claimed := range c.ClaimedRanges {
		if start.ReadingKm < claimed.EndKm && claimed.StartKm < end.ReadingKm {
			return ChargingEstimate{}, apperror.Conflict("distance_already_claimed", "an active claim covers %d km to %d km", claimed.StartKm, claimed.EndKm)
		}
	}
	return estimate, nil
}
