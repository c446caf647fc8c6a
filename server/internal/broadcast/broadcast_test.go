package broadcast_test

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/broadcast"
	"setcall/server/internal/servertest"
)

type channelSubscriber chan broadcast.Message

func (c channelSubscriber) HandleMessage(message broadcast.Message) { c <- message }
func (c channelSubscriber) HandleListenState(bool)                  {}

func (c channelSubscriber) receiveMessage(t *testing.T) broadcast.Message {
	t.Helper()
	select {
	case message := <-c:
		return message
	case <-time.After(20 * time.Second):
		require.FailNow(t, "no message arrived")
		return broadcast.Message{}
	}
}

func startListener(t *testing.T) (*pgxpool.Pool, channelSubscriber) {
	t.Helper()
	store, _ := servertest.CreateDatabase(t)
	listener, err := broadcast.Listen(t.Context(), store.Pool().Config().ConnConfig, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	subscriber := make(channelSubscriber, 8)
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() { listener.Run(ctx, subscriber) })
	t.Cleanup(func() {
		cancel()
		running.Wait()
	})
	return store.Pool(), subscriber
}

func newMessage(t *testing.T, text string) broadcast.Message {
	t.Helper()
	event, err := broadcast.NewEvent("cue.sent", text, broadcast.StageRoom(uuid.Nil))
	require.NoError(t, err)
	return broadcast.Message{Events: []broadcast.Event{event}}
}

func TestMessagesOverTheNotifyLimitArriveWholeAndInOrder(t *testing.T) {
	pool, subscriber := startListener(t)
	// The parts of these messages are identical, and some boundaries fall inside a code point.
	messages := []broadcast.Message{
		newMessage(t, strings.Repeat("🎤", 10_000)+"1"),
		newMessage(t, strings.Repeat("🎤", 10_000)+"2"),
		newMessage(t, "a"+strings.Repeat("音", 10_000)),
	}
	tx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	for _, message := range messages {
		require.NoError(t, broadcast.Publish(t.Context(), tx, message))
	}
	require.NoError(t, tx.Commit(t.Context()))

	for _, expected := range messages {
		require.Equal(t, expected, subscriber.receiveMessage(t))
	}
}

func TestMessageOfARolledBackTransactionIsNotDelivered(t *testing.T) {
	pool, subscriber := startListener(t)
	tx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, broadcast.Publish(t.Context(), tx, newMessage(t, "rolled back")))
	require.NoError(t, tx.Rollback(t.Context()))

	committed := newMessage(t, "committed")
	require.NoError(t, broadcast.Publish(t.Context(), pool, committed))

	require.Equal(t, committed, subscriber.receiveMessage(t))
}
