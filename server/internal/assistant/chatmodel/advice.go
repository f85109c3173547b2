package chatmodel

import (
	"context"

	"halbahi/server/internal/assistant"
)

const (
	advisorInstruction = "You advise an Indian tractor owner who hires out tractors and implements. Answer `question` in " +
		"`text`: plain text, at most 120 simple words, in the language whose ISO 639-1 code is `language`. Use the " +
		"owner's own figures. Amounts named ...Paise are hundredths of a rupee; answer in rupees. Say so if you are " +
		"unsure, or if the question is not about tractors, farming or this business."
	auditInstruction = "Summarise this audit of an Indian tractor hire business in `text`: two simple sentences of plain " +
		"text without figures, in the language whose ISO 639-1 code is `language`. Say what goes well and what to do " +
		"first. Each score part has a ratio from 0 (bad) to 1 (good); the tips are in order of importance."
)

// AnswerQuestion asks the model only the questions that are beyond the built-in advisor.
func (model *modelAssistant) AnswerQuestion(ctx context.Context, request assistant.AdvisorRequest) (assistant.AdvisorAnswer, error) {
	answer, err := model.builtIn.Advisor.AnswerQuestion(ctx, request)
	if err != nil || answer.Topic != "" || request.Question == "" {
		return answer, err
	}
	reply, err := requestReply[textReply](ctx, model, prompt{instruction: advisorInstruction, data: maskAdvisorRequest(request)})
	return assistant.AdvisorAnswer{Messages: []assistant.AdvisorMessage{}, Text: reply.Text}, err
}

// maskAdvisorRequest returns a copy of request without phone numbers.
func maskAdvisorRequest(request assistant.AdvisorRequest) assistant.AdvisorRequest {
	masked := request
	masked.Question, masked.History, masked.Tractors, masked.Implements = maskText(request.Question), nil, nil, nil
	for _, turn := range request.History {
		masked.History = append(masked.History, assistant.ChatTurn{Question: maskText(turn.Question), Answer: maskText(turn.Answer)})
	}
	for _, tractor := range request.Tractors {
		tractor.Name = maskText(tractor.Name)
		masked.Tractors = append(masked.Tractors, tractor)
	}
	for _, implement := range request.Implements {
		implement.Size = maskText(implement.Size)
		masked.Implements = append(masked.Implements, implement)
	}
	return masked
}

// AuditBusiness keeps the built-in tips, whose rupees must be exact, and adds the model's summary.
// The model receives no name and no amount.
func (model *modelAssistant) AuditBusiness(ctx context.Context, request assistant.AuditRequest) (assistant.AuditReport, error) {
	report, err := model.builtIn.Auditor.AuditBusiness(ctx, request)
	if err != nil {
		return report, err
	}
	var tipKeys []string
	for _, tip := range report.Tips {
		tipKeys = append(tipKeys, tip.Key)
	}
	data := map[string]any{"language": request.Language, "scoreParts": request.ScoreParts, "tips": tipKeys}
	if reply, err := requestReply[textReply](ctx, model, prompt{instruction: auditInstruction, data: data}); err == nil {
		report.Summary = reply.Text
	}
	return report, nil
}
