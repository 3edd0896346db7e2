package media

import (
	"encoding/hex"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/require"
)

func newTestStore(t *testing.T) *Store {
	store, err := NewStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func listFiles(t *testing.T, store *Store) []string {
	paths, err := filepath.Glob(filepath.Join(store.directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestSavedFileOpensWithItsContent(t *testing.T) {
	store := newTestStore(t)
	saved, err := store.Save(".csv", strings.NewReader("abc"))
	require.NoError(t, err)

	file, err := store.Open(saved.Key)
	require.NoError(t, err)
	defer file.Close()

	require.NoError(t, iotest.TestReader(file, []byte("abc")))
}

func TestSaveReportsSizeAndHash(t *testing.T) {
	saved, err := newTestStore(t).Save(".csv", strings.NewReader("abc"))

	require.NoError(t, err)
	require.EqualValues(t, 3, saved.SizeBytes)
	require.Equal(t, "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", hex.EncodeToString(saved.SHA256))
}

func TestInterruptedSaveLeavesNoFile(t *testing.T) {
	store := newTestStore(t)

	_, err := store.Save(".pdf", io.MultiReader(strings.NewReader("partial"), iotest.ErrReader(io.ErrUnexpectedEOF)))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	require.Empty(t, listFiles(t, store))
}

func TestDeleteRemovesFileAndIsRepeatable(t *testing.T) {
	store := newTestStore(t)
	saved, err := store.Save(".jpg", strings.NewReader("abc"))
	require.NoError(t, err)

	require.NoError(t, store.Delete(saved.Key))
	require.NoError(t, store.Delete(saved.Key))

	_, err = store.Open(saved.Key)
	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestOpenRefusesKeysThatStoreDidNotMake(t *testing.T) {
	store := newTestStore(t)

	for _, key := range []string{"", "tmp", "receipt.jpg", "../0198c0de-0000-7000-8000-000000000000.jpg"} {
		_, err := store.Open(key)
		require.ErrorContains(t, err, "is not a UUID with an extension", key)
	}
}

func TestDeleteAbandonedFilesKeepsWritesInProgress(t *testing.T) {
	store := newTestStore(t)
	abandonedPath := filepath.Join(store.directory, temporaryDirectoryName, "abandoned.jpg")
	inProgressPath := filepath.Join(store.directory, temporaryDirectoryName, "in-progress.jpg")
	for _, path := range []string{abandonedPath, inProgressPath} {
		_, err := writeFile(path, strings.NewReader("partial"))
		require.NoError(t, err)
	}
	require.NoError(t, os.Chtimes(abandonedPath, time.Time{}, time.Now().Add(-25*time.Hour)))

	require.NoError(t, store.DeleteAbandonedFiles())

	require.Equal(t, []string{inProgressPath}, listFiles(t, store))
}
