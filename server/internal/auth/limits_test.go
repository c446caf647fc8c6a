package auth_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/servertest"
)

const uninvitedEmail = "stranger@example.test"

func requestCodes(t *testing.T, server *servertest.Server, email string, requestCount int) codeCounts {
	t.Helper()
	return servertest.SendConcurrently(requestCount, func(int) servertest.Response {
		return postCodeRequest(t, server.NewClient(""), email)
	})
}

func TestAddressGetsTenCodesAnHourAcrossProcesses(t *testing.T) {
	server, email := startWithInvitation(t)
	require.Equal(t, codeCounts{"": 6}, requestCodes(t, server, email, 6))
	require.Equal(t, codeCounts{"": 4, api.ErrorCodeRateLimited: 11}, requestCodes(t, server.StartPeer(t), email, 15))
	require.Equal(t, 10, server.Inbox.CountMail(email))
}

func TestRefusalNamesTheLimitAndTheWait(t *testing.T) {
	server, email := startWithInvitation(t)
	requestCodes(t, server, email, 10)
	response := postCodeRequest(t, server.NewClient(""), email)
	body := response.RequireError(t, apierror.RateLimited)
	require.Equal(t, "Too many unused sign-in codes for this address. The limit is 10 an hour.", body.Message)
	require.InDelta(t, 3600, *body.RetryAfterSeconds, 60)
	require.Equal(t, strconv.Itoa(*body.RetryAfterSeconds), response.Header.Get("Retry-After"))
}

func TestDailyLimitOutlastsTheHourlyOne(t *testing.T) {
	server, email := startWithInvitation(t)
	for range 2 {
		require.Equal(t, codeCounts{"": 10}, requestCodes(t, server, email, 10))
		expireShortWindows(t, server)
	}
	body := postCodeRequest(t, server.NewClient(""), email).RequireError(t, apierror.RateLimited)
	require.InDelta(t, 24*3600, *body.RetryAfterSeconds, 60)
}

func TestUsedCodesDoNotCountAgainstTheAddress(t *testing.T) {
	server, email := startWithInvitation(t)
	for range 10 {
		server.SignIn(t, email)
	}
	postCodeRequest(t, server.NewClient(""), email).RequireStatus(t, http.StatusNoContent)
}

func TestSMTPOutageDoesNotExhaustTheAddressLimit(t *testing.T) {
	server, email := startWithInvitation(t)
	server.Inbox.IsRefusing.Store(true)
	require.Equal(t, codeCounts{api.ErrorCodeMailFailed: 10}, requestCodes(t, server, email, 10))
	server.Inbox.IsRefusing.Store(false)
	postCodeRequest(t, server.NewClient(""), email).RequireStatus(t, http.StatusNoContent)
}

func TestCrewOfFiftySignsInTogetherFromOneAddress(t *testing.T) {
	server := servertest.Start(t)
	organizationID := server.CreateOrganization(t)
	emails := make([]string, 50)
	for index := range emails {
		emails[index] = server.InviteMember(t, organizationID, "Crew")
	}
	require.Equal(t, codeCounts{"": 50}, servertest.SendConcurrently(50, func(index int) servertest.Response {
		return postCodeRequest(t, server.NewClient(""), emails[index])
	}))
	codes := make([]string, len(emails))
	for index, email := range emails {
		codes[index] = server.Inbox.GetLatestCode(t, email)
	}
	require.Equal(t, codeCounts{"": 50}, servertest.SendConcurrently(50, func(index int) servertest.Response {
		return postVerification(t, server, emails[index], codes[index])
	}))
}

func TestAddressEnumerationIsLimitedPerClient(t *testing.T) {
	server := servertest.Start(t)
	require.Equal(t, codeCounts{api.ErrorCodeNotInvited: 300, api.ErrorCodeRateLimited: 5}, requestCodes(t, server, uninvitedEmail, 305))
}

func TestAddressEnumerationThroughVerificationIsLimitedPerClient(t *testing.T) {
	server := servertest.Start(t)
	counts := servertest.SendConcurrently(205, func(int) servertest.Response {
		return postVerification(t, server, uninvitedEmail, "000000")
	})
	require.Equal(t, codeCounts{api.ErrorCodeNotInvited: 200, api.ErrorCodeRateLimited: 5}, counts)
}

func TestWrongCodesAreLimitedPerClient(t *testing.T) {
	server, email := startWithInvitation(t)
	code := server.RequestCode(t, email)
	counts := servertest.SendConcurrently(205, func(int) servertest.Response {
		return postVerification(t, server, email, getWrongCode(code))
	})
	require.Equal(t, 5, counts[api.ErrorCodeRateLimited])
}

func TestBlockedSignInRequestsLeaveConnectionsForMembers(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	unlockTable := server.HoldLock(t, `LOCK TABLE rate_limits`)
	results := make(chan codeCounts)
	go func() { results <- requestCodes(t, server, uninvitedEmail, 20) }()
	server.WaitUntilBlocked(t, 1)

	for range 20 {
		member.Send(t, "GET", "/screens", nil).RequireStatus(t, http.StatusOK)
	}
	unlockTable()
	require.Equal(t, codeCounts{api.ErrorCodeNotInvited: 20}, <-results)
}

func TestClientIsIdentifiedByForwardingHeaderOnlyBehindATrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		options                     []servertest.Option
		firstHeader, secondHeader   string
		expectedErrorOfSecondHeader *apierror.Error
	}{
		"untrusted peer":        {nil, "192.0.2.1", "192.0.2.2", apierror.RateLimited},
		"another client":        {[]servertest.Option{trustLoopbackProxy}, "192.0.2.1", "192.0.2.2", apierror.NotInvited},
		"client-supplied entry": {[]servertest.Option{trustLoopbackProxy}, "192.0.2.1", "192.0.2.2, 192.0.2.1", apierror.RateLimited},
		"same IPv6 network":     {[]servertest.Option{trustLoopbackProxy}, "2001:db8::1", "2001:db8::2", apierror.RateLimited},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t, testCase.options...)
			postCodeRequest(t, newForwardedClient(server, testCase.firstHeader), uninvitedEmail).RequireError(t, apierror.NotInvited)
			exhaustLimits(t, server, "%")
			postCodeRequest(t, newForwardedClient(server, testCase.secondHeader), uninvitedEmail).RequireError(t, testCase.expectedErrorOfSecondHeader)
		})
	}
}
