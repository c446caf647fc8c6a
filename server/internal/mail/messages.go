package mail

import (
	"context"
	_ "embed" // For the templates.
	"html"
	"net/mail"
	"os"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"setcall/server/internal/api"
)

// The templates hold ${name} placeholders, in HTML only as element content.
// html/template would disable the linker's removal of unused methods, which
// costs 4 MiB of resident memory.
var (
	//go:embed templates/layout.html
	layoutHTML string
	//go:embed templates/sign_in_code.txt
	signInCodeText string
	//go:embed templates/sign_in_code.html
	signInCodeHTML string
	//go:embed templates/invitation.txt
	invitationText string
	//go:embed templates/invitation.html
	invitationHTML string
)

// SendSignInCode mails code to member.
func (m *Mailer) SendSignInCode(ctx context.Context, member api.Member, code string, lifetime time.Duration) error {
	message := m.newMessage(member, "Your Setcall sign-in code")
	setBody(message, signInCodeText, signInCodeHTML, map[string]string{
		"organizationName": member.OrganizationName,
		"code":             code,
		"lifetimeMinutes":  strconv.Itoa(int(lifetime.Minutes())),
	})
	return m.sendMessage(ctx, message)
}

// SendInvitation tells member how to sign in. If inviterName is empty, the mail
// names only the organization.
func (m *Mailer) SendInvitation(ctx context.Context, member api.Member, inviterName string) error {
	inviter := member.OrganizationName
	if inviterName != "" {
		inviter = inviterName + " at " + inviter
	}
	message := m.newMessage(member, inviter+" invited you to Setcall")
	setBody(message, invitationText, invitationHTML, map[string]string{
		"displayName": member.DisplayName,
		"email":       member.Email,
		"inviter":     inviter,
	})
	return m.sendMessage(ctx, message)
}

func (m *Mailer) newMessage(member api.Member, subject string) *gomail.Msg {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(m.from)
	message.ToMailAddress(&mail.Address{Name: member.DisplayName, Address: member.Email})
	message.Subject(subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message
}

// setBody escapes every value in the HTML part. os.Expand does not rescan a value.
func setBody(message *gomail.Msg, textTemplate, htmlTemplate string, values map[string]string) {
	message.SetBodyString(gomail.TypeTextPlain, os.Expand(textTemplate, func(name string) string { return values[name] }))
	content := os.Expand(htmlTemplate, func(name string) string { return html.EscapeString(values[name]) })
	message.AddAlternativeString(gomail.TypeTextHTML, os.Expand(layoutHTML, func(string) string { return content }))
}
