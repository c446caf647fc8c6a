package uploads_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/uploads"
)

func TestDeleteOlderRemovesOnlyOldUploads(t *testing.T) {
	directory := t.TempDir()
	oldID, newID := uuid.New(), uuid.New()
	require.NoError(t, uploads.Save(directory, oldID, []byte("old")))
	require.NoError(t, uploads.Save(directory, newID, []byte("new")))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "notes.upload"), nil, 0o600))
	for _, name := range []string{oldID.String() + ".upload", "notes.upload"} {
		require.NoError(t, os.Chtimes(filepath.Join(directory, name), time.Time{}, time.Now().Add(-2*time.Hour)))
	}

	require.NoError(t, uploads.DeleteOlder(directory, time.Now().Add(-time.Hour)))

	assert.NoFileExists(t, filepath.Join(directory, oldID.String()+".upload"))
	assert.FileExists(t, filepath.Join(directory, newID.String()+".upload"))
	assert.FileExists(t, filepath.Join(directory, "notes.upload"))
}
