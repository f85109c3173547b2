// Package fuelbill finds the litres, price, total and date in the text of a pump receipt.
// It trusts arithmetic over OCR: a figure is certain only when litres × price = total.
package fuelbill

import (
	"cmp"
	"regexp"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/ocr"
	"halbahi/server/internal/assistant/printeddate"
	"halbahi/server/internal/assistant/vocabulary"
)

// otherDatePattern marks a line whose date is not that of the sale.
var otherDatePattern = regexp.MustCompile(`(?i)valid|expir|\btill\b|\bupto\b|\blic`)

// Parse reads lines, which may hold several OCR passes over the same receipt one after another.
func Parse(lines []ocr.Line) assistant.ScanResult {
	candidates := findCandidates(lines)
	figures, isConfirmed := findConsistentSale(candidates)
	if !isConfirmed {
		figures = findLabelledSale(candidates)
	}
	bill := assistant.FuelBill{PricePerLitrePaise: figures.price.value.ToPaise(), TotalPaise: figures.total.value.ToPaise()}
	if figures.litres.value > 0 {
		bill.Litres = figures.litres.value.String()
	}
	var isDateConfident bool
	bill.Date, isDateConfident = findDate(lines)

	confidentBill := assistant.FuelBill{}
	if isConfirmed {
		confidentBill.TotalPaise = bill.TotalPaise
	}
	if isConfirmed && !figures.hasInterchangeableFactors() {
		confidentBill.Litres, confidentBill.PricePerLitrePaise = bill.Litres, bill.PricePerLitrePaise
	}
	if isDateConfident {
		confidentBill.Date = bill.Date
	}
	return assistant.ScanResult{FuelBill: &bill, LowConfidenceFields: bill.ListUnconfirmedFields(confidentBill)}
}

// findDate is confident of a date whose words are confident, or that was read twice.
func findDate(lines []ocr.Line) (date string, isConfident bool) {
	isSeen := map[string]bool{}
	for _, line := range lines {
		lineDate, _ := printeddate.Extract(vocabulary.NormalizeDigits(line.String()))
		if lineDate == "" || otherDatePattern.MatchString(line.String()) {
			continue
		}
		confidentDate, _ := printeddate.Extract(vocabulary.NormalizeDigits(line.JoinWords(ocr.MinConfidence)))
		if confidentDate == lineDate || isSeen[lineDate] {
			return lineDate, true
		}
		isSeen[lineDate] = true
		date = cmp.Or(date, lineDate)
	}
	return date, false
}
