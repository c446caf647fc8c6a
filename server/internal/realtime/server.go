// Package realtime serves the Socket.IO events of openapi.yaml. It emits only
// what it hears on LISTEN, so one server process and many behave alike.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"setcall/server/internal/auth"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/postgres"
)

const (
	pingInterval = 5 * time.Second
	// pingTimeout exceeds pingInterval because the library arms the timeout after
	// it writes the ping: a pong that arrives first leaves the timer running
	// until the next ping replaces it.
	pingTimeout     = 7 * time.Second
	connectTimeout  = 10 * time.Second
	databaseTimeout = 5 * time.Second
	flushTimeout    = time.Second
	maxMessageBytes = 128 << 10
)

// Dependencies are the services that a Server uses.
type Dependencies struct {
	Store  *postgres.Store
	Auth   *auth.Service
	Spec   *openapi3.T
	Logger *slog.Logger
	// SessionRenewalInterval is how often the sessions of open sockets are renewed.
	SessionRenewalInterval time.Duration
}

// Server is the Socket.IO endpoint of one process.
type Server struct {
	store    *postgres.Store
	auth     *auth.Service
	logger   *slog.Logger
	socketIO *socket.Server
	handler  http.Handler
	routes   map[string]route
	hub      *hub
	presence *presenceTracker
	statuses *statusEmitter
	// transports maps each open Engine.IO id to its *transport.
	transports sync.Map

	// requestLock is read-locked by each running handshake and event handler.
	// Shutdown write-locks it, which waits for those and refuses later ones.
	requestLock sync.RWMutex
	stopWorkers context.CancelFunc
	workers     sync.WaitGroup
}

// Start begins to LISTEN and starts the background workers. Call Shutdown to stop them.
func Start(ctx context.Context, dependencies Dependencies) (*Server, error) {
	store, logger := dependencies.Store, dependencies.Logger
	s := &Server{
		store:    store,
		auth:     dependencies.Auth,
		logger:   logger,
		socketIO: newSocketIOServer(),
		presence: newPresenceTracker(store, logger),
	}
	s.hub = newHub(s.socketIO.Encoder())
	s.statuses = newStatusEmitter(store, s.hub, logger)
	var err error
	if s.routes, err = buildRoutes(dependencies.Spec, s.getEventHandlers()); err != nil {
		return nil, err
	}
	s.socketIO.Use(s.handleHandshake)
	s.handler = s.socketIO.ServeHandler(nil)
	if err := errors.Join(s.socketIO.Engine().On("connection", s.handleTransport), s.socketIO.On("connection", s.handleConnection)); err != nil {
		return nil, err
	}
	listener, err := broadcast.Listen(ctx, store.Pool().Config().ConnConfig, logger)
	if err != nil {
		return nil, err
	}

	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	s.stopWorkers = stopWorkers
	s.workers.Go(func() { listener.Run(workerCtx, s) })
	s.workers.Go(func() { s.presence.run(workerCtx) })
	s.workers.Go(func() { s.statuses.run(workerCtx) })
	s.workers.Go(func() { s.renewSessions(workerCtx, dependencies.SessionRenewalInterval) })
	return s, nil
}

func newSocketIOServer() *socket.Server {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(connectTimeout)
	options.SetMaxHttpBufferSize(maxMessageBytes)
	options.SetServeClient(false)
	return socket.NewServer(nil, options)
}

// IsListening reports whether the LISTEN connection is up.
func (s *Server) IsListening() bool {
	return s.hub.isAccepting()
}

// GetConnectionCount returns the number of authenticated sockets.
func (s *Server) GetConnectionCount() int {
	return s.hub.getConnectionCount()
}

// Shutdown waits for the running event handlers, writes their acknowledgements
// and closes every socket. Clients reconnect by themselves.
func (s *Server) Shutdown() {
	s.requestLock.Lock()
	ctx, cancel := context.WithTimeout(context.Background(), flushTimeout)
	defer cancel()
	for _, c := range s.hub.listConnections() {
		c.waitUntilFlushed(ctx)
	}
	s.socketIO.Close(nil)
	s.stopWorkers()
	s.workers.Wait()
}

// HandleMessage implements broadcast.Subscriber.
func (s *Server) HandleMessage(message broadcast.Message) {
	s.hub.closeRooms(message.ClosedRooms...)
	for _, event := range message.Events {
		s.hub.dispatchEvent(event)
	}
	changes := message.Screens
	if changes == nil {
		return
	}
	for _, screenID := range changes.RemovedIDs {
		s.hub.closeRooms(broadcast.ScreenRoom(screenID))
	}
	for _, screenID := range changes.UpdatedIDs {
		room := broadcast.ScreenRoom(screenID)
		s.hub.unsubscribeRoom(room)
		s.hub.dispatchEvent(broadcast.Event{Name: "screen.updated", Rooms: []broadcast.Room{room}})
	}
	s.statuses.enqueue(*changes)
}

// HandleListenState implements broadcast.Subscriber. Without LISTEN, sockets
// would miss events and revocations, so they are closed and refused. Each client
// then authenticates again and fetches a snapshot.
func (s *Server) HandleListenState(isListening bool) {
	s.hub.setAccepting(isListening)
}
