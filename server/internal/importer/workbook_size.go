package importer

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"io"

	"setcall/server/internal/apierror"
)

var errWorkbookTooLarge = apierror.TooLarge.WithMessage("The workbook expands to more than the limit of %d MiB.", maxExpandedBytes>>20)

// rowBound bounds the memory of one row. excelize copies a shared string for
// every cell that shows it, before the caller can count a row's bytes.
type rowBound struct {
	maxSharedStringBytes int64
	maxCellCount         int64
}

func checkExpandedSize(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return errFileFormat
	}
	// The declared sizes can be trusted, because archive/zip enforces them on read.
	remainingBytes := uint64(maxExpandedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
	}

	var bound rowBound
	for _, entry := range archive.File {
		content, err := entry.Open()
		if err != nil {
			return errFileFormat
		}
		bound.measureXML(content)
		if err := content.Close(); err != nil {
			return errFileFormat
		}
	}
	if bound.maxSharedStringBytes*bound.maxCellCount > maxExpandedBytes {
		return errWorkbookTooLarge
	}
	return nil
}

// measureXML stops at the first error: an entry such as an image is not XML.
func (b *rowBound) measureXML(content io.Reader) {
	decoder := xml.NewDecoder(content)
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }
	var stringOffset, cellCount int64
	isInRow := false // calcChain.xml also has c elements.
	for {
		token, err := decoder.RawToken()
		if err != nil {
			return
		}
		switch element := token.(type) {
		case xml.StartElement:
			switch element.Name.Local {
			case "si":
				stringOffset = decoder.InputOffset()
			case "row":
				cellCount, isInRow = 0, true
			case "c":
				cellCount++
				if isInRow {
					b.maxCellCount = max(b.maxCellCount, cellCount)
				}
			}
		case xml.EndElement:
			if element.Name.Local == "si" {
				b.maxSharedStringBytes = max(b.maxSharedStringBytes, decoder.InputOffset()-stringOffset)
			}
		}
	}
}
