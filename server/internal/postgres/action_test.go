package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
)

func newExtendCommand(set api.StageSet) api.SetCommand {
	command := newSetCommand(api.SetCommandNameExtend, set)
	command.Seconds = new(300)
	return command
}

func TestRepeatedActionIDReturnsTheFirstEvents(t *testing.T) {
	f := createShowFixture(t)
	command := newExtendCommand(f.createRunningSet(f.mainID, "A"))
	expectedEvents := f.requireEvents(f.sendSetCommand(command))
	f.applyCommand(api.SetCommandNameEnd, f.getMainStage().Sets[0], instant.Now())

	assert.Equal(t, expectedEvents, f.requireEvents(f.sendSetCommand(command)))
}

func TestConcurrentRepeatsOfAnActionIDApplyOnce(t *testing.T) {
	f := createShowFixture(t)
	command := newExtendCommand(f.createRunningSet(f.mainID, "A"))

	failures := sendConcurrently(10, func(int) ([]api.ServerEvent, error) { return f.sendSetCommand(command) })

	assert.Empty(t, failures)
	assert.Equal(t, 300, f.getMainStage().Sets[0].ExtendedSeconds)
}

func TestRepeatedActionIDReturnsTheFirstRejection(t *testing.T) {
	f := createShowFixture(t)
	running := f.createRunningSet(f.mainID, "A")
	start := newSetCommand(api.SetCommandNameStart, f.createSet(f.mainID, "B"))
	_, firstErr := f.sendSetCommand(start)
	f.applyCommand(api.SetCommandNameEnd, running, instant.Now())

	_, err := f.sendSetCommand(start)

	require.ErrorIs(t, err, apierror.InvalidState)
	assert.Equal(t, firstErr, err)
}

func TestActionIDDoesNotReturnAColleaguesResult(t *testing.T) {
	f := createShowFixture(t)
	command := newExtendCommand(f.createRunningSet(f.mainID, "A"))
	f.requireEvents(f.sendSetCommand(command))

	_, err := f.Store.ApplySetCommand(t.Context(), f.createColleague(), command)

	assert.ErrorIs(t, err, apierror.Stale)
}

func TestActionIDDoesNotReturnAnotherOrganizationsResult(t *testing.T) {
	f := createShowFixture(t)
	command := newCreateCommand(f.mainID, "A")
	f.requireEvents(f.sendSetCommand(command))

	_, err := f.createOtherOrganization().sendSetCommand(command)

	assert.ErrorIs(t, err, apierror.NotFound)
}

func TestActionsOnAnotherOrganizationsShowAreNotFound(t *testing.T) {
	f := createShowFixture(t)
	set := f.createSet(f.mainID, "A")
	screen := f.pairMonitor(f.mainID)
	helpRequest := f.requestHelp(screen, "mic")
	relayed := newHelpRequestCreate("water")
	relayed.ScreenID = &screen.ID
	f.actor = f.createOtherOrganization().actor

	for name, send := range map[string]func() ([]api.ServerEvent, error){
		"set.command": func() ([]api.ServerEvent, error) {
			return f.sendSetCommand(newSetCommand(api.SetCommandNameStart, set))
		},
		"order.command":   func() ([]api.ServerEvent, error) { return f.sendOrderCommand(newPlacement(set, f.tentID, 0)) },
		"cue.send":        func() ([]api.ServerEvent, error) { return f.sendCue(newCueSend(f.mainID, api.CueKindBlackout)) },
		"emergency.raise": func() ([]api.ServerEvent, error) { return f.sendRaise(f.newRaise(nil, "Evacuate")) },
		"emergency.clear": func() ([]api.ServerEvent, error) { return f.sendClear(uuid.New()) },
		"help.request":    func() ([]api.ServerEvent, error) { return f.Store.CreateHelpRequest(t.Context(), f.actor, relayed) },
		"help.update": func() ([]api.ServerEvent, error) {
			return f.sendHelpUpdate(helpRequest.ID, api.HelpRequestStateResolved)
		},
	} {
		_, err := send()
		assert.ErrorIs(t, err, apierror.NotFound, name)
	}
}

func TestScreenCannotSendAMembersAction(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.Store.ApplySetCommand(t.Context(), f.pairMonitor(f.mainID), newCreateCommand(f.mainID, "A"))

	assert.ErrorIs(t, err, apierror.Forbidden)
}

func TestDeactivatedMemberCannotAct(t *testing.T) {
	f := createShowFixture(t)
	f.Exec(t, `UPDATE members SET active = false`)

	_, err := f.sendSetCommand(newCreateCommand(f.mainID, "A"))

	assert.ErrorIs(t, err, apierror.Forbidden)
}

func TestLogHoldsTheActorAndTheSetsBeforeAndAfter(t *testing.T) {
	f := createShowFixture(t)
	f.createSet(f.mainID, "Untouched")
	pending := f.createSet(f.mainID, "A")

	running := f.applyCommand(api.SetCommandNameStart, pending, instant.Now())

	const startRow = ` FROM action_log WHERE payload->>'command' = 'start' AND error_code IS NULL`
	assert.Equal(t, "Ana", servertest.QueryValue[string](t, f.Server, `SELECT actor_name`+startRow))
	assert.Equal(t, []api.StageSet{pending}, servertest.QueryValue[[]api.StageSet](t, f.Server, `SELECT sets_before`+startRow))
	assert.Equal(t, []api.StageSet{running}, servertest.QueryValue[[]api.StageSet](t, f.Server, `SELECT sets_after`+startRow))
}

func TestLogHoldsARejectionWhoseTextHasNUL(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.sendSetCommand(newCreateCommand(f.mainID, "A\x00B"))

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.Equal(t, "invalid_input", servertest.QueryValue[string](t, f.Server, `SELECT error_code FROM action_log`))
}

func TestActionThatFailsToCommitAppliesWhenSentAgain(t *testing.T) {
	f := createShowFixture(t)
	command := newCreateCommand(f.mainID, "A")
	f.Exec(t, `ALTER TABLE action_log ADD CONSTRAINT refuse_all CHECK (false)`)
	_, err := f.sendSetCommand(command)
	require.ErrorContains(t, err, "refuse_all")
	f.Exec(t, `ALTER TABLE action_log DROP CONSTRAINT refuse_all`)

	f.requireEvents(f.sendSetCommand(command))

	assert.Equal(t, 1, f.getMainStage().Revision)
}
