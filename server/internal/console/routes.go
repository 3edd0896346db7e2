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
	get("/sign-in", accessPublic, showSignIn),
	post("/sign-in", accessPublic, sendSignInCode),
	post("/sign-in/code", accessPublic, verifySignInCode),
	post("/sign-out", accessStaff, signOut),
	get("", accessStaff, redirectToClaims),

	get("/claims", accessStaff, showClaims),
	get("/claims/:claim", accessStaff, showClaims),
	get("/claims/:claim/image", accessStaff, sendClaimImage),
	post("/claims/:claim/decision", accessStaff, decideClaim),

	get("/budget-requests", accessStaff, showBudgetRequests),
	get("/budget-requests/:request", accessStaff, showBudgetRequests),
	post("/budget-requests/:request/decision", accessStaff, decideBudgetRequest),

	get("/reimbursements", accessStaff, showReimbursements),
	post("/reimbursements", accessStaff, reimburseClaims),
	post("/reimbursements/export", accessStaff, exportReimbursements),

	get("/leases", accessStaff, showLeases),
	get("/leases/odometer", accessStaff, showOdometerReport),
	get("/leases/odometer/export", accessStaff, exportOdometerReport),
	get("/leases/new", accessStaff, showNewLease),
	post("/leases/new", accessStaff, createLease),
	get("/leases/:lease", accessStaff, showLease),
	get("/leases/:lease/transactions", accessStaff, showLeaseTransactions),
	get("/leases/:lease/readings", accessStaff, showLeaseReadings),
	get("/leases/:lease/edit", accessStaff, showEditLease),
	post("/leases/:lease/edit", accessStaff, updateLease),
	get("/leases/:lease/balance", accessStaff, showEditBalance),
	post("/leases/:lease/balance", accessStaff, setBalance),
	get("/leases/:lease/budgets/new", accessStaff, showNewBudget),
	post("/leases/:lease/budgets/new", accessStaff, createBudget),
	get("/leases/:lease/budgets/:category", accessStaff, showEditBudget),
	post("/leases/:lease/budgets/:category", accessStaff, updateBudget),

	get("/statements", accessStaff, showStatements),
	postFiles("/statements", maxStatementBatchBytes, uploadStatementBatch),
	get("/statements/new", accessStaff, showNewStatement),
	postFiles("/statements/new", statement.MaxPDFBytes+maxFormBytes, uploadStatement),
	get("/statements/:statement/pdf", accessStaff, sendStatementPDF),
	post("/statements/:statement/remove", accessStaff, removeStatement),

	get("/imports", accessStaff, showImports),
	postFiles("/imports", feed.MaxFileBytes+maxFormBytes, previewImport),
	get("/imports/templates/:kind", accessStaff, sendImportTemplate),
	get("/imports/:import", accessStaff, showImport),
	post("/imports/:import/confirm", accessStaff, confirmImport),
	post("/imports/:import/discard", accessStaff, discardImport),

	get("/audit", accessStaff, showAuditLog),

	get("/settings", accessAdmin, showSettings),
	post("/settings", accessAdmin, updateSettings),
	get("/settings/staff", accessAdmin, showStaff),
	post("/settings/staff", accessAdmin, addStaff),
	post("/settings/staff/:member/role", accessAdmin, setStaffRole),
	post("/settings/staff/:member/remove", accessAdmin, removeStaff),
	get("/settings/charging-rates", accessAdmin, showChargingRates),
	post("/settings/charging-rates", accessAdmin, saveChargingRate),
	post("/settings/charging-rates/:rate/remove", accessAdmin, removeChargingRate),
	get("/settings/feed-key", accessAdmin, showFeedKey),
	post("/settings/feed-key", accessAdmin, rotateFeedKey),
}

// unknownRoute answers a path under /console that no route matches.
var unknownRoute = get("", accessStaff, func(r *request) error {
	return apperror.NotFound("no console route matches %s", r.gin.Request.URL.Path)
})

func get(path string, access accessLevel, handle handler) route {
	return route{http.MethodGet, path, access, maxFormBytes, handle}
}

func post(path string, access accessLevel, handle handler) route {
	return route{http.MethodPost, path, access, maxFormBytes, handle}
}

func postFiles(path string, maxBodyBytes int64, handle handler) route {
	return route{http.MethodPost, path, accessStaff, maxBodyBytes, handle}
}

func redirectToClaims(r *request) error { return r.redirect(claimsPath) }
