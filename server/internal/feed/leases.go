package feed

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

var (
	parseTermMonths   = newIntegerParser(1, 120)
	parseKilometres   = newIntegerParser(0, 9_999_999)
	parsePayFrequency = newChoiceParser[model.PayFrequency](payFrequencies)
)

var updatedLeaseColumns = []string{
	"vehicle", "rego", "start_date", "term_months", "residual_amount", "residual_includes_gst", "annual_km_allowance",
	"next_deduction_amount", "next_deduction_date", "pay_frequency", "registration_due", "next_service_due",
	"start_odometer_km", "is_electric", "closed_on", "updated_at",
}

type leaseImporter struct {
	*changeSet
	leaseRefs     keyIndex
	driverEmails  driverValueIndex
	driverNames   driverValueIndex
	emailRequests map[uuid.UUID]emailRequest
}

// leaseBatch holds the stored rows that a batch names, and what it will write.
type leaseBatch struct {
	leasesByRef  map[string]model.Lease
	driversByRef map[string]model.Driver
	// heldEmails holds the addresses of the batch that some driver has.
	heldEmails   map[string]bool
	driverWrites map[uuid.UUID]model.Driver
	leaseWrites  []model.Lease
	movedStarts  []movedStart
}

func newLeaseImporter(changes *changeSet) importer {
	return &leaseImporter{
		changeSet: changes, leaseRefs: keyIndex{}, driverEmails: driverValueIndex{}, driverNames: driverValueIndex{},
		emailRequests: map[uuid.UUID]emailRequest{},
	}
}

func (i *leaseImporter) importBatch(rows []*row) error {
	leaseRefs, driverRefs, emails := readReferences(rows, "lease_ref"), readReferences(rows, "driver_ref"), readEmails(rows)
	batch, err := i.loadBatch(leaseRefs, driverRefs, emails)
	if err != nil {
		return err
	}
	for index, row := range rows {
		i.importRow(batch, row, leaseRefs[index], driverRefs[index], emails[index])
	}
	drivers := slices.SortedFunc(maps.Values(batch.driverWrites), func(a, b model.Driver) int { return slices.Compare(a.ID[:], b.ID[:]) })
	if err := upsert(i.tx, drivers, "id", "name"); err != nil {
		return describeEmailRace(err)
	}
	if err := upsert(i.tx, batch.leaseWrites, "id", updatedLeaseColumns...); err != nil {
		return err
	}
	return i.checkReadings(batch.movedStarts)
}

func (i *leaseImporter) finishFile() error { return i.assignEmails() }

func (i *leaseImporter) loadBatch(leaseRefs, driverRefs, emails []string) (*leaseBatch, error) {
	leasesByRef, err := findByKey(i.selectByReference("leases", "lease_ref", leaseRefs), func(lease model.Lease) string { return lease.LeaseRef })
	if err != nil {
		return nil, err
	}
	driversByRef, err := findByKey(i.selectByReference("drivers", "driver_ref", driverRefs), func(driver model.Driver) string { return driver.DriverRef })
	if err != nil {
		return nil, err
	}
	holders, err := findEmailHolders(i.tx, emails)
	if err != nil {
		return nil, err
	}
	batch := &leaseBatch{leasesByRef: leasesByRef, driversByRef: driversByRef, heldEmails: map[string]bool{}, driverWrites: map[uuid.UUID]model.Driver{}}
	for email := range holders {
		batch.heldEmails[email] = true
	}
	return batch, nil
}

func (i *leaseImporter) importRow(batch *leaseBatch, r *row, leaseRef, driverRef, email string) {
	i.leaseRefs.requireUnique(r, "lease_ref", leaseRef)
	storedDriver := batch.driversByRef[driverRef]
	stored, isStored := batch.leasesByRef[leaseRef]
	if isStored && driverRef != "" && stored.DriverID != storedDriver.ID {
		r.refuse("driver_ref", "lease %q belongs to another driver; close it and give %q a new lease_ref", leaseRef, driverRef)
	}
	name := readOptional(r, "driver_name", cell.ParseText, storedDriver.Name)
	lease := readLease(r, stored)
	i.driverEmails.requireSame(r, "email", driverRef, email)
	i.driverNames.requireSame(r, "driver_name", driverRef, formatOptional(name))
	if r.isRefused {
		return
	}

	driver := i.prepareDriver(batch, driverRef, name, email)
	if !isStored {
		lease.ID, lease.ProviderID, lease.DriverID, lease.LeaseRef = model.NewID(), i.Provider.ID, driver.ID, leaseRef
	}
	changed := target{rowNumber: r.number, lease: getLeaseIdentity(lease), subject: leaseRef}
	isChanged := true
	if isStored {
		isChanged = i.recordUpdate(changed, formatLease(stored, storedDriver), formatLease(lease, driver))
	} else {
		i.recordCreation(changed, func() Values { return formatLease(lease, driver) })
	}
	if isChanged {
		lease.UpdatedAt = i.now
		batch.leaseWrites = append(batch.leaseWrites, lease)
	}
	if isStored && hasStartMoved(stored, lease) {
		batch.movedStarts = append(batch.movedStarts, movedStart{row: r, lease: lease})
	}
	if _, isRequested := i.emailRequests[driver.ID]; !isRequested && email != formatOptional(driver.Email) {
		i.emailRequests[driver.ID] = emailRequest{target: changed, oldEmail: formatOptional(driver.Email), newEmail: email, isRowUnchanged: !isChanged}
	}
}

// prepareDriver gives a new driver an address that nobody holds. Every other change of address waits for assignEmails.
func (i *leaseImporter) prepareDriver(batch *leaseBatch, driverRef string, name *string, email string) model.Driver {
	driver, isStored := batch.driversByRef[driverRef]
	if isStored && formatOptional(name) == formatOptional(driver.Name) {
		return driver
	}
	if !isStored {
		driver = model.Driver{ID: model.NewID(), ProviderID: i.Provider.ID, DriverRef: driverRef}
		if !batch.heldEmails[email] {
			driver.Email, batch.heldEmails[email] = &email, true
		}
	}
	driver.Name = name
	batch.driversByRef[driverRef], batch.driverWrites[driver.ID] = driver, driver
	return driver
}

// readLease returns lease with the row's values.
func readLease(r *row, lease model.Lease) model.Lease {
	lease.Vehicle = readRequired(r, "vehicle", cell.ParseText)
	lease.Rego = readRequired(r, "rego", cell.ParseReference)
	lease.StartDate = readRequired(r, "start_date", cell.ParseDate)
	lease.TermMonths = readRequired(r, "term_months", parseTermMonths)
	lease.ResidualAmount = readRequired(r, "residual_amount", parseNonNegativeAmount)
	lease.ResidualIncludesGST = readOptional(r, "residual_includes_gst", cell.ParseBoolean, lease.ResidualIncludesGST)
	lease.AnnualKmAllowance = readRequired(r, "annual_km_allowance", parseKilometres)
	lease.NextDeductionAmount = readRequired(r, "next_deduction_amount", parseNonNegativeAmount)
	lease.NextDeductionDate = readRequired(r, "next_deduction_date", cell.ParseDate)
	lease.PayFrequency = readRequired(r, "pay_frequency", parsePayFrequency)
	lease.RegistrationDue = readOptional(r, "registration_due", cell.ParseDate, lease.RegistrationDue)
	lease.NextServiceDue = readOptional(r, "next_service_due", cell.ParseDate, lease.NextServiceDue)
	lease.StartOdometerKm = readOptional(r, "start_odometer_km", parseKilometres, lease.StartOdometerKm)
	lease.IsElectric = readWithDefault(r, "is_electric", cell.ParseBoolean, lease.IsElectric, false)
	lease.ClosedOn = readOptional(r, "closed_on", cell.ParseDate, lease.ClosedOn)
	return lease
}

// driverValueIndex maps each driver_ref in a file to the first value that one column gives it.
type driverValueIndex map[string]driverValue

type driverValue struct {
	rowNumber int
	text      string
}

func (d driverValueIndex) requireSame(r *row, columnName, driverRef, text string) {
	if r.isRefused || !r.hasColumn(columnName) {
		return
	}
	first, isRepeated := d[driverRef]
	if !isRepeated {
		d[driverRef] = driverValue{rowNumber: r.number, text: text}
	} else if first.text != text {
		r.refuse(columnName, "driver %q has %q here and %q in row %d", driverRef, text, first.text, first.rowNumber)
	}
}
