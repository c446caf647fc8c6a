package servertest

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Inbox is an SMTP server on loopback that keeps what it receives.
type Inbox struct {
	URL string
	// IsRefusing makes the server refuse every message.
	IsRefusing atomic.Bool

	mutex               sync.Mutex
	messagesByRecipient map[string][][]byte
}

// Mail is a received message with its parts decoded.
type Mail struct {
	Subject, Text, HTML string
}

// StartInbox starts an Inbox that stops when the test ends.
func StartInbox(t testing.TB) *Inbox {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &Inbox{URL: "smtp://" + listener.Addr().String(), messagesByRecipient: map[string][][]byte{}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	result := make(chan error)
	go func() { result <- smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-result, net.ErrClosed)
	})
	return inbox
}

// CountMail returns the number of messages received for recipient.
func (i *Inbox) CountMail(recipient string) int {
	return len(i.getMessages(recipient))
}

// GetLatestMail returns the latest message received for recipient.
func (i *Inbox) GetLatestMail(t testing.TB, recipient string) Mail {
	t.Helper()
	messages := i.getMessages(recipient)
	require.NotEmpty(t, messages, "no mail for %s", recipient)
	message, err := mail.ReadMessage(bytes.NewReader(messages[len(messages)-1]))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	return Mail{Subject: subject, Text: readPart(t, parts, "text/plain"), HTML: readPart(t, parts, "text/html")}
}

// GetLatestCode returns the sign-in code in the latest message for recipient.
func (i *Inbox) GetLatestCode(t testing.TB, recipient string) string {
	t.Helper()
	code := codePattern.FindString(i.GetLatestMail(t, recipient).Text)
	require.NotEmpty(t, code, "the latest mail for %s has no code", recipient)
	return code
}

func (i *Inbox) getMessages(recipient string) [][]byte {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messagesByRecipient[recipient])
}

func readPart(t testing.TB, parts *multipart.Reader, expectedMediaType string) string {
	t.Helper()
	part, err := parts.NextPart()
	require.NoError(t, err)
	require.Contains(t, part.Header.Get("Content-Type"), expectedMediaType)
	body, err := io.ReadAll(part)
	require.NoError(t, err)
	return string(body)
}

type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	if s.inbox.IsRefusing.Load() {
		return errors.New("the test inbox refuses messages")
	}
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messagesByRecipient[s.recipient] = append(s.inbox.messagesByRecipient[s.recipient], message)
	return nil
}
