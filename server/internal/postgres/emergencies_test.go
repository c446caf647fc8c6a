package postgres_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

func (f showFixture) newRaise(stageID *uuid.UUID, text string) api.EmergencyRaise {
	return api.EmergencyRaise{
		ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: f.showID, EmergencyID: uuid.New(), StageID: stageID, Text: text,
	}
}

func (f showFixture) sendRaise(raise api.EmergencyRaise) ([]api.ServerEvent, error) {
	return f.Store.RaiseEmergency(f.t.Context(), f.actor, raise)
}

func (f showFixture) sendClear(emergencyID uuid.UUID) ([]api.ServerEvent, error) {
	request := api.EmergencyClear{ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: f.showID, EmergencyID: emergencyID}
	return f.Store.ClearEmergency(f.t.Context(), f.actor, request)
}

func (f showFixture) raiseEmergency(stageID *uuid.UUID, text string) api.Emergency {
	f.t.Helper()
	events := f.requireEvents(f.sendRaise(f.newRaise(stageID, text)))
	return decodeOnlyEvent[api.EmergencyChanged](f.t, events, "emergency.raised").Emergency
}

func (f showFixture) requireCleared(events []api.ServerEvent, err error) api.Emergency {
	f.t.Helper()
	return decodeOnlyEvent[api.EmergencyChanged](f.t, f.requireEvents(events, err), "emergency.cleared").Emergency
}

func (f showFixture) listEmergencies() []api.Emergency {
	f.t.Helper()
	emergencies, _, err := f.Store.ListEmergencies(f.t.Context(), f.actor.OrganizationID, f.showID, nil)
	require.NoError(f.t, err)
	return emergencies
}

func TestRaiseAcknowledgesTheStoredEmergency(t *testing.T) {
	f := createShowFixture(t)

	emergency := f.raiseEmergency(&f.tentID, " Evacuate ")

	assert.Equal(t, "Evacuate", emergency.Text)
	assert.Equal(t, []api.Emergency{emergency}, f.getSnapshot().Emergencies)
}

func TestEmergencyTextIsLimitedTo200Characters(t *testing.T) {
	f := createShowFixture(t)
	f.raiseEmergency(nil, strings.Repeat("🔥", 200))

	_, err := f.sendRaise(f.newRaise(nil, strings.Repeat("🔥", 201)))

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.ErrorContains(t, err, "200 characters")
}

func TestRaiseForAnotherShowsStageIsNotFound(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.sendRaise(f.newRaise(&f.member.CreateShow(t, "Main").Stages[0].ID, "Evacuate"))

	assert.ErrorIs(t, err, apierror.NotFound)
}

func TestClearingOneEmergencyKeepsAnother(t *testing.T) {
	f := createShowFixture(t)
	cleared, kept := f.raiseEmergency(nil, "Lightning"), f.raiseEmergency(nil, "Medic")

	f.requireCleared(f.sendClear(cleared.ID))

	snapshot := f.getSnapshot()
	assert.Equal(t, []api.Emergency{kept}, snapshot.Emergencies)
	assert.Equal(t, []uuid.UUID{cleared.ID}, snapshot.ClearedEmergencyIds)
}

func TestSecondClearKeepsTheFirstClearsMemberAndTime(t *testing.T) {
	f := createShowFixture(t)
	cleared := f.requireCleared(f.sendClear(f.raiseEmergency(nil, "Lightning").ID))
	f.actor = f.createColleague()

	f.requireCleared(f.sendClear(cleared.ID))

	assert.Equal(t, []api.Emergency{cleared}, f.listEmergencies())
}

func TestRaiseAfterItsClearFillsInTheTextAndStaysCleared(t *testing.T) {
	f := createShowFixture(t)
	raise := f.newRaise(&f.mainID, "Lightning")
	f.requireCleared(f.sendClear(raise.EmergencyID))
	f.actor = f.createColleague()

	emergency := f.requireCleared(f.sendRaise(raise))

	assert.Equal(t, []string{"Lightning", "Ben", "Ana"}, []string{emergency.Text, emergency.RaisedByName, *emergency.ClearedByName})
	assert.Equal(t, []api.Emergency{emergency}, f.listEmergencies())
}

func TestClearWithoutItsRaiseIsNotInTheHistory(t *testing.T) {
	f := createShowFixture(t)

	f.requireCleared(f.sendClear(uuid.New()))

	assert.Empty(t, f.listEmergencies())
}

func TestRaiseWithIsClearedIsNeverActive(t *testing.T) {
	f := createShowFixture(t)
	raise := f.newRaise(nil, "Lightning")
	raise.IsCleared = new(true)

	emergency := f.requireCleared(f.sendRaise(raise))

	assert.Equal(t, []api.Emergency{emergency}, f.listEmergencies())
}

func TestAnotherOrganizationCannotClearAnEmergencyThroughItsOwnShow(t *testing.T) {
	f := createShowFixture(t)
	emergency := f.raiseEmergency(nil, "Lightning")

	_, err := f.createOtherOrganization().sendClear(emergency.ID)

	require.ErrorIs(t, err, apierror.NotFound)
	assert.Equal(t, []api.Emergency{emergency}, f.getSnapshot().Emergencies)
}
