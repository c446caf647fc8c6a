package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"setcall/server/internal/apierror"
)

// handleHandshake refuses with an api.Error as the error's data: the client ends
// its session on `unauthorized` and retries on `unavailable`.
func (s *Server) handleHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	if err := s.admitClient(client); err != nil {
		refusal, isExpected := apierror.From(err)
		if !isExpected {
			s.logger.Error("socket handshake failed", "error", err)
		}
		next(socket.NewExtendedError(refusal.Body.Message, refusal.Body))
		return
	}
	next(nil)
}

func (s *Server) admitClient(client *socket.Socket) error {
	t, isOpen := s.transports.Load(client.Conn().Id())
	if !isOpen || !s.requestLock.TryRLock() {
		return apierror.Unavailable
	}
	defer s.requestLock.RUnlock()
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()

	token, _ := client.Handshake().Auth["token"].(string)
	sequence := s.hub.sequence.Load()
	principal, err := s.auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	c := newConnection(t.(*transport), principal)
	if !s.hub.addConnection(c) {
		return apierror.Unavailable
	}
	// A revocation may have been dispatched before the connection was in its rooms.
	if s.hub.sequence.Load() != sequence {
		_, err = s.auth.Authenticate(ctx, token)
	}
	if err == nil {
		err = s.attachListeners(client, c)
	}
	if err != nil || !c.isOpen() {
		s.hub.removeConnection(c)
	}
	return err
}

func (s *Server) attachListeners(client *socket.Socket, c *connection) error {
	client.SetData(c)
	client.OnAny(func(arguments ...any) { s.handleEvent(c, arguments) })
	return errors.Join(
		c.On("packet", func(...any) { s.presence.markSeen(c) }),
		c.On("close", func(arguments ...any) {
			s.hub.removeConnection(c)
			// The peer closed it, so its silence starts now.
			if arguments[0] == "transport close" {
				s.presence.markSeen(c)
			}
		}),
		client.On("disconnect", func(...any) { c.close() }),
	)
}

func (s *Server) handleConnection(arguments ...any) {
	client := arguments[0].(*socket.Socket)
	c := client.Data().(*connection)
	if !c.isOpen() {
		// The library keeps a socket whose transport closed while it was being registered.
		client.Disconnect(false)
		return
	}
	c.countHandledPacket()
	c.isReady.Store(true)
	s.presence.markConnected(c)
	if err := client.Emit("connection.ready"); err != nil {
		s.logger.Error("emit connection.ready", "error", err)
	}
}

// renewSessions makes an open socket count as use of its session.
func (s *Server) renewSessions(ctx context.Context, interval time.Duration) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		var sessionIDs []uuid.UUID
		for _, c := range s.hub.listConnections() {
			if !c.principal.IsScreen {
				sessionIDs = append(sessionIDs, c.principal.SessionID)
			}
		}
		renewCtx, cancel := context.WithTimeout(ctx, databaseTimeout)
		err := s.store.RenewSessions(renewCtx, sessionIDs)
		cancel()
		if err != nil && ctx.Err() == nil {
			s.logger.Error("renew sessions of open sockets", "error", err)
		}
	}
}
