package instant_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/instant"
)

func TestJSONIsWrittenInUTCWithMilliseconds(t *testing.T) {
	for input, expected := range map[string]string{
		`"2030-07-05T20:00:00Z"`:           `"2030-07-05T20:00:00.000Z"`,
		`"2030-07-05T21:00:00.12+01:00"`:   `"2030-07-05T20:00:00.120Z"`,
		`"2030-07-05T20:00:00.123987654Z"`: `"2030-07-05T20:00:00.123Z"`,
	} {
		var value instant.Instant
		require.NoError(t, json.Unmarshal([]byte(input), &value))
		encoded, err := json.Marshal(value)
		require.NoError(t, err)
		require.Equal(t, expected, string(encoded))
	}
}

func TestInvalidJSONIsRefused(t *testing.T) {
	for _, input := range []string{`"2030-07-05"`, `"2030-07-05T20:00:00"`, `1`, `"9999-12-31T23:00:00-05:00"`} {
		var value instant.Instant
		require.Error(t, json.Unmarshal([]byte(input), &value), input)
	}
}
