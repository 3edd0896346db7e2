package preprocess

import (
	"math"
	"slices"
)

const degree = math.Pi / 180

// layout locates the text in a photo.
type layout struct {
	// angle is the direction of the text lines in radians, clockwise from the x axis.
	angle       float64
	glyphHeight float64
	// topLeft and bottomRight bound the text, in the photo's pixels after rotating it by -angle.
	topLeft, bottomRight point
}

// measureLayout needs at least one glyph inside a word.
func measureLayout(glyphs []glyph) layout {
	const minSizeRatio, maxSizeRatio, maxDeviation = 0.65, 3, 20 * degree
	// The margin takes in the ends of lines whose characters touch or have faded.
	const marginInGlyphs = 4
	glyphHeight := measureGlyphHeight(selectWordGlyphs(glyphs))
	glyphs = slices.DeleteFunc(slices.Clone(glyphs), func(g glyph) bool {
		return g.size < minSizeRatio*glyphHeight || g.size > maxSizeRatio*glyphHeight
	})
	angle := refineAngle(glyphs, estimateAngle(selectWordGlyphs(glyphs)), glyphHeight)

	sin, cos := math.Sincos(-angle)
	topLeft, bottomRight := point{math.Inf(1), math.Inf(1)}, point{math.Inf(-1), math.Inf(-1)}
	margin := marginInGlyphs * glyphHeight
	for _, g := range glyphs {
		if isAlongLine := math.Abs(math.Sin(g.direction-angle)) < math.Sin(maxDeviation); !isAlongLine && !g.isInsideWord {
			continue
		}
		centre := g.centre.rotate(sin, cos)
		topLeft = point{min(topLeft.x, centre.x-margin), min(topLeft.y, centre.y-margin)}
		bottomRight = point{max(bottomRight.x, centre.x+margin), max(bottomRight.y, centre.y+margin)}
	}
	return layout{angle: angle, glyphHeight: glyphHeight, topLeft: topLeft, bottomRight: bottomRight}
}

// measureGlyphHeight returns the median size, weighted by size so that many specks do not outvote the text.
func measureGlyphHeight(glyphs []glyph) float64 {
	sizes, remaining := make([]float64, len(glyphs)), 0.0
	for index, g := range glyphs {
		sizes[index] = g.size
		remaining += g.size / 2
	}
	slices.Sort(sizes)
	index := 0
	for remaining > sizes[index] {
		remaining -= sizes[index]
		index++
	}
	return sizes[index]
}

// estimateAngle averages the directions between neighbours, since letters are closer together than lines are.
// The angles are doubled so that opposite directions add up. The result is between -90 and 90 degrees.
func estimateAngle(glyphs []glyph) float64 {
	var sum point
	for _, g := range glyphs {
		sin, cos := math.Sincos(2 * g.direction)
		sum = point{sum.x + cos, sum.y + sin}
	}
	return math.Atan2(sum.y, sum.x) / 2
}

// refineAngle returns the angle near estimate at which the glyphs fall into the sharpest rows.
func refineAngle(glyphs []glyph, estimate, glyphHeight float64) float64 {
	const step, stepCount, binsPerGlyph = 0.2 * degree, 50, 4
	bestAngle, bestSharpness := estimate, 0
	for stepIndex := -stepCount; stepIndex <= stepCount; stepIndex++ {
		angle := estimate + float64(stepIndex)*step
		sin, cos := math.Sincos(-angle)
		binCounts := map[int]int{}
		for _, g := range glyphs {
			binCounts[int(math.Floor(g.centre.rotate(sin, cos).y*binsPerGlyph/glyphHeight))]++
		}
		sharpness := 0
		for bin, count := range binCounts {
			sharpness += count * (count + binCounts[bin+1])
		}
		if sharpness > bestSharpness {
			bestAngle, bestSharpness = angle, sharpness
		}
	}
	return bestAngle
}
