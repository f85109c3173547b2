package vocabulary

import (
	"strings"
	"unicode/utf8"
)

// An inexact match on a key shorter than these would swallow too many names.
const (
	minFoldedKeyLength = 4
	minStemLength      = 4
	minUnitStemLength  = 3
)

const maxWordLength = 40

// Lexicon looks up the words of one language.
type Lexicon struct {
	base            *Lexicon
	fallback        *Lexicon
	soundFolder     *strings.Replacer
	exact           wordIndex
	phonetic        wordIndex
	folded          wordIndex
	suffixKeys      []string
	phraseStartKeys map[string]bool
	verbStems       []string
	fuzzyKeys       []string
	keywords        map[Keyword][]string
	nameRules       nameRules

	fallbackLanguage    string
	groupsDigitsWithDot bool
}

// lookUpWord returns the meaning of a normalised word: one entry, several for a compound such as
// "बाराशे" (twelve, hundred), or none.
func (lexicon *Lexicon) lookUpWord(word string) []Entry {
	if utf8.RuneCountInString(word) > maxWordLength {
		return nil
	}
	exactKeys, phoneticKeys, foldedKeys := []string{word}, buildPhoneticKeys(word), lexicon.buildFoldedKeys(word)
	// From the strictest match to the loosest.
	for _, strategy := range []struct {
		keys        []string
		findEntries func(key string) []Entry
	}{
		{exactKeys, lexicon.exact.findWord},
		{exactKeys, lexicon.exact.findCompound},
		{exactKeys, lexicon.findInflectedNamePart},
		{phoneticKeys, lexicon.phonetic.findWord},
		{phoneticKeys, lexicon.phonetic.findCompound},
		{foldedKeys, lexicon.findFolded},
		{foldedKeys, lexicon.folded.findCompound},
		{foldedKeys, lexicon.findInflected},
		{foldedKeys, lexicon.findMisspelled},
		{exactKeys, lexicon.findVerb},
	} {
		for _, key := range strategy.keys {
			if entries := strategy.findEntries(key); entries != nil {
				return entries
			}
		}
	}
	if lexicon.fallback != nil {
		if entry, isFound := lexicon.fallback.findListedWord(word); isFound {
			return []Entry{entry}
		}
	}
	return nil
}

func (lexicon *Lexicon) buildFoldedKeys(word string) []string {
	keys := buildPhoneticKeys(word)
	for index, key := range keys {
		keys[index] = collapseRepeats(lexicon.soundFolder.Replace(key))
	}
	return keys
}

func (lexicon *Lexicon) indexSuffixes(suffixes wordList) {
	for _, suffix := range suffixes.splitWords() {
		lexicon.suffixKeys = append(lexicon.suffixKeys, lexicon.buildFoldedKeys(NormalizeWord(suffix))...)
	}
}

func (lexicon *Lexicon) findListedWord(word string) (Entry, bool) {
	if entry, isFound := lexicon.exact[word]; isFound {
		return entry, true
	}
	for _, key := range buildPhoneticKeys(word) {
		if entry, isFound := lexicon.phonetic[key]; isFound {
			return entry, true
		}
	}
	return Entry{}, false
}

func (lexicon *Lexicon) findFolded(key string) []Entry {
	if len(key) < minFoldedKeyLength {
		return nil
	}
	return lexicon.folded.findWord(key)
}

func (lexicon *Lexicon) findInflected(key string) []Entry {
	for _, suffix := range lexicon.suffixKeys {
		stem, hasSuffix := strings.CutSuffix(key, suffix)
		if !hasSuffix {
			continue
		}
		entry, isFound := lexicon.folded.findStem(stem)
		if isFound && (len(stem) >= minStemLength || entry.Kind == Unit && len(stem) >= minUnitStemLength) {
			entry.IsInflected = true
			return []Entry{entry}
		}
	}
	return nil
}

// findVerb recognises any conjugation of a common verb, so that it is not taken for a name.
func (lexicon *Lexicon) findVerb(word string) []Entry {
	for _, stem := range lexicon.verbStems {
		if strings.HasPrefix(word, stem) {
			return []Entry{{Kind: Filler}}
		}
	}
	return nil
}
