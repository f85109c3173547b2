package preprocess

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
)

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func fillRectangle(page draw.Image, bounds image.Rectangle, level uint8) {
	draw.Draw(page, bounds, image.NewUniform(color.Gray{Y: level}), image.Point{}, draw.Src)
}

func TestAFileThatIsNotASupportedImageIsRefused(t *testing.T) {
	tiff := encodeImage(t, imaging.New(8, 8, color.White), imaging.TIFF)
	for _, content := range [][]byte{nil, []byte("%PDF-1.7"), tiff} {
		assert.ErrorIs(t, ValidateImage(content), assistant.ErrUnsupportedImage)
	}
}

func TestATruncatedImageIsRefused(t *testing.T) {
	encoded := encodeImage(t, imaging.New(64, 64, color.White), imaging.PNG)
	_, err := PrepareImage(encoded[:len(encoded)/2])
	assert.ErrorIs(t, err, assistant.ErrUnsupportedImage)
}

func TestAFileAboveTheByteLimitIsRefused(t *testing.T) {
	assert.ErrorIs(t, ValidateImage(make([]byte, assistant.MaxImageBytes+1)), assistant.ErrImageTooLarge)
}

func TestAnImageAboveThePixelLimitIsRefusedFromItsHeader(t *testing.T) {
	const chunkTypeOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	encoded := encodeImage(t, imaging.New(1, 1, color.White), imaging.PNG)
	binary.BigEndian.PutUint32(encoded[widthOffset:], 8000)
	binary.BigEndian.PutUint32(encoded[heightOffset:], 5001)
	binary.BigEndian.PutUint32(encoded[checksumOffset:], crc32.ChecksumIEEE(encoded[chunkTypeOffset:checksumOffset]))
	assert.ErrorIs(t, ValidateImage(encoded), assistant.ErrImageTooLarge)
}

func TestShadowedPaperBecomesWhiteAndItsInkStaysBlack(t *testing.T) {
	page := image.NewGray(image.Rect(0, 0, 200, 200))
	fillRectangle(page, page.Rect, 240)
	fillRectangle(page, image.Rect(0, 100, 200, 200), 100)
	fillRectangle(page, image.Rect(20, 150, 180, 153), 30)

	result := removeShadow(page)

	assert.Equal(t, []uint8{255, 0}, []uint8{result.GrayAt(100, 101).Y, result.GrayAt(100, 151).Y})
}

func TestASlopingLineIsLevelled(t *testing.T) {
	page := imaging.New(400, 100, color.White)
	fillRectangle(page, image.Rect(20, 48, 380, 52), 0)

	points := sampleInkPoints(removeSkew(convertToGray(imaging.Rotate(page, 7, color.White))))

	assert.LessOrEqual(t, points[len(points)-1].Y-points[0].Y, 6)
}
