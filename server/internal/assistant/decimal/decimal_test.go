package decimal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/assistant/decimal"
)

func TestParsedNumbersFormatWithoutPadding(t *testing.T) {
	for text, expected := range map[string]string{"00021.650": "21.65", "100": "100", "0.005": "0.005", "0": "0"} {
		value, isValid := decimal.Parse(text)
		assert.True(t, isValid, text)
		assert.Equal(t, expected, value.String())
	}
}

func TestMalformedAndOverlongNumbersAreRefused(t *testing.T) {
	for _, text := range []string{"", "-1", "1.2.3", "1.2345", "9876543210", "1e3"} {
		_, isValid := decimal.Parse(text)
		assert.False(t, isValid, text)
	}
}

func TestMultiplicationRoundsHalfUp(t *testing.T) {
	assert.Equal(t, int64(97_808), decimal.Decimal(1150).MultiplyInteger(85_050))
}
