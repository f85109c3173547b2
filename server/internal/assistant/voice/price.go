package voice

import (
	"cmp"
	"slices"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

// minUnmarkedPrice keeps a stray small number, such as the surname Das ("ten"), from becoming a price.
const minUnmarkedPrice = 11 * decimal.One

// minLargeUnitPrice replaces minUnmarkedPrice for every unit but the small ones, such as a bale.
const minLargeUnitPrice = 30 * decimal.One

func getMinPrice(unit string) decimal.Decimal {
	if _, isSmallUnit := maxQuantities[unit]; isSmallUnit {
		return minUnmarkedPrice
	}
	return minLargeUnitPrice
}

// extractPrices sets the rate and the total. A price is a rate unless the sentence marks it as a total.
func (terms sentence) extractPrices(session *assistant.Session) {
	session.RatePaise = consumePaise(terms.findPricePerUnit())
	for _, direction := range []int{forward, backward} {
		if session.TotalPaise == 0 {
			session.TotalPaise = consumePaise(terms.findMarkedPrice(vocabulary.TotalMarker, direction))
		}
	}
	for _, direction := range []int{forward, backward} {
		if session.RatePaise == 0 && session.Unit != assistant.UnitFixed {
			session.RatePaise = consumePaise(terms.findMarkedPrice(vocabulary.RateMarker, direction))
		}
	}
	for _, index := range terms.rankUnmarkedPrices(session.Unit) {
		isTotal := session.Unit == assistant.UnitFixed || terms.isPriceOfWholeJob(index) ||
			terms[index].Value.ToPaise() == session.CalculateAmountPaise()
		if isTotal && session.TotalPaise == 0 {
			session.TotalPaise = consumePaise(terms[index])
		} else if !isTotal && session.RatePaise == 0 {
			session.RatePaise = consumePaise(terms[index])
		}
	}
}

// consumePaise returns 0 for a nil price and for one above the amount limit.
func consumePaise(price *term) int64 {
	if price == nil {
		return 0
	}
	price.isConsumed = true
	if paise := price.Value.ToPaise(); paise <= assistant.MaxAmountPaise {
		return paise
	}
	return 0
}

// findPricePerUnit finds the number in "1200 rupees per acre" and "1200 rupees acre".
func (terms sentence) findPricePerUnit() *term {
	for index, price := range terms {
		nextIndex := terms.findNeighborIndex(index, forward, vocabulary.Currency)
		next := terms.getTerm(nextIndex)
		isBareUnit := next.Kind == vocabulary.Unit && !next.isConsumed && next.Name != assistant.UnitFixed &&
			!terms.getTerm(nextIndex+1).isFreeNumber()
		if price.isFreeNumber() && (next.Kind == vocabulary.Per || isBareUnit) {
			return price
		}
	}
	return nil
}

func (terms sentence) findMarkedPrice(markerKind vocabulary.Kind, direction int) *term {
	for _, index := range terms.findIndexes(markerKind) {
		// In "1200, total 3 acres" the marker belongs to the quantity.
		if next := terms.getTerm(index + 1); markerKind == vocabulary.TotalMarker && next.Kind == vocabulary.Number && next.isConsumed {
			continue
		}
		if price := terms.findMarkedNumber(index, direction); price != nil {
			return price
		}
	}
	return nil
}

// rankUnmarkedPrices returns the indexes of the remaining prices, those with a currency word first.
func (terms sentence) rankUnmarkedPrices(unit string) []int {
	var withCurrency, withoutCurrency []int
	for index, price := range terms {
		if price.isFreeNumber() && price.isMoney {
			withCurrency = append(withCurrency, index)
		} else if price.isFreeNumber() && price.Value >= getMinPrice(unit) {
			withoutCurrency = append(withoutCurrency, index)
		}
	}
	// Prices are round; a tractor's model number, such as 575, is not.
	slices.SortStableFunc(withoutCurrency, func(left, right int) int {
		return cmp.Compare(min(terms[left].Value%ten, 1), min(terms[right].Value%ten, 1))
	})
	return append(withCurrency, withoutCurrency...)
}

// isPriceOfWholeJob recognises "3 acres for 3600" and "teen ekad ke 3600".
func (terms sentence) isPriceOfWholeJob(priceIndex int) bool {
	unitIndex := terms.findNeighborIndex(priceIndex, backward, vocabulary.Currency)
	isLinked := terms.getTerm(unitIndex).IsInflected
	if terms.getTerm(unitIndex).hasKind(vocabulary.Preposition, vocabulary.Postposition) {
		unitIndex, isLinked = unitIndex-1, true
	}
	unit := terms.getTerm(unitIndex)
	return isLinked && unit.Kind == vocabulary.Unit && unit.isConsumed && terms.getTerm(unitIndex-1).Value != decimal.One
}
