// Package devapp assembles the real server around stand-ins, for development and tests.
package devapp

import (
	"io"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"golang.org/x/crypto/bcrypt"

	"halbahi/server/dev/standin"
	"halbahi/server/internal/app"
	"halbahi/server/internal/assistant/builtin"
	"halbahi/server/internal/auth"
)

// StandIns holds the stand-ins of one server.
type StandIns struct {
	Outbox  *standin.Outbox
	Objects standin.DirectoryStore
	Faults  *standin.FaultInjector
}

// NewStandIns returns stand-ins that print messages to output and keep photos in objectDirectory.
func NewStandIns(output io.Writer, objectDirectory string) StandIns {
	return StandIns{
		Outbox:  standin.NewOutbox(output),
		Objects: standin.DirectoryStore{Directory: objectDirectory},
		Faults:  &standin.FaultInjector{},
	}
}

// BuildDependencies returns the dependencies of a server on store, with the stand-ins and the test logins.
func (s StandIns) BuildDependencies(store app.Store, logger *slog.Logger) app.Dependencies {
	// The browser preview runs on another origin. A phone needs no CORS.
	allowAnyOrigin := cors.New(cors.Config{ExposeHeaders: fiber.HeaderRetryAfter, MaxAge: 600})
	return app.Dependencies{
		Logger: logger,
		Now:    time.Now,
		Store:  standin.ExemptingStore{Store: store},
		Auth: auth.Settings{
			// Constant, so that tokens survive a restart. Production refuses it as too short.
			TokenSecret:         "development",
			SMSTemplate:         auth.CodePlaceholder + " is your Halbahi code. Do not share it.",
			AllowedCountryCodes: []int{91},
		},
		SMS:          s.Outbox,
		GenerateCode: standin.GenerateCode,
		Assistant:    builtin.New(builtin.Settings{}).GetServices(),
		CodeHashCost: bcrypt.MinCost,
		Objects:      s.Objects,
		Mailer:       s.Outbox,
		Middleware:   []fiber.Handler{allowAnyOrigin, s.Faults.InjectFault},
	}
}

// NewApp returns the server for dependencies, with the /dev/ routes that control the stand-ins.
func (s StandIns) NewApp(dependencies app.Dependencies) *app.App {
	server := app.New(dependencies)
	controlRoutes{standIns: s, backups: server.Jobs.Backups}.register(server.HTTP.Group("/dev"))
	return server
}
