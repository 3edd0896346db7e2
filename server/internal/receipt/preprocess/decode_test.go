package preprocess

import (
	"fmt"
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Each is the start of a JPEG whose EXIF segment has one entry, the orientation.
const (
	bigEndianOrientation6    = "\xff\xd8\xff\xe1\x00\x1eExif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	littleEndianOrientation3 = "\xff\xd8\xff\xe1\x00\x1eExif\x00\x00II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x03\x00\x00\x00"
)

func TestReadOrientation(t *testing.T) {
	testCases := []struct {
		name, data string
		expected   int
	}{
		{"big-endian", bigEndianOrientation6, 6},
		{"little-endian", littleEndianOrientation3, 3},
		{"after another segment", "\xff\xd8\xff\xe0\x00\x04ab" + bigEndianOrientation6[2:], 6},
		{"truncated", bigEndianOrientation6[:25], 1},
		{"no EXIF", "\xff\xd8\xff\xda\x00\x02", 1},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readOrientation([]byte(testCase.data)))
		})
	}
}

func FuzzReadOrientation(f *testing.F) {
	f.Add([]byte(bigEndianOrientation6))
	f.Add([]byte(littleEndianOrientation3))
	f.Fuzz(func(t *testing.T, data []byte) {
		assert.Contains(t, []int{1, 2, 3, 4, 5, 6, 7, 8}, readOrientation(data))
	})
}

func TestOnlyProgressiveJPEGIsRefusedForItsSize(t *testing.T) {
	// The frame header of a gray image of 4,096 × 4,096 pixels, and a scan header with no content.
	const frameAndScan = "\x00\x0b\x08\x10\x00\x10\x00\x01\x01\x11\x00\xff\xda\x00\x02"

	_, progressiveError := decodeGray(t.Context(), []byte("\xff\xd8\xff\xc2"+frameAndScan))
	_, baselineError := decodeGray(t.Context(), []byte("\xff\xd8\xff\xc0"+frameAndScan))

	assert.ErrorContains(t, progressiveError, "exceeds the limit")
	assert.ErrorContains(t, baselineError, "decode JPEG")
}

func TestApplyOrientation(t *testing.T) {
	source := &image.Gray{Pix: []uint8{1, 2, 3, 4, 5, 6}, Stride: 3, Rect: image.Rect(0, 0, 3, 2)}
	for orientation, expected := range map[int][]uint8{
		1: {1, 2, 3, 4, 5, 6},
		2: {3, 2, 1, 6, 5, 4},
		3: {6, 5, 4, 3, 2, 1},
		4: {4, 5, 6, 1, 2, 3},
		5: {1, 4, 2, 5, 3, 6},
		6: {4, 1, 5, 2, 6, 3},
		7: {6, 3, 5, 2, 4, 1},
		8: {3, 6, 2, 5, 1, 4},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			assert.Equal(t, expected, applyOrientation(source, orientation).Pix)
		})
	}
}
