// Package importer reads a running order from a spreadsheet and plans its
// changes to a show. It does no I/O. Its messages are shown to operators.
package importer

import (
	"bytes"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"setcall/server/internal/apierror"
)

const (
	// MaxFileBytes limits an uploaded file.
	MaxFileBytes = 5 << 20

	maxRowCount      = 10_000
	maxCellCount     = 1_000_000
	maxExpandedBytes = 16 << 20
	maxTitleRowCount = 100
	maxRecordCount   = maxTitleRowCount + maxRowCount
	maxQuotedLength  = 40
)

// ErrFileTooLarge refuses a file past MaxFileBytes.
var ErrFileTooLarge = apierror.TooLarge.WithMessage("The file is larger than the limit of %d MiB.", MaxFileBytes>>20)

var (
	errTooManyRows  = apierror.TooLarge.WithMessage("The file has more than the limit of 10,000 rows.")
	errTooManyCells = apierror.TooLarge.WithMessage("The file has more than the limit of 1,000,000 cells. Remove the unused columns.")
	errEmptyFile    = apierror.InvalidInput.WithMessage("The file is empty.")
	errFileFormat   = apierror.InvalidInput.WithMessage("This is not a readable CSV, TSV or .xlsx file. Save it again as .xlsx without a password, or as CSV UTF-8.")

	zipSignature = []byte("PK\x03\x04")
)

// record is a non-empty row of a file, without its trailing empty cells.
type record struct {
	lineNumber int
	cells      []string
	// warning is the reader's doubt about the row, or "".
	warning string
}

// table is a header and the records above and below it.
type table struct {
	titles  []record
	header  header
	records []record
	notices []string
}

func readTable(data []byte, day showDay) (table, error) {
	if len(data) > MaxFileBytes {
		return table{}, ErrFileTooLarge
	}
	if bytes.HasPrefix(data, zipSignature) {
		return readWorkbook(data, day)
	}
	return readDelimitedText(data)
}

func buildTable(records []record) (table, error) {
	if len(records) == 0 {
		return table{}, errEmptyFile
	}
	if len(records) > maxRecordCount {
		return table{}, errTooManyRows
	}
	header, headerIndex := findHeader(records)
	if err := header.validate(); err != nil {
		return table{}, err
	}
	titles := records[:headerIndex]
	// Printed schedules repeat the header on every page.
	records = slices.DeleteFunc(records[headerIndex+1:], func(candidate record) bool {
		return slices.Equal(candidate.cells, header.cells)
	})
	if len(records) == 0 {
		return table{}, apierror.InvalidInput.WithMessage("The file has no rows below the headings on line %d.", header.lineNumber)
	}
	if len(records) > maxRowCount {
		return table{}, errTooManyRows
	}
	result := table{titles: titles, header: header, records: records}
	if headings := header.listUnreadHeadings(); len(headings) > 0 {
		result.addNotice("Columns not read: %s.", quoteValues(headings))
	}
	return result, nil
}

func (t *table) addNotice(format string, arguments ...any) {
	t.notices = append(t.notices, fmt.Sprintf(format, arguments...))
}

// appendRecord normalizes the cells of source in place, and appends a copy unless all are empty.
func appendRecord(records []record, source record) []record {
	cellCount := 0
	for index, cell := range source.cells {
		source.cells[index] = collapseSpaces(cell)
		if source.cells[index] != "" {
			cellCount = index + 1
		}
	}
	if cellCount == 0 {
		return records
	}
	source.cells = slices.Clone(source.cells[:cellCount])
	return append(records, source)
}

var invisibleCharacters = strings.NewReplacer("\u200b", "", "\ufeff", "")

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(invisibleCharacters.Replace(text)), " ")
}

var (
	caseFolder       = cases.Fold()
	typographicMarks = strings.NewReplacer("’", "'", "‘", "'", "“", `"`, "”", `"`)
)

// foldName returns the key by which artists and stages are matched.
func foldName(name string) string {
	return caseFolder.String(norm.NFC.String(typographicMarks.Replace(collapseSpaces(name))))
}

func truncateText(text string, maxLength int) string {
	length := 0
	for byteIndex := range text {
		if length == maxLength {
			return text[:byteIndex] + "…"
		}
		length++
	}
	return text
}

// quoteValue formats a cell for a message.
func quoteValue(value string) string {
	return strconv.Quote(truncateText(value, maxQuotedLength))
}

func quoteValues(values []string) string {
	const maxValueCount = 12
	var quotedValues []string
	for _, value := range values {
		if len(quotedValues) == maxValueCount {
			quotedValues = append(quotedValues, "…")
			break
		}
		if value != "" {
			quotedValues = append(quotedValues, quoteValue(value))
		}
	}
	return strings.Join(quotedValues, ", ")
}
