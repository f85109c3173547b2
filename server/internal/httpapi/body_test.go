package httpapi_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/iotest"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/httpapi"
)

// sendFailingBody returns the status for a request whose body fails with readErr.
func sendFailingBody(t *testing.T, readErr error) int {
	replaceBody := func(c *fiber.Ctx) error {
		c.Request().SetBodyStream(iotest.ErrReader(readErr), -1)
		return c.Next()
	}
	options := httpapi.Options{Logger: slog.New(slog.DiscardHandler), Middleware: []fiber.Handler{replaceBody}}
	response, err := httpapi.NewApp(options, healthRoute(sendClientAddress)).Test(httptest.NewRequest(http.MethodGet, "/healthz", nil), -1)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestBodyThatMissesTheReadDeadlineIsATimeout(t *testing.T) {
	assert.Equal(t, http.StatusRequestTimeout, sendFailingBody(t, os.ErrDeadlineExceeded))
}

func TestTruncatedBodyIsABadRequest(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, sendFailingBody(t, io.ErrUnexpectedEOF))
}
