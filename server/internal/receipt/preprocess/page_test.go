package preprocess

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/receipt/receipttest"
)

var plainVariant = Variant{Blur: 0.9, ScaleX: 1, ScaleY: 1}

func photographSample(t *testing.T, conditions receipttest.Conditions) []byte {
	t.Helper()
	photo, err := receipttest.ListSamples()[0].Document.Photograph(conditions)
	require.NoError(t, err)
	return photo
}

func renderSample(t *testing.T, conditions receipttest.Conditions) *image.Gray {
	t.Helper()
	page, err := FindPage(t.Context(), photographSample(t, conditions))
	require.NoError(t, err)
	return page.Render(plainVariant)
}

func encodeJPEG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return encoded.Bytes()
}

func TestFindPageLevelsTheText(t *testing.T) {
	for _, rotation := range []float64{-30, -3, 8, 85} {
		t.Run(fmt.Sprint(rotation, " degrees"), func(t *testing.T) {
			rendered := renderSample(t, receipttest.Conditions{Rotation: rotation, IsOnTable: true})

			assert.InDelta(t, 0, measureLayout(findGlyphs(rendered)).angle/degree, 0.5)
		})
	}
}

func TestFindPageScalesCharactersToOneHeight(t *testing.T) {
	for _, height := range []int{450, 3000} {
		t.Run(fmt.Sprint(height, " pixels"), func(t *testing.T) {
			rendered := renderSample(t, receipttest.Conditions{Height: height})

			assert.InDelta(t, 26, measureLayout(findGlyphs(rendered)).glyphHeight, 4)
		})
	}
}

func TestFindPageCropsAwayTheTable(t *testing.T) {
	scanned, photographed := renderSample(t, receipttest.Conditions{}), renderSample(t, receipttest.Conditions{IsOnTable: true})

	assert.InEpsilon(t, scanned.Rect.Dx(), photographed.Rect.Dx(), 0.1)
}

func TestFindPageRemovesAShadow(t *testing.T) {
	pixels := renderSample(t, receipttest.Conditions{Shadow: 0.6}).Pix

	lowerQuartile := slices.Sorted(slices.Values(pixels))[len(pixels)/4]
	assert.Greater(t, lowerQuartile, uint8(230))
}

func TestFindPageFindsNoTextInDegenerateImages(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {1, 5000}, {5000, 1}, {300, 300}} {
		t.Run(size.String(), func(t *testing.T) {
			_, err := FindPage(t.Context(), encodeJPEG(t, image.NewRGBA(image.Rectangle{Max: size})))

			assert.ErrorIs(t, err, ErrNoText)
		})
	}
}

func TestFindPageFindsNoTextInNoise(t *testing.T) {
	noise := newGray(800, 800)
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	_, err = FindPage(t.Context(), encodeJPEG(t, noise))

	assert.ErrorIs(t, err, ErrNoText)
}

func TestFindPageStopsDecodingWhenTheContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := FindPage(ctx, photographSample(t, receipttest.Conditions{}))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestEraseRulesKeepsShortStrokes(t *testing.T) {
	source := &image.Gray{Pix: []uint8{0, 0, 0, 0, 255, 0, 0}, Stride: 7, Rect: image.Rect(0, 0, 7, 1)}

	assert.Equal(t, []uint8{255, 255, 255, 255, 255, 0, 0}, eraseRules(source, 4).Pix)
}
