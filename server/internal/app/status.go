package app

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

const readinessTimeout = 2 * time.Second

// statusRoutes describes the server to load balancers and to the app.
type statusRoutes struct {
	store        Store
	capabilities api.Capabilities
}

func (s *statusRoutes) RegisterRoutes(router *httpapi.Router) {
	router.Handle("getHealth", handleHealth)
	router.Handle("getReadiness", s.handleReadiness)
	router.Handle("getCapabilities", s.handleCapabilities)
}

func handleHealth(c *fiber.Ctx) error {
	return c.JSON(api.Health{Status: "ok"})
}

func (s *statusRoutes) handleReadiness(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), readinessTimeout)
	defer cancel()
	if err := s.store.Ping(ctx); err != nil {
		return httpapi.NewError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "database is unreachable").WithCause(err)
	}
	return handleHealth(c)
}

func (s *statusRoutes) handleCapabilities(c *fiber.Ctx) error {
	return c.JSON(s.capabilities)
}
