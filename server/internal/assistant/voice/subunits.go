package voice

import (
	"slices"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

type subunit struct {
	parentUnit     string
	countPerParent int64
}

// subunits omits the parts of a bigha, whose count differs by region.
var subunits = map[string]subunit{
	vocabulary.UnitMinute: {assistant.UnitHour, assistant.MinutesPerHour},
	vocabulary.UnitCent:   {assistant.UnitAcre, 100},
	"guntha":              {assistant.UnitAcre, 40},
	"kanal":               {assistant.UnitAcre, 8},
}

// getBillingUnit returns the parent of a unit in which the app does not bill.
func getBillingUnit(unit string) string {
	if slices.Contains(assistant.Units, unit) {
		return unit
	}
	return subunits[unit].parentUnit
}

// convertTo returns m unchanged unless unit is its parent or one of its subunits.
func (m measure) convertTo(unit string) measure {
	if source, exists := subunits[m.unit]; exists && source.parentUnit == unit {
		m.unit, m.value = unit, m.value/decimal.Decimal(source.countPerParent)
	} else if target, exists := subunits[unit]; exists && target.parentUnit == m.unit {
		m.unit, m.value = unit, m.value*decimal.Decimal(target.countPerParent)
	}
	return m
}

// joinAcreParts turns "2 acres 10 guntha" into one measure of 2.25 acres.
func (terms sentence) joinAcreParts(measures []measure) []measure {
	for index := 1; index < len(measures); index++ {
		whole, part := &measures[index-1], measures[index].convertTo(assistant.UnitAcre)
		isPartOfAcre := subunits[measures[index].unit].parentUnit == assistant.UnitAcre && part.value < decimal.One
		isAdjacent := part.unitIndex == terms.findNeighborIndex(whole.unitIndex, forward,
			vocabulary.Conjunction, vocabulary.Punctuation)+1
		if whole.unit == assistant.UnitAcre && isPartOfAcre && isAdjacent {
			whole.value += part.value
			return slices.Delete(measures, index, index+1)
		}
	}
	return measures
}

// findExplicitRateUnit returns the rate's unit only if it follows "per" or also has a quantity, because the words
// for a subunit have other meanings, as in "near the canal".
func (terms sentence) findExplicitRateUnit() string {
	index, unit := terms.findRateUnitIndex(), terms.findRateUnit()
	hasQuantity := slices.ContainsFunc(terms, func(t *term) bool { return t.isConsumed && t.Name == unit })
	if index >= 0 && (terms.getTerm(index-1).Kind == vocabulary.Per || hasQuantity && terms.isRateUnit(index)) {
		return unit
	}
	return ""
}

// convertToRateUnit turns the area in "20 guntha at 1600 per acre" into 0.5 acres.
func (terms sentence) convertToRateUnit(area measure) measure {
	if terms.findRateUnit() == assistant.UnitAcre {
		return area.convertTo(assistant.UnitAcre)
	}
	return area.convertTo(getBillingUnit(terms.findExplicitRateUnit()))
}

// convertRateToBillingUnit turns "20 per minute" into 1200 per hour. It returns 0 above the amount limit.
func (terms sentence) convertRateToBillingUnit(ratePaise int64, billingUnit string) int64 {
	if rateUnit, exists := subunits[terms.findExplicitRateUnit()]; exists && rateUnit.parentUnit == billingUnit {
		ratePaise *= rateUnit.countPerParent
	}
	if ratePaise > assistant.MaxAmountPaise {
		return 0
	}
	return ratePaise
}
