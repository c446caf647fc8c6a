package cli

import (
	"strconv"

	"github.com/spf13/cobra"

	"setcall/server/internal/postgres"
)

func newOrganizationCommand() *cobra.Command {
	return newGroupCommand("org", "Manage organizations", newCreateOrganizationCommand(), newListOrganizationsCommand())
}

func newCreateOrganizationCommand() *cobra.Command {
	var name string
	command := newStoreCommand("create --name NAME", "Create an organization and print its id", func(command *cobra.Command, store *postgres.Store) error {
		name, err := normalizeName("--name", name)
		if err != nil {
			return err
		}
		id, err := store.CreateOrganization(command.Context(), name)
		if err != nil {
			return err
		}
		command.Println(id)
		return nil
	})
	addRequiredFlag(command, &name, "name", "the name that members see")
	return command
}

func newListOrganizationsCommand() *cobra.Command {
	return newStoreCommand("list", "List the organizations", func(command *cobra.Command, store *postgres.Store) error {
		organizations, err := store.ListOrganizations(command.Context())
		if err != nil {
			return err
		}
		rows := [][]string{{"ID", "NAME", "ACTIVE MEMBERS"}}
		for _, organization := range organizations {
			rows = append(rows, []string{organization.ID.String(), organization.Name, strconv.Itoa(organization.ActiveMemberCount)})
		}
		return printTable(command.OutOrStdout(), rows)
	})
}
