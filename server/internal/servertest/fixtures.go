package servertest

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
)

// Member is a signed-in member.
type Member struct {
	*Client
	api.Member
}

// Screen is a paired screen.
type Screen struct {
	*Client
	api.PairedScreen
}

// CreateOrganization returns the id of a new organization.
func (s *Server) CreateOrganization(t testing.TB) uuid.UUID {
	t.Helper()
	organizationID, err := s.Store.CreateOrganization(t.Context(), "Harbor Festival")
	require.NoError(t, err)
	return organizationID
}

// InviteMember adds a member and returns their random address.
func (s *Server) InviteMember(t testing.TB, organizationID uuid.UUID, displayName string) (email string) {
	t.Helper()
	email = strings.ToLower(rand.Text()) + "@example.test"
	_, err := s.Store.InviteMember(t.Context(), organizationID, email, displayName)
	require.NoError(t, err)
	return email
}

// RequestCode requests a sign-in code and reads it from the inbox.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	s.NewClient("").Send(t, "POST", "/auth/code", JSON{"email": email}).RequireStatus(t, http.StatusNoContent)
	return s.Inbox.GetLatestCode(t, email)
}

// SignIn starts a new session for an invited address.
func (s *Server) SignIn(t testing.TB, email string) Member {
	t.Helper()
	response := s.NewClient("").Send(t, "POST", "/auth/verify", JSON{"email": email, "code": s.RequestCode(t, email)})
	session := Decode[api.VerifySignInCode200JSONResponse](t, response, http.StatusOK)
	return Member{Client: s.NewClient(session.Token), Member: session.Member}
}

// SignInNewMember signs in "Ana", the only member of a new organization.
func (s *Server) SignInNewMember(t testing.TB) Member {
	t.Helper()
	return s.SignIn(t, s.InviteMember(t, s.CreateOrganization(t), "Ana"))
}

// SignInColleague signs in "Ben", a new member of member's organization.
func (s *Server) SignInColleague(t testing.TB, member Member) Member {
	t.Helper()
	return s.SignIn(t, s.InviteMember(t, member.OrganizationID, "Ben"))
}

// CreateShow creates "Friday", on 2030-07-05 in Europe/London.
func (m Member) CreateShow(t testing.TB, stageNames ...string) api.Snapshot {
	t.Helper()
	body := JSON{"name": "Friday", "date": "2030-07-05", "timeZone": "Europe/London", "stageNames": stageNames}
	return Decode[api.Snapshot](t, m.Send(t, "POST", "/shows", body), http.StatusCreated)
}

// CreatePairCode creates the code of a screen that is named after its role.
func (m Member) CreatePairCode(t testing.TB, stageID uuid.UUID, role api.ScreenRole) api.CreatePairCode201JSONResponse {
	t.Helper()
	response := m.Send(t, "POST", "/screens/pair-codes", JSON{"stageId": stageID, "role": role, "name": role})
	return Decode[api.CreatePairCode201JSONResponse](t, response, http.StatusCreated)
}

// PairScreen pairs a new screen with the stage.
func (m Member) PairScreen(t testing.TB, stageID uuid.UUID, role api.ScreenRole) Screen {
	t.Helper()
	client := &Client{BaseURL: m.BaseURL}
	response := client.Send(t, "POST", "/screens/pair", JSON{"code": m.CreatePairCode(t, stageID, role).Code})
	pairing := Decode[api.PairScreen200JSONResponse](t, response, http.StatusOK)
	client.Token = pairing.Token
	return Screen{Client: client, PairedScreen: pairing.Screen}
}
