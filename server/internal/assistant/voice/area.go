package voice

import (
	"slices"
	"unicode"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

var baseAreaUnits = []string{assistant.UnitAcre, "bigha", "hectare", vocabulary.UnitUnknown}

// ambiguousUnits have words that are also names or ordinary words: Biswa, katha ("story").
var ambiguousUnits = []string{vocabulary.UnitBiswa, vocabulary.UnitKatha, vocabulary.UnitMarla, vocabulary.UnitUnknown}

func isArea(unit string) bool {
	return slices.Contains(baseAreaUnits, getBaseUnit(unit))
}

// resolveAmbiguousUnits turns each of ambiguousUnits that has neither a count nor a rate into an unknown word.
func (terms sentence) resolveAmbiguousUnits() {
	for index, word := range terms {
		if slices.Contains(ambiguousUnits, word.Name) && !terms.hasSubunitCount(index) && !terms.hasSubunitRate(index) {
			word.Entry = vocabulary.Entry{Kind: vocabulary.Unknown}
		}
	}
}

// hasSubunitCount recognises "10 biswa", but not the name in "20 bales 40 Biswa".
func (terms sentence) hasSubunitCount(unitIndex int) bool {
	word, beforeCount := terms[unitIndex], terms.getTerm(unitIndex-2)
	isName := word.startsWith(unicode.IsUpper) && beforeCount.Kind == vocabulary.Unit && !isArea(beforeCount.Name)
	return !isName && terms.getTerm(unitIndex-1).canCount(word.Name)
}

// hasSubunitRate recognises "250 per katha", "50 rupees katha" and "katha ka 50".
func (terms sentence) hasSubunitRate(unitIndex int) bool {
	hasPer := terms.getTerm(unitIndex-1).Kind == vocabulary.Per || terms.getTerm(unitIndex+1).Kind == vocabulary.Per
	return slices.ContainsFunc([]int{backward, forward}, func(direction int) bool {
		index := terms.findNeighborIndex(unitIndex, direction, vocabulary.Per, vocabulary.Currency, vocabulary.Postposition)
		price := terms.getTerm(index)
		isCount := direction == forward && terms.getTerm(index+1).hasKind(vocabulary.Unit, vocabulary.Implement)
		isPrice := price.isMoney || price.isFreeNumber() && !isCount && (hasPer || price.Value >= minUnmarkedPrice)
		return isPrice && (hasPer || price.Value < subunitRateLimit && !terms[unitIndex].startsWith(unicode.IsUpper))
	})
}

// calculateArea returns the stated area in billingUnit: 2.5 for "2 bigha 10 biswa".
// It returns 0 if any area in measures is neither a part of the result nor a repetition of it.
func (terms sentence) calculateArea(measures []measure, billingUnit string) decimal.Decimal {
	// Each group is a measure followed by its parts.
	var groups [][]measure
	for index, current := range measures {
		switch {
		case !isArea(current.unit):
		case !isConvertible(current.unit, billingUnit):
			return 0
		case index > 0 && terms.isPartOf(current, measures[index-1]):
			groups[len(groups)-1] = append(groups[len(groups)-1], current)
		default:
			groups = append(groups, []measure{current})
		}
	}
	selected := groups[0]
	for _, group := range groups[1:] {
		isSameUnit := group[0].unit == selected[0].unit
		// "One acre 1200, three acres" quotes the rate first.
		if isSameUnit && len(selected) == 1 && selected[0].value == decimal.One {
			selected = group
		} else if !isSameUnit && sumMeasures(group, billingUnit) != sumMeasures(selected, billingUnit) {
			return 0
		}
	}
	return sumMeasures(selected, billingUnit)
}

// isPartOf reports whether part directly follows whole and is less than one of its unit.
func (terms sentence) isPartOf(part, whole measure) bool {
	isAdjacent := part.unitIndex == terms.findNextCountIndex(whole.unitIndex)+1
	// "2 bigha, 1 katha ka 50" may quote a rate.
	canQuoteRate := part.value == decimal.One &&
		(terms[part.unitIndex].IsInflected || terms.getTerm(part.unitIndex+1).hasKind(vocabulary.Preposition, vocabulary.Postposition))
	return isAdjacent && !canQuoteRate && isConvertible(part.unit, whole.unit) && part.convertTo(whole.unit) < decimal.One
}

func sumMeasures(measures []measure, unit string) decimal.Decimal {
	var sum decimal.Decimal
	for _, current := range measures {
		sum += current.convertTo(unit)
	}
	return sum
}
