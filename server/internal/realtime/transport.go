package realtime

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3"
)

const (
	maxInboundCount  = 2 * eventBurst
	maxInboundBytes  = 2 << 20
	maxOutboundBytes = 8 << 20
	// packetOverheadBytes makes a backlog of small packets count for its memory.
	packetOverheadBytes = 256

	flushPollInterval = 2 * time.Millisecond
)

// transport is one WebSocket, authenticated or not. The library queues packets
// without bound in both directions, so transport counts both backlogs and closes
// itself past a limit.
type transport struct {
	engine.Socket
	logger *slog.Logger

	// The inbound backlog: packets received and not yet handled. inboundBytes is
	// reset when the backlog empties.
	inboundCount  atomic.Int64
	inboundBytes  atomic.Int64
	outboundBytes atomic.Int64
	dropOnce      sync.Once
}

// handleTransport runs before the library reads the WebSocket's first packet.
func (s *Server) handleTransport(arguments ...any) {
	t := &transport{Socket: arguments[0].(engine.Socket), logger: s.logger}
	s.transports.Store(t.Id(), t)
	err := errors.Join(
		t.On("packet", func(arguments ...any) { t.countInboundPacket(arguments[0].(*packet.Packet)) }),
		t.On("packetCreate", func(arguments ...any) { t.countOutboundPacket(arguments[0].(*packet.Packet)) }),
		t.On("flush", func(...any) { t.outboundBytes.Store(0) }),
		t.On("close", func(...any) { s.transports.Delete(t.Id()) }),
	)
	if err != nil {
		s.logger.Error("attach transport listeners", "error", err)
		t.close()
	}
	if !t.isOpen() {
		s.transports.Delete(t.Id())
	}
}

func (t *transport) isOpen() bool {
	return t.ReadyState() == "open"
}

// close sends no DISCONNECT packet, so the client reconnects by itself. A revoked
// client learns why from that handshake.
func (t *transport) close() {
	t.Close(true)
}

// drop closes a transport that exceeded a limit. The close runs on a goroutine
// of its own because the library calls listeners with its locks held.
func (t *transport) drop(limit string) {
	t.dropOnce.Do(func() {
		t.logger.Warn("socket exceeded a limit and was closed", "limit", limit, "remoteAddress", t.RemoteAddress())
		go t.close()
	})
}

// countInboundPacket runs on the reader goroutine, before the library queues the packet.
func (t *transport) countInboundPacket(received *packet.Packet) {
	if received.Type != packet.MESSAGE {
		return
	}
	if t.inboundCount.Add(1) > maxInboundCount || t.inboundBytes.Add(getPacketBytes(received)) > maxInboundBytes {
		t.drop("inbound backlog")
	}
}

// countHandledPacket is called for an event and for an accepted handshake. Any
// other packet stays in the backlog, so a stream of them ends the transport.
func (t *transport) countHandledPacket() {
	if t.inboundCount.Add(-1) == 0 {
		t.inboundBytes.Store(0)
	}
}

// countOutboundPacket checks the backlog without queued itself, so that one
// large snapshot is never too much.
func (t *transport) countOutboundPacket(queued *packet.Packet) {
	size := getPacketBytes(queued) + packetOverheadBytes
	if t.outboundBytes.Add(size)-size > maxOutboundBytes {
		t.drop("outbound backlog")
	}
}

// waitUntilFlushed polls, because the library's close does not wait for writes.
func (t *transport) waitUntilFlushed(ctx context.Context) {
	for ctx.Err() == nil && t.isOpen() && (t.outboundBytes.Load() > 0 || !t.Transport().Writable()) {
		time.Sleep(flushPollInterval)
	}
}

func getPacketBytes(p *packet.Packet) int64 {
	if data, hasData := p.Data.(interface{ Len() int }); hasData {
		return int64(data.Len())
	}
	return 0
}
