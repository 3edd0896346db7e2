package main

import (
	"encoding/json"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/provider"
)

func newCreateProviderCommand() *cobra.Command {
	var input provider.CreateInput
	command := &cobra.Command{
		Use:   "create-provider",
		Short: "Create a provider with its first admin, and print its ID and feed key",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error { return createProvider(command, db, input) })
		},
	}
	flags := command.Flags()
	flags.StringVar(&input.Name, "name", "", "name that drivers see (required)")
	flags.StringVar(&input.StaffEmail, "staff-email", "", "email address of the first admin (required)")
	flags.StringSliceVar((*[]string)(&input.Features), "features", model.AllFeatures, `optional features, or "" for none`)
	flags.StringVar(&input.TimeZone, "time-zone", provider.DefaultTimeZone, "IANA time zone")
	cobra.CheckErr(command.MarkFlagRequired("name"))
	cobra.CheckErr(command.MarkFlagRequired("staff-email"))
	return command
}

func createProvider(command *cobra.Command, db *gorm.DB, input provider.CreateInput) error {
	if err := database.CheckSchema(command.Context(), db); err != nil {
		return err
	}
	providers := provider.Service{DB: db, Clock: clock.System{}}
	created, feedKey, err := providers.Create(command.Context(), input)
	if err != nil {
		return err
	}
	return json.NewEncoder(command.OutOrStdout()).Encode(struct {
		ProviderID string `json:"provider_id"`
		FeedKey    string `json:"feed_key"`
	}{created.ID.String(), feedKey})
}
