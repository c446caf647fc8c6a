package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func TestTheSheetNamedForTheShowDayIsRead(t *testing.T) {
	workbook := buildWorkbook(t,
		sheet{"Notes", [][]any{{"Bring cables"}}},
		sheet{"Thursday", [][]any{{"Artist", "Time"}, {"A", "19:00-20:00"}}},
		sheet{"Friday", [][]any{{"Artist", "Time"}, {"B", "19:00-20:00"}}})

	preview := previewText(t, createSnapshot("Main"), workbook)

	assert.Equal(t, []string{"B, Main, Fri 19:00, 60"}, formatRows(preview))
	assert.Contains(t, preview.Notices[0], `Only the sheet "Friday" was read, out of "Thursday", "Friday".`)
}

func TestWorkbookRowsStayAlignedAfterRepeatedTimesAndGaps(t *testing.T) {
	buildRow := func(artist string, start float64) []any {
		return []any{artist, formattedCell{start, "hh:mm"}, 30}
	}
	workbook := buildWorkbook(t, sheet{"Lineup", [][]any{
		{"Artist", "Start", "Length"}, buildRow("A", 0.75), buildRow("B", 0.75), nil, nil,
		{"C", formattedCell{21.3, "0.00"}, 45}, buildRow("D", 0.75), buildRow("E", 0.5),
	}})

	assert.Equal(t, []string{
		"A, Main, Fri 18:00, 30", "B, Main, Fri 18:00, 30", "C, Main, Fri 21:30, 45", "D, Main, Fri 18:00, 30", "E, Main, Fri 12:00, 30",
	}, formatRows(previewText(t, createSnapshot("Main"), workbook)))
}

func TestADateCellStartsADaySection(t *testing.T) {
	workbook := buildWorkbook(t, sheet{"Lineup", [][]any{
		{"No.", "Artist", "Time"},
		{formattedCell{46583, "dddd"}}, {1, "X", "19:00-20:00"},
		{formattedCell{46584, "dddd"}}, {2, "A", "19:00-20:00"},
	}})

	assert.Equal(t, []string{"A, Main, Fri 19:00, 60"}, formatRows(previewText(t, createSnapshot("Main"), workbook)))
}

func TestAHiddenRowIsMarked(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetSheetCol("Sheet1", "A1", &[]string{"Artist", "A", "B"}))
	require.NoError(t, file.SetSheetCol("Sheet1", "B1", &[]string{"Time", "19:00-20:00", "20:00-21:00"}))
	require.NoError(t, file.SetRowVisible("Sheet1", 2, false))
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)

	rows := previewText(t, createSnapshot("Main"), buffer.String()).Rows

	assert.Equal(t, []string{"This row is hidden in the workbook. Check that the set is still on."}, rows[0].Warnings)
	assert.Empty(t, rows[1].Warnings)
}
