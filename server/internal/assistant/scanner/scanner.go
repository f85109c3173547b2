// Package scanner reads a photo of a fuel bill or a job slip: preprocessing, OCR, then a text parser.
package scanner

import (
	"context"
	"errors"
	"fmt"
	"image"
	"time"

	"golang.org/x/sync/semaphore"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/fuelbill"
	"halbahi/server/internal/assistant/ocr"
	"halbahi/server/internal/assistant/preprocess"
)

// minUprightWordCount is the number of confident words below which the page may be sideways.
const minUprightWordCount = 3

var (
	// retryScales are tried in turn while a fuel bill fails its cross-check.
	retryScales = []float64{1.4, 0.75}
	// A phone held flat above a paper often records the wrong orientation.
	retryRotations = []float64{90, 270, 180}
)

// Recognizer reads the text of an image. ocr.Tesseract implements it.
type Recognizer interface {
	RecognizeLines(ctx context.Context, page image.Image, language string) ([]ocr.Line, error)
}

// Options configures New.
type Options struct {
	Recognizer    Recognizer
	SessionParser assistant.VoiceParser
	// MaxConcurrency bounds the scans in progress, and with it the CPU and the memory for decoded images.
	MaxConcurrency int
	// Timeout bounds one scan, including its wait for a free slot.
	Timeout time.Duration
}

// Scanner is the built-in assistant.Scanner. It is safe for concurrent use.
type Scanner struct {
	options Options
	slots   *semaphore.Weighted
}

// Reading is a scan's result with the page and the text that it came from.
type Reading struct {
	Result assistant.ScanResult
	Page   *image.Gray
	// Lines have their bounds in Page.
	Lines []ocr.Line
}

// New returns a scanner.
func New(options Options) *Scanner {
	return &Scanner{options: options, slots: semaphore.NewWeighted(int64(options.MaxConcurrency))}
}

// ScanDocument returns the fields that it can read, and names those that the owner must check.
func (scanner *Scanner) ScanDocument(ctx context.Context, request assistant.ScanRequest) (assistant.ScanResult, error) {
	reading, err := scanner.ReadDocument(ctx, request)
	return reading.Result, err
}

// ReadDocument is ScanDocument for a caller that also needs the page.
func (scanner *Scanner) ReadDocument(ctx context.Context, request assistant.ScanRequest) (Reading, error) {
	// Checked before queueing, so that a refusal is immediate.
	if err := preprocess.ValidateImage(request.Image); err != nil {
		return Reading{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, scanner.options.Timeout)
	defer cancel()
	if err := scanner.slots.Acquire(ctx, 1); err != nil {
		return Reading{}, fmt.Errorf("%w: all %d scan slots are busy", assistant.ErrUnavailable, scanner.options.MaxConcurrency)
	}
	defer scanner.slots.Release(1)

	page, err := preprocess.PrepareImage(request.Image)
	if err != nil {
		return Reading{}, err
	}
	if request.DocumentType == assistant.DocumentFuelBill {
		return scanner.readFuelBill(ctx, page)
	}
	return scanner.readJobSlip(ctx, page, request.Language)
}

// readFuelBill reads in English only: pumps print in English, and a second script causes misread digits.
func (scanner *Scanner) readFuelBill(ctx context.Context, page *image.Gray) (Reading, error) {
	const language = "en"
	reading, err := scanner.recognizeUpright(ctx, page, language)
	if err != nil {
		return Reading{}, err
	}
	allLines := reading.Lines
	reading.Result = fuelbill.Parse(allLines)
	for _, scale := range retryScales {
		if reading.Result.IsConclusive() || countConfidentWords(reading.Lines) == 0 {
			break
		}
		lines, err := scanner.options.Recognizer.RecognizeLines(ctx, preprocess.Rescale(reading.Page, scale), language)
		if errors.Is(err, context.DeadlineExceeded) {
			break // The first pass is still worth returning.
		}
		if err != nil {
			return Reading{}, err
		}
		allLines = append(allLines, lines...)
		reading.Result = fuelbill.Parse(allLines)
	}
	return reading, nil
}

// recognizeUpright reads page in the first orientation that yields text, or else in the best one.
func (scanner *Scanner) recognizeUpright(ctx context.Context, page *image.Gray, language string) (Reading, error) {
	lines, err := scanner.options.Recognizer.RecognizeLines(ctx, page, language)
	best := Reading{Page: page, Lines: lines}
	for _, degrees := range retryRotations {
		if err != nil || countConfidentWords(best.Lines) >= minUprightWordCount {
			break
		}
		rotated := preprocess.Rotate(page, degrees)
		lines, err = scanner.options.Recognizer.RecognizeLines(ctx, rotated, language)
		if countConfidentWords(lines) > countConfidentWords(best.Lines) {
			best = Reading{Page: rotated, Lines: lines}
		}
	}
	return best, err
}

// countConfidentWords ignores short words, which Tesseract also finds in sideways text.
func countConfidentWords(lines []ocr.Line) int {
	const minWordBytes = 4
	count := 0
	for _, line := range lines {
		for _, word := range line {
			if word.Confidence >= ocr.MinConfidence && len(word.Text) >= minWordBytes {
				count++
			}
		}
	}
	return count
}
