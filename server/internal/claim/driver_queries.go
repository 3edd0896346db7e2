package claim

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// Row is a claim with the name of its category, which a trigger copies to the claim when it is inserted.
type Row struct {
	model.Claim
	CategoryName string
}

// Detail is a claim with its events, oldest first.
type Detail struct {
	Row
	Events []model.ClaimEvent
}

var newestFirst = paging.Order[Row, time.Time]{
	Column: "c.created_at", IDColumn: "c.id", IsDescending: true,
	GetKey: func(row Row) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of a lease's claims in state, newest first. The empty state selects all.
func (s *Service) List(ctx context.Context, scope lease.Scope, state model.ClaimState, page paging.Request) (paging.Page[Row], error) {
	query := selectRows(s.DB.WithContext(ctx)).Where("c.lease_id = ?", scope.Lease.ID)
	return paging.Find(Filter{State: state}.apply(query), page, newestFirst)
}

// Get returns the driver's claim claimID.
func (s *Service) Get(ctx context.Context, driverID, claimID uuid.UUID) (Detail, error) {
	return loadDetail(s.DB.WithContext(ctx), driverID, claimID)
}

// OpenImage opens the photo of the driver's claim claimID. The caller closes it.
func (s *Service) OpenImage(ctx context.Context, driverID, claimID uuid.UUID) (*os.File, error) {
	row, err := findForDriver(s.DB.WithContext(ctx), driverID, claimID)
	if err != nil {
		return nil, err
	}
	return s.Media.Open(row.ImageKey)
}

func selectRows(db *gorm.DB) *gorm.DB { return db.Table("claims c").Select("c.*") }

func findForDriver(db *gorm.DB, driverID, claimID uuid.UUID) (Row, error) {
	var row Row
	err := selectRows(db).Joins("JOIN leases l ON l.id = c.lease_id").Take(&row, "c.id = ? AND l.driver_id = ?", claimID, driverID).Error
	return row, database.WrapLookupError(err, "claim", claimID)
}

func loadDetail(db *gorm.DB, driverID, claimID uuid.UUID) (Detail, error) {
	row, err := findForDriver(db, driverID, claimID)
	if err != nil {
		return Detail{}, err
	}
	events, err := loadEvents(db, claimID)
	return Detail{Row: row, Events: events}, err
}

// loadEvents orders by the state machine, because the clocks of two instances can disagree.
func loadEvents(db *gorm.DB, claimID uuid.UUID) ([]model.ClaimEvent, error) {
	var events []model.ClaimEvent
	err := db.Where("claim_id = ?", claimID).Order("CASE state WHEN 'submitted' THEN 1 WHEN 'reimbursed' THEN 3 ELSE 2 END").Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("read events of claim %s: %w", claimID, err)
	}
	return events, nil
}
