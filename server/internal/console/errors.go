package console

import (
	"net/http"

	"novalane/server/internal/apperror"
)

// showRefusal shows a form again with what was typed and the reason for err. It returns an error that the form cannot fix.
func (r *request) showRefusal(err error, showForm handler) error {
	appError, ok := apperror.From(err)
	if !ok || appError.Code == "not_found" {
		return err
	}
	r.status = appError.Status
	for field, message := range appError.FieldErrors {
		if r.form.Has(field) {
			r.form.errorsByField[field] = describeFieldError(appError.Code, field, message)
		}
	}
	if len(r.form.errorsByField) == 0 {
		r.notice = &notice{Tone: "error", Text: describeError(appError)}
		if appError.Code == "stale_form" {
			r.notice.ReloadPath = r.gin.Request.URL.Path
		}
	}
	return showForm(r)
}

// renderError replies with the sign-in page or an error page. An internal error is logged and its cause hidden.
func (r *request) renderError(err error) {
	if apperror.HasCode(err, "unauthorized") {
		r.redirectToSignIn()
		return
	}
	r.status = http.StatusInternalServerError
	if appError, ok := apperror.From(err); ok {
		r.status = appError.Status
	} else {
		_ = r.gin.Error(err)
	}
	if r.gin.Writer.Written() {
		return
	}
	// The view has no counts, because the database may be what failed.
	if err := r.writePage("error", r.newViewWithoutCounts(describeErrorPage(err))); err != nil {
		_ = r.gin.AbortWithError(http.StatusInternalServerError, err)
	}
}
