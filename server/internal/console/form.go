package console

import (
	"net/url"
	"slices"

	"novalane/server/internal/apperror"
)

// form holds values as they were typed, and an error for each field that was refused.
type form struct {
	url.Values
	errorsByField map[string]string
}

func newForm() *form { return &form{Values: url.Values{}, errorsByField: map[string]string{}} }

// IsSelected reports whether value is selected in the field name.
func (f *form) IsSelected(name, value string) bool { return slices.Contains(f.Values[name], value) }

// GetError returns the message to show beside the field name.
func (f *form) GetError(name string) string { return f.errorsByField[name] }

// HasError reports whether the field name was refused.
func (f *form) HasError(name string) bool { return f.GetError(name) != "" }

// setDefaults fills a form that has not been submitted.
func (f *form) setDefaults(values map[string]string) {
	if len(f.Values) > 0 {
		return
	}
	for name, value := range values {
		f.Set(name, value)
	}
}

// parseField parses the field name, and reports a failure as an error of that field.
func parseField[Value any](f *form, name string, parse func(string) (Value, error)) (value Value, err error) {
	if f.Get(name) == "" {
		return value, apperror.InvalidField(name, "value_missing", "%s is empty", name)
	}
	if value, err = parse(f.Get(name)); err != nil {
		return value, apperror.InvalidField(name, "invalid_value", "%v", err)
	}
	return value, nil
}

// option is a choice in a select or a group of checkboxes.
type option struct {
	Value       string
	Label       string
	Description string
}
