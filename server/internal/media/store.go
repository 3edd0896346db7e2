// Package media stores files in the media directory.
package media

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"time"

	"github.com/google/uuid"
)

const (
	directoryMode          = 0o700
	temporaryDirectoryName = "tmp"
	// maxTemporaryFileAge is longer than any request, so an older temporary file belongs to a process that died.
	maxTemporaryFileAge = 24 * time.Hour
)

// keyPattern matches a UUID and an extension. Its group, the UUID's last two digits, names the file's subdirectory.
var keyPattern = regexp.MustCompile(`^[0-9a-f-]{34}([0-9a-f]{2})\.[a-z]+$`)

// Store is a directory of files under server-made keys. Several instances can share one directory.
type Store struct {
	directory string
}

// File describes a saved file.
type File struct {
	Key       string
	SizeBytes int64
	SHA256    []byte
}

// NewStore returns a store in directory, which it creates if necessary.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save writes content under a new key that ends in extension, such as ".jpg".
// The file appears whole or not at all, and it is on disk when Save returns.
func (s *Store) Save(extension string, content io.Reader) (File, error) {
	key := uuid.NewString() + extension
	path, err := s.getPath(key)
	if err != nil {
		return File{}, err
	}
	temporaryPath := filepath.Join(s.directory, temporaryDirectoryName, key)
	hash := sha256.New()
	sizeBytes, err := writeFile(temporaryPath, io.TeeReader(content, hash))
	if err == nil {
		err = s.moveFile(temporaryPath, path)
	}
	if err != nil {
		_ = os.Remove(temporaryPath)
		return File{}, fmt.Errorf("save media file %s: %w", key, err)
	}
	return File{Key: key, SizeBytes: sizeBytes, SHA256: hash.Sum(nil)}, nil
}

// Open opens the file under key. The caller closes it.
func (s *Store) Open(key string) (*os.File, error) {
	path, err := s.getPath(key)
	if err != nil {
		return nil, err
	}
	return os.Open(path)
}

// Delete removes the file under key. A missing file is not an error.
func (s *Store) Delete(key string) error {
	path, err := s.getPath(key)
	if err != nil {
		return err
	}
	return ignoreNotExist(os.Remove(path))
}

// DeleteAbandonedFiles removes the temporary files of writes that never finished.
func (s *Store) DeleteAbandonedFiles() error {
	directory := filepath.Join(s.directory, temporaryDirectoryName)
	entries, err := os.ReadDir(directory)
	if err != nil {
		return ignoreNotExist(err)
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && time.Since(info.ModTime()) > maxTemporaryFileAge {
			err = os.Remove(filepath.Join(directory, entry.Name()))
		}
		if ignoreNotExist(err) != nil {
			return err
		}
	}
	return nil
}

func (s *Store) getPath(key string) (string, error) {
	match := keyPattern.FindStringSubmatch(key)
	if match == nil {
		return "", fmt.Errorf("media key %q is not a UUID with an extension", key)
	}
	return filepath.Join(s.directory, match[1], key), nil
}

// moveFile syncs the subdirectory and its parent, since either entry may be new.
func (s *Store) moveFile(sourcePath, targetPath string) error {
	subdirectory := filepath.Dir(targetPath)
	if err := os.MkdirAll(subdirectory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(sourcePath, targetPath); err != nil {
		return err
	}
	return errors.Join(syncDirectory(subdirectory), syncDirectory(s.directory))
}

func writeFile(path string, content io.Reader) (sizeBytes int64, err error) {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return 0, err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, err
	}
	sizeBytes, err = io.Copy(file, content)
	if err == nil {
		err = file.Sync()
	}
	return sizeBytes, errors.Join(err, file.Close())
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
