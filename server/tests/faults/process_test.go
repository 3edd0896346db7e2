// Package faults checks that two instances on one database lose and repeat nothing when one of their parts fails.
package faults

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"log"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/dev/fake"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/push"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

// The test binary runs as a server instance when these variables are set.
const (
	databaseURLVariable    = "FAULT_INSTANCE_DATABASE_URL"
	mediaDirectoryVariable = "FAULT_INSTANCE_MEDIA_DIR"
)

func TestMain(m *testing.M) {
	if databaseURL := os.Getenv(databaseURLVariable); databaseURL != "" {
		if err := serveInstance(databaseURL, os.Getenv(mediaDirectoryVariable)); err != nil {
			log.Fatal(err)
		}
		return
	}
	m.Run()
}

// hangingPushSender is a push service that never answers.
type hangingPushSender struct{}

func (hangingPushSender) Send(ctx context.Context, _ push.Message) error {
	<-ctx.Done()
	return ctx.Err()
}

// serveInstance prints its URL and serves until standard input closes, so that it cannot outlive the test.
func serveInstance(databaseURL, mediaDirectory string) error {
	db, err := database.Open(databaseURL, testsupport.PoolSize)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	baseURL := "http://" + listener.Addr().String()
	clock := &fake.Clock{}
	clock.Set(testsupport.DefaultNow)
	application, err := bootstrap.NewApplication(
		config.Server{Database: config.Database{URL: databaseURL}, PublicURL: baseURL, SessionSecret: apitest.SessionSecret, MediaDir: mediaDirectory},
		bootstrap.Adapters{
			DB: db, Clock: clock, Logger: slog.New(slog.DiscardHandler),
			PushSenders: map[string]push.Sender{model.PlatformIOS: hangingPushSender{}},
		})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		cancel()
	}()
	fmt.Println(baseURL)
	return application.Serve(ctx, listener)
}

// process is an instance in an operating system process of its own. Its push service hangs.
type process struct {
	url string
	// kill sends SIGKILL and waits for the process to end.
	kill func()
}

func (f *fixture) startProcess() process {
	executablePath, err := os.Executable()
	require.NoError(f.T, err)
	command := exec.Command(executablePath)
	command.Env = append(os.Environ(), databaseURLVariable+"="+f.DatabaseURL, mediaDirectoryVariable+"="+f.MediaDir)
	command.Stderr = os.Stderr
	_, err = command.StdinPipe()
	require.NoError(f.T, err)
	output, err := command.StdoutPipe()
	require.NoError(f.T, err)
	require.NoError(f.T, command.Start())
	kill := sync.OnceFunc(func() {
		require.NoError(f.T, command.Process.Kill())
		require.Error(f.T, command.Wait())
	})
	f.T.Cleanup(kill)

	line, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(f.T, err)
	started := process{url: strings.TrimSpace(line), kill: kill}
	require.True(f.T, request{method: http.MethodGet, path: "/healthz"}.send(f.T, started.url).isAcknowledged())
	return started
}
