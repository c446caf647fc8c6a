package auth

import (
	"net/mail"
	"strings"

	"setcall/server/internal/apierror"
)

// maxEmailBytes is the longest address that SMTP can carry.
const maxEmailBytes = 254

// NormalizeEmail trims and lowercases email. It refuses anything but one bare address.
func NormalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if len(email) > maxEmailBytes {
		return "", apierror.InvalidInput.WithMessage("email must be at most %d bytes, got %d", maxEmailBytes, len(email)).WithField("email")
	}
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apierror.InvalidInput.WithMessage("email must be an address such as name@example.com").WithField("email")
	}
	return email, nil
}
