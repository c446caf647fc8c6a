package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval keeps most requests from writing to the session's row.
	sessionRenewalInterval = time.Hour

	// A locked session is being revoked or renewed already. Waiting for it could deadlock.
	renewSessionsSQL = `
		UPDATE sessions SET expires_at = now() + $2
		WHERE id IN (
			SELECT id FROM sessions
			WHERE id = ANY($1) AND revoked_at IS NULL AND expires_at > now() AND expires_at < now() + $2 - $3::interval
			FOR NO KEY UPDATE SKIP LOCKED
		)`
)

// UseSession returns the session's member and renews the session. An ended
// session is apierror.Unauthorized with its reason.
func (s *Store) UseSession(ctx context.Context, sessionID uuid.UUID) (api.Member, error) {
	var member api.Member
	var reason *api.UnauthorizedReason
	err := s.pool.QueryRow(ctx, `
		WITH renewal AS (`+renewSessionsSQL+`)
		SELECT `+memberColumns+`, CASE
			WHEN NOT m.active THEN 'deactivated'
			WHEN s.revoked_at IS NOT NULL THEN 'revoked'
			WHEN s.expires_at <= now() THEN 'expired' END
		FROM sessions s JOIN members m ON m.id = s.member_id JOIN organizations o ON o.id = m.org_id
		WHERE s.id = ANY($1)`,
		[]uuid.UUID{sessionID}, sessionLifetime, sessionRenewalInterval,
	).Scan(append(getMemberScanTargets(&member), &reason)...)
	if err != nil {
		// A session's row is deleted only after it has expired.
		return api.Member{}, replaceNoRows(err, apierror.Unauthorized.WithReason(api.UnauthorizedReasonExpired))
	}
	if reason != nil {
		return api.Member{}, apierror.Unauthorized.WithReason(*reason)
	}
	return member, nil
}

// RenewSessions extends the sessions that have not ended.
func (s *Store) RenewSessions(ctx context.Context, sessionIDs []uuid.UUID) error {
	_, err := s.pool.Exec(ctx, renewSessionsSQL, sessionIDs, sessionLifetime, sessionRenewalInterval)
	return err
}

// RevokeSession ends one session and closes its sockets.
func (s *Store) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.withTransaction(ctx, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE sessions SET revoked_at = now() WHERE id = $1`, sessionID); err != nil {
			return err
		}
		return broadcast.Publish(ctx, tx, broadcast.Message{ClosedRooms: []broadcast.Room{broadcast.SessionRoom(sessionID)}})
	})
}

// RevokeOtherSessions ends all of the member's sessions except keptSessionID.
func (s *Store) RevokeOtherSessions(ctx context.Context, member api.Member, keptSessionID uuid.UUID) error {
	return s.withTransaction(ctx, func(tx pgx.Tx) error {
		_, err := revokeSessions(ctx, tx, member.OrganizationID, member.ID, keptSessionID)
		return err
	})
}

// revokeSessions also replaces the organization's link keys, because the revoked
// devices hold them and could otherwise still drive screens over the local link.
func revokeSessions(ctx context.Context, tx pgx.Tx, organizationID, memberID, keptSessionID uuid.UUID) (revokedCount int, err error) {
	if err := lockOrganization(ctx, tx, organizationID); err != nil {
		return 0, err
	}
	sessionIDs, err := queryIDs(ctx, tx, `
		UPDATE sessions SET revoked_at = now()
		WHERE member_id = $1 AND id <> $2 AND revoked_at IS NULL RETURNING id`, memberID, keptSessionID)
	if err != nil {
		return 0, err
	}
	screenIDs, err := queryIDs(ctx, tx, `
		UPDATE screens SET link_key = DEFAULT WHERE id IN (SELECT id FROM paired_screens WHERE org_id = $1) RETURNING id`, organizationID)
	if err != nil {
		return 0, err
	}
	// The sockets close in a message of their own, so that they never receive the new keys.
	var closure broadcast.Message
	for _, sessionID := range sessionIDs {
		closure.ClosedRooms = append(closure.ClosedRooms, broadcast.SessionRoom(sessionID))
	}
	if err := broadcast.Publish(ctx, tx, closure); err != nil {
		return 0, err
	}
	return len(sessionIDs), publishScreenChanges(ctx, tx, broadcast.ScreenChanges{OrganizationID: organizationID, UpdatedIDs: screenIDs})
}

// queryIDs runs a statement that returns one uuid column.
func queryIDs(ctx context.Context, tx pgx.Tx, sql string, arguments ...any) ([]uuid.UUID, error) {
	rows, _ := tx.Query(ctx, sql, arguments...)
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}
