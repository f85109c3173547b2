package printeddate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/assistant/printeddate"
)

func TestDatesAreReadDayFirst(t *testing.T) {
	for _, text := range []string{"Date:03/04/26", "3-4-2026 14:32", "03.04.2026", "03-APR-2026", "3 Apr 26", "2026-04-03"} {
		date, _ := printeddate.Extract(text)
		assert.Equal(t, "2026-04-03", date, text)
	}
}

func TestImpossibleDatesAndOtherNumbersAreIgnored(t *testing.T) {
	for _, text := range []string{"31/02/2026", "12/11/2096", "92.50", "0542-221-1026"} {
		date, _ := printeddate.Extract(text)
		assert.Empty(t, date, text)
	}
}

func TestTheRemainderKeepsTheSurroundingText(t *testing.T) {
	_, remainder := printeddate.Extract("Ramesh 03/04/26 3 acre")
	assert.Equal(t, "Ramesh , 3 acre", remainder)
}
