package importer

import (
	"cmp"
	"slices"
	"strings"

	"setcall/server/internal/show"
)

// maxInheritedLength bounds the work that a long stage cell causes in each row
// below it. It leaves room for a name at the limit with decomposed accents.
const maxInheritedLength = 4 * show.MaxShortTextLength

// parseRows reads every cell, and leaves the placement in time to scheduleRows.
func (t *table) parseRows(day showDay) []*row {
	parser := timeParser{
		showDate:    day.date,
		dateOrder:   detectDateOrder(t.header.listCells(t.records, dayColumn, startColumn)),
		numberStyle: detectNumberStyle(t.header.listCells(t.records, startColumn, endColumn)),
	}
	hasStageSections := t.hasStageSections()
	if hasStageSections {
		t.addNotice("Rows with no stage take the stage above them.")
	}

	rows := make([]*row, 0, len(t.records))
	var sectionTexts []string
	dayText, stageText := t.getFirstDaySection(parser), ""
	for _, record := range t.records {
		if text, isSection := getDaySection(record, t.header, parser); isSection {
			dayText, sectionTexts = text, append(sectionTexts, text)
			continue
		}
		// An empty day continues the one above, as under a merged cell.
		// A row with no start may be a note, which belongs to no day.
		rowDayText := truncateText(t.header.getCell(record, dayColumn), maxTimeTextLength)
		dayText = cmp.Or(rowDayText, dayText)
		if t.header.getCell(record, startColumn) != "" {
			rowDayText = dayText
		}
		if text := t.header.getCell(record, stageColumn); text != "" || !hasStageSections {
			stageText = truncateText(text, maxInheritedLength)
		}
		rows = append(rows, parseRow(record, t.header, rowDayText, stageText, parser))
	}
	if len(sectionTexts) > 0 {
		t.addNotice("Read as the day of the rows below: %s.", quoteValues(sectionTexts))
	}
	warnAboutMissingMeridiem(rows)
	return rows
}

// hasStageSections reports whether a stage is written once for several rows, as
// in a merged cell. In any other file, an empty stage is an omission.
func (t *table) hasStageSections() bool {
	namedCount := len(slices.DeleteFunc(t.header.listCells(t.records, stageColumn), func(cell string) bool { return cell == "" }))
	return namedCount > 0 && namedCount*2 < len(t.records)
}

// getFirstDaySection returns the day above the header. Without further sections
// it returns "", because a date in a title may be the date of printing.
func (t *table) getFirstDaySection(parser timeParser) string {
	hasSections := slices.ContainsFunc(t.records, func(source record) bool {
		_, isSection := getDaySection(source, t.header, parser)
		return isSection
	})
	for _, title := range slices.Backward(t.titles) {
		if text, isSection := getDaySection(title, t.header, parser); isSection && hasSections {
			return text
		}
	}
	return ""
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
