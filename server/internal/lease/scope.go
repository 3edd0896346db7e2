package lease

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

// Viewer is a signed-in driver and the date that is "today" for their request.
type Viewer struct {
	DriverID uuid.UUID
	Provider model.Provider
	Today    civildate.Date
}

// Scope is a lease whose ownership has been checked, with the date that is "today" for the request.
type Scope struct {
	Lease    model.Lease
	Provider model.Provider
	Today    civildate.Date
}

// RequireOpen refuses a driver's change to a closed lease.
func (s Scope) RequireOpen() error {
	if s.Lease.IsClosed(s.Today) {
		return apperror.Conflict("lease_closed", "lease %s closed on %s and is read-only", s.Lease.ID, s.Lease.ClosedOn)
	}
	return nil
}

// ListForDriver returns the driver's leases, the default one first.
func (s *Service) ListForDriver(ctx context.Context, viewer Viewer) ([]model.Lease, error) {
	var leases []model.Lease
	if err := s.DB.WithContext(ctx).Where("driver_id = ?", viewer.DriverID).Find(&leases).Error; err != nil {
		return nil, fmt.Errorf("read leases of driver %s: %w", viewer.DriverID, err)
	}
	slices.SortFunc(leases, func(a, b model.Lease) int { return compareByPriority(a, b, viewer.Today) })
	return leases, nil
}

// FindForDriver returns the driver's lease leaseID, or their default lease when leaseID is nil.
func (s *Service) FindForDriver(ctx context.Context, viewer Viewer, leaseID *uuid.UUID) (Scope, error) {
	leases, err := s.ListForDriver(ctx, viewer)
	if err != nil {
		return Scope{}, err
	}
	for _, lease := range leases {
		if leaseID == nil || lease.ID == *leaseID {
			return Scope{Lease: lease, Provider: viewer.Provider, Today: viewer.Today}, nil
		}
	}
	if leaseID == nil {
		return Scope{}, apperror.New(http.StatusNotFound, "no_lease", "driver %s has no lease", viewer.DriverID)
	}
	return Scope{}, apperror.NotFound("lease %s not found", leaseID)
}

// FindForProvider returns the provider's lease leaseID, with today in the provider's time zone.
func (s *Service) FindForProvider(ctx context.Context, provider model.Provider, leaseID uuid.UUID) (Scope, error) {
	scope := Scope{Provider: provider, Today: provider.DateOf(s.Clock.Now())}
	err := s.DB.WithContext(ctx).Take(&scope.Lease, "id = ? AND provider_id = ?", leaseID, provider.ID).Error
	return scope, database.WrapLookupError(err, "lease", leaseID)
}
