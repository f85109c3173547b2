package vocabulary

import (
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const minNameLength = 3

// rewriteRule is written "pattern>replacement", or "pattern" when the replacement is empty.
type rewriteRule struct {
	pattern     string
	replacement string
}

type nameRules struct {
	suffixes         []rewriteRule
	stems            []rewriteRule
	honorifics       []rewriteRule
	protectedEndings []rewriteRule
}

func newNameRules(file languageFile) nameRules {
	return nameRules{
		suffixes:         parseRewriteRules(file.NameSuffixes),
		stems:            parseRewriteRules(file.NameStems),
		honorifics:       parseRewriteRules(file.NameHonorifics),
		protectedEndings: parseRewriteRules(file.NameEndings),
	}
}

// parseRewriteRules returns the rules with the longest pattern first.
func parseRewriteRules(list wordList) []rewriteRule {
	var rules []rewriteRule
	for _, word := range list.splitWords() {
		pattern, replacement, _ := strings.Cut(norm.NFC.String(word), ">")
		rules = append(rules, rewriteRule{pattern: pattern, replacement: replacement})
	}
	slices.SortStableFunc(rules, func(left, right rewriteRule) int { return len(right.pattern) - len(left.pattern) })
	return rules
}

// StripNameSuffix returns the base form of an NFC name, such as "முருகன்" for "முருகனுக்கு",
// and whether it carried a case suffix.
func (lexicon *Lexicon) StripNameSuffix(name string) (string, bool) {
	rules := lexicon.nameRules
	lowercaseName := strings.ToLower(name)
	if slices.ContainsFunc(rules.protectedEndings, func(rule rewriteRule) bool { return strings.HasSuffix(lowercaseName, rule.pattern) }) {
		return name, false
	}
	stem, hasSuffix := rewriteEnding(name, rules.suffixes)
	if hasSuffix {
		stem, _ = rewriteEnding(stem, rules.stems)
	}
	return stem, hasSuffix
}

// StripHonorific returns "Ramesh" for "Rameshbhai", and whether the name had an attached honorific.
func (lexicon *Lexicon) StripHonorific(name string) (string, bool) {
	return rewriteEnding(name, lexicon.nameRules.honorifics)
}

// findInflectedNamePart recognises an honorific or a listed name with a case suffix, such as "ताईंचे".
// Their stems are often too short for findInflected.
func (lexicon *Lexicon) findInflectedNamePart(word string) []Entry {
	stem, hasSuffix := lexicon.StripNameSuffix(word)
	if !hasSuffix {
		return nil
	}
	if entry, isListed := lexicon.findListedWord(stem); isListed && (entry.Kind == Honorific || entry.Kind == Unknown) {
		return []Entry{entry}
	}
	return nil
}

func rewriteEnding(name string, rules []rewriteRule) (string, bool) {
	for _, rule := range rules {
		stem, hasEnding := strings.CutSuffix(name, rule.pattern)
		if hasEnding && utf8.RuneCountInString(stem+rule.replacement) >= minNameLength {
			return stem + rule.replacement, true
		}
	}
	return name, false
}
