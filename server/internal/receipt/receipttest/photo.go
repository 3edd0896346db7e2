package receipttest

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"math"
	"math/rand/v2"

	"github.com/disintegration/imaging"
)

const (
	tableMargin = 160
	noiseLevel  = 6
	jpegQuality = 75
)

// Conditions describe how a receipt is photographed. The zero value is a clean scan.
type Conditions struct {
	// Rotation is in degrees, counter-clockwise. A few degrees is a tilt; 180 is upside down.
	Rotation float64
	// Shadow is the fraction of light lost on the darker side, from 0 to 1.
	Shadow float64
	// IsOnTable surrounds the paper with a dark table and adds sensor noise.
	IsOnTable bool
	// Height is the height of the photo in pixels. Zero keeps the printed size.
	Height int
}

// Photograph returns the document as a JPEG taken in the given conditions. The output is deterministic.
func (d Document) Photograph(conditions Conditions) ([]byte, error) {
	photo, err := d.renderPaper()
	if err != nil {
		return nil, err
	}
	background := color.Gray{Y: 250}
	if conditions.IsOnTable {
		background = color.Gray{Y: 60}
		table := imaging.New(photo.Rect.Dx()+2*tableMargin, photo.Rect.Dy()+2*tableMargin, background)
		photo = imaging.PasteCenter(table, photo)
	}
	photo = imaging.Rotate(photo, conditions.Rotation, background)
	if conditions.Height > 0 {
		photo = imaging.Resize(photo, 0, conditions.Height, imaging.Linear)
	}

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, applyLighting(photo, conditions), imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode receipt photo: %w", err)
	}
	return encoded.Bytes(), nil
}

// applyLighting casts a soft-edged shadow over the lower right of photo.
func applyLighting(photo *image.NRGBA, conditions Conditions) *image.Gray {
	const edgeSharpness = 25
	random := rand.New(rand.NewPCG(1, 2))
	width, height := photo.Rect.Dx(), photo.Rect.Dy()
	result := image.NewGray(photo.Rect)
	for y := range height {
		for x := range width {
			distanceFromEdge := float64(x)/float64(width) + float64(y)/float64(height) - 1
			light := 1 - conditions.Shadow/(1+math.Exp(-edgeSharpness*distanceFromEdge))
			value := float64(photo.NRGBAAt(x, y).G) * light
			if conditions.IsOnTable {
				value += random.NormFloat64() * noiseLevel
			}
			result.SetGray(x, y, color.Gray{Y: uint8(min(max(value, 0), 255))})
		}
	}
	return result
}
