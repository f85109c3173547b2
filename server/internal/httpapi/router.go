package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/ratelimit"
)

// RouteGroup is the HTTP side of one feature.
type RouteGroup interface {
	RegisterRoutes(router *Router)
}

// Router registers handlers for the operations of openapi.yaml.
type Router struct {
	app          *fiber.App
	authenticate fiber.Handler
	limiter      *ratelimit.Limiter
}

var fiberPathReplacer = strings.NewReplacer("{", ":", "}", "")

// Handle registers handlers for the operation operationID. Its method, path, authentication, body limit and request
// validation all come from openapi.yaml. Handle panics if the document has no such operation.
func (r *Router) Handle(operationID string, handlers ...fiber.Handler) {
	route := findRoute(operationID)

	var chain []fiber.Handler
	if security := route.Operation.Security; security == nil || len(*security) > 0 {
		chain = append(chain, resetDeadline, r.authenticate)
	}
	// The deadline restarts after the body has arrived, so a slow upload does not use up the handler's time.
	chain = append(chain, bufferBody(api.GetMaxBodyBytes(route.Operation)), resetDeadline, validateRequest(route))
	r.app.Add(route.Method, fiberPathReplacer.Replace(route.Path), append(chain, handlers...)...)
}

func findRoute(operationID string) *routers.Route {
	for _, route := range api.ListRoutes() {
		if route.Operation.OperationID == operationID {
			return route
		}
	}
	panic(fmt.Sprintf("httpapi: openapi.yaml has no operationId %q", operationID))
}

// RequireFeature returns middleware that answers 404 feature_unavailable unless isAvailable.
func RequireFeature(featureName string, isAvailable bool) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if !isAvailable {
			return NewError(fiber.StatusNotFound, api.ErrorCodeFeatureUnavailable, featureName+" is not configured on this server")
		}
		return c.Next()
	}
}
