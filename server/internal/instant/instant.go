// Package instant defines the timestamp type of the API and the database.
package instant

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const layout = "2006-01-02T15:04:05.000Z07:00"

// Instant is a UTC time with millisecond precision. Values from New, JSON and
// PostgreSQL are normalized, so they can be compared with ==.
type Instant struct {
	time.Time
}

// New converts value to UTC and truncates it to milliseconds.
func New(value time.Time) Instant {
	return Instant{value.UTC().Truncate(time.Millisecond)}
}

// Now returns the current time.
func Now() Instant {
	return New(time.Now())
}

// String returns RFC 3339 in UTC with three fractional digits.
func (i Instant) String() string {
	return i.UTC().Format(layout)
}

// MarshalJSON writes the format of String.
func (i Instant) MarshalJSON() ([]byte, error) {
	encoded := append(make([]byte, 0, len(layout)), '"')
	return append(i.UTC().AppendFormat(encoded, layout), '"'), nil
}

// UnmarshalJSON reads RFC 3339 with any offset and precision.
func (i *Instant) UnmarshalJSON(data []byte) error {
	var value time.Time
	if err := json.Unmarshal(data, &value); err != nil {
		return err
	}
	// An offset can move a four-digit year out of the range that MarshalJSON can write.
	if year := value.UTC().Year(); year < 1 || year > 9999 {
		return fmt.Errorf("year in UTC must be between 1 and 9999, got %d", year)
	}
	*i = New(value)
	return nil
}

// ScanTimestamptz implements pgtype.TimestamptzScanner.
func (i *Instant) ScanTimestamptz(value pgtype.Timestamptz) error {
	if !value.Valid {
		return errors.New("cannot scan NULL into Instant; use *Instant")
	}
	*i = New(value.Time)
	return nil
}

// TimestamptzValue implements pgtype.TimestamptzValuer.
func (i Instant) TimestamptzValue() (pgtype.Timestamptz, error) {
	return pgtype.Timestamptz{Time: i.Time, Valid: true}, nil
}
