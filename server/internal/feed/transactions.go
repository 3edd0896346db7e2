package feed

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"novalane/server/internal/claim"
	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

var parseSource = newChoiceParser[model.TransactionSource](transactionSources)

var updatedTransactionColumns = []string{"lease_id", "category_id", "transaction_ref", "claim_id", "date", "amount", "source", "description", "posted_at"}

type transactionImporter struct {
	*changeSet
	transactionRefs keyIndex
	claimIDs        keyIndex
}

// storedTransaction is a transaction with the names that a file uses for its lease and category.
type storedTransaction struct {
	model.Transaction
	DriverID     uuid.UUID
	LeaseRef     string
	CategoryName string
}

// transactionBatch holds the stored rows that a batch names, and what it will write.
type transactionBatch struct {
	categories          map[categoryKey]model.BudgetCategory
	transactionsByRef   map[string]storedTransaction
	claims              map[uuid.UUID]model.Claim
	transactionsByClaim map[uuid.UUID]model.Transaction
	writes              []model.Transaction
	payments            []claim.Payment
}

func newTransactionImporter(changes *changeSet) importer {
	return &transactionImporter{changeSet: changes, transactionRefs: keyIndex{}, claimIDs: keyIndex{}}
}

func (i *transactionImporter) importBatch(rows []*row) error {
	references := readReferences(rows, "transaction_ref")
	claimIDs := make([]*uuid.UUID, len(rows))
	for index, row := range rows {
		i.transactionRefs.requireUnique(row, "transaction_ref", references[index])
		claimIDs[index] = readOptional(row, "claim_id", parseClaimID, nil)
	}
	leases, leaseIDs, err := i.findLeases(rows)
	if err != nil {
		return err
	}
	batch, err := i.loadBatch(references, leaseIDs, claimIDs)
	if err != nil {
		return err
	}
	for index, row := range rows {
		i.importRow(batch, row, references[index], leases[index], claimIDs[index])
	}
	if err := upsert(i.tx, batch.writes, "id", updatedTransactionColumns...); err != nil || len(batch.payments) == 0 {
		return err
	}
	return claim.MarkReimbursed(i.tx, i.Actor, i.now, batch.payments)
}

func (i *transactionImporter) finishFile() error { return nil }

func (i *transactionImporter) loadBatch(references []string, leaseIDs []uuid.UUID, claimIDs []*uuid.UUID) (batch *transactionBatch, err error) {
	batch = &transactionBatch{}
	// The claims come first: once they are locked, staff cannot add a transaction for one of them.
	if err := i.lockClaims(batch, claimIDs); err != nil {
		return nil, err
	}
	batch.categories, err = findByKey(i.tx.Select("id", "lease_id", "name").Where("lease_id = ANY(?)", database.Array(leaseIDs)), getCategoryKey)
	if err != nil {
		return nil, err
	}
	query := i.selectByReference("transactions", "transaction_ref", references).
		Select("found.*, l.driver_id, l.lease_ref, c.name AS category_name").
		Joins("JOIN leases l ON l.id = found.lease_id JOIN budget_categories c ON c.id = found.category_id")
	batch.transactionsByRef, err = findByKey(query, func(stored storedTransaction) string { return *stored.TransactionRef })
	return batch, err
}

func (i *transactionImporter) importRow(batch *transactionBatch, r *row, reference string, lease leaseIdentity, claimID *uuid.UUID) {
	categoryName := readRequired(r, "category", cell.ParseReference)
	category, hasCategory := batch.categories[newCategoryKey(lease.ID, categoryName)]
	if !hasCategory && !r.isRefused {
		r.refuse("category", "lease %q has no budget named %q; import the budget first", lease.LeaseRef, categoryName)
	}
	stored, isStored := batch.transactionsByRef[reference]
	transaction := i.readTransaction(r, stored.Transaction)
	transaction.LeaseID, transaction.CategoryID = lease.ID, category.ID
	if !isStored {
		transaction.ID, transaction.ProviderID, transaction.TransactionRef = model.NewID(), i.Provider.ID, &reference
	}
	if r.isRefused {
		return
	}
	if claimID != nil || stored.ClaimID != nil {
		var isPayable bool
		if transaction, isPayable = i.linkClaim(batch, r, transaction, *cmp.Or(claimID, stored.ClaimID)); !isPayable {
			return
		}
	}

	changed := target{rowNumber: r.number, lease: lease, subject: lease.LeaseRef + " " + reference}
	formatValues := func() Values { return formatTransaction(transaction, lease.LeaseRef, category.Name, i.location) }
	switch {
	case !isStored:
		i.recordCreation(changed, formatValues)
	case i.recordUpdate(changed, formatTransaction(stored.Transaction, stored.LeaseRef, stored.CategoryName, i.location), formatValues()):
		i.markChanged(leaseIdentity{ID: stored.LeaseID, DriverID: stored.DriverID})
	default:
		return
	}
	batch.writes = append(batch.writes, transaction)
}

// readTransaction returns stored with the row's values. A posted_at that the provider never gave follows the date.
func (i *transactionImporter) readTransaction(r *row, stored model.Transaction) model.Transaction {
	transaction := stored
	transaction.Date = readRequired(r, "date", cell.ParseDate)
	i.refuseSwappedDate(r, "date", transaction.Date)
	transaction.Amount = readRequired(r, "amount", cell.ParseAmount)
	transaction.Source = readWithDefault(r, "source", parseSource, cmp.Or(stored.Source, model.SourceCard), model.SourceCard)
	transaction.Description = readOptional(r, "description", cell.ParseText, stored.Description)
	startOfDate := transaction.Date.StartOfDay(i.location)
	if stored.PostedAt.IsZero() || stored.PostedAt.Equal(stored.Date.StartOfDay(i.location)) {
		transaction.PostedAt = startOfDate
	}
	transaction.PostedAt = readWithDefault(r, "posted_at", i.parseInstant, transaction.PostedAt, startOfDate)
	return transaction
}

func (i *transactionImporter) parseInstant(text string) (time.Time, error) {
	timestamp, err := i.parseTimestamp(text)
	return timestamp.Instant, err
}
