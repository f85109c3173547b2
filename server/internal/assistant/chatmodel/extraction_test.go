package chatmodel_test

import (
	"encoding/base64"
	"fmt"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/ocr"
)

const (
	incompleteTranscript = "Ramesh 9876543210 thresher yesterday, a couple of hours, the usual grand"
	sessionContent       = `{"farmerName": "Ramesh", "implementKind": "thresher", "unit": "hour", "quantity": 2, "rateRupees": 1000, "totalRupees": 0, "date": ""}`
)

func parseVoice(t *testing.T, model mockModel, text string) assistant.Session {
	t.Helper()
	session, err := model.VoiceParser.ParseVoice(t.Context(), assistant.VoiceRequest{Text: text, Language: "en"})
	require.NoError(t, err)
	return session
}

// scanIncompleteSlip scans a slip with a farmer, two phone numbers and an implement, but no figures.
func scanIncompleteSlip(t *testing.T, model mockModel, documentType assistant.DocumentType) assistant.ScanResult {
	t.Helper()
	encodedImage, err := os.ReadFile("testdata/incomplete-slip.png")
	require.NoError(t, err)
	result, err := model.Scanner.ScanDocument(t.Context(), assistant.ScanRequest{Image: encodedImage, DocumentType: documentType, Language: "en"})
	require.NoError(t, err)
	return result
}

func TestACompleteTranscriptDoesNotReachTheModel(t *testing.T) {
	model := startMockModel(t, mockReply{content: sessionContent})
	parseVoice(t, model, "Ramesh rotavator 3 acre 1200")
	assert.Empty(t, model.requests)
}

func TestAnAmbiguousMeasureDoesNotReachTheModel(t *testing.T) {
	model := startMockModel(t, mockReply{content: sessionContent})
	parseVoice(t, model, "Ramesh rotavator 2 bigha 3 katha 600")
	assert.Empty(t, model.requests)
}

func TestTheModelCompletesATranscript(t *testing.T) {
	expected := assistant.Session{FarmerName: "Ramesh", ImplementKind: "thresher", Unit: "hour", DurationMinutes: 120, RatePaise: 100_000, DaysAgo: new(1)}
	assert.Equal(t, expected, parseVoice(t, startMockModel(t, mockReply{content: sessionContent}), incompleteTranscript))
}

func TestATranscriptIsSentWithoutItsPhoneNumber(t *testing.T) {
	model := startMockModel(t, mockReply{content: sessionContent})
	parseVoice(t, model, incompleteTranscript)
	assert.NotContains(t, model.getUserMessage(t).Content, "43210")
}

func TestANameThatWasNotSpokenIsDiscarded(t *testing.T) {
	model := startMockModel(t, mockReply{content: strings.Replace(sessionContent, "Ramesh", "Suresh", 1)})
	assert.Equal(t, "Ramesh", parseVoice(t, model, incompleteTranscript).FarmerName)
}

func TestAnInvalidSessionFallsBackToTheBuiltInResult(t *testing.T) {
	for valid, invalid := range map[string]string{`"thresher"`: `"drone"`, `"hour"`: `"mile"`, "1000": "1e30", ": 2,": ": -2,"} {
		model := startMockModel(t, mockReply{content: strings.Replace(sessionContent, valid, invalid, 1)})
		assert.Zero(t, parseVoice(t, model, incompleteTranscript).RatePaise, invalid)
	}
}

func TestFieldsThatOnlyTheModelReadAreMarked(t *testing.T) {
	result := scanIncompleteSlip(t, startMockModel(t, mockReply{content: sessionContent}), assistant.DocumentJobSlip)
	assert.Equal(t, []string{"unit", "durationMinutes", "ratePaise"}, result.LowConfidenceFields)
}

func TestTheModelReadsAFuelBillThatOCRCannot(t *testing.T) {
	model := startMockModel(t, mockReply{content: `{"litres": 40.5, "pricePerLitreRupees": 92.5, "totalRupees": 3746.25, "date": "2026-11-12"}`})
	expected := assistant.FuelBill{Litres: "40.5", PricePerLitrePaise: 9250, TotalPaise: 374_625, Date: "2026-11-12"}
	assert.Equal(t, &expected, scanIncompleteSlip(t, model, assistant.DocumentFuelBill).FuelBill)
}

func TestAScanKeepsTheOCRResultWhenTheModelFails(t *testing.T) {
	result := scanIncompleteSlip(t, startMockModel(t, mockReply{status: http.StatusServiceUnavailable}), assistant.DocumentJobSlip)
	assert.Equal(t, &assistant.Session{FarmerName: "Ramesh", ImplementKind: "thresher"}, result.Session)
}

func TestPrintedPhoneNumbersAreErasedFromTheImage(t *testing.T) {
	model := startMockModel(t, mockReply{content: sessionContent})
	scanIncompleteSlip(t, model, assistant.DocumentJobSlip)

	encoded := strings.TrimPrefix(model.getUserMessage(t).MultiContent[0].ImageURL.URL, "data:image/jpeg;base64,")
	page, err := jpeg.Decode(base64.NewDecoder(base64.StdEncoding, strings.NewReader(encoded)))
	require.NoError(t, err)
	lines, err := ocr.Tesseract{ExecutablePath: "tesseract"}.RecognizeLines(t.Context(), page, "en")
	require.NoError(t, err)
	require.Contains(t, fmt.Sprint(lines), "Ramesh")
	assert.NotRegexp(t, `\d`, fmt.Sprint(lines))
}
