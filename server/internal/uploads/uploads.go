// Package uploads keeps uploaded files in a local directory.
package uploads

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
)

const fileSuffix = ".upload"

// Save names the file after id, never after anything that the client sent.
func Save(directory string, id uuid.UUID, content []byte) error {
	return os.WriteFile(filepath.Join(directory, id.String()+fileSuffix), content, 0o600)
}

// DeleteOlder deletes the files that Save wrote before cutoff, and no others.
func DeleteOlder(directory string, cutoff time.Time) error {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return err
	}
	var failures []error
	for _, entry := range entries {
		id, hasSuffix := strings.CutSuffix(entry.Name(), fileSuffix)
		if !hasSuffix || uuid.Validate(id) != nil {
			continue
		}
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(filepath.Join(directory, entry.Name()))
		}
		// Another process that shares the directory may have deleted the file first.
		if !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}
