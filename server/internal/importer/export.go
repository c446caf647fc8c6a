package importer

import (
	"bytes"
	"encoding/csv"
	"math"
	"regexp"
	"strconv"
	"time"

	"setcall/server/internal/api"
)

const wallTimeLayout = "2006-01-02 15:04"

// formulaPattern also matches leading apostrophes, so that escaping is reversible,
// and "//", which would import back as a comment.
// Names are trimmed, so none starts with a tab or a carriage return.
var formulaPattern = regexp.MustCompile(`^'*(?:[=+\-@]|//)`)

// ExportOrder writes a CSV file that imports back with no changes.
func ExportOrder(snapshot api.Snapshot) ([]byte, error) {
	day, err := newShowDay(snapshot.Show)
	if err != nil {
		return nil, err
	}
	records := [][]string{{"Stage", "Artist", "Start", "End", "Duration"}}
	for _, set := range listSets(snapshot.Stages) {
		records = append(records, []string{
			escapeFormula(set.stageName),
			escapeFormula(set.Artist),
			day.formatExactTime(set.PlannedStart.Time),
			day.formatExactTime(addSeconds(set.PlannedStart.Time, set.DurationSeconds)),
			formatDuration(set.DurationSeconds),
		})
	}
	return writeCSV(records)
}

// ExportReport writes one row a set, with local times and lengths in minutes.
func ExportReport(report api.ShowReport) ([]byte, error) {
	day, err := newShowDay(report.Show)
	if err != nil {
		return nil, err
	}
	formatActualTime := func(value *api.Instant) string {
		if value == nil {
			return ""
		}
		return day.toWallTime(value.Time).Format(time.DateTime)
	}
	records := [][]string{{
		"Stage", "Artist", "State", "Planned start", "Planned duration (min)", "Actual start", "Actual end",
		"Start delay (min)", "Extended (min)", "Paused (min)", "Overrun (min)",
	}}
	for _, stage := range report.Stages {
		for _, set := range stage.Sets {
			state, startDelay, overrun := string(set.State), "", ""
			if set.StartedAt != nil {
				startDelay = formatMinutes(set.StartedAt.Sub(set.PlannedStart.Time).Seconds())
			} else if set.State == api.SetStateDone {
				state = "skipped"
			}
			if set.OverrunSeconds != nil {
				overrun = formatMinutes(float64(*set.OverrunSeconds))
			}
			records = append(records, []string{
				escapeFormula(stage.Name), escapeFormula(set.Artist), state,
				formatActualTime(&set.PlannedStart), formatMinutes(float64(set.PlannedDurationSeconds)),
				formatActualTime(set.StartedAt), formatActualTime(set.EndedAt),
				startDelay, formatMinutes(float64(set.ExtendedSeconds)), formatMinutes(set.PausedTotalSeconds), overrun,
			})
		}
	}
	return writeCSV(records)
}

// formatExactTime adds seconds and an offset where a wall time would not import
// back as the same instant, as in the hour that a clock change repeats.
func (d showDay) formatExactTime(instant time.Time) string {
	wallTime := d.toWallTime(instant).Truncate(time.Minute)
	if resolved, err := d.toInstant(wallTime); err == nil && resolved.Equal(instant) {
		return wallTime.Format(wallTimeLayout)
	}
	return instant.In(d.location).Format(time.RFC3339Nano)
}

func formatDuration(seconds int) string {
	if seconds%60 == 0 {
		return strconv.Itoa(seconds / 60)
	}
	return formatHoursAndMinutes(seconds)
}

func formatMinutes(seconds float64) string {
	return strconv.FormatFloat(float64(int(math.Round(seconds/6)))/10, 'f', -1, 64)
}

func escapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func unescapeFormula(text string) string {
	if formulaPattern.MatchString(text) && text[0] == '\'' {
		return text[1:]
	}
	return text
}

// writeCSV starts with a byte order mark, without which Excel misreads UTF-8.
func writeCSV(records [][]string) ([]byte, error) {
	buffer := bytes.NewBufferString("\ufeff")
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	err := writer.WriteAll(records)
	return buffer.Bytes(), err
}
