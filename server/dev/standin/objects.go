package standin

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"halbahi/server/internal/photo"
)

// DirectoryStore implements photo.ObjectStore with one file per object under Directory.
type DirectoryStore struct {
	Directory string
}

// PutObject implements photo.ObjectStore.
func (s DirectoryStore) PutObject(_ context.Context, key string, content []byte) error {
	path := filepath.Join(s.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// GetObject implements photo.ObjectStore.
func (s DirectoryStore) GetObject(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(filepath.Join(s.Directory, key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, photo.ErrObjectNotFound
	}
	return content, err
}

// DeleteObjects implements photo.ObjectStore.
func (s DirectoryStore) DeleteObjects(_ context.Context, prefix string) error {
	return os.RemoveAll(filepath.Join(s.Directory, prefix))
}
