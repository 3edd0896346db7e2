package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomedium"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// renderOdometer draws a car's instrument display as a JPEG.
func renderOdometer(readingKm int) ([]byte, error) {
	typeface, err := opentype.Parse(gomedium.TTF)
	if err != nil {
		return nil, err
	}
	photo := image.NewRGBA(image.Rect(0, 0, 960, 640))
	draw.Draw(photo, photo.Bounds(), image.NewUniform(color.Gray{Y: 38}), image.Point{}, draw.Src)
	draw.Draw(photo, photo.Bounds().Inset(70), image.NewUniform(color.RGBA{R: 8, G: 16, B: 28, A: 255}), image.Point{}, draw.Src)
	lines := []struct {
		text           string
		size, baseline int
	}{{"P     READY", 36, 170}, {"ODO", 36, 290}, {fmt.Sprintf("%d km", readingKm), 110, 400}, {"Battery 78%     Range 334 km", 32, 510}}
	for _, line := range lines {
		face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: float64(line.size), DPI: 72})
		if err != nil {
			return nil, err
		}
		drawer := font.Drawer{Dst: photo, Src: image.NewUniform(color.RGBA{R: 200, G: 228, B: 255, A: 255}), Face: face}
		drawer.Dot = fixed.P((photo.Bounds().Dx()-drawer.MeasureString(line.text).Round())/2, line.baseline)
		drawer.DrawString(line.text)
	}
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, photo, nil)
	return encoded.Bytes(), err
}
