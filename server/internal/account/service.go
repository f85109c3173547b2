// Package account deletes accounts, from the app and from a web page.
package account

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/httpapi"
)

// Store deletes accounts.
type Store interface {
	FindOwnerID(ctx context.Context, phone string) (ownerID string, isFound bool, err error)
	// DeleteAccount deletes everything stored about ownerID and its phone number. It is idempotent.
	DeleteAccount(ctx context.Context, ownerID string) error
}

// Service implements the account routes.
type Service struct {
	Store  Store
	Auth   *auth.Service
	Logger *slog.Logger
}

// RegisterRoutes implements httpapi.RouteGroup.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	router.Handle("deleteAccount", s.handleDeleteAccount)
	router.Handle("getDeletionPage", handleGetPage)
	router.Handle("submitDeletionForm", s.handleSubmitForm)
}

func (s *Service) handleDeleteAccount(c *fiber.Ctx) error {
	if err := s.Store.DeleteAccount(c.UserContext(), httpapi.GetIdentity(c).OwnerID); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}
