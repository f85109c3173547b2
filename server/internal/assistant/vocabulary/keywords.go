package vocabulary

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// minKeywordPrefixLength is the length from which a keyword also matches its inflected forms.
const minKeywordPrefixLength = 5

func (lexicon *Lexicon) indexKeywords(lists map[Keyword]wordList) {
	for keyword, list := range lists {
		for _, word := range list.splitWords() {
			lexicon.keywords[keyword] = append(lexicon.keywords[keyword], lexicon.buildFoldedKeys(NormalizeWord(word))...)
		}
	}
}

// IsKeyword reports whether a normalised word expresses keyword in this language, its fallback or English.
func (lexicon *Lexicon) IsKeyword(word string, keyword Keyword) bool {
	if utf8.RuneCountInString(word) > maxWordLength {
		return false
	}
	return slices.ContainsFunc([]*Lexicon{lexicon, lexicon.fallback, lexicon.base}, func(candidate *Lexicon) bool {
		return candidate != nil && candidate.listsKeyword(word, keyword)
	})
}

func (lexicon *Lexicon) listsKeyword(word string, keyword Keyword) bool {
	for _, key := range lexicon.buildFoldedKeys(word) {
		for _, listedKey := range lexicon.keywords[keyword] {
			if key == listedKey || len(listedKey) >= minKeywordPrefixLength && strings.HasPrefix(key, listedKey) {
				return true
			}
		}
	}
	return false
}
