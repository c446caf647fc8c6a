package postgres_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

func TestScreenPairedLaterGetsOnlyItsOwnStage(t *testing.T) {
	f := createShowFixture(t)
	f.createRunningSet(f.mainID, "A")
	f.createRunningSet(f.tentID, "B")
	f.applyCue(api.CueKindFinalSong, 0, nil)

	hello := f.getScreenHello(f.pairMonitor(f.mainID))

	assert.Equal(t, []api.Stage{f.getMainStage()}, hello.Snapshot.Stages)
}

func TestScreenGetsOnlyTheEmergenciesThatTargetIt(t *testing.T) {
	f := createShowFixture(t)
	expectedEmergencies := []api.Emergency{f.raiseEmergency(nil, "Lightning"), f.raiseEmergency(&f.mainID, "Medic")}
	f.raiseEmergency(&f.tentID, "Fire")

	hello := f.getScreenHello(f.pairMonitor(f.mainID))

	assert.ElementsMatch(t, expectedEmergencies, hello.Snapshot.Emergencies)
}

func TestScreenGetsOnlyItsOwnScreenCue(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	ownCue := f.applyCue(api.CueKindBlackout, time.Minute, &screen.ID)
	f.applyCue(api.CueKindClear, 0, new(f.pairMonitor(f.mainID).ID))

	assert.Equal(t, []api.Cue{ownCue}, f.getScreenHello(screen).Snapshot.Stages[0].ScreenCues)
}

func TestScreenGetsItsUnresolvedRequestsAndItsLatestResolvedOne(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	f.requestHelp(f.pairMonitor(f.mainID), "other screen")
	f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "earlier").ID, api.HelpRequestStateResolved))
	f.Exec(t, `UPDATE help_requests SET handled_at = handled_at - interval '1 hour'`)
	latest := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "latest").ID, api.HelpRequestStateResolved))
	open := f.requestHelp(screen, "open")

	assert.ElementsMatch(t, []api.HelpRequest{latest, open}, f.getScreenHello(screen).HelpRequests)
}

func TestScreenWithoutAStageGetsNoSnapshot(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	require.NoError(t, f.Store.DeleteShow(t.Context(), f.actor.OrganizationID, f.showID))

	assert.Nil(t, f.getScreenHello(screen).Snapshot)
}

func TestHelloOfAnUnknownScreenIsNotFound(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.Store.GetScreenHello(t.Context(), uuid.New())

	assert.ErrorIs(t, err, apierror.NotFound)
}

func TestMemberHelloHoldsOnlyActiveEmergencies(t *testing.T) {
	f := createShowFixture(t)
	active := f.raiseEmergency(nil, "Lightning")
	f.requireCleared(f.sendClear(f.raiseEmergency(nil, "Medic").ID))

	assert.Equal(t, []api.Emergency{active}, f.getMemberHello().Emergencies)
}

func TestMemberHelloHoldsNothingOfAnotherOrganization(t *testing.T) {
	f := createShowFixture(t)
	other := f.createOtherOrganization()
	other.raiseEmergency(nil, "Lightning")
	other.requestHelp(other.pairMonitor(other.mainID), "mic")

	assert.Equal(t, api.MemberHelloAcknowledgement{
		Member: f.member.Member, Screens: []api.PairedScreen{}, Emergencies: []api.Emergency{}, HelpRequests: []api.HelpRequest{},
	}, f.getMemberHello())
}
