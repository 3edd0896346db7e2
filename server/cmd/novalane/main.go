// Command novalane runs and administers the server. Its settings come from the environment.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"novalane/server/internal/config"
	"novalane/server/internal/database"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	root := &cobra.Command{
		Use:               "novalane",
		Short:             "The Novalane server: driver API, provider feed and console",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newMigrateCommand(logger), newServeCommand(logger), newCreateProviderCommand())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a graceful shutdown.
	context.AfterFunc(ctx, stop)
	if command, err := root.ExecuteContextC(ctx); err != nil {
		logger.Error(command.CommandPath()+" failed", "error", err)
		os.Exit(1)
	}
}

func newMigrateCommand(logger *slog.Logger) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error {
				if err := database.Migrate(command.Context(), db); err != nil {
					return err
				}
				logger.Info("schema is up to date")
				return nil
			})
		},
	}
}

// runWithDatabase opens DATABASE_URL for the duration of action.
func runWithDatabase(action func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.PoolSize)
	if err != nil {
		return err
	}
	return errors.Join(action(db), database.Close(db))
}
