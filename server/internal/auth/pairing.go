package auth

import (
	"context"
	"errors"
	"fmt"
	"net/netip"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/postgres"
)

const maxPairCodeCollisionCount = 20

// CreatePairCode returns a code that no other live or recently spent code equals.
func (s *Service) CreatePairCode(ctx context.Context, organizationID uuid.UUID, screen api.CreatePairCodeJSONRequestBody) (postgres.PairCode, error) {
	for range maxPairCodeCollisionCount {
		code, err := generateCode()
		if err != nil {
			return postgres.PairCode{}, err
		}
		pairCode, err := s.store.CreatePairCode(ctx, organizationID, screen, code)
		if !errors.Is(err, postgres.ErrPairCodeTaken) {
			return pairCode, err
		}
	}
	return postgres.PairCode{}, fmt.Errorf("no free pair code in %d attempts", maxPairCodeCollisionCount)
}

// PairScreen spends a pair code and returns the screen's token.
func (s *Service) PairScreen(ctx context.Context, client netip.Addr, code string) (token string, screen api.PairedScreen, err error) {
	if code, err = normalizeCode(code); err != nil {
		return "", api.PairedScreen{}, err
	}
	guessLimits := append(pairGuessesPerClient.getClientLimits(client), pairGuessesOverall.getLimits("")...)
	if screen, err = s.store.RedeemPairCode(ctx, code, guessLimits); err != nil {
		return "", api.PairedScreen{}, err
	}
	token, err = s.signToken(screenTokenKind, screen.ID)
	return token, screen, err
}
