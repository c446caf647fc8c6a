package importer

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// dateOrder says how a file writes a date such as 07/08/2027.
type dateOrder int

const (
	unknownOrder dateOrder = iota
	dayFirstOrder
	monthFirstOrder
)

var (
	errNotDate = errors.New("is not a date or a weekday")

	dateTokenPattern    = regexp.MustCompile(`\d+|\pL+`)
	numericDatePattern  = regexp.MustCompile(`(?:^|[^\d/.-])(\d{1,2})[/-](\d{1,2})[/-]\d{2,4}`)
	dottedDatePattern   = regexp.MustCompile(`\d\. ?\d`)
	dateSerialPattern   = regexp.MustCompile(`^\d{5}(?:\.\d+)?$`)
	midnightTimePattern = regexp.MustCompile(`[ t](?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)? ?am)$`)
	innerClockPattern   = regexp.MustCompile(`\d:\d`)
	dayNumberPattern    = regexp.MustCompile(`(?i)\bday \d{1,2}\b`)
	ignoredDateWords    = []string{"st", "nd", "rd", "th", "of", "the", "night", "evening"}
)

// dateParts holds the tokens of a date. Month is 0 unless it was named.
type dateParts struct {
	numbers []string
	month   time.Month
	weekday *time.Weekday
}

// detectDateOrder returns the order that the unambiguous dates in values agree on.
func detectDateOrder(values []string) dateOrder {
	var hasDayFirst, hasMonthFirst bool
	for _, value := range values {
		if match := numericDatePattern.FindStringSubmatch(truncateText(value, maxTimeTextLength)); match != nil {
			hasDayFirst = hasDayFirst || parseDigits(match[1]) > 12
			hasMonthFirst = hasMonthFirst || parseDigits(match[2]) > 12
		}
	}
	switch {
	case hasDayFirst == hasMonthFirst:
		return unknownOrder
	case hasDayFirst:
		return dayFirstOrder
	default:
		return monthFirstOrder
	}
}

// parseDate returns midnight UTC. A weekday alone, or a date with no year, is
// the one nearest to showDate.
func parseDate(text string, showDate time.Time, order dateOrder) (time.Time, error) {
	if len(text) > maxTimeTextLength {
		return time.Time{}, errNotDate
	}
	text = midnightTimePattern.ReplaceAllString(normalizeTimeText(text), "")
	if dateSerialPattern.MatchString(text) {
		return convertDateSerial(float64(parseDigits(text[:5])), false), nil
	}
	parts, isValid := splitDate(text)
	if !isValid || innerClockPattern.MatchString(text) {
		return time.Time{}, errNotDate
	}
	if len(parts.numbers) == 0 && parts.month == 0 && parts.weekday != nil {
		return showDate.AddDate(0, 0, (int(*parts.weekday-showDate.Weekday())+10)%7-3), nil
	}
	if dottedDatePattern.MatchString(text) && order == unknownOrder {
		order = dayFirstOrder // No locale writes the month first with periods.
	}

	candidates := parts.listCandidates(showDate)
	if len(candidates) == 2 && parts.weekday != nil {
		candidates = slices.DeleteFunc(candidates, func(date time.Time) bool { return date.Weekday() != *parts.weekday })
	}
	switch {
	case len(candidates) == 0:
		return time.Time{}, errNotDate
	case parts.weekday != nil && candidates[0].Weekday() != *parts.weekday:
		return time.Time{}, fmt.Errorf("has the wrong weekday: %s", candidates[0].Format("2 January 2006 is a Monday"))
	case len(candidates) == 1 || order == dayFirstOrder:
		return candidates[0], nil
	case order == monthFirstOrder:
		return candidates[1], nil
	default:
		return time.Time{}, fmt.Errorf("is an ambiguous date: %s or %s. Write the date as %s or %s",
			candidates[0].Format("2 January"), candidates[1].Format("2 January"),
			candidates[0].Format(time.DateOnly), candidates[1].Format(time.DateOnly))
	}
}

// isWeekdayOnly takes text that parseDate accepts.
func isWeekdayOnly(text string) bool {
	return !strings.ContainsAny(dayNumberPattern.ReplaceAllString(text, ""), "0123456789")
}

func splitDate(text string) (parts dateParts, isValid bool) {
	text = strings.Replace(dayNumberPattern.ReplaceAllString(text, ""), "weds", "wed", 1)
	for _, token := range dateTokenPattern.FindAllString(text, -1) {
		if token[0] >= '0' && token[0] <= '9' {
			parts.numbers = append(parts.numbers, token)
		} else if weekday, isFound := findName(token, time.Sunday, time.Saturday); isFound {
			parts.weekday = &weekday
		} else if month, isFound := findName(token, time.January, time.December); isFound {
			parts.month = month
		} else if !slices.Contains(ignoredDateWords, token) {
			return parts, false
		}
	}
	if len(parts.numbers) == 1 && len(parts.numbers[0]) == len("20060102") {
		digits := parts.numbers[0]
		parts.numbers = []string{digits[:4], digits[4:6], digits[6:]}
	}
	return parts, true
}

// findName matches an English weekday or month by its first three or more letters.
func findName[Name interface {
	time.Weekday | time.Month
	String() string
}](prefix string, first, last Name) (Name, bool) {
	for name := first; name <= last && len(prefix) >= 3; name++ {
		if strings.HasPrefix(strings.ToLower(name.String()), prefix) {
			return name, true
		}
	}
	return first, false
}

// listCandidates returns the distinct valid readings, day-first before month-first.
func (p dateParts) listCandidates(showDate time.Time) []time.Time {
	numbers, year := p.numbers, ""
	numberCount := 2
	if p.month != 0 {
		numberCount = 1
	}
	isYearFirst := len(numbers) == numberCount+1 && len(numbers[0]) == 4
	switch {
	case isYearFirst:
		year, numbers = numbers[0], numbers[1:]
	case len(numbers) == numberCount+1:
		year, numbers = numbers[numberCount], numbers[:numberCount]
	case len(numbers) == 1 && p.month == 0 && p.weekday != nil:
		return p.listDatesByWeekday(showDate)
	case len(numbers) != numberCount:
		return nil
	}

	var candidates []time.Time
	addCandidate := func(month time.Month, day string) {
		if date, isValid := buildDate(year, month, parseDigits(day), showDate); isValid && !slices.Contains(candidates, date) {
			candidates = append(candidates, date)
		}
	}
	if p.month != 0 {
		addCandidate(p.month, numbers[0])
		return candidates
	}
	if !isYearFirst {
		addCandidate(time.Month(parseDigits(numbers[1])), numbers[0])
	}
	addCandidate(time.Month(parseDigits(numbers[0])), numbers[1])
	return candidates
}

// listDatesByWeekday reads "Sat 17" as the date within two weeks of showDate.
func (p dateParts) listDatesByWeekday(showDate time.Time) []time.Time {
	for dayOffset := -13; dayOffset <= 13; dayOffset++ {
		date := showDate.AddDate(0, 0, dayOffset)
		if date.Weekday() == *p.weekday && date.Day() == parseDigits(p.numbers[0]) {
			return []time.Time{date}
		}
	}
	return nil
}

func buildDate(yearDigits string, month time.Month, day int, showDate time.Time) (date time.Time, isValid bool) {
	year := parseDigits(yearDigits)
	switch len(yearDigits) {
	case 0:
		year = showDate.Year() + int(showDate.Month()-month)/7
	case 2:
		year += 2000
	case 4:
	default:
		return date, false
	}
	date = time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return date, date.Month() == month && date.Day() == day
}

// parseDigits converts digits that a pattern matched. No digits give 0, and too
// many give the largest int, which every caller's range check refuses.
func parseDigits(digits string) int {
	value, _ := strconv.Atoi(digits)
	return value
}

func isNotDate(err error) bool {
	return errors.Is(err, errNotDate)
}
