package show_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

const london = "Europe/London"

func parseTime(t *testing.T, layout, text string) time.Time {
	value, err := time.Parse(layout, text)
	require.NoError(t, err)
	return value
}

func resolveShowTime(t *testing.T, date, timeZone string, hour, minute int) (time.Time, error) {
	location, err := show.LoadTimeZone(timeZone)
	require.NoError(t, err)
	return show.ResolveShowTime(parseTime(t, time.DateOnly, date), hour, minute, location)
}

func TestResolveShowTime(t *testing.T) {
	for _, c := range []struct {
		name, date, timeZone string
		hour, minute         int
		expectedInstant      string
	}{
		{"00:45 is on the next date", "2027-07-02", london, 0, 45, "2027-07-02T23:45:00Z"},
		{"06:00 is on the show's date", "2027-07-02", london, 6, 0, "2027-07-02T05:00:00Z"},
		{"a time after the clocks go forward uses the new offset", "2027-03-27", london, 2, 0, "2027-03-28T01:00:00Z"},
		{"a repeated time in London is its first occurrence", "2027-10-30", london, 1, 30, "2027-10-31T00:30:00Z"},
		{"a repeated time in Los Angeles is its first occurrence", "2027-11-06", "America/Los_Angeles", 1, 30, "2027-11-07T08:30:00Z"},
	} {
		t.Run(c.name, func(t *testing.T) {
			resolved, err := resolveShowTime(t, c.date, c.timeZone, c.hour, c.minute)

			require.NoError(t, err)
			assert.Equal(t, c.expectedInstant, resolved.Format(time.RFC3339))
		})
	}
}

func TestSkippedTimeIsRefusedByName(t *testing.T) {
	_, err := resolveShowTime(t, "2027-03-27", london, 1, 30)

	assert.ErrorContains(t, err, "01:30 does not exist on 2027-03-28 in Europe/London")
}

func TestLoadTimeZoneRefusesNamesThatADeviceCannotResolve(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Factory", "posix/UTC", "Mars/Olympus", "+01:00"} {
		_, err := show.LoadTimeZone(name)
		assert.ErrorIs(t, err, apierror.InvalidInput, name)
	}
}

// moveShow edits the date and time zone of a London show that has one set.
func moveShow(t *testing.T, oldDate, plannedStart, newDate, newTimeZone string) (show.Plan, error) {
	set := api.StageSet{Artist: "Mara", PlannedStart: instant.New(parseTime(t, time.RFC3339, plannedStart))}
	plan := show.Plan{Show: api.Show{TimeZone: london}, Stages: []api.Stage{{ID: uuid.New(), Sets: []api.StageSet{set}}}}
	plan.Show.Date.Time = parseTime(t, time.DateOnly, oldDate)
	request := api.UpdateShowRequest{Name: "Show", TimeZone: newTimeZone, Stages: []api.StageInput{{ID: &plan.Stages[0].ID, Name: "Main"}}}
	request.Date.Time = parseTime(t, time.DateOnly, newDate)
	return show.EditPlan(plan, request)
}

func TestEditKeepsLocalTimes(t *testing.T) {
	for _, c := range []struct{ name, oldDate, plannedStart, newDate, newTimeZone, expectedStart string }{
		{"in another time zone", "2027-07-02", "2027-07-02T19:00:00Z", "2027-07-02", "America/Los_Angeles", "2027-07-03T03:00:00Z"},
		{"after midnight", "2027-07-02", "2027-07-02T23:45:00Z", "2027-12-03", london, "2027-12-04T00:45:00Z"},
		{"on the night the clocks go forward", "2027-03-26", "2027-03-27T02:30:00Z", "2027-03-27", london, "2027-03-28T01:30:00Z"},
		{"on the night the clocks go back", "2027-10-29", "2027-10-30T00:30:00Z", "2027-10-30", london, "2027-10-31T00:30:00Z"},
		{"at the second 01:30 of an unchanged day", "2027-10-30", "2027-10-31T01:30:00Z", "2027-10-30", london, "2027-10-31T01:30:00Z"},
	} {
		t.Run(c.name, func(t *testing.T) {
			plan, err := moveShow(t, c.oldDate, c.plannedStart, c.newDate, c.newTimeZone)

			require.NoError(t, err)
			assert.Equal(t, c.expectedStart, plan.Stages[0].Sets[0].PlannedStart.Format(time.RFC3339))
		})
	}
}

func TestEditOntoASkippedTimeNamesTheSet(t *testing.T) {
	_, err := moveShow(t, "2027-03-26", "2027-03-27T01:30:00Z", "2027-03-27", london)

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.ErrorContains(t, err, "Mara: 01:30 does not exist")
}

func TestEditPastTheYear9999IsRefused(t *testing.T) {
	_, err := moveShow(t, "2027-03-26", "9999-12-31T20:00:00Z", "2027-03-27", london)

	assert.ErrorIs(t, err, apierror.InvalidInput)
}
