package preprocess

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
)

// maxProgressivePixels bounds memory: decoding a progressive JPEG takes up to 15 bytes a pixel, however small the file.
const maxProgressivePixels = 13_000_000

// contextReader fails once its context ends, which stops a long decode.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}

// decodeGray returns the luminance of a JPEG, without copying the pixels when it can.
func decodeGray(ctx context.Context, data []byte) (*image.Gray, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err == nil && header.Width*header.Height > maxProgressivePixels && !isSequential(data) {
		return nil, fmt.Errorf("progressive JPEG of %d×%d pixels exceeds the limit of %d pixels", header.Width, header.Height, maxProgressivePixels)
	}
	decoded, err := jpeg.Decode(contextReader{ctx: ctx, reader: bytes.NewReader(data)})
	if err != nil {
		return nil, fmt.Errorf("decode JPEG of %d bytes: %w", len(data), err)
	}
	switch photo := decoded.(type) {
	case *image.Gray:
		return photo, nil
	case *image.YCbCr:
		return &image.Gray{Pix: photo.Y, Stride: photo.YStride, Rect: photo.Rect}, nil
	default:
		gray := image.NewGray(photo.Bounds())
		draw.Draw(gray, gray.Rect, photo, image.Point{}, draw.Src)
		return gray, nil
	}
}

// readOrientation returns the EXIF orientation of a JPEG, from 1 (upright) to 8.
func readOrientation(data []byte) int {
	const (
		upright        = 1
		orientationTag = 0x0112
		tiffHeaderSize = 8
		entrySize      = 12
		valueOffset    = 8
	)
	tiff := findExifSegment(data)
	if len(tiff) < tiffHeaderSize {
		return upright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return upright
	}
	entryCount, entries := byteOrder.Uint16(tiff[directoryOffset:]), tiff[directoryOffset+2:]
	for ; entryCount > 0 && len(entries) >= entrySize; entryCount, entries = entryCount-1, entries[entrySize:] {
		if value := byteOrder.Uint16(entries[valueOffset:]); byteOrder.Uint16(entries) == orientationTag && value >= 1 && value <= 8 {
			return int(value)
		}
	}
	return upright
}

// applyOrientation turns photo as its EXIF orientation asks.
func applyOrientation(photo *image.Gray, orientation int) *image.Gray {
	if orientation == 1 {
		return photo
	}
	isTransposed := orientation >= 5
	isFlippedX := orientation == 2 || orientation == 3 || orientation == 7 || orientation == 8
	isFlippedY := orientation == 3 || orientation == 4 || orientation == 6 || orientation == 7
	width, height := getSize(photo)
	result := newGray(width, height)
	if isTransposed {
		result = newGray(height, width)
	}
	for y := range height {
		for x, value := range getRow(photo, y) {
			targetX, targetY := x, y
			if isFlippedX {
				targetX = width - 1 - x
			}
			if isFlippedY {
				targetY = height - 1 - y
			}
			if isTransposed {
				targetX, targetY = targetY, targetX
			}
			result.Pix[targetY*result.Stride+targetX] = value
		}
	}
	return result
}
