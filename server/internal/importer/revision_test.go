package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/importer"
)

const (
	revisionHeader = "Act,Stage,Start,Length\n"
	firstRows      = "DJ,Main,18:00,30\nA,Main,19:00,45\nDJ,Main,20:00,30\nB,Tent,19:00,60\n"
)

func createImportedSnapshot(t *testing.T) api.Snapshot {
	return importText(t, createSnapshot("Main"), revisionHeader+firstRows, false)
}

func reviseRows(oldText, newText string) string {
	return revisionHeader + strings.Replace(firstRows, oldText, newText, 1)
}

func TestAnImportCreatesMissingStagesAndOrdersSetsByStart(t *testing.T) {
	snapshot := importText(t, createSnapshot("Main"), revisionHeader+"C,MAIN,00:30,30\nB,Tent,19:00,60\nA,main,19:00,45", false)

	assert.Equal(t, []string{"A, Main, Fri 19:00, 45", "C, Main, Sat 00:30, 30", "B, Tent, Fri 19:00, 60"}, formatSets(snapshot))
}

func TestImportingTheSameFileAgainChangesNothing(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	assert.Equal(t, snapshot, importText(t, snapshot, revisionHeader+strings.ToLower(firstRows), true))
}

func TestARetimedSetKeepsItsIDAndGainsAVersion(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	set := importText(t, snapshot, reviseRows("A,Main,19:00", "A,Main,21:00"), false).Stages[0].Sets[2]

	assert.Equal(t, snapshot.Stages[0].Sets[1].ID, set.ID)
	assert.Equal(t, 2, set.Version)
}

func TestAPreviewShowsTheValuesThatChange(t *testing.T) {
	row := previewText(t, createImportedSnapshot(t), reviseRows("A,Main,19:00,45", "A,Tent,19:00,50")).Rows[1]

	assert.Equal(t, api.ImportChangeUpdate, row.Change)
	assert.Equal(t, new("Main"), row.PreviousStageName)
	assert.Equal(t, new(45*60), row.PreviousDurationSeconds)
	assert.Nil(t, row.PreviousPlannedStart)
}

func TestASetMovedToAnotherStageIsNotDuplicated(t *testing.T) {
	snapshot := importText(t, createImportedSnapshot(t), reviseRows("A,Main,19:00", "A,Tent,21:00"), false)

	assert.Equal(t, []string{
		"DJ, Main, Fri 18:00, 30", "DJ, Main, Fri 20:00, 30", "B, Tent, Fri 19:00, 60", "A, Tent, Fri 21:00, 45",
	}, formatSets(snapshot))
}

func TestARepeatedArtistIsMatchedByOccurrence(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	preview := previewText(t, snapshot, revisionHeader+"DJ,Main,22:00,30\nDJ,Main,20:00,30")

	assert.Equal(t, &snapshot.Stages[0].Sets[2].PlannedStart, preview.Rows[0].PreviousPlannedStart)
	assert.Equal(t, &snapshot.Stages[0].Sets[0].PlannedStart, preview.Rows[1].PreviousPlannedStart)
}

func TestRemovingTheFirstOccurrenceLeavesTheSecondUnchanged(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	preview := previewText(t, snapshot, reviseRows("DJ,Main,18:00,30\n", ""))

	assert.Equal(t, snapshot.Stages[0].Sets[:1], preview.MissingSets)
	assert.NotContains(t, listChanges(preview), api.ImportChangeUpdate)
}

func TestMissingSetsAreDeletedOnlyOnRequest(t *testing.T) {
	revision := reviseRows("A,Main,19:00,45\n", "")

	assert.Len(t, formatSets(importText(t, createImportedSnapshot(t), revision, false)), 4)
	assert.Len(t, formatSets(importText(t, createImportedSnapshot(t), revision, true)), 3)
}

func TestAnInvalidRowKeepsItsSet(t *testing.T) {
	for name, invalidCells := range map[string]string{
		"no start": "A,Main,TBA", "no artist": ",Main,19:00", "no stage": "A,,19:00", "invalid Unicode": "\xc4,Main,19:00",
	} {
		t.Run(name, func(t *testing.T) {
			snapshot := createImportedSnapshot(t)

			assert.Equal(t, snapshot, importText(t, snapshot, reviseRows("A,Main,19:00", invalidCells), true))
		})
	}
}

func TestAnInvalidRowCountsAsAnOccurrence(t *testing.T) {
	for _, invalidRow := range []string{"DJ,Main,TBA,30", "DJ,Main,18:00,TBA"} {
		t.Run(invalidRow, func(t *testing.T) {
			snapshot := importText(t, createImportedSnapshot(t), revisionHeader+invalidRow+"\nDJ,Main,20:15,30", true)

			assert.Equal(t, []string{"DJ, Main, Fri 18:00, 30", "DJ, Main, Fri 20:15, 30"}, formatSets(snapshot))
		})
	}
}

func TestARepeatedRowDoesNotCountAsAnOccurrence(t *testing.T) {
	snapshot := importText(t, createSnapshot("Main"), revisionHeader+"DJ,Main,18:00,30\nDJ,Main,20:00,30\nDJ,Main,22:00,30", false)

	snapshot = importText(t, snapshot, revisionHeader+"DJ,Main,18:00,30\nDJ,Main,18:00,30\nDJ,Main,20:00,30", true)

	assert.Equal(t, []string{"DJ, Main, Fri 18:00, 30", "DJ, Main, Fri 20:00, 30"}, formatSets(snapshot))
}

func TestAFileForAnotherDayDeletesNothing(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	assert.Equal(t, snapshot, importText(t, snapshot, revisionHeader+"X,Main,2027-07-17 19:00,30", true))
}

func TestALiveOrDoneSetIsNeverTouched(t *testing.T) {
	snapshot := createImportedSnapshot(t)
	snapshot.Stages[0].Sets[0].State = api.SetStateDone
	snapshot.Stages[0].Sets[1].State = api.SetStateRunning
	revision := revisionHeader + "A,Main,21:00,10\nC,Main,17:00,30"

	assert.Equal(t, []api.ImportChange{api.ImportChangeLocked, api.ImportChangeCreate}, listChanges(previewText(t, snapshot, revision)))
	assert.Equal(t, snapshot.Stages[0].Sets[:2], importText(t, snapshot, revision, true).Stages[0].Sets[:2])
}

func TestARepeatedRowIsAnError(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), revisionHeader+"A,Main,19:00,45\na,main,19:00,45")

	assert.Equal(t, []string{"A, Main, Fri 19:00, 45", "Line 3: this row repeats line 2."}, formatRows(preview))
}

func TestAPlanIsStaleAfterTheOrderChanges(t *testing.T) {
	for name, editSet := range map[string]func(*api.StageSet){
		"retimed": func(set *api.StageSet) { set.DurationSeconds += 60 },
		"started": func(set *api.StageSet) { set.State = api.SetStateRunning },
	} {
		t.Run(name, func(t *testing.T) {
			snapshot := createImportedSnapshot(t)
			_, plan, err := importer.Preview([]byte(reviseRows("19:00", "19:10")), snapshot, nil)
			require.NoError(t, err)
			editSet(&snapshot.Stages[0].Sets[1])

			_, err = plan.Apply(snapshot, false)

			assert.ErrorIs(t, err, apierror.Stale)
		})
	}
}

func TestAPauseDoesNotMakeAPlanStale(t *testing.T) {
	snapshot := createImportedSnapshot(t)
	snapshot.Stages[0].Sets[0].State = api.SetStateRunning
	_, plan, err := importer.Preview([]byte(reviseRows("19:00", "19:10")), snapshot, nil)
	require.NoError(t, err)
	snapshot.Stages[0].Sets[0].State = api.SetStatePaused
	snapshot.Stages[0].Revision++

	_, err = plan.Apply(snapshot, false)

	assert.NoError(t, err)
}

func TestAFileWithNoStageColumnNeedsAStage(t *testing.T) {
	snapshot := createSnapshot("Main", "Tent")

	preview, plan, err := importer.Preview([]byte("Act,Time\nA,19:00-20:00"), snapshot, nil)
	require.NoError(t, err)
	_, err = plan.Apply(snapshot, false)

	assert.True(t, preview.NeedsStage)
	assert.ErrorIs(t, err, apierror.InvalidState)
}

func TestAFileForOneStageLeavesTheOthersAlone(t *testing.T) {
	snapshot := createImportedSnapshot(t)

	preview, _, err := importer.Preview([]byte("Act,Time\nDJ,21:00-22:00"), snapshot, &snapshot.Stages[1].ID)

	require.NoError(t, err)
	assert.Equal(t, []api.ImportChange{api.ImportChangeCreate}, listChanges(preview))
	assert.Equal(t, snapshot.Stages[1].Sets, preview.MissingSets)
}

func TestAStageOfAnotherShowIsNotFound(t *testing.T) {
	_, _, err := importer.Preview([]byte("Act,Time\nA,19:00-20:00"), createSnapshot("Main"), new(uuid.New()))

	assert.ErrorIs(t, err, apierror.NotFound)
}

func TestARowPastAShowLimitNamesTheLimit(t *testing.T) {
	for expectedMessage, testCase := range map[string]struct {
		rowFormat string
		rowCount  int
	}{
		"limit of 500 sets a stage":  {"Act %d,Main,19:00,30\n", 501},
		"limit of 100 stages a show": {"A,Stage %d,19:00,30\n", 100},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			text := revisionHeader
			for index := range testCase.rowCount {
				text += fmt.Sprintf(testCase.rowFormat, index)
			}

			rows := previewText(t, createSnapshot("Main"), text).Rows

			assert.Empty(t, rows[testCase.rowCount-2].Errors)
			assert.Contains(t, rows[testCase.rowCount-1].Errors[0], expectedMessage)
		})
	}
}
