package importer

import (
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"setcall/server/internal/api"
	"setcall/server/internal/show"
)

var errNotUnicode = errors.New("is not valid Unicode text. Save the file as CSV UTF-8 or .xlsx")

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
	// isRepeated marks a row with the artist, stage and start of an earlier one.
	isRepeated bool
}

func (r *row) addError(format string, arguments ...any) {
	r.Errors = append(r.Errors, fmt.Sprintf("Line %d: %s.", r.LineNumber, fmt.Sprintf(format, arguments...)))
}

// addCellError names invalid Unicode in place of cause, which then only follows from it.
func (r *row) addCellError(column column, cell string, cause error) {
	if strings.ContainsRune(cell, utf8.RuneError) {
		cause = errNotUnicode
	}
	r.addError("the %s %s %v", column, quoteValue(cell), cause)
}

func (r *row) addWarning(format string, arguments ...any) {
	r.Warnings = append(r.Warnings, fmt.Sprintf(format, arguments...))
}

func (r *row) isValid() bool {
	return len(r.Errors) == 0
}

func parseRow(source record, header header, dayText, stageText string, parser timeParser) *row {
	result := &row{ImportRow: api.ImportRow{LineNumber: source.lineNumber, Errors: []string{}, Warnings: []string{}}}
	if strings.HasPrefix(source.cells[0], "//") {
		result.Artist = truncateText(strings.Join(source.cells, " "), maxQuotedLength)
		result.addError("this row is a comment")
		return result
	}
	if source.warning != "" {
		result.addWarning("%s", source.warning)
	}
	result.Artist = result.parseName(artistColumn, header.getCell(source, artistColumn))
	if header.hasColumn(stageColumn) {
		result.StageName = result.parseName(stageColumn, stageText)
	}
	result.parseTimes(source, header, parser)

	hasOwnDate := result.start != nil && (!result.start.date.IsZero() || !result.start.instant.IsZero())
	if dayText != "" && !hasOwnDate {
		date, err := parseDate(dayText, parser.showDate, parser.dateOrder)
		if err != nil {
			result.addCellError(dayColumn, dayText, err)
			result.start = nil
		}
		result.date, result.isWeekday = date, isWeekdayOnly(dayText)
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
		r.addCellError(column, cell, errNotUnicode)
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
		r.addCellError(startColumn, startText, err)
	}

	endText := getOptionalCell(source, header, endColumn)
	if endText != "" {
		if end, err := parser.parseCell(endText); err == nil {
			r.end = &end
		} else {
			r.addCellError(endColumn, endText, err)
		}
	}

	durationText := getOptionalCell(source, header, durationColumn)
	if durationText != "" {
		if seconds, err := parseDuration(durationText, header.durationUnit); err == nil {
			r.statedSeconds = &seconds
		} else {
			r.addCellError(durationColumn, durationText, err)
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
