package voice

import (
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/vocabulary"
)

const (
	ten     = 10 * decimal.One
	twenty  = 20 * decimal.One
	fifty   = 50 * decimal.One
	hundred = 100 * decimal.One

	// noLimit exceeds every number that the tokenizer accepts.
	noLimit = 1_000_000_000 * decimal.One
)

// numberReader reads spoken numbers from tokens by recursive descent.
type numberReader struct {
	tokens []vocabulary.Token
	index  int
}

// resolveArticles reads the article in "900 an hour" as "per", and in "threshed for an hour" as 1.
func resolveArticles(tokens []vocabulary.Token) []vocabulary.Token {
	previousKind := vocabulary.Punctuation
	for index, token := range tokens {
		switch {
		case token.Kind != vocabulary.Article:
		case index+1 == len(tokens) || tokens[index+1].Kind != vocabulary.Unit:
			tokens[index].Kind = vocabulary.Filler
		case previousKind == vocabulary.Number || previousKind == vocabulary.Multiplier || previousKind == vocabulary.Currency:
			tokens[index].Kind = vocabulary.Per
		default:
			tokens[index].Entry = vocabulary.Entry{Kind: vocabulary.Number, Value: decimal.One}
		}
		previousKind = token.Kind
	}
	return tokens
}

// combineNumbers replaces each run such as "sadhe teen sau" with one Number token.
func combineNumbers(tokens []vocabulary.Token) []vocabulary.Token {
	var combined []vocabulary.Token
	reader := numberReader{tokens: tokens}
	for reader.index < len(tokens) {
		token := reader.peekToken(0)
		if value, isNumber := reader.readNumber(); isNumber {
			token.Entry = vocabulary.Entry{Kind: vocabulary.Number, Value: value}
		} else {
			reader.index++
		}
		combined = append(combined, token)
	}
	return combined
}

func (reader *numberReader) peekToken(offset int) vocabulary.Token {
	if reader.index+offset >= len(reader.tokens) {
		return vocabulary.Token{}
	}
	return reader.tokens[reader.index+offset]
}

// readNumber adds up groups of falling magnitude: "one thousand", "two hundred", "and fifty".
func (reader *numberReader) readNumber() (decimal.Decimal, bool) {
	total, isNumber := reader.readGroup(noLimit)
	if !isNumber {
		return 0, false
	}
	for group := total; group >= hundred && !reader.peekToken(-1).IsDigits(); total += group {
		start := reader.index
		if reader.peekToken(0).Kind == vocabulary.Conjunction {
			reader.index++
		}
		group, isNumber = reader.readGroup(findLowestMagnitude(group))
		if !isNumber || isSeparateQuantity(total, group, reader.peekToken(0)) {
			reader.index = start
			break
		}
	}
	return total, true
}

// isSeparateQuantity tells "barah sau teen acre" (1200, then 3 acres) from "do sau bees gaanth" (220 bales).
func isSeparateQuantity(total, group decimal.Decimal, next vocabulary.Token) bool {
	return next.Kind == vocabulary.Unit && group < fifty && !isPlausibleQuantity(total+group, next.Name)
}

// findLowestMagnitude returns the largest power of ten that divides value: 100 for 1200.
func findLowestMagnitude(value decimal.Decimal) decimal.Decimal {
	magnitude := decimal.Decimal(1)
	for value%(magnitude*10) == 0 {
		magnitude *= 10
	}
	return magnitude
}

// readGroup reads a coefficient, a multiplier or both, and reads nothing unless their value is below limit.
func (reader *numberReader) readGroup(limit decimal.Decimal) (decimal.Decimal, bool) {
	start := reader.index
	value, isNumber := reader.readCoefficient()
	if multiplier := reader.peekToken(0); multiplier.Kind == vocabulary.Multiplier && value < multiplier.Value {
		if !isNumber {
			value = decimal.One
		}
		value, isNumber = value*(multiplier.Value/decimal.One), true
		reader.index++
	}
	if !isNumber || value >= limit {
		reader.index = start
		return 0, false
	}
	return value, true
}

func (reader *numberReader) readCoefficient() (decimal.Decimal, bool) {
	first := reader.peekToken(0)
	if first.Kind == vocabulary.Number {
		value := reader.readInteger()
		return value + reader.readFraction(value), true
	}
	if first.Kind != vocabulary.FractionPrefix {
		return 0, false
	}
	reader.index++
	next := reader.peekToken(0)
	if next.Kind != vocabulary.Number {
		return decimal.One + first.Value, true
	}
	if next.Value >= hundred {
		// Recognisers write "sadhe teen sau" as "साढ़े 300".
		return reader.readInteger() + first.Value*findLowestMagnitude(next.Value)/decimal.One, true
	}
	return reader.readInteger() + first.Value, true
}

// readInteger reads one number and joins "twenty five", "treinta y cinco" and "four twenty five" (425).
func (reader *numberReader) readInteger() decimal.Decimal {
	first := reader.peekToken(0)
	reader.index++
	next, tokenCount := reader.peekPastConjunction()
	if first.IsDigits() || next.Kind != vocabulary.Number || next.IsDigits() {
		return first.Value
	}
	isTens := first.Value >= twenty && first.Value < hundred && first.Value%ten == 0
	// "bees nau sau" is 20 and 900, because 2900 is "untees sau".
	startsNextNumber := first.HasIrregularCounting && reader.peekToken(tokenCount).Kind == vocabulary.Multiplier
	if isTens && !startsNextNumber && next.Value >= decimal.One && next.Value < ten {
		reader.index += tokenCount
		return first.Value + next.Value
	}
	omitsHundred := first.Value < twenty && first.Value%decimal.One == 0 && next.Value >= twenty && next.Value < hundred
	if omitsHundred && tokenCount == 1 && reader.peekToken(1).Kind != vocabulary.Multiplier {
		return first.Value*100 + reader.readInteger()
	}
	return first.Value
}

// readFraction reads "and a half" or "point two five" after integerPart, and returns 0 if neither follows.
func (reader *numberReader) readFraction(integerPart decimal.Decimal) decimal.Decimal {
	next, tokenCount := reader.peekPastConjunction()
	isFraction := next.Kind == vocabulary.FractionSuffix || next.Kind == vocabulary.Number && next.Value < decimal.One
	if isFraction && integerPart >= decimal.One && integerPart < fifty {
		reader.index += tokenCount
		return next.Value
	}
	if reader.peekToken(0).Kind != vocabulary.DecimalPoint {
		return 0
	}
	reader.index++
	digits := ""
	for digit := reader.peekToken(0); digit.Kind == vocabulary.Number && digit.Value < hundred && len(digits) < 2; digit = reader.peekToken(0) {
		digits += reader.readInteger().String()
	}
	fraction, _ := decimal.Parse("0." + digits)
	return fraction
}

func (reader *numberReader) peekPastConjunction() (token vocabulary.Token, tokenCount int) {
	if reader.peekToken(0).Kind == vocabulary.Conjunction {
		return reader.peekToken(1), 2
	}
	return reader.peekToken(0), 1
}
