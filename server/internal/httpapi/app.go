// Package httpapi is the HTTP plumbing that every feature shares: routing from openapi.yaml, request validation,
// limits, the error shape, logs and metrics.
package httpapi

import (
	"context"
	"log/slog"
	"time"

	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/gofiber/fiber/v2"
	"github.com/prometheus/client_golang/prometheus"

	"halbahi/server/internal/ratelimit"
)

const (
	// transferTimeout allows for a photo on a 2G connection.
	transferTimeout = 2 * time.Minute
	handlerTimeout  = 25 * time.Second
	idleTimeout     = 75 * time.Second
	// prefetchedBodyBytes is the part of a body that Fiber reads before routing. bufferBody streams the rest.
	prefetchedBodyBytes = 8 << 10
	maxHeaderBytes      = 8 << 10
)

// Options configures NewApp.
type Options struct {
	Logger *slog.Logger
	// Metrics may be nil.
	Metrics prometheus.Registerer
	// Authenticate stores the caller under IdentityKey, or returns ErrUnauthorized.
	Authenticate fiber.Handler
	Limiter      *ratelimit.Limiter
	// TrustedProxies lists the addresses and CIDR ranges whose X-Real-IP header is accepted.
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewApp returns a Fiber app that serves groups.
func NewApp(options Options, groups ...RouteGroup) *fiber.App {
	app := fiber.New(fiber.Config{
		ErrorHandler:                 writeError,
		DisableStartupMessage:        true,
		Immutable:                    true,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		ReadBufferSize:               maxHeaderBytes,
		BodyLimit:                    prefetchedBodyBytes,
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		ProxyHeader:                  "X-Real-IP",
		EnableTrustedProxyCheck:      true,
		EnableIPValidation:           true,
		TrustedProxies:               options.TrustedProxies,
		// It has the semantics of encoding/json, and copies the raw payloads of a pull faster.
		JSONEncoder: jsonv1.Marshal,
	})
	app.Use(
		discardUnreadBody,
		observeRequests(options.Logger, options.Metrics),
		recoverPanics(options.Logger),
		compressLargeResponse,
		setPrivacyHeaders,
	)
	for _, middleware := range options.Middleware {
		app.Use(middleware)
	}

	router := &Router{app: app, authenticate: options.Authenticate, limiter: options.Limiter}
	for _, group := range groups {
		group.RegisterRoutes(router)
	}
	return app
}

func setPrivacyHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// resetDeadline gives the rest of the chain handlerTimeout. Fiber's own context is never cancelled.
func resetDeadline(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}
