package faulttest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/sockettest"
)

// blockJobOnBothProcesses leaves both processes waiting to clear the same old
// emergency. It restarts them, since a process runs its jobs when it starts.
func blockJobOnBothProcesses(t *testing.T) (c *cluster, unlock func()) {
	t.Helper()
	c = startCluster(t, 2)
	c.connectOperator(t).Apply(t, "emergency.raise", sockettest.NewAction(JSON{
		"showId": c.showID, "emergencyId": uuid.New(), "stageId": nil, "text": "Lightning",
	}))
	c.Exec(t, `UPDATE shows SET date = current_date - 10`)
	c.Exec(t, `UPDATE emergencies SET raised_at = now() - interval '10 days'`)
	unlock = c.lockShow(t)
	for index, p := range c.processes {
		p.kill()
		p.start(t)
		c.WaitUntilBlocked(t, index+1)
	}
	return c, unlock
}

func TestJobOnTwoProcessesClearsAnEmergencyOnce(t *testing.T) {
	c, unlock := blockJobOnBothProcesses(t)
	operator := c.connectOperator(t)
	sockettest.Request[any](t, operator, "show.join", api.ShowJoin{ShowID: c.showID})

	unlock()

	sockettest.WaitForEvent[api.EmergencyChanged](t, operator, "emergency.cleared")
	// The cue waits for the show's lock behind both jobs, so a duplicate would precede it.
	c.requireCueDelivery(t, operator, operator)
	require.NotContains(t, operator.ListEventNames(), "emergency.cleared")
}

func TestJobOfAKilledProcessIsFinishedByTheOther(t *testing.T) {
	c, unlock := blockJobOnBothProcesses(t)
	operator := c.connectOperator(t)

	c.screenProcess.kill()
	unlock()

	require.False(t, sockettest.WaitForEvent[api.EmergencyChanged](t, operator, "emergency.cleared").Emergency.Active)
}
