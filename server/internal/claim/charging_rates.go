package claim

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

var (
	minCentsPerKm = decimal.RequireFromString("0.01")
	maxCentsPerKm = decimal.RequireFromString("9999.99")
)

// ListRates returns the provider's home charging rates, earliest first.
func (s *Service) ListRates(ctx context.Context, providerID uuid.UUID) ([]model.ChargingRate, error) {
	return loadRates(s.DB.WithContext(ctx), providerID)
}

// SaveRate adds a rate, or replaces the one with the same effectiveFrom. Claims already submitted keep their amounts.
func (s *Service) SaveRate(ctx context.Context, actor audit.Actor, effectiveFrom civildate.Date, centsPerKm decimal.Decimal) error {
	if centsPerKm.LessThan(minCentsPerKm) || centsPerKm.GreaterThan(maxCentsPerKm) || !centsPerKm.Equal(centsPerKm.Round(2)) {
		return apperror.InvalidField("cents_per_km", "rate_out_of_range",
			"cents_per_km must be from %s to %s with at most 2 decimal places", minCentsPerKm, maxCentsPerKm)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var previous model.ChargingRate
		if err := tx.Find(&previous, "provider_id = ? AND effective_from = ?", actor.ProviderID, effectiveFrom).Error; err != nil {
			return fmt.Errorf("read charging rate from %s: %w", effectiveFrom, err)
		}
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "provider_id"}, {Name: "effective_from"}},
			DoUpdates: clause.AssignmentColumns([]string{"cents_per_km"}),
		}).Create(&model.ChargingRate{ID: model.NewID(), ProviderID: actor.ProviderID, EffectiveFrom: effectiveFrom, CentsPerKm: centsPerKm}).Error
		if err != nil {
			return fmt.Errorf("save charging rate from %s: %w", effectiveFrom, err)
		}
		change := model.AuditChange{NewValue: centsPerKm.StringFixed(2)}
		if previous.ID != uuid.Nil {
			change.OldValue = previous.CentsPerKm.StringFixed(2)
		}
		return s.recordRateChange(tx, actor, "charging_rate.saved", effectiveFrom, change)
	})
}

// DeleteRate deletes the provider's rate rateID.
func (s *Service) DeleteRate(ctx context.Context, actor audit.Actor, rateID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var rate model.ChargingRate
		err := tx.Raw("DELETE FROM charging_rates WHERE id = ? AND provider_id = ? RETURNING *", rateID, actor.ProviderID).Take(&rate).Error
		if err != nil {
			return database.WrapLookupError(err, "charging rate", rateID)
		}
		return s.recordRateChange(tx, actor, "charging_rate.deleted", rate.EffectiveFrom, model.AuditChange{OldValue: rate.CentsPerKm.StringFixed(2)})
	})
}

func (s *Service) recordRateChange(tx *gorm.DB, actor audit.Actor, action string, effectiveFrom civildate.Date, change model.AuditChange) error {
	change.Field = "cents_per_km"
	entry := audit.Entry{Action: action, Subject: "Home charging rate from " + effectiveFrom.String(), Changes: []model.AuditChange{change}}
	if err := audit.Record(tx, actor, s.Clock.Now(), entry); err != nil {
		return err
	}
	return live.Publish(tx, actor.ProviderID, live.TopicClaims)
}

func loadRates(db *gorm.DB, providerID uuid.UUID) ([]model.ChargingRate, error) {
	var rates []model.ChargingRate
	if err := db.Where("provider_id = ?", providerID).Order("effective_from").Find(&rates).Error; err != nil {
		return nil, fmt.Errorf("read charging rates of provider %s: %w", providerID, err)
	}
	return rates, nil
}
