package importer

import (
	"fmt"
	"slices"
	"time"

	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

const defaultDurationSeconds = 60 * 60

// scheduleRows turns parsed times into instants and durations. It returns a
// notice for the first row that a guess about its night included or left out.
func scheduleRows(rows []*row, day showDay) (notices []string) {
	calendarEvidence := weighCalendarDates(rows)
	for _, row := range rows {
		if row.start == nil {
			row.isOtherDay = !row.date.IsZero() && !row.date.Equal(day.date)
			continue
		}
		isCalendarDate := calendarEvidence > 0 || (calendarEvidence == 0 && !row.isWeekday)
		startWallTime := row.getStartWallTime(day, isCalendarDate)
		row.schedule(day, startWallTime)

		if calendarEvidence == 0 && notices == nil && day.contains(startWallTime) != day.contains(row.getStartWallTime(day, !isCalendarDate)) {
			notices = append(notices, fmt.Sprintf("Line %d starts before 06:00, so its day could mean either night. It was read as %s night into %s.",
				row.LineNumber, getShowDate(startWallTime).Weekday(), startWallTime.Weekday()))
		}
	}
	return notices
}

// weighCalendarDates tells how a day column labels a Friday night's 00:45: it is
// positive when the file says Saturday, and negative when it says Friday. Only
// the first and last nights of a file show that.
func weighCalendarDates(rows []*row) int {
	hasDaytimeRows := map[time.Time]bool{}
	var nightDates []time.Time
	for _, row := range rows {
		switch {
		case row.start == nil || row.date.IsZero():
		case row.start.clockSeconds < dayStartSeconds:
			nightDates = append(nightDates, row.date)
		default:
			hasDaytimeRows[row.date] = true
		}
	}
	evidence := 0
	for _, date := range nightDates {
		if hasDaytimeRows[date.AddDate(0, 0, -1)] {
			evidence++
		}
		if hasDaytimeRows[date] {
			evidence--
		}
	}
	return evidence
}

func (r *row) getStartWallTime(day showDay, isCalendarDate bool) time.Time {
	if !r.start.instant.IsZero() {
		return day.toWallTime(r.start.instant)
	}
	date := r.date
	switch {
	case !r.start.date.IsZero():
		date, isCalendarDate = r.start.date, true
	case date.IsZero():
		date, isCalendarDate = day.date, false
	}
	if !isCalendarDate && r.start.clockSeconds < dayStartSeconds {
		date = date.AddDate(0, 0, 1)
	}
	return addSeconds(date, r.start.clockSeconds)
}

func (r *row) schedule(day showDay, startWallTime time.Time) {
	r.isOtherDay = !day.contains(startWallTime)
	start, isValid := r.resolveTime(day, *r.start, startWallTime)
	if !isValid {
		return
	}
	r.PlannedStart = new(instant.New(start))
	if r.end == nil {
		if r.statedSeconds != nil {
			r.setDuration(*r.statedSeconds)
		}
		return
	}

	endWallTime := addSeconds(r.end.date, r.end.clockSeconds)
	if r.end.date.IsZero() {
		endWallTime = addSeconds(truncateToDate(startWallTime), r.end.clockSeconds%secondsPerDay)
	}
	// A spreadsheet often gives a night's 00:30 the date of its evening.
	if endWallTime.Before(startWallTime) && truncateToDate(endWallTime).Equal(truncateToDate(startWallTime)) {
		endWallTime = endWallTime.AddDate(0, 0, 1)
	}
	end, isValid := r.resolveTime(day, *r.end, endWallTime)
	if !isValid {
		return
	}
	seconds := int(end.Sub(start).Round(time.Second).Seconds())
	r.setDuration(seconds)
	if r.statedSeconds != nil && *r.statedSeconds != seconds {
		r.addWarning("The duration says %d min, but the end gives %d min. The end was used.", *r.statedSeconds/60, seconds/60)
	}
}

func (r *row) resolveTime(day showDay, value timeValue, wallTime time.Time) (time.Time, bool) {
	if !value.instant.IsZero() {
		return value.instant, true
	}
	result, err := day.toInstant(wallTime)
	if err != nil {
		r.addError("%s does not exist in %s, because the clocks go forward", wallTime.Format("15:04 on 2 January"), day.location)
	}
	return result, err == nil
}

func (r *row) setDuration(seconds int) {
	switch {
	case seconds < 0:
		r.addError("the set ends before it starts")
	case seconds == 0:
		r.addError("the set has zero length")
	case seconds < show.MinDurationSeconds:
		r.addError("the set is shorter than 1 minute")
	case seconds > show.MaxDurationSeconds:
		r.addError("the set lasts %d minutes, more than the limit of %d", (seconds+59)/60, show.MaxDurationSeconds/60)
	default:
		r.DurationSeconds = &seconds
	}
}

// checkStageRows takes one stage's rows. It ends open-ended sets at the next
// start, refuses repeated rows and warns about overlaps.
func checkStageRows(rows []*row) {
	rows = slices.DeleteFunc(slices.Clone(rows), func(row *row) bool { return row.PlannedStart == nil })
	slices.SortStableFunc(rows, func(a, b *row) int { return a.PlannedStart.Compare(b.PlannedStart.Time) })

	type slot struct {
		artist string
		start  instant.Instant
	}
	lineNumbersBySlot := map[slot]int{}
	var previous *row
	nextIndex := 0
	for _, row := range rows {
		for nextIndex < len(rows) && !rows[nextIndex].PlannedStart.After(row.PlannedStart.Time) {
			nextIndex++
		}
		key := slot{foldName(row.Artist), *row.PlannedStart}
		switch lineNumber, isRepeated := lineNumbersBySlot[key]; {
		case isRepeated:
			row.isRepeated = true
			row.addError("this row repeats line %d", lineNumber)
		case row.isOpenEnded && nextIndex < len(rows):
			row.setDuration(int(rows[nextIndex].PlannedStart.Sub(row.PlannedStart.Time).Seconds()))
			row.addWarning("No end given, so it runs to the next set. Check it.")
		case row.isOpenEnded:
			row.setDuration(defaultDurationSeconds)
			row.addWarning("No end given and no later set, so it gets %d min. Check it.", defaultDurationSeconds/60)
		}
		if !row.isValid() {
			continue
		}
		lineNumbersBySlot[key] = row.LineNumber
		if previous != nil {
			if overlap := addSeconds(previous.PlannedStart.Time, *previous.DurationSeconds).Sub(row.PlannedStart.Time); overlap >= time.Minute {
				row.addWarning("Overlaps %s by %d min.", previous.Artist, int(overlap.Minutes()))
			}
		}
		previous = row
	}
}
