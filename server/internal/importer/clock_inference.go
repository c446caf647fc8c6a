package importer

import (
	"regexp"
	"slices"
	"strings"
)

// numberStyle says how a file writes the times that a spreadsheet takes for numbers.
type numberStyle int

const (
	unknownStyle   numberStyle = iota
	decimalStyle               // 22.15
	fourDigitStyle             // 2215
)

var (
	// The fractions .25, .5 and .75 are left out, because they may be parts of an hour.
	decimalTimePattern   = regexp.MustCompile(`^\d{1,2}[.,](?:[1-4]0?|[01345]5)$`)
	fourDigitTimePattern = regexp.MustCompile(`^\d{4}$`)
	shortDecimalPattern  = regexp.MustCompile(`^\d{1,2}[.,]\d$`)
)

// detectNumberStyle returns the style that the time cells in values agree on.
func detectNumberStyle(values []string) numberStyle {
	hasDecimal := slices.ContainsFunc(values, decimalTimePattern.MatchString)
	hasFourDigits := slices.ContainsFunc(values, fourDigitTimePattern.MatchString)
	switch {
	case hasDecimal == hasFourDigits:
		return unknownStyle
	case hasDecimal:
		return decimalStyle
	default:
		return fourDigitStyle
	}
}

// restoreZeros reverses a spreadsheet's shortening of 22.30 to 22.3, 22.00 to 22 and 0030 to 30.
func (s numberStyle) restoreZeros(text string) string {
	switch {
	case s == decimalStyle && shortDecimalPattern.MatchString(text):
		return text + "0"
	case s == decimalStyle && hourPattern.MatchString(text):
		return text + ".00"
	case s == fourDigitStyle && hourPattern.MatchString(text):
		return strings.Repeat("0", 4-len(text)) + text
	default:
		return text
	}
}

// inferMeridiem reads "7:30 - 8:15pm": when only one time has AM or PM, the
// other takes whichever gives the shorter set.
func inferMeridiem(start, end *timeValue) {
	if start.hasMeridiem == end.hasMeridiem || !start.instant.IsZero() || !end.instant.IsZero() {
		return
	}
	unmarked := start
	if start.hasMeridiem {
		unmarked = end
	}
	hour := unmarked.clockSeconds / secondsPerHour
	if hour >= 1 && hour <= 12 && (end.clockSeconds-start.clockSeconds+2*secondsPerDay)%secondsPerDay >= secondsPerHalfDay {
		unmarked.clockSeconds = (unmarked.clockSeconds + secondsPerHalfDay) % secondsPerDay
	}
}

// warnAboutMissingMeridiem marks starts such as 8:15, unless a time in the file shows the 24-hour clock.
func warnAboutMissingMeridiem(rows []*row) {
	if slices.ContainsFunc(rows, func(row *row) bool {
		return (row.start != nil && row.start.is24Hour) || (row.end != nil && row.end.is24Hour)
	}) {
		return
	}
	for _, row := range rows {
		if row.start == nil || !row.start.instant.IsZero() || row.start.clockSeconds >= secondsPerHalfDay {
			continue
		}
		if !row.start.hasMeridiem && (row.end == nil || !row.end.hasMeridiem) {
			row.addWarning("No AM or PM given, so %s was read as AM. Check it.", formatHoursAndMinutes(row.start.clockSeconds))
		}
	}
}
