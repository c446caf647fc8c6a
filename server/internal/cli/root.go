// Package cli defines the commands of the setcall binary.
package cli

import (
	"context"
	"errors"
	"io"

	"github.com/spf13/cobra"

	"setcall/server/internal/apierror"
	"setcall/server/internal/config"
	"setcall/server/internal/postgres"
)

const (
	exitSuccess = 0
	exitFailure = 1
	exitUsage   = 2
)

// operationError distinguishes a command's failure from cobra's usage errors.
type operationError struct {
	error
}

// Run executes the command that arguments name, and returns the exit code.
func Run(ctx context.Context, arguments []string, stdout, stderr io.Writer) int {
	root := newGroupCommand("setcall", "The Setcall server and its administration commands",
		newServeCommand(), newMigrateCommand(), newOrganizationCommand(), newMemberCommand())
	root.Long = root.Short + `.

Every command reads PostgreSQL's address from DATABASE_URL.
The exit code is 0 on success, 1 on failure and 2 on incorrect usage.`
	root.SilenceUsage = true
	root.CompletionOptions.DisableDefaultCmd = true
	root.SetArgs(arguments)
	root.SetOut(stdout)
	root.SetErr(stderr)

	command, err := root.ExecuteContextC(ctx)
	if err == nil {
		return exitSuccess
	}
	if failure, ok := errors.AsType[operationError](err); ok && !errors.Is(failure.error, apierror.InvalidInput) {
		return exitFailure
	}
	command.PrintErrf("Run '%s --help' for usage.\n", command.CommandPath())
	return exitUsage
}

// newGroupCommand returns a command that prints its help and refuses an unknown subcommand.
func newGroupCommand(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	command := newCommand(name, summary, (*cobra.Command).Help)
	command.AddCommand(subcommands...)
	return command
}

func newCommand(usage, summary string, run func(command *cobra.Command) error) *cobra.Command {
	return &cobra.Command{
		Use:                   usage,
		Short:                 summary,
		Args:                  cobra.NoArgs,
		DisableFlagsInUseLine: true,
		RunE: func(command *cobra.Command, _ []string) error {
			if err := run(command); err != nil {
				return operationError{err}
			}
			return nil
		},
	}
}

// newStoreCommand returns a command that runs on a migrated database.
func newStoreCommand(usage, summary string, run func(command *cobra.Command, store *postgres.Store) error) *cobra.Command {
	return newCommand(usage, summary, func(command *cobra.Command) error {
		store, err := openStore(command.Context())
		if err != nil {
			return err
		}
		defer store.Close()
		if err := store.CheckSchema(command.Context()); err != nil {
			return err
		}
		return run(command, store)
	})
}

func openStore(ctx context.Context) (*postgres.Store, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, settings.DatabaseURL)
}

func addRequiredFlag(command *cobra.Command, value *string, name, description string) {
	command.Flags().StringVar(value, name, "", description)
	cobra.CheckErr(command.MarkFlagRequired(name))
}
