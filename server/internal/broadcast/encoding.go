package broadcast

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"strings"
	"unicode/utf8"
)

// maxPartBytes leaves room for the header within NOTIFY's limit of 8,000 bytes.
const maxPartBytes = 7900

// encodeMessage splits message into notifications of the form
// "<id> <remaining part count> <part>". PostgreSQL delivers one transaction's
// notifications consecutively, but drops duplicates; the header makes each unique.
func encodeMessage(message Message) ([]string, error) {
	encoded, err := json.Marshal(message)
	if err != nil {
		return nil, fmt.Errorf("encode message: %w", err)
	}
	parts := splitText(encoded)
	id := rand.Uint64()
	notifications := make([]string, len(parts))
	for index, part := range parts {
		notifications[index] = fmt.Sprintf("%x %d %s", id, len(parts)-1-index, part)
	}
	return notifications, nil
}

// splitText splits at code point boundaries, since a notification must be valid UTF-8.
func splitText(text []byte) [][]byte {
	var parts [][]byte
	for len(text) > maxPartBytes {
		end := maxPartBytes
		for !utf8.RuneStart(text[end]) {
			end--
		}
		parts = append(parts, text[:end])
		text = text[end:]
	}
	return append(parts, text)
}

// decoder reassembles the output of encodeMessage.
type decoder struct {
	buffer []byte
}

// decode returns nil until notification is a message's last part.
func (d *decoder) decode(notification string) (*Message, error) {
	fields := strings.SplitN(notification, " ", 3)
	if len(fields) != 3 {
		return nil, fmt.Errorf("notification has %d fields, expected 3", len(fields))
	}
	d.buffer = append(d.buffer, fields[2]...)
	if fields[1] != "0" {
		return nil, nil
	}
	encoded := d.buffer
	d.buffer = nil
	var message Message
	if err := json.Unmarshal(encoded, &message); err != nil {
		return nil, fmt.Errorf("decode message: %w", err)
	}
	return &message, nil
}
