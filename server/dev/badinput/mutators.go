package badinput

import (
	"encoding/json"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// nestingDepth is below the limit of encoding/json, so the value reaches the validator.
const nestingDepth = 5000

var valuesByType = map[string]any{
	openapi3.TypeString:  "text",
	openapi3.TypeNumber:  1.5,
	openapi3.TypeBoolean: true,
	openapi3.TypeArray:   json.RawMessage(strings.Repeat("[", nestingDepth) + strings.Repeat("]", nestingDepth)),
	openapi3.TypeObject:  map[string]any{"key": 1},
}

// ListViolations is a Mutator whose values each break one constraint of schema.
func ListViolations(schema *openapi3.Schema) map[string]any {
	values := map[string]any{}
	for typeName, value := range valuesByType {
		if !schema.Type.Is(typeName) {
			values["type "+typeName] = value
		}
	}
	if !schema.Nullable {
		values["null"] = nil
	}
	if len(schema.Enum) > 0 || schema.Pattern != "" || strings.HasPrefix(schema.Format, "date") {
		values["unexpected text"] = "\x00?"
	}
	if schema.MinLength > 0 {
		values["below minLength"] = ""
	}
	if schema.MaxLength != nil {
		values["above maxLength"] = strings.Repeat("1", int(*schema.MaxLength)+1)
	}
	if schema.Min != nil {
		values["below minimum"] = *schema.Min - 1
	}
	if schema.Max != nil {
		values["above maximum"] = *schema.Max + 1
	}
	if schema.MaxItems != nil {
		values["above maxItems"] = slices.Repeat([]any{BuildValidValue(schema.Items.Value)}, int(*schema.MaxItems)+1)
	}
	for _, name := range schema.Required {
		object := BuildValidValue(schema).(map[string]any)
		delete(object, name)
		values["without "+name] = object
	}
	return values
}

// ListExtremeValues is a Mutator whose values have the right type, but can overflow Go or be refused by PostgreSQL.
func ListExtremeValues(schema *openapi3.Schema) map[string]any {
	switch {
	case schema.Type.Is(openapi3.TypeString):
		return map[string]any{"empty": "", "U+0000": "a\x00", "lone surrogate": json.RawMessage(`"\ud83d"`), "line break": "a\r\nb"}
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return map[string]any{"zero": 0, "above int64": 1e30, "above float64": json.RawMessage("1e999999"), "below float64": json.RawMessage("1e-999999")}
	case schema.Type.Is(openapi3.TypeArray):
		return map[string]any{"empty": []any{}}
	default:
		return nil
	}
}
