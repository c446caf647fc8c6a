package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// lockOrganization precedes the locks of any transaction that locks several
// shows or several screens, which may therefore lock them in any order.
func lockOrganization(ctx context.Context, tx pgx.Tx, organizationID uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE`, organizationID)
	return err
}

// withOrganizationLock is withTransaction under lockOrganization.
func (s *Store) withOrganizationLock(ctx context.Context, organizationID uuid.UUID, operation func(tx pgx.Tx) error) error {
	return s.withTransaction(ctx, func(tx pgx.Tx) error {
		if err := lockOrganization(ctx, tx, organizationID); err != nil {
			return err
		}
		return operation(tx)
	})
}
