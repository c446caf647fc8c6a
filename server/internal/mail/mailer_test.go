package mail_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/config"
	"setcall/server/internal/mail"
	"setcall/server/internal/servertest"
)

var member = api.Member{Email: "ana@example.test", DisplayName: "Ana", OrganizationName: "Dockside"}

func newMailer(t *testing.T, smtpURL string) *mail.Mailer {
	t.Helper()
	mailer, err := mail.NewMailer(config.Mail{SMTPURL: smtpURL, MailFrom: "setcall@example.test"})
	require.NoError(t, err)
	t.Cleanup(mailer.Close)
	return mailer
}

func TestSignInMailHasTheCodeInBothParts(t *testing.T) {
	inbox := servertest.StartInbox(t)
	require.NoError(t, newMailer(t, inbox.URL).SendSignInCode(t.Context(), member, "012345", 10*time.Minute))
	message := inbox.GetLatestMail(t, member.Email)
	for _, part := range []string{message.Text, message.HTML} {
		require.Contains(t, part, "012345")
		require.Contains(t, part, "10 minutes")
	}
}

func TestInvitationSaysWhoInvitedAndHowToSignIn(t *testing.T) {
	inbox := servertest.StartInbox(t)
	require.NoError(t, newMailer(t, inbox.URL).SendInvitation(t.Context(), member, "Ben"))
	message := inbox.GetLatestMail(t, member.Email)
	for _, part := range []string{message.Text, message.HTML} {
		require.Regexp(t, `(?s)Ben at Dockside.*Sign in.*ana@example.test`, part)
	}
}

func TestNamesStayText(t *testing.T) {
	const name = `<b>"Zoë" & ${email}, 100%</b>`
	inbox := servertest.StartInbox(t)
	recipient := api.Member{Email: member.Email, DisplayName: name, OrganizationName: name}
	require.NoError(t, newMailer(t, inbox.URL).SendInvitation(t.Context(), recipient, ""))
	message := inbox.GetLatestMail(t, member.Email)
	require.Equal(t, name+" invited you to Setcall", message.Subject)
	require.Contains(t, message.Text, "Hello "+name)
	require.Contains(t, message.HTML, "Hello &lt;b&gt;&#34;Zoë&#34; &amp; ${email}, 100%&lt;/b&gt;")
}

func TestSilentSMTPServerFailsAtTheDeadline(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()
	err = newMailer(t, "smtp://"+listener.Addr().String()).SendInvitation(ctx, member, "")
	require.ErrorIs(t, err, context.DeadlineExceeded)
}
