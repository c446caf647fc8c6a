package server

import (
	"context"
	"errors"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"setcall/server/internal/postgres"
	"setcall/server/internal/realtime"
)

const sessionRenewalInterval = time.Hour

// startSockets starts the Socket.IO endpoint. Call it before serveHTTP, so that
// shutdown closes the listener first and clients reconnect to another process.
func (s *Server) startSockets(ctx context.Context, dependencies realtime.Dependencies, registry *prometheus.Registry) (*realtime.Server, error) {
	dependencies.SessionRenewalInterval = sessionRenewalInterval
	sockets, err := realtime.Start(ctx, dependencies)
	if err != nil {
		return nil, err
	}
	s.deferStop(sockets.Shutdown)
	registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "setcall_sockets_open",
		Help: "Authenticated sockets of members and screens.",
	}, func() float64 { return float64(sockets.GetConnectionCount()) }))
	return sockets, nil
}

func newReadinessCheck(store *postgres.Store, sockets *realtime.Server) func(context.Context) error {
	return func(ctx context.Context) error {
		if !sockets.IsListening() {
			return errors.New("the LISTEN connection is down")
		}
		return store.Pool().Ping(ctx)
	}
}
