package feed

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/audit"
	"novalane/server/internal/budget"
	"novalane/server/internal/civildate"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

const (
	maxSampleCreatedCount = 10
	maxSampleUpdatedCount = 20
	// maxAudienceCount is the number of drivers above which one provider-wide live update replaces theirs.
	maxAudienceCount = 200
)

// changeSet gathers what one import or edit does inside its transaction.
type changeSet struct {
	Request
	tx       *gorm.DB
	now      time.Time
	today    civildate.Date
	location *time.Location
	// isEdit gives a created row its own audit entry. An import counts its created rows in one entry.
	isEdit           bool
	result           model.ImportResult
	rowErrors        []model.ImportRowError
	auditEntries     []audit.Entry
	changedLeaseIDs  map[uuid.UUID]bool
	changedDriverIDs map[uuid.UUID]bool
}

// target is the stored row that a file's row describes.
type target struct {
	rowNumber int
	lease     leaseIdentity
	subject   string
}

func newChangeSet(tx *gorm.DB, request Request, now time.Time) *changeSet {
	return &changeSet{
		Request: request, tx: tx, now: now, today: request.Provider.DateOf(now), location: request.Provider.Location(),
		changedLeaseIDs: map[uuid.UUID]bool{}, changedDriverIDs: map[uuid.UUID]bool{},
	}
}

func (c *changeSet) newRow(number int, values Values) *row {
	return &row{number: number, values: values, changes: c}
}

// recordCreation calls formatValues only when the sample or the audit log needs them.
func (c *changeSet) recordCreation(created target, formatValues func() Values) {
	c.result.CreatedCount++
	c.markChanged(created.lease)
	if c.result.CreatedCount > maxSampleCreatedCount {
		return
	}
	differences := c.compareValues(nil, formatValues())
	c.addSample(created, true, differences)
	if c.isEdit {
		c.addAuditEntry(created, definitions[c.Kind].entityName+".created", differences)
	}
}

// recordUpdate counts the row as updated or unchanged, and reports whether it was updated.
func (c *changeSet) recordUpdate(updated target, oldValues, newValues Values) bool {
	differences := c.compareValues(oldValues, newValues)
	if len(differences) == 0 {
		c.result.UnchangedCount++
		return false
	}
	c.result.UpdatedCount++
	c.recordDifferences(updated, definitions[c.Kind].entityName+".updated", differences)
	return true
}

// recordDifferences keeps a snapshot that only has a later as_of out of the audit log, which nightly imports would fill.
func (c *changeSet) recordDifferences(updated target, action string, differences []model.AuditChange) {
	c.markChanged(updated.lease)
	if len(c.result.SampleChanges) < min(c.result.CreatedCount, maxSampleCreatedCount)+maxSampleUpdatedCount {
		c.addSample(updated, false, differences)
	}
	if c.isEdit || len(differences) > 1 || differences[0].Field != "as_of" {
		c.addAuditEntry(updated, action, differences)
	}
}

func (c *changeSet) compareValues(oldValues, newValues Values) (differences []model.AuditChange) {
	for _, column := range definitions[c.Kind].columns {
		if oldValue, newValue := oldValues[column.Name], newValues[column.Name]; oldValue != newValue {
			differences = append(differences, model.AuditChange{Field: column.Name, OldValue: oldValue, NewValue: newValue})
		}
	}
	return differences
}

func (c *changeSet) markChanged(changed leaseIdentity) {
	c.changedLeaseIDs[changed.ID] = true
	if len(c.changedDriverIDs) <= maxAudienceCount {
		c.changedDriverIDs[changed.DriverID] = true
	}
}

func (c *changeSet) addSample(changed target, isCreated bool, differences []model.AuditChange) {
	sample := model.ImportChange{RowNumber: changed.rowNumber, Subject: changed.subject, IsCreated: isCreated, Changes: differences}
	c.result.SampleChanges = append(c.result.SampleChanges, sample)
}

func (c *changeSet) addAuditEntry(changed target, action string, differences []model.AuditChange) {
	c.auditEntries = append(c.auditEntries, audit.Entry{LeaseID: &changed.lease.ID, Action: action, Subject: changed.subject, Changes: differences})
}

func (c *changeSet) flushAuditEntries() error {
	entries := c.auditEntries
	c.auditEntries = nil
	return audit.Record(c.tx, c.Actor, c.now, entries...)
}

// finish writes the remaining audit entries, the alerts and the live updates.
func (c *changeSet) finish() error {
	if err := c.flushAuditEntries(); err != nil || len(c.changedLeaseIDs) == 0 {
		return err
	}
	definition := definitions[c.Kind]
	if definition.affectsSpend {
		if err := budget.EvaluateAlerts(c.tx, c.Provider, c.now, slices.Collect(maps.Keys(c.changedLeaseIDs))); err != nil {
			return err
		}
	}
	if len(c.changedDriverIDs) > maxAudienceCount {
		return live.Publish(c.tx, c.Provider.ID, definition.topics...)
	}
	return live.PublishToAll(c.tx, slices.Collect(maps.Keys(c.changedDriverIDs)), definition.topics...)
}
