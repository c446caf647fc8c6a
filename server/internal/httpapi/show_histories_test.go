package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
)

func TestCueHistoryPagesThroughEqualTimesWithoutLossOrRepeat(t *testing.T) {
	c := createShowClient(t)
	send := api.CueSend{IssuedAt: instant.Now(), StageID: c.created.Stages[0].ID, Kind: api.CueKindWrapUp}
	var expectedIDs []string
	for range 51 {
		send.ActionID = uuid.New()
		_, err := c.server.Store.SendCue(t.Context(), c.actor, send)
		require.NoError(t, err)
		expectedIDs = append(expectedIDs, send.ActionID.String())
	}
	slices.Sort(expectedIDs)
	slices.Reverse(expectedIDs)
	path := fmt.Sprintf("/stages/%s/cues", send.StageID)

	first := servertest.Decode[api.ListCues200JSONResponse](t, c.Send(t, "GET", path, nil), http.StatusOK)
	require.NotNil(t, first.NextCursor)
	second := servertest.Decode[api.ListCues200JSONResponse](t, c.Send(t, "GET", path+"?cursor="+url.QueryEscape(*first.NextCursor), nil), http.StatusOK)

	var ids []string
	for _, cue := range slices.Concat(first.Cues, second.Cues) {
		ids = append(ids, cue.ID.String())
	}
	assert.Equal(t, expectedIDs, ids)
	assert.Nil(t, second.NextCursor)
}

func TestEmergencyHistoryIsNewestFirstByIssuedAt(t *testing.T) {
	c := createShowClient(t)
	for text, age := range map[string]time.Duration{"Earlier": time.Minute, "Later": 0} {
		_, err := c.server.Store.RaiseEmergency(t.Context(), c.actor, api.EmergencyRaise{
			ActionID: uuid.New(), IssuedAt: instant.New(time.Now().Add(-age)), ShowID: c.created.Show.ID, EmergencyID: uuid.New(), Text: text,
		})
		require.NoError(t, err)
	}

	page := servertest.Decode[api.ListEmergencies200JSONResponse](t, c.Send(t, "GET", c.showPath+"/emergencies", nil), http.StatusOK)

	require.Len(t, page.Emergencies, 2)
	assert.Equal(t, "Later", page.Emergencies[0].Text)
}

func TestMalformedHistoryCursorIsRefused(t *testing.T) {
	c := createShowClient(t)

	c.Send(t, "GET", c.showPath+"/emergencies?cursor=page2", nil).RequireError(t, apierror.InvalidInput)
}
