package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	shutdownTimeout = 25 * time.Second
	metricsTimeout  = 10 * time.Second
)

// ServeAPI serves the API on listener until ctx ends, and then lets the requests in progress finish.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	group.Go(func() error { return a.HTTP.Listener(listener) })
	group.Go(func() error {
		<-ctx.Done()
		// Shutdown does not close a listener that Fiber has not started to serve yet.
		defer listener.Close()
		return a.HTTP.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}

// ServeMetrics serves GET /metrics on listener until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	server := &http.Server{Handler: mux, ReadTimeout: metricsTimeout, WriteTimeout: metricsTimeout}
	context.AfterFunc(ctx, func() { server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
