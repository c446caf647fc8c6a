package realtime

import (
	"strings"
	"sync/atomic"

	"golang.org/x/time/rate"

	"setcall/server/internal/auth"
	"setcall/server/internal/broadcast"
)

const (
	eventsPerSecond = 50
	eventBurst      = 500
)

// connection is an authenticated transport.
type connection struct {
	*transport
	principal auth.Principal
	// isReady is false until the client has been sent its CONNECT packet.
	isReady atomic.Bool

	eventLimiter *rate.Limiter
	// refusalLimiter bounds the rate_limited replies before the connection is closed.
	refusalLimiter *rate.Limiter
}

func newConnection(t *transport, principal auth.Principal) *connection {
	return &connection{
		transport:      t,
		principal:      principal,
		eventLimiter:   rate.NewLimiter(eventsPerSecond, eventBurst),
		refusalLimiter: rate.NewLimiter(eventsPerSecond, eventBurst),
	}
}

// getIdentityRooms returns the rooms that the connection is in for its whole life.
func (c *connection) getIdentityRooms() []broadcast.Room {
	if c.principal.IsScreen {
		return []broadcast.Room{broadcast.ScreenRoom(c.principal.ID)}
	}
	return []broadcast.Room{
		broadcast.OrganizationRoom(c.principal.OrganizationID),
		broadcast.SessionRoom(c.principal.SessionID),
	}
}

// writePacket queues an encoded Socket.IO packet. It never blocks.
func (c *connection) writePacket(encoded string) {
	if c.isReady.Load() {
		c.Write(strings.NewReader(encoded), nil, nil)
	}
}
