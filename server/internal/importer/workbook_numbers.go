package importer

import (
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// A spreadsheet stores times as days. Smaller values are times of day or
// durations, and values in this range are dates.
const (
	minDateSerial = 10_000
	maxDateSerial = 100_000
)

type numberKey struct {
	columnIndex int
	storedValue string
}

// numberFormatter turns a sheet's stored numbers into text. excelize takes most
// of an import's time to display a number, so equal numbers in a column share one result.
type numberFormatter struct {
	isDate1904 bool
	texts      map[numberKey]string
}

// formatRow replaces the numbers in cells. displayedRows is at the same row.
func (f numberFormatter) formatRow(cells []string, displayedRows *excelize.Rows) (err error) {
	var displayedCells []string
	for index, cell := range cells {
		value, parseErr := strconv.ParseFloat(cell, 64)
		if parseErr != nil {
			continue
		}
		key := numberKey{index, cell}
		if text, isCached := f.texts[key]; isCached {
			cells[index] = text
			continue
		}
		if displayedCells == nil {
			if displayedCells, err = displayedRows.Columns(); err != nil {
				return err
			}
		}
		if index < len(displayedCells) {
			cells[index] = f.formatNumber(value, displayedCells[index])
			f.texts[key] = cells[index]
		}
	}
	return nil
}

// formatNumber writes dates and times in a form that does not depend on the author's locale.
func (f numberFormatter) formatNumber(serial float64, displayedValue string) string {
	if _, err := strconv.ParseFloat(displayedValue, 64); err == nil {
		return displayedValue
	}
	switch {
	case serial >= minDateSerial && serial < maxDateSerial:
		value := convertDateSerial(serial, f.isDate1904)
		if serial == math.Trunc(serial) && !strings.Contains(displayedValue, ":") {
			return value.Format(time.DateOnly)
		}
		return value.Format(time.DateTime)
	case serial >= 0 && serial < minDateSerial && strings.ContainsAny(displayedValue, ":/-"):
		return formatHoursAndMinutes(int(math.Round(serial * secondsPerDay)))
	default:
		return displayedValue
	}
}

// convertDateSerial rounds to seconds, because a serial is a binary fraction.
func convertDateSerial(serial float64, isDate1904 bool) time.Time {
	epoch := time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	if isDate1904 {
		epoch = time.Date(1904, time.January, 1, 0, 0, 0, 0, time.UTC)
	}
	return epoch.Add(time.Duration(math.Round(serial*secondsPerDay)) * time.Second)
}
