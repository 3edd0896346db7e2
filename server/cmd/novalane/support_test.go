package main

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/smtptest"
)

const (
	sessionSecret  = "a-session-secret-for-tests-with-32-bytes"
	processTimeout = 2 * time.Minute
)

// inheritedVariablePattern matches the variables that locate Tesseract and PostgreSQL.
var inheritedVariablePattern = regexp.MustCompile(`^(PATH|HOME|USER|TESSDATA_PREFIX|PG\w+)=`)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "novalane-binary-")
	if err != nil {
		panic(err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "novalane")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build the binary: %v\n%s", err, output))
	}
	m.Run()
}

// installation runs the built binary in an empty directory, on a database of its own.
type installation struct {
	t           *testing.T
	databaseURL string
	environment []string
	mailServer  smtptest.Server
}

// newInstallation sets DATABASE_URL to an empty database.
func newInstallation(t *testing.T) *installation {
	installed := &installation{t: t, databaseURL: testsupport.CreateEmptyDatabase(t)}
	for _, variable := range os.Environ() {
		if inheritedVariablePattern.MatchString(variable) {
			installed.environment = append(installed.environment, variable)
		}
	}
	installed.environment = append(installed.environment, "DATABASE_URL="+installed.databaseURL, "DATABASE_POOL_SIZE=4")
	return installed
}

func newMigratedInstallation(t *testing.T) *installation {
	installed := newInstallation(t)
	installed.runCommand("migrate")
	return installed
}

// configureServer sets the variables that serve requires, and then overrides.
func (i *installation) configureServer(overrides ...string) {
	i.mailServer = smtptest.Start(i.t, smtptest.Options{})
	i.environment = slices.Concat(i.environment, []string{
		"HTTP_ADDR=127.0.0.1:0", "PUBLIC_URL=https://lease.example.com", "SESSION_SECRET=" + sessionSecret, "MEDIA_DIR=" + i.t.TempDir(),
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", i.mailServer.Port), "SMTP_FROM=no-reply@example.com",
	}, overrides)
}

func (i *installation) buildCommand(arguments ...string) *exec.Cmd {
	ctx, cancel := context.WithTimeout(i.t.Context(), processTimeout)
	i.t.Cleanup(cancel)
	command := exec.CommandContext(ctx, binaryPath, arguments...)
	command.Dir, command.Env = i.t.TempDir(), i.environment
	return command
}

// runCommand returns the standard output of a command that must succeed.
func (i *installation) runCommand(arguments ...string) []byte {
	i.t.Helper()
	var log bytes.Buffer
	command := i.buildCommand(arguments...)
	command.Stderr = &log
	output, err := command.Output()
	require.NoError(i.t, err, "log: %s", &log)
	return output
}

func (i *installation) requireFailure(expectedText string, arguments ...string) {
	i.t.Helper()
	output, err := i.buildCommand(arguments...).CombinedOutput()
	require.EqualError(i.t, err, "exit status 1")
	require.Contains(i.t, string(output), expectedText)
}

// startServer starts the server. stop sends SIGTERM, requires a clean exit and JSON in every line of the log, and returns the log.
func (i *installation) startServer() (baseURL string, stop func() string) {
	command := i.buildCommand("serve")
	stderr, err := command.StderrPipe()
	require.NoError(i.t, err)
	require.NoError(i.t, command.Start())
	var log strings.Builder
	var entry struct{ Address string }
	lines := bufio.NewScanner(stderr)
	readEntry := func() {
		require.NoError(i.t, json.Unmarshal(lines.Bytes(), &entry), "line: %s", lines.Text())
		log.WriteString(lines.Text() + "\n")
	}
	for entry.Address == "" {
		require.True(i.t, lines.Scan(), "log: %s", &log)
		readEntry()
	}
	return "http://" + entry.Address, func() string {
		require.NoError(i.t, command.Process.Signal(syscall.SIGTERM))
		for lines.Scan() {
			readEntry()
		}
		require.NoError(i.t, command.Wait(), "log: %s", &log)
		return log.String()
	}
}
