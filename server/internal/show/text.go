package show

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"setcall/server/internal/apierror"
)

// JavaScript treats the byte order mark as white space, so the app trims it too.
const byteOrderMark = '\uFEFF'

// NormalizeText trims text and converts it to NFC. It refuses NUL, and a result
// that is empty or longer than maxLength code points. The error names field.
func NormalizeText(field, text string, maxLength int) (string, error) {
	normalized := norm.NFC.String(strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || character == byteOrderMark
	}))
	if length := utf8.RuneCountInString(normalized); length < 1 || length > maxLength {
		return "", newFieldError(field, "must be between 1 and %d characters, got %d", maxLength, length)
	}
	if strings.ContainsRune(normalized, 0) {
		return "", newFieldError(field, "must not contain NUL")
	}
	return normalized, nil
}

func newFieldError(field, format string, arguments ...any) error {
	return apierror.InvalidInput.WithMessage(field+" "+format, arguments...).WithField(field)
}
