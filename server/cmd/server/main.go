// Command server is the production Halbahi server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"golang.org/x/sync/errgroup"

	"halbahi/server/internal/app"
	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/builtin"
	"halbahi/server/internal/assistant/chatmodel"
	"halbahi/server/internal/auth"
	"halbahi/server/internal/config"
	"halbahi/server/internal/kannel"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/postgres"
	"halbahi/server/internal/s3store"
	"halbahi/server/internal/smtpmail"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))

	store, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer store.Close()

	server := app.New(buildDependencies(settings, store, logger))
	server.Metrics.MustRegister(collectors.NewDBStatsCollector(store.Pool(), "halbahi"))

	apiListener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("listening", "api", apiListener.Addr().String(), "metrics", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeAPI(ctx, apiListener) })
	group.Go(func() error { return server.ServeMetrics(ctx, metricsListener) })
	group.Go(func() error { return server.Jobs.Run(ctx, store.Pool()) })
	return group.Wait()
}

func buildDependencies(settings config.Config, store app.Store, logger *slog.Logger) app.Dependencies {
	dependencies := app.Dependencies{
		Logger: logger,
		Now:    time.Now,
		Store:  store,
		Auth: auth.Settings{
			TokenSecret:         settings.TokenSecret,
			SMSTemplate:         settings.SMSTemplate,
			AllowedCountryCodes: settings.AllowedCountryCodes,
		},
		SMS:            kannel.NewGateway(settings.Kannel),
		GenerateCode:   otp.GenerateRandomCode,
		Assistant:      buildAssistant(settings, logger),
		TrustedProxies: settings.TrustedProxies,
	}
	if settings.HasStorage() {
		dependencies.Objects = s3store.New(settings.S3)
	}
	if settings.HasMail() {
		dependencies.Mailer = smtpmail.Mailer{Settings: settings.SMTP}
	}
	return dependencies
}

func buildAssistant(settings config.Config, logger *slog.Logger) assistant.Services {
	builtIn := builtin.New(settings.Assistant)
	if settings.HasModel() {
		return chatmodel.NewServices(settings.Model, builtIn, logger)
	}
	return builtIn.GetServices()
}
