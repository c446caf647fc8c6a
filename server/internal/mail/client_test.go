package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSMTPRequiresTLSUnlessTheHostIsLoopback(t *testing.T) {
	for smtpURL, expectedPolicy := range map[string]string{
		"smtp://127.0.0.1:2525":         "NoTLS",
		"smtp://[::1]:2525":             "NoTLS",
		"smtp://localhost":              "NoTLS",
		"smtp://localhost.example.test": "TLSMandatory",
		"smtp://192.0.2.1:25":           "TLSMandatory",
		"smtps://mail.example.test":     "TLSMandatory",
	} {
		client, err := newSMTPClient(smtpURL)
		require.NoError(t, err)
		require.Equal(t, expectedPolicy, client.TLSPolicy(), smtpURL)
	}
}

func TestSMTPAddressUsesTheSchemesDefaultPort(t *testing.T) {
	for smtpURL, expectedAddress := range map[string]string{
		"smtp://ana:secret@mail.example.test": "mail.example.test:587",
		"smtps://mail.example.test":           "mail.example.test:465",
		"smtps://mail.example.test:2465":      "mail.example.test:2465",
		"smtp://[::1]":                        "[::1]:25",
	} {
		client, err := newSMTPClient(smtpURL)
		require.NoError(t, err)
		require.Equal(t, expectedAddress, client.ServerAddr())
	}
}
