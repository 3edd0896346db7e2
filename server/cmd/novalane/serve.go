package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"novalane/server/internal/bootstrap"
	"novalane/server/internal/clock"
	"novalane/server/internal/config"
	"novalane/server/internal/database"
	"novalane/server/internal/identity"
	"novalane/server/internal/mail"
	"novalane/server/internal/model"
	"novalane/server/internal/push"
	"novalane/server/internal/receipt"
)

func newServeCommand(logger *slog.Logger) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and the console, and run the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer()
			if err != nil {
				return err
			}
			return runWithDatabase(func(db *gorm.DB) error { return serve(command.Context(), settings, db, logger) })
		},
	}
}

func serve(ctx context.Context, settings config.Server, db *gorm.DB, logger *slog.Logger) error {
	if err := database.CheckSchema(ctx, db); err != nil {
		return err
	}
	adapters, err := createAdapters(settings, db, logger)
	if err != nil {
		return err
	}
	application, err := bootstrap.NewApplication(settings, adapters)
	if err != nil {
		return err
	}
	for _, client := range application.Services.Auth.IdentityClients {
		if client.ID == "" {
			logger.Info("identity provider is not configured", "provider", client.Provider, "platform", client.Platform)
		}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener, application.Jobs.Run)
}

func createAdapters(settings config.Server, db *gorm.DB, logger *slog.Logger) (adapters bootstrap.Adapters, err error) {
	adapters = bootstrap.Adapters{DB: db, Clock: clock.System{}, Logger: logger, IdentityEndpoints: identity.PublicEndpoints}
	if adapters.ReceiptReader, err = receipt.NewTesseractReader(); err != nil {
		return adapters, err
	}
	if adapters.Mailer, err = mail.NewSMTPSender(settings.SMTP); err != nil {
		return adapters, err
	}
	adapters.PushSenders, err = createPushSenders(settings, logger)
	return adapters, err
}

func createPushSenders(settings config.Server, logger *slog.Logger) (senders map[string]push.Sender, err error) {
	senders = map[string]push.Sender{}
	if settings.APNs.KeyFile == "" {
		logger.Warn("APNS_KEY_FILE is not set: iPhones get no push notifications")
	} else if senders[model.PlatformIOS], err = push.NewAPNsSender(settings.APNs, push.NewHTTPClient(), clock.System{}); err != nil {
		return nil, err
	}
	if settings.FCMCredentialsFile == "" {
		logger.Warn("FCM_CREDENTIALS_FILE is not set: Android phones get no push notifications")
	} else if senders[model.PlatformAndroid], err = push.NewFCMSender(settings.FCMCredentialsFile, push.NewHTTPClient()); err != nil {
		return nil, err
	}
	return senders, nil
}
