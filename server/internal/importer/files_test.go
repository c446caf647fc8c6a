package importer_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"setcall/server/internal/apierror"
	"setcall/server/internal/importer"
)

const cleanFile = "Artist,Stage,Start,End\nKōji Static,Main,19:00,19:45\nDune Radio,Tent,23:30,00:45\n"

var cleanRows = []string{"Kōji Static, Main, Fri 19:00, 45", "Dune Radio, Tent, Fri 23:30, 75"}

func listFileVariants(t testing.TB) map[string]string {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanFile, ",", "\t"))
	require.NoError(t, err)
	return map[string]string{
		"clean":              cleanFile,
		"semicolons":         strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs":               strings.ReplaceAll(cleanFile, ",", "\t"),
		"padded cells":       strings.ReplaceAll(cleanFile, ",", "\u00a0, "),
		"CRLF":               strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanFile, "\n", "\r"),
		"byte order mark":    "\ufeff" + cleanFile,
		"UTF-16":             utf16File,
		"decomposed accents": strings.ReplaceAll(cleanFile, "ō", "o\u0304"),
		"title rows":         "Northlight; the \"final, final lineup\n\nVersion 3,,,\n" + cleanFile,
		"empty rows":         strings.ReplaceAll(cleanFile, "\n", "\n,,,\n\n"),
		"comment header":     "// Exported today\n// " + cleanFile,
		"repeated header":    strings.Replace(cleanFile, "Dune", "Artist,Stage,Start,End\nDune", 1),
		"short rows":         strings.Replace(cleanFile, "End", "End,Notes,Contact", 1),
		"other headings":     "FINISH,start_time,Room,ACT\n19:45,19:00,Main,Kōji Static\n00:45,23:30,Tent,Dune Radio",
		"set headings":       "Artists,Stage,Set start,Set end\nKōji Static,Main,19:00,19:45\nDune Radio,Tent,23:30,00:45",
		"artist and title":   "Title,Artist,Location,Time,Length (min)\nx,Kōji Static,Main,19:00,45\ny,Dune Radio,Tent,23:30,75",
		"line break in cell": strings.Replace(cleanFile, "Kōji Static", "\"Kōji\nStatic\"", 1),
		"workbook of text": buildWorkbook(t, sheet{"Lineup", [][]any{
			{"Northlight"}, {}, {"Artist", "Stage", "Time"}, {"Kōji Static", "Main", "19:00–19:45"}, {"Dune Radio", "Tent", "23:30–00:45"},
		}}),
		"workbook of time cells": buildWorkbook(t, sheet{"Lineup", [][]any{
			{"Artist", "Stage", "Day", "Start", "Duration"},
			{"Kōji Static", "Main", formattedCell{46584, "mm/dd/yy"}, formattedCell{0.7916666666, "h:mm AM/PM"}, formattedCell{0.03125, "[h]:mm"}},
			{"Dune Radio", "Tent", formattedCell{46584, "dddd"}, formattedCell{23.3, "0.00"}, 75},
		}}),
		"workbook of plain numbers": buildWorkbook(t, sheet{"Lineup", [][]any{
			{"Artist", "Stage", "Start", "Duration"},
			{"Kōji Static", "Main", formattedCell{1900, `00":"00`}, 44.99999999999994},
			{"Dune Radio", "Tent", 23.3, 75.00000000000011},
		}}),
		"workbook of date-time cells": buildWorkbook(t, sheet{"Lineup", [][]any{
			{"Artist", "Stage", "Start", "End"},
			{"Kōji Static", "Main", formattedCell{46584.7916666666, "m/d/yy h:mm"}, formattedCell{46584.8229166666, "hh:mm"}},
			{"Dune Radio", "Tent", 2330, formattedCell{1.03125, "[h]:mm"}},
		}}),
	}
}

func TestVariantsOfACleanFileGiveTheSameRows(t *testing.T) {
	for name, file := range listFileVariants(t) {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, cleanRows, formatRows(previewText(t, createSnapshot("Main"), file)))
		})
	}
}

func TestLineNumbersCountEveryLineOfTheFile(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Title\n\nArtist,Time\n\"A\nB\",19:00\n\n\"C,20:00\n\nD,21:00\n")

	var lineNumbers []int
	for _, row := range preview.Rows {
		lineNumbers = append(lineNumbers, row.LineNumber)
	}
	assert.Equal(t, []int{4, 7, 9}, lineNumbers)
}

func TestStrayQuotationMarksStayInTheirRow(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"),
		"Artist\tTime\n\"Odd\" Otto\t19:00-19:30\n12\" Club\t20:00-20:30\n\"Open\t21:00-21:30\nLast\t22:00-22:30\n")

	assert.Equal(t, []string{
		`"Odd" Otto, Main, Fri 19:00, 30`, `12" Club, Main, Fri 20:00, 30`, `"Open, Main, Fri 21:00, 30`, "Last, Main, Fri 22:00, 30",
	}, formatRows(preview))
}

func TestTextAfterTheLastHeadingIsMarked(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Time,Artist\n19:00-20:00,Salt, Ash & Ember\n")

	assert.Equal(t, []string{`Text after the last heading was left out: "Ash & Ember".`}, preview.Rows[0].Warnings)
}

func TestRowsMergedByQuotationMarksAreMarked(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Time,Notes\nA,19:00-20:00,\"\nB,20:00-21:00,\"\n")

	assert.Equal(t, []string{"Quotation marks join lines 2 to 3 into one row. Check that no set is lost."}, preview.Rows[0].Warnings)
}

func TestColumnsThatWereNotReadAreNamed(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), "Act,Festival day,Time,,Notes\nA,Sun,19:00-20:00")

	assert.Equal(t, []string{`Columns not read: "Festival day", "Notes".`}, preview.Notices)
}

func TestAStageWrittenOnceAppliesToTheRowsBelow(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"),
		"Stage,Act,Start,Length\nMain,A,19:00,30\n,B,20:00,30\n,C,21:00,30\nTent,D,19:00,30\n,E,20:00,30")

	var stageNames []string
	for _, row := range preview.Rows {
		stageNames = append(stageNames, row.StageName)
	}
	assert.Equal(t, []string{"Main", "Main", "Main", "Tent", "Tent"}, stageNames)
}

func TestAnEmptyStageAmongFilledOnesIsAnError(t *testing.T) {
	preview := previewText(t, createSnapshot("Main"), cleanFile+"Late Addition,,21:00,22:00")

	assert.Equal(t, []string{"Line 4: the stage is missing."}, preview.Rows[2].Errors)
}

func buildZipOfSpaces(t *testing.T, byteCount int) string {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(bytes.Repeat([]byte(" "), byteCount))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

// buildRepeatedTextWorkbook stores one long shared string, and shows it in every cell.
func buildRepeatedTextWorkbook(t *testing.T, rowCount, columnCount int) string {
	file := excelize.NewFile()
	cells := slices.Repeat([]string{strings.Repeat("a", 32_000)}, columnCount)
	for rowIndex := range rowCount {
		require.NoError(t, file.SetSheetRow("Sheet1", fmt.Sprint("A", rowIndex+1), &cells))
	}
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func TestAnUnusableFileIsRefusedWithItsCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		file            string
		expectedError   error
		expectedMessage string
	}{
		"empty":       {" \n", apierror.InvalidInput, "The file is empty."},
		"header only": {"Artist,Start\n", apierror.InvalidInput, "no rows below the headings on line 1"},
		"missing column": {
			"Lineup\nWho;Stage;Start\nA;Main;19:00", apierror.InvalidInput,
			`There is no artist column. Headings found on line 2: "Who", "Stage", "Start". Accepted for the artist: artist, `,
		},
		"tables side by side":       {"Time,Act,Time,Act\n19:00,A,19:00,B", apierror.InvalidInput, `heading "Time" twice`},
		"heading with a time zone":  {"Act,Start (UTC)\nA,19:00", apierror.InvalidInput, `"Start (UTC)" on line 1 names a time zone`},
		"binary":                    {"\xd0\xcf\x11\xe0\x00\x00\x00\x00", apierror.InvalidInput, "not a readable CSV"},
		"truncated workbook":        {buildLargeWorkbook(t, 1)[:500], apierror.InvalidInput, "not a readable CSV"},
		"too many bytes":            {strings.Repeat("a", importer.MaxFileBytes+1), apierror.TooLarge, "5 MiB"},
		"too many rows":             {buildLargeCSV(10_001), apierror.TooLarge, "10,000 rows"},
		"too many cells":            {strings.Repeat(",", 1_000_001), apierror.TooLarge, "1,000,000 cells"},
		"text repeated in a row":    {buildRepeatedTextWorkbook(t, 1, 530), apierror.TooLarge, "16 MiB"},
		"text repeated in a column": {buildRepeatedTextWorkbook(t, 530, 1), apierror.TooLarge, "16 MiB"},
		"expanding workbook":        {buildZipOfSpaces(t, 17<<20), apierror.TooLarge, "16 MiB"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := importer.Preview([]byte(testCase.file), createSnapshot("Main"), nil)

			require.ErrorIs(t, err, testCase.expectedError)
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestAFileAtTheRowLimitIsRead(t *testing.T) {
	assert.Len(t, previewText(t, createSnapshot("Stage 0"), buildLargeCSV(10_000)).Rows, 10_000)
}
