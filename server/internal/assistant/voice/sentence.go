package voice

import (
	"slices"

	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

// maxSizeValue separates a size or a time of day from a price that happens to precede such a word.
const maxSizeValue = 99 * decimal.One

// term is a token and what the parser has concluded about it.
type term struct {
	vocabulary.Token
	isConsumed bool
	isMoney    bool
}

type sentence []*term

func newSentence(tokens []vocabulary.Token) sentence {
	terms := make(sentence, len(tokens))
	for index, token := range tokens {
		terms[index] = &term{Token: token}
	}
	return terms
}

func (t *term) isFreeNumber() bool {
	return t.Kind == vocabulary.Number && !t.isConsumed && t.Value > 0
}

func (t *term) hasKind(kinds ...vocabulary.Kind) bool {
	return slices.Contains(kinds, t.Kind)
}

// getTerm returns punctuation for an index outside the sentence.
func (terms sentence) getTerm(index int) *term {
	if index < 0 || index >= len(terms) {
		return &term{Token: vocabulary.Token{Entry: vocabulary.Entry{Kind: vocabulary.Punctuation}}}
	}
	return terms[index]
}

func (terms sentence) findIndexes(kind vocabulary.Kind) []int {
	var indexes []int
	for index, candidate := range terms {
		if candidate.Kind == kind {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// Directions for findNeighborIndex.
const (
	backward = -1
	forward  = 1
)

// findNeighborIndex returns the nearest index in direction whose term has none of skippedKinds.
func (terms sentence) findNeighborIndex(index, direction int, skippedKinds ...vocabulary.Kind) int {
	index += direction
	for index >= 0 && index < len(terms) && terms[index].hasKind(skippedKinds...) {
		index += direction
	}
	return index
}

// findMarkedNumber returns the free number that a marker such as "total" refers to, trying directions in order.
func (terms sentence) findMarkedNumber(markerIndex int, directions ...int) *term {
	for _, direction := range directions {
		candidate := terms.getTerm(terms.findNeighborIndex(markerIndex, direction,
			vocabulary.Currency, vocabulary.Filler, vocabulary.Unknown, vocabulary.Postposition, vocabulary.Preposition))
		if candidate.isFreeNumber() && candidate.Value >= minUnmarkedPrice {
			return candidate
		}
	}
	return nil
}

// discardUnrelatedNumbers consumes sizes ("7 feet"), times of day, serial numbers and payments ("500 advance").
func (terms sentence) discardUnrelatedNumbers() {
	for _, index := range terms.findIndexes(vocabulary.OtherUnit) {
		if size := terms.getTerm(index - 1); size.isFreeNumber() && size.Value <= maxSizeValue {
			size.isConsumed = true
		}
	}
	for _, index := range terms.findIndexes(vocabulary.ReferenceLabel) {
		if serial := terms.getTerm(index + 1); serial.IsDigits() && !terms.getTerm(index+2).hasKind(vocabulary.Unit, vocabulary.Currency, vocabulary.Per) {
			serial.isConsumed = true
		}
	}
	for _, index := range terms.findIndexes(vocabulary.PaymentMarker) {
		if terms.getTerm(index-1).Kind == vocabulary.PaymentMarker {
			continue
		}
		lastMarkerIndex := terms.findNeighborIndex(index, forward, vocabulary.PaymentMarker) - 1
		payment := terms.findMarkedNumber(lastMarkerIndex, forward)
		if payment == nil {
			payment = terms.findMarkedNumber(index, backward)
		}
		if payment != nil {
			payment.isConsumed = true
		}
	}
}

// markCurrencyAmounts binds each currency word to the larger adjacent number: "900 rupees 3 acre".
func (terms sentence) markCurrencyAmounts() {
	for _, index := range terms.findIndexes(vocabulary.Currency) {
		previous, next := terms.getTerm(index-1), terms.getTerm(index+1)
		unit := terms.getTerm(index + 2)
		isNextQuantity := unit.Kind == vocabulary.Unit && next.canCount(unit.Name)
		switch {
		case previous.isFreeNumber() && (!next.isFreeNumber() || isNextQuantity || previous.Value >= next.Value):
			previous.isMoney = true
		case next.isFreeNumber():
			next.isMoney = true
		}
	}
}
