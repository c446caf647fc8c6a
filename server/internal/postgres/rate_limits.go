package postgres

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"setcall/server/internal/apierror"
)

// RateLimit allows MaxCount hits on Key in a window that opens with the first hit.
type RateLimit struct {
	Key      string
	MaxCount int
	Window   time.Duration
	// Message names the limit to the client.
	Message string
}

// ConsumeRateLimits counts one hit on every limit, or returns
// apierror.RateLimited and counts none.
func (s *Store) ConsumeRateLimits(ctx context.Context, limits []RateLimit) error {
	return s.withRateLimitTransaction(ctx, func(tx pgx.Tx) error {
		return consumeRateLimits(ctx, tx, limits)
	})
}

// RefundRateLimits removes one hit from every limit.
func (s *Store) RefundRateLimits(ctx context.Context, limits []RateLimit) error {
	return s.withRateLimitTransaction(ctx, func(tx pgx.Tx) error {
		return refundRateLimits(ctx, tx, limits)
	})
}

// withRateLimitTransaction runs one transaction at a time. They serve requests
// that need no token and wait on each other's counters, so a flood of them
// would otherwise take every pool connection from a running show.
func (s *Store) withRateLimitTransaction(ctx context.Context, operation func(tx pgx.Tx) error) error {
	return withSemaphore(ctx, s.rateLimitSemaphore, func() error { return s.withTransaction(ctx, operation) })
}

// consumeRateLimits locks the counters until tx ends. Callers that share keys
// list them in the same order, which prevents deadlocks.
func consumeRateLimits(ctx context.Context, tx pgx.Tx, limits []RateLimit) error {
	var refusal error
	var longestDelay time.Duration
	batch := &pgx.Batch{}
	for _, limit := range limits {
		batch.Queue(`
			INSERT INTO rate_limits AS old (key, hit_count, expires_at) VALUES ($1, 1, now() + $2)
			ON CONFLICT (key) DO UPDATE SET
				hit_count = CASE WHEN old.expires_at > now() THEN old.hit_count + 1 ELSE 1 END,
				expires_at = CASE WHEN old.expires_at > now() THEN old.expires_at ELSE excluded.expires_at END
			RETURNING hit_count, expires_at - now()`, limit.Key, limit.Window,
		).QueryRow(func(row pgx.Row) error {
			var hitCount int
			var delay time.Duration
			err := row.Scan(&hitCount, &delay)
			if hitCount > limit.MaxCount && delay > longestDelay {
				longestDelay = delay
				refusal = apierror.RateLimited.WithMessage("%s", limit.Message).WithRetryAfter(delay)
			}
			return err
		})
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	return refusal
}

func refundRateLimits(ctx context.Context, tx pgx.Tx, limits []RateLimit) error {
	batch := &pgx.Batch{}
	for _, limit := range limits {
		batch.Queue(`UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = $1 AND hit_count > 0`, limit.Key)
	}
	return tx.SendBatch(ctx, batch).Close()
}

// withGuessLimits runs checkCode in a transaction that holds the limits' counters,
// so that concurrent guesses cannot exceed them. If checkCode reports a wrong code or
// an uninvited address, the hit and checkCode's writes are committed. Any other
// outcome costs no hit.
func (s *Store) withGuessLimits(ctx context.Context, limits []RateLimit, checkCode func(tx pgx.Tx) error) error {
	var checkError error
	err := s.withRateLimitTransaction(ctx, func(tx pgx.Tx) error {
		if err := consumeRateLimits(ctx, tx, limits); err != nil {
			return err
		}
		checkError = checkCode(tx)
		switch {
		case checkError == nil:
			return refundRateLimits(ctx, tx, limits)
		case errors.Is(checkError, apierror.CodeInvalid), errors.Is(checkError, apierror.TooManyAttempts),
			errors.Is(checkError, apierror.NotInvited):
			return nil
		default:
			return checkError
		}
	})
	return cmp.Or(err, checkError)
}
