package preprocess

import (
	"bytes"
	"encoding/binary"
	"iter"
)

// Markers of JPEG segments.
const (
	baselineFrameMarker = 0xC0
	extendedFrameMarker = 0xC1
	startOfScanMarker   = 0xDA
	exifMarker          = 0xE1
)

// iterateSegments yields the marker and content of each segment before a JPEG's first scan. It stops at a malformed one.
func iterateSegments(data []byte) iter.Seq2[byte, []byte] {
	return func(yield func(byte, []byte) bool) {
		for offset := 2; offset+4 <= len(data) && data[offset] == 0xFF && data[offset+1] != startOfScanMarker; {
			end := offset + 2 + int(binary.BigEndian.Uint16(data[offset+2:]))
			if end < offset+4 || end > len(data) || !yield(data[offset+1], data[offset+4:end]) {
				return
			}
			offset = end
		}
	}
}

// findExifSegment returns the TIFF structure in a JPEG's EXIF segment, or nil.
func findExifSegment(data []byte) []byte {
	for marker, content := range iterateSegments(data) {
		if tiff, isExif := bytes.CutPrefix(content, []byte("Exif\x00\x00")); isExif && marker == exifMarker {
			return tiff
		}
	}
	return nil
}

// isSequential reports whether a JPEG's header shows that it is not progressive.
func isSequential(data []byte) bool {
	for marker := range iterateSegments(data) {
		if marker == baselineFrameMarker || marker == extendedFrameMarker {
			return true
		}
	}
	return false
}
