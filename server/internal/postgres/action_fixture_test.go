package postgres_test

import (
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
)

// showFixture is a member and a show with the empty stages "Main" and "Tent".
type showFixture struct {
	*servertest.Server
	t              *testing.T
	member         servertest.Member
	actor          postgres.Actor
	showID         uuid.UUID
	mainID, tentID uuid.UUID
}

func createShowFixture(t *testing.T) showFixture {
	t.Helper()
	return createOrganizationFixture(t, servertest.Start(t))
}

func createOrganizationFixture(t *testing.T, server *servertest.Server) showFixture {
	t.Helper()
	member := server.SignInNewMember(t)
	snapshot := member.CreateShow(t, "Main", "Tent")
	return showFixture{
		Server: server, t: t, member: member, actor: getActor(member),
		showID: snapshot.Show.ID, mainID: snapshot.Stages[0].ID, tentID: snapshot.Stages[1].ID,
	}
}

func getActor(member servertest.Member) postgres.Actor {
	return postgres.Actor{OrganizationID: member.OrganizationID, ID: member.ID}
}

func (f showFixture) createColleague() postgres.Actor {
	return getActor(f.SignInColleague(f.t, f.member))
}

func (f showFixture) createOtherOrganization() showFixture {
	return createOrganizationFixture(f.t, f.Server)
}

func (f showFixture) pairMonitor(stageID uuid.UUID) postgres.Actor {
	screen := f.member.PairScreen(f.t, stageID, api.ScreenRoleMonitor)
	return postgres.Actor{OrganizationID: f.actor.OrganizationID, ID: screen.ID, IsScreen: true}
}

func (f showFixture) getSnapshot() api.Snapshot {
	f.t.Helper()
	snapshot, err := f.Store.GetSnapshot(f.t.Context(), f.actor.OrganizationID, f.showID)
	require.NoError(f.t, err)
	return snapshot
}

func (f showFixture) getMainStage() api.Stage {
	return f.getSnapshot().Stages[0]
}

func (f showFixture) getScreenHello(screen postgres.Actor) api.ScreenHelloAcknowledgement {
	f.t.Helper()
	hello, err := f.Store.GetScreenHello(f.t.Context(), screen.ID)
	require.NoError(f.t, err)
	return hello
}

func (f showFixture) getMemberHello() api.MemberHelloAcknowledgement {
	f.t.Helper()
	hello, err := f.Store.GetMemberHello(f.t.Context(), f.member.Member)
	require.NoError(f.t, err)
	return hello
}

// requireEvents takes the results of an action that must be accepted.
func (f showFixture) requireEvents(events []api.ServerEvent, err error) []api.ServerEvent {
	f.t.Helper()
	require.NoError(f.t, err)
	return events
}

func (f showFixture) sendSetCommand(command api.SetCommand) ([]api.ServerEvent, error) {
	return f.Store.ApplySetCommand(f.t.Context(), f.actor, command)
}

// createSet appends a pending set of 30 minutes.
func (f showFixture) createSet(stageID uuid.UUID, artist string) api.StageSet {
	f.t.Helper()
	events := f.requireEvents(f.sendSetCommand(newCreateCommand(stageID, artist)))
	sets := decodeOnlyEvent[api.OrderChanged](f.t, events, "order.changed").Sets
	return sets[len(sets)-1]
}

// applyCommand returns set as the command leaves it.
func (f showFixture) applyCommand(name api.SetCommandName, set api.StageSet, issuedAt instant.Instant) api.StageSet {
	f.t.Helper()
	command := newSetCommand(name, set)
	command.IssuedAt = issuedAt
	return decodeOnlyEvent[api.SetUpdated](f.t, f.requireEvents(f.sendSetCommand(command)), "set.updated").Sets[0]
}

func (f showFixture) createRunningSet(stageID uuid.UUID, artist string) api.StageSet {
	return f.applyCommand(api.SetCommandNameStart, f.createSet(stageID, artist), instant.Now())
}

func newCreateCommand(stageID uuid.UUID, artist string) api.SetCommand {
	return api.SetCommand{
		ActionID: uuid.New(), IssuedAt: instant.Now(), StageID: stageID, SetID: uuid.New(), Command: api.SetCommandNameCreate,
		Artist: &artist, DurationSeconds: new(1800), PlannedStart: new(instant.New(time.Date(2030, time.July, 5, 19, 0, 0, 0, time.UTC))),
	}
}

func newSetCommand(name api.SetCommandName, set api.StageSet) api.SetCommand {
	return api.SetCommand{
		ActionID: uuid.New(), IssuedAt: instant.Now(), StageID: set.StageID, SetID: set.ID, Command: name, Version: &set.Version,
	}
}

func getInstantFromNow(offset time.Duration) instant.Instant {
	return instant.New(time.Now().Add(offset))
}

func getArtists(sets []api.StageSet) []string {
	artists := []string{}
	for _, set := range sets {
		artists = append(artists, set.Artist)
	}
	return artists
}

func decodeOnlyEvent[Payload any](t *testing.T, events []api.ServerEvent, expectedName string) Payload {
	t.Helper()
	require.Len(t, events, 1)
	require.Equal(t, expectedName, events[0].Name)
	var payload Payload
	require.NoError(t, json.Unmarshal(events[0].Payload, &payload))
	return payload
}

// sendConcurrently calls send from callCount goroutines and returns the errors that are not nil.
func sendConcurrently(callCount int, send func(index int) ([]api.ServerEvent, error)) []error {
	results := make(chan error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() {
			if _, err := send(index); err != nil {
				results <- err
			}
		})
	}
	group.Wait()
	close(results)
	var failures []error
	for err := range results {
		failures = append(failures, err)
	}
	return failures
}
