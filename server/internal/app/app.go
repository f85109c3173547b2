// Package app assembles the server from the adapters that an entry point hands in.
package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"halbahi/server/internal/account"
	"halbahi/server/internal/api"
	"halbahi/server/internal/assistant"
	assistantroutes "halbahi/server/internal/assistant/routes"
	"halbahi/server/internal/auth"
	"halbahi/server/internal/backup"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/jobs"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/photo"
	"halbahi/server/internal/ratelimit"
	"halbahi/server/internal/recordsync"
)

// Store is all the persistence that the server needs. Package storetest holds its contract.
type Store interface {
	account.Store
	auth.Store
	backup.Store
	otp.Store
	ratelimit.Store
	recordsync.Store
	recordsync.ChangeBus
	Ping(ctx context.Context) error
}

// Dependencies holds everything that differs between production, development and tests.
type Dependencies struct {
	Logger       *slog.Logger
	Now          func() time.Time
	Store        Store
	Auth         auth.Settings
	SMS          auth.SMSGateway
	GenerateCode otp.Generator
	Assistant    assistant.Services
	// CodeHashCost is otp.Service.HashCost.
	CodeHashCost int
	// Objects and Mailer are optional. GET /capabilities reports which are set.
	Objects        photo.ObjectStore
	Mailer         backup.Mailer
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// App is an assembled server.
type App struct {
	HTTP    *fiber.App
	Jobs    *jobs.Runner
	Metrics *prometheus.Registry
	hub     *recordsync.Hub
}

// New connects the services to dependencies and registers their routes.
func New(dependencies Dependencies) *App {
	logger, now, store := dependencies.Logger, dependencies.Now, dependencies.Store

	limiter := ratelimit.NewLimiter(store, now)
	hub := recordsync.NewHub(store, logger)
	codes := &otp.Service{Store: store, GenerateCode: dependencies.GenerateCode, HashCost: dependencies.CodeHashCost, Now: now}
	signIn := &auth.Service{Settings: dependencies.Auth, Store: store, Codes: codes, SMS: dependencies.SMS, Limiter: limiter, Now: now}
	photos := &photo.Service{Objects: dependencies.Objects}
	backups := &backup.Service{Store: store, Records: store, Codes: codes, Mailer: dependencies.Mailer, Now: now}

	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))

	httpApp := httpapi.NewApp(
		httpapi.Options{
			Logger:         logger,
			Metrics:        metrics,
			Authenticate:   signIn.NewMiddleware(),
			Limiter:        limiter,
			TrustedProxies: dependencies.TrustedProxies,
			Middleware:     dependencies.Middleware,
		},
		&statusRoutes{store: store, capabilities: api.Capabilities{Photos: photos.IsAvailable(), BackupEmail: backups.IsAvailable()}},
		&recordsync.Service{Store: store, Hub: hub, CheckDevice: signIn.CheckDevice, Now: now},
		&account.Service{Store: store, Auth: signIn, Logger: logger},
		signIn,
		photos,
		backups,
		assistantroutes.Group{Services: dependencies.Assistant},
	)
	return &App{
		HTTP:    httpApp,
		Jobs:    &jobs.Runner{Logger: logger, Photos: photos, Backups: backups, Codes: codes, Limiter: limiter},
		Metrics: metrics,
		hub:     hub,
	}
}
