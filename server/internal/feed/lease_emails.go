package feed

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/auth"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

const actionEmailChanged = "driver.email_changed"

// emailRequest is a row that gives its driver another address. oldEmail is empty for a driver who has none.
type emailRequest struct {
	target
	oldEmail       string
	newEmail       string
	isRowUnchanged bool
}

// emailHolder is the driver, of any provider, who has an address.
type emailHolder struct {
	ID         uuid.UUID
	ProviderID uuid.UUID
	DriverRef  string
	Email      string
}

func readEmails(rows []*row) []string {
	emails := make([]string, len(rows))
	for index, row := range rows {
		if !row.isEmailOptional || row.hasValue("email") {
			emails[index] = readRequired(row, "email", parseEmail)
		}
	}
	return emails
}

// assignEmails runs after every lease is written, so the order of the rows does not matter:
// one file can close a lease and pass its address on, or swap two addresses.
func (i *leaseImporter) assignEmails() error {
	if len(i.emailRequests) == 0 {
		return nil
	}
	requests := slices.SortedFunc(maps.Values(i.emailRequests), func(a, b emailRequest) int { return cmp.Compare(a.rowNumber, b.rowNumber) })
	holders, hasOpenLease, err := i.loadEmailClaimants(requests)
	if err != nil {
		return err
	}
	// newEmails maps each driver whose address changes to the new one, or to nil.
	newEmails := map[uuid.UUID]*string{}
	for _, request := range requests {
		driverID := request.lease.DriverID
		if holder, isHeld := holders[request.newEmail]; isHeld {
			// A full export still lists a former driver with the address that has been passed on.
			if request.oldEmail == "" && !hasOpenLease[driverID] {
				continue
			}
			if hasOpenLease[holder.ID] {
				i.addRowError(request.rowNumber, "email", "%q belongs to another driver with an open lease", request.newEmail)
				continue
			}
			newEmails[holder.ID] = nil
			i.recordEmailRelease(holder)
		}
		holders[request.newEmail] = emailHolder{ID: driverID, ProviderID: i.Provider.ID, Email: request.newEmail}
		newEmails[driverID] = &request.newEmail
		i.recordEmailChange(request)
	}
	if len(i.rowErrors) > 0 {
		return nil
	}
	return saveEmails(i.tx, newEmails)
}

// loadEmailClaimants returns who holds each requested address and is not leaving it, and which drivers have an open lease.
func (i *leaseImporter) loadEmailClaimants(requests []emailRequest) (map[string]emailHolder, map[uuid.UUID]bool, error) {
	emails, driverIDs := make([]string, len(requests)), make([]uuid.UUID, len(requests))
	for index, request := range requests {
		emails[index], driverIDs[index] = request.newEmail, request.lease.DriverID
	}
	holders, err := findEmailHolders(i.tx, emails)
	if err != nil {
		return nil, nil, err
	}
	for email, holder := range holders {
		if _, isLeaving := i.emailRequests[holder.ID]; isLeaving {
			delete(holders, email)
		}
		driverIDs = append(driverIDs, holder.ID)
	}
	hasOpenLease := map[uuid.UUID]bool{}
	for batch := range slices.Chunk(driverIDs, database.BatchSize) {
		var leases []model.Lease
		if err := i.tx.Select("driver_id", "closed_on").Where("driver_id = ANY(?)", database.Array(batch)).Find(&leases).Error; err != nil {
			return nil, nil, fmt.Errorf("read leases of %d drivers: %w", len(batch), err)
		}
		for _, lease := range leases {
			hasOpenLease[lease.DriverID] = hasOpenLease[lease.DriverID] || !lease.IsClosed(i.today)
		}
	}
	return holders, hasOpenLease, nil
}

func (i *leaseImporter) recordEmailChange(request emailRequest) {
	if request.isRowUnchanged {
		i.result.UnchangedCount--
		i.result.UpdatedCount++
	}
	i.recordDifferences(request.target, actionEmailChanged, []model.AuditChange{{Field: "email", OldValue: request.oldEmail, NewValue: request.newEmail}})
}

// recordEmailRelease writes no entry for another provider's driver, which would show one provider's staff to the other.
func (i *leaseImporter) recordEmailRelease(holder emailHolder) {
	if holder.ProviderID == i.Provider.ID {
		changes := []model.AuditChange{{Field: "email", OldValue: holder.Email}}
		i.auditEntries = append(i.auditEntries, audit.Entry{Action: actionEmailChanged, Subject: holder.DriverRef, Changes: changes})
	}
}

func findEmailHolders(tx *gorm.DB, emails []string) (map[string]emailHolder, error) {
	query := tx.Table("drivers").Select("id", "provider_id", "driver_ref", "email").Where("email = ANY(?)", database.Array(emails))
	return findByKey(query, func(holder emailHolder) string { return holder.Email })
}

// saveEmails clears every address before it sets any, because the unique index is checked row by row.
func saveEmails(tx *gorm.DB, newEmails map[uuid.UUID]*string) error {
	driverIDs := slices.Collect(maps.Keys(newEmails))
	emails := make([]*string, len(driverIDs))
	for index, driverID := range driverIDs {
		emails[index] = newEmails[driverID]
	}
	if err := tx.Exec("UPDATE drivers SET email = NULL WHERE id = ANY(?)", database.Array(driverIDs)).Error; err != nil {
		return fmt.Errorf("clear emails of %d drivers: %w", len(driverIDs), err)
	}
	err := tx.Exec(`UPDATE drivers SET email = changed.email FROM unnest(?::uuid[], ?::text[]) AS changed (id, email) WHERE drivers.id = changed.id`,
		database.Array(driverIDs), database.Array(emails)).Error
	if err != nil {
		return describeEmailRace(fmt.Errorf("set emails of %d drivers: %w", len(driverIDs), err))
	}
	return auth.RevokeDriverAccess(tx, driverIDs)
}

// describeEmailRace covers the one conflict that the provider's lock does not: addresses are unique across providers.
func describeEmailRace(err error) error {
	if database.IsUniqueViolation(err, "drivers_email_key") {
		return apperror.Conflict("import_in_progress", "another provider's import took one of the email addresses; try again")
	}
	return err
}
