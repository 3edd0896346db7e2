package console_test

import (
	"encoding/csv"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func selectClaims(paidOn string, claims ...model.Claim) url.Values {
	fields := url.Values{"paid_on": {paidOn}}
	for _, claim := range claims {
		fields.Add("claim_id", claim.ID.String())
	}
	return fields
}

// parseDataRows returns the rows of a CSV reply after its header.
func parseDataRows(t *testing.T, response apitest.Response) [][]string {
	rows, err := csv.NewReader(strings.NewReader(string(response.RequireStatus(http.StatusOK).Body))).ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

func TestReimbursementsFlagClaimThatEarlierClaimsLeaveUncovered(t *testing.T) {
	owner := newTenant(t)
	owner.createApprovedClaim("700")
	owner.createApprovedClaim("400")
	owner.createApprovedClaim("300")

	text := owner.admin.getText("/console/reimbursements")

	require.Contains(t, text, "Above balance $1,000.00 $400.00")
	require.Equal(t, 1, strings.Count(text, "Above balance"))
}

func TestReimbursementSkipsClaimThatIsAlreadyReimbursed(t *testing.T) {
	owner := newTenant(t)
	first, second := owner.createApprovedClaim("10"), owner.createApprovedClaim("20")
	owner.admin.postForm("/console/reimbursements", selectClaims("2027-01-10", first)).RequireStatus(http.StatusSeeOther)

	response := owner.admin.postForm("/console/reimbursements", selectClaims("2027-01-08", first, second))

	require.Equal(t, "Marked 1 claim reimbursed: $20.00, paid 8 Jan 2027. Skipped 1 claim that someone else had already reimbursed.", getNotice(t, response))
	require.Equal(t, 2, owner.server.CountRows("transactions"))
}

func TestReimbursementWithFutureDateKeepsSelection(t *testing.T) {
	owner := newTenant(t)
	claim := owner.createApprovedClaim("10")

	response := owner.admin.postForm("/console/reimbursements", selectClaims("2027-01-11", claim))

	require.Contains(t, extractText(response.RequireStatus(http.StatusUnprocessableEntity)), "The date paid can't be in the future.")
	require.Regexp(t, claim.ID.String()+`"[^>]* checked>`, string(response.Body))
}

func TestExportKeepsFormulaAsText(t *testing.T) {
	owner := newTenant(t)
	owner.renameDriver("=SUM(A1)")
	claim := owner.createApprovedClaim("82.40")

	rows := parseDataRows(t, owner.admin.postForm("/console/reimbursements/export", selectClaims("", claim)))

	require.Equal(t, [][]string{{
		claim.ID.String(), owner.Lease.LeaseRef, owner.Driver.DriverRef, "'=SUM(A1)", *owner.Driver.Email, "EXA482", "Fuel", "2027-01-09", "82.40",
	}}, rows)
}

func TestExportLeavesOutReimbursedClaim(t *testing.T) {
	owner := newTenant(t)
	paid, unpaid := owner.createApprovedClaim("10"), owner.createApprovedClaim("20")
	owner.admin.postForm("/console/reimbursements", selectClaims("2027-01-10", paid)).RequireStatus(http.StatusSeeOther)

	rows := parseDataRows(t, owner.admin.postForm("/console/reimbursements/export", selectClaims("", paid, unpaid)))

	require.Len(t, rows, 1)
	require.Equal(t, unpaid.ID.String(), rows[0][0])
}
