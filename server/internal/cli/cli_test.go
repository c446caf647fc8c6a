package cli_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/apierror"
	"setcall/server/internal/cli"
	"setcall/server/internal/config"
	"setcall/server/internal/servertest"
)

func setEnvironment(t *testing.T, settings config.Server) {
	t.Helper()
	t.Setenv("DATABASE_URL", settings.DatabaseURL)
	t.Setenv("SMTP_URL", settings.SMTPURL)
	t.Setenv("MAIL_FROM", settings.MailFrom)
	t.Setenv("LISTEN_ADDRESS", settings.ListenAddress)
	t.Setenv("TOKEN_SECRET", string(settings.TokenSecret))
	t.Setenv("UPLOAD_DIRECTORY", settings.UploadDirectory)
}

// startServer starts a server and points the commands at its database and inbox.
func startServer(t *testing.T) *servertest.Server {
	t.Helper()
	server := servertest.Start(t)
	setEnvironment(t, server.Settings)
	return server
}

// runCommand returns standard output on success, and standard error otherwise.
func runCommand(t *testing.T, expectedExitCode int, arguments ...string) string {
	t.Helper()
	var stdout, stderr bytes.Buffer
	require.Equal(t, expectedExitCode, cli.Run(t.Context(), arguments, &stdout, &stderr), "standard error: %s", &stderr)
	if expectedExitCode == 0 {
		return stdout.String()
	}
	require.Empty(t, stdout.String())
	return stderr.String()
}

func runInvitation(t *testing.T, expectedExitCode int, organizationID uuid.UUID, email string) string {
	t.Helper()
	return runCommand(t, expectedExitCode, "member", "invite", "--org", organizationID.String(), "--email", email, "--name", "Ana")
}

func TestOrgCreatePrintsOnlyTheID(t *testing.T) {
	server := startServer(t)
	output := runCommand(t, 0, "org", "create", "--name", "Dockside")
	require.Equal(t, servertest.QueryValue[string](t, server, `SELECT id::text FROM organizations`)+"\n", output)
}

func TestOrgListCountsActiveMembers(t *testing.T) {
	member := startServer(t).SignInNewMember(t)
	require.Regexp(t, member.OrganizationID.String()+` +Harbor Festival +1\n`, runCommand(t, 0, "org", "list"))
}

func TestInvitedMemberGetsMailAndCanSignIn(t *testing.T) {
	server := startServer(t)
	runInvitation(t, 0, server.CreateOrganization(t), " Ana@Example.test ")
	require.Equal(t, "Harbor Festival invited you to Setcall", server.Inbox.GetLatestMail(t, "ana@example.test").Subject)
	require.Equal(t, "Ana", server.SignIn(t, "ana@example.test").DisplayName)
}

func TestInvitationToASecondOrganizationIsRefusedByName(t *testing.T) {
	server := startServer(t)
	member := server.SignInNewMember(t)
	runCommand(t, 0, "member", "deactivate", "--email", member.Email)
	output := runInvitation(t, 1, server.CreateOrganization(t), member.Email)
	require.Contains(t, output, `already belongs to the organization "Harbor Festival"`)
	require.False(t, servertest.QueryValue[bool](t, server, `SELECT active FROM members`))
}

func TestInvitationReactivatesAMember(t *testing.T) {
	server := startServer(t)
	member := server.SignInNewMember(t)
	runCommand(t, 0, "member", "deactivate", "--email", member.Email)
	runInvitation(t, 0, member.OrganizationID, member.Email)
	require.Equal(t, member.ID, server.SignIn(t, member.Email).ID)
}

func TestUnsentInvitationFailsAndSaysHowToResend(t *testing.T) {
	server := startServer(t)
	server.Inbox.IsRefusing.Store(true)
	require.Contains(t, runInvitation(t, 1, server.CreateOrganization(t), "ana@example.test"), "run the command again")
}

func TestDeactivateRefusesNewCodes(t *testing.T) {
	server := startServer(t)
	member := server.SignInNewMember(t)
	require.Contains(t, runCommand(t, 0, "member", "deactivate", "--email", strings.ToUpper(member.Email)), "Sessions ended: 1.")
	server.NewClient("").Send(t, "POST", "/auth/code", servertest.JSON{"email": member.Email}).RequireError(t, apierror.NotInvited)
}

func TestRevokeSessionsLetsTheMemberSignInAgain(t *testing.T) {
	server := startServer(t)
	member := server.SignInNewMember(t)
	runCommand(t, 0, "member", "revoke-sessions", "--email", member.Email)
	member.Send(t, "GET", "/screens", nil).RequireError(t, apierror.Unauthorized)
	require.Equal(t, member.ID, server.SignIn(t, member.Email).ID)
}

func TestMemberListFiltersByOrganization(t *testing.T) {
	server := startServer(t)
	member, outsider := server.SignInNewMember(t), server.SignInNewMember(t)
	output := runCommand(t, 0, "member", "list", "--org", member.OrganizationID.String())
	require.Regexp(t, member.Email+` +Ana +Harbor Festival +active +[0-9-]{10} +1\n`, output)
	require.NotContains(t, output, outsider.Email)
	require.Contains(t, runCommand(t, 0, "member", "list"), outsider.Email)
}

func TestUnknownTargetExitsWithOne(t *testing.T) {
	startServer(t)
	require.Contains(t, runInvitation(t, 1, uuid.New(), "ana@example.test"), "no organization has the id")
	require.Contains(t, runCommand(t, 1, "member", "list", "--org", uuid.NewString()), "no organization has the id")
	require.Contains(t, runCommand(t, 1, "member", "deactivate", "--email", "ana@example.test"), "no member has the address")
}

func TestIncorrectUsageExitsWithTwo(t *testing.T) {
	startServer(t)
	for expectedMessage, arguments := range map[string][]string{
		`unknown command "remove"`:   {"member", "remove"},
		`"name" not set`:             {"org", "create"},
		"--name":                     {"org", "create", "--name", " "},
		"control characters":         {"org", "create", "--name", "Dock\r\nBcc: side"},
		"--org must be an id":        {"member", "list", "--org", "dockside"},
		"email must be an address":   {"member", "deactivate", "--email", "ana"},
		"unknown flag: --everywhere": {"migrate", "--everywhere"},
	} {
		require.Contains(t, runCommand(t, 2, arguments...), expectedMessage)
	}
}

func TestCommandsRefuseAnUnmigratedDatabase(t *testing.T) {
	startServer(t)
	t.Setenv("DATABASE_URL", servertest.CreateEmptyDatabase(t))
	require.Contains(t, runCommand(t, 1, "serve"), "run `setcall migrate`")
	require.Contains(t, runCommand(t, 1, "org", "list"), "run `setcall migrate`")
}

func TestMigrateIsIdempotent(t *testing.T) {
	t.Setenv("DATABASE_URL", servertest.CreateEmptyDatabase(t))
	runCommand(t, 0, "migrate")
	runCommand(t, 0, "migrate")
	require.Contains(t, runCommand(t, 0, "org", "list"), "NAME")
}

func TestServeNamesABadSettingWithoutItsSecret(t *testing.T) {
	server := startServer(t)
	for _, setting := range [][2]string{
		{"DATABASE_URL", ""},
		{"DATABASE_URL", "postgres://ana:hunter2@127.0.0.1:port/setcall"},
		{"TOKEN_SECRET", ""},
		{"TOKEN_SECRET", "hunter2"},
		{"SMTP_URL", "smtp://ana:hunter2@127.0.0.1:port"},
		{"SMTP_URL", "http://127.0.0.1"},
		{"MAIL_FROM", "setcall"},
		{"LISTEN_ADDRESS", server.Address},
		{"METRICS_ADDRESS", "9090"},
		{"TRUSTED_PROXIES", "proxy"},
		{"LOG_LEVEL", "verbose"},
		{"UPLOAD_DIRECTORY", "/dev/null/uploads"},
	} {
		t.Run(setting[0], func(t *testing.T) {
			t.Setenv(setting[0], setting[1])
			output := runCommand(t, 1, "serve")
			require.Contains(t, output, setting[0])
			require.NotContains(t, output, "hunter2")
		})
	}
}
