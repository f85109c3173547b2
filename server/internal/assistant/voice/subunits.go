package voice

import (
	"slices"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

// subunitRateLimit exceeds the usual price of one minute, cent, biswa, katha or marla.
const subunitRateLimit = 200 * decimal.One

type subunit struct {
	parentUnit     string
	countPerParent int64
}

var subunits = map[string]subunit{
	vocabulary.UnitMinute: {assistant.UnitHour, assistant.MinutesPerHour},
	vocabulary.UnitCent:   {assistant.UnitAcre, 100},
	"guntha":              {assistant.UnitAcre, 40},
	"kanal":               {assistant.UnitAcre, 8},
	vocabulary.UnitMarla:  {"kanal", 20},
	vocabulary.UnitBiswa:  {"bigha", 20},
	vocabulary.UnitKatha:  {"bigha", 20},
}

// getBillingUnit returns the parent of a unit in which the app does not bill.
func getBillingUnit(unit string) string {
	if slices.Contains(assistant.Units, unit) {
		return unit
	}
	return subunits[unit].parentUnit
}

// getBaseUnit returns the last of unit's chain of parents: the acre for a marla.
func getBaseUnit(unit string) string {
	if part, isSubunit := subunits[unit]; isSubunit {
		return getBaseUnit(part.parentUnit)
	}
	return unit
}

func countPerBaseUnit(unit string) int64 {
	if part, isSubunit := subunits[unit]; isSubunit {
		return part.countPerParent * countPerBaseUnit(part.parentUnit)
	}
	return 1
}

func isConvertible(sourceUnit, targetUnit string) bool {
	return getBaseUnit(sourceUnit) == getBaseUnit(targetUnit)
}

// convertTo returns m's value in a convertible unit, rounded half up to three decimal places.
func (m measure) convertTo(unit string) decimal.Decimal {
	divisor := countPerBaseUnit(m.unit)
	return decimal.Decimal((int64(m.value)*countPerBaseUnit(unit) + divisor/2) / divisor)
}

// findExplicitRateUnit returns the rate's unit only if it follows "per", also has a quantity or has passed
// resolveAmbiguousUnits, because the words for a subunit have other meanings, as in "near the canal".
func (terms sentence) findExplicitRateUnit() string {
	index, unit := terms.findRateUnitIndex(), terms.findRateUnit()
	hasQuantity := slices.ContainsFunc(terms, func(t *term) bool { return t.isConsumed && t.Name == unit })
	isMarked := index >= 0 && (terms.getTerm(index-1).Kind == vocabulary.Per || hasQuantity && terms.isRateUnit(index))
	if isMarked || slices.Contains(ambiguousUnits, unit) {
		return unit
	}
	return ""
}

// selectBillingUnit prefers the unit of the rate to statedUnit: the acre in "20 guntha at 1600 per acre".
func (terms sentence) selectBillingUnit(statedUnit string) string {
	rateUnit := terms.findRateUnit()
	if rateUnit != assistant.UnitAcre {
		rateUnit = terms.findExplicitRateUnit()
	}
	if isConvertible(statedUnit, rateUnit) || statedUnit == vocabulary.UnitUnknown {
		return getBillingUnit(rateUnit)
	}
	return getBillingUnit(statedUnit)
}

// convertRateToBillingUnit turns "20 per minute" into 1200 per hour.
// It returns 0 for a rate whose unit is ambiguous or has no fixed ratio to billingUnit, and above the amount limit.
func (terms sentence) convertRateToBillingUnit(ratePaise int64, statedUnit, billingUnit string) int64 {
	rateUnit := terms.findExplicitRateUnit()
	// The 50 in "10 katha 50" is per katha or per bigha.
	hasBighaPart := slices.ContainsFunc(terms, func(t *term) bool { return subunits[t.Name].parentUnit == "bigha" })
	isAmbiguous := (hasBighaPart || statedUnit != billingUnit) && terms.findRateUnit() == "" && ratePaise < subunitRateLimit.ToPaise()
	isForOtherArea := isArea(rateUnit) && !isConvertible(rateUnit, billingUnit) && isArea(statedUnit)
	if part, isSubunit := subunits[rateUnit]; isSubunit && part.parentUnit == billingUnit {
		ratePaise *= part.countPerParent
	}
	if isAmbiguous || isForOtherArea || ratePaise > assistant.MaxAmountPaise {
		return 0
	}
	return ratePaise
}
