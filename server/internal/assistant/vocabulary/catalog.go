package vocabulary

import (
	"errors"
	"fmt"
	"maps"
	"strings"
	"sync"

	"halbahi/server/internal/assistant"
)

const baseLanguage = "en"

// Languages lists the language codes that have a vocabulary file.
var Languages = []string{baseLanguage, "hi", "mr", "gu", "pa", "bn", "ta", "te", "kn", "es"}

var languagesByBlock = map[rune]string{
	blockDevanagari: "hi", blockBengali: "bn", blockGurmukhi: "pa", blockGujarati: "gu",
	blockTamil: "ta", blockTelugu: "te", blockKannada: "kn",
}

// aspirationFolds apply to every language: typed romanisations add and drop "h" freely.
var aspirationFolds = []string{"kh", "k", "gh", "g", "jh", "j", "th", "t", "dh", "d", "bh", "b", "sh", "s", "y", "i"}

// Catalog holds the lexicon of every language. It is safe for concurrent use.
type Catalog struct {
	lexicons map[string]*Lexicon
}

// GetCatalog returns the catalog of the embedded vocabulary files, which it indexes on the first call.
var GetCatalog = sync.OnceValues(loadCatalog)

func loadCatalog() (*Catalog, error) {
	catalog := &Catalog{lexicons: map[string]*Lexicon{}}
	var loadErrors []error
	for _, language := range Languages {
		if err := catalog.addLanguage(language); err != nil {
			loadErrors = append(loadErrors, fmt.Errorf("load vocabulary %q: %w", language, err))
		}
	}
	for _, lexicon := range catalog.lexicons {
		lexicon.fallback = catalog.lexicons[lexicon.fallbackLanguage]
	}
	return catalog, errors.Join(loadErrors...)
}

// SelectLexicon returns the lexicon of language, or that of the text's script when the two differ:
// an owner may read the app in English and speak Kannada.
func (catalog *Catalog) SelectLexicon(language, text string) (*Lexicon, error) {
	lexicon, isSupported := catalog.lexicons[language]
	if !isSupported {
		return nil, fmt.Errorf("%w: %q", assistant.ErrUnsupportedLanguage, language)
	}
	for _, character := range text {
		block, offset := splitIndicRune(character)
		if consonants[offset] == "" || languagesByBlock[block] == "" {
			continue
		}
		if block == blockDevanagari && language == "mr" {
			break
		}
		return catalog.lexicons[languagesByBlock[block]], nil
	}
	return lexicon, nil
}

// addLanguage requires the base language to be added already.
func (catalog *Catalog) addLanguage(language string) error {
	file, err := readLanguageFile(language)
	if err != nil {
		return err
	}
	entries, err := file.collectEntries()
	if err != nil {
		return err
	}
	lexicon := &Lexicon{
		fallbackLanguage:    file.Fallback,
		groupsDigitsWithDot: file.GroupsDigitsWithDot,
		soundFolder:         newSoundFolder(file.SoundFolds),
		exact:               map[string]Entry{},
		phonetic:            map[string]Entry{},
		folded:              map[string]Entry{},
		keywords:            map[Keyword][]string{},
		verbStems:           wordList(NormalizeWord(string(file.VerbStems))).splitWords(),
		nameRules:           newNameRules(file),
	}
	// English words are mixed into every language; the language's own words replace them.
	if base := catalog.lexicons[baseLanguage]; base != nil {
		lexicon.indexEntries(base.exact)
		lexicon.base = base
	}
	lexicon.indexEntries(entries)
	lexicon.indexSuffixes(file.Suffixes)
	lexicon.indexFuzzyKeys()
	lexicon.indexPhraseStarts()
	lexicon.indexKeywords(file.Keywords)
	catalog.lexicons[language] = lexicon
	return nil
}

func newSoundFolder(soundFolds wordList) *strings.Replacer {
	var pairs []string
	for _, rule := range parseRewriteRules(soundFolds) {
		pairs = append(pairs, rule.pattern, rule.replacement)
	}
	return strings.NewReplacer(append(pairs, aspirationFolds...)...)
}

func (lexicon *Lexicon) indexEntries(entries map[string]Entry) {
	maps.Copy(lexicon.exact, entries)
	maps.Copy(lexicon.phonetic, buildIndex(entries, buildPhoneticKeys))
	maps.Copy(lexicon.folded, buildIndex(entries, lexicon.buildFoldedKeys))
	// Without its aspiration "katha" is "kata" ("harvested"), and a false UnitUnknown discards the quantity.
	maps.DeleteFunc(lexicon.folded, func(_ string, entry Entry) bool { return entry.Name == UnitUnknown })
}

// buildIndex keys each entry by buildKeys. Where two meanings share a key the earlier Kind wins,
// and a key shared by two values of one Kind is left out, so that no number is guessed.
func buildIndex(entries map[string]Entry, buildKeys func(string) []string) map[string]Entry {
	index := map[string]Entry{}
	isAmbiguous := map[string]bool{}
	for word, entry := range entries {
		for _, key := range buildKeys(word) {
			existing, exists := index[key]
			if !exists || entry.Kind < existing.Kind {
				index[key], isAmbiguous[key] = entry, false
			} else if entry.Kind == existing.Kind && entry != existing {
				isAmbiguous[key] = true
			}
		}
	}
	maps.DeleteFunc(index, func(key string, _ Entry) bool { return isAmbiguous[key] })
	return index
}
