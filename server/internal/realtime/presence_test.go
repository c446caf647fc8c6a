package realtime_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

func isOnline(screen api.PairedScreen) bool  { return screen.Link == api.ScreenLinkInternet }
func isOffline(screen api.PairedScreen) bool { return screen.Link == api.ScreenLinkOffline }
func hasReport(screen api.PairedScreen) bool { return screen.Report != nil }

func requireReport(t *testing.T, expected api.ScreenReport, screen api.PairedScreen) {
	t.Helper()
	var report api.ScreenReport
	require.NoError(t, json.Unmarshal(*screen.Report, &report))
	require.Equal(t, expected, report)
}

// createSilentScreen returns an online screen that no process has heard from since lastSeenAt.
func (f fixture) createSilentScreen(t *testing.T, lastSeenAt instant.Instant) servertest.Screen {
	t.Helper()
	screen := f.member.PairScreen(t, f.mainStage, api.ScreenRoleMonitor)
	f.operator.WaitForScreenStatus(t, screen.ID, func(api.PairedScreen) bool { return true })
	f.Exec(t, `UPDATE screens SET link = 'internet', last_seen = $2 WHERE id = $1`, screen.ID, lastSeenAt)
	return screen
}

func (f fixture) getLink(t *testing.T, screenID uuid.UUID) string {
	t.Helper()
	return servertest.QueryValue[string](t, f.Server, `SELECT link FROM screens WHERE id = $1`, screenID)
}

func getInstantAgo(duration time.Duration) instant.Instant {
	return instant.New(time.Now().Add(-duration))
}

func TestScreenSilentForMoreThan15SecondsGoesOfflineWithItsLastSeenTime(t *testing.T) {
	f := newFixture(t)
	lastSeenAt := getInstantAgo(14 * time.Second)

	screen := f.createSilentScreen(t, lastSeenAt)

	require.Equal(t, lastSeenAt, f.operator.WaitForScreenStatus(t, screen.ID, isOffline).LastSeenAt)
	require.Greater(t, time.Since(lastSeenAt.Time), 15*time.Second)
}

func TestScreenStaysOnlineAfterACleanClose(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)
	f.operator.WaitForScreenStatus(t, screen.ID, isOnline)

	client.Close()
	// This screen going offline shows that a sweep ran after the close.
	f.operator.WaitForScreenStatus(t, f.createSilentScreen(t, getInstantAgo(time.Minute)).ID, isOffline)

	require.Equal(t, "internet", f.getLink(t, screen.ID))
}

func TestScreenWhosePacketsVanishGoesOfflineWhileItsSocketIsOpen(t *testing.T) {
	f := newFixture(t)
	screen := f.createSilentScreen(t, getInstantAgo(time.Minute))
	f.operator.WaitForScreenStatus(t, screen.ID, isOffline)
	silentSocket, err := sockettest.DialRaw(f.URL, screen.Token)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, silentSocket.Close()) })
	f.operator.WaitForScreenStatus(t, screen.ID, isOnline)

	lastSeenAt := getInstantAgo(16 * time.Second)
	f.Exec(t, `UPDATE screens SET last_seen = $1`, lastSeenAt)

	require.Equal(t, lastSeenAt, f.operator.WaitForScreenStatus(t, screen.ID, isOffline).LastSeenAt)
}

func TestOfflineScreenComesOnlineWhenItConnects(t *testing.T) {
	f := newFixture(t)
	screen := f.createSilentScreen(t, getInstantAgo(time.Minute))
	f.operator.WaitForScreenStatus(t, screen.ID, isOffline)

	sockettest.Connect(t, f.URL, screen.Token)

	require.WithinDuration(t, time.Now(), f.operator.WaitForScreenStatus(t, screen.ID, isOnline).LastSeenAt.Time, sockettest.Timeout)
}

func TestPongAdvancesLastSeen(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)
	sentAt := time.Now()

	require.NoError(t, client.WriteText("3"))

	require.Eventually(t, func() bool {
		return servertest.QueryValue[bool](t, f.Server, `SELECT last_seen > $2 FROM screens WHERE id = $1`, screen.ID, sentAt)
	}, sockettest.Timeout, 20*time.Millisecond)
}

func TestReportReachesAMemberOnAnotherProcess(t *testing.T) {
	f := newFixture(t)
	screen := f.member.PairScreen(t, f.mainStage, api.ScreenRoleMonitor)
	report := sockettest.NewReport("Any text: \x00 \\ <b> 🎤")

	sockettest.Request[any](t, sockettest.Connect(t, f.StartPeer(t).URL, screen.Token), "screen.report", report)

	requireReport(t, report, f.operator.WaitForScreenStatus(t, screen.ID, hasReport))
}

func TestMemberWhoConnectsLaterGetsTheStoredReport(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)
	report := sockettest.NewReport("Two minutes")
	sockettest.Request[any](t, client, "screen.report", report)
	f.operator.WaitForScreenStatus(t, screen.ID, hasReport)

	hello := sockettest.Request[api.MemberHelloAcknowledgement](t, sockettest.Connect(t, f.URL, f.member.Token), "member.hello", JSON{})

	requireReport(t, report, hello.Screens[0])
}

func TestScreenHelloOmitsTheScreensOwnReport(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)
	sockettest.Request[any](t, client, "screen.report", sockettest.NewReport("Two minutes"))
	f.operator.WaitForScreenStatus(t, screen.ID, hasReport)

	require.Nil(t, sendHello(t, client).Screen.Report)
}

func TestReportOfALockedScreenIsWrittenOnceTheLockIsReleased(t *testing.T) {
	f := newFixture(t)
	lockedClient, lockedScreen := f.connectScreen(t, f.mainStage)
	otherClient, otherScreen := f.connectScreen(t, f.mainStage)
	tx, err := f.Store.Pool().Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `SELECT FROM screens WHERE id = $1 FOR UPDATE`, lockedScreen.ID)
	require.NoError(t, err)
	report := sockettest.NewReport("Locked")

	sockettest.Request[any](t, lockedClient, "screen.report", report)
	sockettest.Request[any](t, otherClient, "screen.report", sockettest.NewReport("Other"))
	f.operator.WaitForScreenStatus(t, otherScreen.ID, hasReport)
	require.NoError(t, tx.Rollback(t.Context()))

	requireReport(t, report, f.operator.WaitForScreenStatus(t, lockedScreen.ID, hasReport))
}

func TestReportPastALimitIsRefusedByName(t *testing.T) {
	f := newFixture(t)
	client, _ := f.connectScreen(t, f.mainStage)
	withSets := func(setCount int, artist string) api.ScreenReport {
		set := api.StageSet{Artist: artist, State: api.SetStatePending, PlannedStart: instant.Now()}
		report := sockettest.NewReport("")
		report.Content.Stage = &api.DisplayStage{Sets: slices.Repeat([]api.StageSet{set}, setCount)}
		return report
	}

	for expectedText, report := range map[string]api.ScreenReport{
		"at most 10 items":    withSets(11, "Act"),
		"at most 32768 bytes": withSets(1, strings.Repeat("a", 40_000)),
	} {
		refusal := client.RequestError(t, "screen.report", report)
		require.Equal(t, api.ActionErrorInvalidInput, refusal.Error)
		require.Contains(t, *refusal.Message, expectedText)
	}
}

func TestUnpairedScreenIsReportedAsRemoved(t *testing.T) {
	f := newFixture(t)
	screen := f.member.PairScreen(t, f.mainStage, api.ScreenRoleMonitor)

	f.member.Send(t, "DELETE", "/screens/"+screen.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	var removedIDs []uuid.UUID
	for len(removedIDs) == 0 {
		removedIDs = sockettest.WaitForEvent[api.ScreenStatus](t, f.operator, "screen.status").RemovedScreenIds
	}
	require.Equal(t, []uuid.UUID{screen.ID}, removedIDs)
}
