package feed

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

// lockForUpdate holds back other writers of a row, and not the inserts that refer to it.
var lockForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// leaseIdentity is the part of a lease that the other imports need.
type leaseIdentity struct {
	ID       uuid.UUID
	DriverID uuid.UUID
	LeaseRef string
}

func getLeaseIdentity(lease model.Lease) leaseIdentity {
	return leaseIdentity{ID: lease.ID, DriverID: lease.DriverID, LeaseRef: lease.LeaseRef}
}

// categoryKey matches the unique index on a lease's category names, which ignores case.
type categoryKey struct {
	leaseID       uuid.UUID
	lowercaseName string
}

func newCategoryKey(leaseID uuid.UUID, name string) categoryKey {
	return categoryKey{leaseID: leaseID, lowercaseName: strings.ToLower(name)}
}

func getCategoryKey(category model.BudgetCategory) categoryKey {
	return newCategoryKey(category.LeaseID, category.Name)
}

// findByKey runs query and indexes its rows.
func findByKey[Key comparable, Record any](query *gorm.DB, getKey func(Record) Key) (map[Key]Record, error) {
	var records []Record
	if err := query.Find(&records).Error; err != nil {
		return nil, fmt.Errorf("read %T: %w", records, err)
	}
	recordsByKey := make(map[Key]Record, len(records))
	for _, record := range records {
		recordsByKey[getKey(record)] = record
	}
	return recordsByKey, nil
}

// selectByReference selects, as "found", the provider's rows of table whose columnName is among references.
// The LIMIT forces one index lookup per reference. With `= ANY`, PostgreSQL scans all of a provider's rows
// for each batch while its statistics say that there are few, as they do throughout a first import.
func (c *changeSet) selectByReference(table, columnName string, references []string) *gorm.DB {
	lookup := c.tx.Table(table).Where("provider_id = ? AND "+columnName+" = reference", c.Provider.ID).Limit(1)
	return c.tx.Table("(SELECT match.* FROM unnest(?::text[]) AS reference, LATERAL (?) AS match) AS found", database.Array(references), lookup)
}

func readReferences(rows []*row, columnName string) []string {
	references := make([]string, len(rows))
	for index, row := range rows {
		references[index] = readRequired(row, columnName, cell.ParseReference)
	}
	return references
}

// findLeases returns the lease that each row names and their IDs. It refuses a row whose lease is unknown.
func (c *changeSet) findLeases(rows []*row) ([]leaseIdentity, []uuid.UUID, error) {
	references := readReferences(rows, "lease_ref")
	leasesByRef, err := findByKey(c.selectByReference("leases", "lease_ref", references).Select("id", "driver_id", "lease_ref"),
		func(lease leaseIdentity) string { return lease.LeaseRef })
	if err != nil {
		return nil, nil, err
	}
	leases, leaseIDs := make([]leaseIdentity, len(rows)), make([]uuid.UUID, len(rows))
	for index, reference := range references {
		lease, isFound := leasesByRef[reference]
		if !isFound && reference != "" {
			rows[index].refuse("lease_ref", "no lease has the reference %q; import the lease first", reference)
		}
		leases[index], leaseIDs[index] = lease, lease.ID
	}
	return leases, leaseIDs, nil
}

// upsert inserts records, and sets updatedColumns of those whose keyColumn is already stored.
func upsert[Record any](tx *gorm.DB, records []Record, keyColumn string, updatedColumns ...string) error {
	if len(records) == 0 {
		return nil
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: keyColumn}}, DoUpdates: clause.AssignmentColumns(updatedColumns)}
	if err := tx.Clauses(onConflict).Create(&records).Error; err != nil {
		return fmt.Errorf("write %d rows of %T: %w", len(records), records, err)
	}
	return nil
}
