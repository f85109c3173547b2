// Package vocabulary maps the words of ten languages to their meaning in a work session or a question.
// Everything specific to a language is in languages/<code>.yaml.
package vocabulary

import "halbahi/server/internal/assistant/decimal"

// Kind is the grammatical role of a word.
type Kind int

// The roles of a word. The examples are English or romanised Hindi.
const (
	Unknown        Kind = iota
	Number              // "three", "dhai"
	Multiplier          // "hundred"
	FractionPrefix      // "sadhe": adds Value to the next number
	FractionSuffix      // "and a half": adds Value to the previous number
	DecimalPoint        // "point"
	Conjunction         // "and"
	Implement           // "rotavator"
	Task                // "ploughing": implies an implement unless one is named
	Unit                // "acre"
	OtherUnit           // "feet", "o'clock": its number is no session field
	ReferenceLabel      // "slip no", "Swaraj": the next number is no session field
	Currency            // "rupees"
	Per                 // "per"
	RateMarker          // "rate"
	TotalMarker         // "total"
	PaymentMarker       // "advance": its number is no session field
	Day                 // "yesterday"
	DaysAgo             // "days ago": its number counts days
	Preposition         // "for", "shri": precedes a name
	Postposition        // "ka": follows a name
	Honorific           // "ji"
	PlaceLabel          // "village", "wale": the adjacent name is a place
	OtherNameLabel      // "driver", "son of": the next name is not the farmer's
	Article             // "an": means "per" after a price and "one" otherwise
	Filler              // "did", "field"
	Punctuation         // a comma or a line break
)

// The values of Entry.Name for the units that are not billing units.
const (
	UnitMinute = "minute"
	// UnitCent is a hundredth of an acre.
	UnitCent  = "cent"
	UnitMarla = "marla"
	UnitBiswa = "biswa"
	// UnitKatha is the katha of Bihar and Bengal, a twentieth of a bigha.
	UnitKatha = "katha"
	// UnitUnknown has no known ratio to a billing unit.
	UnitUnknown = "unknown"
)

// Entry is the meaning of a word.
type Entry struct {
	Kind Kind
	// Name is the implement kind or the unit.
	Name string
	// Value is the numeric value, or the number of days ago for a Day.
	Value decimal.Decimal
	// IsInflected reports that the word carried a case suffix, as in "acre-ku".
	IsInflected bool
	// HasIrregularCounting reports that a Number's language has one word for each number up to 99.
	HasIrregularCounting bool
}

// Keyword is a concept that identifies the type of an advisor question.
type Keyword string

// The concepts listed under `keywords` in each language file.
const (
	KeywordSuitability Keyword = "suitability"
	KeywordChoice      Keyword = "choice"
	KeywordDiesel      Keyword = "diesel"
	KeywordExcess      Keyword = "excess"
	KeywordPricing     Keyword = "pricing"
)
