// Package auth signs members in, pairs screens and authenticates their tokens.
package auth

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"golang.org/x/crypto/blake2b"

	"setcall/server/internal/api"
	"setcall/server/internal/config"
	"setcall/server/internal/mail"
	"setcall/server/internal/postgres"
)

// Service keeps no state of its own, so any process can serve any request.
type Service struct {
	store       *postgres.Store
	mailer      *mail.Mailer
	logger      *slog.Logger
	tokenKey    []byte
	codeHashKey [blake2b.Size256]byte
}

// Principal is the member or screen that a token names.
type Principal struct {
	OrganizationID uuid.UUID
	// ID is the member's or the screen's.
	ID       uuid.UUID
	IsScreen bool
	// SessionID and Member are zero for a screen.
	SessionID uuid.UUID
	Member    api.Member
}

// NewService returns a Service whose keys derive from secret.
func NewService(store *postgres.Store, mailer *mail.Mailer, logger *slog.Logger, secret config.TokenSecret) *Service {
	return &Service{
		store:       store,
		mailer:      mailer,
		logger:      logger,
		tokenKey:    []byte(secret),
		codeHashKey: blake2b.Sum256([]byte("sign-in code " + secret)),
	}
}

// Authenticate checks token with one query. A refused token is
// apierror.Unauthorized with a reason; any other error is a database failure.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	kind, subjectID, err := s.parseToken(token)
	if err != nil {
		return Principal{}, err
	}
	if kind == screenTokenKind {
		organizationID, err := s.store.GetScreenOrganizationID(ctx, subjectID)
		if err != nil {
			return Principal{}, err
		}
		return Principal{OrganizationID: organizationID, ID: subjectID, IsScreen: true}, nil
	}
	member, err := s.store.UseSession(ctx, subjectID)
	if err != nil {
		return Principal{}, err
	}
	return Principal{OrganizationID: member.OrganizationID, ID: member.ID, SessionID: subjectID, Member: member}, nil
}
