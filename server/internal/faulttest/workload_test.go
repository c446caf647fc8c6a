package faulttest

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

const workloadScreenCount = 8

// workload is an operator who edits one set without pause, and screens that
// follow its stage. All reconnect and resend as the app does.
type workload struct {
	cluster *cluster
	setID   uuid.UUID
	// screenStages holds each screen's latest state.
	screenStages      []atomic.Pointer[api.Stage]
	acknowledgedCount atomic.Int64
	acknowledgedIDs   []uuid.UUID
	isStopping        atomic.Bool
	operatorDone      chan struct{}
}

func startWorkload(t *testing.T, c *cluster) *workload {
	t.Helper()
	w := &workload{
		cluster: c, setID: uuid.New(),
		screenStages: make([]atomic.Pointer[api.Stage], workloadScreenCount), operatorDone: make(chan struct{}),
	}
	c.connectOperator(t).Apply(t, "set.command", sockettest.NewSetCreation(c.stageID, w.setID))
	var clients sync.WaitGroup
	t.Cleanup(clients.Wait)
	for index := range w.screenStages {
		token := c.pairScreen(t).Token
		clients.Go(func() {
			runClient(t, c.screenProcess, token, func(client *sockettest.Client) error {
				return followStage(t, client, &w.screenStages[index])
			})
		})
	}
	clients.Go(func() {
		defer close(w.operatorDone)
		action := w.newEdit()
		runClient(t, c.operatorProcess, c.member.Token, func(client *sockettest.Client) error {
			return w.sendEdits(t, client, &action)
		})
	})
	w.waitForProgress(t)
	return w
}

// runClient reconnects until run returns nil or the test ends. Being signed out fails the test.
func runClient(t *testing.T, server *process, token string, run func(*sockettest.Client) error) {
	for ; t.Context().Err() == nil; time.Sleep(5 * pollInterval) {
		client, err := sockettest.Dial(server.getURL(), token)
		if refusal, isRefused := errors.AsType[*sockettest.HandshakeError](err); isRefused {
			assert.Equal(t, api.ErrorCodeUnavailable, refusal.Data.Code)
		}
		if err != nil {
			continue
		}
		stopWatching := context.AfterFunc(t.Context(), client.Close)
		err = run(client)
		stopWatching()
		client.Close()
		if err == nil {
			return
		}
	}
}

// callEvent returns an error if the event should be sent again, and fails the test on a final refusal.
func callEvent(t *testing.T, client *sockettest.Client, name string, payload, result any) error {
	reply, err := client.Call(name, payload)
	if err != nil {
		return err
	}
	var refusal api.ErrorAcknowledgement
	assert.NoError(t, json.Unmarshal(reply, &refusal))
	if refusal.Error != "" {
		assert.Contains(t, []api.ActionError{api.ActionErrorUnavailable, api.ActionErrorRateLimited}, refusal.Error, "%s", reply)
		return fmt.Errorf("%s was refused: %s", name, reply)
	}
	return json.Unmarshal(reply, result)
}

// followStage has no recovery from a gap: within one connection the server must leave none.
func followStage(t *testing.T, client *sockettest.Client, state *atomic.Pointer[api.Stage]) error {
	var hello api.ScreenHelloAcknowledgement
	if err := callEvent(t, client, "screen.hello", JSON{}, &hello); err != nil {
		return err
	}
	for stage := hello.Snapshot.Stages[0]; ; {
		state.Store(new(stage))
		event, err := client.TakeEvent(func(event api.ServerEvent) bool { return event.Name == "set.updated" })
		if err != nil {
			return err
		}
		var update api.SetUpdated
		assert.NoError(t, json.Unmarshal(event.Payload, &update))
		if update.Revision > stage.Revision {
			assert.Equal(t, stage.Revision+1, update.Revision)
			stage.Revision, stage.Sets = update.Revision, update.Sets
		}
	}
}

// newEdit names the version that the acknowledged edits have left.
func (w *workload) newEdit() JSON {
	version := len(w.acknowledgedIDs) + 1
	return sockettest.NewAction(JSON{
		"command": "edit", "stageId": w.cluster.stageID, "setId": w.setID, "version": version, "artist": fmt.Sprint("Act ", version),
	})
}

func (w *workload) sendEdits(t *testing.T, client *sockettest.Client, pendingAction *JSON) error {
	for {
		if err := callEvent(t, client, "set.command", *pendingAction, new(api.ActionAcknowledgement)); err != nil {
			return err
		}
		w.acknowledgedIDs = append(w.acknowledgedIDs, (*pendingAction)["actionId"].(uuid.UUID))
		w.acknowledgedCount.Add(1)
		if w.isStopping.Load() {
			return nil
		}
		*pendingAction = w.newEdit()
	}
}

// waitForProgress returns once more actions have been acknowledged and have reached every screen.
func (w *workload) waitForProgress(t *testing.T) {
	t.Helper()
	expectedCount := int(w.acknowledgedCount.Load()) + 10
	for index := range w.screenStages {
		waitUntil(t, "the screens follow new actions", func() bool {
			stage := w.screenStages[index].Load()
			return stage != nil && stage.Sets[0].Version > expectedCount
		})
	}
}

// requireConsistency stops the operator, then checks that every acknowledged
// action was applied exactly once and that every screen equals the database.
func (w *workload) requireConsistency(t *testing.T) {
	t.Helper()
	w.waitForProgress(t)
	w.isStopping.Store(true)
	<-w.operatorDone

	c := w.cluster
	loggedIDs := servertest.QueryValue[[]uuid.UUID](t, c.Server,
		`SELECT array_agg(action_id ORDER BY id) FROM action_log WHERE payload->>'command' = 'edit' AND error_code IS NULL`)
	require.Equal(t, w.acknowledgedIDs, loggedIDs)
	snapshot, err := c.Store.GetSnapshot(t.Context(), c.member.OrganizationID, c.showID)
	require.NoError(t, err)
	expectedStage := snapshot.Stages[0]
	require.Equal(t, len(w.acknowledgedIDs)+1, expectedStage.Sets[0].Version)
	for index := range w.screenStages {
		state := &w.screenStages[index]
		waitUntil(t, "the screen reaches the final revision", func() bool { return state.Load().Revision == expectedStage.Revision })
		require.Equal(t, expectedStage.Sets, state.Load().Sets)
	}
}
