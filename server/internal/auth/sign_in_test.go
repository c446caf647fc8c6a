package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/config"
	"setcall/server/internal/servertest"
)

func TestMailedCodeSignsTheMemberIn(t *testing.T) {
	server, email := startWithInvitation(t)
	member := server.SignIn(t, email)
	require.Equal(t, []string{email, "Ana", "Harbor Festival"}, []string{member.Email, member.DisplayName, member.OrganizationName})
	member.Send(t, "GET", "/screens", nil).RequireStatus(t, http.StatusOK)
}

func TestUninvitedAddressGetsTheInviteOnlyMessageAndNoMail(t *testing.T) {
	server := servertest.Start(t)
	body := postCodeRequest(t, server.NewClient(""), "stranger@example.test").RequireError(t, apierror.NotInvited)
	require.Equal(t, "This account is invite-only; ask your organization admin.", body.Message)
	require.Zero(t, server.Inbox.CountMail("stranger@example.test"))
}

func TestAddressComparesWithoutCaseOrSurroundingSpaces(t *testing.T) {
	server, email := startWithInvitation(t)
	postCodeRequest(t, server.NewClient(""), "  "+strings.ToUpper(email)).RequireStatus(t, http.StatusNoContent)
	postVerification(t, server, strings.ToUpper(email)+"\n", server.Inbox.GetLatestCode(t, email)).RequireStatus(t, http.StatusOK)
}

func TestMalformedAddressIsInvalidInput(t *testing.T) {
	server := servertest.Start(t)
	for _, email := range []string{
		"", "ana", "Ana <ana@example.test>", "a@example.test, b@example.test",
		"a@example.test\r\nBcc: b@example.test", "a\x00@example.test", strings.Repeat("a", 250) + "@example.test",
	} {
		body := postCodeRequest(t, server.NewClient(""), email).RequireError(t, apierror.InvalidInput)
		require.Equal(t, new("email"), body.Field, "email %q", email)
	}
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	postVerification(t, server, email, " "+code[:3]+" "+code[3:]).RequireStatus(t, http.StatusOK)
}

func TestCodeLastsTenMinutes(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	require.InDelta(t, 600, servertest.QueryValue[float64](t, server, `SELECT extract(epoch FROM expires_at - now()) FROM sign_in_codes`), 30)
	server.Exec(t, `UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`)
	postVerification(t, server, email, code).RequireError(t, apierror.CodeExpired)
}

func TestCodeWorksOnceUnderConcurrentVerification(t *testing.T) {
	server, email := startWithInvitation(t)
	servers := []*servertest.Server{server, server.StartPeer(t)}
	code := server.RequestCode(t, email)
	counts := servertest.SendConcurrently(20, func(index int) servertest.Response {
		return postVerification(t, servers[index%2], email, code)
	})
	require.Equal(t, codeCounts{"": 1, api.ErrorCodeCodeExpired: 19}, counts)
}

func TestWrongCodeReportsTheAttemptsLeft(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	for _, expectedCount := range []int{4, 3, 2, 1} {
		body := postVerification(t, server, email, getWrongCode(code)).RequireError(t, apierror.CodeInvalid)
		require.Equal(t, &expectedCount, body.AttemptsLeft)
	}
	postVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestFiveConcurrentWrongAttemptsEndTheCode(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	counts := servertest.SendConcurrently(20, func(int) servertest.Response {
		return postVerification(t, server, email, getWrongCode(code))
	})
	require.Equal(t, codeCounts{api.ErrorCodeCodeInvalid: 4, api.ErrorCodeTooManyAttempts: 16}, counts)
	postVerification(t, server, email, code).RequireError(t, apierror.TooManyAttempts)
}

func TestNewCodeRestoresTheAttempts(t *testing.T) {
	server, email := startWithInvitation(t)
	server.RequestCode(t, email)
	server.Exec(t, `UPDATE sign_in_codes SET wrong_attempt_count = 5`)
	postVerification(t, server, email, server.RequestCode(t, email)).RequireStatus(t, http.StatusOK)
}

func TestNewCodeReplacesTheOldOne(t *testing.T) {
	server, email := startWithInvitation(t)
	oldCode := server.RequestCode(t, email)
	newCode := oldCode
	for newCode == oldCode {
		newCode = server.RequestCode(t, email)
	}
	postVerification(t, server, email, oldCode).RequireError(t, apierror.CodeInvalid)
}

func TestStoredHashDependsOnTheSecret(t *testing.T) {
	server, email := startWithInvitation(t)
	peer := server.StartPeer(t, func(settings *config.Server) { settings.TokenSecret += "other" })
	postVerification(t, peer, email, server.RequestCode(t, email)).RequireError(t, apierror.CodeInvalid)
}

func TestRefusedMailIsReportedAndKeepsThePreviousCode(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	server.Inbox.IsRefusing.Store(true)
	postCodeRequest(t, server.NewClient(""), email).RequireError(t, apierror.MailFailed)
	postVerification(t, server, email, code).RequireStatus(t, http.StatusOK)
}

func TestDeactivatedMemberCannotUseAMailedCode(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	_, err := server.Store.DeactivateMember(t.Context(), email)
	require.NoError(t, err)
	postVerification(t, server, email, code).RequireError(t, apierror.NotInvited)
}

func TestLogHoldsNoCodeOrToken(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	stageID := member.CreateShow(t, "Main").Stages[0].ID
	pairCode := member.CreatePairCode(t, stageID, api.ScreenRoleMonitor).Code
	pairing := servertest.Decode[api.PairScreen200JSONResponse](t, postPairing(t, server.NewClient(""), pairCode), http.StatusOK)
	member.Send(t, "GET", "/screens?token="+member.Token, nil).RequireStatus(t, http.StatusOK)

	log := server.GetLog()
	require.Contains(t, log, "POST /auth/verify")
	for _, secret := range []string{server.Inbox.GetLatestCode(t, member.Email), member.Token, pairCode, pairing.Token, pairing.Screen.LinkKey} {
		// The boundary keeps a code from matching the fraction of a timestamp.
		require.NotRegexp(t, `[^.0-9A-Z]`+secret, log)
	}
}
