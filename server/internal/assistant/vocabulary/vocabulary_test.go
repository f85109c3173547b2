package vocabulary

import (
	"cmp"
	"fmt"
	"maps"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
)

func getLexicon(t *testing.T, language string) *Lexicon {
	t.Helper()
	catalog, err := GetCatalog()
	require.NoError(t, err)
	return catalog.lexicons[language]
}

// describeWord lists the names or the values of a word's parts, such as "12 100".
func describeWord(t *testing.T, language, word string) string {
	t.Helper()
	var parts []string
	for _, token := range getLexicon(t, language).Tokenize(word) {
		parts = append(parts, cmp.Or(token.Name, token.Value.String()))
	}
	return strings.Join(parts, " ")
}

func readTestData[Content any](t *testing.T, path string) Content {
	t.Helper()
	encoded, err := os.ReadFile(path)
	require.NoError(t, err)
	var content Content
	require.NoError(t, yaml.Unmarshal(encoded, &content))
	return content
}

func TestEveryLanguageNamesEveryImplementAndKeyword(t *testing.T) {
	keywords := []Keyword{KeywordSuitability, KeywordChoice, KeywordDiesel, KeywordExcess, KeywordPricing}
	for _, language := range Languages {
		file, err := readLanguageFile(language)
		require.NoError(t, err)
		assert.ElementsMatch(t, assistant.ImplementKinds, slices.Collect(maps.Keys(file.Implements)), language)
		assert.ElementsMatch(t, keywords, slices.Collect(maps.Keys(file.Keywords)), language)
	}
}

func TestEveryTaskAndUnitIsOneThatTheAppKnows(t *testing.T) {
	units := append([]string{UnitMinute, UnitCent, UnitMarla, UnitBiswa, UnitKatha, UnitUnknown}, assistant.Units...)
	for _, language := range Languages {
		file, err := readLanguageFile(language)
		require.NoError(t, err)
		assert.Subset(t, assistant.ImplementKinds, slices.Collect(maps.Keys(file.Tasks)), language)
		assert.Subset(t, units, slices.Collect(maps.Keys(file.Units)), language)
	}
}

func TestLanguagesWithIrregularNumbersCountToNinetyNine(t *testing.T) {
	for _, language := range []string{"hi", "mr", "gu", "pa", "bn"} {
		file, err := readLanguageFile(language)
		require.NoError(t, err)
		assert.Len(t, file.Counting, 10, language)
	}
}

func TestAWordWithTwoMeaningsIsRefused(t *testing.T) {
	_, err := languageFile{Units: map[string]wordList{"acre": "killa", "bigha": "Killa"}}.collectEntries()
	assert.ErrorContains(t, err, "two meanings")
}

func TestCommonNamesAreNotVocabularyWords(t *testing.T) {
	var misreadNames []string
	for language, names := range readTestData[map[string]string](t, "testdata/names.yaml") {
		for name := range strings.FieldsSeq(names) {
			if getLexicon(t, language).Tokenize(name)[0].Kind != Unknown {
				misreadNames = append(misreadNames, language+" "+name)
			}
		}
	}
	assert.Empty(t, misreadNames)
}

func TestUnlistedSpellingsAndCompoundsAreUnderstood(t *testing.T) {
	var misreadWords []string
	for language, meanings := range readTestData[map[string]map[string]string](t, "testdata/spellings.yaml") {
		for word, expected := range meanings {
			if actual := describeWord(t, language, word); actual != expected {
				misreadWords = append(misreadWords, fmt.Sprintf("%s %s is %q, expected %q\n", language, word, actual, expected))
			}
		}
	}
	assert.Empty(t, misreadWords)
}

func TestDigitsFollowTheGroupingOfTheLanguage(t *testing.T) {
	for _, testCase := range []struct {
		language, text string
		expected       decimal.Decimal
	}{
		{"en", "1,25,000", 125_000_000},
		{"en", "1.200", 1200},
		{"es", "1.200", 1_200_000},
		{"es", "1.200,50", 1_200_500},
		{"hi", "२.५", 2500},
		{"ta", "௧௨௦௦", 1_200_000},
	} {
		assert.Equal(t, testCase.expected, getLexicon(t, testCase.language).Tokenize(testCase.text)[0].Value, testCase.text)
	}
}
