package voice

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
)

const maxNameWordCount = 4

// Weights of the evidence that a run of unknown words is the farmer's name.
const (
	scoreBase          = 1
	scoreFirstWord     = 2
	scoreCapitalized   = 2
	scoreCaseMarker    = 3
	scoreOtherNameRole = -6
)

// nameCandidate is the run of terms [start, end).
type nameCandidate struct {
	start, end int
}

// findFarmerName returns the run of unknown words with the most evidence of being a name, in its base form.
func (terms sentence) findFarmerName(lexicon *vocabulary.Lexicon) string {
	bestName, bestScore := "", 0
	for _, candidate := range terms.listNameCandidates(lexicon) {
		name, hasSuffix := terms.buildName(candidate, lexicon)
		score := terms.scoreNameCandidate(candidate, hasSuffix)
		if length := utf8.RuneCountInString(name); score > bestScore && length > 1 && length <= assistant.MaxNameLength {
			bestName, bestScore = name, score
		}
	}
	if bestName == "" && terms.startsWithAmbiguousName() {
		bestName, _ = terms.buildName(nameCandidate{start: 0, end: 1}, lexicon)
	}
	return bestName
}

// startsWithAmbiguousName recognises Mani ("hour") and Babu ("sir") where the other meaning has no use.
func (terms sentence) startsWithAmbiguousName() bool {
	first := terms.getTerm(0)
	return first.hasKind(vocabulary.Unit, vocabulary.Honorific) && !first.isConsumed &&
		terms.getTerm(1).hasKind(vocabulary.Implement, vocabulary.Postposition, vocabulary.Honorific, vocabulary.Filler)
}

func (terms sentence) listNameCandidates(lexicon *vocabulary.Lexicon) []nameCandidate {
	var candidates []nameCandidate
	for start := 0; start < len(terms); start++ {
		if terms[start].Kind != vocabulary.Unknown {
			continue
		}
		end := start + 1
		for end-start < maxNameWordCount && terms.continuesName(end, lexicon) {
			end++
		}
		candidates = append(candidates, nameCandidate{start: start, end: end})
		start = end - 1
	}
	return candidates
}

// continuesName ends a name at a case suffix and where capitalisation or the script changes.
// A number word that no field uses continues it: "Gopal Das".
func (terms sentence) continuesName(index int, lexicon *vocabulary.Lexicon) bool {
	previous, current := terms[index-1], terms.getTerm(index)
	isNameWord := current.Kind == vocabulary.Unknown || current.isFreeNumber() && !current.IsDigits() && current.Value == ten
	_, isAfterSuffix := lexicon.StripNameSuffix(previous.Text)
	return isNameWord && !isAfterSuffix &&
		current.startsWith(unicode.IsUpper) == previous.startsWith(unicode.IsUpper) &&
		current.startsWith(unicode.IsLower) == previous.startsWith(unicode.IsLower)
}

func (terms sentence) buildName(candidate nameCandidate, lexicon *vocabulary.Lexicon) (name string, hasSuffix bool) {
	var words []string
	for _, word := range terms[candidate.start:candidate.end] {
		words = append(words, word.Text)
	}
	// A separate honorific carries the case suffix itself, so an ending like one belongs to the name.
	if terms.getTerm(candidate.end).Kind != vocabulary.Honorific {
		words[len(words)-1], hasSuffix = lexicon.StripNameSuffix(words[len(words)-1])
	}
	lastWord, hasHonorific := lexicon.StripHonorific(words[len(words)-1])
	return strings.Join(append(words[:len(words)-1], lastWord), " "), hasSuffix || hasHonorific
}

func (terms sentence) scoreNameCandidate(candidate nameCandidate, hasSuffix bool) int {
	previous, next := terms.getTerm(candidate.start-1), terms.getTerm(candidate.end)
	score := scoreBase
	if hasSuffix || next.hasKind(vocabulary.Postposition, vocabulary.Honorific) || previous.hasKind(vocabulary.Preposition, vocabulary.Honorific) {
		score += scoreCaseMarker
	}
	isFirstWord := !slices.ContainsFunc(terms[:candidate.start], func(earlier *term) bool { return !earlier.hasKind(vocabulary.Day, vocabulary.Filler) })
	precedesCapitalizedName := terms[candidate.start].startsWith(unicode.IsLower) && terms.hasLaterCapitalizedName(candidate)
	if isFirstWord && !precedesCapitalizedName {
		score += scoreFirstWord
	}
	// The first word is capitalised whatever it is.
	if terms[candidate.start].startsWith(unicode.IsUpper) && (candidate.start > 0 || !terms.hasLaterCapitalizedName(candidate)) {
		score += scoreCapitalized
	}
	if terms.isOtherName(candidate) {
		score = max(score+scoreOtherNameRole, scoreBase)
	}
	return score
}

func (terms sentence) hasLaterCapitalizedName(candidate nameCandidate) bool {
	return slices.ContainsFunc(terms[candidate.end:], func(later *term) bool {
		return later.Kind == vocabulary.Unknown && later.startsWith(unicode.IsUpper)
	})
}

// isOtherName recognises "Rampur" in "Rampur wale Ramesh", and "Sonu" in "driver Sonu".
func (terms sentence) isOtherName(candidate nameCandidate) bool {
	previous := terms.getTerm(candidate.start - 1)
	isAfterPlaceLabel := previous.Kind == vocabulary.PlaceLabel && terms.getTerm(candidate.start-2).Kind != vocabulary.Unknown
	return isAfterPlaceLabel || previous.Kind == vocabulary.OtherNameLabel || terms.getTerm(candidate.end).Kind == vocabulary.PlaceLabel
}

func (t *term) startsWith(isInClass func(rune) bool) bool {
	first, _ := utf8.DecodeRuneInString(t.Text)
	return isInClass(first)
}
