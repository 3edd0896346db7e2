// Package receipttest renders invented Australian receipts as JPEG photos, for tests, the benchmark and dev data.
package receipttest

import (
	"fmt"
	"image"
	"image/color"
	"strings"

	"github.com/disintegration/imaging"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/gofont/gomonobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

const (
	fontSize   = 26
	lineHeight = 36
	margin     = 40
	tillWidth  = 680
	pageWidth  = 1240
)

// Document is the printed content of a receipt.
//
// In Text, "|" separates columns, of which the first is aligned left and the others right.
// A line that starts with "^" is centred, one that starts with "*" is bold, and "---" is a rule.
type Document struct {
	Text string
	// IsInvoice selects a wide page with proportional type instead of a till roll.
	IsInvoice bool
}

func (d Document) renderPaper() (*image.NRGBA, error) {
	width, regularFont, boldFont := tillWidth, gomono.TTF, gomonobold.TTF
	if d.IsInvoice {
		width, regularFont, boldFont = pageWidth, goregular.TTF, gobold.TTF
	}
	regularFace, err := loadFace(regularFont)
	if err != nil {
		return nil, err
	}
	boldFace, err := loadFace(boldFont)
	if err != nil {
		return nil, err
	}

	lines := strings.Split(strings.TrimSpace(d.Text), "\n")
	paper := imaging.New(width, len(lines)*lineHeight+2*margin, color.Gray{Y: 250})
	for index, line := range lines {
		drawer := &font.Drawer{Dst: paper, Src: image.NewUniform(color.Gray{Y: 35}), Face: regularFace}
		line, isBold := strings.CutPrefix(strings.TrimSpace(line), "*")
		if isBold {
			drawer.Face = boldFace
		}
		drawLine(drawer, line, margin+index*lineHeight+fontSize)
	}
	return paper, nil
}

func loadFace(fontData []byte) (font.Face, error) {
	parsedFont, err := opentype.Parse(fontData)
	if err != nil {
		return nil, fmt.Errorf("parse font: %w", err)
	}
	return opentype.NewFace(parsedFont, &opentype.FaceOptions{Size: fontSize, DPI: 72})
}

func drawLine(drawer *font.Drawer, line string, baseline int) {
	width := drawer.Dst.Bounds().Dx()
	measureText := func(text string) int { return drawer.MeasureString(text).Round() }
	drawText := func(text string, left int) {
		drawer.Dot = fixed.P(left, baseline)
		drawer.DrawString(text)
	}

	if line == "---" {
		drawText(strings.Repeat("-", (width-2*margin)/measureText("-")), margin)
		return
	}
	if text, isCentred := strings.CutPrefix(line, "^"); isCentred {
		drawText(text, (width-measureText(text))/2)
		return
	}
	columns := strings.Split(line, "|")
	drawText(columns[0], margin)
	columnWidth := width / 6
	for index, text := range columns[1:] {
		right := width - margin - (len(columns)-2-index)*columnWidth
		drawText(text, right-measureText(text))
	}
}
