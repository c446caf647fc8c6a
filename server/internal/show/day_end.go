package show

import "time"

// GetDayEnd returns the instant at which the day of a show on showDate ends.
func GetDayEnd(showDate time.Time, location *time.Location) time.Time {
	return time.Date(showDate.Year(), showDate.Month(), showDate.Day()+1, DayEndHour, 0, 0, 0, location)
}
