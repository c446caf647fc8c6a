package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// pairingFixture is a show with one stage and one unused pair code.
type pairingFixture struct {
	api.CreatePairCode201JSONResponse
	server  *servertest.Server
	member  servertest.Member
	stageID api.ID
	device  *servertest.Client
}

func newPairingFixture(t *testing.T, options ...servertest.Option) pairingFixture {
	t.Helper()
	server := servertest.Start(t, options...)
	member := server.SignInNewMember(t)
	stageID := member.CreateShow(t, "Main").Stages[0].ID
	return pairingFixture{member.CreatePairCode(t, stageID, api.ScreenRoleBoard), server, member, stageID, server.NewClient("")}
}

func postPairing(t *testing.T, device *servertest.Client, code string) servertest.Response {
	t.Helper()
	return device.Send(t, "POST", "/screens/pair", servertest.JSON{"code": code})
}

func TestPairCodeHasSixDigitsAndLastsTenMinutes(t *testing.T) {
	fixture := newPairingFixture(t)
	require.Regexp(t, `^[0-9]{6}$`, fixture.Code)
	require.WithinDuration(t, time.Now().Add(10*time.Minute), fixture.ExpiresAt.Time, 30*time.Second)
}

func TestPairingReturnsTheScreenOfTheCode(t *testing.T) {
	fixture := newPairingFixture(t)
	screen := servertest.Decode[api.PairScreen200JSONResponse](t, postPairing(t, fixture.device, fixture.Code), http.StatusOK).Screen
	require.Equal(t, fixture.ScreenID, screen.ID)
	require.Equal(t, api.ScreenRoleBoard, screen.Role)
	require.Equal(t, new("Main"), screen.StageName)
	require.Regexp(t, `^[0-9a-f]{64}$`, screen.LinkKey)
}

func TestPairingIsAnnouncedToMembers(t *testing.T) {
	fixture := newPairingFixture(t)
	socket := sockettest.Connect(t, fixture.server.URL, fixture.member.Token)
	postPairing(t, fixture.device, fixture.Code).RequireStatus(t, http.StatusOK)
	require.Equal(t, fixture.ScreenID, sockettest.WaitForEvent[api.ScreenStatus](t, socket, "screen.status").Screens[0].ID)
}

func TestPairCodeWorksOnceWhenDevicesRace(t *testing.T) {
	fixture := newPairingFixture(t)
	devices := []*servertest.Client{fixture.device, fixture.server.StartPeer(t).NewClient("")}
	counts := servertest.SendConcurrently(10, func(index int) servertest.Response { return postPairing(t, devices[index%2], fixture.Code) })
	require.Equal(t, codeCounts{"": 1, api.ErrorCodeCodeUsed: 9}, counts)
}

func TestElevenMinuteOldPairCodeIsExpired(t *testing.T) {
	fixture := newPairingFixture(t)
	fixture.server.Exec(t, `UPDATE screens SET code_expires_at = code_expires_at - interval '11 minutes'`)
	postPairing(t, fixture.device, fixture.Code).RequireError(t, apierror.CodeExpired)
}

func TestWrongPairCodeIsInvalid(t *testing.T) {
	fixture := newPairingFixture(t)
	for _, code := range []string{getWrongCode(fixture.Code), "", "12345", "abcdef", "12345\x00"} {
		postPairing(t, fixture.device, code).RequireError(t, apierror.CodeInvalid)
	}
}

func TestWithdrawnPairCodeIsInvalid(t *testing.T) {
	fixture := newPairingFixture(t)
	fixture.member.Send(t, "DELETE", "/screens/"+fixture.ScreenID.String(), nil).RequireStatus(t, http.StatusNoContent)
	postPairing(t, fixture.device, fixture.Code).RequireError(t, apierror.CodeInvalid)
}

func TestLivePairCodeIsNotIssuedAgain(t *testing.T) {
	fixture := newPairingFixture(t)
	screen := api.CreatePairCodeJSONRequestBody{StageID: fixture.stageID, Role: api.ScreenRoleMonitor, Name: "Left"}
	_, err := fixture.server.Store.CreatePairCode(t.Context(), fixture.member.OrganizationID, screen, fixture.Code)
	require.ErrorIs(t, err, postgres.ErrPairCodeTaken)
}

func TestVenuePairsFiftyScreensFromOneAddressWithOneWrongCodeEach(t *testing.T) {
	fixture := newPairingFixture(t)
	servertest.SendConcurrently(50, func(int) servertest.Response { return postPairing(t, fixture.device, getWrongCode(fixture.Code)) })
	codes := make([]string, 50)
	for index := range codes {
		codes[index] = fixture.member.CreatePairCode(t, fixture.stageID, api.ScreenRoleMonitor).Code
	}
	counts := servertest.SendConcurrently(50, func(index int) servertest.Response { return postPairing(t, fixture.device, codes[index]) })
	require.Equal(t, codeCounts{"": 50}, counts)
}

func TestWrongPairCodesAreLimitedPerClient(t *testing.T) {
	fixture := newPairingFixture(t)
	counts := servertest.SendConcurrently(70, func(int) servertest.Response { return postPairing(t, fixture.device, getWrongCode(fixture.Code)) })
	require.Equal(t, codeCounts{api.ErrorCodeCodeInvalid: 60, api.ErrorCodeRateLimited: 10}, counts)
	postPairing(t, fixture.device, fixture.Code).RequireError(t, apierror.RateLimited)
}

func TestWrongPairCodesAreLimitedAcrossClients(t *testing.T) {
	fixture := newPairingFixture(t, trustLoopbackProxy)
	counts := servertest.SendConcurrently(310, func(index int) servertest.Response {
		return postPairing(t, newForwardedClient(fixture.server, fmt.Sprintf("192.0.2.%d", index%10)), getWrongCode(fixture.Code))
	})
	require.Equal(t, codeCounts{api.ErrorCodeCodeInvalid: 300, api.ErrorCodeRateLimited: 10}, counts)
}
