// Package apperror defines errors whose code and message are safe to send to a client.
// Any other error is internal: it is logged and reported as status 500.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
)

// Error is a refusal with a stable code and a technical message.
type Error struct {
	Status  int
	Code    string
	Message string
	// FieldErrors maps a request field to the reason it was refused.
	FieldErrors map[string]string
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// New returns an error with an explicit HTTP status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Unauthorized reports a missing, invalid or revoked credential.
func Unauthorized(format string, args ...any) *Error {
	return New(http.StatusUnauthorized, "unauthorized", format, args...)
}

// NotFound reports a row that does not exist or that belongs to another owner.
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, "not_found", format, args...)
}

// Conflict reports a change that the current state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// TooLarge reports input past a size limit. The message names the limit.
func TooLarge(format string, args ...any) *Error {
	return New(http.StatusRequestEntityTooLarge, "too_large", format, args...)
}

// UnsupportedMediaType reports content of the wrong format.
func UnsupportedMediaType(format string, args ...any) *Error {
	return New(http.StatusUnsupportedMediaType, "unsupported_media_type", format, args...)
}

// InvalidField reports a value of field that breaks a rule.
func InvalidField(field, code, format string, args ...any) *Error {
	err := New(http.StatusUnprocessableEntity, code, format, args...)
	err.FieldErrors = map[string]string{field: err.Message}
	return err
}

// From returns the Error in err's chain. A body past the limit of http.MaxBytesReader counts as TooLarge.
func From(err error) (*Error, bool) {
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return BodyTooLarge(limitError.Limit), true
	}
	return errors.AsType[*Error](err)
}

// BodyTooLarge reports a request body of more than maxBytes.
func BodyTooLarge(maxBytes int64) *Error {
	if maxBytes < 1<<20 {
		return TooLarge("request body exceeds the limit of %d KB", maxBytes>>10)
	}
	return TooLarge("request body exceeds the limit of %d MB", maxBytes>>20)
}

// HasCode reports whether err's chain holds an Error with code.
func HasCode(err error, code string) bool {
	appError, ok := From(err)
	return ok && appError.Code == code
}
