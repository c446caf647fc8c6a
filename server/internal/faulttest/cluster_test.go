package faulttest

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

type JSON = servertest.JSON

// cluster is one or two processes on one database, and a show with one stage.
type cluster struct {
	// Server supplies the fixtures. It points at operatorProcess as first started.
	*servertest.Server
	proxy     *databaseProxy
	processes []*process
	// With one process, these two are the same.
	operatorProcess, screenProcess *process

	member          servertest.Member
	showID, stageID uuid.UUID
}

// runOnEachTopology runs test on one process, and again with the operator on one
// process and the screens on another.
func runOnEachTopology(t *testing.T, test func(t *testing.T, c *cluster)) {
	for _, processCount := range []int{1, 2} {
		t.Run(fmt.Sprintf("processCount=%d", processCount), func(t *testing.T) {
			t.Parallel()
			test(t, startCluster(t, processCount))
		})
	}
}

func startCluster(t *testing.T, processCount int) *cluster {
	t.Helper()
	store, databaseURL := servertest.CreateDatabase(t)
	inbox := servertest.StartInbox(t)
	c := &cluster{proxy: startDatabaseProxy(t, databaseURL)}
	environment := append(os.Environ(),
		"DATABASE_URL="+c.proxy.databaseURL,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
		"MAIL_FROM=setcall@example.test",
		"SMTP_URL="+inbox.URL,
		"TOKEN_SECRET="+rand.Text()+rand.Text(),
		"UPLOAD_DIRECTORY="+t.TempDir(),
	)
	for range processCount {
		c.processes = append(c.processes, startProcess(t, environment))
	}
	c.operatorProcess, c.screenProcess = c.processes[0], c.processes[processCount-1]
	c.Server = &servertest.Server{URL: c.operatorProcess.getURL(), Store: store, Inbox: inbox}
	c.member = c.SignInNewMember(t)
	snapshot := c.member.CreateShow(t, "Main")
	c.showID, c.stageID = snapshot.Show.ID, snapshot.Stages[0].ID
	return c
}

func (c *cluster) connectOperator(t *testing.T) *sockettest.Client {
	t.Helper()
	return sockettest.Connect(t, c.operatorProcess.getURL(), c.member.Token)
}

func (c *cluster) pairScreen(t *testing.T) servertest.Screen {
	t.Helper()
	return c.member.PairScreen(t, c.stageID, api.ScreenRoleMonitor)
}

func (c *cluster) connectScreen(t *testing.T, screen servertest.Screen) *sockettest.Client {
	t.Helper()
	client := sockettest.Connect(t, c.screenProcess.getURL(), screen.Token)
	sockettest.Request[any](t, client, "screen.hello", JSON{})
	return client
}

func (c *cluster) newCue() JSON {
	return sockettest.NewAction(JSON{"stageId": c.stageID, "kind": "wrap_up"})
}

// requireCueDelivery checks that the action path works from operator to screen.
func (c *cluster) requireCueDelivery(t *testing.T, operator, screen *sockettest.Client) {
	t.Helper()
	cue := c.newCue()
	operator.Apply(t, "cue.send", cue)
	require.Equal(t, cue["actionId"], sockettest.WaitForEvent[api.CueSent](t, screen, "cue.sent").ActionID)
}

func (c *cluster) waitForReadinessStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	for _, p := range c.processes {
		waitUntil(t, "/readyz answers "+http.StatusText(expectedStatus), func() bool { return p.getReadinessStatus(t) == expectedStatus })
	}
}

// lockShow makes every action on the show wait until unlock is called.
func (c *cluster) lockShow(t *testing.T) (unlock func()) {
	t.Helper()
	tx, err := c.Store.Pool().Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `SELECT FROM shows WHERE id = $1 FOR UPDATE`, c.showID)
	require.NoError(t, err)
	unlock = sync.OnceFunc(func() { require.NoError(t, tx.Rollback(context.Background())) })
	t.Cleanup(unlock)
	return unlock
}

func (c *cluster) waitForBlockedAction(t *testing.T) {
	t.Helper()
	waitUntil(t, "an action waits for the show's lock", func() bool {
		return servertest.QueryValue[bool](t, c.Server,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid')`)
	})
}
