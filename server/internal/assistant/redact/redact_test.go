package redact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/assistant/redact"
)

func TestPhoneNumbersAreMaskedInAnyGrouping(t *testing.T) {
	for _, phone := range []string{"9876543210", "+91 98765-43210", "098765 43210", "98 76 54 32 10", "(0542) 221.1026"} {
		assert.Equal(t, "call [number] now", redact.MaskPhoneNumbers("call "+phone+" now"), phone)
	}
}

func TestQuantitiesAndPricesAreNotMasked(t *testing.T) {
	const text = "3.5 acre 1200 4200, total 1,25,000"
	assert.Equal(t, text, redact.MaskPhoneNumbers(text))
}

func TestAPhoneLabelMatchesOnlyAsAWholeWord(t *testing.T) {
	for text, expected := range map[string]bool{"Mob:": true, "मो. नं": true, "मोहन": false, "Telangana": false} {
		assert.Equal(t, expected, redact.ContainsPhoneLabel(text), text)
	}
}
