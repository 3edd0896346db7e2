package preprocess

import (
	"cmp"
	"image"
	"math"
	"slices"
)

const (
	minGlyphSize = 5
	maxGlyphSize = 120
	// maxShapeCount bounds the work on a photo of gravel or fabric. A full A4 page has about 4,000 characters.
	maxShapeCount = 20_000
)

type point struct{ x, y float64 }

// rotate turns the point about the origin by the angle with the given sine and cosine.
func (p point) rotate(sin, cos float64) point {
	return point{p.x*cos - p.y*sin, p.x*sin + p.y*cos}
}

// glyph is a connected patch of ink with the size of a character.
type glyph struct {
	centre point
	// size is the longer side of the bounding box: the character's height, whichever way the page is turned.
	size float64
	// direction is the angle in radians of the line to the nearest similar glyph.
	direction float64
	// isInsideWord means that it has neighbours on opposite sides, which marks on a table rarely have.
	isInsideWord bool
}

// inkThresholds suit bold, ordinary and faded print.
var inkThresholds = []uint8{165, 205, 228, 242}

// findGlyphs returns the character shapes in an evenly lit image, at the threshold that shows the most words.
// Weighting by size ranks whole characters above both their fragments and merged groups of them,
// and weighting by darkness ranks print above the faint texture of a table.
func findGlyphs(flattened *image.Gray) []glyph {
	var bestGlyphs []glyph
	bestScore := 0.0
	for _, threshold := range inkThresholds {
		glyphs, score := findGlyphsAtThreshold(flattened, threshold), 0.0
		for _, g := range selectWordGlyphs(glyphs) {
			score += g.size * math.Sqrt(g.size)
		}
		score *= math.Sqrt(float64(white - threshold))
		if score > bestScore {
			bestGlyphs, bestScore = glyphs, score
		}
	}
	return bestGlyphs
}

func selectWordGlyphs(glyphs []glyph) []glyph {
	return slices.DeleteFunc(slices.Clone(glyphs), func(g glyph) bool { return !g.isInsideWord })
}

func findGlyphsAtThreshold(flattened *image.Gray, maxInkValue uint8) []glyph {
	isInk := make([]bool, len(flattened.Pix))
	for index, value := range flattened.Pix {
		isInk[index] = value <= maxInkValue
	}
	var shapes []glyph
	for index := 0; index < len(isInk) && len(shapes) < maxShapeCount; index++ {
		if !isInk[index] {
			continue
		}
		if bounds, area := removeComponent(isInk, flattened.Stride, index); isCharacterShaped(bounds, area) {
			shapes = append(shapes, glyph{
				centre: point{float64(bounds.Min.X+bounds.Max.X) / 2, float64(bounds.Min.Y+bounds.Max.Y) / 2},
				size:   float64(max(bounds.Dx(), bounds.Dy())),
			})
		}
	}
	return keepGlyphsWithNeighbours(shapes)
}

// removeComponent clears the ink connected to the pixel at start, and returns its bounds and pixel count.
func removeComponent(isInk []bool, width, start int) (bounds image.Rectangle, area int) {
	isInk[start] = false
	for stack := []int{start}; len(stack) > 0; area++ {
		index := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		x, y := index%width, index/width
		bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
		for _, next := range [...]int{y*width + max(x-1, 0), y*width + min(x+1, width-1), index - width, index + width} {
			if next >= 0 && next < len(isInk) && isInk[next] {
				isInk[next] = false
				stack = append(stack, next)
			}
		}
	}
	return bounds, area
}

// isCharacterShaped rejects specks, dashes, solid dots and long thin marks such as wood grain.
func isCharacterShaped(bounds image.Rectangle, area int) bool {
	const maxAspectRatio, minFill, maxFill = 3, 0.2, 0.9
	longSide, shortSide := max(bounds.Dx(), bounds.Dy()), min(bounds.Dx(), bounds.Dy())
	fill := float64(area) / float64(longSide*shortSide)
	return longSide >= minGlyphSize && longSide <= maxGlyphSize &&
		longSide <= maxAspectRatio*shortSide && fill >= minFill && fill <= maxFill
}

// keepGlyphsWithNeighbours keeps the shapes that stand beside one of a similar size, as letters in a word do.
func keepGlyphsWithNeighbours(shapes []glyph) []glyph {
	const maxBend = 15 * degree
	slices.SortFunc(shapes, func(a, b glyph) int { return cmp.Compare(a.centre.y, b.centre.y) })
	var glyphs []glyph
	for _, shape := range shapes {
		offsets := findNeighbourOffsets(shape, shapes)
		if len(offsets) == 0 {
			continue
		}
		nearest := slices.MinFunc(offsets, func(a, b point) int { return cmp.Compare(math.Hypot(a.x, a.y), math.Hypot(b.x, b.y)) })
		shape.direction = math.Atan2(nearest.y, nearest.x)
		shape.isInsideWord = slices.ContainsFunc(offsets, func(offset point) bool {
			return math.Cos(math.Atan2(offset.y, offset.x)-shape.direction) < -math.Cos(maxBend)
		})
		glyphs = append(glyphs, shape)
	}
	return glyphs
}

// findNeighbourOffsets returns the vectors from shape to the similar shapes near it. shapes is sorted by y.
func findNeighbourOffsets(shape glyph, shapes []glyph) []point {
	const maxSizeRatio, maxDistanceInSizes = 1.45, 1.3
	maxDistance := maxDistanceInSizes * shape.size
	first, _ := slices.BinarySearchFunc(shapes, shape.centre.y-maxDistance, func(other glyph, y float64) int {
		return cmp.Compare(other.centre.y, y)
	})
	var offsets []point
	for _, other := range shapes[first:] {
		offset := point{other.centre.x - shape.centre.x, other.centre.y - shape.centre.y}
		if offset.y > maxDistance {
			break
		}
		isSimilar := other.size <= shape.size*maxSizeRatio && shape.size <= other.size*maxSizeRatio
		if isSimilar && offset != (point{}) && math.Abs(offset.x) <= maxDistance && math.Hypot(offset.x, offset.y) <= maxDistance {
			offsets = append(offsets, offset)
		}
	}
	return offsets
}
