package realtime

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"golang.org/x/time/rate"

	"setcall/server/internal/auth"
	"setcall/server/internal/broadcast"
)

const (
	eventsPerSecond = 50
	eventBurst      = 500

	// The library queues packets without bound in both directions. A connection
	// is closed when a packet finds one of these backlogs already exceeded.
	maxInboundCount  = 2 * eventBurst
	maxInboundBytes  = 2 << 20
	maxOutboundBytes = 8 << 20
	// packetOverheadBytes makes a backlog of small packets count for its memory.
	packetOverheadBytes = 256

	flushPollInterval = 2 * time.Millisecond
)

// connection is one authenticated socket.
type connection struct {
	principal auth.Principal
	transport engine.Socket
	logger    *slog.Logger
	// isReady is false until the client has been sent its CONNECT packet.
	isReady atomic.Bool

	eventLimiter *rate.Limiter
	// refusalLimiter bounds the rate_limited replies before the connection is closed.
	refusalLimiter *rate.Limiter

	// The inbound backlog: events received and not yet handled. inboundBytes is
	// reset when the backlog empties.
	inboundCount  atomic.Int64
	inboundBytes  atomic.Int64
	outboundBytes atomic.Int64
	dropOnce      sync.Once
}

func newConnection(principal auth.Principal, transport engine.Socket, logger *slog.Logger) *connection {
	return &connection{
		principal:      principal,
		transport:      transport,
		logger:         logger,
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
		broadcast.MemberRoom(c.principal.ID),
		broadcast.SessionRoom(c.principal.SessionID),
	}
}

// writePacket queues an encoded Socket.IO packet. It never blocks.
func (c *connection) writePacket(encoded string) {
	if c.isReady.Load() {
		c.transport.Write(strings.NewReader(encoded), nil, nil)
	}
}

func (c *connection) isOpen() bool {
	return c.transport.ReadyState() == "open"
}

// close drops the transport without a DISCONNECT packet, so the client
// reconnects by itself. A revoked client learns why from that handshake.
func (c *connection) close() {
	c.transport.Close(true)
}

// drop closes a connection that exceeded a limit. The close runs on a goroutine
// of its own because the library calls listeners with its locks held.
func (c *connection) drop(limit string) {
	c.dropOnce.Do(func() {
		c.logger.Warn("socket exceeded a limit and was closed", "limit", limit, "principalId", c.principal.ID)
		go c.close()
	})
}

// countInboundPacket runs on the reader goroutine, before the library queues the packet.
func (c *connection) countInboundPacket(received *packet.Packet) {
	if received.Type != packet.MESSAGE {
		return
	}
	count := c.inboundCount.Add(1)
	if count > maxInboundCount || c.inboundBytes.Add(getPacketBytes(received)) > maxInboundBytes {
		c.drop("inbound backlog")
	}
}

func (c *connection) countHandledEvent() {
	if c.inboundCount.Add(-1) == 0 {
		c.inboundBytes.Store(0)
	}
}

// countOutboundPacket checks the backlog without queued itself, so that one
// large snapshot is never too much.
func (c *connection) countOutboundPacket(queued *packet.Packet) {
	size := getPacketBytes(queued) + packetOverheadBytes
	if c.outboundBytes.Add(size)-size > maxOutboundBytes {
		c.drop("outbound backlog")
	}
}

func (c *connection) waitUntilFlushed(ctx context.Context) {
	for ctx.Err() == nil && c.isOpen() && (c.outboundBytes.Load() > 0 || !c.transport.Transport().Writable()) {
		time.Sleep(flushPollInterval)
	}
}

func getPacketBytes(p *packet.Packet) int64 {
	if data, hasData := p.Data.(interface{ Len() int }); hasData {
		return int64(data.Len())
	}
	return 0
}
