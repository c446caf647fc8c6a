package cli

import (
	"strings"
	"unicode"

	"github.com/google/uuid"

	"setcall/server/internal/apierror"
	"setcall/server/internal/show"
)

// normalizeName refuses control characters, since names appear in mail headers and tables.
func normalizeName(flagName, name string) (string, error) {
	name, err := show.NormalizeText(flagName, name, show.MaxShortTextLength)
	if err == nil && strings.ContainsFunc(name, unicode.IsControl) {
		return "", apierror.InvalidInput.WithMessage("%s must not contain control characters, got %q", flagName, name)
	}
	return name, err
}

func parseOrganizationID(text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, apierror.InvalidInput.WithMessage("--org must be an id from `setcall org list`, got %q", text)
	}
	return id, nil
}
