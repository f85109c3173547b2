package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/ratelimit"
)

// Identity is the signed-in caller. It comes from the token alone.
type Identity struct {
	OwnerID  string
	DeviceID string
}

// IdentityKey is the Fiber local that holds the Identity. It is a string because a WebSocket inherits only those.
const IdentityKey = "identity"

// GetIdentity returns the caller of an operation that requires a token.
func GetIdentity(c *fiber.Ctx) Identity {
	identity, ok := c.Locals(IdentityKey).(Identity)
	if !ok {
		panic("httpapi: GetIdentity called in an operation that declares no security")
	}
	return identity
}

// LimitPerOwner returns middleware that answers 429 when the caller's account exceeds rule.
func (r *Router) LimitPerOwner(rule ratelimit.Rule) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if err := r.limiter.CountRequest(c.UserContext(), rule, GetIdentity(c).OwnerID); err != nil {
			return err
		}
		return c.Next()
	}
}
