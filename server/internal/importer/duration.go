package importer

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"
)

var (
	errNotDuration = errors.New("is not a length. Write it like 45, 1:15 or 1h15")

	numberPattern         = regexp.MustCompile(`^\d{1,6}(?:[.,]\d+)?$`)
	zeroFractionPattern   = regexp.MustCompile(`[.,]0+$`)
	ambiguousHoursPattern = regexp.MustCompile(`[.,](?:[01345]5|[1-4]0)$`)
	clockDurationPattern  = regexp.MustCompile(`^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?: ?(?:h|hrs?))?$`)
	unitDurationPattern   = regexp.MustCompile(`^(?:pt)?` +
		`(?:(\d{1,3}(?:[.,]\d{1,4})?) ?(?:h|hrs?|hours?)\.? ?)?` +
		`(?:(\d{1,6}) ?(?:m|mn|mins?|minutes?|'|′|’|$)\.? ?)?` +
		`(?:(\d{1,6}) ?(?:s|secs?|seconds?))?$`)
)

// parseDuration returns seconds. A bare number is in headingUnit, or in minutes
// when that is empty. "1.30" and "1.30h" are refused: each could be 90 or 78 minutes.
func parseDuration(text, headingUnit string) (int, error) {
	if len(text) > maxTimeTextLength {
		return 0, errNotDuration
	}
	text = normalizeTimeText(text)
	if numberPattern.MatchString(text) {
		if value, isValid := parseDayFraction(text); isValid && headingUnit == "" && len(text) > len("0.00") {
			return value.clockSeconds, nil
		}
		text = zeroFractionPattern.ReplaceAllString(text, "") + headingUnit
	}
	if match := clockDurationPattern.FindStringSubmatch(text); match != nil {
		return parseDigits(match[1])*secondsPerHour + parseDigits(match[2])*60 + parseDigits(match[3]), nil
	}
	match := unitDurationPattern.FindStringSubmatch(text)
	if match == nil || match[1]+match[2]+match[3] == "" || ambiguousHoursPattern.MatchString(match[1]) {
		return 0, errNotDuration
	}
	hours, err := strconv.ParseFloat("0"+strings.Replace(match[1], ",", ".", 1), 64)
	if err != nil {
		return 0, errNotDuration
	}
	return int(math.Round(hours*60))*60 + parseDigits(match[2])*60 + parseDigits(match[3]), nil
}
