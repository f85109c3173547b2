package advisor

import (
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/vocabulary"
)

func newRequest(topic assistant.Topic) assistant.AdvisorRequest {
	return assistant.AdvisorRequest{
		Language:   "en",
		Topic:      topic,
		Tractors:   []assistant.Tractor{{ID: "mahindra", Name: "Mahindra 575", Horsepower: 45}, {ID: "swaraj", Name: "Swaraj", Horsepower: 35}},
		Implements: []assistant.Implement{{Kind: "rotavator", Size: "6 feet", DefaultUnit: "acre", DefaultRatePaise: 120_000}},
	}
}

func askAdvisor(t *testing.T, request assistant.AdvisorRequest) assistant.AdvisorAnswer {
	t.Helper()
	catalog, err := vocabulary.GetCatalog()
	require.NoError(t, err)
	advisor, err := New(catalog)
	require.NoError(t, err)
	answer, err := advisor.AnswerQuestion(t.Context(), request)
	require.NoError(t, err)
	return answer
}

func askQuestion(t *testing.T, language, text string) assistant.AdvisorAnswer {
	t.Helper()
	request := newRequest("")
	request.Language, request.Question = language, text
	return askAdvisor(t, request)
}

func listKeys(answer assistant.AdvisorAnswer) []assistant.MessageKey {
	var keys []assistant.MessageKey
	for _, answerMessage := range answer.Messages {
		keys = append(keys, answerMessage.Key)
	}
	return keys
}

func TestTypedQuestionsAreClassifiedInEveryLanguage(t *testing.T) {
	topics := []assistant.Topic{assistant.TopicImplementFit, assistant.TopicDieselUse, assistant.TopicBreakEven, assistant.TopicHighDieselUse, ""}
	for language, questions := range map[string][]string{
		"en": {"Which rotavator should I buy?", "How much diesel per acre?", "What should I charge?", "Why is it using so much fuel?", "Will it rain tomorrow?"},
		"hi": {"कौन सा रोटावेटर चलेगा", "एक एकड़ में कितना diesel लगता है", "कितना रेट रखूं", "डीज़ल ज़्यादा क्यों खा रहा है", "कल बारिश होगी क्या"},
		"mr": {"कोणता नांगर चालेल", "एकराला किती डिझेल लागते", "किती दर परवडेल", "डिझेल जास्त का लागते", "उद्या पाऊस पडेल का"},
		"gu": {"કયું રોટાવેટર ચાલશે", "કલાકે કેટલું ડીઝલ જોઈએ", "કેટલો ભાવ રાખું", "ડીઝલ વધારે કેમ ખાય છે", "કાલે વરસાદ આવશે"},
		"pa": {"ਕਿਹੜਾ ਰੋਟਾਵੇਟਰ ਚੱਲੇਗਾ", "ਕਿੱਲੇ ਵਿੱਚ ਕਿੰਨਾ ਤੇਲ ਲੱਗਦਾ", "ਕਿੰਨਾ ਰੇਟ ਰੱਖਾਂ", "ਤੇਲ ਜ਼ਿਆਦਾ ਕਿਉਂ ਖਾਂਦਾ", "ਕੱਲ੍ਹ ਮੀਂਹ ਪਵੇਗਾ"},
		"bn": {"কোন মাপের রোটাভেটর চলবে", "বিঘায় কত ডিজেল লাগে", "কত ভাড়া নেব", "এত বেশি তেল খাচ্ছে কেন", "কাল বৃষ্টি হবে"},
		"ta": {"எந்த கலப்பை ஏற்றது", "ஏக்கருக்கு எவ்வளவு டீசல்", "எவ்வளவு வாடகை வாங்கலாம்", "டீசல் ஏன் அதிகமாக செலவாகிறது", "நாளை மழை வருமா"},
		"te": {"ఏ రోటవేటర్ సరిపోతుంది", "ఎకరానికి ఎంత డీజిల్", "ఎంత కిరాయి తీసుకోవాలి", "డీజిల్ ఎందుకు ఎక్కువ తాగుతోంది", "రేపు వాన పడుతుందా"},
		"kn": {"ಯಾವ ನೇಗಿಲು ಸೂಕ್ತ", "ಎಕರೆಗೆ ಎಷ್ಟು ಡೀಸೆಲ್ ಬೇಕು", "ಎಷ್ಟು ಬಾಡಿಗೆ ಕೇಳಲಿ", "ಡೀಸೆಲ್ ಯಾಕೆ ಜಾಸ್ತಿ", "ನಾಳೆ ಮಳೆ ಬರುತ್ತಾ"},
		"es": {"¿Qué arado me conviene?", "¿Cuánto gasóleo gasta por hora?", "¿Cuánto debo cobrar?", "¿Por qué consume tanto?", "¿Lloverá mañana?"},
	} {
		for index, text := range questions {
			assert.Equal(t, topics[index], askQuestion(t, language, text).Topic, text)
		}
	}
}

func TestAnUnrelatedQuestionIsOutOfScope(t *testing.T) {
	assert.Equal(t, []assistant.MessageKey{assistant.MessageOutOfScope}, listKeys(askQuestion(t, "en", "Which seed is best?")))
}

func TestAQuestionWithoutAnyTractorAsksForOne(t *testing.T) {
	answer := askAdvisor(t, assistant.AdvisorRequest{Language: "en", Topic: assistant.TopicDieselUse})
	assert.Equal(t, []assistant.MessageKey{assistant.MessageNeedsTractor}, listKeys(answer))
}

func TestTheSizeInTheQuestionIsJudgedAgainstTheHorsepower(t *testing.T) {
	for text, expected := range map[string]assistant.MessageKey{
		"Can it pull a 6 feet rotavator?":         assistant.MessageImplementFits,
		"Can it pull a 7 feet rotavator?":         assistant.MessageImplementMarginal,
		"Can it pull an eight feet rotavator?":    assistant.MessageImplementOverloaded,
		"Can 60 hp pull an eight feet rotavator?": assistant.MessageImplementFits,
	} {
		assert.Equal(t, expected, askQuestion(t, "en", text).Messages[0].Key, text)
	}
}

func TestAnOverloadedTractorGetsASmallerSize(t *testing.T) {
	expected := message{Key: assistant.MessageRecommendedSize, Parameters: parameters{
		ImplementKind: "rotavator", Size: 6, SizeUnit: "feet", Horsepower: 45, RequiredHorsepower: 42,
	}}
	assert.Equal(t, expected, askQuestion(t, "en", "8 feet rotavator").Messages[1])
}

func TestATractorBelowEverySizeIsTooSmall(t *testing.T) {
	assert.Equal(t, assistant.MessageTractorTooSmall, askQuestion(t, "en", "Which harvester?").Messages[0].Key)
}

func TestATractorNamedInTheQuestionIsSelected(t *testing.T) {
	assert.Equal(t, "swaraj", askQuestion(t, "en", "Diesel per hour for the swaraj?").TractorID)
}

func TestDieselIsEstimatedPerHourAndPerAcre(t *testing.T) {
	expected := parameters{ImplementKind: "rotavator", Horsepower: 45, LitresPerHour: 5, LitresPerAcre: 5.5}
	assert.Equal(t, expected, askAdvisor(t, newRequest(assistant.TopicDieselUse)).Messages[0].Parameters)
}

func TestTheBreakEvenRateUsesTheOwnersDieselPrice(t *testing.T) {
	request := newRequest(assistant.TopicBreakEven)
	request.DieselPricePaise = 10_000
	// (4.95 L × ₹100 × 1.05 + ₹62.50 wage + ₹180 tractor + ₹70 rotavator) ÷ 0.9 acres = ₹925.
	expected := parameters{ImplementKind: "rotavator", Unit: "acre", CostPaise: 93_000, RatePaise: 116_000}
	assert.Equal(t, expected, askAdvisor(t, request).Messages[0].Parameters)
}

func TestARateBelowCostIsPointedOut(t *testing.T) {
	request := newRequest(assistant.TopicBreakEven)
	request.Implements[0].DefaultRatePaise = 70_000
	assert.Contains(t, listKeys(askAdvisor(t, request)), assistant.MessageRateBelowCost)
}

func TestUseIsHighOnlyAboveAQuarterOverTheBaseline(t *testing.T) {
	for litresPerHour, expected := range map[float64]assistant.MessageKey{
		0: assistant.MessageNotMeasured, 5: assistant.MessageMeasuredNormal, 6: assistant.MessageMeasuredHigh,
	} {
		request := newRequest(assistant.TopicHighDieselUse)
		request.Tractors[0].LitresPerHour, request.Tractors[0].BaselineLitresPerHour = litresPerHour, 4
		assert.Equal(t, expected, askAdvisor(t, request).Messages[0].Key, litresPerHour)
	}
}

func TestTheftIsSuggestedOnlyWhenNoWorkExplainsTheUse(t *testing.T) {
	for litresPerHour, expected := range map[float64]bool{6: false, 9: true} {
		request := newRequest(assistant.TopicHighDieselUse)
		request.Tractors[0].LitresPerHour = litresPerHour
		assert.Equal(t, expected, slices.Contains(listKeys(askAdvisor(t, request)), assistant.MessageCauseLeakOrTheft), litresPerHour)
	}
}

func TestRecordedCausesPrecedeGeneralOnes(t *testing.T) {
	request := newRequest(assistant.TopicHighDieselUse)
	request.TractorID, request.Tractors[1].OverdueTaskCount = "swaraj", 2
	assert.Equal(t, []assistant.MessageKey{assistant.MessageCauseOverdueService, assistant.MessageCauseOverload}, listKeys(askAdvisor(t, request))[1:3])
}

func TestTheReferenceCoversEveryImplementKind(t *testing.T) {
	reference, err := loadReferenceData()
	require.NoError(t, err)
	assert.ElementsMatch(t, assistant.ImplementKinds, slices.Collect(maps.Keys(reference.Implements)))
}

func TestEveryReferenceFigureCitesAListedSource(t *testing.T) {
	reference, err := loadReferenceData()
	require.NoError(t, err)
	citations := regexp.MustCompile(`source: (\w+)`).FindAllStringSubmatch(string(referenceFile), -1)
	require.NotEmpty(t, citations)
	for _, citation := range citations {
		assert.Contains(t, reference.Sources, citation[1])
	}
}
