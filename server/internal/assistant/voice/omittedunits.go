package voice

import (
	"slices"
	"unicode"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

// minBarePart keeps a count, such as the 2 in "3 hours 2 tractors", from becoming a part of the measure.
const minBarePart = 5 * decimal.One

// insertOmittedUnits adds the unit of a number that continues a measure: "2 hours 30" becomes "2 hours 30 minutes".
func (terms sentence) insertOmittedUnits() sentence {
	for _, unitIndex := range slices.Backward(terms.findIndexes(vocabulary.Unit)) {
		whole := measure{unit: terms[unitIndex].Name, value: terms.getTerm(unitIndex - 1).Value}
		index := terms.findNextCountIndex(unitIndex)
		if !terms.getTerm(unitIndex-1).canCount(whole.unit) || !terms.isBareNumber(index, whole.unit) {
			continue
		}
		if unit := terms.inferOmittedUnit(index, whole); unit != "" {
			terms = slices.Insert(terms, index+1, &term{Token: vocabulary.Token{Entry: vocabulary.Entry{Kind: vocabulary.Unit, Name: unit}}})
		}
	}
	return terms
}

// isBareNumber reports whether the term at index is a number below 100 with no currency or unit of its own.
func (terms sentence) isBareNumber(index int, wholeUnit string) bool {
	count, next := terms.getTerm(index), terms.getTerm(index+1)
	if !count.canCount(vocabulary.UnitUnknown) || terms.isSurname(index) {
		return false
	}
	// In "2 hours 30 per hour 900" the next words belong to the 900.
	if next.Kind == vocabulary.Per || next.Name == wholeUnit {
		unitIndex := terms.findNeighborIndex(index, forward, vocabulary.Per)
		rate := terms.getTerm(terms.findNeighborIndex(unitIndex, forward, vocabulary.Postposition, vocabulary.RateMarker, vocabulary.Currency))
		return count.Value >= ten && terms.getTerm(unitIndex).Name == wholeUnit && rate.isLargeNumber()
	}
	return next.Kind != vocabulary.Unit
}

// isSurname recognises Das ("ten") by its capital or by the marker of a name after it.
func (terms sentence) isSurname(index int) bool {
	word := terms[index]
	return word.Value == ten && !word.IsDigits() &&
		(word.startsWith(unicode.IsUpper) || terms.getTerm(index+1).hasKind(vocabulary.Postposition, vocabulary.Honorific))
}

func (t *term) isLargeNumber() bool {
	return t.isFreeNumber() && t.Value >= hundred
}

// inferOmittedUnit returns "" if the bare number at index is not a part of whole.
func (terms sentence) inferOmittedUnit(index int, whole measure) string {
	value := terms[index].Value
	// No hourly rate is below 60 rupees, so minutes need no other price in the sentence.
	canBeMinutes := whole.unit == assistant.UnitHour && whole.value%decimal.One == 0 &&
		value >= minBarePart && value < assistant.MinutesPerHour*decimal.One
	_, isSubunit := subunits[whole.unit]
	amount := whole.value * value / decimal.One
	hasOtherRate := slices.ContainsFunc(terms, func(price *term) bool { return price.isLargeNumber() && price.Value != amount })
	canBeRate := value >= getMinPrice(whole.unit) && (isSubunit || !hasOtherRate)
	switch {
	case value < minBarePart && terms.getTerm(index+1).hasKind(vocabulary.Task, vocabulary.Filler):
		return ""
	case canBeMinutes && !terms.isCountedNoun(index+1):
		return vocabulary.UnitMinute
	case canBeMinutes, isArea(whole.unit) && !canBeRate:
		return vocabulary.UnitUnknown
	default:
		return ""
	}
}

// isCountedNoun recognises "5 trolley" and "15 March". The first unknown word of a sentence is a name instead.
func (terms sentence) isCountedNoun(index int) bool {
	word := terms.getTerm(index)
	return word.Name == assistant.ImplementTrolley ||
		word.Kind == vocabulary.Unknown && index > terms.findIndexes(vocabulary.Unknown)[0]
}
