package console

import (
	"net/http"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed"
	"novalane/server/internal/statement"
)

type accessLevel int

const (
	accessStaff accessLevel = iota
	accessAdmin
	accessPublic
)

type handler func(*request) error

type route struct {
	method       string
	path         string
	access       accessLevel
	maxBodyBytes int64
	handle       handler
}

var routes = []route{
	defineGet("/sign-in", accessPublic, showSignIn),
	definePost("/sign-in", accessPublic, sendSignInCode),
	definePost("/sign-in/code", accessPublic, verifySignInCode),
	definePost("/sign-out", accessStaff, signOut),
	defineGet("", accessStaff, redirectToClaims),

	defineGet("/claims", accessStaff, showClaims),
	defineGet("/claims/:claim", accessStaff, showClaims),
	defineGet("/claims/:claim/image", accessStaff, sendClaimImage),
	definePost("/claims/:claim/decision", accessStaff, decideClaim),

	defineGet("/budget-requests", accessStaff, showBudgetRequests),
	defineGet("/budget-requests/:request", accessStaff, showBudgetRequests),
	definePost("/budget-requests/:request/decision", accessStaff, decideBudgetRequest),

	defineGet("/reimbursements", accessStaff, showReimbursements),
	definePost("/reimbursements", accessStaff, reimburseClaims),
	definePost("/reimbursements/export", accessStaff, exportReimbursements),

	defineGet("/leases", accessStaff, showLeases),
	defineGet("/leases/odometer", accessStaff, showOdometerReport),
	defineGet("/leases/odometer/export", accessStaff, exportOdometerReport),
	defineGet("/leases/new", accessStaff, showNewLease),
	definePost("/leases/new", accessStaff, createLease),
	defineGet("/leases/:lease", accessStaff, showLease),
	defineGet("/leases/:lease/transactions", accessStaff, showLeaseTransactions),
	defineGet("/leases/:lease/readings", accessStaff, showLeaseReadings),
	defineGet("/leases/:lease/edit", accessStaff, showEditLease),
	definePost("/leases/:lease/edit", accessStaff, updateLease),
	defineGet("/leases/:lease/balance", accessStaff, showEditBalance),
	definePost("/leases/:lease/balance", accessStaff, setBalance),
	defineGet("/leases/:lease/budgets/new", accessStaff, showNewBudget),
	definePost("/leases/:lease/budgets/new", accessStaff, createBudget),
	defineGet("/leases/:lease/budgets/:category", accessStaff, showEditBudget),
	definePost("/leases/:lease/budgets/:category", accessStaff, updateBudget),

	defineGet("/statements", accessStaff, showStatements),
	defineUpload("/statements", maxStatementBatchBytes, uploadStatementBatch),
	defineGet("/statements/new", accessStaff, showNewStatement),
	defineUpload("/statements/new", statement.MaxPDFBytes+maxFormBytes, uploadStatement),
	defineGet("/statements/:statement/pdf", accessStaff, sendStatementPDF),
	definePost("/statements/:statement/remove", accessStaff, removeStatement),

	defineGet("/imports", accessStaff, showImports),
	defineUpload("/imports", feed.MaxFileBytes+maxFormBytes, previewImport),
	defineGet("/imports/templates/:kind", accessStaff, sendImportTemplate),
	defineGet("/imports/:import", accessStaff, showImport),
	definePost("/imports/:import/confirm", accessStaff, confirmImport),
	definePost("/imports/:import/discard", accessStaff, discardImport),

	defineGet("/audit", accessStaff, showAuditLog),

	defineGet("/settings", accessAdmin, showSettings),
	definePost("/settings", accessAdmin, updateSettings),
	defineGet("/settings/staff", accessAdmin, showStaff),
	definePost("/settings/staff", accessAdmin, addStaff),
	definePost("/settings/staff/:member/role", accessAdmin, setStaffRole),
	definePost("/settings/staff/:member/remove", accessAdmin, removeStaff),
	defineGet("/settings/charging-rates", accessAdmin, showChargingRates),
	definePost("/settings/charging-rates", accessAdmin, saveChargingRate),
	definePost("/settings/charging-rates/:rate/remove", accessAdmin, removeChargingRate),
	defineGet("/settings/feed-key", accessAdmin, showFeedKey),
	definePost("/settings/feed-key", accessAdmin, rotateFeedKey),
}

// unknownRoute answers a path under /console that no route matches.
var unknownRoute = defineGet("", accessStaff, func(r *request) error {
	return apperror.NotFound("no console route matches %s", r.gin.Request.URL.Path)
})

func defineGet(path string, access accessLevel, handle handler) route {
	return route{http.MethodGet, path, access, maxFormBytes, handle}
}

func definePost(path string, access accessLevel, handle handler) route {
	return route{http.MethodPost, path, access, maxFormBytes, handle}
}

func defineUpload(path string, maxBodyBytes int64, handle handler) route {
	return route{http.MethodPost, path, accessStaff, maxBodyBytes, handle}
}

func redirectToClaims(r *request) error { return r.redirectTo(claimsPath) }
