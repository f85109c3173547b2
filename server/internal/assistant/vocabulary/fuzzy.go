package vocabulary

import (
	"slices"

	"github.com/agnivade/levenshtein"
)

// minFuzzyKeyLengths limits approximate matching to words too long to be confused with a name.
var minFuzzyKeyLengths = map[Kind]int{Implement: 6, Unit: 7, Currency: 7, Number: 9}

const maxEditDistance = 2

// minTwoEditLength is the length from which an implement's name tolerates a second edit.
const minTwoEditLength = 8

func (lexicon *Lexicon) indexFuzzyKeys() {
	for key, entry := range lexicon.folded {
		if minLength, isFuzzy := minFuzzyKeyLengths[entry.Kind]; isFuzzy && len(key) >= minLength {
			lexicon.fuzzyKeys = append(lexicon.fuzzyKeys, key)
		}
	}
	slices.Sort(lexicon.fuzzyKeys)
}

// findMisspelled returns the only meaning within the allowed edit distance of key.
func (lexicon *Lexicon) findMisspelled(key string) []Entry {
	var matches []Entry
	for _, candidate := range lexicon.fuzzyKeys {
		if max(len(key)-len(candidate), len(candidate)-len(key)) > maxEditDistance || candidate[0] != key[0] {
			continue
		}
		entry := lexicon.folded[candidate]
		maxDistance := 1
		if entry.Kind == Implement && len(candidate) >= minTwoEditLength && len(key) >= minTwoEditLength {
			maxDistance = maxEditDistance
		}
		if levenshtein.ComputeDistance(key, candidate) <= maxDistance && !slices.Contains(matches, entry) {
			matches = append(matches, entry)
		}
	}
	if len(matches) != 1 {
		return nil
	}
	return matches
}
