package apperror

import (
	"strings"
	"unicode/utf8"
)

// MaxNoteLength is the limit, in characters, of a note or a reason.
const MaxNoteLength = 1000

// ValidateText refuses a value of field that exceeds maxLength characters or that PostgreSQL cannot store.
func ValidateText(field, value string, maxLength int) error {
	if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
		return InvalidField(field, "invalid_text", "%s contains a NUL character or invalid UTF-8", field)
	}
	if utf8.RuneCountInString(value) > maxLength {
		return InvalidField(field, "text_too_long", "%s exceeds the limit of %d characters", field, maxLength)
	}
	return nil
}
