package postgres_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"setcall/server/internal/api"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// raiseBackdatedEmergency returns the socket of the member who raised it.
func raiseBackdatedEmergency(t *testing.T, server *servertest.Server, emergencyAge, showDayEndAge time.Duration) *sockettest.Client {
	t.Helper()
	member := server.SignInNewMember(t)
	socket := sockettest.Connect(t, server.URL, member.Token)
	socket.Apply(t, "emergency.raise", api.EmergencyRaise{
		ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: member.CreateShow(t, "Main").Show.ID, EmergencyID: uuid.New(), Text: "Lightning",
	})
	server.Exec(t, `UPDATE emergencies SET raised_at = now() - $1::interval`, emergencyAge)

	// Pick the fixed-offset zone in which dayEnd falls between 06:00 and 07:00.
	dayEnd := time.Now().UTC().Add(-showDayEndAge)
	offsetHours := (6-dayEnd.Hour()+36)%24 - 12
	showDate := dayEnd.Add(time.Duration(offsetHours-24) * time.Hour).Format(time.DateOnly)
	server.Exec(t, `UPDATE shows SET date = $1, time_zone = $2`, showDate, fmt.Sprintf("Etc/GMT%+d", -offsetHours))
	return socket
}

func TestEmergencyIsClearedOnlyWhenItAndItsShowDayAreBothOld(t *testing.T) {
	for name, testCase := range map[string]struct {
		emergencyAge, showDayEndAge time.Duration
		expectedActive              bool
	}{
		"both old":         {49 * time.Hour, 49 * time.Hour, false},
		"recent emergency": {47 * time.Hour, 100 * time.Hour, true},
		"recent show day":  {100 * time.Hour, 46 * time.Hour, true},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			raiseBackdatedEmergency(t, server, testCase.emergencyAge, testCase.showDayEndAge)
			require.NoError(t, server.Store.ClearOldEmergencies(t.Context()))
			require.Equal(t, testCase.expectedActive, servertest.QueryValue[bool](t, server, `SELECT active FROM emergencies`))
		})
	}
}

func TestConcurrentJobRunsAnnounceAClearedEmergencyOnce(t *testing.T) {
	server := servertest.Start(t)
	socket := raiseBackdatedEmergency(t, server, 100*time.Hour, 100*time.Hour)
	var runs errgroup.Group
	for range 4 {
		runs.Go(func() error { return server.Store.ClearOldEmergencies(t.Context()) })
	}
	require.NoError(t, runs.Wait())

	require.False(t, sockettest.WaitForEvent[api.EmergencyChanged](t, socket, "emergency.cleared").Emergency.Active)
	// Notifications arrive in commit order, so a duplicate would precede this marker.
	room := broadcast.OrganizationRoom(servertest.QueryValue[uuid.UUID](t, server, `SELECT id FROM organizations`))
	marker := broadcast.Event{Name: "marker", Rooms: []broadcast.Room{room}}
	require.NoError(t, broadcast.Publish(t.Context(), server.Store.Pool(), broadcast.Message{Events: []broadcast.Event{marker}}))
	sockettest.WaitForEvent[any](t, socket, marker.Name)
	require.NotContains(t, socket.ListEventNames(), "emergency.cleared")
}
