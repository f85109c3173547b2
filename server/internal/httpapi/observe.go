package httpapi

import (
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests logs and measures each request by its route pattern. It never records a URL, a header or a body,
// which can hold a code, a token or ledger text.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) fiber.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "halbahi_http_request_duration_seconds",
		Help: "Duration of HTTP requests by method, route pattern and status.",
	}, []string{"method", "route", "status"})

	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		duration := time.Since(startedAt)

		status, level := c.Response().StatusCode(), slog.LevelDebug
		var failure slog.Attr
		if err != nil {
			clientError := ConvertError(err)
			status, level, failure = clientError.Status, slog.LevelInfo, slog.Any("code", clientError.Body.Code)
			if status >= http.StatusInternalServerError {
				level, failure = slog.LevelError, slog.Any("error", err)
			}
		}

		route := c.Route()
		durations.WithLabelValues(route.Method, route.Path, strconv.Itoa(status)).Observe(duration.Seconds())
		logger.LogAttrs(c.UserContext(), level, "request", slog.String("method", route.Method),
			slog.String("route", route.Path), slog.Int("status", status), slog.Duration("duration", duration), failure)
		return err
	}
}

// recoverPanics turns a panic into an error, and logs its stack as one entry.
func recoverPanics(logger *slog.Logger) fiber.Handler {
	logStack := func(*fiber.Ctx, any) { logger.Error("handler panicked", "stack", string(debug.Stack())) }
	return recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: logStack})
}
