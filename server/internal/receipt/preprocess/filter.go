package preprocess

import (
	"image"
	"math"
	"slices"
)

// blur applies a Gaussian blur, which joins the dots of dot-matrix print and removes sensor noise.
func blur(source *image.Gray, sigma float64) *image.Gray {
	const weightScale = 1024
	radius := int(math.Ceil(2 * sigma))
	weights, weightSum := make([]int, 2*radius+1), 0
	for index := range weights {
		distance := float64(index-radius) / sigma
		weights[index] = int(weightScale * math.Exp(-distance*distance/2))
		weightSum += weights[index]
	}
	return filterBothAxes(source, radius, func(window []uint8) uint8 {
		sum := weightSum / 2
		for index, value := range window {
			sum += weights[index] * int(value)
		}
		return uint8(sum / weightSum)
	})
}

// filterBothAxes applies a separable filter, given as a function of a window of 2*radius+1 pixels.
func filterBothAxes(source *image.Gray, radius int, filter func(window []uint8) uint8) *image.Gray {
	return filterRowsAndTranspose(filterRowsAndTranspose(source, radius, filter), radius, filter)
}

func filterRowsAndTranspose(source *image.Gray, radius int, filter func(window []uint8) uint8) *image.Gray {
	width, height := getSize(source)
	result := newGray(height, width)
	paddedRow := make([]uint8, width+2*radius)
	for y := range height {
		row := getRow(source, y)
		copy(paddedRow[radius:], row)
		for index := range radius {
			paddedRow[index], paddedRow[radius+width+index] = row[0], row[width-1]
		}
		for x := range width {
			result.Pix[x*result.Stride+y] = filter(paddedRow[x : x+2*radius+1])
		}
	}
	return result
}

// closeDarkGaps is a morphological closing: it removes dark areas narrower than 2*radius+1 pixels.
func closeDarkGaps(source *image.Gray, radius int) *image.Gray {
	return filterBothAxes(filterBothAxes(source, radius, slices.Max), radius, slices.Min)
}

// flattenLighting divides source by its background, so that paper is white in light and in shadow.
// A dark area wider than about maxStrokeWidth counts as background, which also turns the table white.
func flattenLighting(source *image.Gray, maxStrokeWidth int) *image.Gray {
	const closingRadius, smoothingFactor = 3, 2
	blocks := shrinkToBrightest(shrink(source, smoothingFactor), max(maxStrokeWidth/(2*closingRadius*smoothingFactor), 1))
	closed := closeDarkGaps(blocks, closingRadius)
	// Dividing by a background much darker than the paper would amplify the table's texture into shapes.
	minBackground := max(int(slices.Max(closed.Pix))*3/5, 1)
	width, height := getSize(source)
	result := resize(closed, width, height)
	for y := range height {
		row := getRow(result, y)
		for x, value := range getRow(source, y) {
			background := int(row[x])
			darkness := max(background-int(value), 0) * white / max(background, minBackground)
			row[x] = uint8(white - darkness)
		}
	}
	return result
}

// suppressTexture lightens the areas that have no clean background. Even in dense print, a quarter of the pixels
// are blank paper. On wood or fabric they are not, and their darkness tells how deep the texture is.
// It also thins faded print, so it serves to find the text and not to read it.
func suppressTexture(flattened *image.Gray, blockSize int) *image.Gray {
	const textureDepthRatio = 4
	// The closing spares single blocks that bold print has filled.
	blocks := closeDarkGaps(shrinkToUpperQuartile(flattened, blockSize), 1)
	width, height := getSize(flattened)
	result := resize(blocks, width, height)
	for index, quartile := range result.Pix {
		textureDepth := textureDepthRatio * int(white-quartile)
		result.Pix[index] = uint8(min(int(flattened.Pix[index])+textureDepth, white))
	}
	return result
}

// stretchContrast makes the darkest ink within about windowSize pixels black,
// so that faded lines survive Tesseract's single threshold beside bold ones.
func stretchContrast(source *image.Gray, windowSize int) *image.Gray {
	const (
		windowRadius = 2
		// Fainter marks than this are paper texture or print from the other side.
		minInkDarkness = 70
	)
	darkness := mapPixels(source, func(value uint8) uint8 { return white - value })
	blocks := shrinkToBrightest(darkness, max(windowSize/(2*windowRadius), 1))
	width, height := getSize(source)
	result := resize(blur(filterBothAxes(blocks, windowRadius, slices.Max), 1), width, height)
	for index, inkDarkness := range result.Pix {
		stretched := int(darkness.Pix[index]) * white / max(int(inkDarkness), minInkDarkness)
		result.Pix[index] = uint8(white - min(stretched, white))
	}
	return result
}

func mapPixels(source *image.Gray, transform func(value uint8) uint8) *image.Gray {
	result := newGray(getSize(source))
	for y := range source.Rect.Dy() {
		row := getRow(result, y)
		for x, value := range getRow(source, y) {
			row[x] = transform(value)
		}
	}
	return result
}

// eraseRules whitens horizontal and vertical runs of ink of at least minLength pixels:
// table borders, underlines and paper edges, which Tesseract reads as characters.
func eraseRules(source *image.Gray, minLength int) *image.Gray {
	const maxInkValue = 200
	width, height := getSize(source)
	result := newGray(width, height)
	copy(result.Pix, source.Pix)
	eraseRuns := func(start, step, count int) {
		runLength := 0
		for index := 0; index <= count; index++ {
			if index < count && source.Pix[start+index*step] <= maxInkValue {
				runLength++
				continue
			}
			for offset := 1; runLength >= minLength && offset <= runLength; offset++ {
				result.Pix[start+(index-offset)*step] = white
			}
			runLength = 0
		}
	}
	for y := range height {
		eraseRuns(y*width, 1, width)
	}
	for x := range width {
		eraseRuns(x, width, height)
	}
	return result
}
