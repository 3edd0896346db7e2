package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestBudgetRequestKeepsTypedValuesAfterError(t *testing.T) {
	owner := newTenant(t)
	path := "/console/budget-requests/" + owner.createRequest("").String() + "/decision"

	response := owner.admin.postForm(path, url.Values{"state": {"approved"}, "next_deduction_amount": {"six"}, "reason": {"Checked payroll"}})

	require.Equal(t, "six", findInputValue(t, response.RequireStatus(http.StatusUnprocessableEntity), "next_deduction_amount"))
	require.Contains(t, extractText(response), "Checked payroll")
}

func TestApprovalLeavesOutReasonForDeclining(t *testing.T) {
	owner := newTenant(t)
	path := "/console/budget-requests/" + owner.createRequest("").String()
	fields := url.Values{"state": {"approved"}, "next_deduction_amount": {"662.40"}, "reason": {"Far too high"}}

	owner.admin.postForm(path+"/decision", fields).RequireStatus(http.StatusSeeOther)

	require.NotContains(t, owner.admin.getText(path), "Far too high")
}

func TestSecondDecisionOnBudgetRequestSaysThatSomeoneGotThereFirst(t *testing.T) {
	owner := newTenant(t)
	path := "/console/budget-requests/" + owner.createRequest("").String() + "/decision"
	owner.admin.postForm(path, url.Values{"state": {"declined"}}).RequireStatus(http.StatusSeeOther)

	response := owner.admin.postForm(path, url.Values{"state": {"approved"}, "next_deduction_amount": {"700"}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusConflict)), "this request was already declined")
}

func TestApprovalBasedOnEarlierDeductionIsRefusedWithNewEstimate(t *testing.T) {
	owner := newTenant(t)
	path := "/console/budget-requests/" + owner.createRequest("").String()
	openedDeduction := findInputValue(t, owner.admin.Get(path), "expected_deduction")
	require.NoError(t, owner.server.DB.Exec("UPDATE leases SET next_deduction_amount = 700").Error)

	response := owner.admin.postForm(path+"/decision",
		url.Values{"state": {"approved"}, "next_deduction_amount": {"662.40"}, "expected_deduction": {openedDeduction}})

	require.Contains(t, extractText(response.RequireStatus(http.StatusConflict)), "deduction changed after you opened this request")
	require.Equal(t, "750.00", findInputValue(t, response, "next_deduction_amount"))
	require.Equal(t, "700.00", findInputValue(t, response, "expected_deduction"))
}

func TestEstimateAddsNothingOnceImportHasAppliedRequest(t *testing.T) {
	owner := newTenant(t)
	path := "/console/budget-requests/" + owner.createRequest("").String()
	require.NoError(t, owner.server.DB.Exec("UPDATE budget_categories SET annual_budget = 3900").Error)
	require.NoError(t, owner.server.DB.Exec("UPDATE leases SET next_deduction_amount = 662.40").Error)

	require.Equal(t, "662.40", findInputValue(t, owner.admin.Get(path), "next_deduction_amount"))
}
