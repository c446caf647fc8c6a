package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/importer"
	"setcall/server/internal/show"
)

// checkPreview requires a refusal from the catalog, or rows that each have an
// error or can be stored.
func checkPreview(t *testing.T, file []byte) {
	snapshot := createSnapshot("Main")
	preview, plan, err := importer.Preview(file, snapshot, nil)
	if err != nil {
		_, isExpected := apierror.From(err)
		require.True(t, isExpected, "unexpected error: %v", err)
		return
	}
	for _, row := range preview.Rows {
		require.Equal(t, len(row.Errors) > 0, row.Change == api.ImportChangeInvalid)
	}
	changes, err := plan.Apply(snapshot, true)
	require.NoError(t, err)
	for _, set := range changes.SetsAfter {
		_, err := show.NormalizeText("artist", set.Artist, show.MaxShortTextLength)
		require.NoError(t, err)
		require.True(t, set.DurationSeconds >= 60 && set.DurationSeconds <= 36_000)
		require.WithinRange(t, set.PlannedStart.Time, snapshot.Show.Date.Time, snapshot.Show.Date.AddDate(0, 0, 2))
	}
}

func FuzzFile(f *testing.F) {
	for _, file := range listFileVariants(f) {
		f.Add([]byte(file))
	}
	f.Fuzz(checkPreview)
}

func FuzzCells(f *testing.F) {
	for text := range expectedStarts {
		f.Add(text, text, "", "")
	}
	for text := range expectedRanges {
		f.Add(text, "", "", "Fri 16th July 2027")
	}
	for text := range expectedMinutes {
		f.Add("19:00", "", text, "16/07/27")
	}
	f.Fuzz(func(t *testing.T, start, end, duration, day string) {
		checkPreview(t, []byte("Act\tStart\tEnd\tLength\tDay\n"+strings.Join([]string{"A", start, end, duration, day}, "\t")))
	})
}
