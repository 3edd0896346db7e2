package tabular

import (
	"encoding/json"
	"errors"
	"io"
	"strconv"
	"strings"
)

const notArrayMessage = "JSON must be one array with an object for each row"

func readJSON(source *rowLimitReader, table *table) error {
	decoder := json.NewDecoder(source)
	decoder.UseNumber()
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return newError(1, "", notArrayMessage)
	}
	rowNumber := 1
	for ; decoder.More(); rowNumber++ {
		source.startRow()
		var object map[string]any
		if err := decoder.Decode(&object); err != nil {
			return describeJSONError(err, rowNumber)
		}
		row, err := table.convertObject(object, rowNumber)
		if err != nil {
			return err
		}
		if err := table.addRow(row); err != nil {
			return err
		}
	}
	if _, err := decoder.Token(); err != nil {
		return describeJSONError(err, rowNumber)
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return newError(rowNumber, "", notArrayMessage)
	}
	return nil
}

func (t *table) convertObject(object map[string]any, rowNumber int) (Row, error) {
	row := Row{Number: rowNumber, Values: make(map[string]string, len(object))}
	for key, value := range object {
		column, isKnown := t.columnsByHeader[normalizeHeader(key)]
		if !isKnown {
			t.ignoreColumn(key)
			continue
		}
		if _, isRepeated := row.Values[column.Name]; isRepeated {
			return Row{}, newError(rowNumber, column.Name, "the object has two keys for %s; remove one", column.Name)
		}
		text, isScalar := formatJSONValue(column, value)
		if !isScalar {
			return Row{}, newError(rowNumber, column.Name, "the value must be a string, a number, a boolean or null")
		}
		row.Values[column.Name] = text
	}
	return row, nil
}

func formatJSONValue(column Column, value any) (text string, isScalar bool) {
	switch typed := value.(type) {
	case nil:
		return "", true
	case string:
		return strings.TrimSpace(typed), true
	case bool:
		return strconv.FormatBool(typed), true
	case json.Number:
		return formatStoredNumber(column, typed.String()), true
	default:
		return "", false
	}
}

func describeJSONError(err error, rowNumber int) error {
	if _, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		return newError(rowNumber, "", notArrayMessage)
	}
	if _, isSyntaxError := errors.AsType[*json.SyntaxError](err); isSyntaxError {
		return newError(rowNumber, "", "the JSON is malformed: %v", err)
	}
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return newError(rowNumber, "", "the JSON ends before its array is closed")
	}
	return describeReadError(err, rowNumber)
}
