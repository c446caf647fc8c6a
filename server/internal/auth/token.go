package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

// tokenKind says which table a token's subject is a row of.
type tokenKind string

const (
	sessionTokenKind tokenKind = "session"
	screenTokenKind  tokenKind = "screen"

	tokenIssuer = "setcall"
)

var (
	signingMethod   = jwt.SigningMethodHS256
	tokenParser     = jwt.NewParser(jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithIssuer(tokenIssuer), jwt.WithStrictDecoding())
	errTokenInvalid = apierror.Unauthorized.WithReason(api.UnauthorizedReasonInvalid)
)

// tokenClaims has no expiry: the subject's row holds it, so that use can renew it.
type tokenClaims struct {
	jwt.RegisteredClaims
	Kind tokenKind `json:"kind"`
}

func (s *Service) signToken(kind tokenKind, subjectID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(signingMethod, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:   tokenIssuer,
			Subject:  subjectID.String(),
			IssuedAt: jwt.NewNumericDate(time.Now()),
		},
		Kind: kind,
	}).SignedString(s.tokenKey)
}

func (s *Service) parseToken(token string) (kind tokenKind, subjectID uuid.UUID, err error) {
	var claims tokenClaims
	_, err = tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil })
	if err != nil {
		return "", uuid.Nil, errTokenInvalid
	}
	subjectID, err = uuid.Parse(claims.Subject)
	if err != nil || (claims.Kind != sessionTokenKind && claims.Kind != screenTokenKind) {
		return "", uuid.Nil, errTokenInvalid
	}
	return claims.Kind, subjectID, nil
}
