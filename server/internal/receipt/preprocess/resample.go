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
		return uint8(sum / ((right - left) * (bottom - top))) //nolint:gosec // A mean of bytes fits in a byte.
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
	topValue := float64(topRow[left])*(1-rightWeight) + float64(topRow[right])*rightWeight
	bottomValue := float64(bottomRow[left])*(1-rightWeight) + float64(bottomRow[right])*rightWeight
	return uint8(topValue*(1-bottomWeight) + bottomValue*bottomWeight + 0.5)
}

// splitCoordinate returns the pixel whose centre precedes coordinate, and the distance from that centre.
func splitCoordinate(coordinate float64, size int) (index int, fraction float64) {
	if coordinate < 0.5 {
		return 0, 0
	}
	index = int(coordinate - 0.5)
	return min(index, size-1), coordinate - 0.5 - float64(index)
}

func resize(source *image.Gray, width, height int) *image.Gray {
	stepX, stepY := float64(source.Rect.Dx())/float64(width), float64(source.Rect.Dy())/float64(height)
	return resample(source, width, height, func(x, y float64) point { return point{x * stepX, y * stepY} })
}
