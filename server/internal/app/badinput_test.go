package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"regexp"
	"runtime"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/badinput"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

const (
	jsonType = "application/json"
	// maxAllocatedBytes bounds what the server and the client together allocate for one refusal.
	maxAllocatedBytes = 64 << 20
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func buildPath(route *routers.Route) string {
	return pathParameterPattern.ReplaceAllString(route.Path, uuid.NewString())
}

// listRoutesAccepting returns the routes that take a body of contentType, with the schema of that body.
func listRoutesAccepting(t *testing.T, contentType string) map[*routers.Route]*openapi3.Schema {
	schemas := map[*routers.Route]*openapi3.Schema{}
	for _, route := range api.ListRoutes() {
		if body := route.Operation.RequestBody; body != nil && body.Value.Content[contentType] != nil {
			schemas[route] = body.Value.Content[contentType].Schema.Value
		}
	}
	require.NotEmpty(t, schemas)
	return schemas
}

// sendWithMemoryLimit fails the test if the request allocates more than maxAllocatedBytes. The client bounds its time.
func sendWithMemoryLimit(t *testing.T, client *testserver.Client, route *routers.Route, contentType string, body io.Reader) testserver.Response {
	t.Log(route.Operation.OperationID)
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	response := client.Send(route.Method, buildPath(route), contentType, body)
	runtime.ReadMemStats(&after)
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedBytes))
	return response
}

func TestEveryRouteRefusesAnOversizedBody(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for _, route := range api.ListRoutes() {
		body := make([]byte, api.GetMaxBodyBytes(route.Operation)+1)
		withContentLength, chunked := bytes.NewReader(body), io.MultiReader(bytes.NewReader(body))
		for _, reader := range []io.Reader{withContentLength, chunked} {
			sendWithMemoryLimit(t, client, route, jsonType, reader).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
		}
	}
}

func TestEveryJSONRouteRefusesAMalformedBody(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for route, schema := range listRoutesAccepting(t, jsonType) {
		validBody, err := json.Marshal(badinput.BuildValidValue(schema))
		require.NoError(t, err)
		for _, body := range []string{"", "{", "\xff\xfe", string(validBody[:len(validBody)-1]), string(validBody) + "}"} {
			refusal := sendWithMemoryLimit(t, client, route, jsonType, strings.NewReader(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			assert.Equal(t, new("body"), refusal.Field)
		}
	}
}

func TestEveryJSONRouteRefusesTheDeepestAndTheWidestBodyWithinItsSizeLimit(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for route := range listRoutesAccepting(t, jsonType) {
		maxItemCount := api.GetMaxBodyBytes(route.Operation)/3 - 2
		for _, itemCount := range []int{maxItemCount, min(maxItemCount, 120_000), min(maxItemCount, 9_000)} {
			deepBody := strings.Repeat("[", itemCount) + strings.Repeat("]", itemCount)
			wideBody := "[" + strings.Repeat("{},", itemCount) + "{}]"
			for _, body := range []string{deepBody, wideBody} {
				status := sendWithMemoryLimit(t, client, route, jsonType, strings.NewReader(body)).Status
				assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, status)
			}
		}
	}
}

func TestEveryJSONRouteNamesTheFieldOfASchemaViolation(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for route, schema := range listRoutesAccepting(t, jsonType) {
		require.NoError(t, schema.VisitJSON(badinput.BuildValidValue(schema)), "a string with a pattern needs an example")
		for _, testCase := range badinput.ListCases(schema, badinput.ListViolations) {
			t.Log(testCase.Field(), testCase.Defect)
			body, err := json.Marshal(testCase.Document)
			require.NoError(t, err)
			refusal := sendWithMemoryLimit(t, client, route, jsonType, bytes.NewReader(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			require.Contains(t, *refusal.Field, testCase.Field())
		}
	}
}

func TestNoJSONRouteFailsOnAnExtremeValue(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	for route, schema := range listRoutesAccepting(t, jsonType) {
		for _, testCase := range badinput.ListCases(schema, badinput.ListExtremeValues) {
			// A rate limit would keep the value from its handler.
			server.AdvanceClock(48 * time.Hour)
			status := client.SendJSON(route.Method, buildPath(route), testCase.Document).Status
			assert.Less(t, status, http.StatusInternalServerError, "%s %s: %s", route.Path, testCase.Field(), testCase.Defect)
		}
	}
}

func TestKeyInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	response := client.Send(http.MethodPost, "/sync/push", jsonType, strings.NewReader(`{"records":[],"RECORDS":[{"id":"x"}]}`))

	assert.JSONEq(t, `{"results":[]}`, string(response.Body))
}

func TestEveryMultipartRouteRefusesAMalformedForm(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	const textPart = "--b\r\nContent-Disposition: form-data; name=\"image\"\r\n\r\ntext\r\n"

	for route := range listRoutesAccepting(t, "multipart/form-data") {
		for _, body := range []string{"", "text", textPart, textPart + "--b--\r\n", strings.Repeat(textPart, 50_000)} {
			sendWithMemoryLimit(t, client, route, "multipart/form-data; boundary=b", strings.NewReader(body)).
				RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestEveryRouteWithABodyRefusesAnotherContentType(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for _, route := range api.ListRoutes() {
		if route.Operation.RequestBody != nil {
			sendWithMemoryLimit(t, client, route, "text/plain", strings.NewReader("{}")).
				RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
		}
	}
}

func TestEveryRouteRefusesACompressedBody(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	client.API.Header.Set("Content-Encoding", "gzip")

	for _, route := range api.ListRoutes() {
		sendWithMemoryLimit(t, client, route, jsonType, strings.NewReader("{}")).
			RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
}

func TestEveryRouteNamesAnInvalidParameter(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	invalidValue := strings.Repeat("x", 100)

	for _, route := range api.ListRoutes() {
		for _, parameter := range route.Operation.Parameters {
			name, path := parameter.Value.Name, buildPath(route)
			clear(client.API.Header)
			switch parameter.Value.In {
			case openapi3.ParameterInPath:
				path = strings.Replace(route.Path, "{"+name+"}", invalidValue, 1)
			case openapi3.ParameterInQuery:
				path += "?" + name + "=" + invalidValue
			default:
				client.API.Header.Set(name, invalidValue)
			}
			refusal := client.Send(route.Method, path, getContentType(route), nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			assert.Equal(t, &name, refusal.Field)
		}
	}
}

func getContentType(route *routers.Route) string {
	if route.Operation.RequestBody == nil {
		return ""
	}
	return slices.Collect(maps.Keys(route.Operation.RequestBody.Value.Content))[0]
}
