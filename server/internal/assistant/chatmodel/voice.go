package chatmodel

import (
	"context"
	"strings"

	"halbahi/server/internal/assistant"
)

// ParseVoice asks the model only when the built-in parser leaves a required field empty.
// It does not ask about an ambiguous measure, which the model could only guess.
func (model *modelAssistant) ParseVoice(ctx context.Context, request assistant.VoiceRequest) (assistant.Session, error) {
	session, err := model.builtIn.VoiceParser.ParseVoice(ctx, request)
	if err != nil || session.IsComplete() || session.IsMeasureAmbiguous {
		return session, err
	}
	request.Text = maskText(request.Text)
	if reply, err := requestReply[sessionReply](ctx, model, prompt{instruction: sessionInstruction, data: request}); err == nil {
		proposed := reply.convertToSession()
		// The model does not know today's date, and a name that nobody said is invented.
		proposed.Date, proposed.DaysAgo = session.Date, session.DaysAgo
		if !strings.Contains(strings.ToLower(request.Text), strings.ToLower(proposed.FarmerName)) {
			proposed.FarmerName = session.FarmerName
		}
		if proposed.CountFields() > session.CountFields() {
			return proposed, nil
		}
	}
	return session, nil
}
