package advisor

import (
	"slices"
	"strings"
	"unicode"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
)

// A number with a unit such as "hp" or "feet" is a horsepower in this range, and a size below it.
const (
	minHorsepower = 15
	maxHorsepower = 150
)

// question is what a typed question states. A field that it does not state has its zero value.
type question struct {
	topic         assistant.Topic
	implementKind string
	horsepower    int
	size          float64
}

func parseQuestion(lexicon *vocabulary.Lexicon, text string) question {
	var parsed question
	tokens := lexicon.Tokenize(text)
	for index, token := range tokens {
		if token.Kind == vocabulary.Implement || token.Kind == vocabulary.Task && parsed.implementKind == "" {
			parsed.implementKind = token.Name
		}
		if index == 0 || tokens[index-1].Kind != vocabulary.Number || token.Kind != vocabulary.OtherUnit {
			continue
		}
		value, unit := tokens[index-1].Value.ToFloat(), tokens[index:index+1]
		switch {
		case hasKeyword(lexicon, unit, vocabulary.KeywordDiesel):
		case value < minHorsepower:
			parsed.size = value
		case value <= maxHorsepower && hasKeyword(lexicon, unit, vocabulary.KeywordSuitability):
			parsed.horsepower = int(value)
		}
	}
	parsed.topic = classifyTopic(lexicon, tokens, parsed)
	return parsed
}

func classifyTopic(lexicon *vocabulary.Lexicon, tokens []vocabulary.Token, parsed question) assistant.Topic {
	mentionsDiesel := hasKeyword(lexicon, tokens, vocabulary.KeywordDiesel)
	switch {
	case mentionsDiesel && hasKeyword(lexicon, tokens, vocabulary.KeywordExcess):
		return assistant.TopicHighDieselUse
	case hasKeyword(lexicon, tokens, vocabulary.KeywordPricing):
		return assistant.TopicBreakEven
	case mentionsDiesel:
		return assistant.TopicDieselUse
	case hasKeyword(lexicon, tokens, vocabulary.KeywordSuitability),
		parsed.implementKind != "" && (parsed.size > 0 || hasKeyword(lexicon, tokens, vocabulary.KeywordChoice)):
		return assistant.TopicImplementFit
	default:
		return ""
	}
}

func hasKeyword(lexicon *vocabulary.Lexicon, tokens []vocabulary.Token, keyword vocabulary.Keyword) bool {
	return slices.ContainsFunc(tokens, func(token vocabulary.Token) bool {
		return lexicon.IsKeyword(vocabulary.NormalizeWord(token.Text), keyword)
	})
}

// selectTractor prefers the horsepower or the name in the question, then the request's tractorId, then
// the first tractor. A horsepower that the owner does not have stands for a tractor they might buy.
func selectTractor(request assistant.AdvisorRequest, parsed question) assistant.Tractor {
	matchers := []func(assistant.Tractor) bool{
		func(tractor assistant.Tractor) bool { return containsPhrase(request.Question, tractor.Name) },
		func(tractor assistant.Tractor) bool { return tractor.ID == request.TractorID },
		func(assistant.Tractor) bool { return true },
	}
	for _, isMatch := range matchers {
		for _, tractor := range request.Tractors {
			if isMatch(tractor) && (parsed.horsepower == 0 || parsed.horsepower == tractor.Horsepower) {
				return tractor
			}
		}
	}
	return assistant.Tractor{Horsepower: parsed.horsepower}
}

func containsPhrase(text, phrase string) bool {
	padWords := func(words string) string {
		isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsPunct(character) }
		return " " + strings.Join(strings.FieldsFunc(strings.ToLower(words), isSeparator), " ") + " "
	}
	return strings.Contains(padWords(text), padWords(phrase))
}
