package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
	"novalane/server/internal/paging"
)

const codeInvalidRequest = "invalid_request"

// stringFormats checks formats with the parsers that decode them, so that a refusal can name the field.
var stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	"date": openapi3.NewCallbackValidator(func(text string) error {
		_, err := civildate.Parse(text)
		return err
	}),
})

func limitBody(c *gin.Context) {
	maxBodyBytes := getOperation(c).maxBodyBytes
	if c.Request.ContentLength > maxBodyBytes {
		abortWithError(c, apperror.BodyTooLarge(maxBodyBytes))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

// validateQuery checks the query parameters against the OpenAPI document.
func validateQuery(c *gin.Context) {
	if c.Request.URL.RawQuery == "" {
		return
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request}
	for _, parameter := range getOperation(c).parameters {
		name := parameter.Value.Name
		value, isPresent := c.GetQuery(name)
		if !isPresent || parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		if abortOnError(c, apperror.ValidateText(name, value, defaultMaxBodyBytes)) {
			return
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			abortWithError(c, describeSchemaError(name, err))
			return
		}
	}
}

// bindJSON validates the body against the operation's schema and decodes it. When ok is false it has already replied.
func bindJSON[Body any](c *gin.Context) (body Body, ok bool) {
	err := decodeJSON(c, &body)
	return body, !abortOnError(c, err)
}

func decodeJSON(c *gin.Context, target any) error {
	encoded, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return err
	}
	var document any
	if err := json.Unmarshal(encoded, &document); err != nil {
		return apperror.InvalidField("body", codeInvalidRequest, "body is not JSON: %v", err)
	}
	schema := getOperation(c).jsonBodySchema
	if err := schema.VisitJSON(document, stringFormats); err != nil {
		return describeSchemaError("body", err)
	}
	fields, _ := document.(map[string]any)
	// encoding/json ignores the case of names, so it would decode "Note", which the schema has not checked, as "note".
	maps.DeleteFunc(fields, func(name string, _ any) bool { return schema.Properties[name] == nil })
	for name, value := range fields {
		text, _ := value.(string)
		if err := apperror.ValidateText(name, text, defaultMaxBodyBytes); err != nil {
			return err
		}
	}
	if encoded, err = json.Marshal(fields); err != nil {
		return err
	}
	if err := json.Unmarshal(encoded, target); err != nil {
		return describeSchemaError("body", err)
	}
	return nil
}

// describeSchemaError names the offending field where err knows it, and defaultField otherwise.
func describeSchemaError(defaultField string, err error) error {
	field, reason := defaultField, err.Error()
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	return apperror.InvalidField(field, codeInvalidRequest, "%s: %s", field, reason)
}

func newPageRequest(cursor *string, limit *int) paging.Request {
	return paging.Request{Cursor: getValueOrZero(cursor), Limit: getValueOrZero(limit)}
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
