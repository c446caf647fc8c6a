package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const delimiters = ",;\t|"

var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimitedText(data []byte) (table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), data)
	if err != nil {
		return table{}, fmt.Errorf("decode text: %w", err)
	}
	text := lineEndings.Replace(string(decoded))
	if strings.Count(text, "\x00") > len(text)/100+1 {
		return table{}, errFileFormat
	}

	var delimiter rune
	bestScore := -1
	for _, candidate := range delimiters {
		if strings.Count(text, string(candidate)) > maxCellCount {
			return table{}, errTooManyCells
		}
		header, _ := findHeader(readRecords(text, candidate, maxTitleRowCount))
		if score := header.getScore(); score > bestScore {
			delimiter, bestScore = candidate, score
		}
	}

	return buildTable(readRecords(text, delimiter, maxRecordCount+1))
}

// readRecords parses at most maxCount records. A line with invalid quoting is
// parsed alone, because a lenient reader would merge the following lines into it.
func readRecords(text string, delimiter rune, maxCount int) []record {
	var records []record
	lineNumber := 1
	for text != "" && len(records) < maxCount {
		reader := newCSVReader(text, delimiter)
		for len(records) < maxCount {
			offset := reader.InputOffset()
			cells, err := reader.Read()
			if err == nil {
				line, _ := reader.FieldPos(0)
				line += lineNumber - 1
				records = appendRecord(records, record{line, cells, describeJoinedLines(line, cells, delimiter)})
				continue
			}
			parseError, isParseError := errors.AsType[*csv.ParseError](err)
			if !isParseError {
				return records // io.EOF: a strings.Reader has no other error.
			}
			var line string
			line, text, _ = strings.Cut(strings.TrimLeft(text[offset:], "\n"), "\n")
			lineNumber += parseError.StartLine
			records = appendRecord(records, record{lineNumber: lineNumber - 1, cells: splitMisquotedLine(line, delimiter, parseError)})
			break
		}
	}
	return records
}

// describeJoinedLines returns a warning if a quoted cell may hold another row, as
// between two ditto marks, and otherwise "".
func describeJoinedLines(lineNumber int, cells []string, delimiter rune) string {
	for _, cell := range cells {
		if breakCount := strings.Count(cell, "\n"); breakCount > 0 && strings.Count(cell, string(delimiter)) >= len(cells)-1 {
			return fmt.Sprintf("Quotation marks join lines %d to %d into one row. Check that no set is lost.", lineNumber, lineNumber+breakCount)
		}
	}
	return ""
}

func splitMisquotedLine(line string, delimiter rune, parseError *csv.ParseError) []string {
	if errors.Is(parseError, csv.ErrBareQuote) {
		reader := newCSVReader(line, delimiter)
		reader.LazyQuotes = true
		if cells, err := reader.Read(); err == nil {
			return cells
		}
	}
	return strings.Split(line, string(delimiter))
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs this option would also remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
