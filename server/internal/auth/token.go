package auth

import (
	"context"
	"fmt"
	"strings"
	"time"

	jwtware "github.com/gofiber/contrib/jwt"
	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"

	"halbahi/server/internal/httpapi"
)

const (
	tokenLifetime = 180 * 24 * time.Hour
	// lastSeenResolution limits the writes for Device.LastSeenAt to one per interval.
	lastSeenResolution = 10 * time.Minute
	tokenKey           = "token"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	DeviceID string `json:"deviceId"`
}

func (s *Service) issueToken(identity httpapi.Identity) (string, error) {
	now := s.Now()
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   identity.OwnerID,
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
		},
		DeviceID: identity.DeviceID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Settings.TokenSecret))
}

// NewMiddleware returns the middleware that accepts a validly signed token whose device is still stored.
func (s *Service) NewMiddleware() fiber.Handler {
	verifyToken := jwtware.New(jwtware.Config{
		SigningKey:     jwtware.SigningKey{JWTAlg: jwtware.HS256, Key: []byte(s.Settings.TokenSecret)},
		Claims:         &tokenClaims{},
		ContextKey:     tokenKey,
		SuccessHandler: s.storeIdentity,
		ErrorHandler:   func(*fiber.Ctx, error) error { return httpapi.ErrUnauthorized },
	})
	return func(c *fiber.Ctx) error {
		// The standard WebSocket API cannot set headers, so its token arrives as the second subprotocol.
		if token, ok := strings.CutPrefix(c.Get(fiber.HeaderSecWebSocketProtocol), httpapi.BearerSubprotocol+","); ok {
			c.Request().Header.Set(fiber.HeaderAuthorization, "Bearer "+strings.TrimSpace(token))
		}
		return verifyToken(c)
	}
}

func (s *Service) storeIdentity(c *fiber.Ctx) error {
	claims := c.Locals(tokenKey).(*jwt.Token).Claims.(*tokenClaims)
	identity := httpapi.Identity{OwnerID: claims.Subject, DeviceID: claims.DeviceID}
	if err := s.CheckDevice(c.UserContext(), identity); err != nil {
		return err
	}
	c.Locals(httpapi.IdentityKey, identity)
	return c.Next()
}

// CheckDevice returns httpapi.ErrUnauthorized if the device of identity was revoked, and otherwise records its use.
// A store failure is a different error, so that an outage signs nobody out.
func (s *Service) CheckDevice(ctx context.Context, identity httpapi.Identity) error {
	device, isFound, err := s.Store.FindDevice(ctx, identity.OwnerID, identity.DeviceID)
	if err != nil {
		return fmt.Errorf("find device: %w", err)
	}
	if !isFound {
		return httpapi.ErrUnauthorized
	}
	if now := s.Now(); now.Sub(device.LastSeenAt) >= lastSeenResolution {
		return s.Store.SetDeviceLastSeen(ctx, identity.OwnerID, identity.DeviceID, now)
	}
	return nil
}
