// Package voice extracts a work session from a spoken or written sentence, in any word order.
package voice

import (
	"context"
	"fmt"
	"regexp"
	"unicode/utf8"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/printeddate"
	"halbahi/server/internal/assistant/redact"
	"halbahi/server/internal/assistant/vocabulary"
)

// clockDurationPattern matches "2:30", which speech recognisers emit for "ढाई" as well as for a duration.
var clockDurationPattern = regexp.MustCompile(`\b(\d{1,2}):([0-5]\d)\b`)

// Parser is the built-in assistant.VoiceParser. It is safe for concurrent use.
type Parser struct {
	catalog *vocabulary.Catalog
}

// NewParser returns a parser for the languages of catalog.
func NewParser(catalog *vocabulary.Catalog) *Parser {
	return &Parser{catalog: catalog}
}

// ParseVoice returns the fields stated in the request's text and leaves the others empty.
func (parser *Parser) ParseVoice(_ context.Context, request assistant.VoiceRequest) (assistant.Session, error) {
	if length := utf8.RuneCountInString(request.Text); length > assistant.MaxTextLength {
		return assistant.Session{}, fmt.Errorf("%w: %d characters, limit %d", assistant.ErrTextTooLong, length, assistant.MaxTextLength)
	}
	lexicon, err := parser.catalog.SelectLexicon(request.Language, request.Text)
	if err != nil {
		return assistant.Session{}, err
	}
	date, text := printeddate.Extract(vocabulary.NormalizeDigits(request.Text))
	text = clockDurationPattern.ReplaceAllStringFunc(redact.RemovePhoneNumbers(text), convertClockToDecimal)
	terms := newSentence(combineNumbers(resolveArticles(lexicon.Tokenize(text))))

	// Each step consumes the numbers it explains, so the order runs from the most to the least certain.
	session := assistant.Session{Date: date, ImplementKind: terms.findImplementKind(), DaysAgo: terms.extractDaysAgo()}
	terms.discardUnrelatedNumbers()
	terms.markCurrencyAmounts()
	terms.resolveAmbiguousUnits()
	terms = terms.insertOmittedUnits()
	statedUnit := terms.extractMeasure(&session)
	terms.extractPrices(&session)
	session.RatePaise = terms.convertRateToBillingUnit(session.RatePaise, statedUnit, session.Unit)
	// Several languages have one word for "in total" and "as a lump sum".
	if session.TotalPaise > 0 && session.RatePaise == 0 && session.Unit == "" && session.Quantity == "" {
		session.Unit = assistant.UnitFixed
	}
	session.FarmerName = terms.findFarmerName(lexicon)
	return session, nil
}

func convertClockToDecimal(clock string) string {
	match := clockDurationPattern.FindStringSubmatch(clock)
	hours, _ := decimal.Parse(match[1])
	minutes, _ := decimal.Parse(match[2])
	return (hours + minutes/assistant.MinutesPerHour).String()
}

// findImplementKind prefers a named implement to one implied by a task: "ploughed with the rotavator".
func (terms sentence) findImplementKind() string {
	for _, kind := range []vocabulary.Kind{vocabulary.Implement, vocabulary.Task} {
		if indexes := terms.findIndexes(kind); len(indexes) > 0 {
			return terms[indexes[0]].Name
		}
	}
	return ""
}

func (terms sentence) extractDaysAgo() *int {
	for _, index := range terms.findIndexes(vocabulary.DaysAgo) {
		for _, count := range []*term{terms.getTerm(index - 1), terms.getTerm(index + 1)} {
			if count.isFreeNumber() && count.Value <= assistant.MaxDaysAgo*decimal.One {
				count.isConsumed = true
				return new(int(count.Value / decimal.One))
			}
		}
	}
	if indexes := terms.findIndexes(vocabulary.Day); len(indexes) > 0 {
		return new(int(terms[indexes[0]].Value / decimal.One))
	}
	return nil
}
