// Package mail sends invitations and sign-in codes over SMTP.
package mail

import (
	"context"
	"fmt"
	"net/mail"
	"sync"
	"time"

	gomail "github.com/wneessen/go-mail"

	"setcall/server/internal/config"
)

const (
	workerCount = 8
	// sendTimeout covers the wait for a worker and the SMTP exchange.
	sendTimeout = 10 * time.Second
)

// Mailer delivers through a fixed pool of workers, which bounds the number of
// SMTP connections.
type Mailer struct {
	client      *gomail.Client
	from        *mail.Address
	deliveries  chan func()
	stopWorkers context.CancelFunc
	workers     sync.WaitGroup
}

// NewMailer validates settings and starts the workers. It does not connect.
func NewMailer(settings config.Mail) (*Mailer, error) {
	client, err := newSMTPClient(settings.SMTPURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	from, err := mail.ParseAddress(settings.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM: must have the form \"Setcall <name@example.com>\": %w", err)
	}
	ctx, cancel := context.WithCancel(context.Background())
	mailer := &Mailer{client: client, from: from, deliveries: make(chan func()), stopWorkers: cancel}
	for range workerCount {
		mailer.workers.Go(func() { mailer.runWorker(ctx) })
	}
	return mailer, nil
}

// Close waits for the running deliveries and stops the workers.
func (m *Mailer) Close() {
	m.stopWorkers()
	m.workers.Wait()
}

func (m *Mailer) runWorker(ctx context.Context) {
	for {
		select {
		case deliver := <-m.deliveries:
			deliver()
		case <-ctx.Done():
			return
		}
	}
}

// sendMessage returns nil only after the SMTP server has accepted message.
func (m *Mailer) sendMessage(ctx context.Context, message *gomail.Msg) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	result := make(chan error, 1)
	select {
	case m.deliveries <- func() { result <- m.client.DialAndSendWithContext(ctx, message) }:
	case <-ctx.Done():
		return fmt.Errorf("wait for a mail worker: %w", ctx.Err())
	}
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for the SMTP server: %w", ctx.Err())
	}
}
