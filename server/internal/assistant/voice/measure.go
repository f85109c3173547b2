package voice

import (
	"slices"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

const (
	defaultMaxQuantity = 99
	// maxQuantityBeforePrice replaces defaultMaxQuantity when a price follows the unit.
	maxQuantityBeforePrice = 300
)

// maxQuantities holds the units of which one job can exceed defaultMaxQuantity.
// A larger number beside a unit is its rate, as in "900 ghanta".
var maxQuantities = map[string]decimal.Decimal{
	"guntha": 200, vocabulary.UnitCent: 500, vocabulary.UnitMinute: 600,
	assistant.UnitQuintal: 1000, assistant.UnitBale: assistant.MaxQuantity,
}

// measure is a number with its unit.
type measure struct {
	unit  string
	value decimal.Decimal
	// unitIndex is the index of the unit's term, if it follows the number.
	unitIndex int
}

func isPlausibleQuantity(value decimal.Decimal, unit string) bool {
	return unit != assistant.UnitFixed && value <= max(defaultMaxQuantity, maxQuantities[unit])*decimal.One
}

func (t *term) canCount(unit string) bool {
	return t.isFreeNumber() && !t.isMoney && isPlausibleQuantity(t.Value, unit)
}

// extractMeasure sets the billing unit, and the quantity or the duration unless a part of it has an unknown unit.
// It returns the unit in which the measure was stated.
func (terms sentence) extractMeasure(session *assistant.Session) (statedUnit string) {
	measures := terms.bindNumbersBeforeUnits()
	if len(measures) == 0 {
		measures = terms.bindNumbersAfterUnits()
	}
	if len(measures) == 0 {
		measures = []measure{terms.inferMeasure()}
	}
	statedUnit = selectBilledMeasure(measures, terms.findRateUnit()).unit
	session.Unit = terms.selectBillingUnit(statedUnit)
	var quantity decimal.Decimal
	switch {
	case findValue(measures, vocabulary.UnitUnknown) > 0:
	case session.Unit == assistant.UnitHour:
		hours, minutes := findValue(measures, assistant.UnitHour), findValue(measures, vocabulary.UnitMinute)
		session.DurationMinutes = hours.MultiplyInteger(assistant.MinutesPerHour) + minutes.MultiplyInteger(1)
	case isArea(session.Unit):
		quantity = terms.calculateArea(measures, session.Unit)
	default:
		quantity = findValue(measures, statedUnit)
	}
	if quantity > 0 && quantity <= assistant.MaxQuantity*decimal.One {
		session.Quantity = quantity.String()
	}
	session.IsMeasureAmbiguous = measures[0].value > 0 && quantity == 0 && session.DurationMinutes == 0
	return statedUnit
}

// selectBilledMeasure picks the acres in "2 hours, 3 acres at 1200 per acre".
func selectBilledMeasure(measures []measure, rateUnit string) measure {
	index := slices.IndexFunc(measures, func(candidate measure) bool {
		return rateUnit != "" && getBillingUnit(candidate.unit) == getBillingUnit(rateUnit)
	})
	return measures[max(index, 0)]
}

// findValue returns the value stated for unit. A value of 1 gives way to another one,
// because "one acre 1200, three acres" quotes the rate first.
func findValue(measures []measure, unit string) decimal.Decimal {
	var value decimal.Decimal
	for _, candidate := range measures {
		if candidate.unit == unit && (value == 0 || value == decimal.One) {
			value = candidate.value
		}
	}
	return value
}

// findRateUnitIndex finds the first unit that has no quantity, such as the one in "per acre". It returns -1 for none.
func (terms sentence) findRateUnitIndex() int {
	return slices.IndexFunc(terms, func(t *term) bool { return t.Kind == vocabulary.Unit && !t.isConsumed })
}

func (terms sentence) findRateUnit() string {
	return terms.getTerm(terms.findRateUnitIndex()).Name
}

// findNextCountIndex returns the index at which a smaller part of the measure that ends at unitIndex would start.
func (terms sentence) findNextCountIndex(unitIndex int) int {
	return terms.findNeighborIndex(unitIndex, forward, vocabulary.Conjunction, vocabulary.Punctuation)
}

// bindNumbersBeforeUnits reads "3 acre", "2 hours and a half", "hora y media" and "an hour 20 minutes".
func (terms sentence) bindNumbersBeforeUnits() []measure {
	var measures []measure
	for _, index := range terms.findIndexes(vocabulary.Unit) {
		unit := terms[index]
		var value decimal.Decimal
		if count := terms.getTerm(index - 1); count.canCount(unit.Name) {
			count.isConsumed, value = true, count.Value
		} else if terms.impliesOneUnit(index) {
			value = decimal.One
		} else {
			continue
		}
		if fraction := terms.getTerm(index + 1); fraction.Kind == vocabulary.FractionSuffix {
			value += fraction.Value
		}
		unit.isConsumed = true
		measures = append(measures, measure{unit: unit.Name, value: value, unitIndex: index})
	}
	return measures
}

func (terms sentence) impliesOneUnit(unitIndex int) bool {
	if terms.getTerm(unitIndex+1).Kind == vocabulary.FractionSuffix {
		return true
	}
	minutesIndex := terms.findNeighborIndex(unitIndex, forward, vocabulary.Conjunction)
	return terms[unitIndex].Name == assistant.UnitHour && !terms.isRateUnit(unitIndex) &&
		terms.getTerm(minutesIndex).isFreeNumber() && terms.getTerm(minutesIndex+1).Name == vocabulary.UnitMinute
}

// isRateUnit recognises "per acre", "900 rupees hour" and "acre-ku".
func (terms sentence) isRateUnit(unitIndex int) bool {
	return terms[unitIndex].IsInflected || terms.getTerm(unitIndex-1).hasKind(vocabulary.Per, vocabulary.Currency, vocabulary.Number)
}

// bindNumbersAfterUnits reads "Acres: 3".
func (terms sentence) bindNumbersAfterUnits() []measure {
	var measures []measure
	for _, index := range terms.findIndexes(vocabulary.Unit) {
		unit, count := terms[index], terms.getTerm(index+1)
		if count.canCount(unit.Name) && !terms.isRateUnit(index) {
			unit.isConsumed, count.isConsumed = true, true
			measures = append(measures, measure{unit: unit.Name, value: count.Value})
		}
	}
	return measures
}

// inferMeasure takes the first small number as the quantity: "rotavator 3 at 1200 per acre", "5 trolley".
func (terms sentence) inferMeasure() measure {
	inferred := measure{unit: terms.findRateUnit()}
	for index, count := range terms {
		previous, next := terms.getTerm(index-1), terms.getTerm(index+1)
		isRate := previous.hasKind(vocabulary.RateMarker, vocabulary.Unit) || next.Kind == vocabulary.Per
		if !count.canCount(inferred.unit) || isRate {
			continue
		}
		count.isConsumed, inferred.value = true, count.Value
		if next.Kind == vocabulary.Implement && next.Name == assistant.ImplementTrolley {
			inferred.unit = assistant.UnitTrip
		}
		return inferred
	}
	if count := terms.findLargeQuantity(); count != nil {
		count.isConsumed, inferred.value = true, count.Value
	}
	return inferred
}

// findLargeQuantity finds the 120 in "120 bigha at 600", which would be a rate if no price followed.
func (terms sentence) findLargeQuantity() *term {
	unitIndex := terms.findRateUnitIndex()
	count := terms.getTerm(unitIndex - 1)
	price := terms.getTerm(terms.findNeighborIndex(unitIndex, forward,
		vocabulary.RateMarker, vocabulary.Currency, vocabulary.Implement, vocabulary.Task, vocabulary.Punctuation))
	isCount := count.isFreeNumber() && !count.isMoney && count.Value <= maxQuantityBeforePrice*decimal.One
	if isCount && price.isFreeNumber() && terms.getTerm(unitIndex).Name != assistant.UnitFixed {
		return count
	}
	return nil
}
