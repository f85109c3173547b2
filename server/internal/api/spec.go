// Package api holds the parsed OpenAPI document and the types generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"halbahi/server"
)

// ValidationOptions is for every validation of client input. The error details would pretty-print the invalid value,
// which takes memory quadratic in its nesting depth.
var ValidationOptions = []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()}

// GetSpec returns the parsed openapi.yaml. It panics if the embedded document is invalid, which is a build defect.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	// The library's own format checks are regular expressions that accept 30 February.
	defineTimeFormat("date", time.DateOnly)
	defineTimeFormat("date-time", time.RFC3339)

	loader := openapi3.NewLoader()
	spec, err := loader.LoadFromData(server.OpenAPIDocument)
	if err == nil {
		err = spec.Validate(loader.Context)
	}
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return spec
})

func defineTimeFormat(name, layout string) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
		if _, err := time.Parse(layout, value); err != nil {
			return errors.New("expected RFC 3339")
		}
		return nil
	}))
}

// DescribeSchemaError returns the dotted path of the invalid value in err and the reason, without the value itself.
// Both are empty if err is not a schema error.
func DescribeSchemaError(err error) (field, reason string) {
	var path []string
	// An allOf failure wraps the more specific failure of its member.
	for schemaError := (*openapi3.SchemaError)(nil); errors.As(err, &schemaError); err = schemaError.Origin {
		path, reason = schemaError.JSONPointer(), schemaError.Reason
	}
	return strings.Join(path, "."), reason
}

// FormatTimestamp formats instant like JavaScript's Date.toISOString, so that the app can compare timestamps as text.
func FormatTimestamp(instant time.Time) Timestamp {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

// GetPayloadSchema returns the schema of the payload of entityType, which must be a valid EntityType.
func GetPayloadSchema(entityType string) *openapi3.Schema {
	return GetSpec().Components.Schemas[strings.ToUpper(entityType[:1])+entityType[1:]+"Payload"].Value
}
