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
	maxOffsetSeconds  = 14 * secondsPerHour
)

var (
	errNotTime = errors.New("is not a time. Write it like 22:15 or 10:15 PM")

	clockPattern        = regexp.MustCompile(`^(\d{1,2})(?:[:.,h]?(\d{2})(?::(\d{2})(?:[.,]\d+)?|\.00)?)? ?(?:([ap])\.? ?m?\.?|(h|hrs|uhr))?$`)
	hourPattern         = regexp.MustCompile(`^\d{1,2}$`)
	meridiemPattern     = regexp.MustCompile(`\d ?[ap]\.?m?\b`)
	dayFractionPattern  = regexp.MustCompile(`^0\.\d{2,}$`)
	rangePattern        = regexp.MustCompile(`-+|\b(?:to|until|till?)\b`)
	isoDateTimePattern  = regexp.MustCompile(`^(\d{4}-?\d\d-?\d\d)t`)
	offsetSuffixPattern = regexp.MustCompile(`(?:z|utc|gmt|[+-][\d:]+)$`)
	utcSuffixPattern    = regexp.MustCompile(` ?(?:utc|gmt)$`)
	namedClocks         = strings.NewReplacer(
		"12:00 midnight", "12am", "12 midnight", "12am", "midnight", "12am",
		"12:00 noon", "12pm", "12 noon", "12pm", "noon", "12pm", "midday", "12pm")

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
	// is24Hour marks a reading that no 12-hour clock shows, such as 19:00 or 07:00.
	is24Hour bool
}

// timeParser holds what a file's cells need in order to be read.
type timeParser struct {
	showDate    time.Time
	dateOrder   dateOrder
	numberStyle numberStyle
}

// parseRange reads a start cell. The end is nil unless the cell holds a range.
func (p timeParser) parseRange(text string) (start timeValue, end *timeValue, err error) {
	start, err = p.parseCell(text)
	if !errors.Is(err, errNotTime) || len(text) > maxTimeTextLength {
		return start, nil, err
	}
	text = normalizeTimeText(text)
	for _, bounds := range rangePattern.FindAllStringIndex(text, -1) {
		startText, endText := strings.TrimSpace(text[:bounds[0]]), strings.TrimSpace(text[bounds[1]:])
		if meridiemPattern.MatchString(text) {
			startText, endText = hourPattern.ReplaceAllString(startText, "$0:00"), hourPattern.ReplaceAllString(endText, "$0:00") // "7-8pm"
		}
		end, err := p.parseTime(endText)
		if err != nil {
			continue
		}
		if start, err := p.parseTime(startText); !errors.Is(err, errNotTime) {
			return start, &end, err
		}
	}
	return timeValue{}, nil, errNotTime
}

// parseCell reads a cell that holds one time.
func (p timeParser) parseCell(text string) (timeValue, error) {
	return p.parseTime(p.numberStyle.restoreZeros(text))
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
		if !isValid || p.isYear(text[index+1:]) || p.endsWithRangeStart(text[:index]) {
			continue
		}
		date, err := parseDate(strings.TrimSuffix(text[:index], " at"), p.showDate, p.dateOrder)
		if isNotDate(err) {
			continue
		}
		// Some programs export a time cell with the date of their epoch, in 1899 or 1900.
		if date.Year() > 1900 {
			value.date = date
		}
		return value, err
	}
	return timeValue{}, errNotTime
}

// isYear keeps "17 July 2027" from being read as 20:27.
func (p timeParser) isYear(text string) bool {
	year := parseDigits(text)
	return year >= p.showDate.Year()-1 && year <= p.showDate.Year()+1
}

// endsWithRangeStart keeps the start of "20.10 - 21.00" from being read as 20 October.
func (p timeParser) endsWithRangeStart(text string) bool {
	trimmedText := strings.TrimRight(text, " -")
	lastWord := trimmedText[strings.LastIndex(trimmedText, " ")+1:]
	_, isClock := parseClock(lastWord)
	return trimmedText != text && isClock && !p.isYear(lastWord)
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
	if len(text) < len("20060102T150405Z") || !offsetSuffixPattern.MatchString(text) {
		return time.Time{}, false
	}
	text = strings.ToUpper(utcSuffixPattern.ReplaceAllString(text, "z"))
	for _, layout := range instantLayouts {
		if instant, err := time.Parse(layout, text); err == nil {
			_, offsetSeconds := instant.Zone()
			return instant, max(offsetSeconds, -offsetSeconds) <= maxOffsetSeconds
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
	is24Hour := meridiem == "" && (hour > 12 || text[0] == '0' || match[5] != "")
	switch meridiem {
	case "a":
		hour %= 12
	case "p":
		hour = hour%12 + 12
	}
	return timeValue{clockSeconds: hour*secondsPerHour + minute*60 + second, hasMeridiem: meridiem != "", is24Hour: is24Hour}, true
}

// parseDayFraction reads a spreadsheet time cell that lost its format, such as 0.8125.
func parseDayFraction(text string) (timeValue, bool) {
	fraction, err := strconv.ParseFloat(text, 64)
	if err != nil || !dayFractionPattern.MatchString(text) {
		return timeValue{}, false
	}
	return timeValue{clockSeconds: int(math.Round(fraction*24*60)) * 60, is24Hour: true}, true
}

// formatHoursAndMinutes writes H:MM, or H:MM:SS when seconds remain.
func formatHoursAndMinutes(seconds int) string {
	text := fmt.Sprintf("%d:%02d", seconds/secondsPerHour, seconds/60%60)
	if seconds%60 != 0 {
		text += fmt.Sprintf(":%02d", seconds%60)
	}
	return text
}
