package postgres_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/servertest"
)

func TestCleanUpRemovesOnlyExpiredCredentials(t *testing.T) {
	for _, table := range []string{"sign_in_codes", "sessions", "rate_limits"} {
		t.Run(table, func(t *testing.T) {
			server := servertest.Start(t)
			server.RequestCode(t, server.SignInNewMember(t).Email)
			countRowsAfterCleanUp := func() int {
				require.NoError(t, server.Store.DeleteExpiredCredentials(t.Context()))
				return servertest.QueryValue[int](t, server, `SELECT count(*) FROM `+table)
			}
			require.Positive(t, countRowsAfterCleanUp())
			server.Exec(t, `UPDATE `+table+` SET expires_at = now()`)
			require.Zero(t, countRowsAfterCleanUp())
		})
	}
}

func TestPairCodesAreDeletedAfterADay(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	stageID := member.CreateShow(t, "Main").Stages[0].ID
	usedCode := member.CreatePairCode(t, stageID, api.ScreenRoleMonitor).Code
	unusedCode := member.CreatePairCode(t, stageID, api.ScreenRoleMonitor).Code
	postPairing := func(code string) servertest.Response {
		return server.NewClient("").Send(t, "POST", "/screens/pair", servertest.JSON{"code": code})
	}
	postPairing(usedCode).RequireStatus(t, http.StatusOK)

	server.Exec(t, `UPDATE screens SET code_expires_at = now() - interval '23 hours'`)
	require.NoError(t, server.Store.DeleteExpiredCredentials(t.Context()))
	postPairing(usedCode).RequireError(t, apierror.CodeUsed)
	postPairing(unusedCode).RequireError(t, apierror.CodeExpired)

	server.Exec(t, `UPDATE screens SET code_expires_at = now() - interval '25 hours'`)
	require.NoError(t, server.Store.DeleteExpiredCredentials(t.Context()))
	postPairing(usedCode).RequireError(t, apierror.CodeInvalid)
	postPairing(unusedCode).RequireError(t, apierror.CodeInvalid)
}

func TestCleanUpKeepsOnlyPairedScreens(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	stageID := member.CreateShow(t, "Main").Stages[0].ID
	pairedScreen := member.PairScreen(t, stageID, api.ScreenRoleMonitor)
	member.PairScreen(t, stageID, api.ScreenRoleMonitor).Send(t, "POST", "/screens/unpair", nil).RequireStatus(t, http.StatusNoContent)
	member.CreatePairCode(t, stageID, api.ScreenRoleMonitor)

	server.Exec(t, `UPDATE screens SET code_expires_at = now() - interval '25 hours'`)
	require.NoError(t, server.Store.DeleteExpiredCredentials(t.Context()))
	require.Equal(t, pairedScreen.ID, servertest.QueryValue[api.ID](t, server, `SELECT id FROM screens`))
}
