package lease

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// MaxMatchCount bounds the work of FindMatches.
const MaxMatchCount = 200

// Text is common if it matches minCommonMatchCount of the first sampleLeaseCount leases.
const (
	sampleLeaseCount    = 100
	minCommonMatchCount = 5
)

// These are the expressions of the trigram indexes leases_search_idx and drivers_search_idx.
const (
	leaseText  = `replace(l.lease_ref || '|' || l.rego, ' ', '')`
	driverText = `(coalesce(d.name, '') || '|' || coalesce(d.email, '') || '|' || d.driver_ref)`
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

// Matches holds the leases that a search found. IsPartial is set when there are more than MaxMatchCount.
type Matches struct {
	LeaseIDs  []uuid.UUID
	IsPartial bool
}

// FindMatches returns the provider's leases whose reference, rego, or driver's name, email or reference contains text.
// One or two letters or digits must start a word. Case is ignored, and so are spaces in a lease reference or rego.
// A driver's whole email matches that driver alone.
func (s *Service) FindMatches(ctx context.Context, providerID uuid.UUID, text string) (Matches, error) {
	if strings.Contains(text, "@") {
		if matches, err := s.findByEmail(ctx, providerID, text); err != nil || len(matches.LeaseIDs) > 0 {
			return matches, err
		}
	}
	leaseIDs := []uuid.UUID{}
	err := s.selectMatchingIDs(ctx, providerID, text, new(MaxMatchCount+1)).Scan(&leaseIDs).Error
	if err != nil {
		return Matches{}, fmt.Errorf("search leases of provider %s: %w", providerID, err)
	}
	return Matches{LeaseIDs: leaseIDs, IsPartial: len(leaseIDs) > MaxMatchCount}, nil
}

// findByEmail uses the unique index. The trigram index is slow for an email, whose domain most drivers share.
func (s *Service) findByEmail(ctx context.Context, providerID uuid.UUID, email string) (matches Matches, err error) {
	err = s.selectRows(ctx, providerID).Select("l.id").Where("d.email = ?", strings.ToLower(email)).Scan(&matches.LeaseIDs).Error
	if err != nil {
		return Matches{}, fmt.Errorf("search leases of provider %s by email: %w", providerID, err)
	}
	return matches, nil
}

// Search returns a page of the provider's leases that match text as in FindMatches, by reference. Empty text matches all.
func (s *Service) Search(ctx context.Context, providerID uuid.UUID, text string, page paging.Request) (paging.Page[Row], error) {
	query := s.selectRows(ctx, providerID)
	if text == "" {
		return paging.Find(query, page, byReference)
	}
	matches, err := s.FindMatches(ctx, providerID, text)
	if err != nil {
		return paging.Page[Row]{}, err
	}
	if !matches.IsPartial {
		return paging.Find(query.Where("l.id = ANY(?)", database.Array(matches.LeaseIDs)), page, byReference)
	}
	// Common text fills a page soonest by a scan in order. For other text, such as a surname, that scan would read
	// most of the leases, so the indexes supply every match.
	leaseCondition, driverCondition := buildConditions(text)
	condition := gorm.Expr("(? OR ?)", leaseCondition, driverCondition)
	sample := s.selectRows(ctx, providerID).Select("? AS is_match", condition).Order("l.lease_ref").Limit(sampleLeaseCount)
	var sampleMatchCount int64
	if err := s.DB.WithContext(ctx).Table("(?) AS sample", sample).Where("is_match").Count(&sampleMatchCount).Error; err != nil {
		return paging.Page[Row]{}, fmt.Errorf("sample leases of provider %s: %w", providerID, err)
	}
	if sampleMatchCount < minCommonMatchCount {
		condition = gorm.Expr("l.id = ANY(ARRAY(?))", s.selectMatchingIDs(ctx, providerID, text, nil))
	}
	return paging.Find(query.Where(condition), page, byReference)
}

// selectMatchingIDs takes at most limit matches from each of the two indexes. A nil limit takes all.
func (s *Service) selectMatchingIDs(ctx context.Context, providerID uuid.UUID, text string, limit *int) *gorm.DB {
	leaseCondition, driverCondition := buildConditions(text)
	return s.DB.WithContext(ctx).Raw(`
		(SELECT l.id FROM leases l WHERE l.provider_id = ? AND ? LIMIT ?)
		UNION
		(SELECT l.id FROM drivers d JOIN leases l ON l.driver_id = d.id WHERE d.provider_id = ? AND ? LIMIT ?)`,
		providerID, leaseCondition, limit, providerID, driverCondition, limit)
}

// FindRow returns the provider's lease leaseID with its driver's details.
func (s *Service) FindRow(ctx context.Context, providerID, leaseID uuid.UUID) (Row, error) {
	var row Row
	err := s.selectRows(ctx, providerID).Where("l.id = ?", leaseID).Take(&row).Error
	return row, database.WrapLookupError(err, "lease", leaseID)
}

func buildConditions(text string) (leaseCondition, driverCondition clause.Expr) {
	return database.BuildSearchCondition(leaseText, strings.ReplaceAll(text, " ", "")), database.BuildSearchCondition(driverText, text)
}

func (s *Service) selectRows(ctx context.Context, providerID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("leases l").
		Select("l.*, d.driver_ref, d.name AS driver_name, d.email AS driver_email").
		Joins("JOIN drivers d ON d.id = l.driver_id").Where("l.provider_id = ?", providerID)
}
