package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net/mail"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"setcall/server/internal/api"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplates = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/*.txt"))
	htmlTemplates = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/*.html"))
)

// SendSignInCode mails code to member.
func (m *Mailer) SendSignInCode(ctx context.Context, member api.Member, code string, lifetime time.Duration) error {
	return m.sendTemplate(ctx, member, "Your Setcall sign-in code", "sign_in_code", map[string]any{
		"Member": member, "Code": code, "LifetimeMinutes": int(lifetime.Minutes()),
	})
}

// SendInvitation tells member how to sign in. If inviterName is empty, the mail
// names only the organization.
func (m *Mailer) SendInvitation(ctx context.Context, member api.Member, inviterName string) error {
	inviter := member.OrganizationName
	if inviterName != "" {
		inviter = inviterName + " at " + inviter
	}
	return m.sendTemplate(ctx, member, inviter+" invited you to Setcall", "invitation", map[string]any{
		"Member": member, "Inviter": inviter,
	})
}

func (m *Mailer) sendTemplate(ctx context.Context, member api.Member, subject, templateName string, data map[string]any) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(m.from)
	message.ToMailAddress(&mail.Address{Name: member.DisplayName, Address: member.Email})
	message.Subject(subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.SetBodyTextTemplate(textTemplates.Lookup(templateName+".txt"), data),
		message.AddAlternativeHTMLTemplate(htmlTemplates.Lookup(templateName+".html"), data),
	)
	if err != nil {
		return fmt.Errorf("render template %s: %w", templateName, err)
	}
	return m.sendMessage(ctx, message)
}
