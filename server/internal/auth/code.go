package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"
	"strings"

	"golang.org/x/crypto/blake2b"

	"setcall/server/internal/apierror"
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

// normalizeCode removes the white space of a pasted code.
func normalizeCode(code string) (string, error) {
	code = strings.Join(strings.Fields(code), "")
	if !codePattern.MatchString(code) {
		return "", apierror.CodeInvalid.WithMessage("A code has six digits.").WithField("code")
	}
	return code, nil
}

// hashCode is keyed rather than slow. No work factor protects six digits in a
// leaked table, but a key that the database never holds does.
func (s *Service) hashCode(email, code string) ([]byte, error) {
	hash, err := blake2b.New256(s.codeHashKey[:])
	if err != nil {
		return nil, err
	}
	hash.Write([]byte(code + email))
	return hash.Sum(nil), nil
}
