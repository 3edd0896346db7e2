package feed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
)

const claimTransactionHeader = transactionHeader + ",claim_id"

// newFuelFixture adds a balance of 1,000 and a Fuel spend of 100, both as of 9:00 on 9 January.
func newFuelFixture(t *testing.T) (*fixture, model.BudgetCategory) {
	f := newFixture(t)
	f.CreateBalance(f.Lease, "1000")
	return f, f.CreateCategory(f.Lease, "Fuel", "2600", "100")
}

func formatClaimRow(reference string, paid model.Claim) string {
	return reference + ",L-1,Fuel,2027-01-10,82.40," + paid.ID.String()
}

func TestEqualFillsWithDifferentReferencesAreTwoTransactions(t *testing.T) {
	f, _ := newFuelFixture(t)

	f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-10,60", "T-2,L-1,fuel,2027-01-10,60", "T-3,L-1,Fuel,2027-01-10,(20.00)")

	require.Equal(t, "200.00", f.getSpent())
	require.Equal(t, "1000.00", f.getAvailable())
}

func TestOnlyTransactionsPostedAfterSnapshotAddToSpend(t *testing.T) {
	f, _ := newFuelFixture(t)

	f.mustImport(model.ImportTransactions, transactionHeader+",posted_at", "T-1,L-1,Fuel,2027-01-09,60,", "T-2,L-1,Fuel,2027-01-07,5,2027-01-09T10:00:00+11:00")

	require.Equal(t, "105.00", f.getSpent())
}

func TestCorrectedDateMovesOnlyDefaultPostedAt(t *testing.T) {
	f, _ := newFuelFixture(t)
	f.mustImport(model.ImportTransactions, transactionHeader+",posted_at", "T-1,L-1,Fuel,2027-01-04,60,", "T-2,L-1,Fuel,2027-01-04,60,2027-01-06 10:00")

	actual := f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-05,60", "T-2,L-1,Fuel,2027-01-05,60")

	require.Equal(t, counts{updated: 2}, actual)
	require.WithinDuration(t, testsupport.MustParseTime("2027-01-05T00:00:00+11:00"), takeRow[model.Transaction](f, "transaction_ref = 'T-1'").PostedAt, 0)
	require.WithinDuration(t, testsupport.MustParseTime("2027-01-06T10:00:00+11:00"), takeRow[model.Transaction](f, "transaction_ref = 'T-2'").PostedAt, 0)
}

func TestTransactionNeedsStoredLeaseAndCategory(t *testing.T) {
	f, _ := newFuelFixture(t)

	actual := f.mustRefuse(model.ImportTransactions, transactionHeader, "T-1,L-9,Fuel,2027-01-10,60", "T-2,L-1,Tolls,2027-01-10,60")

	require.Equal(t, []string{
		`2 lease_ref: no lease has the reference "L-9"; import the lease first`,
		`3 category: lease "L-1" has no budget named "Tolls"; import the budget first`,
	}, actual)
}

func TestTransactionImportRaisesAlert(t *testing.T) {
	f, _ := newFuelFixture(t)

	f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-10,2300")

	require.Equal(t, model.KindBudget, f.ListNotifications()[0].Kind)
}

func TestClaimIDReimbursesApprovedClaim(t *testing.T) {
	f, fuel := newFuelFixture(t)

	f.mustImport(model.ImportTransactions, claimTransactionHeader, formatClaimRow("T-1", f.createApprovedClaim(fuel)))

	require.Equal(t, model.ClaimReimbursed, takeRow[model.Claim](f).State)
	require.Equal(t, "917.60", f.getAvailable())
	require.Equal(t, "182.40", f.getSpent())
	require.Len(t, f.ListNotifications(), 1)
}

func TestRepeatedClaimRowChangesNothing(t *testing.T) {
	f, fuel := newFuelFixture(t)
	row := formatClaimRow("T-1", f.createApprovedClaim(fuel))
	f.mustImport(model.ImportTransactions, claimTransactionHeader, row)

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportTransactions, claimTransactionHeader, row))
	require.Equal(t, 1, f.CountRows("claim_events"))
}

func TestClaimReimbursedByStaffKeepsOneTransaction(t *testing.T) {
	f, fuel := newFuelFixture(t)
	approved := f.createApprovedClaim(fuel)
	f.reimburse(approved, nil)
	f.SetTime("2027-01-11T02:00:00+11:00")
	f.mustImport(model.ImportBalances, balanceHeader, "L-1,917.60,2027-01-10")

	withClaimID := f.mustImport(model.ImportTransactions, claimTransactionHeader, formatClaimRow("T-1", approved))
	withoutClaimID := f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-10,82.40")

	require.Equal(t, []counts{{unchanged: 1}, {unchanged: 1}}, []counts{withClaimID, withoutClaimID})
	require.Equal(t, "917.60", f.getAvailable())
	require.Equal(t, 1, f.CountRows("transactions"))
}

func TestClaimIDLinksStoredTransaction(t *testing.T) {
	f, fuel := newFuelFixture(t)
	f.mustImport(model.ImportTransactions, transactionHeader, "T-1,L-1,Fuel,2027-01-10,82.40")

	actual := f.mustImport(model.ImportTransactions, claimTransactionHeader, formatClaimRow("T-1", f.createApprovedClaim(fuel)))

	require.Equal(t, counts{updated: 1}, actual)
	require.Equal(t, "917.60", f.getAvailable())
}

func TestUnpayableClaimIsRefused(t *testing.T) {
	f, fuel := newFuelFixture(t)
	approved, submitted := f.createApprovedClaim(fuel), f.CreateClaim(f.Lease, fuel, "82.40")
	otherLease := f.CreateLease(f.Driver)
	ofOtherLease := f.CreateClaim(otherLease, f.CreateCategory(otherLease, "Fuel", "2600", "0"), "82.40")

	actual := f.mustRefuse(model.ImportTransactions, claimTransactionHeader,
		formatClaimRow("T-1", approved), formatClaimRow("T-2", approved), formatClaimRow("T-3", submitted), formatClaimRow("T-4", ofOtherLease))

	require.Equal(t, []string{
		`3 claim_id: "` + approved.ID.String() + `" is also in row 2; remove one of the rows`,
		"4 claim_id: claim " + submitted.ID.String() + " is submitted; only an approved claim can be paid",
		"5 claim_id: this lease has no claim with the ID " + ofOtherLease.ID.String(),
	}, actual)
	require.Equal(t, model.ClaimApproved, takeRow[model.Claim](f, "id = ?", approved.ID).State)
}

func TestRefundOrScheduledPaymentDoesNotReimburseClaim(t *testing.T) {
	f, fuel := newFuelFixture(t)

	actual := f.mustRefuse(model.ImportTransactions, claimTransactionHeader,
		"T-1,L-1,Fuel,2027-01-10,-82.40,"+f.createApprovedClaim(fuel).ID.String(),
		"T-2,L-1,Fuel,2027-01-12,82.40,"+f.createApprovedClaim(fuel).ID.String())

	require.Equal(t, []string{
		"2 amount: -82.40 cannot pay a claim; a payment is above 0",
		"3 date: 2027-01-12 is in the future; send a claim's payment once it has been made",
	}, actual)
}
