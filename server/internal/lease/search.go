package lease

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// These expressions are those of the trigram indexes leases_search_idx and drivers_search_idx.
const (
	leaseSearchText  = `replace(l.lease_ref || '|' || l.rego, ' ', '')`
	driverSearchText = `(coalesce(d.name, '') || '|' || coalesce(d.email, '') || '|' || d.driver_ref)`
)

// Row is a lease with its driver's details.
type Row struct {
	model.Lease
	DriverRef   string
	DriverName  *string
	DriverEmail *string
}

var byReference = paging.Order[Row, string]{
	Column: "l.lease_ref", IDColumn: "l.id",
	GetKey: func(row Row) (string, uuid.UUID) { return row.LeaseRef, row.ID },
}

// Search returns a page of the provider's leases that MatchSearch selects, by reference. Empty text selects all.
func (s *Service) Search(ctx context.Context, providerID uuid.UUID, text string, page paging.Request) (paging.Page[Row], error) {
	query := s.selectRows(ctx, providerID)
	if text != "" {
		query = query.Where("l.id IN (?)", MatchSearch(s.DB, providerID, text))
	}
	return paging.Find(query, page, byReference)
}

// FindRow returns the provider's lease leaseID with its driver's details.
func (s *Service) FindRow(ctx context.Context, providerID, leaseID uuid.UUID) (Row, error) {
	var row Row
	err := s.selectRows(ctx, providerID).Where("l.id = ?", leaseID).Take(&row).Error
	return row, database.WrapLookupError(err, "lease", leaseID)
}

// MatchSearch returns a subquery of the IDs of the provider's leases whose reference, rego, or driver's name,
// email or reference contains text. Case is ignored, and so are spaces in a lease reference or rego.
func MatchSearch(db *gorm.DB, providerID uuid.UUID, text string) *gorm.DB {
	return db.Raw(`
		SELECT l.id FROM leases l WHERE l.provider_id = ? AND `+leaseSearchText+` ILIKE ?
		UNION ALL
		SELECT l.id FROM drivers d JOIN leases l ON l.driver_id = d.id WHERE d.provider_id = ? AND `+driverSearchText+` ILIKE ?`,
		providerID, database.BuildContainsPattern(strings.ReplaceAll(text, " ", "")),
		providerID, database.BuildContainsPattern(text))
}

func (s *Service) selectRows(ctx context.Context, providerID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("leases l").
		Select("l.*, d.driver_ref, d.name AS driver_name, d.email AS driver_email").
		Joins("JOIN drivers d ON d.id = l.driver_id").Where("l.provider_id = ?", providerID)
}
