package httpapi

import (
	"net/netip"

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

// BearerSubprotocol is the WebSocket subprotocol that precedes a token.
const BearerSubprotocol = "bearer"

// GetIdentity returns the caller of an operation that requires a token.
func GetIdentity(c *fiber.Ctx) Identity {
	identity, ok := c.Locals(IdentityKey).(Identity)
	if !ok {
		panic("httpapi: GetIdentity called in an operation that declares no security")
	}
	return identity
}

// GetClientAddress returns the caller's IPv4 address or IPv6 /64 prefix, since one subscriber holds a whole /64.
func GetClientAddress(c *fiber.Ctx) string {
	if address, err := netip.ParseAddr(c.IP()); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return c.IP()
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
