package advisor

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
)

// maxImplementCount keeps an answer short enough for one phone screen.
const maxImplementCount = 4

var sizePattern = regexp.MustCompile(`\d+(\.\d+)?`)

// sizedImplement is an implement with its stated size, or else the size that suits the tractor.
type sizedImplement struct {
	assistant.Implement
	reference    implementReference
	size         float64
	isSizeStated bool
}

// selectImplements returns the implement that the question names or, failing that, the owner's most used.
func (reference *referenceData) selectImplements(request assistant.AdvisorRequest, parsed question, horsepower int) []sizedImplement {
	kinds := assistant.ImplementKinds
	if kind := cmp.Or(request.ImplementKind, parsed.implementKind); slices.Contains(kinds, kind) {
		kinds = []string{kind}
	}
	implements := slices.DeleteFunc(slices.Clone(request.Implements), func(implement assistant.Implement) bool {
		return !slices.Contains(kinds, implement.Kind)
	})
	if len(implements) == 0 {
		for _, kind := range kinds {
			implements = append(implements, assistant.Implement{Kind: kind})
		}
	}
	if len(kinds) == 1 && parsed.size > 0 {
		implements = implements[:1]
		implements[0].Size = strconv.FormatFloat(parsed.size, 'f', -1, 64)
	}

	var selected []sizedImplement
	for _, implement := range implements[:min(len(implements), maxImplementCount)] {
		selected = append(selected, resolveSize(implement, reference.Implements[implement.Kind], horsepower))
	}
	return selected
}

func resolveSize(implement assistant.Implement, reference implementReference, horsepower int) sizedImplement {
	for _, digits := range sizePattern.FindAllString(vocabulary.NormalizeDigits(implement.Size), -1) {
		if size, err := strconv.ParseFloat(digits, 64); err == nil && reference.isPlausibleSize(size) {
			return sizedImplement{Implement: implement, reference: reference, size: size, isSizeStated: true}
		}
	}
	size := cmp.Or(reference.findLargestSize(horsepower), reference.Sizes[0])
	return sizedImplement{Implement: implement, reference: reference, size: size}
}

func (implement sizedImplement) getRequiredHorsepower() int {
	return implement.reference.calculateRequiredHorsepower(implement.size)
}
