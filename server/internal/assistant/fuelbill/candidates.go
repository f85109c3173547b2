package fuelbill

import (
	"regexp"
	"slices"
	"strings"

	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/ocr"
	"halbahi/server/internal/assistant/printeddate"
	"halbahi/server/internal/assistant/vocabulary"
)

// maxCandidateCount per field bounds the search for a consistent sale, which is cubic.
const maxCandidateCount = 60

type field int

const (
	fieldNone field = iota
	fieldLitres
	fieldPrice
	fieldTotal
)

// fieldRules are in order of precedence: "Rate/Ltr" is a price, and "Total Volume" is litres.
var fieldRules = []struct {
	field            field
	label            *regexp.Regexp
	minimum, maximum decimal.Decimal
}{
	{fieldPrice, regexp.MustCompile(`(?i)rate|price|\brsp\b|@|दर|भाव`), minPrice, maxPrice},
	{fieldLitres, regexp.MustCompile(`(?i)vol|[qo]ty|quant|lit(re|er)|\bltr|मात्रा|लीटर`), decimal.One / 2, 2000 * decimal.One},
	{fieldTotal, regexp.MustCompile(`(?i)amount|amt|total|sale|\bnet\b|राशि|कुल`), 20 * decimal.One, 300_000 * decimal.One},
}

// The range of a plausible price per litre, in rupees.
const (
	minPrice = 50 * decimal.One
	maxPrice = 200 * decimal.One
)

var (
	// Labels of the density, the pump's running totals, a time or a serial number.
	unrelatedLabelPattern = regexp.MustCompile(`(?i)densit|[av]tot\b|\btime\b|\bno\b|\btel\b|gstin|tender|change`)
	splitDecimalPattern   = regexp.MustCompile(`(\d)(?: ?\. ?|, ?)(\d\d)(\D|$)`)
	misreadZeroPattern    = regexp.MustCompile(`[\dOo]*\d[\dOo]* ?[.,] ?[\dOo]{2}`)
	numberPattern         = regexp.MustCompile(`\d+(?:,\d{2,3})*(?:\.\d{1,3})?`)
	zeroReplacer          = strings.NewReplacer("O", "0", "o", "0")
)

// candidate is a number on the receipt that could be the value of one field.
type candidate struct {
	value      decimal.Decimal
	isLabelled bool
	// position orders the numbers of the receipt and tells them apart.
	position int
}

// findCandidates returns, for each field, the numbers within its range.
func findCandidates(lines []ocr.Line) map[field][]candidate {
	candidates := map[field][]candidate{}
	position := 0
	for _, line := range lines {
		_, text := printeddate.Extract(vocabulary.NormalizeDigits(line.String()))
		text = misreadZeroPattern.ReplaceAllStringFunc(text, zeroReplacer.Replace)
		text = splitDecimalPattern.ReplaceAllString(text, "$1.$2$3")
		labelStart := 0
		for _, match := range numberPattern.FindAllStringIndex(text, -1) {
			label := text[labelStart:match[0]]
			value, isNumber := decimal.Parse(strings.ReplaceAll(text[match[0]:match[1]], ",", ""))
			labelStart, position = match[1], position+1
			if !isNumber || unrelatedLabelPattern.MatchString(label) {
				continue
			}
			labelledField := classifyLabel(label)
			for _, rule := range fieldRules {
				if value >= rule.minimum && value <= rule.maximum && len(candidates[rule.field]) < maxCandidateCount {
					candidates[rule.field] = append(candidates[rule.field], candidate{value: value, isLabelled: labelledField == rule.field, position: position})
				}
			}
		}
	}
	return candidates
}

func classifyLabel(label string) field {
	for _, rule := range fieldRules {
		if rule.label.MatchString(label) {
			return rule.field
		}
	}
	return fieldNone
}

// findLabelledSale takes each field's first labelled number, and leaves a field without one empty.
func findLabelledSale(candidates map[field][]candidate) sale {
	findLabelled := func(target field) candidate {
		if index := slices.IndexFunc(candidates[target], func(number candidate) bool { return number.isLabelled }); index >= 0 {
			return candidates[target][index]
		}
		return candidate{}
	}
	return sale{litres: findLabelled(fieldLitres), price: findLabelled(fieldPrice), total: findLabelled(fieldTotal)}
}
