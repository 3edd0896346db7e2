package console

import (
	"strings"

	"novalane/server/internal/model"
)

// maxWorkCount stops a count, so that it costs the same for a provider of any size.
const maxWorkCount = 1000

// workCounts holds the lengths of the three queues.
type workCounts struct{ SubmittedClaims, PendingRequests, ApprovedClaims int }

func (r *request) countWork() (counts workCounts, err error) {
	if counts.SubmittedClaims, err = r.Claims.CountByState(r.ctx, r.provider.ID, model.ClaimSubmitted, maxWorkCount); err != nil {
		return counts, err
	}
	if counts.ApprovedClaims, err = r.Claims.CountByState(r.ctx, r.provider.ID, model.ClaimApproved, maxWorkCount); err != nil {
		return counts, err
	}
	counts.PendingRequests, err = r.BudgetRequests.CountPending(r.ctx, r.provider.ID, maxWorkCount)
	return counts, err
}

type navigationLink struct {
	Path      string
	Label     string
	Icon      string
	Count     int
	IsCurrent bool
}

// Navigation returns the links of the sidebar.
func (v view) Navigation() []navigationLink {
	links := []navigationLink{
		{Path: claimsPath, Label: "Claims", Icon: "receipt", Count: v.Counts.SubmittedClaims},
		{Path: budgetRequestsPath, Label: "Budget requests", Icon: "pie", Count: v.Counts.PendingRequests},
		{Path: reimbursementsPath, Label: "Reimbursements", Icon: "cash", Count: v.Counts.ApprovedClaims},
		{Path: leasesPath, Label: "Leases", Icon: "car"},
		{Path: statementsPath, Label: "Statements", Icon: "document"},
		{Path: importsPath, Label: "Imports", Icon: "upload"},
		{Path: auditPath, Label: "Audit log", Icon: "clock"},
	}
	if v.Staff.Role == model.RoleAdmin {
		links = append(links, navigationLink{Path: settingsPath, Label: "Settings", Icon: "settings"})
	}
	for index := range links {
		links[index].IsCurrent = strings.HasPrefix(v.Path, links[index].Path)
	}
	return links
}
