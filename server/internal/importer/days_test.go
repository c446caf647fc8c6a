package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyTheShowDayIsTaken(t *testing.T) {
	for name, rows := range map[string]string{
		"weekdays":             "Thu,X,20:00\nFriday,A,20:00\nFRI,B,00:45\nSat,Y,20:00\nSat,Z,00:45",
		"calendar weekdays":    "Fri,X,00:45\nFri,A,20:00\nSat,B,00:45\nThu,Y,20:00\nThu,Z,21:00",
		"calendar dates":       "2027-07-16,X,00:45\n2027-07-15,Y,20:00\n16 July,A,20:00\n17-Jul-27,B,00:45\n17.7.2027,Z,20:00",
		"dates of the evening": "16/07/2027,A,20:00\n16/07/2027,B,00:45\n17/07/2027,X,20:00\n17/07/2027,Y,00:45\n07/08/2027,Z,20:00",
		"merged day cells":     "Fri 16th,A,20:00\n,B,00:45\nSat 17th,X,20:00\n,Y,TBA\n,Z,21:00",
		"day section rows":     "Friday\n,A,20:00\n,B,00:45\nSaturday 17 July\n,X,20:00\n,Y,21:00\n,Z,22:00",
		"numbered days":        "Day 1 - Friday\n,A,20:00\n,B,00:45\nSaturday (day 2)\n,X,20:00\nSunday night,Y,21:00\nWeds,Z,22:00",
		"dates in the start":   ",X,2027/07/16 05:59\n,A,2027/07/16 20:00\n,B,2027/07/17 00:45\n,Y,2027/07/17 06:00\n,Z,2027/07/17 20:00",
	} {
		t.Run(name, func(t *testing.T) {
			preview := previewText(t, createSnapshot("Main"), "Day,Act,Start\n"+rows)

			assert.Equal(t, []string{"A, Main, Fri 20:00, 285", "B, Main, Sat 00:45, 60"}, formatRows(preview))
			assert.Equal(t, 3, preview.OtherDayRowCount)
		})
	}
}

func TestAGuessAboutTimesAfterMidnightIsStated(t *testing.T) {
	for rows, expectedNotice := range map[string]string{
		"15 July,X,20:00\n16 July,A,20:00\n16 July,B,00:45": "Line 4 starts before 06:00, so its day could mean either night. It was read as Thursday night into Friday.",
		"Thu,X,20:00\nFri,A,20:00\nFri,B,00:45":             "Line 4 starts before 06:00, so its day could mean either night. It was read as Friday night into Saturday.",
	} {
		t.Run(rows, func(t *testing.T) {
			assert.Equal(t, []string{expectedNotice}, previewText(t, createSnapshot("Main"), "Day,Act,Start\n"+rows).Notices)
		})
	}
}

func TestTheFirstDaySectionMayStartAboveTheHeader(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Thursday\nAct,Time\nX,19:00-20:00\nFriday\nAct,Time\nA,19:00-20:00")

	assert.Equal(t, []string{"A, Main, Fri 19:00, 60"}, formatRows(preview))
}

func TestADateInTheTitleOfAFileWithNoSectionsIsIgnored(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Lineup\n3 July 2027\nAct,Time\nA,19:00-20:00")

	assert.Equal(t, []string{"A, Main, Fri 19:00, 60"}, formatRows(preview))
}

func TestRowsReadAsDaySectionsAreNamed(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Time\nA,19:00-20:00\nThursday,\nB,21:00-22:00")

	assert.Equal(t, []string{`Read as the day of the rows below: "Thursday".`}, preview.Notices)
}

func TestANoteBelowAnotherDayIsListed(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Start,Day\nA,19:00,Sunday\nTimes may change")

	assert.Equal(t, []string{"Line 3: the start is missing."}, formatRows(preview))
}

func TestADurationIsElapsedTimeAcrossAClockChange(t *testing.T) {
	preview := previewText(t, createSnapshotOn("2027-10-30", "Main"), "Act,Time\nA,00:30-02:30")

	assert.Equal(t, []string{"A, Main, Sun 00:30, 180"}, formatRows(preview))
}

func TestATimeThatAClockChangeSkipsIsRefused(t *testing.T) {
	preview := previewText(t, createSnapshotOn("2027-03-27", "Main"), "Act,Time\nA,01:30-03:00")

	assert.Equal(t, []string{"Line 2: 01:30 on 28 March does not exist in Europe/London, because the clocks go forward."}, formatRows(preview))
}
