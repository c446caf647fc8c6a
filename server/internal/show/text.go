package show

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"setcall/server/internal/apierror"
)

// MaxShortTextLength is the limit of a name, in Unicode code points.
const MaxShortTextLength = 120

// NormalizeText trims text and converts it to NFC. It refuses empty text, text
// longer than maxLength code points, and NUL.
func NormalizeText(field, text string, maxLength int) (string, error) {
	text = norm.NFC.String(strings.TrimSpace(text))
	if length := utf8.RuneCountInString(text); length < 1 || length > maxLength {
		return "", apierror.InvalidInput.WithMessage("%s must have 1 to %d characters, got %d", field, maxLength, length).WithField(field)
	}
	if strings.ContainsRune(text, 0) {
		return "", apierror.InvalidInput.WithMessage("%s must not contain NUL", field).WithField(field)
	}
	return text, nil
}
