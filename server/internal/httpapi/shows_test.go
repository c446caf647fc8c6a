package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
)

// showClient is a member with a show that has the stages "Main" and "Tent".
type showClient struct {
	servertest.Member
	server   *servertest.Server
	actor    postgres.Actor
	created  api.Snapshot
	showPath string
}

func createShowClient(t *testing.T) showClient {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	created := member.CreateShow(t, "Main", "Tent")
	actor := postgres.Actor{OrganizationID: member.OrganizationID, ID: member.ID}
	return showClient{Member: member, server: server, actor: actor, created: created, showPath: "/shows/" + created.Show.ID.String()}
}

// startSet runs a new set on "Main" that is planned for 20:00 in London.
func (c showClient) startSet(t *testing.T) {
	command := api.SetCommand{
		IssuedAt: instant.Now(), StageID: c.created.Stages[0].ID, SetID: uuid.New(), Version: new(1),
		Artist: new("Mara"), DurationSeconds: new(1800), PlannedStart: &instant.Instant{},
	}
	require.NoError(t, command.PlannedStart.UnmarshalJSON([]byte(`"2030-07-05T20:00:00+01:00"`)))
	for _, name := range []api.SetCommandName{api.SetCommandNameCreate, api.SetCommandNameStart} {
		command.ActionID, command.Command = uuid.New(), name
		_, err := c.server.Store.ApplySetCommand(t.Context(), c.actor, command)
		require.NoError(t, err)
	}
}

func (c showClient) getSnapshot(t *testing.T) api.Snapshot {
	return servertest.Decode[api.Snapshot](t, c.Send(t, "GET", c.showPath+"/snapshot", nil), http.StatusOK)
}

func (c showClient) listShows(t *testing.T) []api.ShowSummary {
	return servertest.Decode[api.ListShows200JSONResponse](t, c.Send(t, "GET", "/shows", nil), http.StatusOK).Shows
}

// newUpdate returns a request that changes nothing.
func (c showClient) newUpdate() api.UpdateShowRequest {
	show := c.created.Show
	update := api.UpdateShowRequest{Version: show.Version, Name: show.Name, Date: show.Date, TimeZone: show.TimeZone}
	for _, stage := range c.created.Stages {
		update.Stages = append(update.Stages, api.StageInput{ID: &stage.ID, Name: stage.Name, MinimumChangeoverSeconds: stage.MinimumChangeoverSeconds})
	}
	return update
}

func (c showClient) updateShow(t *testing.T, update api.UpdateShowRequest) api.Snapshot {
	return servertest.Decode[api.Snapshot](t, c.Send(t, "PUT", c.showPath, update), http.StatusOK)
}

func (c showClient) duplicateShow(t *testing.T, date string, includeSets bool) api.Snapshot {
	body := servertest.JSON{"name": "Copy", "date": date, "includeSets": includeSets}
	return servertest.Decode[api.Snapshot](t, c.Send(t, "POST", c.showPath+"/duplicates", body), http.StatusCreated)
}

func TestNewShowHasEmptyStagesWithDefaults(t *testing.T) {
	c := createShowClient(t)

	assert.Equal(t, api.Stage{
		ID: c.created.Stages[1].ID, Name: "Tent", Position: 1, MinimumChangeoverSeconds: 900,
		Sets: []api.StageSet{}, ScreenCues: []api.Cue{},
	}, c.getSnapshot(t).Stages[1])
}

func TestCreateShowAccepts100Stages(t *testing.T) {
	c := createShowClient(t)

	assert.Len(t, c.CreateShow(t, slices.Repeat([]string{"Stage"}, 100)...).Stages, 100)
}

func TestCreateShowRefusesBadInputAndNamesTheProblem(t *testing.T) {
	c := createShowClient(t)
	for _, badCase := range []struct {
		fields          servertest.JSON
		expectedMessage string
	}{
		{servertest.JSON{"name": "  "}, "name must be between 1 and 120"},
		{servertest.JSON{"name": strings.Repeat("é", 121)}, "name must be between 1 and 120"},
		{servertest.JSON{"name": "A\x00"}, "NUL"},
		{servertest.JSON{"date": "2030-02-30"}, "2030-02-30"},
		{servertest.JSON{"date": "0000-01-01"}, "date must be in the years 2000 to 2999"},
		{servertest.JSON{"timeZone": "Local"}, "timeZone"},
		{servertest.JSON{"stageNames": []string{}}, "stageNames"},
		{servertest.JSON{"stageNames": []string{"Main", ""}}, "stageNames[1]"},
		{servertest.JSON{"stageNames": slices.Repeat([]string{"Stage"}, 101)}, "100"},
	} {
		body := servertest.JSON{"name": "Saturday", "date": "2030-07-06", "timeZone": "UTC", "stageNames": []string{"Main"}}
		maps.Copy(body, badCase.fields)

		refusal := c.Send(t, "POST", "/shows", body).RequireError(t, apierror.InvalidInput)

		assert.Contains(t, refusal.Message, badCase.expectedMessage)
	}
}

func TestListShowsIsOrderedByDate(t *testing.T) {
	c := createShowClient(t)
	earlier := c.duplicateShow(t, "2030-07-04", false)

	shows := c.listShows(t)

	require.Len(t, shows, 2)
	assert.Equal(t, earlier.Show.ID, shows[0].ID)
}

func TestListShowsSummarizesStagesAndSets(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)

	show := c.created.Show
	assert.Equal(t, []api.ShowSummary{{
		ID: show.ID, Name: show.Name, Date: show.Date, TimeZone: show.TimeZone,
		StageNames: []string{"Main", "Tent"}, SetCount: 1, IsLive: true,
	}}, c.listShows(t))
}

func TestListShowsOmitsAnotherOrganizationsShows(t *testing.T) {
	c := createShowClient(t)

	response := c.server.SignInNewMember(t).Send(t, "GET", "/shows", nil)

	assert.JSONEq(t, `{"shows": []}`, string(response.Body))
}

func TestAnotherOrganizationsShowIsNotFound(t *testing.T) {
	c := createShowClient(t)
	outsider := c.server.SignInNewMember(t)
	for _, request := range []struct {
		method, path string
		body         any
	}{
		{"GET", c.showPath + "/snapshot", nil},
		{"GET", c.showPath + "/emergencies", nil},
		{"GET", fmt.Sprintf("/stages/%s/cues", c.created.Stages[0].ID), nil},
		{"POST", c.showPath + "/duplicates", servertest.JSON{"name": "Copy", "date": "2030-07-06", "includeSets": true}},
		{"PUT", c.showPath, c.newUpdate()},
		{"DELETE", c.showPath, nil},
	} {
		outsider.Send(t, request.method, request.path, request.body).RequireError(t, apierror.NotFound)
	}
}

func TestUpdateShowAddsRenamesReordersAndRemovesStages(t *testing.T) {
	c := createShowClient(t)
	update := c.newUpdate()
	tentID := update.Stages[1].ID
	update.Stages = []api.StageInput{{ID: tentID, Name: "Big Top", Curfew: new("23:00"), MinimumChangeoverSeconds: 300}, {Name: "Lake"}}

	stages := c.updateShow(t, update).Stages

	require.Len(t, stages, 2)
	assert.Equal(t, api.Stage{
		ID: *tentID, Name: "Big Top", Revision: 1, Curfew: new("23:00"), MinimumChangeoverSeconds: 300,
		Sets: []api.StageSet{}, ScreenCues: []api.Cue{},
	}, stages[0])
	assert.Equal(t, "Lake", stages[1].Name)
}

func TestSecondUpdateOfOneVersionIsStale(t *testing.T) {
	c := createShowClient(t)
	c.updateShow(t, c.newUpdate())

	c.Send(t, "PUT", c.showPath, c.newUpdate()).RequireError(t, apierror.Stale)
}

func TestUpdateShowRefusesAnotherShowsStage(t *testing.T) {
	c := createShowClient(t)
	update := c.newUpdate()
	update.Stages[0].ID = &c.CreateShow(t, "Main").Stages[0].ID

	c.Send(t, "PUT", c.showPath, update).RequireError(t, apierror.InvalidInput)
}

func TestUpdateShowRefusesToRemoveAStageWithALiveSet(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)
	update := c.newUpdate()
	update.Stages = update.Stages[1:]

	c.Send(t, "PUT", c.showPath, update).RequireError(t, apierror.InvalidState)
}

func TestRenamingAShowLeavesItsSetsUnchanged(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)
	expectedSets := c.getSnapshot(t).Stages[0].Sets
	update := c.newUpdate()
	update.Name = "Opening night"

	assert.Equal(t, expectedSets, c.updateShow(t, update).Stages[0].Sets)
}

func TestChangingTheTimeZoneKeepsStoredLocalTimes(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)
	update := c.newUpdate()
	update.TimeZone = "America/Los_Angeles"

	c.updateShow(t, update)

	assert.Equal(t, "2030-07-06T03:00:00.000Z", c.getSnapshot(t).Stages[0].Sets[0].PlannedStart.String())
}

func TestDuplicateHasUnplayedSetsAtTheSameLocalTimes(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)

	set := c.duplicateShow(t, "2030-12-06", true).Stages[0].Sets[0]

	assert.Equal(t, "2030-12-06T20:00:00.000Z", set.PlannedStart.String())
	assert.Equal(t, api.SetStatePending, set.State)
}

func TestDuplicateWithoutSetsHasEmptyStages(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)

	assert.Empty(t, c.duplicateShow(t, "2030-07-06", false).Stages[0].Sets)
}

func TestDeletedShowIsNoLongerListed(t *testing.T) {
	c := createShowClient(t)

	c.Send(t, "DELETE", c.showPath, nil).RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, c.listShows(t))
}

func TestDeleteShowIsRefusedWhileASetIsLive(t *testing.T) {
	c := createShowClient(t)
	c.startSet(t)

	c.Send(t, "DELETE", c.showPath, nil).RequireError(t, apierror.InvalidState)
}
