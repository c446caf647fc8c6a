// Package apierror is the catalog of errors that clients see, over HTTP and in
// socket acknowledgements.
package apierror

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgconn"

	"setcall/server/internal/api"
)

// Error is a refusal whose message is safe to send. Its methods return copies.
type Error struct {
	Status int
	Body   api.Error
}

// The catalog. errors.Is matches by code.
var (
	InvalidInput    = defineError(http.StatusBadRequest, api.ErrorCodeInvalidInput, "The request is invalid.")
	Unauthorized    = defineError(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "Sign in to continue.")
	Forbidden       = defineError(http.StatusForbidden, api.ErrorCodeForbidden, "This device is not allowed to do that.")
	NotFound        = defineError(http.StatusNotFound, api.ErrorCodeNotFound, "Not found.")
	Stale           = defineError(http.StatusConflict, api.ErrorCodeStale, "Changed by another operator.")
	InvalidState    = defineError(http.StatusConflict, api.ErrorCodeInvalidState, "That is not possible in the current state.")
	TooLarge        = defineError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge, "The request is too large.")
	RateLimited     = defineError(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "Too many requests. Try again later.")
	Unavailable     = defineError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "The server is unavailable. Try again.")
	NotInvited      = defineError(http.StatusForbidden, api.ErrorCodeNotInvited, "This account is invite-only; ask your organization admin.")
	MailFailed      = defineError(http.StatusBadGateway, api.ErrorCodeMailFailed, "The code could not be sent. Try again.")
	CodeInvalid     = defineError(http.StatusBadRequest, api.ErrorCodeCodeInvalid, "That code is not correct.")
	CodeExpired     = defineError(http.StatusGone, api.ErrorCodeCodeExpired, "That code has expired. Get a new one.")
	CodeUsed        = defineError(http.StatusConflict, api.ErrorCodeCodeUsed, "That code has already been used. Get a new one.")
	TooManyAttempts = defineError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts, "Too many wrong attempts. Get a new code.")
)

func defineError(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Body: api.Error{Code: code, Message: message}}
}

// From returns the catalog error in err's chain. Any other error becomes
// Unavailable with isExpected false, and the caller logs it.
func From(err error) (apiError *Error, isExpected bool) {
	if errors.As(err, &apiError) {
		return apiError, true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch postgresError.Code {
		case "22021", "22P05": // character_not_in_repertoire, untranslatable_character
			return InvalidInput.WithMessage("text must be valid UTF-8 without NUL"), true
		}
	}
	return Unavailable, false
}

func (e *Error) Error() string {
	return e.Body.Message
}

// Is reports whether target has the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Body.Code == e.Body.Code
}

// Acknowledgement converts the error to the reply to a refused socket event.
func (e *Error) Acknowledgement() api.ErrorAcknowledgement {
	code := api.ActionError(e.Body.Code)
	switch {
	case e.Body.Code == api.ErrorCodeUnauthorized:
		code = api.ActionErrorForbidden
	case !code.Valid():
		code = api.ActionErrorInvalidInput
	}
	return api.ErrorAcknowledgement{Error: code, Message: &e.Body.Message}
}

// WithMessage replaces the message.
func (e Error) WithMessage(format string, arguments ...any) *Error {
	e.Body.Message = fmt.Sprintf(format, arguments...)
	return &e
}

// WithField names the invalid request field.
func (e Error) WithField(field string) *Error {
	e.Body.Field = &field
	return &e
}

// WithReason says why a token was refused.
func (e Error) WithReason(reason api.UnauthorizedReason) *Error {
	e.Body.Reason = &reason
	return &e
}

// WithAttemptsLeft says how many more times a code may be tried.
func (e Error) WithAttemptsLeft(attemptCount int) *Error {
	e.Body.AttemptsLeft = &attemptCount
	return &e
}

// WithRetryAfter says how long to wait, rounded up to at least one second.
func (e Error) WithRetryAfter(delay time.Duration) *Error {
	e.Body.RetryAfterSeconds = new(max(1, int(math.Ceil(delay.Seconds()))))
	return &e
}
