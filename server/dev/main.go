// Command dev runs the server with fake adapters, sample data and the /dev routes.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"

	"novalane/server/dev/fake"
	"novalane/server/dev/localissuer"
	"novalane/server/dev/seed"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/receipt"
)

// sessionSecret is fixed so that sign-ins survive a restart.
const sessionSecret = "novalane-development-session-secret"

type options struct {
	address     string
	isTemporary bool
	shouldSeed  bool
	clockOffset time.Duration
}

func main() {
	var options options
	flag.StringVar(&options.address, "addr", "127.0.0.1:8080", "address to listen on")
	flag.BoolVar(&options.isTemporary, "temporary", false, "use a database and a media directory that are deleted on exit")
	flag.BoolVar(&options.shouldSeed, "seed", false, "load the sample data and print the test logins")
	flag.DurationVar(&options.clockOffset, "clock-offset", 0, "duration to add to the system clock")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, options)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, options options) error {
	reader, err := receipt.NewTesseractReader()
	if err != nil {
		return err
	}
	storage, err := openStorage(ctx, options.isTemporary)
	if err != nil {
		return err
	}
	defer storage.close()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.address)
	if err != nil {
		return err
	}
	publicURL := fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)

	controls := &controls{
		db:     storage.db,
		clock:  &fake.Clock{Offset: options.clockOffset},
		pushes: &fake.PushService{},
		mailer: &fake.Mailer{OnSend: printMail},
		reader: &fake.StallableReader{Reader: reader},
	}
	controls.issuer = localissuer.Start(controls.clock)
	defer controls.issuer.Close()
	settings := config.Server{
		Database: storage.settings, PublicURL: publicURL, SessionSecret: sessionSecret, MediaDir: storage.mediaDirectory,
		Identity: localissuer.Settings,
	}
	controls.application, err = bootstrap.NewApplication(settings, bootstrap.Adapters{
		DB:                storage.db,
		Clock:             controls.clock,
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:            controls.mailer,
		ReceiptReader:     controls.reader,
		PushSenders:       controls.pushes.CreateSenders(),
		IdentityEndpoints: controls.issuer.Endpoints,
		Middleware:        []gin.HandlerFunc{acceptSocketToken, allowPreviewOrigin()},
	})
	if err != nil {
		return err
	}
	controls.registerRoutes()
	if options.shouldSeed {
		dependencies := seed.Dependencies{Services: controls.application.Services, DB: storage.db, Clock: controls.clock}
		if err := seed.Load(ctx, dependencies, os.Stdout); err != nil {
			return err
		}
	}

	fmt.Println("listening on", publicURL)
	if options.isTemporary {
		// Tests decide when jobs run, through POST /dev/jobs/run.
		return controls.application.Serve(ctx, listener)
	}
	return controls.application.Serve(ctx, listener, controls.application.Jobs.Run)
}

func printMail(mail fake.Mail) { fmt.Printf("Sign-in code for %s: %s\n", mail.To, mail.Code) }
