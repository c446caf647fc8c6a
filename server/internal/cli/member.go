package cli

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"setcall/server/internal/auth"
	"setcall/server/internal/config"
	"setcall/server/internal/mail"
	"setcall/server/internal/postgres"
)

func newMemberCommand() *cobra.Command {
	return newGroupCommand("member", "Manage members",
		newInviteMemberCommand(),
		newListMembersCommand(),
		newRevocationCommand("deactivate", "End a member's sessions and refuse their sign-ins",
			"Deactivated", (*postgres.Store).DeactivateMember),
		newRevocationCommand("revoke-sessions", "Sign a member out on every device; they can sign in again",
			"Signed out", (*postgres.Store).RevokeMemberSessions),
	)
}

type invitationFlags struct {
	organizationID, email, name, inviterName string
}

func newInviteMemberCommand() *cobra.Command {
	var flags invitationFlags
	command := newStoreCommand("invite --org ID --email ADDRESS --name NAME [--invited-by NAME]",
		"Create or reactivate a member, and mail the invitation through SMTP_URL",
		func(command *cobra.Command, store *postgres.Store) error { return inviteMember(command, store, flags) })
	addRequiredFlag(command, &flags.organizationID, "org", "the organization's id")
	addRequiredFlag(command, &flags.email, "email", "the address that the member signs in with")
	addRequiredFlag(command, &flags.name, "name", "the name that the crew sees")
	command.Flags().StringVar(&flags.inviterName, "invited-by", "", "the person that the mail names beside the organization")
	return command
}

func inviteMember(command *cobra.Command, store *postgres.Store, flags invitationFlags) error {
	organizationID, organizationError := parseOrganizationID(flags.organizationID)
	email, emailError := auth.NormalizeEmail(flags.email)
	name, nameError := normalizeName("--name", flags.name)
	var inviterError error
	if flags.inviterName != "" {
		flags.inviterName, inviterError = normalizeName("--invited-by", flags.inviterName)
	}
	if err := errors.Join(organizationError, emailError, nameError, inviterError); err != nil {
		return err
	}
	settings, err := config.Load[config.Mail]()
	if err != nil {
		return err
	}
	mailer, err := mail.NewMailer(settings)
	if err != nil {
		return err
	}
	defer mailer.Close()

	member, err := store.InviteMember(command.Context(), organizationID, email, name)
	if err != nil {
		return err
	}
	if err := mailer.SendInvitation(command.Context(), member, flags.inviterName); err != nil {
		return fmt.Errorf("%s is a member, but the invitation was not sent; run the command again to resend it: %w", email, err)
	}
	command.Printf("Invited %s to %s.\n", email, member.OrganizationName)
	return nil
}

func newListMembersCommand() *cobra.Command {
	var organizationFlag string
	command := newStoreCommand("list [--org ID]", "List the members", func(command *cobra.Command, store *postgres.Store) error {
		var organizationID *uuid.UUID
		if command.Flags().Changed("org") {
			id, err := parseOrganizationID(organizationFlag)
			if err != nil {
				return err
			}
			organizationID = &id
		}
		members, err := store.ListMembers(command.Context(), organizationID)
		if err != nil {
			return err
		}
		rows := [][]string{{"EMAIL", "NAME", "ORGANIZATION", "STATUS", "INVITED", "SESSIONS"}}
		for _, member := range members {
			status := "deactivated"
			if member.IsActive {
				status = "active"
			}
			rows = append(rows, []string{
				member.Email, member.DisplayName, member.OrganizationName, status,
				member.InvitedAt.Format(time.DateOnly), strconv.Itoa(member.SessionCount),
			})
		}
		return printTable(command.OutOrStdout(), rows)
	})
	command.Flags().StringVar(&organizationFlag, "org", "", "list only this organization's members")
	return command
}

func newRevocationCommand(name, summary, outcome string, revoke func(*postgres.Store, context.Context, string) (int, error)) *cobra.Command {
	var emailFlag string
	command := newStoreCommand(name+" --email ADDRESS", summary, func(command *cobra.Command, store *postgres.Store) error {
		email, err := auth.NormalizeEmail(emailFlag)
		if err != nil {
			return err
		}
		revokedCount, err := revoke(store, command.Context(), email)
		if err != nil {
			return err
		}
		command.Printf("%s %s. Sessions ended: %d.\n", outcome, email, revokedCount)
		return nil
	})
	addRequiredFlag(command, &emailFlag, "email", "the member's address")
	return command
}
