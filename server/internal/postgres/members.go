package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

// memberColumns selects an api.Member from members m and organizations o.
const memberColumns = `m.id, m.email, m.display_name, o.id, o.name`

func getMemberScanTargets(member *api.Member) []any {
	return []any{&member.ID, &member.Email, &member.DisplayName, &member.OrganizationID, &member.OrganizationName}
}

// OrganizationSummary is a row of `setcall org list`.
type OrganizationSummary struct {
	ID                uuid.UUID
	Name              string
	ActiveMemberCount int
}

// MemberSummary is a row of `setcall member list`.
type MemberSummary struct {
	Email            string
	DisplayName      string
	OrganizationName string
	IsActive         bool
	InvitedAt        instant.Instant
	SessionCount     int
}

// CreateOrganization returns the new organization's id.
func (s *Store) CreateOrganization(ctx context.Context, name string) (uuid.UUID, error) {
	var id uuid.UUID
	err := s.pool.QueryRow(ctx, `INSERT INTO organizations (name) VALUES ($1) RETURNING id`, name).Scan(&id)
	return id, err
}

// ListOrganizations returns every organization, ordered by name.
func (s *Store) ListOrganizations(ctx context.Context) ([]OrganizationSummary, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT o.id, o.name, (SELECT count(*) FROM members WHERE org_id = o.id AND active)
		FROM organizations o ORDER BY o.name, o.id`)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[OrganizationSummary])
}

// ListMembers returns the members of one organization, or of all if organizationID is nil.
func (s *Store) ListMembers(ctx context.Context, organizationID *uuid.UUID) ([]MemberSummary, error) {
	if organizationID != nil {
		if err := s.checkOrganizationExists(ctx, *organizationID); err != nil {
			return nil, err
		}
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT m.email, m.display_name, o.name, m.active, m.invited_at,
			(SELECT count(*) FROM sessions WHERE member_id = m.id AND revoked_at IS NULL AND expires_at > now())
		FROM members m JOIN organizations o ON o.id = m.org_id
		WHERE $1::uuid IS NULL OR o.id = $1
		ORDER BY o.name, m.email`, organizationID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[MemberSummary])
}

func (s *Store) checkOrganizationExists(ctx context.Context, organizationID uuid.UUID) error {
	err := s.pool.QueryRow(ctx, `SELECT FROM organizations WHERE id = $1`, organizationID).Scan()
	return replaceNoRows(err, fmt.Errorf("no organization has the id %s; see `setcall org list`", organizationID))
}

// InviteMember creates or reactivates a member. It fails if email, which must be
// normalized, belongs to another organization.
func (s *Store) InviteMember(ctx context.Context, organizationID uuid.UUID, email, displayName string) (api.Member, error) {
	if err := s.checkOrganizationExists(ctx, organizationID); err != nil {
		return api.Member{}, err
	}
	var member api.Member
	err := s.withTransaction(ctx, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			WITH m AS (
				INSERT INTO members (org_id, email, display_name) VALUES ($1, $2, $3)
				ON CONFLICT (email) DO UPDATE SET display_name = $3, active = true, invited_at = now()
				RETURNING *
			)
			SELECT `+memberColumns+` FROM m JOIN organizations o ON o.id = m.org_id`,
			organizationID, email, displayName).Scan(getMemberScanTargets(&member)...)
		if err == nil && member.OrganizationID != organizationID {
			return fmt.Errorf("%s already belongs to the organization %q (%s)", email, member.OrganizationName, member.OrganizationID)
		}
		return err
	})
	return member, err
}

// GetActiveMember returns apierror.NotInvited unless email belongs to an active member.
func (s *Store) GetActiveMember(ctx context.Context, email string) (api.Member, error) {
	return scanActiveMember(s.pool.QueryRow(ctx, activeMemberQuery, email))
}

const activeMemberQuery = `
	SELECT ` + memberColumns + ` FROM members m JOIN organizations o ON o.id = m.org_id
	WHERE m.email = $1 AND m.active`

func scanActiveMember(row pgx.Row) (api.Member, error) {
	var member api.Member
	err := row.Scan(getMemberScanTargets(&member)...)
	return member, replaceNoRows(err, apierror.NotInvited)
}

// DeactivateMember revokes the member's sessions and refuses further sign-ins.
func (s *Store) DeactivateMember(ctx context.Context, email string) (revokedCount int, err error) {
	return s.revokeMemberAccess(ctx, email, true)
}

// RevokeMemberSessions signs the member out everywhere. They can sign in again.
func (s *Store) RevokeMemberSessions(ctx context.Context, email string) (revokedCount int, err error) {
	return s.revokeMemberAccess(ctx, email, false)
}

func (s *Store) revokeMemberAccess(ctx context.Context, email string, shouldDeactivate bool) (revokedCount int, err error) {
	err = s.withTransaction(ctx, func(tx pgx.Tx) error {
		// The row lock orders this against a concurrent RedeemSignInCode.
		var memberID, organizationID uuid.UUID
		err := tx.QueryRow(ctx, `UPDATE members SET active = active AND NOT $2 WHERE email = $1 RETURNING id, org_id`,
			email, shouldDeactivate).Scan(&memberID, &organizationID)
		if errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("no member has the address %s; see `setcall member list`", email)
		}
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE member_id = $1`, memberID); err != nil {
			return err
		}
		revokedCount, err = revokeSessions(ctx, tx, organizationID, memberID, uuid.Nil)
		return err
	})
	return revokedCount, err
}
