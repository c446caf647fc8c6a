// Package servertest runs the real server for a test, on a database and an SMTP
// inbox of its own. Import it from an external test package (package x_test).
package servertest

import (
	"bytes"
	"crypto/rand"
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/config"
	"setcall/server/internal/logging"
	"setcall/server/internal/postgres"
	"setcall/server/internal/server"
)

// Server is a running server. It shuts down when the test ends.
type Server struct {
	*server.Server
	URL      string
	Settings config.Server
	// Store is the test's own connection to the server's database.
	Store *postgres.Store
	Inbox *Inbox

	log *logBuffer
}

// Option changes the settings before the server starts.
type Option func(settings *config.Server)

// Start starts a server on a database with no rows.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	store, databaseURL := acquireDatabase(t)
	inbox := StartInbox(t)
	template := Server{Store: store, Inbox: inbox, Settings: config.Server{
		Database:        config.Database{DatabaseURL: databaseURL},
		Mail:            config.Mail{SMTPURL: inbox.URL, MailFrom: "Setcall <setcall@example.test>"},
		ListenAddress:   "127.0.0.1:0",
		TokenSecret:     config.TokenSecret(rand.Text() + rand.Text()),
		UploadDirectory: t.TempDir(),
	}}
	return template.StartPeer(t, options...)
}

// StartPeer starts another server with the same database, inbox and secret.
func (s *Server) StartPeer(t testing.TB, options ...Option) *Server {
	t.Helper()
	peer := &Server{Settings: s.Settings, Store: s.Store, Inbox: s.Inbox, log: &logBuffer{}}
	for _, option := range options {
		option(&peer.Settings)
	}
	var err error
	peer.Server, err = server.Start(t.Context(), peer.Settings, logging.NewLogger(peer.log, slog.LevelDebug))
	require.NoError(t, err)
	peer.URL = "http://" + peer.Address
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		peer.Shutdown()
		if t.Failed() {
			log := peer.GetLog()
			t.Logf("end of the server log:\n%s", log[max(0, len(log)-4096):])
		}
	})
	return peer
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
