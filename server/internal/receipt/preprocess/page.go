// Package preprocess turns the photo of a receipt into an image that Tesseract reads well:
// cropped to the text, level, evenly lit and with characters of a known height.
//
// Every step runs on the calling goroutine and on 8-bit gray pixels, so that the caller can bound CPU and memory.
package preprocess

import (
	"context"
	"errors"
	"image"
	"math"
	"slices"
)

const (
	// pageGlyphHeight is the height of characters in a Page, in pixels.
	pageGlyphHeight = 26
	// maxPagePixels bounds the time of one Tesseract run.
	maxPagePixels = 5_000_000
	// maxPageSide keeps a widened page under Tesseract's limit of 32,767 pixels a side.
	maxPageSide = 16_000
	// maxAnalysisPixels is the size to which a photo is shrunk for finding its text.
	maxAnalysisPixels = 4_200_000
	minWordGlyphCount = 6
)

// ErrNoText reports a photo with nothing shaped like text.
var ErrNoText = errors.New("image contains no text")

// Page is the text area of a photo. Its lines are level, but may be upside down.
type Page struct {
	pixels *image.Gray
}

// Variant is one rendering of a Page. Tesseract makes different mistakes on each.
type Variant struct {
	// Blur is the standard deviation of the Gaussian blur, in pixels of the Page.
	Blur float64
	// IsCleaned erases ruled lines and darkens faded print.
	IsCleaned      bool
	ScaleX, ScaleY float64
}

// FindPage decodes a JPEG and returns its text area. It checks ctx between steps.
func FindPage(ctx context.Context, jpeg []byte) (Page, error) {
	const analysisBlur, analysisStrokeWidth = 0.8, 36
	photo, err := decodeGray(ctx, jpeg)
	if err != nil {
		return Page{}, err
	}
	photo = applyOrientation(photo, readOrientation(jpeg))

	width, height := getSize(photo)
	analysisFactor := int(math.Ceil(math.Sqrt(float64(width*height) / maxAnalysisPixels)))
	flattened := flattenLighting(blur(shrink(photo, analysisFactor), analysisBlur), analysisStrokeWidth)
	if err := ctx.Err(); err != nil {
		return Page{}, err
	}
	glyphs := findGlyphs(suppressTexture(flattened, 2*analysisStrokeWidth))
	if len(selectWordGlyphs(glyphs)) < minWordGlyphCount {
		return Page{}, ErrNoText
	}
	if err := ctx.Err(); err != nil {
		return Page{}, err
	}
	return Page{pixels: cropText(photo, measureLayout(glyphs), float64(analysisFactor))}, nil
}

// cropText crops, levels and scales in one interpolation, then evens out the lighting.
// text was measured on photo shrunk by analysisFactor.
func cropText(photo *image.Gray, text layout, analysisFactor float64) *image.Gray {
	width, height := text.bottomRight.x-text.topLeft.x, text.bottomRight.y-text.topLeft.y
	scale := min(pageGlyphHeight/text.glyphHeight, math.Sqrt(maxPagePixels/(width*height)), maxPageSide/max(width, height))
	// Interpolation alone would skip pixels when it reduces by 2 or more.
	shrinkFactor := max(int(analysisFactor/scale), 1)
	sourceScale := analysisFactor / float64(shrinkFactor)
	source := shrink(photo, shrinkFactor)
	sin, cos := math.Sincos(text.angle)
	locate := func(x, y float64) point {
		return point{(text.topLeft.x + x/scale) * sourceScale, (text.topLeft.y + y/scale) * sourceScale}.rotate(sin, cos)
	}
	page := flattenLighting(resample(source, int(width*scale), int(height*scale), locate), pageGlyphHeight)
	whitenOutside(page, source.Rect, locate)
	const sensorNoise = 3
	return mapPixels(page, func(value uint8) uint8 { return min(value, white-sensorNoise) + sensorNoise })
}

// whitenOutside clears the pixels of page that lie beyond the edge of the photo.
func whitenOutside(page *image.Gray, photoBounds image.Rectangle, locate func(x, y float64) point) {
	for y := range page.Rect.Dy() {
		row := getRow(page, y)
		for x := range row {
			position := locate(float64(x)+0.5, float64(y)+0.5)
			if !image.Pt(int(position.x), int(position.y)).In(photoBounds) {
				row[x] = white
			}
		}
	}
}

// Rotate180 returns the page turned upside down.
func (p Page) Rotate180() Page {
	rotated := newGray(getSize(p.pixels))
	copy(rotated.Pix, p.pixels.Pix)
	slices.Reverse(rotated.Pix)
	return Page{pixels: rotated}
}

// Render returns the image to give to Tesseract for variant.
func (p Page) Render(variant Variant) *image.Gray {
	const minRuleLength, contrastWindowSize = 4 * pageGlyphHeight, 2 * pageGlyphHeight
	rendered := blur(p.pixels, variant.Blur)
	if variant.IsCleaned {
		rendered = stretchContrast(eraseRules(rendered, minRuleLength), contrastWindowSize)
	}
	width, height := getSize(rendered)
	return resize(rendered, int(float64(width)*variant.ScaleX), int(float64(height)*variant.ScaleY))
}
