package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/servertest"
)

func TestSignInReturnsTheMember(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	require.Equal(t, "Ana", member.DisplayName)
	member.Send(t, "POST", "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)
}
