package preprocess

import (
	"image"
	"math"
	"slices"
)

const (
	// paperLevel is the brightness, relative to the local background, from which a pixel is pure white.
	paperLevel = 0.88
	// inkQuantile is the share of the darkest pixels that become pure black.
	inkQuantile = 0.002
	// maxInkLevel stops the noise of a blank page from being stretched into ink.
	maxInkLevel = 0.65
)

// windowSteps add up to a window of 27 pixels: wider than a stroke, narrower than a shadow.
var windowSteps = []int{1, 3, 9}

// removeShadow divides each pixel by the local paper brightness and stretches the contrast of faded ink.
// A morphological closing estimates that brightness; unlike a blur, it keeps the edge of a hard shadow.
func removeShadow(page *image.Gray) *image.Gray {
	background := invertPixels(dilatePixels(invertPixels(dilatePixels(page.Pix, page.Stride)), page.Stride))
	result := image.NewGray(page.Rect)
	var histogram [math.MaxUint8 + 1]int
	for index, brightness := range page.Pix {
		level := uint8(math.MaxUint8 * (int(brightness) + 1) / (int(max(background[index], brightness)) + 1))
		result.Pix[index] = level
		histogram[level]++
	}

	inkLevel := min(findQuantile(histogram[:], int(float64(len(page.Pix))*inkQuantile)), maxInkLevel)
	for index, level := range result.Pix {
		stretched := (float64(level)/math.MaxUint8 - inkLevel) / (paperLevel - inkLevel)
		result.Pix[index] = uint8(math.MaxUint8 * min(1, max(0, stretched)))
	}
	return result
}

// findQuantile returns the level, from 0 to 1, of the pixel at rank when sorted from the darkest.
func findQuantile(histogram []int, rank int) float64 {
	for level, count := range histogram {
		if rank -= count; rank < 0 {
			return float64(level) / math.MaxUint8
		}
	}
	return 1
}

// dilatePixels replaces each pixel with the brightest in its window. Rows wrap, which only affects the margin.
func dilatePixels(pixels []uint8, stride int) []uint8 {
	for _, step := range windowSteps {
		for _, offset := range []int{step, step * stride} {
			dilated := slices.Clone(pixels)
			for index := offset; index < len(pixels); index++ {
				dilated[index] = max(dilated[index], pixels[index-offset])
				dilated[index-offset] = max(dilated[index-offset], pixels[index])
			}
			pixels = dilated
		}
	}
	return pixels
}

func invertPixels(pixels []uint8) []uint8 {
	for index, brightness := range pixels {
		pixels[index] = math.MaxUint8 - brightness
	}
	return pixels
}
