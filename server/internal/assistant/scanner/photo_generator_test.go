package scanner_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomedium"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/gofont/gomonobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

var fontFiles = [][]byte{gomono.TTF, gomonobold.TTF, goregular.TTF, gomedium.TTF}

func sampleRange(random *rand.Rand, minimum, maximum float64) float64 {
	return minimum + random.Float64()*(maximum-minimum)
}

// generatePhoto prints text and photographs it on a table with skew, blur, a shadow and sensor noise.
func generatePhoto(tb testing.TB, random *rand.Rand, text string) image.Image {
	tb.Helper()
	paper := renderPaper(tb, random, text)
	tableColor := color.Gray{Y: uint8(sampleRange(random, 50, 170))}
	table := imaging.New(paper.Rect.Dx()+120, paper.Rect.Dy()+120, tableColor)
	photo := imaging.Rotate(imaging.PasteCenter(table, paper), sampleRange(random, -8, 8), tableColor)
	photo = imaging.Blur(photo, sampleRange(random, 0.6, 1.8))
	addShadowAndNoise(random, photo)
	return photo
}

func renderPaper(tb testing.TB, random *rand.Rand, text string) *image.NRGBA {
	tb.Helper()
	typeface, err := opentype.Parse(fontFiles[random.IntN(len(fontFiles))])
	require.NoError(tb, err)
	fontSize := 24 + random.IntN(12)
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: float64(fontSize), DPI: 72})
	require.NoError(tb, err)

	lines := strings.Split(text, "\n")
	textWidth, lineHeight := fontSize*21, fontSize*14/10
	paper := imaging.New(textWidth+2*fontSize, lineHeight*(len(lines)+2), color.Gray{Y: uint8(sampleRange(random, 220, 250))})
	ink := color.Gray{Y: uint8(sampleRange(random, 20, 100))}
	drawer := font.Drawer{Dst: paper, Src: image.NewUniform(ink), Face: face}
	for lineIndex, line := range lines {
		columns := strings.Split(line, "\t")
		for columnIndex, column := range columns {
			drawer.Dot = fixed.P(fontSize+columnIndex*textWidth/len(columns), lineHeight*(lineIndex+1)+fontSize)
			drawer.DrawString(column)
		}
	}
	return paper
}

// addShadowAndNoise darkens everything on one side of a random line by 25 to 55%.
func addShadowAndNoise(random *rand.Rand, photo *image.NRGBA) {
	sine, cosine := math.Sincos(sampleRange(random, 0, 2*math.Pi))
	edgeX := float64(photo.Rect.Dx()) * sampleRange(random, 0.3, 0.7)
	edgeY := float64(photo.Rect.Dy()) * sampleRange(random, 0.3, 0.7)
	depth, edgeWidth := sampleRange(random, 0.25, 0.55), sampleRange(random, 15, 150)
	for y := range photo.Rect.Dy() {
		for x := range photo.Rect.Dx() {
			distance := (float64(x)-edgeX)*cosine + (float64(y)-edgeY)*sine
			illumination := 1 - depth*min(1, max(0, distance/edgeWidth))
			level := uint8(min(255, max(0, float64(photo.NRGBAAt(x, y).R)*illumination+3*random.NormFloat64())))
			photo.SetNRGBA(x, y, color.NRGBA{R: level, G: level, B: level, A: 255})
		}
	}
}

func encodeJPEG(tb testing.TB, photo image.Image) []byte {
	tb.Helper()
	var encoded bytes.Buffer
	require.NoError(tb, jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: 70}))
	return encoded.Bytes()
}
