package broadcast

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// idleTimeout is how long the connection may be silent before it is pinged.
	idleTimeout    = 5 * time.Second
	requestTimeout = 3 * time.Second
	reconnectDelay = 200 * time.Millisecond
)

// Subscriber receives a Listener's calls, all from one goroutine.
type Subscriber interface {
	// HandleMessage receives each message in commit order. It must not block.
	HandleMessage(message Message)
	// HandleListenState reports that LISTEN was lost or restored. Messages
	// committed in between are never delivered.
	HandleListenState(isListening bool)
}

// Listener holds one connection that LISTENs for messages.
type Listener struct {
	config     *pgx.ConnConfig
	logger     *slog.Logger
	connection *pgx.Conn
}

// Listen connects and starts listening. Messages are buffered until Run.
func Listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{config: config, logger: logger}
	if err := listener.connect(ctx); err != nil {
		return nil, err
	}
	return listener, nil
}

// Run delivers messages to subscriber until ctx ends, reconnecting after each failure.
func (l *Listener) Run(ctx context.Context, subscriber Subscriber) {
	for {
		err := l.receiveMessages(ctx, subscriber)
		subscriber.HandleListenState(false)
		l.closeConnection()
		if ctx.Err() != nil {
			return
		}
		l.logger.Error("LISTEN connection lost", "error", err)
		if !l.reconnect(ctx) {
			return
		}
		l.logger.Info("LISTEN connection restored")
		subscriber.HandleListenState(true)
	}
}

func (l *Listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, l.config)
	if err != nil {
		return fmt.Errorf("connect for LISTEN: %w", err)
	}
	l.connection = connection
	if _, err := connection.Exec(ctx, "LISTEN "+channel); err != nil {
		l.closeConnection()
		return fmt.Errorf("LISTEN %s: %w", channel, err)
	}
	return nil
}

// reconnect returns false if ctx ends before a connection succeeds.
func (l *Listener) reconnect(ctx context.Context) bool {
	for {
		err := l.connect(ctx)
		if err == nil {
			return true
		}
		l.logger.Debug("LISTEN reconnect failed", "error", err)
		select {
		case <-ctx.Done():
			return false
		case <-time.After(reconnectDelay):
		}
	}
}

func (l *Listener) closeConnection() {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	if err := l.connection.Close(ctx); err != nil {
		l.logger.Debug("close LISTEN connection", "error", err)
	}
}

func (l *Listener) receiveMessages(ctx context.Context, subscriber Subscriber) error {
	var messageDecoder decoder
	for {
		payload, err := l.waitForPayload(ctx)
		if err != nil {
			return err
		}
		message, err := messageDecoder.decode(payload)
		if err != nil {
			return err
		}
		if message != nil {
			subscriber.HandleMessage(*message)
		}
	}
}

// waitForPayload pings an idle connection, since a dropped one would otherwise
// be indistinguishable from an idle one.
func (l *Listener) waitForPayload(ctx context.Context) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, idleTimeout)
		notification, err := l.connection.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return "", err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, requestTimeout)
		err = l.connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", err
		}
	}
}
