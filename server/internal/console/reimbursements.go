package console

import (
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/balance"
	"novalane/server/internal/claim"
	"novalane/server/internal/csvexport"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/paging"
)

const reimbursementsPath = basePath + "/reimbursements"

var reimbursementColumns = []string{
	"claim_id", "lease_ref", "driver_ref", "driver_name", "email", "rego", "category", "receipt_date", "amount",
}

// reimbursementRow is an approved claim. Available is nil until the provider sends a balance.
type reimbursementRow struct {
	claim.ProviderRow
	Available      *money.Amount
	IsAboveBalance bool
}

func showReimbursements(r *request) error {
	page := paging.Request{Cursor: r.query.Get("cursor"), Limit: paging.MaxLimit}
	claims, err := r.Claims.ListQueue(r.ctx, r.provider.ID, claim.Filter{State: model.ClaimApproved}, page)
	if err != nil {
		return err
	}
	leaseIDs := make([]uuid.UUID, len(claims.Items))
	for index, row := range claims.Items {
		leaseIDs[index] = row.LeaseID
	}
	balances, err := r.Balances.GetByLease(r.ctx, r.provider.ID, leaseIDs)
	if err != nil {
		return err
	}
	r.form.setDefaults(map[string]string{"paid_on": r.getToday().String()})
	return r.renderPage("reimbursements", gin.H{"Rows": compareWithBalances(claims.Items, balances), "NextCursor": claims.NextCursor})
}

// compareWithBalances flags each claim that its lease's balance cannot cover once the earlier unflagged ones are paid.
func compareWithBalances(claims []claim.ProviderRow, balances map[uuid.UUID]balance.Figures) []reimbursementRow {
	rows := make([]reimbursementRow, len(claims))
	coveredByLease := map[uuid.UUID]money.Amount{}
	for index, approved := range claims {
		row := reimbursementRow{ProviderRow: approved, Available: balances[approved.LeaseID].Available}
		total := coveredByLease[row.LeaseID].Add(row.Amount)
		row.IsAboveBalance = row.Available != nil && total.GreaterThan(*row.Available)
		if !row.IsAboveBalance {
			coveredByLease[row.LeaseID] = total
		}
		rows[index] = row
	}
	return rows
}

func reimburseClaims(r *request) error {
	claimIDs, err := r.getSelectedClaimIDs()
	if err != nil {
		return r.showRefusal(err, showReimbursements)
	}
	paidOn, err := parseField(r.form, "paid_on", cell.ParseDate)
	if err != nil {
		return r.showRefusal(err, showReimbursements)
	}
	reimbursed, err := r.Claims.ReimburseAll(r.ctx, r.provider, r.staff.Actor(), claimIDs, &paidOn)
	if err == nil && len(reimbursed) == 0 {
		err = newAlreadyReimbursedError(claimIDs)
	}
	if err != nil {
		return r.showRefusal(err, showReimbursements)
	}

	var total money.Amount
	for _, row := range reimbursed {
		total = total.Add(row.Amount)
	}
	summary := fmt.Sprintf("Marked %s reimbursed: %s, paid %s.", formatQuantity(len(reimbursed), "claim"), total.FormatCurrency(), formatDate(paidOn))
	if skippedCount := len(claimIDs) - len(reimbursed); skippedCount > 0 {
		summary += fmt.Sprintf(" Skipped %s that someone else had already reimbursed.", formatQuantity(skippedCount, "claim"))
	}
	return r.redirectWithNotice(reimbursementsPath, "%s", summary)
}

// exportReimbursements leaves out a claim that has been reimbursed since the page was shown, so that it is not paid twice.
func exportReimbursements(r *request) error {
	claimIDs, err := r.getSelectedClaimIDs()
	if err != nil {
		return r.showRefusal(err, showReimbursements)
	}
	filter := claim.Filter{State: model.ClaimApproved, IDs: claimIDs}
	claims, err := r.Claims.ListQueue(r.ctx, r.provider.ID, filter, paging.Request{Limit: paging.MaxLimit})
	if err == nil && len(claims.Items) == 0 {
		err = newAlreadyReimbursedError(claimIDs)
	}
	if err != nil {
		return r.showRefusal(err, showReimbursements)
	}
	rows := [][]string{reimbursementColumns}
	for _, row := range claims.Items {
		rows = append(rows, []string{
			row.ID.String(), csvexport.EscapeText(row.LeaseRef), csvexport.EscapeText(row.DriverRef),
			escapeOptionalText(row.DriverName), escapeOptionalText(row.DriverEmail), csvexport.EscapeText(row.Rego),
			csvexport.EscapeText(row.CategoryName), row.ReceiptDate.String(), row.Amount.String(),
		})
	}
	return r.sendCSV("reimbursements-"+r.getToday().String()+".csv", rows)
}

func (r *request) getSelectedClaimIDs() ([]uuid.UUID, error) {
	values := r.form.Values["claim_id"]
	if len(values) == 0 || len(values) > paging.MaxLimit {
		return nil, apperror.InvalidField("selection", "invalid_selection", "claim_id has %d values; the range is 1 to %d", len(values), paging.MaxLimit)
	}
	claimIDs := make([]uuid.UUID, len(values))
	for index, value := range values {
		claimIDs[index] = parseIDOrNil(value)
	}
	return claimIDs, nil
}

func newAlreadyReimbursedError(claimIDs []uuid.UUID) error {
	return apperror.Conflict("already_reimbursed", "none of the %d selected claims is approved", len(claimIDs))
}
