// Package server assembles the running server from its parts.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"setcall/server/internal/api"
	"setcall/server/internal/auth"
	"setcall/server/internal/config"
	"setcall/server/internal/httpapi"
	"setcall/server/internal/jobs"
	"setcall/server/internal/mail"
	"setcall/server/internal/postgres"
	"setcall/server/internal/realtime"
	"setcall/server/internal/uploads"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	jobInterval       = time.Minute
	// importLifetime is how long an upload and its preview are kept.
	importLifetime = 24 * time.Hour
	// drainTimeout is how long Shutdown waits for running requests.
	drainTimeout = 15 * time.Second
)

// Server is a running instance of `setcall serve`.
type Server struct {
	// Address and MetricsAddress are the bound addresses, with port 0 resolved.
	Address        string
	MetricsAddress string

	logger *slog.Logger
	// stopFunctions run in reverse order.
	stopFunctions []func()
	failures      chan error
}

// Start returns once the server accepts connections.
func Start(ctx context.Context, settings config.Server, logger *slog.Logger) (*Server, error) {
	s := &Server{logger: logger, failures: make(chan error, 2)}
	if err := s.startParts(ctx, settings); err != nil {
		s.Shutdown()
		return nil, err
	}
	logger.Info("listening", "address", s.Address, "metricsAddress", s.MetricsAddress)
	return s, nil
}

// Failures receives the error of a listener that stopped before Shutdown.
func (s *Server) Failures() <-chan error {
	return s.failures
}

// Shutdown stops accepting connections, finishes running work and releases
// everything. A second call does nothing.
func (s *Server) Shutdown() {
	for _, stop := range slices.Backward(s.stopFunctions) {
		stop()
	}
	s.stopFunctions = nil
}

func (s *Server) deferStop(stop func()) {
	s.stopFunctions = append(s.stopFunctions, stop)
}

func (s *Server) startParts(ctx context.Context, settings config.Server) error {
	// Parsing the spec takes about as long as connecting to PostgreSQL, so the two overlap.
	var spec *openapi3.T
	var specLoader errgroup.Group
	specLoader.Go(func() (err error) {
		spec, err = api.GetSpec()
		return err
	})

	mailer, err := mail.NewMailer(settings.Mail)
	if err != nil {
		return err
	}
	s.deferStop(mailer.Close)

	store, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	s.deferStop(store.Close)
	if err := store.CheckSchema(ctx); err != nil {
		return err
	}
	if err := os.MkdirAll(settings.UploadDirectory, 0o700); err != nil {
		return fmt.Errorf("UPLOAD_DIRECTORY: %w", err)
	}
	s.deferStop(jobs.Start(s.logger, jobInterval,
		jobs.Job{Name: "delete expired credentials", Run: store.DeleteExpiredCredentials},
		jobs.Job{Name: "delete old imports", Run: func(ctx context.Context) error {
			cutoff := time.Now().Add(-importLifetime)
			return errors.Join(uploads.DeleteOlder(settings.UploadDirectory, cutoff), store.DeleteImports(ctx, cutoff))
		}},
		jobs.Job{Name: "clear old emergencies", Run: store.ClearOldEmergencies},
	))
	registry := newMetricsRegistry(store.Pool())
	if err := specLoader.Wait(); err != nil {
		return fmt.Errorf("load embedded openapi.yaml: %w", err)
	}
	authService := auth.NewService(store, mailer, s.logger, settings.TokenSecret)
	sockets, err := s.startSockets(ctx, realtime.Dependencies{Store: store, Auth: authService, Spec: spec, Logger: s.logger}, registry)
	if err != nil {
		return err
	}

	mux := http.NewServeMux()
	mux.Handle("/socket.io/", sockets)
	mux.Handle("/", httpapi.NewRouter(httpapi.Dependencies{
		Spec:            spec,
		Store:           store,
		Auth:            authService,
		Logger:          s.logger,
		Metrics:         registry,
		TrustedProxies:  settings.TrustedProxies,
		UploadDirectory: settings.UploadDirectory,
		CheckReadiness:  newReadinessCheck(store, sockets),
	}))

	if settings.MetricsAddress != "" {
		if s.MetricsAddress, err = s.serveHTTP(ctx, settings.MetricsAddress, promhttp.HandlerFor(registry, promhttp.HandlerOpts{})); err != nil {
			return fmt.Errorf("METRICS_ADDRESS: %w", err)
		}
	}
	if s.Address, err = s.serveHTTP(ctx, settings.ListenAddress, mux); err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	return nil
}

// serveHTTP serves handler until Shutdown. The timeouts do not reach a WebSocket,
// because hijacking a connection clears its deadlines.
func (s *Server) serveHTTP(ctx context.Context, address string, handler http.Handler) (boundAddress string, err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return "", err
	}
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      2 * httpapi.RequestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	go func() {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			s.failures <- fmt.Errorf("serve %s: %w", listener.Addr(), err)
		}
	}()
	s.deferStop(func() {
		drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
		defer cancel()
		if err := httpServer.Shutdown(drainContext); err != nil {
			s.logger.Warn("drain HTTP requests", "error", errors.Join(err, httpServer.Close()))
		}
	})
	return listener.Addr().String(), nil
}
