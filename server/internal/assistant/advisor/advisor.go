// Package advisor answers four types of question from the owner's fleet and reference.yaml.
package advisor

import (
	"cmp"
	"context"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
)

type (
	message    = assistant.AdvisorMessage
	parameters = assistant.MessageParameters
)

// Advisor is the built-in assistant.Advisor. It is safe for concurrent use.
type Advisor struct {
	catalog   *vocabulary.Catalog
	reference *referenceData
}

// scenario is what one question is about: a tractor, the implements behind it, and today's prices.
type scenario struct {
	reference        *referenceData
	tractor          assistant.Tractor
	implements       []sizedImplement
	dieselPricePaise int64
	dailyWagePaise   int64
}

var answerBuilders = map[assistant.Topic]func(scenario) []message{
	assistant.TopicImplementFit:  scenario.explainImplementFit,
	assistant.TopicDieselUse:     scenario.explainDieselUse,
	assistant.TopicBreakEven:     scenario.explainBreakEven,
	assistant.TopicHighDieselUse: scenario.explainHighDieselUse,
}

// New returns an advisor that reads questions in the languages of catalog.
func New(catalog *vocabulary.Catalog) (*Advisor, error) {
	reference, err := loadReferenceData()
	if err != nil {
		return nil, err
	}
	return &Advisor{catalog: catalog, reference: reference}, nil
}

// AnswerQuestion answers the request's topic, or the one that its question's keywords indicate.
// The answer has no topic when the question is out of scope.
func (advisor *Advisor) AnswerQuestion(_ context.Context, request assistant.AdvisorRequest) (assistant.AdvisorAnswer, error) {
	lexicon, err := advisor.catalog.SelectLexicon(request.Language, request.Question)
	if err != nil {
		return assistant.AdvisorAnswer{}, err
	}
	parsed := parseQuestion(lexicon, request.Question)
	topic := cmp.Or(request.Topic, parsed.topic)
	buildAnswer, isInScope := answerBuilders[topic]
	if !isInScope {
		return assistant.AdvisorAnswer{Messages: []message{{Key: assistant.MessageOutOfScope}}}, nil
	}
	tractor := selectTractor(request, parsed)
	if tractor.Horsepower == 0 {
		return assistant.AdvisorAnswer{Topic: topic, Messages: []message{{Key: assistant.MessageNeedsTractor}}}, nil
	}
	reference := advisor.reference
	messages := buildAnswer(scenario{
		reference:        reference,
		tractor:          tractor,
		implements:       reference.selectImplements(request, parsed, tractor.Horsepower),
		dieselPricePaise: cmp.Or(request.DieselPricePaise, int64(reference.DefaultDieselRupeesPerLitre.Value*assistant.PaisePerRupee)),
		dailyWagePaise:   cmp.Or(request.DailyWagePaise, int64(reference.DefaultDailyWageRupees.Value*assistant.PaisePerRupee)),
	})
	return assistant.AdvisorAnswer{Topic: topic, TractorID: tractor.ID, Messages: messages}, nil
}
