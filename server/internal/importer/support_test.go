package importer_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"setcall/server/internal/api"
	"setcall/server/internal/importer"
)

// createSnapshot returns an empty show on Friday 16 July 2027 in London.
func createSnapshot(stageNames ...string) api.Snapshot {
	return createSnapshotOn("2027-07-16", stageNames...)
}

func createSnapshotOn(date string, stageNames ...string) api.Snapshot {
	snapshot := api.Snapshot{Show: api.Show{TimeZone: "Europe/London"}}
	if err := snapshot.Show.Date.UnmarshalText([]byte(date)); err != nil {
		panic(err)
	}
	for index, name := range stageNames {
		snapshot.Stages = append(snapshot.Stages, api.Stage{ID: uuid.New(), Name: name, Position: index})
	}
	return snapshot
}

func previewText(t testing.TB, snapshot api.Snapshot, text string) api.ImportPreview {
	t.Helper()
	preview, _, err := importer.Preview([]byte(text), snapshot, nil)
	require.NoError(t, err)
	return preview
}

// importText returns snapshot after previewing and applying text.
func importText(t testing.TB, snapshot api.Snapshot, text string, deleteMissingSets bool) api.Snapshot {
	t.Helper()
	_, plan, err := importer.Preview([]byte(text), snapshot, nil)
	require.NoError(t, err)
	changes, err := plan.Apply(snapshot, deleteMissingSets)
	require.NoError(t, err)

	snapshot.Stages = append(append([]api.Stage{}, snapshot.Stages...), changes.NewStages...)
	for index := range snapshot.Stages {
		stage := &snapshot.Stages[index]
		for _, touchedID := range changes.TouchedStageIDs {
			if touchedID == stage.ID {
				stage.Sets = nil
			}
		}
		for _, set := range changes.SetsAfter {
			if set.StageID == stage.ID {
				stage.Sets = append(stage.Sets, set)
			}
		}
	}
	return snapshot
}

var london, _ = time.LoadLocation("Europe/London")

func formatSlot(artist, stageName string, start time.Time, durationSeconds int) string {
	return fmt.Sprintf("%s, %s, %s, %g", artist, stageName, start.In(london).Format("Mon 15:04"), float64(durationSeconds)/60)
}

// formatRows writes "artist, stage, Fri 19:00, minutes", or a row's errors.
func formatRows(preview api.ImportPreview) []string {
	var lines []string
	for _, row := range preview.Rows {
		if len(row.Errors) > 0 {
			lines = append(lines, strings.Join(row.Errors, " "))
		} else {
			lines = append(lines, formatSlot(row.Artist, row.StageName, row.PlannedStart.Time, *row.DurationSeconds))
		}
	}
	return lines
}

func formatSets(snapshot api.Snapshot) []string {
	var lines []string
	for _, stage := range snapshot.Stages {
		for _, set := range stage.Sets {
			lines = append(lines, formatSlot(set.Artist, stage.Name, set.PlannedStart.Time, set.DurationSeconds))
		}
	}
	return lines
}

func listChanges(preview api.ImportPreview) []api.ImportChange {
	var changes []api.ImportChange
	for _, row := range preview.Rows {
		changes = append(changes, row.Change)
	}
	return changes
}

// formattedCell is a workbook number with a number format.
type formattedCell struct {
	value  float64
	format string
}

type sheet struct {
	name string
	rows [][]any
}

func buildWorkbook(t testing.TB, sheets ...sheet) string {
	t.Helper()
	file := excelize.NewFile()
	for _, sheet := range sheets {
		_, err := file.NewSheet(sheet.name)
		require.NoError(t, err)
		writer, err := file.NewStreamWriter(sheet.name)
		require.NoError(t, err)
		for rowIndex, cells := range sheet.rows {
			if cells == nil {
				continue // Excel writes no element for an empty row.
			}
			for index, cell := range cells {
				if formatted, isFormatted := cell.(formattedCell); isFormatted {
					styleID, err := file.NewStyle(&excelize.Style{CustomNumFmt: &formatted.format})
					require.NoError(t, err)
					cells[index] = excelize.Cell{StyleID: styleID, Value: formatted.value}
				}
			}
			require.NoError(t, writer.SetRow(fmt.Sprintf("A%d", rowIndex+1), cells))
		}
		require.NoError(t, writer.Flush())
	}
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

// buildLargeCSV spreads rowCount five-minute sets over stages of 100 sets.
func buildLargeCSV(rowCount int) string {
	var text strings.Builder
	text.WriteString("Artist,Stage,Start,End\n")
	for index := range rowCount {
		start := time.Date(0, 1, 1, 18, index%100*5, 0, 0, time.UTC)
		fmt.Fprintf(&text, "Act %d,Stage %d,%s,%s\n", index, index/100, start.Format("15:04"), start.Add(5*time.Minute).Format("15:04"))
	}
	return text.String()
}

// buildLargeWorkbook repeats no number, which is the slowest case for the reader.
func buildLargeWorkbook(t testing.TB, rowCount int) string {
	t.Helper()
	rows := [][]any{{"Artist", "Stage", "Start", "End", "Fee"}}
	for index := range rowCount {
		start := 46584.5 + float64(index*5)/(24*3600)
		rows = append(rows, []any{
			fmt.Sprint("Act ", index), fmt.Sprint("Stage ", index/100),
			formattedCell{start, "d/m/yy hh:mm"}, formattedCell{start + 5.0/(24*60), "hh:mm"}, index,
		})
	}
	return buildWorkbook(t, sheet{"Lineup", rows})
}
