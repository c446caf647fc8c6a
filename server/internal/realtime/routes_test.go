package realtime_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/sockettest"
)

func TestClockSyncReturnsTheServersTime(t *testing.T) {
	f := newFixture(t)
	sentAt := time.Now().Truncate(time.Millisecond)

	serverTime := sockettest.Request[api.ClockSyncAcknowledgement](t, f.operator, "clock.sync", JSON{}).ServerTime

	require.WithinRange(t, serverTime.Time, sentAt, time.Now())
}

func TestUnknownEventIsAcknowledgedAsInvalid(t *testing.T) {
	require.Equal(t, api.ActionErrorInvalidInput, newFixture(t).operator.RequestError(t, "set.explode", JSON{}).Error)
}

func TestSchemaErrorNamesTheFieldAndItsLimit(t *testing.T) {
	f := newFixture(t)
	action := sockettest.NewSetCreation(f.mainStage, uuid.New())
	action["durationSeconds"] = 30

	refusal := f.operator.RequestError(t, "set.command", action)

	require.Equal(t, api.ActionErrorInvalidInput, refusal.Error)
	require.Equal(t, "durationSeconds: number must be at least 60", *refusal.Message)
}

func TestKeyInAnotherCaseDoesNotBypassTheSchema(t *testing.T) {
	f := newFixture(t)
	action := sockettest.NewSetCreation(f.mainStage, uuid.New())
	action["durationseconds"] = 1

	f.operator.Apply(t, "set.command", action)

	require.Equal(t, 1800, joinShow(t, f.operator, f.showID).Stages[0].Sets[0].DurationSeconds)
}

func TestEventsPastTheBurstAreAcknowledgedAsRateLimited(t *testing.T) {
	const eventCount = 900
	f := newFixture(t)
	client := sockettest.Connect(t, f.URL, f.member.Token)
	replies := make([]<-chan json.RawMessage, eventCount)
	for index := range replies {
		var err error
		replies[index], err = client.Send("clock.sync", JSON{})
		require.NoError(t, err)
	}
	client.RequestError(t, "clock.sync", JSON{})

	errorCodes := make([]api.ActionError, eventCount)
	for index, reply := range replies {
		var acknowledgement api.ErrorAcknowledgement
		require.NoError(t, json.Unmarshal(<-reply, &acknowledgement))
		errorCodes[index] = acknowledgement.Error
	}
	require.NotContains(t, errorCodes[:500], api.ActionErrorRateLimited)
	require.Contains(t, errorCodes[500:], api.ActionErrorRateLimited)
}

func TestPresetCueAcceptsNullForItsOptionalFields(t *testing.T) {
	f := newFixture(t)
	f.operator.Apply(t, "cue.send", JSON{
		"actionId": uuid.New(), "issuedAt": "2020-07-05T20:00:00+01:00", "stageId": f.mainStage,
		"kind": "wrap_up", "text": nil, "setId": nil, "screenId": nil,
	})
}
