package faulttest

import (
	"encoding/json"
	"net/http"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/sockettest"
)

func TestKillDuringAStreamOfActionsLosesNothing(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		w := startWorkload(t, c)
		for _, p := range []*process{c.operatorProcess, c.screenProcess, c.operatorProcess} {
			p.kill()
			p.start(t)
			w.waitForProgress(t)
		}
		w.requireConsistency(t)
	})
}

func TestEmergencySurvivesAKill(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		screen := c.pairScreen(t)
		c.connectOperator(t).Apply(t, "emergency.raise", sockettest.NewAction(JSON{
			"showId": c.showID, "emergencyId": uuid.New(), "stageId": nil, "text": "Evacuate",
		}))

		c.screenProcess.kill()
		c.screenProcess.start(t)

		hello := sockettest.Request[api.ScreenHelloAcknowledgement](t, c.connectScreen(t, screen), "screen.hello", JSON{})
		require.Len(t, hello.Snapshot.Emergencies, 1)
		require.Equal(t, "Evacuate", hello.Snapshot.Emergencies[0].Text)
	})
}

func TestDatabaseOutageSignsOutAndStrandsNoClient(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		screen := c.pairScreen(t)
		w := startWorkload(t, c)

		c.proxy.isRefusing.Store(true)
		c.proxy.cutConnections()
		c.waitForReadinessStatus(t, http.StatusServiceUnavailable)
		require.Equal(t, api.ErrorCodeUnavailable, sockettest.RequireHandshakeError(t, c.screenProcess.getURL(), screen.Token).Code)
		c.proxy.isRefusing.Store(false)

		c.waitForReadinessStatus(t, http.StatusOK)
		w.requireConsistency(t)
	})
}

func TestLostListenConnectionLosesNoEvent(t *testing.T) {
	for name, fault := range map[string]func(*proxyLink){
		"closed":            (*proxyLink).close,
		"packets discarded": func(link *proxyLink) { link.isDiscarding.Store(true) },
	} {
		t.Run(name, func(t *testing.T) {
			runOnEachTopology(t, func(t *testing.T, c *cluster) {
				w := startWorkload(t, c)
				c.proxy.breakListenConnections(fault)
				waitUntil(t, "LISTEN is restored", func() bool {
					return strings.Contains(c.screenProcess.getLog(), "LISTEN connection restored")
				})
				w.requireConsistency(t)
			})
		})
	}
}

func TestProcessWithoutListenRefusesSocketsWhileItsPoolWorks(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		operator := c.connectOperator(t)

		c.proxy.isRefusing.Store(true)
		c.proxy.breakListenConnections((*proxyLink).close)

		operator.RequireClosed(t, sockettest.Timeout)
		require.Equal(t, http.StatusServiceUnavailable, c.operatorProcess.getReadinessStatus(t))
		require.Equal(t, api.ErrorCodeUnavailable, sockettest.RequireHandshakeError(t, c.URL, c.member.Token).Code)
	})
}

func TestSIGTERMAcknowledgesTheRunningActionAndExitsCleanly(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		p, operator := c.operatorProcess, c.connectOperator(t)
		unlock := c.lockShow(t)
		reply, err := operator.Send("cue.send", c.newCue())
		require.NoError(t, err)
		c.waitForBlockedAction(t)

		require.NoError(t, p.command.Process.Signal(syscall.SIGTERM))
		waitUntil(t, "the listener is closed", func() bool {
			client, err := sockettest.Dial(p.getURL(), c.member.Token)
			if err == nil {
				client.Close()
			}
			return err != nil
		})
		unlock()

		operator.RequireClosed(t, sockettest.Timeout)
		require.Len(t, reply, 1)
		var acknowledgement api.ActionAcknowledgement
		require.NoError(t, json.Unmarshal(<-reply, &acknowledgement))
		require.Len(t, acknowledgement.Events, 1)
		<-p.exited
		require.Zero(t, p.command.ProcessState.ExitCode())
	})
}

func TestRollingRestartDuringAStreamOfActionsLosesNothing(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		w := startWorkload(t, c)
		for _, p := range c.processes {
			require.NoError(t, p.command.Process.Signal(syscall.SIGTERM))
			<-p.exited
			p.start(t)
			w.waitForProgress(t)
		}
		w.requireConsistency(t)
	})
}

func TestScreensOfAKilledProcessGoOffline(t *testing.T) {
	c := startCluster(t, 2)
	operator, screen := c.connectOperator(t), c.pairScreen(t)
	sockettest.Request[any](t, c.connectScreen(t, screen), "screen.report", sockettest.NewReport("Wrap up"))
	operator.WaitForScreenStatus(t, screen.ID, func(status api.PairedScreen) bool { return status.Report != nil })

	c.screenProcess.kill()
	c.Exec(t, `UPDATE screens SET last_seen = last_seen - interval '15 seconds'`)

	operator.WaitForScreenStatus(t, screen.ID, func(status api.PairedScreen) bool { return status.Link == api.ScreenLinkOffline })
}

func TestDeactivateCommandClosesTheMembersSocketsOnEveryProcess(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		var clients []*sockettest.Client
		for _, p := range c.processes {
			clients = append(clients, sockettest.Connect(t, p.getURL(), c.member.Token))
		}

		command := exec.Command(binaryPath, "member", "deactivate", "--email", c.member.Email)
		command.Env = c.operatorProcess.environment
		output, err := command.CombinedOutput()
		require.NoError(t, err, "%s", output)

		for _, client := range clients {
			client.RequireClosed(t, time.Second)
		}
	})
}
