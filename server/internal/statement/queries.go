package statement

import (
	"context"
	"fmt"
	"os"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

var nonAlphanumericPattern = regexp.MustCompile(`[^A-Za-z0-9]+`)

// Row is a statement with the names of its lease and driver.
type Row struct {
	model.Statement
	lease.Identity
}

// FileName returns a name that is safe on any file system, such as "Statement-EXA482-2026-10-01-to-2026-12-31.pdf".
func (r Row) FileName() string {
	return fmt.Sprintf("Statement-%s-%s-to-%s.pdf", nonAlphanumericPattern.ReplaceAllString(r.Rego, ""), r.PeriodStart, r.PeriodEnd)
}

var (
	latestPeriodFirst = paging.Order[Row, civildate.Date]{
		Column: "s.period_end", IDColumn: "s.id", IsDescending: true,
		GetKey: func(row Row) (civildate.Date, uuid.UUID) { return row.PeriodEnd, row.ID },
	}
	latestUploadFirst = paging.Order[Row, time.Time]{
		Column: "s.updated_at", IDColumn: "s.id", IsDescending: true,
		GetKey: func(row Row) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
	}
)

// List returns a page of a lease's statements, latest period first.
func (s *Service) List(ctx context.Context, scope lease.Scope, page paging.Request) (paging.Page[Row], error) {
	return paging.Find(selectRows(s.DB.WithContext(ctx)).Where("s.lease_id = ?", scope.Lease.ID), page, latestPeriodFirst)
}

// ListForProvider returns a page of the provider's statements for leaseIDs, latest upload first. A nil leaseIDs selects all.
func (s *Service) ListForProvider(ctx context.Context, providerID uuid.UUID, leaseIDs []uuid.UUID, page paging.Request) (paging.Page[Row], error) {
	query := selectRows(s.DB.WithContext(ctx)).Where("s.provider_id = ?", providerID)
	if leaseIDs != nil {
		query = query.Where("s.lease_id = ANY(?)", database.Array(leaseIDs))
	}
	return paging.Find(query, page, latestUploadFirst)
}

// Open opens the PDF of the driver's statement statementID. The caller closes it.
func (s *Service) Open(ctx context.Context, driverID, statementID uuid.UUID) (Row, *os.File, error) {
	var row Row
	if err := selectRows(s.DB.WithContext(ctx)).Take(&row, "s.id = ? AND l.driver_id = ?", statementID, driverID).Error; err != nil {
		return row, nil, database.WrapLookupError(err, "statement", statementID)
	}
	file, err := s.Media.Open(row.PDFKey)
	return row, file, err
}

// OpenForProvider opens the PDF of the provider's statement statementID. The caller closes it.
func (s *Service) OpenForProvider(ctx context.Context, providerID, statementID uuid.UUID) (Row, *os.File, error) {
	row, err := findForProvider(s.DB.WithContext(ctx), providerID, statementID)
	if err != nil {
		return row, nil, err
	}
	file, err := s.Media.Open(row.PDFKey)
	return row, file, err
}

func findForProvider(db *gorm.DB, providerID, statementID uuid.UUID) (Row, error) {
	var row Row
	err := selectRows(db).Take(&row, "s.id = ? AND s.provider_id = ?", statementID, providerID).Error
	return row, database.WrapLookupError(err, "statement", statementID)
}

func selectRows(db *gorm.DB) *gorm.DB {
	return db.Table("statements s").Select("s.*, " + lease.IdentityColumns).Joins(lease.BuildIdentityJoin("s.lease_id"))
}
