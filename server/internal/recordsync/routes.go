package recordsync

import (
	"strconv"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

// RegisterRoutes implements httpapi.RouteGroup.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	router.Handle("pushRecords", s.handlePush)
	router.Handle("pullRecords", s.handlePull)
	router.Handle("watchChanges", requireUpgrade,
		websocket.New(s.serveSocket, websocket.Config{Subprotocols: []string{httpapi.BearerSubprotocol}}))
}

func (s *Service) handlePush(c *fiber.Ctx) error {
	request, err := httpapi.DecodeJSON[api.PushRequest](c)
	if err != nil {
		return err
	}
	results, err := s.pushRecords(c.UserContext(), httpapi.GetIdentity(c), getFormatVersion(c), request.Records)
	if err != nil {
		return err
	}
	return c.JSON(api.PushResponse{Results: results})
}

func (s *Service) handlePull(c *fiber.Ctx) error {
	since, err := parseCursor(c.Query("since"))
	if err != nil {
		return httpapi.NewFieldError("since", "must be the nextCursor of an earlier pull")
	}
	response, err := s.pullRecords(c.UserContext(), httpapi.GetIdentity(c).OwnerID, getFormatVersion(c), since)
	if err != nil {
		return err
	}
	return c.JSON(response)
}

// requireUpgrade replaces the library's 426, which in this API means that the app is outdated.
func requireUpgrade(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return httpapi.NewFieldError("Upgrade", "request is not a valid WebSocket handshake")
	}
	return nil
}

func getFormatVersion(c *fiber.Ctx) int {
	formatVersion, err := strconv.Atoi(c.Get("X-Format-Version"))
	if err != nil {
		return InitialFormatVersion
	}
	return formatVersion
}

func parseCursor(cursor string) (time.Time, error) {
	if cursor == "" {
		return time.Unix(0, 0), nil
	}
	return time.Parse(time.RFC3339, cursor)
}
