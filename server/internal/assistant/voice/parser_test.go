package voice_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
	"halbahi/server/internal/assistant/voice"
)

func newParser(tb testing.TB) *voice.Parser {
	tb.Helper()
	catalog, err := vocabulary.GetCatalog()
	require.NoError(tb, err)
	return voice.NewParser(catalog)
}

func parseText(tb testing.TB, language, text string) assistant.Session {
	tb.Helper()
	session, err := newParser(tb).ParseVoice(tb.Context(), assistant.VoiceRequest{Text: text, Language: language})
	require.NoError(tb, err)
	return session
}

func TestAnUnmarkedPriceIsTheRate(t *testing.T) {
	expected := assistant.Session{FarmerName: "Ramesh", ImplementKind: "rotavator", Unit: "acre", Quantity: "3", RatePaise: 120_000}
	assert.Equal(t, expected, parseText(t, "en", "Ramesh rotavator 3 acre 1200"))
}

func TestFractionalHoursBecomeMinutes(t *testing.T) {
	expected := assistant.Session{FarmerName: "सुरेश", ImplementKind: "thresher", Unit: "hour", DurationMinutes: 150, RatePaise: 90_000}
	assert.Equal(t, expected, parseText(t, "hi", "सुरेश का थ्रेशर ढाई घंटे नौ सौ रुपये"))
}

func TestWordOrderDoesNotChangeTheResult(t *testing.T) {
	phrases := []string{"रमेश का", "रोटावेटर", "तीन एकड़", "बारह सौ रुपये", "कल"}
	expected := parseText(t, "hi", strings.Join(phrases, " "))
	for _, permutation := range listPermutations(phrases) {
		text := strings.Join(permutation, " ")
		assert.Equal(t, expected, parseText(t, "hi", text), text)
	}
}

func listPermutations(items []string) [][]string {
	if len(items) == 0 {
		return [][]string{nil}
	}
	var permutations [][]string
	for _, shorter := range listPermutations(items[1:]) {
		for index := range len(shorter) + 1 {
			permutations = append(permutations, slices.Insert(slices.Clone(shorter), index, items[0]))
		}
	}
	return permutations
}

func TestSpokenNumbersAreCombined(t *testing.T) {
	for _, testCase := range []struct {
		language, text string
		expectedRupees int64
	}{
		{"en", "two thousand and fifty rupees", 2050},
		{"en", "twelve fifty rupees", 1250},
		{"en", "Rs. 1,25,000/-", 125_000},
		{"hi", "सवा सौ रुपये", 125},
		{"hi", "पौने दो हज़ार रुपये", 1750},
		{"hi", "साढ़े 300 रुपये", 350},
		{"hi", "एक लाख बीस हज़ार पांच सौ रुपये", 120_500},
		{"hi", "ट्वेल्व हंड्रेड रुपये", 1200},
		{"mr", "साडेबाराशे रुपये", 1250},
		{"ta", "ஆயிரத்து எழுநூற்று ஐம்பது ரூபாய்", 1750},
		{"kn", "ಎರಡೂವರೆ ಸಾವಿರ ರೂಪಾಯಿ", 2500},
		{"es", "doscientos mil quinientos pesos", 200_500},
	} {
		assert.Equal(t, testCase.expectedRupees*100, parseText(t, testCase.language, testCase.text).RatePaise, testCase.text)
	}
}

func TestPartsOfAnAcreAreAddedToTheAcres(t *testing.T) {
	for _, testCase := range []struct{ language, text, expectedAcres string }{
		{"mr", "दोन एकर दहा गुंठे 1200", "2.25"},
		{"kn", "1 ಎಕರೆ 20 ಗುಂಟೆ 1200", "1.5"},
		{"pa", "2 killa 3 kanal 1200", "2.375"},
		{"ta", "2 ஏக்கர் 50 சென்ட் 1200", "2.5"},
		{"te", "75 సెంట్లు 1200", "0.75"},
		{"en", "3 acres and 5 cents at 1200", "3.05"},
	} {
		expected := assistant.Session{Unit: "acre", Quantity: testCase.expectedAcres, RatePaise: 120_000}
		assert.Equal(t, expected, parseText(t, testCase.language, testCase.text), testCase.text)
	}
}

func TestAnAreaRepeatedInAnotherUnitIsNotAdded(t *testing.T) {
	assert.Equal(t, "2", parseText(t, "en", "2 acres 80 guntha 1200").Quantity)
}

func TestAnAreaIsConvertedToTheUnitOfItsRate(t *testing.T) {
	for text, expected := range map[string]assistant.Session{
		"20 guntha 1600 per acre":        {Unit: "acre", Quantity: "0.5", RatePaise: 160_000},
		"2 acre 10 guntha 50 per guntha": {Unit: "guntha", Quantity: "90", RatePaise: 5000},
	} {
		assert.Equal(t, expected, parseText(t, "en", text), text)
	}
}

func TestACanalIsNotTheUnitOfTheRate(t *testing.T) {
	assert.Equal(t, "acre", parseText(t, "en", "2 acres near the canal 1200").Unit)
}

func TestARatePerMinuteOrCentIsConvertedToTheBillingUnit(t *testing.T) {
	for text, expected := range map[string]assistant.Session{
		"45 minutes 20 rupees per minute": {Unit: "hour", DurationMinutes: 45, RatePaise: 120_000},
		"60 cents 15 rupees per cent":     {Unit: "acre", Quantity: "0.6", RatePaise: 150_000},
	} {
		assert.Equal(t, expected, parseText(t, "en", text), text)
	}
}

func TestALargeNumberBeforeAUnitIsTheQuantityWhenAPriceFollows(t *testing.T) {
	expected := assistant.Session{Unit: "bigha", Quantity: "120", RatePaise: 60_000}
	for _, text := range []string{"120 bigha 600", "120 bigha rate 600", "120 bigha at Rs 600 per bigha"} {
		assert.Equal(t, expected, parseText(t, "en", text), text)
	}
}

func TestALargeNumberBeforeAUnitIsTheRateWhenOnlyATotalFollows(t *testing.T) {
	assert.Equal(t, int64(25_000), parseText(t, "en", "250 bigha total 1000").RatePaise)
}

func TestUnstatedFieldsStayEmpty(t *testing.T) {
	assert.Equal(t, assistant.Session{FarmerName: "Ramesh", ImplementKind: "baler"}, parseText(t, "en", "Ramesh baler"))
}

func TestTheScriptOverridesTheAppLanguage(t *testing.T) {
	assert.Equal(t, "3", parseText(t, "en", "ಮೂರು ಎಕರೆ").Quantity)
}

func TestANameInAScriptWithoutAVocabularyIsKept(t *testing.T) {
	assert.Equal(t, "ରମେଶ", parseText(t, "en", "ରମେଶ rotavator 3 acre").FarmerName)
}

func TestAMobileNumberIsNotAPrice(t *testing.T) {
	assert.Equal(t, int64(120_000), parseText(t, "en", "Ramesh 98760 43210 rotavator 3 acre 1200").RatePaise)
}

func TestASecondPriceEqualToTheAmountIsTheTotal(t *testing.T) {
	assert.Equal(t, int64(360_000), parseText(t, "en", "Ramesh 3 acre 1200 3600").TotalPaise)
}

func TestAPriceAboveTheAmountLimitIsLeftOut(t *testing.T) {
	assert.Zero(t, parseText(t, "en", "Ramesh 3 acre 500000000 rupees").RatePaise)
}

func TestAnUnknownLanguageIsRefused(t *testing.T) {
	_, err := newParser(t).ParseVoice(t.Context(), assistant.VoiceRequest{Text: "3 acre", Language: "fr"})
	assert.ErrorIs(t, err, assistant.ErrUnsupportedLanguage)
}

func TestTextAboveTheLengthLimitIsRefused(t *testing.T) {
	text := strings.Repeat("a", assistant.MaxTextLength+1)
	_, err := newParser(t).ParseVoice(t.Context(), assistant.VoiceRequest{Text: text, Language: "en"})
	assert.ErrorIs(t, err, assistant.ErrTextTooLong)
}

func FuzzParseVoiceReturnsAValidSession(f *testing.F) {
	for languageIndex, language := range vocabulary.Languages {
		for _, utterance := range readUtterances(f, "testdata/development", language) {
			f.Add(utterance.Text, uint(languageIndex))
		}
	}
	parser := newParser(f)
	f.Fuzz(func(t *testing.T, text string, languageIndex uint) {
		language := vocabulary.Languages[languageIndex%uint(len(vocabulary.Languages))]
		session, err := parser.ParseVoice(t.Context(), assistant.VoiceRequest{Text: text, Language: language})
		if err != nil {
			require.ErrorIs(t, err, assistant.ErrTextTooLong)
		}
		require.NoError(t, session.Validate())
	})
}

func BenchmarkParseVoice(b *testing.B) {
	for _, language := range vocabulary.Languages {
		text := readUtterances(b, "testdata/development", language)[1].Text
		parseText(b, language, text)
		b.Run(language, func(b *testing.B) {
			for b.Loop() {
				parseText(b, language, text)
			}
		})
	}
}

// Bengali words without vowel signs have the most romanisations.
func BenchmarkParseLongestUnknownText(b *testing.B) {
	text := strings.Repeat("পকরমনতসলব ", assistant.MaxTextLength/10)
	parseText(b, "bn", text)
	for b.Loop() {
		parseText(b, "bn", text)
	}
}
