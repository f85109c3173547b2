package scanner_test

import (
	"flag"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
)

const (
	minFieldAccuracy = 0.9
	fieldsPerReceipt = 4
)

var (
	receiptCount = flag.Int("receipts", 10, "number of generated receipts; each takes several seconds with -race")
	receiptSeed  = flag.Uint64("seed", 2027, "seed of the generated receipts; the scanner was tuned on seed 1 only")
)

func generateFuelBillRequest(tb testing.TB, seed uint64, index int) (assistant.ScanRequest, assistant.FuelBill) {
	tb.Helper()
	random := rand.New(rand.NewPCG(seed, uint64(index)))
	text, expected := generateReceipt(random, index%len(receiptLayouts))
	return newFuelBillRequest(encodeJPEG(tb, generatePhoto(tb, random, text))), expected
}

func TestGeneratedReceiptsReachTheAccuracyWithNoConfidentWrongTotal(t *testing.T) {
	documentScanner := newScanner(t, tesseract, time.Minute)
	wrongFieldCount, markedFieldCount := 0, 0
	var durations []time.Duration
	for index := range *receiptCount {
		request, expected := generateFuelBillRequest(t, *receiptSeed, index)
		start := time.Now()
		result, err := documentScanner.ScanDocument(t.Context(), request)
		require.NoError(t, err)
		durations = append(durations, time.Since(start))

		wrongFields := expected.ListUnconfirmedFields(*result.FuelBill)
		wrongFieldCount += len(wrongFields)
		markedFieldCount += len(result.LowConfidenceFields)
		if len(wrongFields) > 0 {
			t.Logf("receipt %d (%s): read %+v, expected %+v, marked %v",
				index, receiptLayouts[index%len(receiptLayouts)].name, *result.FuelBill, expected, result.LowConfidenceFields)
		}
		if result.FuelBill.TotalPaise != 0 && slices.Contains(wrongFields, "totalPaise") {
			assert.Contains(t, result.LowConfidenceFields, "totalPaise", "receipt %d", index)
		}
	}

	fieldCount := *receiptCount * fieldsPerReceipt
	accuracy := 1 - float64(wrongFieldCount)/float64(fieldCount)
	slices.Sort(durations)
	t.Logf("%d of %d fields right (%.1f%%), %d marked; median %v, maximum %v",
		fieldCount-wrongFieldCount, fieldCount, 100*accuracy, markedFieldCount, durations[len(durations)/2], slices.Max(durations))
	assert.GreaterOrEqual(t, accuracy, minFieldAccuracy)
}
