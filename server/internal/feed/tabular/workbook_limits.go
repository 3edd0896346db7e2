package tabular

import (
	"archive/zip"
	"path"
	"slices"
	"strings"

	"novalane/server/internal/apperror"
)

const (
	// maxInMemoryPartBytes is the size above which excelize unpacks a sheet or the shared strings to a temporary file.
	maxInMemoryPartBytes = 4 << 20
	// maxInMemoryBytes bounds the remaining parts, such as styles and pictures, which excelize holds in memory.
	maxInMemoryBytes = 50 << 20

	sharedStringsPartName = "xl/sharedstrings.xml"
)

// checkWorkbookLimits refuses a workbook before excelize opens it. excelize has no limit on a row or a cell,
// and decodes several times slower than this check reads.
func checkWorkbookLimits(parts []*zip.File, requiredColumnCount int) error {
	if err := checkUnpackedSize(parts); err != nil {
		return err
	}
	check := newContentCheck(requiredColumnCount)
	for _, part := range filterDataParts(parts) {
		if err := check.readPart(part); err != nil {
			return err
		}
	}
	return nil
}

// filterDataParts returns the sheets and the shared strings.
func filterDataParts(parts []*zip.File) []*zip.File {
	return slices.DeleteFunc(slices.Clone(parts), func(part *zip.File) bool {
		name := getPartName(part)
		return name != sharedStringsPartName && (path.Dir(name) != "xl/worksheets" || path.Ext(name) != ".xml")
	})
}

// getPartName normalises a name as excelize does.
func getPartName(part *zip.File) string {
	return strings.ToLower(strings.ReplaceAll(part.Name, `\`, "/"))
}

// checkUnpackedSize trusts the archive's directory, because archive/zip refuses a part that outgrows its stated size.
func checkUnpackedSize(parts []*zip.File) error {
	var unpackedBytes, inMemoryBytes uint64
	for _, part := range parts {
		if unpackedBytes += min(part.UncompressedSize64, MaxUnpackedBytes+1); unpackedBytes > MaxUnpackedBytes {
			return apperror.TooLarge("the workbook exceeds the limit of 500 MB unpacked")
		}
		name := getPartName(part)
		isStreamed := strings.HasPrefix(name, "xl/worksheets/sheet") || name == sharedStringsPartName
		if !isStreamed || part.UncompressedSize64 <= maxInMemoryPartBytes {
			inMemoryBytes += part.UncompressedSize64
		}
	}
	if inMemoryBytes > maxInMemoryBytes {
		return apperror.TooLarge("the workbook exceeds the limit of 50 MB of pictures, styles and other sheets; save the rows as a new workbook")
	}
	return nil
}
