package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// batchSender is a transaction or a connection.
type batchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// transactionStatusIdle is PostgreSQL's status of a connection outside a transaction.
const transactionStatusIdle = 'I'

// withBatchTransaction acquires a connection for a function whose batches hold their
// own BEGIN and COMMIT, and rolls back a transaction that it leaves open.
func (s *Store) withBatchTransaction(ctx context.Context, run func(conn *pgxpool.Conn) error) error {
	return s.pool.AcquireFunc(ctx, func(conn *pgxpool.Conn) error {
		err := run(conn)
		if conn.Conn().PgConn().TxStatus() == transactionStatusIdle {
			return err
		}
		_, rollbackErr := conn.Exec(ctx, `ROLLBACK`)
		return errors.Join(err, rollbackErr)
	})
}

// readConsistently runs the queued queries on one database snapshot, in one round trip.
func (s *Store) readConsistently(ctx context.Context, queueReads func(reads *pgx.Batch)) error {
	reads := &pgx.Batch{}
	reads.Queue(`BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY`)
	queueReads(reads)
	reads.Queue(`COMMIT`)
	return s.withBatchTransaction(ctx, func(conn *pgxpool.Conn) error {
		return conn.SendBatch(ctx, reads).Close()
	})
}

// queueRows queues a query whose rows are stored in destination when the batch is closed.
func queueRows[T any](batch *pgx.Batch, destination *[]T, scan pgx.RowToFunc[T], sql string, arguments ...any) {
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, scan)
		return err
	})
}

// queueOptionalRow is queueRows for at most one row. With none, destination stays nil.
func queueOptionalRow[T any](batch *pgx.Batch, destination **T, scan pgx.RowToFunc[T], sql string, arguments ...any) {
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) error {
		values, err := pgx.CollectRows(rows, scan)
		if len(values) > 0 {
			*destination = &values[0]
		}
		return err
	})
}

// queueValue queues a query that returns exactly one value.
func queueValue[T any](batch *pgx.Batch, destination *T, sql string, arguments ...any) {
	batch.Queue(sql, arguments...).QueryRow(func(row pgx.Row) error {
		return row.Scan(destination)
	})
}
