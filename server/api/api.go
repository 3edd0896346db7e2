// Package api holds the OpenAPI document and the types and Gin interface that are generated from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentSource []byte

// LoadDocument returns the parsed OpenAPI document. Callers share it and must not modify it.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(documentSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, document.Validate(loader.Context)
})
