package httpapi_test

import (
	"net/http"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
)

// reportFixture is a show with lineupCSV imported. Its commands count from two hours ago.
type reportFixture struct {
	importFixture
	actor     postgres.Actor
	snapshot  api.Snapshot
	startTime time.Time
}

func createReportFixture(t *testing.T) reportFixture {
	fixture := createImportFixture(t)
	actor := postgres.Actor{OrganizationID: fixture.member.OrganizationID, ID: fixture.member.ID}
	return reportFixture{fixture, actor, fixture.importFile(t, lineupCSV), time.Now().Add(-2 * time.Hour)}
}

// sendCommand applies command to a set of the first stage, at its current version.
func (f reportFixture) sendCommand(t *testing.T, elapsedMinutes, setIndex int, command api.SetCommand) error {
	snapshot, err := f.server.Store.GetSnapshot(t.Context(), f.actor.OrganizationID, f.snapshot.Show.ID)
	require.NoError(t, err)
	set := snapshot.Stages[0].Sets[setIndex]
	command.ActionID, command.StageID, command.SetID, command.Version = uuid.New(), set.StageID, set.ID, &set.Version
	command.IssuedAt = instant.New(f.startTime.Add(time.Duration(elapsedMinutes) * time.Minute))
	_, err = f.server.Store.ApplySetCommand(t.Context(), f.actor, command)
	return err
}

func (f reportFixture) getReportSets(t *testing.T) []api.ReportSet {
	return servertest.Decode[api.ShowReport](t, f.member.Send(t, "GET", f.showPath+"/report", nil), http.StatusOK).Stages[0].Sets
}

func (f reportFixture) getActivity(t *testing.T, query string) api.ListActivity200JSONResponse {
	return servertest.Decode[api.ListActivity200JSONResponse](t, f.member.Send(t, "GET", f.showPath+"/activity"+query, nil), http.StatusOK)
}

func TestTheReportUsesThePlanAsItStoodAtStart(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "edit", DurationSeconds: new(40 * 60)}))
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 5, 0, api.SetCommand{Command: "edit", DurationSeconds: new(60 * 60)}))
	require.NoError(t, fixture.sendCommand(t, 47, 0, api.SetCommand{Command: "changeover", NextSetID: &fixture.snapshot.Stages[0].Sets[1].ID}))
	require.NoError(t, fixture.sendCommand(t, 50, 1, api.SetCommand{Command: "edit", DurationSeconds: new(10 * 60)}))

	sets := fixture.getReportSets(t)

	assert.Equal(t, 40*60, sets[0].PlannedDurationSeconds)
	assert.Equal(t, 45*60, sets[1].PlannedDurationSeconds)
}

func TestOverrunCountsExtensionsAndNotPauses(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 10, 0, api.SetCommand{Command: "pause"}))
	require.NoError(t, fixture.sendCommand(t, 20, 0, api.SetCommand{Command: "resume"}))
	require.NoError(t, fixture.sendCommand(t, 30, 0, api.SetCommand{Command: "extend", Seconds: new(300)}))
	require.NoError(t, fixture.sendCommand(t, 62, 0, api.SetCommand{Command: "end"}))

	assert.Equal(t, new(7*60), fixture.getReportSets(t)[0].OverrunSeconds)
}

func TestAResetSetReportsItsCurrentPlan(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 1, 0, api.SetCommand{Command: "reset"}))
	require.NoError(t, fixture.sendCommand(t, 2, 0, api.SetCommand{Command: "edit", DurationSeconds: new(600)}))

	assert.Equal(t, 600, fixture.getReportSets(t)[0].PlannedDurationSeconds)
}

func TestAnUndoneChangeoverLeavesNoTraceInTheReport(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 5, 0, api.SetCommand{Command: "edit", DurationSeconds: new(600)}))
	expectedSets := fixture.getReportSets(t)

	require.NoError(t, fixture.sendCommand(t, 9, 0, api.SetCommand{Command: "changeover", NextSetID: &fixture.snapshot.Stages[0].Sets[1].ID}))
	require.NoError(t, fixture.sendCommand(t, 10, 1, api.SetCommand{Command: "undo"}))

	assert.Equal(t, expectedSets, fixture.getReportSets(t))
}

func TestARestartedSetReportsThePlanOfItsLatestStart(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 1, 0, api.SetCommand{Command: "reset"}))
	require.NoError(t, fixture.sendCommand(t, 2, 0, api.SetCommand{Command: "edit", DurationSeconds: new(600)}))
	require.NoError(t, fixture.sendCommand(t, 3, 0, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 4, 0, api.SetCommand{Command: "edit", DurationSeconds: new(900)}))

	assert.Equal(t, 600, fixture.getReportSets(t)[0].PlannedDurationSeconds)
}

func TestTheReportExportsAsCSV(t *testing.T) {
	fixture := createReportFixture(t)

	response := fixture.member.Send(t, "GET", fixture.showPath+"/report.csv", nil)

	assert.Contains(t, response.Header.Get("Content-Type"), "text/csv")
	assert.Contains(t, string(response.Body), "Tent,Dune Radio,pending,2030-07-05 23:30:00,60,")
}

func TestAnImportShowsInTheActivity(t *testing.T) {
	entry := createReportFixture(t).getActivity(t, "").Entries[0]

	assert.Equal(t, []any{"Ana", "import.apply", 3, new("final lineup.csv")}, []any{entry.ActorName, entry.Kind, entry.SetCount, entry.Text})
}

func TestAChangeoverNamesTheEndedSetFirst(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 1, api.SetCommand{Command: "start"}))
	require.NoError(t, fixture.sendCommand(t, 9, 1, api.SetCommand{Command: "changeover", NextSetID: &fixture.snapshot.Stages[0].Sets[0].ID}))

	entry := fixture.getActivity(t, "").Entries[1]

	assert.Equal(t, "set.command:changeover", entry.Kind)
	assert.Equal(t, []string{"Saint Cassette", "Velvet Arcade"}, entry.Artists)
}

func TestADeletedSetKeepsItsArtistInTheActivity(t *testing.T) {
	fixture := createReportFixture(t)
	require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "delete"}))

	assert.Equal(t, []string{"Velvet Arcade"}, fixture.getActivity(t, "").Entries[1].Artists)
}

func TestAClearedEmergencyShowsItsTextAndStage(t *testing.T) {
	fixture := createReportFixture(t)
	showID, emergencyID := fixture.snapshot.Show.ID, uuid.New()
	_, err := fixture.server.Store.RaiseEmergency(t.Context(), fixture.actor, api.EmergencyRaise{
		ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: showID, EmergencyID: emergencyID, StageID: &fixture.snapshot.Stages[1].ID, Text: "Medic",
	})
	require.NoError(t, err)
	_, err = fixture.server.Store.ClearEmergency(t.Context(), fixture.actor,
		api.EmergencyClear{ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: showID, EmergencyID: emergencyID})
	require.NoError(t, err)

	entry := fixture.getActivity(t, "").Entries[0]

	assert.Equal(t, []any{"emergency.clear", new("Medic"), new("Tent")}, []any{entry.Kind, entry.Text, entry.StageName})
}

func TestARejectedActionIsNotListedOrReported(t *testing.T) {
	fixture := createReportFixture(t)
	require.ErrorIs(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "edit", Artist: new("\x00")}), apierror.InvalidInput)

	assert.Len(t, fixture.getActivity(t, "").Entries, 1)
	assert.Equal(t, "Velvet Arcade", fixture.getReportSets(t)[0].Artist)
}

func TestActivityPagesKeepTheOrderOfSimultaneousActions(t *testing.T) {
	fixture := createReportFixture(t)
	var expectedArtists []string
	for index := range 55 {
		require.NoError(t, fixture.sendCommand(t, 0, 0, api.SetCommand{Command: "edit", Artist: new(strconv.Itoa(index))}))
		expectedArtists = append([]string{strconv.Itoa(index)}, expectedArtists...)
	}

	firstPage := fixture.getActivity(t, "")
	secondPage := fixture.getActivity(t, "?cursor="+url.QueryEscape(*firstPage.NextCursor))

	var artists []string
	for _, entry := range append(firstPage.Entries[1:], secondPage.Entries...) {
		artists = append(artists, entry.Artists...)
	}
	assert.Equal(t, expectedArtists, artists)
	assert.Nil(t, secondPage.NextCursor)
}
