package fuelbill

import (
	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
)

const (
	// presetStepPaise: a preset amount is a multiple of ₹10.
	presetStepPaise = 1000
	// volumeResolution is the last digit that a pump prints: 0.01 L.
	volumeResolution = decimal.One / 100
)

type sale struct {
	litres, price, total candidate
}

// isConsistent reports whether a pump could print the three figures together. A plain tolerance would
// accept a total with a misread last digit, so only the pump's own kinds of rounding are allowed.
func isConsistent(litres decimal.Decimal, pricePaise, totalPaise int64) bool {
	if litres <= 0 || pricePaise <= 0 || totalPaise <= 0 {
		return false
	}
	roundedPaise := litres.MultiplyInteger(pricePaise)
	truncatedPaise := int64(litres) * pricePaise / int64(decimal.One)
	wholeRupeePaise := (roundedPaise + assistant.PaisePerRupee/2) / assistant.PaisePerRupee * assistant.PaisePerRupee
	difference := max(totalPaise-roundedPaise, roundedPaise-totalPaise)
	isPreset := totalPaise%presetStepPaise == 0 && difference <= volumeResolution.MultiplyInteger(pricePaise)
	return totalPaise == roundedPaise || totalPaise == truncatedPaise || totalPaise == wholeRupeePaise || isPreset
}

// findConsistentSale returns the three numbers that agree and are best supported by labels and order.
func findConsistentSale(candidates map[field][]candidate) (sale, bool) {
	var best sale
	bestScore := 0
	for _, litres := range candidates[fieldLitres] {
		for _, price := range candidates[fieldPrice] {
			for _, total := range candidates[fieldTotal] {
				// With one litre the total equals the price, so a price read twice would confirm itself.
				if litres.position == price.position || price.value == total.value && !total.isLabelled {
					continue
				}
				current := sale{litres: litres, price: price, total: total}
				if score := current.scoreEvidence(); score > bestScore && isConsistent(litres.value, price.value.ToPaise(), total.value.ToPaise()) {
					best, bestScore = current, score
				}
			}
		}
	}
	return best, bestScore > 0
}

// scoreEvidence is 0 for three unlabelled, scattered numbers, which can agree by coincidence.
func (s sale) scoreEvidence() int {
	score := 0
	for _, hasEvidence := range []bool{
		s.litres.isLabelled, s.price.isLabelled, s.total.isLabelled,
		s.price.position == s.litres.position+1,
		s.total.position == max(s.litres.position, s.price.position)+1,
	} {
		if hasEvidence {
			score++
		}
	}
	return score
}

// hasInterchangeableFactors reports that arithmetic cannot tell 90 L at ₹95 from 95 L at ₹90.
func (s sale) hasInterchangeableFactors() bool {
	return !s.litres.isLabelled && !s.price.isLabelled && s.litres.value >= minPrice && s.litres.value <= maxPrice
}
