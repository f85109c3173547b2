package scanner

import (
	"context"
	"image"
	"strings"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/ocr"
)

// minLegibleConfidence is the word confidence below which a reading is noise.
const minLegibleConfidence = 30

// readJobSlip parses the slip twice. A field is confident if it survives without the doubtful words.
func (scanner *Scanner) readJobSlip(ctx context.Context, page *image.Gray, language string) (Reading, error) {
	reading, err := scanner.recognizeUpright(ctx, page, language)
	if err != nil {
		return Reading{}, err
	}
	session, err := scanner.parseSession(ctx, reading.Lines, language, minLegibleConfidence)
	if err != nil {
		return Reading{}, err
	}
	confirmed, err := scanner.parseSession(ctx, reading.Lines, language, ocr.MinConfidence)
	if err != nil {
		return Reading{}, err
	}
	// Any text has an unknown word; without a second field it is not a job slip.
	if session == (assistant.Session{FarmerName: session.FarmerName}) {
		session.FarmerName = ""
	}
	reading.Result = assistant.ScanResult{Session: &session, LowConfidenceFields: session.ListUnconfirmedFields(crossCheckAmount(session, confirmed))}
	return reading, nil
}

func (scanner *Scanner) parseSession(ctx context.Context, lines []ocr.Line, language string, minConfidence float64) (assistant.Session, error) {
	var texts []string
	for _, line := range lines {
		texts = append(texts, line.JoinWords(minConfidence))
	}
	text := []rune(strings.Join(texts, "\n"))
	request := assistant.VoiceRequest{Text: string(text[:min(len(text), assistant.MaxTextLength)]), Language: language}
	session, err := scanner.options.SessionParser.ParseVoice(ctx, request)
	// "Today" on paper is the day it was written, which is unknown.
	session.DaysAgo = nil
	return session, err
}

// crossCheckAmount lets quantity × rate = total, when all three are on the slip, override word confidence.
func crossCheckAmount(session, confirmed assistant.Session) assistant.Session {
	amountPaise := session.CalculateAmountPaise()
	if amountPaise == 0 || session.TotalPaise == 0 {
		return confirmed
	}
	var figures assistant.Session
	if amountPaise == session.TotalPaise {
		figures = session
	}
	confirmed.Quantity, confirmed.DurationMinutes = figures.Quantity, figures.DurationMinutes
	confirmed.RatePaise, confirmed.TotalPaise = figures.RatePaise, figures.TotalPaise
	return confirmed
}
