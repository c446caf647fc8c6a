package importer_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"setcall/server/internal/api"
	"setcall/server/internal/importer"
	"setcall/server/internal/instant"
)

func TestAnExportedOrderKeepsFormulasAsText(t *testing.T) {
	snapshot := importText(t, createSnapshot("@Main"), "Act,Time\n=1+1,23:30-00:15", false)

	content, err := importer.ExportOrder(snapshot)

	require.NoError(t, err)
	assert.Equal(t, "\ufeffStage,Artist,Start,End,Duration\r\n'@Main,'=1+1,2027-07-16 23:30,2027-07-17 00:15,45\r\n", string(content))
}

func TestAnExportedOrderRecreatesItsSetsInAnEmptyShow(t *testing.T) {
	snapshot := importText(t, createSnapshot("Main"), cleanFile+"\"-, \"\"Minus\"\"\",Tent,01:00,02:00\n''=Quoted,Tent,03:00,04:00", false)
	content, err := importer.ExportOrder(snapshot)
	require.NoError(t, err)

	assert.Equal(t, formatSets(snapshot), formatSets(importText(t, createSnapshot("Main"), string(content), false)))
}

func TestAnyExportedOrderImportsBackUnchanged(t *testing.T) {
	rapid.Check(t, func(check *rapid.T) {
		snapshot := createSnapshotOn("2027-10-30", "// Main", "=Tent") // The clocks go back that night.
		for index := range snapshot.Stages {
			stage := &snapshot.Stages[index]
			for position := range rapid.IntRange(1, 8).Draw(check, "setCount") {
				startOffset := time.Duration(rapid.IntRange(0, 48*60).Draw(check, "startMinutes"))*time.Minute +
					rapid.SampledFrom([]time.Duration{0, 1500 * time.Millisecond}).Draw(check, "startRemainder")
				stage.Sets = append(stage.Sets, api.StageSet{
					ID: uuid.New(), StageID: stage.ID, Position: position, State: api.SetStatePending,
					Artist:          rapid.StringMatching(`[a=+'",;]([a \t\n",;|]{0,3}[aé"])?`).Draw(check, "artist"),
					PlannedStart:    instant.New(snapshot.Show.Date.Add(startOffset)),
					DurationSeconds: rapid.IntRange(60, 36_000).Draw(check, "durationSeconds"),
				})
			}
		}
		content, err := importer.ExportOrder(snapshot)
		require.NoError(check, err)

		_, plan, err := importer.Preview(content, snapshot, nil)
		require.NoError(check, err)
		changes, err := plan.Apply(snapshot, true)

		require.NoError(check, err)
		assert.Zero(check, changes)
	})
}

func TestAnExportedReportHasLocalTimesAndMinutes(t *testing.T) {
	start := instant.New(time.Date(2027, time.July, 16, 18, 0, 0, 0, time.UTC))
	report := api.ShowReport{Show: createSnapshot().Show, Stages: []api.ReportStage{{Name: "Main", Sets: []api.ReportSet{
		{
			Artist: "+Plus", State: api.SetStateDone, PlannedStart: start, PlannedDurationSeconds: 2700, OverrunSeconds: new(-90),
			StartedAt: new(instant.New(start.Add(2 * time.Minute))), EndedAt: new(instant.New(start.Add(2730 * time.Second))),
		},
		{Artist: "B", State: api.SetStateDone, PlannedStart: start, PlannedDurationSeconds: 600},
	}}}}

	content, err := importer.ExportReport(report)

	require.NoError(t, err)
	assert.Contains(t, string(content), "\r\nMain,'+Plus,done,2027-07-16 19:00:00,45,2027-07-16 19:02:00,2027-07-16 19:45:30,2,0,0,-1.5\r\n"+
		"Main,B,skipped,2027-07-16 19:00:00,10,,,,0,0,\r\n")
}
