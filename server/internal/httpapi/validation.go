package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"

	"halbahi/server/internal/api"
)

// maxJSONSeparators bounds the memory of a decoded body, which grows with its number of values and not with its size.
const maxJSONSeparators = 250_000

var errTooManyValues = NewError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge,
	fmt.Sprintf("body has more than %d commas and opening brackets", maxJSONSeparators))

var bodyValidationOptions = append([]openapi3.SchemaValidationOption{openapi3.VisitAsRequest()}, api.ValidationOptions...)

// validateRequest checks the parameters, the content type and a JSON body against route.
// The fields of a form are left to the handler, so that an upload is parsed only once.
func validateRequest(route *routers.Route) fiber.Handler {
	var content openapi3.Content
	if requestBody := route.Operation.RequestBody; requestBody != nil {
		content = requestBody.Value.Content
	}
	errContentType := NewError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType,
		"Content-Type must be "+strings.Join(slices.Sorted(maps.Keys(content)), " or "))
	jsonContent := content[fiber.MIMEApplicationJSON]
	options := &openapi3filter.Options{
		AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
		ExcludeRequestBody:      true,
		SkipSettingDefaults:     true,
		SchemaValidationOptions: api.ValidationOptions,
	}

	return func(c *fiber.Ctx) error {
		if content != nil && content.Get(c.Get(fiber.HeaderContentType)) == nil {
			return errContentType
		}
		if jsonContent != nil && countJSONSeparators(c.Request().Body()) > maxJSONSeparators {
			return errTooManyValues
		}
		request, err := adaptor.ConvertRequest(c, true)
		if err != nil {
			return NewFieldError("url", "malformed request URI")
		}
		// ValidateRequest would copy the body, even with ExcludeRequestBody.
		request.Body = http.NoBody
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: c.AllParams(), Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.UserContext(), input); err != nil {
			return convertValidationError(err)
		}
		if jsonContent != nil {
			if err := validateJSONBody(c.Request().Body(), jsonContent.Schema.Value); err != nil {
				return convertValidationError(err)
			}
		}
		return c.Next()
	}
}

func validateJSONBody(body []byte, schema *openapi3.Schema) error {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		// The validator's own decoder is slower, but accepts invalid UTF-8 and numbers outside the float64 range.
		// Neither may fail a whole push.
		if value, err = openapi3filter.JSONBodyDecoder(bytes.NewReader(body), nil, nil, nil); err != nil {
			return err
		}
	}
	return schema.VisitJSON(value, bodyValidationOptions...)
}

func countJSONSeparators(body []byte) int {
	return bytes.Count(body, []byte(",")) + bytes.Count(body, []byte("[")) + bytes.Count(body, []byte("{"))
}

func convertValidationError(err error) *Error {
	field, reason := api.DescribeSchemaError(err)
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return NewFieldError(requestError.Parameter.Name, cmp.Or(reason, "value is missing or has the wrong type"))
	}
	return NewFieldError(cmp.Or(field, "body"), cmp.Or(reason, "JSON is missing, malformed or nested too deeply"))
}
