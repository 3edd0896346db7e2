package feed

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/audit"
	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

// GetLeaseForm returns every lease column of the provider's lease leaseID.
func (s *Service) GetLeaseForm(ctx context.Context, provider model.Provider, leaseID uuid.UUID) (Form, error) {
	db := s.DB.WithContext(ctx)
	lease, err := findLease(db, provider.ID, leaseID)
	if err != nil {
		return Form{}, err
	}
	return loadLeaseForm(db, lease)
}

// CreateLease adds a lease, and its driver if driver_ref is new. It changes no other lease, and no stored driver's email.
func (s *Service) CreateLease(ctx context.Context, provider model.Provider, actor audit.Actor, values Values) (leaseID uuid.UUID, err error) {
	err = s.runEdit(ctx, provider, actor, model.ImportLeases, values, func(changes *changeSet, r *row) error {
		if err := changes.checkNewLease(r); err != nil {
			return err
		}
		if err := importLeaseRow(changes, r); err != nil || len(changes.rowErrors) > 0 {
			return err
		}
		_, leaseIDs, err := changes.findLeases([]*row{r})
		if err == nil {
			leaseID = leaseIDs[0]
		}
		return err
	})
	return leaseID, err
}

// UpdateLease saves the form of the provider's lease leaseID. It ignores lease_ref and driver_ref, which cannot change.
func (s *Service) UpdateLease(ctx context.Context, provider model.Provider, actor audit.Actor, leaseID uuid.UUID, form Form) error {
	return s.runEdit(ctx, provider, actor, model.ImportLeases, form.Values, func(changes *changeSet, r *row) error {
		lease, err := findLease(changes.tx.Clauses(lockForUpdate), provider.ID, leaseID)
		if err != nil {
			return err
		}
		current, err := loadLeaseForm(changes.tx, lease)
		if err != nil {
			return err
		}
		if err := form.requireCurrent(current); err != nil {
			return err
		}
		r.values["lease_ref"], r.values["driver_ref"] = current.Values["lease_ref"], current.Values["driver_ref"]
		r.isEmailOptional = current.Values["email"] == ""
		return importLeaseRow(changes, r)
	})
}

func loadLeaseForm(db *gorm.DB, lease model.Lease) (Form, error) {
	var driver model.Driver
	if err := db.Take(&driver, "id = ?", lease.DriverID).Error; err != nil {
		return Form{}, database.WrapLookupError(err, "driver", lease.DriverID)
	}
	return newForm(formatLease(lease, driver)), nil
}

func importLeaseRow(changes *changeSet, r *row) error {
	importer := newLeaseImporter(changes)
	if err := importer.importBatch([]*row{r}); err != nil {
		return err
	}
	return importer.finishFile()
}

// checkNewLease refuses what an import would take as an update. It leaves values that do not parse to the importer.
func (c *changeSet) checkNewLease(r *row) error {
	leaseRef, _ := cell.ParseReference(r.values["lease_ref"])
	var leaseCount int64
	if err := c.selectByReference("leases", "lease_ref", []string{leaseRef}).Count(&leaseCount).Error; err != nil {
		return err
	}
	if leaseCount > 0 {
		r.refuse("lease_ref", "a lease already has the reference %q", leaseRef)
	}

	driverRef, _ := cell.ParseReference(r.values["driver_ref"])
	var driver model.Driver
	if err := c.selectByReference("drivers", "driver_ref", []string{driverRef}).Find(&driver).Error; err != nil {
		return err
	}
	if email, err := parseEmail(r.values["email"]); err == nil && driver.Email != nil && *driver.Email != email {
		r.refuse("email", "driver %q has the address %s; use it, or change it on their other lease first", driverRef, *driver.Email)
	}
	if !r.hasValue("driver_name") {
		delete(r.values, "driver_name")
	}
	return nil
}
