package standin

import (
	"context"

	"halbahi/server/internal/assistant"
)

// fixedAssistant gives the same answer to every request, so that app tests need no Tesseract.
type fixedAssistant struct{}

// NewFixedAssistant returns the assistant of the in-memory server.
func NewFixedAssistant() assistant.Services {
	var fixed fixedAssistant
	return assistant.Services{VoiceParser: fixed, Scanner: fixed, Advisor: fixed, Auditor: fixed}
}

var fixedSession = assistant.Session{FarmerName: "Ramesh", ImplementKind: "rotavator", Unit: assistant.UnitAcre, Quantity: "3", RatePaise: 120_000}

func (fixedAssistant) ParseVoice(context.Context, assistant.VoiceRequest) (assistant.Session, error) {
	return fixedSession, nil
}

func (fixedAssistant) ScanDocument(_ context.Context, request assistant.ScanRequest) (assistant.ScanResult, error) {
	if request.DocumentType == assistant.DocumentJobSlip {
		return assistant.ScanResult{Session: new(fixedSession), LowConfidenceFields: []string{"ratePaise"}}, nil
	}
	bill := assistant.FuelBill{Litres: "40", PricePerLitrePaise: 9250, TotalPaise: 370_000, Date: "2026-06-15"}
	return assistant.ScanResult{FuelBill: &bill, LowConfidenceFields: []string{"date"}}, nil
}

func (fixedAssistant) AnswerQuestion(context.Context, assistant.AdvisorRequest) (assistant.AdvisorAnswer, error) {
	size := assistant.MessageParameters{ImplementKind: "rotavator", Size: 6, SizeUnit: "feet", Horsepower: 45, RequiredHorsepower: 42}
	return assistant.AdvisorAnswer{
		Topic:    assistant.TopicImplementFit,
		Messages: []assistant.AdvisorMessage{{Key: assistant.MessageRecommendedSize, Parameters: size}, {Key: assistant.MessageEstimateNote}},
	}, nil
}

func (fixedAssistant) AuditBusiness(context.Context, assistant.AuditRequest) (assistant.AuditReport, error) {
	return assistant.AuditReport{Tips: []assistant.Tip{
		{Key: "collectOldDues", Screen: "collection_list", StakePaise: 4_200_000, ScoreGain: 8},
		{Key: "doOverdueService", Screen: "maintenance", StakePaise: 600_000, IsEstimate: true, Parameters: assistant.TipParameters{Count: 2}},
		{Key: "bookContracts", Screen: "contracts"},
	}}, nil
}
