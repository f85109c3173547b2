package chatmodel

import (
	"bytes"
	"context"
	"encoding/base64"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"strings"
	"unicode"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/redact"
	"halbahi/server/internal/assistant/scanner"
	"halbahi/server/internal/assistant/vocabulary"
)

// ScanDocument shows the model the page only when OCR is inconclusive, as it is for handwriting.
func (model *modelAssistant) ScanDocument(ctx context.Context, request assistant.ScanRequest) (assistant.ScanResult, error) {
	reading, err := model.builtIn.Scanner.ReadDocument(ctx, request)
	if err != nil || reading.Result.IsConclusive() {
		return reading.Result, err
	}
	erasePhoneNumbers(reading)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, reading.Page, nil); err != nil {
		return assistant.ScanResult{}, fmt.Errorf("encode page: %w", err)
	}
	imageURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(encoded.Bytes())
	if result, err := model.readImage(ctx, imageURL, reading.Result); err == nil && result.CountFields() >= reading.Result.CountFields() {
		return result, nil
	}
	return reading.Result, nil
}

// readImage marks every field that OCR did not read identically. Arithmetic is no evidence here,
// because a model can invent figures that agree.
func (model *modelAssistant) readImage(ctx context.Context, imageURL string, ocrResult assistant.ScanResult) (assistant.ScanResult, error) {
	if ocrResult.FuelBill != nil {
		reply, err := requestReply[fuelBillReply](ctx, model, prompt{instruction: fuelBillInstruction, imageURL: imageURL})
		bill := reply.convertToFuelBill()
		return assistant.ScanResult{FuelBill: &bill, LowConfidenceFields: bill.ListUnconfirmedFields(*ocrResult.FuelBill)}, err
	}
	reply, err := requestReply[sessionReply](ctx, model, prompt{instruction: sessionInstruction, imageURL: imageURL})
	session := reply.convertToSession()
	return assistant.ScanResult{Session: &session, LowConfidenceFields: session.ListUnconfirmedFields(*ocrResult.Session)}, err
}

// erasePhoneNumbers paints over the digits of each line in which OCR found a phone number or its label.
func erasePhoneNumbers(reading scanner.Reading) {
	const marginPixels = 4
	for _, line := range reading.Lines {
		if !redact.MentionsPhoneNumber(vocabulary.NormalizeDigits(line.String())) {
			continue
		}
		for _, word := range line {
			erased := word.Bounds.Inset(-marginPixels)
			if redact.ContainsPhoneLabel(word.Text) {
				// A handwritten number after a printed label is not recognised as digits.
				erased.Min.Y, erased.Max.Y = erased.Min.Y-word.Bounds.Dy()/3, erased.Max.Y+word.Bounds.Dy()/3
				erased.Max.X = reading.Page.Rect.Max.X
			} else if !strings.ContainsFunc(word.Text, unicode.IsDigit) {
				continue
			}
			draw.Draw(reading.Page, erased, image.White, image.Point{}, draw.Src)
		}
	}
}
