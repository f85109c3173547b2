package vocabulary

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// An inexact match on a key shorter than these would swallow too many names.
const (
	minFoldedKeyLength = 4
	minStemLength      = 4
	minUnitStemLength  = 3
	minPartLength      = 2
)

const (
	maxWordLength    = 40
	maxCompoundParts = 4
)

// Lexicon looks up the words of one language.
type Lexicon struct {
	base        *Lexicon
	fallback    *Lexicon
	soundFolder *strings.Replacer
	exact       map[string]Entry
	phonetic    map[string]Entry
	folded      map[string]Entry
	suffixKeys  []string
	fuzzyKeys   []string
	keywords    map[Keyword][]string
	nameRules   nameRules

	fallbackLanguage    string
	groupsDigitsWithDot bool
}

// lookUpPhrase returns the meaning of normalised words that are listed together, such as "and a half".
func (lexicon *Lexicon) lookUpPhrase(words []string) (Entry, bool) {
	phrase := strings.Join(words, " ")
	if utf8.RuneCountInString(phrase) > maxWordLength {
		return Entry{}, false
	}
	entry, isFound := lexicon.findListedWord(phrase)
	if !isFound && lexicon.fallback != nil {
		return lexicon.fallback.findListedWord(phrase)
	}
	return entry, isFound
}

// lookUpWord returns the meaning of a normalised word: one entry, several for a compound such as
// "बाराशे" (twelve, hundred), or none.
func (lexicon *Lexicon) lookUpWord(word string) []Entry {
	if utf8.RuneCountInString(word) > maxWordLength {
		return nil
	}
	if entry, isFound := lexicon.findListedWord(word); isFound {
		return []Entry{entry}
	}
	keys := lexicon.buildFoldedKeys(word)
	for _, findEntries := range []func(string) []Entry{
		lexicon.findFolded, lexicon.findCompound, lexicon.findInflected, lexicon.findMisspelled,
	} {
		for _, key := range keys {
			if entries := findEntries(key); entries != nil {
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
	if entry, isFound := lexicon.folded[key]; isFound && len(key) >= minFoldedKeyLength {
		return []Entry{entry}
	}
	return nil
}

func (lexicon *Lexicon) findInflected(key string) []Entry {
	for _, suffix := range lexicon.suffixKeys {
		stem, hasSuffix := strings.CutSuffix(key, suffix)
		if !hasSuffix {
			continue
		}
		entry, isFound := lexicon.findStem(stem)
		if isFound && (len(stem) >= minStemLength || entry.Kind == Unit && len(stem) >= minUnitStemLength) {
			entry.IsInflected = true
			return []Entry{entry}
		}
	}
	return nil
}

// findStem restores the final "u" that Dravidian words lose before a vowel: rend(u) + ekaralu.
func (lexicon *Lexicon) findStem(stem string) (Entry, bool) {
	if entry, isFound := lexicon.folded[stem]; isFound {
		return entry, true
	}
	entry, isFound := lexicon.folded[stem+"u"]
	return entry, isFound
}

func (lexicon *Lexicon) findCompound(key string) []Entry {
	return lexicon.splitCompound(key, maxCompoundParts)
}

// splitCompound splits key into at most partLimit words, trying the longest first word first.
func (lexicon *Lexicon) splitCompound(key string, partLimit int) []Entry {
	if partLimit < 2 {
		return nil
	}
	for length := len(key) - minPartLength; length >= minPartLength; length-- {
		head, isFound := lexicon.findStem(key[:length])
		if !isFound || compoundSuccessors[head.Kind] == nil {
			continue
		}
		tail := []Entry{lexicon.folded[key[length:]]}
		if tail[0].Kind == Unknown {
			tail = lexicon.splitCompound(key[length:], partLimit-1)
		}
		if tail != nil && slices.Contains(compoundSuccessors[head.Kind], tail[0].Kind) {
			return append([]Entry{head}, tail...)
		}
	}
	return nil
}

// compoundSuccessors lists the kinds that can follow each kind inside one written word.
var compoundSuccessors = map[Kind][]Kind{
	Number:         {Number, Multiplier, FractionSuffix, Unit, Currency},
	Multiplier:     {Number, Currency},
	FractionPrefix: {Number, Multiplier},
	Unit:           {FractionSuffix},
}
