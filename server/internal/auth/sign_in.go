package auth

import (
	"context"
	"net/netip"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/postgres"
)

// RequestSignInCode mails a new code to an active member. The previous code
// stays valid if the mail cannot be sent.
func (s *Service) RequestSignInCode(ctx context.Context, client netip.Addr, email string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	// Counted before the lookup, so that enumeration of invited addresses is limited too.
	if err := s.store.ConsumeRateLimits(ctx, codesPerClient.getClientLimits(client)); err != nil {
		return err
	}
	member, err := s.store.GetActiveMember(ctx, email)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	codeHash, err := s.hashCode(email, code)
	if err != nil {
		return err
	}
	emailLimits := codesPerEmail.getLimits(email)
	if err := s.store.ConsumeRateLimits(ctx, emailLimits); err != nil {
		return err
	}

	// A client that disconnects now must not leave a delivered code unsaved, nor get a refund.
	ctx = context.WithoutCancel(ctx)
	if err := s.mailer.SendSignInCode(ctx, member, code, postgres.CodeLifetime); err != nil {
		s.logger.ErrorContext(ctx, "send sign-in code", "memberId", member.ID, "error", err)
		// Retries during an SMTP outage must not exhaust the address's limit.
		s.refundLimits(ctx, emailLimits)
		return apierror.MailFailed
	}
	return s.store.SaveSignInCode(ctx, member.ID, codeHash)
}

// VerifySignInCode spends the member's code and returns a session token.
func (s *Service) VerifySignInCode(ctx context.Context, client netip.Addr, email, code string) (token string, member api.Member, err error) {
	if email, err = NormalizeEmail(email); err != nil {
		return "", api.Member{}, err
	}
	if code, err = normalizeCode(code); err != nil {
		return "", api.Member{}, err
	}
	codeHash, err := s.hashCode(email, code)
	if err != nil {
		return "", api.Member{}, err
	}
	member, sessionID, err := s.store.RedeemSignInCode(ctx, email, codeHash, signInGuessesPerClient.getClientLimits(client))
	if err != nil {
		return "", api.Member{}, err
	}
	// Only unused codes count against the limits.
	s.refundLimits(ctx, append(codesPerClient.getClientLimits(client), codesPerEmail.getLimits(email)...))
	token, err = s.signToken(sessionTokenKind, sessionID)
	return token, member, err
}

// refundLimits only logs a failure, which does not change the request's outcome.
func (s *Service) refundLimits(ctx context.Context, limits []postgres.RateLimit) {
	if err := s.store.RefundRateLimits(ctx, limits); err != nil {
		s.logger.ErrorContext(ctx, "refund rate limits", "error", err)
	}
}
