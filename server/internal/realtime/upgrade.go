package realtime

import (
	"bufio"
	"net"
	"net/http"
)

// ServeHTTP upgrades a request to /socket.io/.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	wrapper := &upgradeWriter{writer}
	s.handler.ServeHTTP(wrapper, request)
	wrapper.ResponseWriter = nil
}

// upgradeWriter lets ServeHTTP release its ResponseWriter. The library keeps the
// writer for the socket's life, and with it 8 KiB of net/http's unused buffers.
type upgradeWriter struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker.
func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return http.NewResponseController(w.ResponseWriter).Hijack()
}
