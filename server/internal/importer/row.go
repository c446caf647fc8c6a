package importer

import (
	"cmp"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"setcall/server/internal/api"
	"setcall/server/internal/show"
)

// row is a record as it was understood.
type row struct {
	api.ImportRow

	start *timeValue
	end   *timeValue
	// date comes from the day column, and is zero without one.
	date      time.Time
	isWeekday bool
	// statedSeconds comes from the duration column.
	statedSeconds *int
	// isOpenEnded marks a row with neither an end nor a duration.
	isOpenEnded bool
	isOtherDay  bool
}

func (r *row) addError(format string, arguments ...any) {
	r.Errors = append(r.Errors, fmt.Sprintf("Line %d: %s.", r.LineNumber, fmt.Sprintf(format, arguments...)))
}

func (r *row) addWarning(format string, arguments ...any) {
	r.Warnings = append(r.Warnings, fmt.Sprintf(format, arguments...))
}

func (r *row) isValid() bool {
	return len(r.Errors) == 0
}

// parseRows reads every cell, and leaves the placement in time to scheduleRows.
func parseRows(source table, day showDay) []*row {
	var datedCells []string
	for _, record := range source.records {
		datedCells = append(datedCells, source.header.getCell(record, dayColumn), source.header.getCell(record, startColumn))
	}
	parser := timeParser{showDate: day.date, dateOrder: detectDateOrder(datedCells)}

	rows := make([]*row, 0, len(source.records))
	dayText := ""
	for _, record := range source.records {
		if text, isSection := getDaySection(record, source.header, parser); isSection {
			dayText = text
			continue
		}
		// An empty day continues the one above, as under a merged cell.
		// A row with no start may be a note, which belongs to no day.
		rowDayText := truncateText(source.header.getCell(record, dayColumn), maxTimeTextLength)
		dayText = cmp.Or(rowDayText, dayText)
		if source.header.getCell(record, startColumn) != "" {
			rowDayText = dayText
		}
		rows = append(rows, parseRow(record, source.header, rowDayText, parser))
	}
	return rows
}

// getDaySection recognizes a row that holds only a day, such as "Saturday".
func getDaySection(source record, header header, parser timeParser) (text string, isSection bool) {
	text = source.cells[len(source.cells)-1]
	if strings.Join(source.cells, "") != text || dateSerialPattern.MatchString(text) {
		return "", false
	}
	if _, isClock := parseClock(text); isClock && header.getCell(source, startColumn) == text {
		return "", false
	}
	_, err := parseDate(text, parser.showDate, parser.dateOrder)
	return text, !isNotDate(err)
}

func parseRow(source record, header header, dayText string, parser timeParser) *row {
	result := &row{ImportRow: api.ImportRow{LineNumber: source.lineNumber, Errors: []string{}, Warnings: []string{}}}
	result.Artist = result.parseName(artistColumn, header.getCell(source, artistColumn))
	if header.hasColumn(stageColumn) {
		result.StageName = result.parseName(stageColumn, header.getCell(source, stageColumn))
	}
	result.parseTimes(source, header, parser)

	hasOwnDate := result.start != nil && (!result.start.date.IsZero() || !result.start.instant.IsZero())
	if dayText != "" && !hasOwnDate {
		date, err := parseDate(dayText, parser.showDate, parser.dateOrder)
		if err != nil {
			result.addError("the day %s %v", quoteValue(dayText), err)
			result.start = nil
		}
		result.date, result.isWeekday = date, !strings.ContainsAny(dayText, "0123456789")
	}
	if len(source.cells) > len(header.cells) {
		result.addWarning("Text after the last heading was left out: %s.", quoteValues(source.cells[len(header.cells):]))
	}
	return result
}

func (r *row) parseName(column column, cell string) string {
	cell = unescapeFormula(cell)
	name, err := show.NormalizeText(string(column), cell, show.MaxShortTextLength)
	switch {
	case cell == "":
		r.addError("the %s is missing", column)
	case strings.ContainsRune(cell, utf8.RuneError):
		r.addError("the %s %s is not valid Unicode text. Save the file as CSV UTF-8 or .xlsx", column, quoteValue(cell))
	case strings.ContainsFunc(cell, unicode.IsControl):
		r.addError("the %s %s contains a control character", column, quoteValue(cell))
	case err != nil:
		r.addError("the %s is longer than the limit of %d characters", column, show.MaxShortTextLength)
	default:
		return name
	}
	return truncateText(cell, show.MaxShortTextLength)
}

func (r *row) parseTimes(source record, header header, parser timeParser) {
	startText := header.getCell(source, startColumn)
	if start, end, err := parser.parseRange(startText); err == nil {
		r.start, r.end = &start, end
	} else if startText == "" {
		r.addError("the start is missing")
	} else {
		r.addError("the start %s %v", quoteValue(startText), err)
	}

	endText := getOptionalCell(source, header, endColumn)
	if endText != "" {
		if end, err := parser.parseTime(endText); err == nil {
			r.end = &end
		} else {
			r.addError("the end %s %v", quoteValue(endText), err)
		}
	}

	durationText := getOptionalCell(source, header, durationColumn)
	if durationText != "" {
		if seconds, err := parseDuration(durationText, header.durationUnit); err == nil {
			r.statedSeconds = &seconds
		} else {
			r.addError("the duration %s %v", quoteValue(durationText), err)
		}
	}

	r.isOpenEnded = r.end == nil && endText == "" && durationText == ""
	if r.start != nil && r.end != nil {
		inferMeridiem(r.start, r.end)
	}
}

// getOptionalCell reads a lone dash as an empty cell.
func getOptionalCell(source record, header header, column column) string {
	if cell := header.getCell(source, column); strings.Trim(cell, "-–—") != "" {
		return cell
	}
	return ""
}
