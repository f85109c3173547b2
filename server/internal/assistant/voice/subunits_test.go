package voice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/assistant"
)

func TestABareNumberAfterTheHoursIsMinutes(t *testing.T) {
	expected := assistant.Session{Unit: "hour", DurationMinutes: 150, RatePaise: 90_000}
	for _, text := range []string{
		"2 hours 30 900", "2 hours 30 at 900", "2 hours and 30, 900 per hour", "rate 900 2 hours 30", "900 rupees 2 hours 30",
		"2 hours 30 per hour 900", "2 घंटे 30 ₹900 घंटा", "do ghante tees nau sau rupaye",
	} {
		assert.Equal(t, expected, parseText(t, "en", text), text)
	}
}

func TestBareMinutesNeedNoPrice(t *testing.T) {
	assert.Equal(t, assistant.Session{Unit: "hour", DurationMinutes: 170}, parseText(t, "en", "2 hours 50"))
}

func TestAMarkedPriceAfterTheHoursIsNotMinutes(t *testing.T) {
	expected := assistant.Session{Unit: "hour", DurationMinutes: 120, RatePaise: 5000}
	for _, text := range []string{"2 hours 50 rupees", "2 hours Rs 50", "2 hours at 50", "2 hours 50 per hour"} {
		assert.Equal(t, expected, parseText(t, "en", text), text)
	}
}

func TestAnUnrelatedNumberAfterTheHoursIsNotMinutes(t *testing.T) {
	for _, text := range []string{
		"2 hours 2 tractors 900", "2 hours 45 hp 900", "2 hours 30 quintals 900 per hour", "2 ghante Das ji ka 900",
		"2 hours 20 per minute total 2400", "two hours twenty five hundred",
	} {
		assert.Equal(t, int64(120), parseText(t, "en", text).DurationMinutes, text)
	}
}

func TestTheDurationIsEmptyWhenBareMinutesCanCountTheNextWord(t *testing.T) {
	for _, text := range []string{"Ramesh 2 hours 15 March 900", "Ramesh 2 hours 5 trolley 900"} {
		assert.Zero(t, parseText(t, "en", text).DurationMinutes, text)
	}
}

func TestPartsOfABighaAreAddedToTheBighas(t *testing.T) {
	expected := assistant.Session{Unit: "bigha", Quantity: "2.5", RatePaise: 60_000}
	for _, testCase := range []struct{ language, text string }{
		{"en", "2 bigha 10 biswa 600"},
		{"en", "2 Bigha and 10 Biswa 600"},
		{"hi", "2 bigha 10 kattha 600"},
		{"pa", "2 ਵਿੱਘੇ 10 ਵਿਸਵੇ 600"},
		{"bn", "২ বিঘা ১০ কাঠা ৬০০"},
	} {
		assert.Equal(t, expected, parseText(t, testCase.language, testCase.text), testCase.text)
	}
}

func TestMarlasAreAddedInTheBillingUnit(t *testing.T) {
	for text, expected := range map[string]assistant.Session{
		"3 kanal 10 marla 150":                   {Unit: "kanal", Quantity: "3.5", RatePaise: 15_000},
		"2 killa 3 kanal 10 marle 150 per kanal": {Unit: "kanal", Quantity: "19.5", RatePaise: 15_000},
		"2 killa 3 kanal 10 marle 1200":          {Unit: "acre", Quantity: "2.438", RatePaise: 120_000},
	} {
		assert.Equal(t, expected, parseText(t, "pa", text), text)
	}
}

func TestTheQuantityIsEmptyWhenAPartOfTheAreaCannotBeAdded(t *testing.T) {
	expected := assistant.Session{FarmerName: "Ramesh", Unit: "bigha", RatePaise: 60_000, IsMeasureAmbiguous: true}
	for _, area := range []string{
		"2 bigha 3 katha", "2 bigha 10 guntha", "2 bigha 10 biswa 5 dhur", "2 bigha 25 biswa", "2 bigha field 10 biswa",
		"2 bigha 10 vishwas", "2 bigha 10", "2 bigha 50",
	} {
		assert.Equal(t, expected, parseText(t, "en", "Ramesh "+area+" 600"), area)
	}
}

func TestACountOfPassesOrTractorsIsNotAPartOfTheArea(t *testing.T) {
	for _, testCase := range []struct{ language, text string }{
		{"en", "Ramesh 3 bigha 2 tractors 600"},
		{"hi", "रमेश 3 बीघा दो चास 600"},
		{"hi", "रमेश 3 बीघा दो जुताई 600"},
		{"bn", "রমেশ ৩ বিঘা ২ চাষ ৬০০"},
	} {
		assert.Equal(t, "3", parseText(t, testCase.language, testCase.text).Quantity, testCase.text)
	}
}

func TestALowRateAfterAnAreaIsNotAPartOfIt(t *testing.T) {
	for _, text := range []string{"5 bigha 80", "5 bigha 80 400", "5 bigha 80 per bigha total 400", "5 bigha 80 advance 200"} {
		assert.Equal(t, int64(40_000), parseText(t, "en", text).CalculateAmountPaise(), text)
	}
}

func TestARatePerKathaIsConvertedToARatePerBigha(t *testing.T) {
	expected := assistant.Session{Unit: "bigha", Quantity: "2", RatePaise: 100_000}
	for _, text := range []string{"2 बीघा 50 रुपये कट्ठा", "40 कट्ठा 50 प्रति कट्ठा", "2 बीघा, कट्ठे का 50"} {
		assert.Equal(t, expected, parseText(t, "hi", text), text)
	}
}

func TestARateThatCanBePerKathaOrPerBighaIsEmpty(t *testing.T) {
	for _, text := range []string{"50 कट्ठा 60", "2 बीघा 10 कट्ठा 60"} {
		assert.Equal(t, assistant.Session{Unit: "bigha", Quantity: "2.5"}, parseText(t, "hi", text), text)
	}
}

func TestARateWithNoFixedRatioToTheBillingUnitIsEmpty(t *testing.T) {
	for _, text := range []string{"2 bigha 50 per katha", "2 bigha 1200 per acre"} {
		assert.Equal(t, assistant.Session{Unit: "bigha", Quantity: "2"}, parseText(t, "en", text), text)
	}
}

func TestANameThatSoundsLikeASubunitIsTheFarmer(t *testing.T) {
	for _, language := range []string{"en", "hi", "pa", "bn"} {
		for _, name := range []string{"Biswas", "Vishwas", "Vishwa", "Biswa", "Katha"} {
			expected := assistant.Session{FarmerName: name, Unit: "bigha", Quantity: "2", RatePaise: 15_000}
			for _, text := range []string{name + " 2 bigha 150", "2 bigha " + name + " 150", "2 bigha 150 rupees " + name} {
				assert.Equal(t, expected, parseText(t, language, text), "%s: %s", language, text)
			}
		}
	}
}
