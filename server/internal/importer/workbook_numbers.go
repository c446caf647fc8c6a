package importer

import (
	"cmp"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// A spreadsheet stores times as days.
const (
	maxTimeSerial = 2 // Past one day, for a time such as 25:00.
	minDateSerial = 10_000
	maxDateSerial = 100_000
)

type numberKey struct {
	columnIndex int
	storedText  string
}

// numberFormatter turns a sheet's stored numbers into text. excelize is slow to
// display a date or a time, so it is asked only about the numbers that need it,
// and once for equal numbers in a column.
type numberFormatter struct {
	header     header
	isDate1904 bool
	texts      map[numberKey]string

	displayedRows       *excelize.Rows
	displayedLineNumber int
	displayedCells      []string
}

// formatRow replaces the numbers in the header's columns, and a lone number, which may be a day section.
func (f *numberFormatter) formatRow(cells []string, lineNumber int) error {
	for index, cell := range cells {
		column := f.header.getColumn(index)
		value, err := strconv.ParseFloat(cell, 64)
		if err != nil || (column == "" && len(cells) > 1) {
			continue
		}
		// A typed time such as 22.15 has at most two decimal places.
		if (column == startColumn || column == endColumn) && roundTo(value, 2) != roundTo(value, 6) {
			cells[index] = cmp.Or(f.formatTime(value), cell)
			continue
		}
		key := numberKey{index, cell}
		if _, isCached := f.texts[key]; !isCached {
			if err := f.readDisplayedRow(lineNumber); err != nil {
				return err
			}
			if index >= len(f.displayedCells) {
				continue
			}
			f.texts[key] = f.formatNumber(value, f.displayedCells[index])
		}
		cells[index] = f.texts[key]
	}
	return nil
}

func (f *numberFormatter) readDisplayedRow(lineNumber int) (err error) {
	if f.displayedLineNumber == lineNumber {
		return nil
	}
	for f.displayedLineNumber < lineNumber && f.displayedRows.Next() {
		f.displayedLineNumber++
	}
	f.displayedCells, err = f.displayedRows.Columns()
	return err
}

// formatNumber writes dates and times in a form that does not depend on the author's locale.
func (f *numberFormatter) formatNumber(value float64, displayedText string) string {
	displayedValue, err := strconv.ParseFloat(displayedText, 64)
	switch {
	case err == nil && displayedValue != roundTo(displayedValue, 6):
		// A formula's 45 may be stored as 44.99999999999994.
		return strconv.FormatFloat(roundTo(displayedValue, 6), 'f', -1, 64)
	case err == nil:
		return displayedText
	case isDateSerial(value) && value == math.Trunc(value) && !strings.Contains(displayedText, ":"):
		return convertDateSerial(value, f.isDate1904).Format(time.DateOnly)
	case isDateSerial(value) || strings.ContainsAny(displayedText, ":/-"):
		return cmp.Or(f.formatTime(value), displayedText)
	default:
		return displayedText
	}
}

// formatTime returns "" for a value that is neither a time nor a date with a time.
func (f *numberFormatter) formatTime(value float64) string {
	switch {
	case isDateSerial(value):
		return convertDateSerial(value, f.isDate1904).Format(time.DateTime)
	case value >= 0 && value < maxTimeSerial:
		return formatHoursAndMinutes(int(math.Round(value * secondsPerDay)))
	default:
		return ""
	}
}

func isDateSerial(value float64) bool {
	return value >= minDateSerial && value < maxDateSerial
}

func roundTo(value float64, decimalCount int) float64 {
	return math.Round(value*math.Pow10(decimalCount)) / math.Pow10(decimalCount)
}

// convertDateSerial rounds to seconds, because a serial is a binary fraction.
func convertDateSerial(serial float64, isDate1904 bool) time.Time {
	epoch := time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	if isDate1904 {
		epoch = time.Date(1904, time.January, 1, 0, 0, 0, 0, time.UTC)
	}
	return epoch.Add(time.Duration(math.Round(serial*secondsPerDay)) * time.Second)
}
