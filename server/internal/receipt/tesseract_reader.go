package receipt

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"

	"github.com/disintegration/imaging"
)

// TesseractReader is the Reader that runs the tesseract program.
type TesseractReader struct {
	path string
}

// NewTesseractReader fails when the tesseract program or its English data is missing.
func NewTesseractReader() (*TesseractReader, error) {
	path, err := findTesseract()
	if err != nil {
		return nil, err
	}
	return &TesseractReader{path: path}, nil
}

// Read implements Reader.
func (r *TesseractReader) Read(ctx context.Context, jpeg []byte) (Result, error) {
	photo, err := imaging.Decode(bytes.NewReader(jpeg), imaging.AutoOrientation(true))
	if err != nil {
		return Result{}, fmt.Errorf("decode receipt image: %w", err)
	}
	page := image.NewGray(photo.Bounds())
	draw.Draw(page, page.Rect, photo, photo.Bounds().Min, draw.Src)
	_, err = runTesseract(ctx, r.path, page)
	return Result{}, err
}
