package faulttest

import (
	"bytes"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy stands between the server processes and PostgreSQL.
type databaseProxy struct {
	databaseURL string
	// isRefusing closes each new connection at once.
	isRefusing atomic.Bool

	mutex sync.Mutex
	links []*proxyLink
}

type proxyLink struct {
	client, upstream net.Conn
	isListening      atomic.Bool
	isDiscarding     atomic.Bool
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database, RawQuery: "sslmode=disable&pool_max_conns=4",
	}
	proxy := &databaseProxy{databaseURL: proxyURL.String()}

	var accepting sync.WaitGroup
	accepting.Go(func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forward(client, network, address)
		}
	})
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		accepting.Wait()
		proxy.cutConnections()
	})
	return proxy
}

func (p *databaseProxy) forward(client net.Conn, network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isRefusing.Load() {
		_ = client.Close()
		return
	}
	upstream, err := net.Dial(network, address)
	if err != nil {
		_ = client.Close()
		return
	}
	link := &proxyLink{client: client, upstream: upstream}
	p.links = append(p.links, link)
	go link.copyBytes(upstream, client)
	go link.copyBytes(client, upstream)
}

func (l *proxyLink) copyBytes(destination io.Writer, source io.Reader) {
	defer l.close()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err != nil {
			return
		}
		if bytes.Contains(buffer[:byteCount], []byte("LISTEN ")) {
			l.isListening.Store(true)
		}
		if l.isDiscarding.Load() {
			continue
		}
		if _, err := destination.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}

// close ignores errors: both directions and the test may each close a link.
func (l *proxyLink) close() {
	_, _ = l.client.Close(), l.upstream.Close()
}

func (p *databaseProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, link := range p.links {
		link.close()
	}
}

// breakListenConnections applies fault to the connections that have sent LISTEN.
func (p *databaseProxy) breakListenConnections(fault func(link *proxyLink)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, link := range p.links {
		if link.isListening.Load() {
			fault(link)
		}
	}
}
