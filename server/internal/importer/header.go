package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"setcall/server/internal/apierror"
)

type column string

const (
	artistColumn   column = "artist"
	stageColumn    column = "stage"
	startColumn    column = "start"
	endColumn      column = "end"
	durationColumn column = "duration"
	dayColumn      column = "day"
)

// acceptedHeadings lists each column's headings in order of preference.
var acceptedHeadings = map[column][]string{
	artistColumn:   {"artist", "artists", "artist name", "act", "act name", "band", "performer", "name", "title"},
	stageColumn:    {"stage", "stage name", "location", "room", "venue"},
	startColumn:    {"start", "start time", "set start", "planned start", "starts", "time", "set time", "from"},
	endColumn:      {"end", "end time", "set end", "planned end", "ends", "finish", "finish time", "stop", "to", "until"},
	durationColumn: {"duration", "length", "set length", "minutes", "mins"},
	dayColumn:      {"date", "start date", "day", "weekday"},
}

var (
	columns = []column{artistColumn, stageColumn, startColumn, endColumn, durationColumn, dayColumn}
	// A remark is bracketed text or a trailing unit, as in "Length (min)" and "duration_minutes".
	headingRemarkPattern = regexp.MustCompile(`[(\[].*|[ _](?:in )?(?:min|mins|minutes|hours|seconds)$`)
	headingUnitPattern   = regexp.MustCompile(`[(\[ _](h|hrs|hours|s|sec|secs|seconds)[)\]]?$`)
	headingZonePattern   = regexp.MustCompile(`(?i)\b(?:utc|gmt)\b`)
	headingSpaces        = strings.NewReplacer(" ", "")
)

type header struct {
	record
	indexes map[column]int
	// repeatedHeading is set when a column's heading occurs twice.
	repeatedHeading string
	// durationUnit is the unit that the duration heading names, or "" for minutes.
	durationUnit string
}

// findHeader returns the first record that has the required columns, or else
// the one that looks most like a header.
func findHeader(records []record) (best header, bestIndex int) {
	for index, candidate := range records[:min(len(records), maxTitleRowCount)] {
		parsed := parseHeader(candidate)
		if parsed.hasRequiredColumns() {
			return parsed, index
		}
		if parsed.getScore() > best.getScore() {
			best, bestIndex = parsed, index
		}
	}
	return best, bestIndex
}

func parseHeader(source record) header {
	keys := make([]string, len(source.cells))
	for index, cell := range source.cells {
		keys[index] = getHeadingKey(cell)
	}
	parsed := header{record: source, indexes: map[column]int{}}
	for _, column := range columns {
		for _, heading := range acceptedHeadings[column] {
			key := headingSpaces.Replace(heading)
			index := slices.Index(keys, key)
			if index < 0 {
				continue
			}
			parsed.indexes[column] = index
			if slices.Contains(keys[index+1:], key) {
				parsed.repeatedHeading = source.cells[index]
			}
			break
		}
	}
	if match := headingUnitPattern.FindStringSubmatch(strings.ToLower(parsed.getCell(source, durationColumn))); match != nil {
		parsed.durationUnit = match[1]
	}
	return parsed
}

// getHeadingKey keeps only the letters, which also removes a leading "//".
func getHeadingKey(cell string) string {
	text := headingRemarkPattern.ReplaceAllString(strings.ToLower(truncateText(cell, maxQuotedLength)), "")
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) {
			return character
		}
		return -1
	}, text)
}

func (h header) hasColumn(column column) bool {
	_, isFound := h.indexes[column]
	return isFound
}

func (h header) hasRequiredColumns() bool {
	return h.hasColumn(artistColumn) && h.hasColumn(startColumn)
}

// getScore ranks candidates by recognized columns, then by cell count.
func (h header) getScore() int {
	return len(h.indexes)*maxCellCount + len(h.cells)
}

func (h header) getCell(source record, column column) string {
	if index, isFound := h.indexes[column]; isFound && index < len(source.cells) {
		return source.cells[index]
	}
	return ""
}

// listCells returns the cells of the given columns in every record.
func (h header) listCells(records []record, columns ...column) []string {
	var cells []string
	for _, source := range records {
		for _, column := range columns {
			cells = append(cells, h.getCell(source, column))
		}
	}
	return cells
}

// getColumn returns the column at a cell index, or "" if that index is not read.
func (h header) getColumn(index int) column {
	for column, columnIndex := range h.indexes {
		if columnIndex == index {
			return column
		}
	}
	return ""
}

func (h header) listUnreadHeadings() []string {
	var headings []string
	for index, cell := range h.cells {
		if cell != "" && h.getColumn(index) == "" {
			headings = append(headings, cell)
		}
	}
	return headings
}

func (h header) validate() error {
	var missingColumns, hints []string
	for _, column := range []column{artistColumn, startColumn} {
		if !h.hasColumn(column) {
			missingColumns = append(missingColumns, string(column))
			hints = append(hints, "Accepted for the "+string(column)+": "+strings.Join(acceptedHeadings[column], ", ")+".")
		}
	}
	if len(missingColumns) > 0 {
		return apierror.InvalidInput.WithMessage("There is no %s column. Headings found on line %d: %s. %s",
			strings.Join(missingColumns, " or "), h.lineNumber, quoteValues(h.cells), strings.Join(hints, " "))
	}
	for _, heading := range h.listCells([]record{h.record}, startColumn, endColumn) {
		if headingZonePattern.MatchString(heading) {
			return apierror.InvalidInput.WithMessage("The heading %s on line %d names a time zone, but times are read in the show's own. "+
				"Write local times, or times such as 2027-07-17T19:45Z, and remove the zone from the heading.", quoteValue(heading), h.lineNumber)
		}
	}
	if h.repeatedHeading != "" {
		return apierror.InvalidInput.WithMessage("Line %d has the heading %s twice. Put all sets in one table, one set a row.",
			h.lineNumber, quoteValue(h.repeatedHeading))
	}
	return nil
}
