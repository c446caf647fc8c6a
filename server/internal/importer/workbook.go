package importer

import (
	"bytes"
	"errors"

	"github.com/xuri/excelize/v2"

	"setcall/server/internal/apierror"
)

const maxSheetCount = 100

type sheet struct {
	name   string
	header header
}

type workbookReader struct {
	file       *excelize.File
	isDate1904 bool
	cellCount  int
	textBytes  int
}

func readWorkbook(data []byte, day showDay) (result table, err error) {
	if err := checkExpandedSize(data); err != nil {
		return table{}, err
	}
	// Equal limits keep excelize from writing temporary files.
	file, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return table{}, errFileFormat
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	properties, err := file.GetWorkbookProps()
	if err != nil {
		return table{}, errFileFormat
	}
	reader := workbookReader{file: file, isDate1904: properties.Date1904 != nil && *properties.Date1904}
	sheets, err := reader.listSheets()
	if err != nil {
		return table{}, err
	}
	chosenSheet, validNames := chooseSheet(sheets, day)
	records, err := reader.readRecords(chosenSheet, maxRecordCount+1)
	if err != nil {
		return table{}, err
	}
	result, err = buildTable(records)
	if len(validNames) > 1 {
		result.addNotice("Only the sheet %s was read, out of %s. Paste another sheet's rows to import them.",
			quoteValue(chosenSheet.name), quoteValues(validNames))
	}
	return result, err
}

// listSheets returns the visible sheets that have content. It fails if there is none.
func (r *workbookReader) listSheets() ([]sheet, error) {
	names := r.file.GetSheetList()
	if len(names) > maxSheetCount {
		return nil, apierror.TooLarge.WithMessage("The workbook has more than the limit of %d sheets.", maxSheetCount)
	}
	var sheets []sheet
	for _, name := range names {
		if isVisible, err := r.file.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		records, err := r.readRecords(sheet{name: name}, maxTitleRowCount)
		if err != nil {
			return nil, err
		}
		if len(records) > 0 {
			header, _ := findHeader(records)
			sheets = append(sheets, sheet{name, header})
		}
	}
	if len(sheets) == 0 {
		return nil, errEmptyFile
	}
	return sheets, nil
}

// chooseSheet prefers, among the sheets with a valid header, one named for the
// show's day, and then the first.
func chooseSheet(sheets []sheet, day showDay) (chosenSheet sheet, validNames []string) {
	chosenSheet = sheets[0]
	isNamedForDay := false
	for _, candidate := range sheets {
		if !candidate.header.hasRequiredColumns() {
			continue
		}
		date, err := parseDate(candidate.name, day.date, unknownOrder)
		if isMatch := err == nil && date.Equal(day.date); len(validNames) == 0 || (isMatch && !isNamedForDay) {
			chosenSheet, isNamedForDay = candidate, isMatch
		}
		validNames = append(validNames, candidate.name)
	}
	return chosenSheet, validNames
}

// readRecords reads the sheet with two iterators, because only the stored and the
// displayed value together tell the time 0.5 (noon) from the number 0.5.
func (r *workbookReader) readRecords(source sheet, maxCount int) (records []record, err error) {
	storedRows, err := r.file.Rows(source.name)
	if err != nil {
		return nil, errFileFormat
	}
	displayedRows, err := r.file.Rows(source.name)
	if err != nil {
		return nil, errFileFormat
	}
	defer func() { err = errors.Join(err, storedRows.Close(), displayedRows.Close()) }()

	formatter := numberFormatter{header: source.header, isDate1904: r.isDate1904, displayedRows: displayedRows, texts: map[numberKey]string{}}
	for lineNumber := 1; len(records) < maxCount && storedRows.Next(); lineNumber++ {
		cells, err := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err != nil || lineNumber > excelize.TotalRows {
			return nil, errFileFormat
		}
		if r.cellCount += len(cells); r.cellCount > maxCellCount {
			return nil, errTooManyCells
		}
		if err := formatter.formatRow(cells, lineNumber); err != nil {
			return nil, errFileFormat
		}
		for _, cell := range cells {
			r.textBytes += len(cell)
		}
		if r.textBytes > maxExpandedBytes {
			return nil, errWorkbookTooLarge
		}
		warning := ""
		if storedRows.GetRowOpts().Hidden {
			warning = "This row is hidden in the workbook. Check that the set is still on."
		}
		records = appendRecord(records, record{lineNumber, cells, warning})
	}
	if storedRows.Error() != nil {
		return nil, errFileFormat
	}
	return records, nil
}
