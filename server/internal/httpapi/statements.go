package httpapi

import (
	"mime"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/statement"
)

// ListStatements implements GET /statements.
func (h *Handlers) ListStatements(c *gin.Context, params api.ListStatementsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	page, err := h.Statements.List(c.Request.Context(), scope, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.StatementList{Items: mapItems(page.Items, toStatementReply), NextCursor: page.NextCursor})
	}
}

// GetStatementPDF implements GET /statements/{id}/pdf.
func (h *Handlers) GetStatementPDF(c *gin.Context, id api.ID) {
	row, file, err := h.Statements.Open(c.Request.Context(), getDriver(c).ID, id)
	if !abortOnError(c, err) {
		c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": row.FileName()}))
		sendFile(c, file, "application/pdf")
	}
}

// UploadStatement implements POST /feed/statements.
func (h *Handlers) UploadStatement(c *gin.Context) {
	file, ok := openFormFile(c)
	if !ok {
		return
	}
	defer file.Close()
	periodStart, ok := bindFormDate(c, "period_start")
	if !ok {
		return
	}
	periodEnd, ok := bindFormDate(c, "period_end")
	if !ok {
		return
	}
	row, isCreated, err := h.Statements.Upload(c.Request.Context(), audit.NewFeedActor(getProvider(c).ID), statement.UploadInput{
		LeaseRef: strings.TrimSpace(c.PostForm("lease_ref")), PeriodStart: periodStart, PeriodEnd: periodEnd, Content: file,
	})
	if !abortOnError(c, err) {
		c.JSON(getCreationStatus(isCreated), toStatementReply(row))
	}
}

// bindFormDate parses a field of a multipart form. When ok is false it has already replied.
func bindFormDate(c *gin.Context, field string) (date civildate.Date, ok bool) {
	date, err := civildate.Parse(strings.TrimSpace(c.PostForm(field)))
	if err != nil {
		abortWithError(c, apperror.InvalidField(field, codeInvalidRequest, "%s: %v", field, err))
	}
	return date, err == nil
}

func toStatementReply(row statement.Row) api.Statement {
	return api.Statement{
		ID:          row.ID,
		LeaseID:     row.LeaseID,
		PeriodStart: row.PeriodStart,
		PeriodEnd:   row.PeriodEnd,
		SizeBytes:   int(row.SizeBytes),
		FileName:    row.FileName(),
		UpdatedAt:   row.UpdatedAt,
	}
}
