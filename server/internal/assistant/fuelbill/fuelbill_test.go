package fuelbill_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
	"halbahi/server/internal/assistant/fuelbill"
	"halbahi/server/internal/assistant/ocr"
)

const presetReceipt = "Density: 829.4\nRate(Rs/L): 092.40\nVolume(L): 00021.64\nAmount(Rs): 02000.00\nDate: 12/11/26"

var figureFields = []string{"litres", "pricePerLitrePaise", "totalPaise"}

func parseText(text string, confidence float64) assistant.ScanResult {
	var lines []ocr.Line
	for row := range strings.Lines(text) {
		var line ocr.Line
		for word := range strings.FieldsSeq(row) {
			line = append(line, ocr.Word{Text: word, Confidence: confidence})
		}
		lines = append(lines, line)
	}
	return fuelbill.Parse(lines)
}

func TestAPresetSaleWithRoundedLitresIsConfirmed(t *testing.T) {
	expected := assistant.FuelBill{Litres: "21.64", PricePerLitrePaise: 9240, TotalPaise: 200_000, Date: "2026-11-12"}
	assert.Equal(t, assistant.ScanResult{FuelBill: &expected, LowConfidenceFields: []string{}}, parseText(presetReceipt, 95))
}

func TestFiguresAreFoundInOtherNotations(t *testing.T) {
	expected := &assistant.FuelBill{Litres: "40.5", PricePerLitrePaise: 9250, TotalPaise: 374_625}
	for _, text := range []string{
		"Item Qty Rate Amount\nHSD 40.50 92.50 3,746.25",
		"Diesel 40.5 L @ 92.50 = 3746.25",
		"Rate 92 .5O\nVolume 4O,50\nAmount 3746. 25",
		"मात्रा ४०.५०\nदर ९२.५०\nराशि ३७४६.२५",
		"Rate\n92.50\nVolume\n40.500\nAmount\n3746.25",
	} {
		assert.Equal(t, expected, parseText(text, 95).FuelBill, text)
	}
}

func TestNoSingleMisreadDigitOfTheTotalIsConfirmed(t *testing.T) {
	const total = "02000.00"
	for index := range total {
		for _, digit := range "0123456789" {
			misread := total[:index] + string(digit) + total[index+1:]
			result := parseText(strings.Replace(presetReceipt, total, misread, 1), 99)
			if misread != total && result.FuelBill.TotalPaise != 0 {
				assert.Contains(t, result.LowConfidenceFields, "totalPaise", misread)
			}
		}
	}
}

func TestFiguresThatDisagreeAreAllMarked(t *testing.T) {
	assert.Equal(t, figureFields, parseText("Rate 92.40\nVolume 27.64\nAmount 2000.00", 99).LowConfidenceFields)
}

func TestAnUnreadableFigureIsNotCalculated(t *testing.T) {
	assert.Zero(t, parseText("Rate 92.40\nVolume 21.64\nAmount ####", 99).FuelBill.TotalPaise)
}

func TestASecondPassCorrectsTheFirst(t *testing.T) {
	result := parseText("Rate 92.40\nVolume 27.64\nAmount 2000.00\nRate 92.48\nVolume 21.64\nAmount 2800.00", 50)
	assert.Equal(t, &assistant.FuelBill{Litres: "21.64", PricePerLitrePaise: 9240, TotalPaise: 200_000}, result.FuelBill)
}

func TestUnlabelledLitresThatCouldBeThePriceAreMarked(t *testing.T) {
	assert.Equal(t, []string{"litres", "pricePerLitrePaise"}, parseText("HSD 90.00 95.00 8550.00", 99).LowConfidenceFields)
}

func TestADoubtfulDateIsMarked(t *testing.T) {
	assert.Equal(t, []string{"date"}, parseText(presetReceipt, 60).LowConfidenceFields)
}

func TestALicenceDateIsNotTheSaleDate(t *testing.T) {
	assert.Equal(t, "2026-11-12", parseText("Valid till 31/03/2028\n"+presetReceipt, 95).FuelBill.Date)
}

func FuzzParseConfirmsOnlyATotalThatAgrees(f *testing.F) {
	f.Add(presetReceipt)
	f.Add("HSD 40.50 92.50 3,746.25\nNet Amount Rs. 3746\n03-APR-2026")
	f.Fuzz(func(t *testing.T, text string) {
		result := parseText(text, 95)
		bill := result.FuelBill
		require.NoError(t, bill.Validate())
		if bill.TotalPaise > 0 && !slices.Contains(result.LowConfidenceFields, "totalPaise") {
			litres, _ := decimal.Parse(bill.Litres)
			require.InDelta(t, bill.TotalPaise, litres.MultiplyInteger(bill.PricePerLitrePaise), 200)
		}
	})
}

func BenchmarkParseFuelBill(b *testing.B) {
	for b.Loop() {
		parseText(presetReceipt, 95)
	}
}
