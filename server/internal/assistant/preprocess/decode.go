// Package preprocess turns a phone photo of a paper into level black text on a white background.
package preprocess

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder; imaging registers JPEG and PNG.

	"halbahi/server/internal/assistant"
)

// maxSideLength bounds the OCR time, and leaves a receipt's text about 25 pixels tall.
const maxSideLength = 1800

var supportedFormats = []string{"jpeg", "png", "webp"}

// ValidateImage checks the size, format and dimensions from the header alone, without decoding pixels.
func ValidateImage(encoded []byte) error {
	if len(encoded) > assistant.MaxImageBytes {
		return fmt.Errorf("%w: %d bytes", assistant.ErrImageTooLarge, len(encoded))
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(encoded))
	if err != nil || !slices.Contains(supportedFormats, format) || config.Width <= 0 || config.Height <= 0 {
		return assistant.ErrUnsupportedImage
	}
	if int64(config.Width)*int64(config.Height) > assistant.MaxImagePixels {
		return fmt.Errorf("%w: %d × %d pixels", assistant.ErrImageTooLarge, config.Width, config.Height)
	}
	return nil
}

// PrepareImage decodes an image, applies its EXIF orientation, bounds its size, and removes shadow and skew.
func PrepareImage(encoded []byte) (*image.Gray, error) {
	if err := ValidateImage(encoded); err != nil {
		return nil, err
	}
	photo, err := imaging.Decode(bytes.NewReader(encoded), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", assistant.ErrUnsupportedImage, err)
	}
	page := convertToGray(imaging.Fit(photo, maxSideLength, maxSideLength, imaging.Linear))
	return removeSkew(removeShadow(page)), nil
}

// Rescale returns page resized by factor and sharpened. Tesseract makes different errors at each scale.
func Rescale(page *image.Gray, factor float64) *image.Gray {
	width := max(1, int(float64(page.Rect.Dx())*factor))
	return convertToGray(imaging.Resize(imaging.Sharpen(page, 1.5), width, 0, imaging.Linear))
}

// Rotate returns page turned counter-clockwise by degrees and levelled again.
func Rotate(page *image.Gray, degrees float64) *image.Gray {
	return removeSkew(convertToGray(imaging.Rotate(page, degrees, color.White)))
}

// convertToGray draws source over white, so that a transparent background reads as paper.
func convertToGray(source image.Image) *image.Gray {
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Rect, source, opaque.Rect.Min, draw.Over)
	gray := image.NewGray(opaque.Rect)
	draw.Draw(gray, gray.Rect, opaque, opaque.Rect.Min, draw.Src)
	return gray
}
