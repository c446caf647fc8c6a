package postgres

import (
	"context"
	"fmt"
)

// A pair code is kept for a day, so that a late attempt gets code_expired or
// code_used rather than code_invalid.
const isPairCodeObsoleteSQL = `code_expires_at < now() - interval '24 hours'`

// DeleteExpiredCredentials removes expired sign-in codes, sessions, pair codes and
// rate limit counters.
func (s *Store) DeleteExpiredCredentials(ctx context.Context) error {
	for _, step := range []struct{ statement, table, keyColumn, condition string }{
		{`DELETE FROM sign_in_codes`, "sign_in_codes", "member_id", `expires_at <= now()`},
		{`DELETE FROM sessions`, "sessions", "id", `expires_at <= now()`},
		{`DELETE FROM rate_limits`, "rate_limits", "key", `expires_at <= now()`},
		{`DELETE FROM screens`, "screens", "id", isPairCodeObsoleteSQL + ` AND (paired_at IS NULL OR unpaired_at IS NOT NULL)`},
		{`UPDATE screens SET pair_code = NULL`, "screens", "id", isPairCodeObsoleteSQL + ` AND pair_code IS NOT NULL`},
	} {
		// SKIP LOCKED leaves a row that a request or another process holds to the next run.
		sql := fmt.Sprintf(`%s WHERE %[3]s IN (SELECT %[3]s FROM %[2]s WHERE %[4]s FOR UPDATE SKIP LOCKED)`,
			step.statement, step.table, step.keyColumn, step.condition)
		if _, err := s.pool.Exec(ctx, sql); err != nil {
			return fmt.Errorf("%s: %w", step.statement, err)
		}
	}
	return nil
}
