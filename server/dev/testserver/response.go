package testserver

import (
	"encoding/json"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/internal/api"
)

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) { return legacy.NewRouter(api.GetSpec()) })

// Response adds assertions to apiclient.Response.
type Response struct {
	apiclient.Response
	t testing.TB
}

// newResponse validates a JSON response of a documented route against openapi.yaml.
func newResponse(t testing.TB, response apiclient.Response) Response {
	router, err := getSpecRouter()
	require.NoError(t, err)
	route, _, routeErr := router.FindRoute(response.Request)
	if routeErr == nil && strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
			Status:                 response.Status,
			Header:                 response.Header,
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
	}
	return Response{Response: response, t: t}
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	body := DecodeBody[api.APIError](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// DecodeBody decodes the JSON body of response.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
