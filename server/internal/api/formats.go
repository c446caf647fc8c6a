package api

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// By default the validator ignores `uuid` and accepts February 30. Decoding
// refuses both, but its error does not name the field.
func init() {
	defineFormat("uuid", "a UUID", uuid.Validate)
	defineFormat("date", "a date such as 2030-07-05", newTimeValidator(time.DateOnly))
	defineFormat("date-time", "an RFC 3339 instant such as 2030-07-05T19:00:00.000Z", newTimeValidator(time.RFC3339))
}

func defineFormat(name, description string, validate func(string) error) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
		if validate(value) != nil {
			return fmt.Errorf("expected %s, got %.40q", description, value)
		}
		return nil
	}))
}

func newTimeValidator(layout string) func(string) error {
	return func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	}
}
