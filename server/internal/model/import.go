package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// ImportKind names what the rows of an import describe.
type ImportKind string

// Import kinds.
const (
	ImportLeases       ImportKind = "leases"
	ImportBalances     ImportKind = "balances"
	ImportBudgets      ImportKind = "budgets"
	ImportTransactions ImportKind = "transactions"
)

// ImportState is the state of an import. A feed import starts as running, and a console import as previewing.
type ImportState string

// Import states.
const (
	ImportPreviewing ImportState = "previewing"
	ImportPreviewed  ImportState = "previewed"
	ImportRunning    ImportState = "running"
	ImportCompleted  ImportState = "completed"
	ImportFailed     ImportState = "failed"
	ImportDiscarded  ImportState = "discarded"
)

// WorkingImportStates lists the states in which an instance works on an import.
var WorkingImportStates = []ImportState{ImportPreviewing, ImportRunning}

// ImportRowError is the reason that a row was refused. ColumnName is empty when no one column is at fault.
type ImportRowError struct {
	RowNumber  int    `json:"row_number"`
	ColumnName string `json:"column_name"`
	Message    string `json:"message"`
}

// ImportChange is what one row created or changed.
type ImportChange struct {
	RowNumber int           `json:"row_number"`
	Subject   string        `json:"subject"`
	IsCreated bool          `json:"is_created"`
	Changes   []AuditChange `json:"changes"`
}

// ImportResult is what an import did or, after a dry run, what it would do.
type ImportResult struct {
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	IgnoredColumns []string       `gorm:"serializer:json"`
	SampleChanges  []ImportChange `gorm:"serializer:json"`
}

// Import is an entry in a provider's import history.
type Import struct {
	ID          uuid.UUID
	ProviderID  uuid.UUID
	Kind        ImportKind
	ActorType   ActorType
	ActorName   string
	FileName    *string
	FileKey     *string
	DefaultAsOf string
	State       ImportState
	// RowCount is 0 until the whole file has been read.
	RowCount          int
	ProcessedRowCount int
	ImportResult
	ErrorMessage *string
	RowErrors    []ImportRowError `gorm:"serializer:json"`
	CreatedAt    time.Time
	HeartbeatAt  time.Time
}

// IsWorking reports whether the import is being previewed or run.
func (i Import) IsWorking() bool { return slices.Contains(WorkingImportStates, i.State) }
