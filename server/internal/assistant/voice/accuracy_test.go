package voice_test

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"halbahi/server/internal/assistant/vocabulary"
)

const minFieldAccuracy = 0.95

type labelledUtterance struct {
	Text     string         `json:"text"`
	Expected map[string]any `json:"expected"`
}

// Each directory of testdata is a set with one <language>.json per language.
func TestEveryUtteranceSetReachesTheFieldAccuracyInEveryLanguage(t *testing.T) {
	englishPaths, err := filepath.Glob("testdata/*/en.json")
	require.NoError(t, err)
	require.NotEmpty(t, englishPaths)
	for _, englishPath := range englishPaths {
		directory := filepath.Dir(englishPath)
		t.Run(filepath.Base(directory), func(t *testing.T) {
			var totalCorrectCount, totalFieldCount int
			for _, language := range vocabulary.Languages {
				correctCount, fieldCount := scoreLanguage(t, directory, language)
				t.Logf("%s: %d of %d fields", language, correctCount, fieldCount)
				assert.GreaterOrEqual(t, float64(correctCount)/float64(fieldCount), minFieldAccuracy, language)
				totalCorrectCount += correctCount
				totalFieldCount += fieldCount
			}
			t.Logf("all: %d of %d fields, %.1f%%", totalCorrectCount, totalFieldCount, 100*float64(totalCorrectCount)/float64(totalFieldCount))
		})
	}
}

func TestEveryDevelopmentUtteranceIsParsedExactly(t *testing.T) {
	for _, language := range vocabulary.Languages {
		correctCount, fieldCount := scoreLanguage(t, "testdata/development", language)
		assert.Equal(t, fieldCount, correctCount, language)
	}
}

// scoreLanguage counts every field that is expected or returned, so an invented field is an error too.
func scoreLanguage(t *testing.T, directory, language string) (correctCount, fieldCount int) {
	t.Helper()
	for _, utterance := range readUtterances(t, directory, language) {
		encoded, err := json.Marshal(parseText(t, language, utterance.Text))
		require.NoError(t, err)
		actual := map[string]any{}
		require.NoError(t, json.Unmarshal(encoded, &actual))

		fields := maps.Clone(actual)
		maps.Copy(fields, utterance.Expected)
		for field := range fields {
			fieldCount++
			if actual[field] == utterance.Expected[field] {
				correctCount++
			} else {
				t.Logf("%s %q: %s is %v, expected %v", language, utterance.Text, field, actual[field], utterance.Expected[field])
			}
		}
	}
	return correctCount, fieldCount
}

func readUtterances(tb testing.TB, directory, language string) []labelledUtterance {
	tb.Helper()
	content, err := os.ReadFile(filepath.Join(directory, language+".json"))
	require.NoError(tb, err)
	var utterances []labelledUtterance
	require.NoError(tb, json.Unmarshal(norm.NFC.Bytes(content), &utterances))
	return utterances
}
