package cli

import (
	"github.com/spf13/cobra"

	"setcall/server/internal/config"
	"setcall/server/internal/logging"
	"setcall/server/internal/server"
)

func newServeCommand() *cobra.Command {
	command := newCommand("serve", "Serve HTTP and Socket.IO until SIGTERM or SIGINT", func(command *cobra.Command) error {
		settings, err := config.Load[config.Server]()
		if err != nil {
			return err
		}
		logger := logging.NewLogger(command.ErrOrStderr(), settings.LogLevel)
		instance, err := server.Start(command.Context(), settings, logger)
		if err != nil {
			return err
		}
		defer instance.Shutdown()
		select {
		case err := <-instance.Failures():
			return err
		case <-command.Context().Done():
			logger.Info("draining")
			return nil
		}
	})
	command.Long = command.Short + `.

Required settings: DATABASE_URL, TOKEN_SECRET, SMTP_URL, MAIL_FROM.
Optional settings: LISTEN_ADDRESS, UPLOAD_DIRECTORY, TRUSTED_PROXIES, METRICS_ADDRESS, LOG_LEVEL.`
	return command
}

func newMigrateCommand() *cobra.Command {
	return newCommand("migrate", "Bring the database schema up to date", func(command *cobra.Command) error {
		store, err := openStore(command.Context())
		if err != nil {
			return err
		}
		defer store.Close()
		if err := store.Migrate(); err != nil {
			return err
		}
		command.Println("The schema is up to date.")
		return nil
	})
}
