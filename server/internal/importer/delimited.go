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

	records := readRecords(text, delimiter, maxRecordCount+1)
	if len(records) > maxRecordCount {
		return table{}, errTooManyRows
	}
	return buildTable(records)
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
				records = appendRecord(records, lineNumber+line-1, cells)
				continue
			}
			parseError, isParseError := errors.AsType[*csv.ParseError](err)
			if !isParseError {
				return records // io.EOF: a strings.Reader has no other error.
			}
			var line string
			line, text, _ = strings.Cut(strings.TrimLeft(text[offset:], "\n"), "\n")
			lineNumber += parseError.StartLine
			records = appendRecord(records, lineNumber-1, splitMisquotedLine(line, delimiter, parseError))
			break
		}
	}
	return records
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
