//go:build unix

package receipt

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	printTotal   = `printf '5\t\t\t\t\t\t\t\t\t\t96\t%s\n' TOTAL 82.40`
	printDate    = `printf '4\t\t\t\t\t\t\t\t\t\t-1\t\n5\t\t\t\t\t\t\t\t\t\t96\t03/11/2026\n'`
	stallForever = `echo $$ > pid.tmp && mv pid.tmp pid; exec sleep 600`
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// createFakeTesseract returns a reader whose program is a shell script, and the script's working directory.
func createFakeTesseract(t *testing.T, coreCount int, script string) (reader *TesseractReader, directory string) {
	t.Helper()
	directory = t.TempDir()
	path := filepath.Join(directory, "tesseract")
	content := fmt.Sprintf("#!/bin/sh\ncd %q\n%s\n", directory, script)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o700))
	return newTesseractReader(path, coreCount), directory
}

func readWords(directory, fileName string) []string {
	content, _ := os.ReadFile(filepath.Join(directory, fileName))
	return strings.Fields(string(content))
}

// readUntilStalled ends the context of Read once the script has reached stallForever.
func readUntilStalled(t *testing.T, reader *TesseractReader, directory string) (Result, error) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		defer cancel()
		assert.Eventually(t, func() bool { return len(readWords(directory, "pid")) > 0 }, waitTimeout, pollInterval)
	}()
	return reader.Read(ctx, loadFuelReceipt(t))
}

func TestReadKillsTesseractWhenTheContextEnds(t *testing.T) {
	reader, directory := createFakeTesseract(t, 1, stallForever)

	_, err := readUntilStalled(t, reader, directory)

	require.ErrorIs(t, err, context.Canceled)
	pid, err := strconv.Atoi(readWords(directory, "pid")[0])
	require.NoError(t, err)
	assert.ErrorIs(t, syscall.Kill(pid, 0), syscall.ESRCH)
}

func TestReadReturnsTheBestResultSoFarWhenTheContextEnds(t *testing.T) {
	reader, directory := createFakeTesseract(t, 1, "if mkdir first_pass; then "+printTotal+"; else "+stallForever+"; fi")

	result, err := readUntilStalled(t, reader, directory)

	require.NoError(t, err)
	assert.Equal(t, "82.40", formatResult(result).amount)
}

func TestReadStopsWaitingForACoreAtTheDeadline(t *testing.T) {
	reader, _ := createFakeTesseract(t, 1, printTotal)
	require.True(t, reader.coreSlots.TryAcquire(1))
	ctx, cancel := context.WithTimeout(t.Context(), pollInterval)
	defer cancel()

	_, err := reader.Read(ctx, loadFuelReceipt(t))

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestReadReportsAFailedTesseract(t *testing.T) {
	reader, _ := createFakeTesseract(t, 1, "echo out of memory >&2; exit 1")

	_, err := reader.Read(t.Context(), loadFuelReceipt(t))

	assert.ErrorContains(t, err, "out of memory")
}

func TestReadStopsOnceTwoPassesAgree(t *testing.T) {
	reader, directory := createFakeTesseract(t, 1, "echo pass >> log; "+printTotal+"; "+printDate)

	_, err := reader.Read(t.Context(), loadFuelReceipt(t))

	require.NoError(t, err)
	assert.Len(t, readWords(directory, "log"), 2)
}

func TestReadTriesEveryVariantWhileAFieldIsMissing(t *testing.T) {
	reader, directory := createFakeTesseract(t, 2, "echo pass >> log; "+printTotal)

	_, err := reader.Read(t.Context(), loadFuelReceipt(t))

	require.NoError(t, err)
	assert.Len(t, readWords(directory, "log"), 4)
}

func TestConcurrentReadsRunAtMostOneProcessPerCore(t *testing.T) {
	const coreCount, readCount = 2, 6
	reader, directory := createFakeTesseract(t, coreCount, "echo start >> log; sleep 0.2; echo end >> log; "+printTotal+"; "+printDate)
	photo := loadFuelReceipt(t)

	var reads sync.WaitGroup
	for range readCount {
		reads.Go(func() {
			_, err := reader.Read(t.Context(), photo)
			assert.NoError(t, err)
		})
	}
	reads.Wait()

	events := readWords(directory, "log")
	require.NotEmpty(t, events)
	runningCount := 0
	for _, event := range events {
		runningCount += map[string]int{"start": 1, "end": -1}[event]
		require.LessOrEqual(t, runningCount, coreCount)
	}
}
