package importer

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	secondsPerHour    = 3600
	secondsPerHalfDay = 12 * secondsPerHour
	secondsPerDay     = 24 * secondsPerHour
	maxTimeTextLength = 100
)

var (
	errNotTime = errors.New("is not a time. Write it like 22:15 or 10:15 PM")

	clockPattern       = regexp.MustCompile(`^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?|(h|hrs|uhr))?$`)
	dayFractionPattern = regexp.MustCompile(`^0\.\d{2,}$`)
	rangePattern       = regexp.MustCompile(`-|\bto\b|\buntil\b`)
	isoDateTimePattern = regexp.MustCompile(`^(\d{4}-?\d\d-?\d\d)t`)
	utcSuffixPattern   = regexp.MustCompile(` ?(?:utc|gmt)$`)
	namedClocks        = strings.NewReplacer("midnight", "12am", "noon", "12pm", "midday", "12pm")

	// "2027-07-17 22:00-01:00" is a range, so an offset after a space needs seconds.
	instantLayouts = []string{
		"2006-01-02T15:04:05Z07:00", "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07",
		"2006-01-02T15:04Z07:00", "2006-01-02T15:04Z0700", "20060102T150405Z0700",
		"2006-01-02 15:04:05Z07:00", "2006-01-02 15:04:05Z0700", "2006-01-02 15:04:05Z07", "2006-01-02 15:04:05 Z0700",
	}
)

// timeValue is a parsed time: an instant, or a clock reading with an optional date.
type timeValue struct {
	instant time.Time
	date    time.Time
	// clockSeconds passes 24 hours for a time such as 25:00.
	clockSeconds int
	hasMeridiem  bool
}

// timeParser holds what a file's cells need in order to be read.
type timeParser struct {
	showDate  time.Time
	dateOrder dateOrder
}

// parseRange reads a start cell. The end is nil unless the cell holds a range.
func (p timeParser) parseRange(text string) (start timeValue, end *timeValue, err error) {
	start, err = p.parseTime(text)
	if !errors.Is(err, errNotTime) || len(text) > maxTimeTextLength {
		return start, nil, err
	}
	text = normalizeTimeText(text)
	for _, bounds := range rangePattern.FindAllStringIndex(text, -1) {
		startText, endText := strings.TrimSpace(text[:bounds[0]]), strings.TrimSpace(text[bounds[1]:])
		end, endErr := p.parseTime(endText)
		if endErr != nil {
			continue
		}
		if end.hasMeridiem && len(startText) <= 2 {
			startText += ":00" // "7-8pm"
		}
		if start, err := p.parseTime(startText); !errors.Is(err, errNotTime) {
			return start, &end, err
		}
	}
	return timeValue{}, nil, errNotTime
}

func (p timeParser) parseTime(text string) (timeValue, error) {
	if len(text) > maxTimeTextLength {
		return timeValue{}, errNotTime
	}
	text = normalizeTimeText(text)
	if value, isValid := parseClock(text); isValid {
		return value, nil
	}
	if instant, isValid := parseInstant(text); isValid {
		return timeValue{instant: instant}, nil
	}
	if serial, err := strconv.ParseFloat(text, 64); err == nil && dateSerialPattern.MatchString(text) {
		text = convertDateSerial(serial, false).Format(time.DateTime)
	}
	text = isoDateTimePattern.ReplaceAllString(text, "$1 ")
	for index, character := range text {
		if character != ' ' {
			continue
		}
		value, isValid := parseClock(text[index+1:])
		if !isValid || isYear(text[index+1:], p.showDate) {
			continue
		}
		date, err := parseDate(strings.TrimSuffix(text[:index], " at"), p.showDate, p.dateOrder)
		if !isNotDate(err) {
			value.date = date
			return value, err
		}
	}
	return timeValue{}, errNotTime
}

// isYear keeps "17 July 2027" from being read as 20:27.
func isYear(text string, showDate time.Time) bool {
	return text == strconv.Itoa(showDate.Year())
}

func normalizeTimeText(text string) string {
	return namedClocks.Replace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) || character == '~' || character == '→' {
			return '-'
		}
		return unicode.ToLower(character)
	}, norm.NFKC.String(text)))
}

func parseInstant(text string) (time.Time, bool) {
	if len(text) < len("20060102T150405Z") {
		return time.Time{}, false
	}
	text = strings.ToUpper(utcSuffixPattern.ReplaceAllString(text, "z"))
	for _, layout := range instantLayouts {
		if instant, err := time.Parse(layout, text); err == nil {
			return instant, true
		}
	}
	return time.Time{}, false
}

func parseClock(text string) (timeValue, bool) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil || parseDigits(match[2]) > 59 {
		return parseDayFraction(text)
	}
	hour, minute, second := parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3])
	meridiem := match[4]
	// A bare "15" could be 15:00, or 00:15 without its leading zeros.
	isBareNumber := match[2] == "" && meridiem == "" && match[5] == ""
	if isBareNumber || hour > 47 || second > 59 || (meridiem == "a" && hour > 12) || (meridiem == "p" && hour > 23) {
		return timeValue{}, false
	}
	switch meridiem {
	case "a":
		hour %= 12
	case "p":
		hour = hour%12 + 12
	}
	return timeValue{clockSeconds: hour*secondsPerHour + minute*60 + second, hasMeridiem: meridiem != ""}, true
}

// parseDayFraction reads a spreadsheet time cell that lost its format, such as 0.8125.
func parseDayFraction(text string) (timeValue, bool) {
	fraction, err := strconv.ParseFloat(text, 64)
	if err != nil || !dayFractionPattern.MatchString(text) {
		return timeValue{}, false
	}
	return timeValue{clockSeconds: int(math.Round(fraction*24*60)) * 60}, true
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

// formatHoursAndMinutes writes H:MM, or H:MM:SS when seconds remain.
func formatHoursAndMinutes(seconds int) string {
	text := fmt.Sprintf("%d:%02d", seconds/secondsPerHour, seconds/60%60)
	if seconds%60 != 0 {
		text += fmt.Sprintf(":%02d", seconds%60)
	}
	return text
}
