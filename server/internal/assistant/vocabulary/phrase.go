package vocabulary

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const maxPhraseWordCount = 4

func (lexicon *Lexicon) indexPhraseStarts() {
	lexicon.phraseStartKeys = map[string]bool{}
	for listed := range lexicon.exact {
		if firstWord, _, isPhrase := strings.Cut(listed, " "); isPhrase {
			for _, key := range buildPhoneticKeys(firstWord) {
				lexicon.phraseStartKeys[key] = true
			}
		}
	}
}

// matchPhrase returns the longest listed phrase, such as "and a half", at the start of normalised words.
// wordCount is 0 when there is none.
func (lexicon *Lexicon) matchPhrase(words []string) (entry Entry, wordCount int) {
	if lexicon.canStartPhrase(words[0]) {
		for wordCount := min(maxPhraseWordCount, len(words)); wordCount > 1; wordCount-- {
			phrase := strings.Join(words[:wordCount], " ")
			if utf8.RuneCountInString(phrase) > maxWordLength {
				continue
			}
			if entry, isFound := lexicon.findListedWord(phrase); isFound {
				return entry, wordCount
			}
		}
	}
	return Entry{}, 0
}

func (lexicon *Lexicon) canStartPhrase(word string) bool {
	return utf8.RuneCountInString(word) <= maxWordLength &&
		slices.ContainsFunc(buildPhoneticKeys(word), func(key string) bool { return lexicon.phraseStartKeys[key] })
}
