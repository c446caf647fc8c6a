package importer

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"

	"setcall/server/internal/apierror"
)

const maxSheetCount = 100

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
	sheetName, notices, err := reader.chooseSheet(day)
	if err != nil {
		return table{}, err
	}
	records, err := reader.readRecords(sheetName, maxRecordCount+1)
	if err != nil {
		return table{}, err
	}
	if len(records) > maxRecordCount {
		return table{}, errTooManyRows
	}
	result, err = buildTable(records)
	result.notices = notices
	return result, err
}

// chooseSheet prefers, among the visible sheets with a valid header, one named
// for the show's day, and then the first. The notices name the others.
func (r *workbookReader) chooseSheet(day showDay) (sheetName string, notices []string, err error) {
	sheetNames := r.file.GetSheetList()
	if len(sheetNames) > maxSheetCount {
		return "", nil, apierror.TooLarge.WithMessage("The workbook has more than the limit of %d sheets.", maxSheetCount)
	}
	var firstName, dayName string
	var validNames []string
	for _, name := range sheetNames {
		if isVisible, err := r.file.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		records, err := r.readRecords(name, maxTitleRowCount)
		if err != nil {
			return "", nil, err
		}
		if len(records) == 0 {
			continue
		}
		firstName = cmp.Or(firstName, name)
		if header, _ := findHeader(records); header.hasRequiredColumns() {
			validNames = append(validNames, name)
			if date, err := parseDate(name, day.date, unknownOrder); err == nil && date.Equal(day.date) {
				dayName = cmp.Or(dayName, name)
			}
		}
	}
	if firstName == "" {
		return "", nil, errEmptyFile
	}
	if len(validNames) == 0 {
		return firstName, nil, nil
	}
	sheetName = cmp.Or(dayName, validNames[0])
	if len(validNames) > 1 {
		notices = append(notices, fmt.Sprintf("Only the sheet %s was read, out of %s. Paste another sheet's rows to import them.", quoteValue(sheetName), quoteValues(validNames)))
	}
	return sheetName, notices, nil
}

// readRecords reads the sheet twice in step, because only the stored and the
// displayed value together tell the time 0.5 (noon) from the number 0.5.
func (r *workbookReader) readRecords(sheetName string, maxCount int) (records []record, err error) {
	storedRows, err := r.file.Rows(sheetName)
	if err != nil {
		return nil, errFileFormat
	}
	displayedRows, err := r.file.Rows(sheetName)
	if err != nil {
		return nil, errFileFormat
	}
	defer func() { err = errors.Join(err, storedRows.Close(), displayedRows.Close()) }()

	formatter := numberFormatter{isDate1904: r.isDate1904, texts: map[numberKey]string{}}
	for lineNumber := 1; len(records) < maxCount && storedRows.Next() && displayedRows.Next(); lineNumber++ {
		cells, err := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err != nil || lineNumber > excelize.TotalRows {
			return nil, errFileFormat
		}
		if r.cellCount += len(cells); r.cellCount > maxCellCount {
			return nil, errTooManyCells
		}
		if err := formatter.formatRow(cells, displayedRows); err != nil {
			return nil, errFileFormat
		}
		for _, cell := range cells {
			r.textBytes += len(cell)
		}
		if r.textBytes > maxExpandedBytes {
			return nil, errWorkbookTooLarge
		}
		records = appendRecord(records, lineNumber, cells)
	}
	if storedRows.Error() != nil {
		return nil, errFileFormat
	}
	return records, nil
}
