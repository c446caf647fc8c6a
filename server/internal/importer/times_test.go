package importer_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var expectedStarts = map[string]string{
	"22:15": "Fri 22:15", "22.15": "Fri 22:15", "22h15": "Fri 22:15", "10:45:00 PM": "Fri 22:45", "7pm": "Fri 19:00",
	"7.30\u202fp.m.": "Fri 19:30", "12am": "Sat 00:00", "Noon": "Fri 12:00", "2330": "Fri 23:30", "130": "Sat 01:30",
	"25:00": "Sat 01:00", "24:00": "Sat 00:00", "05:59": "Sat 05:59", "06:00": "Fri 06:00", "0.8125": "Fri 19:30",
	"２２：１５": "Fri 22:15", "46584.8125": "Fri 19:30", "2027/07/16 19:45": "Fri 19:45", "2027-07-17 00:45": "Sat 00:45",
	"2027-07-16T19:45": "Fri 19:45", "2027-07-16T18:45:00.000Z": "Fri 19:45", "2027-07-16T14:45-04:00": "Fri 19:45",
	"2027-07-16 18:45:00 UTC": "Fri 19:45", "16/07/2027 19:45": "Fri 19:45", "7/16/27 7:45 PM": "Fri 19:45",
	"Fri 19:45": "Fri 19:45", "July 16, 2027 at 7:45pm": "Fri 19:45", "16 July 2027 - 19:45": "Fri 19:45", "16.07.27 - 19:45": "Fri 19:45",
	"22,15": "Fri 22:15", "19.45.00": "Fri 19:45", "12 noon": "Fri 12:00", "12:00 midnight": "Sat 00:00",
	"1899-12-30 19:45:00": "Fri 19:45", "1900-01-01 00:30:00": "Sat 00:30",
}

var expectedRanges = map[string]string{
	"22:00 - 00:00": "Fri 22:00, 120", "22:00\u00a0–\u00a000:00": "Fri 22:00, 120", "2200—2300": "Fri 22:00, 60",
	"22.00−22.40": "Fri 22:00, 40", "7-8pm": "Fri 19:00, 60", "11:30 to 12:15am": "Fri 23:30, 45", "10pm-11:00": "Fri 22:00, 60",
	"23:00-25:30": "Fri 23:00, 150", "05:30-06:30": "Sat 05:30, 60", "2027-07-16 22:00-01:00": "Fri 22:00, 180",
	"Fri 20.10 - 21.00": "Fri 20:10, 50", "2027-07-16 22:00:00-23:00": "Fri 22:00, 60", "7pm-8": "Fri 19:00, 60",
	"10pm till 11pm": "Fri 22:00, 60", "22:00 -- 23:00": "Fri 22:00, 60",
}

var expectedMinutes = map[string]string{
	"45": "45", "４５": "45", "45.0": "45", "45 min": "45", "45m": "45", "45'": "45", "1:15": "75", "01:15:30": "75.5", "1h15": "75",
	"1 hr 15 mins": "75", "1,5h": "90", "2 hours": "120", "PT1H15M": "75", "0.03125": "45", "600": "600",
}

func TestStartFormats(t *testing.T) {
	for text, expectedStart := range expectedStarts {
		t.Run(text, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act\tStart\tLength\nA\t"+text+"\t30")

			assert.Equal(t, []string{"A, Main, " + expectedStart + ", 30"}, formatRows(preview))
		})
	}
}

func TestRangeFormats(t *testing.T) {
	for text, expectedSlot := range expectedRanges {
		t.Run(text, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act\tTime\nA\t"+text)

			assert.Equal(t, []string{"A, Main, " + expectedSlot}, formatRows(preview))
		})
	}
}

// A start such as 20:10 or 12:30 also spells a day and a month.
func TestARangeIsReadAtEveryMinuteOfTheDay(t *testing.T) {
	for _, layout := range []string{"15:04", "15.04", "1504", "3:04 PM"} {
		t.Run(layout, func(t *testing.T) {
			for hour := 6; hour < 30; hour++ {
				text := "Act\tTime\n"
				var expectedRows []string
				for minute := range 60 {
					start := time.Date(2027, time.July, 16, hour, minute, 0, 0, london)
					text += fmt.Sprintf("A\t%s - %s\n", start.Format(layout), start.Add(45*time.Minute).Format(layout))
					expectedRows = append(expectedRows, formatSlot("A", "Main", start, 45*60))
				}

				require.Equal(t, expectedRows, formatRows(previewText(t, createSnapshot("Main"), text)))
			}
		})
	}
}

func TestZerosThatASpreadsheetRemovedFromTimesAreRestored(t *testing.T) {
	for name, rows := range map[string]string{
		"22.15": "A,22,22.3\nB,23.15,0\nC,0.3,1.1",
		"2215":  "A,2200,2230\nB,2315,0\nC,30,110",
	} {
		t.Run(name, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act,Start,End\n"+rows)

			assert.Equal(t, []string{"A, Main, Fri 22:00, 30", "B, Main, Fri 23:15, 45", "C, Main, Sat 00:30, 40"}, formatRows(preview))
		})
	}
}

func TestAMorningTimeIsMarkedUnlessTheFileUsesThe24HourClock(t *testing.T) {
	expectedWarnings := []string{"No AM or PM given, so 8:15 was read as AM. Check it."}
	for otherTime, expectedWarnings := range map[string][]string{
		"11:00": expectedWarnings, "7pm": expectedWarnings, "19:00": {}, "07:00": {},
	} {
		t.Run(otherTime, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act,Start,Length\nA,8:15,30\nB,"+otherTime+",30")

			assert.Equal(t, expectedWarnings, preview.Rows[0].Warnings)
		})
	}
}

func TestDurationFormats(t *testing.T) {
	for text, minutes := range expectedMinutes {
		t.Run(text, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act\tStart\tLength\nA\t19:00\t"+text)

			assert.Equal(t, []string{"A, Main, Fri 19:00, " + minutes}, formatRows(preview))
		})
	}
}

func TestABareDurationTakesTheUnitOfItsHeading(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Start,Length (hours)\nA,19:00,1.5")

	assert.Equal(t, []string{"A, Main, Fri 19:00, 90"}, formatRows(preview))
}

func TestAnInvalidRowNamesItsLineAndCause(t *testing.T) {
	for line, expectedError := range map[string]string{
		"A,TBA,20:00":                        `the start "TBA" is not a time`,
		"A,15,20:00":                         `the start "15" is not a time`,
		"A,16 July 2027,20:00":               `the start "16 July 2027" is not a time`,
		"A,16 July 2026,21:00":               `the start "16 July 2026" is not a time`,
		"A,16.07.27,18:00":                   `the start "16.07.27" is not a time`,
		"A,19:00\x9620:00":                   "the start \"19:00\ufffd20:00\" is not valid Unicode text",
		"A,19:00,,1.30h":                     `the duration "1.30h" is not a length`,
		"A,19:00,20:00,,Thu 16 July":         `the day "Thu 16 July" has the wrong weekday: 16 July 2027 is a Friday`,
		"// A,19:00,20:00":                   "this row is a comment",
		"A,19:00,late":                       `the end "late" is not a time`,
		"A":                                  "the start is missing",
		",19:00,20:00":                       "the artist is missing",
		"A,19:00,19:00":                      "the set has zero length",
		"A,19:00,,0":                         "the set has zero length",
		"A,19:00,,601":                       "the set lasts 601 minutes, more than the limit of 600",
		"A,19:00,18:00":                      "the set lasts 1380 minutes, more than the limit of 600",
		"A,19:00,,1.30":                      `the duration "1.30" is not a length`,
		"A,19:00,20:00,,07/08/2027":          `the day "07/08/2027" is an ambiguous date: 7 August or 8 July`,
		"A,07/08/2027 19:00,20:00":           `the start "07/08/2027 19:00" is an ambiguous date`,
		"A,19:00,20:00,,the 07/08.":          `the day "the 07/08." is an ambiguous date`,
		"A,19:00,20:00,,Day 1":               `the day "Day 1" is not a date or a weekday`,
		"Bj\xf6rn,19:00,20:00":               "the artist \"Bj\ufffdrn\" is not valid Unicode text",
		"A\x00,19:00,20:00":                  `the artist "A\x00" contains a control character`,
		fmt.Sprintf("%0121d,19:00,20:00", 0): "the artist is longer than the limit of 120 characters",
	} {
		t.Run(expectedError, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Act,Start,End,Length,Day\n"+line)

			assert.Contains(t, formatRows(preview)[0], "Line 2: "+expectedError)
		})
	}
}

func TestASetWithOnlyAStartRunsToTheNextOnItsStage(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Stage,Start\nC,Main,00:15\nB,Tent,23:30\nA,Main,23:00")

	assert.Equal(t, "A, Main, Fri 23:00, 75", formatRows(preview)[2])
	assert.Equal(t, []string{"No end given, so it runs to the next set. Check it."}, preview.Rows[2].Warnings)
}

func TestTheLastSetWithOnlyAStartIsMarkedForChecking(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Start\nA,23:00")

	assert.Equal(t, []string{"No end given and no later set, so it gets 60 min. Check it."}, preview.Rows[0].Warnings)
}

func TestAnEndWinsOverADifferentDuration(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Start,End,Length\nA,19:00,20:00,45")

	assert.Equal(t, []string{"A, Main, Fri 19:00, 60"}, formatRows(preview))
	assert.Equal(t, []string{"The duration says 45 min, but the end gives 60 min. The end was used."}, preview.Rows[0].Warnings)
}

func TestAnOverlapIsAWarning(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Time\nA,19:00-20:00\nB,19:55-21:00")

	assert.Equal(t, []string{"Overlaps A by 5 min."}, preview.Rows[1].Warnings)
}
