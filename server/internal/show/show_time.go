package show

import (
	"regexp"
	"time"
	_ "time/tzdata" // A minimal container has no time zone files.

	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

const (
	// DayEndHour is the hour of the next date at which a show's day ends.
	DayEndHour = 6
	day        = 24 * time.Hour
	// RFC 3339 has four digits for the year.
	maxInstantYear = 9999
)

// time.LoadLocation also accepts any file of the system's zoneinfo directory,
// such as localtime and posix/UTC, which a device cannot resolve.
var timeZoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// LoadTimeZone returns the IANA time zone called name.
func LoadTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil || !timeZoneNamePattern.MatchString(name) || name == "Local" || name == "Factory" {
		return nil, newFieldError("timeZone", "must be an IANA time zone name, got %q", name)
	}
	return location, nil
}

// ResolveShowTime returns the instant of a local time on a show's day. It refuses
// a time that a clock change skips, and picks the first occurrence of a repeated one.
func ResolveShowTime(showDate time.Time, hour, minute int, location *time.Location) (time.Time, error) {
	wallClock := time.Date(showDate.Year(), showDate.Month(), showDate.Day(), hour, minute, 0, 0, time.UTC)
	if hour < DayEndHour {
		wallClock = wallClock.Add(day)
	}
	return resolveWallClock(wallClock, location)
}

// GetWallClock returns a time whose UTC fields read as the local time in location.
func GetWallClock(value time.Time, location *time.Location) time.Time {
	return value.UTC().Add(getOffset(value, location))
}

func getOffset(value time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := value.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}

// resolveWallClock is the inverse of GetWallClock. time.Date would shift a
// skipped time silently, and picks either occurrence of a repeated one.
func resolveWallClock(wallClock time.Time, location *time.Location) (time.Time, error) {
	// The offset before a change comes first, and gives the first occurrence.
	for _, distance := range []time.Duration{-day, day} {
		candidate := wallClock.Add(-getOffset(wallClock.Add(distance), location))
		if GetWallClock(candidate, location).Equal(wallClock) {
			return candidate, nil
		}
	}
	return time.Time{}, apierror.InvalidInput.WithMessage("%s does not exist on %s in %s, because the clocks go forward",
		wallClock.Format("15:04"), wallClock.Format(time.DateOnly), location)
}

// showDay is the date and time zone of a show.
type showDay struct {
	date     time.Time
	location *time.Location
}

// moveInstant returns the instant that has the same local time on target as value has on source.
func moveInstant(value instant.Instant, source, target showDay) (instant.Instant, error) {
	// time.Duration spans only 292 years.
	dayCount := (target.date.Unix() - source.date.Unix()) / int64(day.Seconds())
	moved, err := resolveWallClock(GetWallClock(value.Time, source.location).AddDate(0, 0, int(dayCount)), target.location)
	if err == nil && (moved.Year() < 1 || moved.Year() > maxInstantYear) {
		err = apierror.InvalidInput.WithMessage("plannedStart %s would move to the year %d", value, moved.Year())
	}
	return instant.New(moved), err
}
