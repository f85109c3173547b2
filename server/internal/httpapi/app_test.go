package httpapi_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/httpapi"
)

// healthRoute serves GET /healthz with any handler.
type healthRoute fiber.Handler

func (handler healthRoute) RegisterRoutes(router *httpapi.Router) {
	router.Handle("getHealth", handler)
}

func sendRequest(t *testing.T, options httpapi.Options, handler healthRoute, realIP string) string {
	options.Logger = slog.New(slog.DiscardHandler)
	request := httptest.NewRequest(http.MethodGet, "/healthz", nil)
	request.Header.Set("X-Real-IP", realIP)
	response, err := httpapi.NewApp(options, handler).Test(request, -1)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func sendClientAddress(c *fiber.Ctx) error {
	return c.SendString(httpapi.GetClientAddress(c))
}

// peerAddress is the remote address of a request made with App.Test.
const peerAddress = "0.0.0.0"

const internalErrorBody = `{"code":"internal_error","message":"internal server error"}`

func TestUnexpectedErrorRevealsNoInternalText(t *testing.T) {
	assert.JSONEq(t, internalErrorBody, sendRequest(t, httpapi.Options{}, func(*fiber.Ctx) error { return assert.AnError }, ""))
}

func TestPanicIsAnsweredAsAnInternalError(t *testing.T) {
	assert.JSONEq(t, internalErrorBody, sendRequest(t, httpapi.Options{}, func(*fiber.Ctx) error { panic("defect") }, ""))
}

func TestProxyHeaderFromAnUntrustedPeerIsIgnored(t *testing.T) {
	assert.Equal(t, peerAddress, sendRequest(t, httpapi.Options{}, sendClientAddress, "203.0.113.7"))
}

func TestProxyHeaderFromATrustedProxyIsUsed(t *testing.T) {
	assert.Equal(t, "203.0.113.7", sendRequest(t, httpapi.Options{TrustedProxies: []string{peerAddress}}, sendClientAddress, "203.0.113.7"))
}

func TestIPv6ClientIsIdentifiedByItsPrefix(t *testing.T) {
	assert.Equal(t, "2001:db8:1:2::/64", sendRequest(t, httpapi.Options{TrustedProxies: []string{peerAddress}}, sendClientAddress, "2001:db8:1:2:3:4:5:6"))
}
