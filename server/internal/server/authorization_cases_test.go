package server_test

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

type jsonObject = servertest.JSON

// access says who may use a route or an event.
type access int

const (
	// public needs no token.
	public access = iota
	// anyMember touches only the caller's own organization.
	anyMember
	// owningMember names an object, and hides it from other organizations.
	owningMember
	screenOnly
	memberOrScreen
	// owningMemberOrScreen is owningMember, and also open to the screen that it names.
	owningMemberOrScreen
)

// authorizationCase is a valid request on a fixture's objects.
type authorizationCase struct {
	access access
	body   any
}

// fixture is an organization with one object of each kind.
type fixture struct {
	owner                                                                     servertest.Member
	screen                                                                    servertest.Screen
	showID, otherShowID, stageID, setID, emergencyID, helpRequestID, importID uuid.UUID
	signInCode, pairCode                                                      string
}

// csvUpload is a body that is sent as a multipart file.
type csvUpload string

const runningOrder csvUpload = "Stage,Artist,Start,Duration\nMain,Opener,18:00,30\n"

// getRouteCases returns one case for each operationId.
func (f fixture) getRouteCases() map[string]authorizationCase {
	show := jsonObject{"name": "Saturday", "date": "2030-07-06", "timeZone": "UTC"}
	stages := []jsonObject{{"id": f.stageID, "name": "Main", "curfew": nil, "minimumChangeoverSeconds": 0}}
	screen := jsonObject{"name": "Left", "role": "monitor", "stageId": f.stageID}
	return map[string]authorizationCase{
		"GetHealth":            {public, nil},
		"GetReadiness":         {public, nil},
		"RequestSignInCode":    {public, jsonObject{"email": f.owner.Email}},
		"VerifySignInCode":     {public, jsonObject{"email": f.owner.Email, "code": f.signInCode}},
		"PairScreen":           {public, jsonObject{"code": f.pairCode}},
		"SignOut":              {anyMember, nil},
		"SignOutOtherSessions": {anyMember, nil},
		"ListShows":            {anyMember, nil},
		"CreateShow":           {anyMember, mergeObjects(show, jsonObject{"stageNames": []string{"Main"}})},
		"ListScreens":          {anyMember, nil},
		"UpdateShow":           {owningMember, mergeObjects(show, jsonObject{"version": 1, "stages": stages})},
		"DeleteShow":           {owningMember, nil},
		"DuplicateShow":        {owningMember, jsonObject{"name": "Sunday", "date": "2030-07-07", "includeSets": true}},
		"GetSnapshot":          {owningMember, nil},
		"ListEmergencies":      {owningMember, nil},
		"ListCues":             {owningMember, nil},
		"ListActivity":         {owningMember, nil},
		"GetReport":            {owningMember, nil},
		"ExportReport":         {owningMember, nil},
		"ExportOrder":          {owningMember, nil},
		"CreateImport":         {owningMember, runningOrder},
		"ApplyImport":          {owningMember, jsonObject{"deleteMissingSets": false}},
		"MoveScreens":          {owningMember, jsonObject{"fromShowId": f.otherShowID}},
		"CreatePairCode":       {owningMember, screen},
		"UpdateScreen":         {owningMember, screen},
		"DeleteScreen":         {owningMember, nil},
		"ResyncScreen":         {owningMember, nil},
		"UnpairOwnScreen":      {screenOnly, nil},
	}
}

// getEventCases returns one case for each event that a client emits.
func (f fixture) getEventCases() map[string]authorizationCase {
	placement := jsonObject{"setId": f.setID, "version": 1, "stageId": f.stageID, "position": 0, "plannedStart": "2030-07-05T21:00:00Z"}
	content := jsonObject{"role": "monitor", "stage": nil, "cue": nil, "emergencies": []any{}}
	return map[string]authorizationCase{
		"clock.sync":      {memberOrScreen, jsonObject{}},
		"member.hello":    {anyMember, jsonObject{}},
		"screen.hello":    {screenOnly, jsonObject{}},
		"screen.report":   {screenOnly, jsonObject{"content": content, "flashId": nil, "localAddress": nil}},
		"show.join":       {owningMember, jsonObject{"showId": f.showID}},
		"set.command":     {owningMember, newAction(jsonObject{"stageId": f.stageID, "setId": f.setID, "version": 1, "command": "start"})},
		"order.command":   {owningMember, newAction(jsonObject{"showId": f.showID, "sets": []jsonObject{placement}})},
		"cue.send":        {owningMember, newAction(jsonObject{"stageId": f.stageID, "kind": "blackout"})},
		"emergency.raise": {owningMember, newAction(jsonObject{"showId": f.showID, "emergencyId": f.emergencyID, "stageId": nil, "text": "Lightning"})},
		"emergency.clear": {owningMember, newAction(jsonObject{"showId": f.showID, "emergencyId": f.emergencyID})},
		"help.request":    {owningMemberOrScreen, newAction(jsonObject{"helpRequestId": f.helpRequestID, "reason": "mic", "screenId": f.screen.ID})},
		"help.update":     {owningMember, newAction(jsonObject{"helpRequestId": f.helpRequestID, "state": "resolved"})},
		"help.receive":    {owningMember, jsonObject{"helpRequestId": f.helpRequestID}},
	}
}

func newFixture(t *testing.T, server *servertest.Server) fixture {
	t.Helper()
	f := fixture{owner: server.SignInNewMember(t), setID: uuid.New(), emergencyID: uuid.New(), helpRequestID: uuid.New()}
	snapshot := f.owner.CreateShow(t, "Main")
	f.showID, f.stageID = snapshot.Show.ID, snapshot.Stages[0].ID
	f.otherShowID = f.owner.CreateShow(t, "Main").Show.ID
	f.screen = f.owner.PairScreen(t, f.stageID, api.ScreenRoleMonitor)
	f.pairCode = f.owner.CreatePairCode(t, f.stageID, api.ScreenRoleBoard).Code
	f.signInCode = server.RequestCode(t, f.owner.Email)

	socket := sockettest.Connect(t, server.URL, f.owner.Token)
	socket.Apply(t, "set.command", newAction(jsonObject{
		"stageId": f.stageID, "setId": f.setID, "command": "create", "artist": "Headliner", "plannedStart": "2030-07-05T20:00:00Z", "durationSeconds": 1800,
	}))
	for _, name := range []string{"emergency.raise", "help.request"} {
		socket.Apply(t, name, f.getEventCases()[name].body)
	}
	response := sendRequest(t, f.owner.Client, "POST", "/shows/"+f.showID.String()+"/imports", runningOrder)
	f.importID = servertest.Decode[api.ImportPreview](t, response, http.StatusCreated).ImportID
	return f
}

func sendRequest(t *testing.T, client *servertest.Client, method, path string, body any) servertest.Response {
	t.Helper()
	upload, isUpload := body.(csvUpload)
	if !isUpload {
		return client.Send(t, method, path, body)
	}
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	file, err := form.CreateFormFile("file", "order.csv")
	require.NoError(t, err)
	_, err = file.Write([]byte(upload))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return client.SendBytes(t, method, path, form.FormDataContentType(), encoded.Bytes())
}

func newAction(fields jsonObject) jsonObject {
	return mergeObjects(jsonObject{"actionId": uuid.New(), "issuedAt": instant.Now()}, fields)
}

func mergeObjects(base, additions jsonObject) jsonObject {
	merged := maps.Clone(base)
	maps.Copy(merged, additions)
	return merged
}
