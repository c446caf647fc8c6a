package broadcast

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	channel   = "setcall"
	notifySQL = `SELECT pg_notify('` + channel + `', part) FROM unnest($1::text[]) AS part`
)

// Executor is a transaction, a connection or a pool.
type Executor interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
}

// Publish sends message to every server process when the transaction commits.
func Publish(ctx context.Context, executor Executor, message Message) error {
	notifications, err := encodeMessage(message)
	if err != nil {
		return err
	}
	if _, err := executor.Exec(ctx, notifySQL, notifications); err != nil {
		return fmt.Errorf("publish message: %w", err)
	}
	return nil
}

// Queue is Publish as a statement of batch.
func Queue(batch *pgx.Batch, message Message) error {
	notifications, err := encodeMessage(message)
	if err != nil {
		return err
	}
	batch.Queue(notifySQL, notifications)
	return nil
}
