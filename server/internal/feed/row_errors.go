package feed

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"

	"novalane/server/internal/apperror"
	"novalane/server/internal/model"
)

const (
	maxRowErrorCount  = 100
	codeInvalidRows   = "invalid_rows"
	codeInvalidFields = "invalid_fields"
)

// InvalidRowsError refuses a whole file. RowErrors holds its first errors, in row order.
type InvalidRowsError struct {
	RowErrors []model.ImportRowError
}

func (e *InvalidRowsError) Error() string { return e.Unwrap().Error() }

// Unwrap returns the error as an *apperror.Error.
func (e *InvalidRowsError) Unwrap() error {
	summary := fmt.Sprintf("the file has %d errors", len(e.RowErrors))
	switch len(e.RowErrors) {
	case 1:
		summary = "the file has 1 error"
	case maxRowErrorCount:
		summary = fmt.Sprintf("the file has %d errors or more", maxRowErrorCount)
	}
	return apperror.New(http.StatusUnprocessableEntity, codeInvalidRows, "%s, so nothing was imported", summary)
}

func (c *changeSet) addRowError(rowNumber int, columnName, format string, args ...any) {
	c.rowErrors = append(c.rowErrors, model.ImportRowError{RowNumber: rowNumber, ColumnName: columnName, Message: fmt.Sprintf(format, args...)})
}

// getRowErrors returns an *InvalidRowsError, or nil when no row was refused.
func (c *changeSet) getRowErrors() error {
	if len(c.rowErrors) == 0 {
		return nil
	}
	slices.SortStableFunc(c.rowErrors, func(a, b model.ImportRowError) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
	return &InvalidRowsError{RowErrors: c.rowErrors[:min(len(c.rowErrors), maxRowErrorCount)]}
}

// getFieldErrors is getRowErrors for a form, which is one row.
func (c *changeSet) getFieldErrors() error {
	if len(c.rowErrors) == 0 {
		return nil
	}
	err := apperror.New(http.StatusUnprocessableEntity, codeInvalidFields, "the form has invalid values")
	err.FieldErrors = map[string]string{}
	for _, rowError := range c.rowErrors {
		err.FieldErrors[rowError.ColumnName] = rowError.Message
	}
	return err
}

// keyIndex maps each key in a file to the first row that has it.
type keyIndex map[string]int

// requireUnique refuses a row whose key an earlier row has, because neither can be preferred.
func (k keyIndex) requireUnique(r *row, columnName, key string) {
	if r.isRefused {
		return
	}
	if firstRowNumber, isRepeated := k[key]; isRepeated {
		r.refuse(columnName, "%q is also in row %d; remove one of the rows", r.values[columnName], firstRowNumber)
		return
	}
	k[key] = r.number
}
