// Package photo stores each owner's photos in object storage.
package photo

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/ratelimit"
)

// ErrObjectNotFound is returned by ObjectStore.GetObject for an unknown key.
var ErrObjectNotFound = errors.New("object not found")

var (
	allowedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}
	uploadsPerOwner     = ratelimit.Rule{Name: "photo_uploads_per_owner", Limit: 500, Window: 24 * time.Hour}
	errStorageFailed    = httpapi.NewError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "photo storage request failed")
)

// ObjectStore is a flat store of objects by key.
type ObjectStore interface {
	PutObject(ctx context.Context, key string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	// DeleteObjects deletes every object whose key starts with prefix, which ends with a slash.
	DeleteObjects(ctx context.Context, prefix string) error
}

// Service implements the photo routes.
type Service struct {
	// Objects is nil when the server has no storage.
	Objects ObjectStore
}

// IsAvailable reports whether the server has storage.
func (s *Service) IsAvailable() bool {
	return s.Objects != nil
}

// RegisterRoutes implements httpapi.RouteGroup.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	requireStorage := httpapi.RequireFeature("photo storage", s.IsAvailable())
	router.Handle("uploadPhoto", requireStorage, router.LimitPerOwner(uploadsPerOwner), s.handleUpload)
	router.Handle("downloadPhoto", requireStorage, s.handleDownload)
}

// PurgePhotos deletes every photo of ownerID. It is idempotent.
func (s *Service) PurgePhotos(ctx context.Context, ownerID string) error {
	if !s.IsAvailable() {
		return nil
	}
	return s.Objects.DeleteObjects(ctx, buildOwnerPrefix(ownerID))
}

func (s *Service) handleUpload(c *fiber.Ctx) error {
	content, err := httpapi.ReadFormFile(c, "image")
	if err != nil {
		return err
	}
	if !slices.Contains(allowedContentTypes, http.DetectContentType(content)) {
		return httpapi.NewError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType, "image must be JPEG, PNG or WebP")
	}
	if err := s.Objects.PutObject(c.UserContext(), buildObjectKey(c), content); err != nil {
		return errStorageFailed.WithCause(err)
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *Service) handleDownload(c *fiber.Ctx) error {
	content, err := s.Objects.GetObject(c.UserContext(), buildObjectKey(c))
	if errors.Is(err, ErrObjectNotFound) {
		return httpapi.NewError(http.StatusNotFound, api.ErrorCodeNotFound, "photoId is not stored")
	}
	if err != nil {
		return errStorageFailed.WithCause(err)
	}
	c.Set(fiber.HeaderContentType, http.DetectContentType(content))
	return c.Send(content)
}

// buildObjectKey takes the owner from the token, so no photoId can address another owner's photo.
func buildObjectKey(c *fiber.Ctx) string {
	return buildOwnerPrefix(httpapi.GetIdentity(c).OwnerID) + strings.ToLower(c.Params("photoId"))
}

func buildOwnerPrefix(ownerID string) string {
	return fmt.Sprintf("photos/%s/", ownerID)
}
