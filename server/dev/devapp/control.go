package devapp

import (
	"net/http"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"halbahi/server/dev/standin"
	"halbahi/server/internal/api"
	"halbahi/server/internal/backup"
	"halbahi/server/internal/httpapi"
)

// controlRoutes lets a test in another process control the stand-ins. docs/server.md lists the routes.
type controlRoutes struct {
	standIns StandIns
	backups  *backup.Service
}

func (r controlRoutes) register(router fiber.Router) {
	router.Post("/faults", r.handleAddFault)
	router.Delete("/faults", r.handleClearFaults)
	router.Get("/messages", r.handleListMessages)
	router.Post("/owners/:ownerId/backup-email", r.handleSendBackup)
}

func (r controlRoutes) handleAddFault(c *fiber.Ctx) error {
	fault, err := httpapi.DecodeJSON[standin.Fault](c)
	if err != nil {
		return err
	}
	if err := r.standIns.Faults.AddFault(fault); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (r controlRoutes) handleClearFaults(c *fiber.Ctx) error {
	r.standIns.Faults.ClearFaults()
	return c.SendStatus(http.StatusNoContent)
}

func (r controlRoutes) handleListMessages(c *fiber.Ctx) error {
	return c.JSON(r.standIns.Outbox.ListMessages(c.Query("to")))
}

func (r controlRoutes) handleSendBackup(c *fiber.Ctx) error {
	ownerID := c.Params("ownerId")
	if uuid.Validate(ownerID) != nil {
		return httpapi.NewFieldError("ownerId", "must be a UUID")
	}
	subscription, isFound, err := r.backups.Store.FindSubscription(c.UserContext(), ownerID)
	if err != nil {
		return err
	}
	if !isFound {
		return httpapi.NewError(http.StatusNotFound, api.ErrorCodeNotFound, "ownerId has no verified backup email")
	}
	if err := r.backups.SendBackup(c.UserContext(), subscription); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}
