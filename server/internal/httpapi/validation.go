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
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"

	"halbahi/server/internal/api"
)

// maxJSONSeparators bounds the memory of a decoded body, which grows with its number of values and not with its size.
const maxJSONSeparators = 250_000

var errTooManyValues = NewError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge,
	fmt.Sprintf("body has more than %d commas and opening brackets", maxJSONSeparators))

// validateRequest checks the parameters, the content type and a JSON body against route.
// The fields of a form are left to the handler, so that an upload is parsed only once.
func validateRequest(route *routers.Route) fiber.Handler {
	var content openapi3.Content
	if requestBody := route.Operation.RequestBody; requestBody != nil {
		content = requestBody.Value.Content
	}
	errContentType := NewError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType,
		"Content-Type must be "+strings.Join(slices.Sorted(maps.Keys(content)), " or "))
	options := &openapi3filter.Options{
		AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
		ExcludeRequestBody:      content[fiber.MIMEApplicationJSON] == nil,
		SkipSettingDefaults:     true,
		SchemaValidationOptions: api.ValidationOptions,
	}

	return func(c *fiber.Ctx) error {
		if content != nil && content.Get(c.Get(fiber.HeaderContentType)) == nil {
			return errContentType
		}
		if !options.ExcludeRequestBody && countJSONSeparators(c.Request().Body()) > maxJSONSeparators {
			return errTooManyValues
		}
		request, err := adaptor.ConvertRequest(c, true)
		if err != nil {
			return NewFieldError("url", "malformed request URI")
		}
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: c.AllParams(), Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.UserContext(), input); err != nil {
			return convertValidationError(err)
		}
		return c.Next()
	}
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
