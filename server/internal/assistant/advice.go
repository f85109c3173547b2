package assistant

// Topic is a type of question that the built-in advisor answers.
type Topic string

// The built-in topics.
const (
	TopicImplementFit  Topic = "implement_fit"
	TopicDieselUse     Topic = "diesel_use"
	TopicBreakEven     Topic = "break_even"
	TopicHighDieselUse Topic = "high_diesel_use"
)

// AdvisorRequest is a question, typed or suggested, with the owner's fleet as context.
type AdvisorRequest struct {
	Language         string      `json:"language"`
	Question         string      `json:"question,omitempty"`
	Topic            Topic       `json:"topic,omitempty"`
	TractorID        string      `json:"tractorId,omitempty"`
	ImplementKind    string      `json:"implementKind,omitempty"`
	Tractors         []Tractor   `json:"tractors"`
	Implements       []Implement `json:"implements"`
	DieselPricePaise int64       `json:"dieselPricePaise,omitempty"`
	DailyWagePaise   int64       `json:"dailyWagePaise,omitempty"`
	History          []ChatTurn  `json:"history,omitempty"`
}

// Tractor is one of the owner's tractors. A consumption that was never measured is 0.
type Tractor struct {
	ID                    string  `json:"id"`
	Name                  string  `json:"name"`
	Horsepower            int     `json:"hp"`
	LitresPerHour         float64 `json:"litresPerHour,omitempty"`
	BaselineLitresPerHour float64 `json:"baselineLitresPerHour,omitempty"`
	OverdueTaskCount      int     `json:"overdueTaskCount,omitempty"`
}

// Implement is one of the owner's implements. Size is free text, such as "7 feet".
type Implement struct {
	Kind             string `json:"kind"`
	Size             string `json:"size,omitempty"`
	DefaultUnit      string `json:"defaultUnit,omitempty"`
	DefaultRatePaise int64  `json:"defaultRatePaise,omitempty"`
}

// ChatTurn is an earlier question and its answer.
type ChatTurn struct {
	Question string `json:"question"`
	Answer   string `json:"answer"`
}

// AdvisorAnswer holds Messages from the built-in advisor, or Text from a language model.
type AdvisorAnswer struct {
	Topic     Topic            `json:"topic,omitempty"`
	TractorID string           `json:"tractorId,omitempty"`
	Messages  []AdvisorMessage `json:"messages"`
	Text      string           `json:"text,omitempty"`
}

// MessageKey names a text that the app translates. openapi.yaml lists the parameters of each.
type MessageKey string

// The messages of the built-in advisor.
const (
	MessageOutOfScope          MessageKey = "outOfScope"
	MessageNeedsTractor        MessageKey = "needsTractor"
	MessageEstimateNote        MessageKey = "estimateNote"
	MessageImplementFits       MessageKey = "implementFits"
	MessageImplementMarginal   MessageKey = "implementMarginal"
	MessageImplementOverloaded MessageKey = "implementOverloaded"
	MessageRecommendedSize     MessageKey = "recommendedSize"
	MessageTractorTooSmall     MessageKey = "tractorTooSmall"
	MessageDieselPerHour       MessageKey = "dieselPerHour"
	MessageDieselPerAcre       MessageKey = "dieselPerAcre"
	MessageNotMeasured         MessageKey = "notMeasured"
	MessageMeasuredNormal      MessageKey = "measuredNormal"
	MessageMeasuredHigh        MessageKey = "measuredHigh"
	MessageBreakEvenRate       MessageKey = "breakEvenRate"
	MessageRateBelowCost       MessageKey = "rateBelowCost"
	MessageCostBasis           MessageKey = "costBasis"
	MessageCauseOverdueService MessageKey = "causeOverdueService"
	MessageCauseOverload       MessageKey = "causeOverload"
	MessageCauseLeakOrTheft    MessageKey = "causeLeakOrTheft"
	MessageCauseHeavyWork      MessageKey = "causeHeavyWork"
	MessageCauseAirFilter      MessageKey = "causeAirFilter"
	MessageCauseDriving        MessageKey = "causeDriving"
)

// AdvisorMessage is one sentence of an answer.
type AdvisorMessage struct {
	Key        MessageKey        `json:"key"`
	Parameters MessageParameters `json:"parameters"`
}

// MessageParameters holds the values that the message's key uses. None of them is zero.
type MessageParameters struct {
	ImplementKind         string  `json:"implementKind,omitempty"`
	Size                  float64 `json:"size,omitempty"`
	SizeUnit              string  `json:"sizeUnit,omitempty"`
	Horsepower            int     `json:"hp,omitempty"`
	RequiredHorsepower    int     `json:"requiredHp,omitempty"`
	LitresPerHour         float64 `json:"litresPerHour,omitempty"`
	ExpectedLitresPerHour float64 `json:"expectedLitresPerHour,omitempty"`
	LitresPerAcre         float64 `json:"litresPerAcre,omitempty"`
	Unit                  string  `json:"unit,omitempty"`
	CostPaise             int64   `json:"costPaise,omitempty"`
	RatePaise             int64   `json:"ratePaise,omitempty"`
	DieselPricePaise      int64   `json:"dieselPricePaise,omitempty"`
	DailyWagePaise        int64   `json:"dailyWagePaise,omitempty"`
	Count                 int     `json:"count,omitempty"`
}
