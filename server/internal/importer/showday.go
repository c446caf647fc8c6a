package importer

import (
	"fmt"
	"time"

	"setcall/server/internal/api"
	"setcall/server/internal/show"
)

const dayStartSeconds = show.DayEndHour * secondsPerHour

// showDay is the day from 06:00 on date to 06:00 on the next. In this package a
// wall time is a local date and time held in a UTC time.Time.
type showDay struct {
	date     time.Time
	location *time.Location
}

func newShowDay(source api.Show) (showDay, error) {
	location, err := show.LoadTimeZone(source.TimeZone)
	if err != nil {
		return showDay{}, fmt.Errorf("load time zone of show %s: %w", source.ID, err)
	}
	return showDay{date: source.Date.Time, location: location}, nil
}

func (d showDay) contains(wallTime time.Time) bool {
	return getShowDate(wallTime).Equal(d.date)
}

func (d showDay) toWallTime(instant time.Time) time.Time {
	return show.GetWallClock(instant, d.location)
}

// toInstant fails for a wall time that a clock change skips.
func (d showDay) toInstant(wallTime time.Time) (time.Time, error) {
	instant, err := show.ResolveShowTime(getShowDate(wallTime), wallTime.Hour(), wallTime.Minute(), d.location)
	return addSeconds(instant, wallTime.Second()), err
}

func getShowDate(wallTime time.Time) time.Time {
	return truncateToDate(addSeconds(wallTime, -dayStartSeconds))
}

func truncateToDate(wallTime time.Time) time.Time {
	return wallTime.Truncate(secondsPerDay * time.Second)
}

func addSeconds(value time.Time, seconds int) time.Time {
	return value.Add(time.Duration(seconds) * time.Second)
}
