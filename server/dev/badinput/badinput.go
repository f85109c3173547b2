// Package badinput derives valid and invalid JSON values from OpenAPI schemas, for tests.
package badinput

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// Case is a document that differs from BuildValidValue at Path only.
type Case struct {
	Path     []string
	Defect   string
	Document any
}

// Mutator returns replacements for a value of schema, by the description of their defect.
type Mutator func(schema *openapi3.Schema) map[string]any

// Field returns Path in the format of api.APIError.Field.
func (c Case) Field() string {
	return strings.Join(c.Path, ".")
}

// BuildValidValue returns a value of schema with every optional property, and one item in every array.
func BuildValidValue(schema *openapi3.Schema) any {
	schema = mergeAllOf(schema)
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = BuildValidValue(property.Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{BuildValidValue(schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeString):
		return "a"
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Min != nil:
		return max(*schema.Min, 1)
	default:
		return 1
	}
}

// ListCases applies mutate to the valid value of schema, and to each value nested in it.
func ListCases(schema *openapi3.Schema, mutate Mutator) []Case {
	schema = mergeAllOf(schema)
	var cases []Case
	for defect, value := range mutate(schema) {
		cases = append(cases, Case{Defect: defect, Document: value})
	}
	if schema.Items != nil {
		for _, item := range ListCases(schema.Items.Value, mutate) {
			cases = append(cases, wrapCase(item, "0", []any{item.Document}))
		}
	}
	for name, property := range schema.Properties {
		for _, nested := range ListCases(property.Value, mutate) {
			object := BuildValidValue(schema).(map[string]any)
			object[name] = nested.Document
			cases = append(cases, wrapCase(nested, name, object))
		}
	}
	return cases
}

func wrapCase(nested Case, key string, parent any) Case {
	return Case{Path: append([]string{key}, nested.Path...), Defect: nested.Defect, Document: parent}
}

// mergeAllOf supports the two forms in openapi.yaml: a nullable wrapper, and an object with more properties.
func mergeAllOf(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 0 {
		return schema
	}
	merged := *mergeAllOf(schema.AllOf[0].Value)
	merged.Nullable = schema.Nullable
	merged.Properties = maps.Clone(merged.Properties)
	for _, member := range schema.AllOf[1:] {
		maps.Copy(merged.Properties, member.Value.Properties)
		merged.Required = slices.Concat(merged.Required, member.Value.Required)
	}
	return &merged
}
