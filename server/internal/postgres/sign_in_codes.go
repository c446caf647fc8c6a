package postgres

import (
	"context"
	"crypto/subtle"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

// CodeLifetime is how long a sign-in code or a pair code is valid.
const CodeLifetime = 10 * time.Minute

const maxWrongAttemptCount = 5

// SaveSignInCode replaces the member's code.
func (s *Store) SaveSignInCode(ctx context.Context, memberID uuid.UUID, codeHash []byte) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_codes (member_id, code_hash, expires_at) VALUES ($1, $2, now() + $3)
		ON CONFLICT (member_id) DO UPDATE SET code_hash = $2, expires_at = excluded.expires_at, wrong_attempt_count = 0`,
		memberID, codeHash, CodeLifetime)
	return err
}

// RedeemSignInCode spends the code whose hash is codeHash and creates a session.
// A wrong code counts against the code's attempts. It counts against guessLimits
// too, as does an uninvited address.
func (s *Store) RedeemSignInCode(ctx context.Context, email string, codeHash []byte, guessLimits []RateLimit) (member api.Member, sessionID uuid.UUID, err error) {
	err = s.withGuessLimits(ctx, guessLimits, func(tx pgx.Tx) error {
		member, err = scanActiveMember(tx.QueryRow(ctx, activeMemberQuery+` FOR NO KEY UPDATE OF m`, email))
		if err != nil {
			return err
		}
		if err := checkSignInCode(ctx, tx, member.ID, codeHash); err != nil {
			return err
		}
		return tx.QueryRow(ctx, `
			WITH spent AS (DELETE FROM sign_in_codes WHERE member_id = $1)
			INSERT INTO sessions (member_id, expires_at) VALUES ($1, now() + $2) RETURNING id`,
			member.ID, sessionLifetime).Scan(&sessionID)
	})
	return member, sessionID, err
}

func checkSignInCode(ctx context.Context, tx pgx.Tx, memberID uuid.UUID, codeHash []byte) error {
	var storedHash []byte
	var wrongAttemptCount int
	err := tx.QueryRow(ctx, `
		SELECT code_hash, wrong_attempt_count FROM sign_in_codes WHERE member_id = $1 AND expires_at > now() FOR UPDATE`,
		memberID).Scan(&storedHash, &wrongAttemptCount)
	switch {
	case err != nil:
		return replaceNoRows(err, apierror.CodeExpired)
	case wrongAttemptCount >= maxWrongAttemptCount:
		return apierror.TooManyAttempts
	case subtle.ConstantTimeCompare(storedHash, codeHash) == 1:
		return nil
	}
	_, err = tx.Exec(ctx, `UPDATE sign_in_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE member_id = $1`, memberID)
	if err != nil {
		return err
	}
	if attemptsLeft := maxWrongAttemptCount - wrongAttemptCount - 1; attemptsLeft > 0 {
		return apierror.CodeInvalid.WithAttemptsLeft(attemptsLeft)
	}
	return apierror.TooManyAttempts
}
