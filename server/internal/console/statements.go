package console

import (
	"io"
	"strings"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/apperror"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/statement"
)

const (
	statementsPath = basePath + "/statements"

	maxStatementBatchBytes = 1000 << 20
	maxStatementBatchFiles = 5000
)

// uploadResult is the outcome for one file. Problem is empty if it was saved.
type uploadResult struct {
	FileName  string
	Statement statement.Row
	IsCreated bool
	Problem   string
}

func showStatements(r *request) error {
	selection, err := r.findLeaseSelection()
	if err != nil {
		return err
	}
	statements, err := r.Statements.ListForProvider(r.ctx, r.provider.ID, selection.LeaseIDs, r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("statements", gin.H{"Statements": statements, "Selection": selection})
}

// uploadStatementBatch saves each file by its name. A refused file does not stop the others.
func uploadStatementBatch(r *request) error {
	var saved, refused []uploadResult
	err := r.readFiles(func(fileName string, content io.Reader) error {
		if len(saved)+len(refused) == maxStatementBatchFiles {
			return apperror.TooLarge("only the first %d files of an upload are read", maxStatementBatchFiles)
		}
		result := uploadResult{FileName: fileName}
		input, err := statement.ParseFileName(fileName)
		if err == nil {
			input.Content = content
			result.Statement, result.IsCreated, err = r.saveStatement(input)
		}
		if err == nil {
			saved = append(saved, result)
			return nil
		}
		result.Problem = r.describeUploadError(err)
		refused = append(refused, result)
		return nil
	})
	showResults := func(r *request) error {
		return r.renderPage("statement_results", gin.H{"Saved": saved, "Refused": refused})
	}
	if err != nil {
		return r.showRefusal(err, showResults)
	}
	return showResults(r)
}

// describeUploadError logs an internal error, whose cause staff are not shown.
func (r *request) describeUploadError(err error) string {
	if appError, ok := apperror.From(err); ok {
		return describeError(appError)
	}
	_ = r.gin.Error(err)
	return "Something went wrong on our side. Upload this file again."
}

func showNewStatement(r *request) error {
	r.form.setDefaults(map[string]string{"lease_ref": r.query.Get("lease_ref")})
	return r.renderPage("statement_form", nil)
}

func uploadStatement(r *request) error {
	var row statement.Row
	err := r.readFiles(func(_ string, content io.Reader) (err error) {
		input := statement.UploadInput{LeaseRef: strings.TrimSpace(r.form.Get("lease_ref")), Content: content}
		if input.PeriodStart, err = parseField(r.form, "period_start", cell.ParseDate); err != nil {
			return err
		}
		if input.PeriodEnd, err = parseField(r.form, "period_end", cell.ParseDate); err != nil {
			return err
		}
		row, _, err = r.saveStatement(input)
		return err
	})
	if err != nil {
		return r.showRefusal(err, showNewStatement)
	}
	return r.redirectWithNotice(statementsPath, "Statement uploaded for %s.", getDriverName(row.Identity))
}

// saveStatement reports an unknown lease as an error of the input, not as a missing page.
func (r *request) saveStatement(input statement.UploadInput) (row statement.Row, isCreated bool, err error) {
	row, isCreated, err = r.Statements.Upload(r.ctx, r.staff.Actor(), input)
	if apperror.HasCode(err, "not_found") {
		err = apperror.InvalidField("lease_ref", "unknown_lease", "%v", err)
	}
	return row, isCreated, err
}

func sendStatementPDF(r *request) error {
	row, file, err := r.Statements.OpenForProvider(r.ctx, r.provider.ID, r.getID("statement"))
	if err != nil {
		return err
	}
	r.setDownloadName(row.FileName())
	return r.sendFile(file, "application/pdf")
}

func removeStatement(r *request) error {
	if err := r.Statements.Remove(r.ctx, r.staff.Actor(), r.getID("statement")); err != nil {
		return err
	}
	return r.redirectWithNotice(buildURL(statementsPath, r.query.Values), "Statement removed. The driver can no longer see it.")
}
