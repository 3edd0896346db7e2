package preprocess

import "image"

const white = 255

// Every image in this package has its origin at (0, 0).
func newGray(width, height int) *image.Gray {
	return image.NewGray(image.Rect(0, 0, max(width, 1), max(height, 1)))
}

func getSize(source *image.Gray) (width, height int) {
	return source.Rect.Dx(), source.Rect.Dy()
}

func getRow(source *image.Gray, y int) []uint8 {
	return source.Pix[y*source.Stride:][:source.Rect.Dx()]
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}

// shrink replaces each square of factor by factor pixels with its mean.
func shrink(source *image.Gray, factor int) *image.Gray {
	if factor <= 1 {
		return source
	}
	return reduceBlocks(source, factor, func(left, top, right, bottom int) uint8 {
		sum := 0
		for y := top; y < bottom; y++ {
			for _, value := range getRow(source, y)[left:right] {
				sum += int(value)
			}
		}
		return uint8(sum / ((right - left) * (bottom - top)))
	})
}

// shrinkToBrightest replaces each square of factor by factor pixels with its maximum.
func shrinkToBrightest(source *image.Gray, factor int) *image.Gray {
	return reduceBlocks(source, factor, func(left, top, right, bottom int) uint8 {
		var brightest uint8
		for y := top; y < bottom; y++ {
			for _, value := range getRow(source, y)[left:right] {
				brightest = max(brightest, value)
			}
		}
		return brightest
	})
}

// shrinkToUpperQuartile replaces each square of factor by factor pixels with the value that a quarter of them reach.
func shrinkToUpperQuartile(source *image.Gray, factor int) *image.Gray {
	return reduceBlocks(source, factor, func(left, top, right, bottom int) uint8 {
		var histogram [white + 1]int
		for y := top; y < bottom; y++ {
			for _, value := range getRow(source, y)[left:right] {
				histogram[value]++
			}
		}
		quartile := uint8(white)
		for remaining := (right - left) * (bottom - top) / 4; remaining > histogram[quartile]; quartile-- {
			remaining -= histogram[quartile]
		}
		return quartile
	})
}

func reduceBlocks(source *image.Gray, factor int, reduce func(left, top, right, bottom int) uint8) *image.Gray {
	width, height := getSize(source)
	result := newGray(divideRoundingUp(width, factor), divideRoundingUp(height, factor))
	for y := range result.Rect.Dy() {
		row := getRow(result, y)
		for x := range row {
			row[x] = reduce(x*factor, y*factor, min((x+1)*factor, width), min((y+1)*factor, height))
		}
	}
	return result
}

// resample builds an image whose pixel (x, y) is interpolated from source at locate(x, y).
// Positions outside source take the value of its nearest edge.
func resample(source *image.Gray, width, height int, locate func(x, y float64) point) *image.Gray {
	result := newGray(width, height)
	for y := range result.Rect.Dy() {
		row := getRow(result, y)
		for x := range row {
			row[x] = interpolate(source, locate(float64(x)+0.5, float64(y)+0.5))
		}
	}
	return result
}

func interpolate(source *image.Gray, position point) uint8 {
	width, height := getSize(source)
	left, rightWeight := splitCoordinate(position.x, width)
	top, bottomWeight := splitCoordinate(position.y, height)
	right := min(left+1, width-1)
	topRow, bottomRow := getRow(source, top), getRow(source, min(top+1, height-1))
	topValue := blend(float64(topRow[left]), float64(topRow[right]), rightWeight)
	bottomValue := blend(float64(bottomRow[left]), float64(bottomRow[right]), rightWeight)
	return uint8(blend(topValue, bottomValue, bottomWeight) + 0.5)
}

// splitCoordinate returns the pixel whose centre precedes coordinate, and the distance from that centre.
func splitCoordinate(coordinate float64, size int) (index int, fraction float64) {
	if coordinate < 0.5 {
		return 0, 0
	}
	index = int(coordinate - 0.5)
	return min(index, size-1), coordinate - 0.5 - float64(index)
}

// resize scales source by linear interpolation, first between rows and then along them.
func resize(source *image.Gray, width, height int) *image.Gray {
	sourceWidth, sourceHeight := getSize(source)
	result := newGray(width, height)
	width, height = getSize(result)
	lefts, rightWeights := make([]int, width), make([]float64, width)
	for x := range width {
		lefts[x], rightWeights[x] = splitCoordinate((float64(x)+0.5)*float64(sourceWidth)/float64(width), sourceWidth)
	}
	blendedRow := make([]float64, sourceWidth+1)
	for y := range height {
		top, bottomWeight := splitCoordinate((float64(y)+0.5)*float64(sourceHeight)/float64(height), sourceHeight)
		bottomRow := getRow(source, min(top+1, sourceHeight-1))
		for x, value := range getRow(source, top) {
			blendedRow[x] = blend(float64(value), float64(bottomRow[x]), bottomWeight)
		}
		blendedRow[sourceWidth] = blendedRow[sourceWidth-1]
		row := getRow(result, y)
		for x, left := range lefts {
			row[x] = uint8(blend(blendedRow[left], blendedRow[left+1], rightWeights[x]) + 0.5)
		}
	}
	return result
}

func blend(first, second, secondWeight float64) float64 {
	return first + (second-first)*secondWeight
}
