package postgres

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
)

// ErrPairCodeTaken means that a live or recently spent code has the same digits.
var ErrPairCodeTaken = errors.New("pair code is already in use")

var errStageNotFound = apierror.NotFound.WithMessage("That stage does not exist.").WithField("stageId")

// PairCode is the code with which a device becomes the screen ScreenID.
type PairCode struct {
	Code      string
	ExpiresAt instant.Instant
	ScreenID  uuid.UUID
}

// CreatePairCode stores a screen that waits to be paired with code.
func (s *Store) CreatePairCode(ctx context.Context, organizationID uuid.UUID, screen api.CreatePairCodeJSONRequestBody, code string) (PairCode, error) {
	pairCode := PairCode{Code: code}
	err := s.pool.QueryRow(ctx, `
		INSERT INTO screens (org_id, stage_id, name, role, pair_code, code_expires_at)
		SELECT sh.org_id, st.id, $3, $4, $5, now() + $6
		FROM stages st JOIN shows sh ON sh.id = st.show_id
		WHERE sh.org_id = $1 AND st.id = $2
		FOR KEY SHARE OF st
		RETURNING id, code_expires_at`,
		organizationID, screen.StageID, screen.Name, screen.Role, code, CodeLifetime,
	).Scan(&pairCode.ScreenID, &pairCode.ExpiresAt)
	if hasErrorCode(err, pgerrcode.UniqueViolation) {
		return PairCode{}, ErrPairCodeTaken
	}
	return pairCode, replaceNoRows(err, errStageNotFound)
}

// RedeemPairCode spends code and returns its screen. A wrong code counts against guessLimits.
func (s *Store) RedeemPairCode(ctx context.Context, code string, guessLimits []RateLimit) (screen api.PairedScreen, err error) {
	err = s.withGuessLimits(ctx, guessLimits, func(tx pgx.Tx) error {
		var screenID, organizationID uuid.UUID
		var isUsed, isWithdrawn, isExpired bool
		err := tx.QueryRow(ctx, `
			SELECT id, org_id, paired_at IS NOT NULL, unpaired_at IS NOT NULL, code_expires_at <= now()
			FROM screens WHERE pair_code = $1 FOR NO KEY UPDATE`, code,
		).Scan(&screenID, &organizationID, &isUsed, &isWithdrawn, &isExpired)
		switch {
		case err != nil:
			return replaceNoRows(err, apierror.CodeInvalid)
		case isUsed:
			return apierror.CodeUsed
		case isWithdrawn:
			return apierror.CodeInvalid
		case isExpired:
			return apierror.CodeExpired
		}
		if _, err := tx.Exec(ctx, `UPDATE screens SET paired_at = now(), last_seen = now() WHERE id = $1`, screenID); err != nil {
			return err
		}
		if screen, err = getPairedScreen(ctx, tx, screenID); err != nil {
			return err
		}
		return publishScreenChanges(ctx, tx, broadcast.ScreenChanges{OrganizationID: organizationID, StatusIDs: []uuid.UUID{screenID}})
	})
	return screen, err
}
