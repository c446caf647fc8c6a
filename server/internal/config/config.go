// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretBytes = 32

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Mail holds the settings of the commands that send mail.
type Mail struct {
	SMTPURL  string `env:"SMTP_URL,notEmpty"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
}

// Server holds the settings of `setcall serve`.
type Server struct {
	Database
	Mail
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is empty when metrics are not served.
	MetricsAddress  string         `env:"METRICS_ADDRESS"`
	TokenSecret     TokenSecret    `env:"TOKEN_SECRET,notEmpty"`
	UploadDirectory string         `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// TokenSecret is the key material for tokens and sign-in code hashes.
type TokenSecret string

// UnmarshalText refuses a secret that is too short.
func (s *TokenSecret) UnmarshalText(text []byte) error {
	if len(text) < minTokenSecretBytes {
		return fmt.Errorf("must be at least %d bytes, got %d", minTokenSecretBytes, len(text))
	}
	*s = TokenSecret(text)
	return nil
}

// Load reads Database, Mail or Server from the environment. The error names
// every variable that is missing or invalid.
func Load[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	for index, fieldError := range aggregate.Errors {
		// The library names the struct field, which an administrator does not know.
		if parseError, ok := errors.AsType[env.ParseError](fieldError); ok {
			field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s: %w", variable, parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}
