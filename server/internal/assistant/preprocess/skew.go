package preprocess

import (
	"image"
	"image/color"
	"math"

	"github.com/disintegration/imaging"
)

const (
	maxSkewDegrees  = 15
	skewStepDegrees = 0.2
	inkThreshold    = 128
	// sampleStep thins the pixels that vote on the angle.
	sampleStep = 2
)

// removeSkew rotates page to the angle at which its ink falls into the fewest rows.
func removeSkew(page *image.Gray) *image.Gray {
	inkPoints := sampleInkPoints(page)
	bestDegrees, bestScore := 0.0, scoreRowAlignment(inkPoints, page.Rect, 0)
	for degrees := -float64(maxSkewDegrees); degrees <= maxSkewDegrees; degrees += skewStepDegrees {
		if score := scoreRowAlignment(inkPoints, page.Rect, degrees); score > bestScore {
			bestDegrees, bestScore = degrees, score
		}
	}
	return convertToGray(imaging.Rotate(page, bestDegrees, color.White))
}

func sampleInkPoints(page *image.Gray) []image.Point {
	var points []image.Point
	for y := 0; y < page.Rect.Dy(); y += sampleStep {
		for x := 0; x < page.Rect.Dx(); x += sampleStep {
			if page.GrayAt(x, y).Y < inkThreshold {
				points = append(points, image.Pt(x, y))
			}
		}
	}
	return points
}

// scoreRowAlignment returns the sum of squares of the projection profile along lines sloping by degrees.
func scoreRowAlignment(points []image.Point, bounds image.Rectangle, degrees float64) int {
	slope := math.Tan(degrees * math.Pi / 180)
	rowCounts := make([]int, (bounds.Dy()+2*bounds.Dx())/sampleStep+1)
	for _, point := range points {
		rowCounts[int(float64(point.Y+bounds.Dx())-slope*float64(point.X))/sampleStep]++
	}
	score := 0
	for _, count := range rowCounts {
		score += count * count
	}
	return score
}
