package scanner_test

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"
	"testing/synctest"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/ocr"
	"halbahi/server/internal/assistant/scanner"
	"halbahi/server/internal/assistant/vocabulary"
	"halbahi/server/internal/assistant/voice"
)

const jobSlipHeader = "SHARMA TRACTOR SERVICE\nSlip No: 214\nDate: 12/11/2026\nFarmer: Ramesh Yadav\nMobile: 98765 43210\nWork: Rotavator\n"

var tesseract = ocr.Tesseract{ExecutablePath: "tesseract"}

type recognizerFunc func(ctx context.Context) ([]ocr.Line, error)

func (recognize recognizerFunc) RecognizeLines(ctx context.Context, _ image.Image, _ string) ([]ocr.Line, error) {
	return recognize(ctx)
}

func newScanner(tb testing.TB, recognizer scanner.Recognizer, timeout time.Duration) *scanner.Scanner {
	tb.Helper()
	catalog, err := vocabulary.GetCatalog()
	require.NoError(tb, err)
	return scanner.New(scanner.Options{Recognizer: recognizer, SessionParser: voice.NewParser(catalog), MaxConcurrency: 1, Timeout: timeout})
}

func newFuelBillRequest(encodedImage []byte) assistant.ScanRequest {
	return assistant.ScanRequest{Image: encodedImage, DocumentType: assistant.DocumentFuelBill, Language: "en"}
}

func newBlankRequest(t *testing.T) assistant.ScanRequest {
	t.Helper()
	return newFuelBillRequest(encodeJPEG(t, imaging.New(64, 64, color.White)))
}

func scanPhoto(tb testing.TB, documentType assistant.DocumentType, photo image.Image) assistant.ScanResult {
	tb.Helper()
	request := assistant.ScanRequest{Image: encodeJPEG(tb, photo), DocumentType: documentType, Language: "en"}
	result, err := newScanner(tb, tesseract, time.Minute).ScanDocument(tb.Context(), request)
	require.NoError(tb, err)
	return result
}

func newRandom() *rand.Rand {
	return rand.New(rand.NewPCG(1, 1))
}

func TestAPrintedJobSlipBecomesASession(t *testing.T) {
	photo := generatePhoto(t, newRandom(), jobSlipHeader+"Area: 3.5 acre\nRate: Rs 1200\nTotal: Rs 4200")
	expected := assistant.Session{
		FarmerName: "Ramesh Yadav", ImplementKind: "rotavator", Unit: "acre", Quantity: "3.5", RatePaise: 120_000, TotalPaise: 420_000, Date: "2026-11-12",
	}
	assert.Equal(t, &expected, scanPhoto(t, assistant.DocumentJobSlip, photo).Session)
}

func TestAJobSlipWhoseFiguresDisagreeHasThemMarked(t *testing.T) {
	photo := generatePhoto(t, newRandom(), jobSlipHeader+"Area: 3.5 acre\nRate: Rs 1200\nTotal: Rs 4700")
	assert.Subset(t, scanPhoto(t, assistant.DocumentJobSlip, photo).LowConfidenceFields, []string{"quantity", "ratePaise", "totalPaise"})
}

func TestAHindiJobSlipIsReadWithItsLanguagePack(t *testing.T) {
	encodedImage, err := os.ReadFile("testdata/job-slip-hi.png")
	require.NoError(t, err)
	request := assistant.ScanRequest{Image: encodedImage, DocumentType: assistant.DocumentJobSlip, Language: "hi"}
	result, err := newScanner(t, tesseract, time.Minute).ScanDocument(t.Context(), request)
	require.NoError(t, err)
	expected := assistant.Session{FarmerName: "सुरेश यादव", ImplementKind: "rotavator", Unit: "bigha", Quantity: "4", RatePaise: 60_000, TotalPaise: 240_000}
	assert.Equal(t, &expected, result.Session)
}

func TestASidewaysReceiptIsRead(t *testing.T) {
	text, expected := generateReceipt(newRandom(), 3)
	photo := imaging.Rotate90(generatePhoto(t, newRandom(), text))
	assert.Equal(t, &expected, scanPhoto(t, assistant.DocumentFuelBill, photo).FuelBill)
}

func TestABlankImageYieldsNoFields(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {300, 400}, {4000, 1}} {
		assert.Zero(t, scanPhoto(t, assistant.DocumentFuelBill, imaging.New(size.X, size.Y, color.White)).CountFields(), size)
	}
}

func TestAMissingExecutableIsReportedAsSuch(t *testing.T) {
	missing := ocr.Tesseract{ExecutablePath: filepath.Join(t.TempDir(), "tesseract")}
	_, err := newScanner(t, missing, time.Minute).ScanDocument(t.Context(), newBlankRequest(t))
	assert.ErrorIs(t, err, assistant.ErrOCRNotInstalled)
}

func TestASlowRecognizerTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slow := recognizerFunc(func(ctx context.Context) ([]ocr.Line, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})
		_, err := newScanner(t, slow, time.Minute).ScanDocument(t.Context(), newBlankRequest(t))
		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestAScanBeyondTheConcurrencyLimitIsRefusedAfterTheTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		started, released := make(chan struct{}), make(chan struct{})
		defer close(released)
		documentScanner := newScanner(t, recognizerFunc(func(context.Context) ([]ocr.Line, error) {
			close(started)
			<-released
			return nil, context.Canceled
		}), time.Minute)
		request := newBlankRequest(t)
		go func() { _, _ = documentScanner.ScanDocument(t.Context(), request) }()
		<-started

		_, err := documentScanner.ScanDocument(t.Context(), request)
		assert.ErrorIs(t, err, assistant.ErrUnavailable)
	})
}

func BenchmarkScanFuelBill(b *testing.B) {
	text, _ := generateReceipt(newRandom(), 0)
	photo := generatePhoto(b, newRandom(), text)
	documentScanner := newScanner(b, tesseract, time.Minute)
	for _, height := range []int{1600, 4000} {
		request := newFuelBillRequest(encodeJPEG(b, imaging.Resize(photo, height*3/4, height, imaging.Linear)))
		b.Run(fmt.Sprintf("%dx%d", height*3/4, height), func(b *testing.B) {
			for b.Loop() {
				_, err := documentScanner.ScanDocument(b.Context(), request)
				require.NoError(b, err)
			}
		})
	}
}
