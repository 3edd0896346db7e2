package feed

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/claim"
	"novalane/server/internal/database"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
)

func parseClaimID(text string) (uuid.UUID, error) {
	claimID, err := uuid.Parse(cell.NormalizeSpace(text))
	if err != nil {
		return claimID, fmt.Errorf("%q is not a claim's ID", text)
	}
	return claimID, nil
}

// lockClaims loads the provider's claims among the non-nil optionalIDs, and their transactions.
func (i *transactionImporter) lockClaims(batch *transactionBatch, optionalIDs []*uuid.UUID) (err error) {
	claimIDs := slices.DeleteFunc(slices.Clone(optionalIDs), func(claimID *uuid.UUID) bool { return claimID == nil })
	if len(claimIDs) == 0 {
		return nil
	}
	query := i.tx.Clauses(lockForUpdate).Where("provider_id = ? AND id = ANY(?)", i.Provider.ID, database.Array(claimIDs)).Order("id")
	if batch.claims, err = findByKey(query, func(stored model.Claim) uuid.UUID { return stored.ID }); err != nil {
		return err
	}
	batch.transactionsByClaim, err = findByKey(i.tx.Where("claim_id = ANY(?)", database.Array(claimIDs)),
		func(stored model.Transaction) uuid.UUID { return *stored.ClaimID })
	return err
}

// linkClaim makes transaction the one transaction of an approved claim.
// When isPayable is false, the row has been refused or counted as unchanged.
func (i *transactionImporter) linkClaim(batch *transactionBatch, r *row, transaction model.Transaction, claimID uuid.UUID) (linked model.Transaction, isPayable bool) {
	i.claimIDs.requireUnique(r, "claim_id", claimID.String())
	paid, isFound := batch.claims[claimID]
	switch {
	case r.isRefused:
	case transaction.ClaimID != nil && *transaction.ClaimID != claimID:
		r.refuse("claim_id", "transaction %q already pays claim %s", *transaction.TransactionRef, transaction.ClaimID)
	case transaction.ClaimID != nil:
		i.result.UnchangedCount++
	case !isFound || paid.LeaseID != transaction.LeaseID:
		r.refuse("claim_id", "this lease has no claim with the ID %s", claimID)
	case r.hasValue("source") && transaction.Source != model.SourceClaim:
		r.refuse("source", "a row with a claim_id must have the source claim, or none")
	case paid.State == model.ClaimReimbursed:
		i.result.UnchangedCount++
		batch.adoptReference(claimID, *transaction.TransactionRef)
	case paid.State != model.ClaimApproved:
		r.refuse("claim_id", "claim %s is %s; only an approved claim can be paid", claimID, paid.State)
	case !transaction.Amount.IsPositive():
		r.refuse("amount", "%s cannot pay a claim; a payment is above 0", transaction.Amount)
	case transaction.Date.After(i.today):
		r.refuse("date", "%s is in the future; send a claim's payment once it has been made", transaction.Date)
	default:
		transaction.ClaimID, transaction.Source = &claimID, model.SourceClaim
		batch.payments = append(batch.payments, claim.Payment{ClaimID: claimID, PaidOn: transaction.Date})
		return transaction, true
	}
	return transaction, false
}

// adoptReference stores the provider's reference on a reimbursement that staff recorded,
// so that a later file which repeats the row without its claim_id adds no second transaction.
func (b *transactionBatch) adoptReference(claimID uuid.UUID, reference string) {
	reimbursement, isFound := b.transactionsByClaim[claimID]
	if _, isReferenceUsed := b.transactionsByRef[reference]; isFound && !isReferenceUsed && reimbursement.TransactionRef == nil {
		reimbursement.TransactionRef = &reference
		b.writes = append(b.writes, reimbursement)
	}
}
