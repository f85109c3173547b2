package vocabulary

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"halbahi/server/internal/assistant/decimal"
)

var (
	// A number, a word, or a symbol that carries meaning. Other characters only separate tokens.
	tokenPattern        = regexp.MustCompile(`\d/\d\b|\d+(?:[.,]\d+)*|[\pL\pM]+|/-|[₹$€@/=½¼¾,;।\n]`)
	groupedByDotPattern = regexp.MustCompile(`^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$`)
	decimalCommaPattern = regexp.MustCompile(`^\d+,\d{1,2}$`)
)

var punctuationMarks = []string{",", ";", "।", "\n"}

// Token is a word, a phrase, a number or a punctuation mark with its meaning.
type Token struct {
	Entry
	// Text is the token as written, in NFC with ASCII digits.
	Text string
}

// IsDigits reports whether the token is a number written in digits.
func (token Token) IsDigits() bool {
	return token.Kind == Number && token.Value >= decimal.One && startsWithDigit(token.Text)
}

// Tokenize splits text into tokens. A compound word yields one token for each of its parts.
func (lexicon *Lexicon) Tokenize(text string) []Token {
	texts := tokenPattern.FindAllString(norm.NFC.String(NormalizeDigits(text)), -1)
	words := make([]string, len(texts))
	for index, tokenText := range texts {
		words[index] = NormalizeWord(tokenText)
	}
	var tokens []Token
	for index := 0; index < len(words); {
		entries, wordCount := lexicon.matchLongest(words[index:])
		for _, entry := range entries {
			tokens = append(tokens, Token{Entry: entry, Text: strings.Join(texts[index:index+wordCount], " ")})
		}
		index += wordCount
	}
	return tokens
}

// matchLongest returns the meaning of the longest phrase or word at the start of words.
func (lexicon *Lexicon) matchLongest(words []string) (entries []Entry, wordCount int) {
	if slices.Contains(punctuationMarks, words[0]) {
		return []Entry{{Kind: Punctuation}}, 1
	}
	if _, isListed := lexicon.exact[words[0]]; !isListed && startsWithDigit(words[0]) {
		return []Entry{lexicon.parseDigits(words[0])}, 1
	}
	entry, wordCount := lexicon.matchPhrase(words)
	if wordCount == 0 && lexicon.fallback != nil {
		entry, wordCount = lexicon.fallback.matchPhrase(words)
	}
	if wordCount > 0 {
		return []Entry{entry}, wordCount
	}
	if entries := lexicon.lookUpWord(words[0]); entries != nil {
		return entries, 1
	}
	return []Entry{{Kind: Unknown}}, 1
}

// parseDigits reads Indian or western grouping and a decimal comma. A malformed or overlong number,
// such as a phone number, is a Filler.
func (lexicon *Lexicon) parseDigits(digits string) Entry {
	if lexicon.groupsDigitsWithDot && groupedByDotPattern.MatchString(digits) {
		digits = strings.ReplaceAll(digits, ".", "")
	}
	if decimalCommaPattern.MatchString(digits) {
		digits = strings.Replace(digits, ",", ".", 1)
	}
	value, isValid := decimal.Parse(strings.ReplaceAll(digits, ",", ""))
	if !isValid {
		return Entry{Kind: Filler}
	}
	return Entry{Kind: Number, Value: value}
}

func startsWithDigit(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsDigit(first)
}
