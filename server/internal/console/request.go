package console

import (
	"context"
	"errors"
	"io"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/auth"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

const maxQueryValueLength = 2000

// request is the state of one request. staff is nil on a public route.
type request struct {
	*server
	gin      *gin.Context
	ctx      context.Context
	staff    *auth.Staff
	provider model.Provider
	// query holds the URL's parameters, and form the fields of the body.
	query, form *form
	notice      *notice
	status      int
}

// parseInput fills r.query and r.form. A multipart body is left for readFiles.
func (r *request) parseInput(maxBodyBytes int64) error {
	httpRequest := r.gin.Request
	if httpRequest.ContentLength > maxBodyBytes {
		return apperror.BodyTooLarge(maxBodyBytes)
	}
	httpRequest.Body = http.MaxBytesReader(r.gin.Writer, httpRequest.Body, maxBodyBytes)
	if err := httpRequest.ParseForm(); err != nil {
		return wrapInputError(err)
	}
	r.query.Values, r.form.Values = httpRequest.URL.Query(), httpRequest.PostForm
	for name := range r.query.Values {
		if err := apperror.ValidateText(name, r.query.Get(name), maxQueryValueLength); err != nil {
			return err
		}
	}
	return nil
}

// readFiles streams each file of a multipart body to handleFile. Text fields go into r.form as they arrive,
// so a form puts its file input last.
func (r *request) readFiles(handleFile func(fileName string, content io.Reader) error) error {
	reader, err := r.gin.Request.MultipartReader()
	if err != nil {
		return wrapInputError(err)
	}
	// A browser shows a connection error, not the reply, if the rest of its upload is left unread.
	defer func() { _, _ = io.Copy(io.Discard, r.gin.Request.Body) }()
	fileCount, remainingTextBytes := 0, int64(maxFormBytes)
	for {
		part, err := reader.NextPart()
		switch {
		case errors.Is(err, io.EOF) && fileCount == 0:
			return apperror.InvalidField("file", "file_missing", "the form has no file")
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return wrapInputError(err)
		case part.FileName() != "":
			fileCount++
			if err := handleFile(part.FileName(), part); err != nil {
				return err
			}
		default:
			value, err := io.ReadAll(io.LimitReader(part, remainingTextBytes))
			if err != nil {
				return wrapInputError(err)
			}
			if remainingTextBytes -= int64(len(part.FormName()) + len(value)); remainingTextBytes <= 0 {
				return apperror.BodyTooLarge(maxFormBytes)
			}
			r.form.Set(part.FormName(), string(value))
		}
	}
}

func wrapInputError(err error) error {
	if appError, ok := apperror.From(err); ok {
		return appError
	}
	return apperror.New(http.StatusBadRequest, "invalid_request", "parse request: %v", err)
}

// getID returns the path parameter name. A malformed ID gives uuid.Nil, which no row has.
func (r *request) getID(name string) uuid.UUID { return parseIDOrNil(r.gin.Param(name)) }

func parseIDOrNil(text string) uuid.UUID {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}

func (r *request) getPage() paging.Request { return paging.Request{Cursor: r.query.Get("cursor")} }

func (r *request) getToday() civildate.Date { return r.provider.DateOf(r.Clock.Now()) }

// buildURL returns path with query, and no question mark if query is empty.
func buildURL(path string, query url.Values) string {
	return (&url.URL{Path: path, RawQuery: query.Encode()}).String()
}
