package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"novalane/server/api"
)

const (
	defaultMaxBodyBytes = 64 << 10
	operationKey        = "operation"
	schemeDriverToken   = "driverToken"
	schemeFeedKey       = "feedKey"
)

// operation is what the OpenAPI document requires of one route's requests.
type operation struct {
	securityScheme string
	feature        string
	maxBodyBytes   int64
	parameters     openapi3.Parameters
	jsonBodySchema *openapi3.Schema
}

// operationTable is keyed by method and Gin path, such as "GET /claims/:id".
type operationTable map[string]*operation

func loadOperations() (operationTable, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = newOperation(definition, document.Security)
		}
	}
	return operations, nil
}

func newOperation(definition *openapi3.Operation, security openapi3.SecurityRequirements) *operation {
	result := &operation{maxBodyBytes: defaultMaxBodyBytes, parameters: definition.Parameters}
	if definition.Security != nil {
		security = *definition.Security
	}
	for _, requirement := range security {
		for scheme := range requirement {
			result.securityScheme = scheme
		}
	}
	result.feature, _ = definition.Extensions["x-feature"].(string)
	if maxBodyBytes, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(maxBodyBytes)
	}
	if definition.RequestBody != nil {
		if content := definition.RequestBody.Value.Content[gin.MIMEJSON]; content != nil {
			result.jsonBodySchema = content.Schema.Value
		}
	}
	return result
}

func (operations operationTable) selectOperation(c *gin.Context) {
	c.Set(operationKey, operations[c.Request.Method+" "+c.FullPath()])
}

func getOperation(c *gin.Context) *operation { return c.MustGet(operationKey).(*operation) }
